"""The curator's edits to a word list. Each function needs a connection in a transaction."""

from dataclasses import dataclass

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import mark_videos_changed
from clipband.catalogue.records import get_video_for_update
from clipband.catalogue.subtitle_storage import load_lines
from clipband.errors import InvalidInputError, NotFoundError
from clipband.words.added_words import find_line_index, resolve_headword
from clipband.words.models import WordCorrectionRecord
from clipband.words.occurrences import TranscriptIndex, index_transcript
from clipband.words.schemas import VideoWord, WordCorrection
from clipband.words.storage import list_video_words, write_word_list


@dataclass(frozen=True)
class CorrectionTarget:
    video_id: str
    headword: str
    index: TranscriptIndex
    band_min: float


async def load_target(connection: AsyncConnection, video_id: str, word: str) -> CorrectionTarget:
    video = await get_video_for_update(connection, video_id)
    lines = await load_lines(connection, video_id)
    if not lines:
        raise InvalidInputError(f"video {video_id} has no subtitles, so it has no word list")
    index = await index_transcript(connection, lines)
    return CorrectionTarget(video_id, resolve_headword(index, word), index, video["band_min"])


async def find_listed_word(
    connection: AsyncConnection, target: CorrectionTarget
) -> VideoWord | None:
    video_words = await list_video_words(connection, target.video_id)
    return next((entry for entry in video_words if entry.word == target.headword), None)


async def save_correction(
    connection: AsyncConnection, target: CorrectionTarget, is_removed: bool, meaning_en: str | None
) -> None:
    """A `meaning_en` of None keeps the meaning of an earlier correction."""
    statement = insert(WordCorrectionRecord).values(
        video_id=target.video_id, word=target.headword, is_removed=is_removed, meaning_en=meaning_en
    )
    latest_meaning = func.coalesce(statement.excluded.meaning_en, WordCorrectionRecord.meaning_en)
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=["video_id", "word"],
            set_={"is_removed": is_removed, "meaning_en": latest_meaning},
        )
    )
    await write_word_list(connection, target.video_id, target.index, target.band_min)
    await mark_videos_changed(connection, [target.video_id])


async def add_word(
    connection: AsyncConnection, video_id: str, word: str, meaning_en: str | None = None
) -> VideoWord:
    """List a word or phrase of the subtitles, or set the meaning of a word that is listed.

    Without `meaning_en`, the meaning comes from the dictionary.
    """
    correction = WordCorrection(word=word, meaning_en=meaning_en)
    target = await load_target(connection, video_id, correction.word)
    await save_correction(connection, target, is_removed=False, meaning_en=correction.meaning_en)
    if listed_word := await find_listed_word(connection, target):
        return listed_word
    if find_line_index(target.index, target.headword) is None:
        raise InvalidInputError(f"{word!r} does not occur in the subtitles of video {video_id}")
    raise InvalidInputError(f"the dictionary has no entry for {word!r}; give its meaning")


async def remove_word(connection: AsyncConnection, video_id: str, word: str) -> VideoWord:
    target = await load_target(connection, video_id, word)
    listed_word = await find_listed_word(connection, target)
    if listed_word is None:
        raise NotFoundError(f"{word!r} is not in the word list of video {video_id}")
    await save_correction(connection, target, is_removed=True, meaning_en=None)
    return listed_word


async def list_words_for_review(connection: AsyncConnection, video_id: str) -> list[VideoWord]:
    """Return the list of a video in any status."""
    await get_video_for_update(connection, video_id)
    return await list_video_words(connection, video_id)
