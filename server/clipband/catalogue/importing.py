"""Adds videos to the catalogue. Importing the same input again changes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from hashlib import sha256

from pydantic_core import to_json
from sqlalchemy import RowMapping, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import lock_catalogue, mark_videos_changed
from clipband.catalogue.host_metadata import REMOVED_REASON, build_host_values
from clipband.catalogue.models import VideoRecord
from clipband.catalogue.options import VideoOptions
from clipband.catalogue.records import (
    SUMMARY_COLUMNS,
    get_publication_status,
    get_video_for_update,
)
from clipband.catalogue.schemas import VideoStatus, VideoSummary
from clipband.catalogue.subtitle_storage import check_lines_fit_video, load_lines, save_lines
from clipband.dictionary.storage import DictionaryCache
from clipband.errors import InvalidInputError
from clipband.playlists.editing import append_to_playlist
from clipband.services import Services
from clipband.subtitles.reader import Transcript
from clipband.video_host.host import HostVideo
from clipband.video_host.video_id import parse_video_id
from clipband.words.difficulty import measure_difficulty
from clipband.words.storage import rebuild_word_list


class ImportOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class ImportResult:
    outcome: ImportOutcome
    video: VideoSummary
    warnings: list[str]


def require_playable_video(video_id: str, host_video: HostVideo | None) -> HostVideo:
    """Return `host_video`, or raise an error that names why learners could not play it."""
    if host_video is None:
        raise InvalidInputError(f"video {video_id} is {REMOVED_REASON}")
    if host_video.restriction:
        raise InvalidInputError(f"video {video_id} is {host_video.restriction}")
    return host_video


async def create_drafts(
    connection: AsyncConnection, host_videos: Sequence[HostVideo]
) -> list[VideoSummary]:
    """Store the videos that are not in the catalogue yet as drafts, and return those."""
    if not host_videos:
        return []
    await lock_catalogue(connection)
    rows = await connection.execute(
        insert(VideoRecord)
        .values(status=VideoStatus.DRAFT, metadata_refreshed_at=func.now())
        .on_conflict_do_nothing()
        .returning(*SUMMARY_COLUMNS),
        [{"id": host_video.id, **build_host_values(host_video)} for host_video in host_videos],
    )
    return [VideoSummary.model_validate(row) for row in rows]


def build_subtitle_values(stored: RowMapping, transcript: Transcript) -> dict[str, object]:
    digest = sha256(to_json(transcript.lines)).hexdigest()
    if digest == stored["imported_subtitles_digest"]:
        return {}
    difficulty = measure_difficulty(transcript.lines)
    return {
        "imported_subtitles_digest": digest,
        "pace": difficulty.pace,
        "band_min": stored["band_min"] or difficulty.band_min,
        "band_max": stored["band_max"] or difficulty.band_max,
    }


def build_publication_values(stored: RowMapping, options: VideoOptions) -> dict[str, object]:
    has_new_time = options.published_at not in (None, stored["imported_published_at"])
    if stored["published_at"] and not has_new_time:
        return {}
    published_at = options.published_at or datetime.now(UTC)
    is_withdrawn = stored["status"] == VideoStatus.WITHDRAWN
    return {
        "imported_published_at": options.published_at,
        "published_at": published_at,
        "status": VideoStatus.WITHDRAWN if is_withdrawn else get_publication_status(published_at),
    }


def find_changed_values(
    stored: RowMapping, host_video: HostVideo, transcript: Transcript, options: VideoOptions
) -> dict[str, object]:
    values = {
        **build_host_values(host_video),
        **build_subtitle_values(stored, transcript),
        **build_publication_values(stored, options),
        **options.model_dump(exclude={"published_at", "playlists"}, exclude_none=True),
    }
    return {name: value for name, value in values.items() if stored[name] != value}


async def import_video(
    connection: AsyncConnection,
    host_video: HostVideo,
    transcript: Transcript,
    options: VideoOptions,
    dictionary_cache: DictionaryCache | None = None,
) -> ImportResult:
    """Create or update a video with its lines, word list and playlist entries.

    A re-import keeps a withdrawal and corrected words. It keeps replaced or shifted subtitles, and
    a rescheduled time, unless `transcript` or `options.published_at` differs from the last import.
    """
    video_id = host_video.id
    require_playable_video(video_id, host_video)
    check_lines_fit_video(transcript.lines, host_video.duration_sec)

    await create_drafts(connection, [host_video])
    stored = await get_video_for_update(connection, video_id)
    changed_values = find_changed_values(stored, host_video, transcript, options)
    result = await connection.execute(
        update(VideoRecord)
        .where(VideoRecord.id == video_id)
        .values(**changed_values, metadata_refreshed_at=func.now())
        .returning(*SUMMARY_COLUMNS)
    )
    video = result.one()

    if "imported_subtitles_digest" in changed_values:
        await save_lines(connection, video_id, transcript.lines)
        await rebuild_word_list(
            connection, video_id, transcript.lines, video.band_min, dictionary_cache
        )
    elif "band_min" in changed_values:
        stored_lines = await load_lines(connection, video_id)
        await rebuild_word_list(
            connection, video_id, stored_lines, video.band_min, dictionary_cache
        )
    appended = [await append_to_playlist(connection, name, video_id) for name in options.playlists]

    outcome = ImportOutcome.UNCHANGED
    if changed_values or any(appended):
        await mark_videos_changed(connection, [video_id])
        is_first_import = stored["imported_subtitles_digest"] is None
        outcome = ImportOutcome.CREATED if is_first_import else ImportOutcome.UPDATED
    return ImportResult(outcome, VideoSummary.model_validate(video), transcript.warnings)


async def add_video(
    services: Services, url_or_id: str, transcript: Transcript, options: VideoOptions
) -> ImportResult:
    video_id = parse_video_id(url_or_id)
    host_videos = await services.video_host.fetch_videos([video_id])
    host_video = require_playable_video(video_id, host_videos.get(video_id))
    async with services.database.begin() as connection:
        return await import_video(connection, host_video, transcript, options)
