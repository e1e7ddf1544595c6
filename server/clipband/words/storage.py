"""Builds, stores and reads the word list of a video."""

from collections.abc import Sequence

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import HAS_BEEN_PUBLISHED, VideoRecord
from clipband.catalogue.queries import get_video
from clipband.dictionary.storage import DictionaryCache
from clipband.subtitles.schemas import TimedLine
from clipband.words.added_words import build_added_word
from clipband.words.models import VideoWordRecord, WordCorrectionRecord
from clipband.words.occurrences import TranscriptIndex, index_transcript
from clipband.words.schemas import VideoWord
from clipband.words.selection import select_words

WORDS_QUERY = (
    select(VideoWordRecord)
    .where(VideoWordRecord.video_id == bindparam("video_id"))
    .order_by(VideoWordRecord.example_line_index, VideoWordRecord.word)
)
PUBLISHED_WORDS_QUERY = WORDS_QUERY.join(VideoRecord).where(HAS_BEEN_PUBLISHED)


async def list_video_words(connection: AsyncConnection, video_id: str) -> list[VideoWord]:
    rows = await connection.execute(WORDS_QUERY, {"video_id": video_id})
    return [VideoWord.model_validate(row) for row in rows]


async def list_published_words(connection: AsyncConnection, video_id: str) -> list[VideoWord]:
    rows = (await connection.execute(PUBLISHED_WORDS_QUERY, {"video_id": video_id})).all()
    if not rows:
        # Raises NotFoundError unless the video is published and its list is merely empty.
        await get_video(connection, video_id)
    return [VideoWord.model_validate(row) for row in rows]


async def write_word_list(
    connection: AsyncConnection, video_id: str, index: TranscriptIndex, band_min: float
) -> None:
    listed_words = {listed_word.word: listed_word for listed_word in select_words(index, band_min)}
    # Corrections apply after the selection, so that a removal brings in no unreviewed word.
    for correction in await connection.execute(
        select(WordCorrectionRecord).where(WordCorrectionRecord.video_id == video_id)
    ):
        if correction.is_removed:
            listed_words.pop(correction.word, None)
        elif added_word := build_added_word(index, correction.word, correction.meaning_en):
            listed_words[correction.word] = added_word

    await connection.execute(delete(VideoWordRecord).where(VideoWordRecord.video_id == video_id))
    if listed_words:
        rows = [{"video_id": video_id, **word.model_dump()} for word in listed_words.values()]
        await connection.execute(insert(VideoWordRecord), rows)


async def rebuild_word_list(
    connection: AsyncConnection,
    video_id: str,
    lines: Sequence[TimedLine],
    band_min: float,
    dictionary_cache: DictionaryCache | None = None,
) -> None:
    """Replace the list, keeping the curator's corrections. The caller marks the video changed."""
    index = await index_transcript(connection, lines, dictionary_cache)
    await write_word_list(connection, video_id, index, band_min)
