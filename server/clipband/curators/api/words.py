from fastapi import APIRouter, status

from clipband.api.dependencies import PathId, Transaction
from clipband.schemas import StorableText
from clipband.words import corrections
from clipband.words.schemas import VideoWord, VideoWordList, WordCorrection

router = APIRouter(prefix="/videos/{id}/words", tags=["curator: words"])


@router.get("")
async def review_words(video_id: PathId, connection: Transaction) -> VideoWordList:
    """Lists the words of a video, published or not."""
    return VideoWordList(items=await corrections.list_words_for_review(connection, video_id))


@router.post("")
async def correct_word(
    video_id: PathId, correction: WordCorrection, connection: Transaction
) -> VideoWord:
    """Adds a word or phrase of the subtitles, or sets a listed word's meaning."""
    return await corrections.add_word(connection, video_id, correction.word, correction.meaning_en)


@router.delete("/{word}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_word(video_id: PathId, word: StorableText, connection: Transaction) -> None:
    await corrections.remove_word(connection, video_id, word)
