"""Reads and writes of video rows in any status, on which the curator's operations are built."""

from collections.abc import Mapping
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, RowMapping, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import lock_catalogue, mark_videos_changed
from clipband.catalogue.models import VideoRecord
from clipband.catalogue.schemas import VideoStatus, VideoSummary
from clipband.errors import NotFoundError

SUMMARY_COLUMNS = [getattr(VideoRecord, name) for name in VideoSummary.model_fields]


class VideoNotFoundError(NotFoundError):
    def __init__(self, video_id: str) -> None:
        super().__init__(f"video {video_id!r} is not in the catalogue")


def get_publication_status(published_at: datetime | None) -> VideoStatus:
    if published_at is None:
        return VideoStatus.DRAFT
    return VideoStatus.SCHEDULED if published_at > datetime.now(UTC) else VideoStatus.PUBLISHED


async def get_video_for_update(connection: AsyncConnection, video_id: str) -> RowMapping:
    await lock_catalogue(connection)
    result = await connection.execute(select(VideoRecord).where(VideoRecord.id == video_id))
    stored = result.mappings().first()
    if stored is None:
        raise VideoNotFoundError(video_id)
    return stored


async def update_video(
    connection: AsyncConnection, video_id: str, values: Mapping[str, object]
) -> VideoSummary:
    [video] = await update_matching_videos(connection, VideoRecord.id == video_id, values)
    return video


async def update_matching_videos(
    connection: AsyncConnection, condition: ColumnElement[bool], values: Mapping[str, object]
) -> list[VideoSummary]:
    # Periodic callers usually match nothing, and then need not wait for the lock.
    if not await connection.scalar(select(exists().where(condition))):
        return []
    await lock_catalogue(connection)
    rows = await connection.execute(
        update(VideoRecord).where(condition).values(**values).returning(*SUMMARY_COLUMNS)
    )
    videos = [VideoSummary.model_validate(row) for row in rows]
    await mark_videos_changed(connection, [video.id for video in videos])
    return videos
