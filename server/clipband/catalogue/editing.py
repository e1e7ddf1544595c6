"""The curator's edits of videos that are already in the catalogue."""

from datetime import UTC, datetime

from sqlalchemy import RowMapping, and_, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import mark_videos_changed
from clipband.catalogue.models import VideoRecord
from clipband.catalogue.records import (
    SUMMARY_COLUMNS,
    get_publication_status,
    get_video_for_update,
    update_matching_videos,
    update_video,
)
from clipband.catalogue.schemas import VideoStatus, VideoSummary
from clipband.catalogue.subtitle_storage import check_lines_fit_video, load_lines, save_lines
from clipband.errors import ConflictError, InvalidInputError
from clipband.subtitles.reader import Transcript
from clipband.words.difficulty import measure_difficulty
from clipband.words.storage import rebuild_word_list


async def list_videos(
    connection: AsyncConnection,
    status: VideoStatus | None = None,
    limit: int | None = None,
    offset: int = 0,
) -> list[VideoSummary]:
    """List drafts first, then by publication time: soonest for scheduled, otherwise latest."""
    is_schedule = status is VideoStatus.SCHEDULED
    time_order = VideoRecord.published_at.asc() if is_schedule else VideoRecord.published_at.desc()
    query = select(*SUMMARY_COLUMNS).order_by(time_order, VideoRecord.id)
    if status:
        query = query.where(VideoRecord.status == status)
    rows = await connection.execute(query.limit(limit).offset(offset))
    return [VideoSummary.model_validate(row) for row in rows]


async def get_imported_video(connection: AsyncConnection, video_id: str) -> RowMapping:
    stored = await get_video_for_update(connection, video_id)
    if stored["imported_subtitles_digest"] is None:
        raise ConflictError(f"video {video_id} is a draft; add it with subtitles and a category")
    return stored


async def schedule_video(
    connection: AsyncConnection, video_id: str, published_at: datetime | None
) -> VideoSummary:
    """Publish the video at `published_at`, or now. This also ends a withdrawal."""
    await get_imported_video(connection, video_id)
    published_at = published_at or datetime.now(UTC)
    values = {"published_at": published_at, "status": get_publication_status(published_at)}
    return await update_video(connection, video_id, values)


async def withdraw_video(connection: AsyncConnection, video_id: str) -> VideoSummary:
    """Hide the video from learners, or dismiss a draft."""
    await get_video_for_update(connection, video_id)
    return await update_video(connection, video_id, {"status": VideoStatus.WITHDRAWN})


async def restore_video(connection: AsyncConnection, video_id: str) -> VideoSummary:
    stored = await get_video_for_update(connection, video_id)
    status = get_publication_status(stored["published_at"])
    return await update_video(connection, video_id, {"status": status})


async def publish_due_videos(connection: AsyncConnection) -> list[VideoSummary]:
    is_due = and_(
        VideoRecord.status == VideoStatus.SCHEDULED, VideoRecord.published_at <= func.now()
    )
    return await update_matching_videos(connection, is_due, {"status": VideoStatus.PUBLISHED})


async def replace_subtitles(
    connection: AsyncConnection, video_id: str, transcript: Transcript
) -> VideoSummary:
    """Replace the lines, and derive the word list and the pace again. The band range stays."""
    stored = await get_imported_video(connection, video_id)
    check_lines_fit_video(transcript.lines, stored["duration_sec"])
    await save_lines(connection, video_id, transcript.lines)
    await rebuild_word_list(connection, video_id, transcript.lines, stored["band_min"])
    pace = measure_difficulty(transcript.lines).pace
    return await update_video(connection, video_id, {"pace": pace})


async def shift_subtitles(
    connection: AsyncConnection, video_id: str, offset_ms: int
) -> VideoSummary:
    """Move every line later by `offset_ms`, or earlier if it is negative."""
    stored = await get_imported_video(connection, video_id)
    lines = await load_lines(connection, video_id)
    for line in lines:
        line.start_ms = max(0, line.start_ms + offset_ms)
        line.end_ms += offset_ms
    if lines[0].end_ms <= 0:
        raise InvalidInputError(
            f"a shift of {offset_ms} ms moves the first line before the video's start"
        )
    check_lines_fit_video(lines, stored["duration_sec"])
    await save_lines(connection, video_id, lines)
    await mark_videos_changed(connection, [video_id])
    return VideoSummary.model_validate(stored)
