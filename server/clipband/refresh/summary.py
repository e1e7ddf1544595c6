"""What curators learn from a refresh.

The lists come from the stored state and not from one run's changes, so the changes of a killed
run appear in the next run's summary.
"""

from datetime import datetime, time, timedelta

from pydantic import BaseModel
from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import VideoRecord
from clipband.catalogue.records import SUMMARY_COLUMNS
from clipband.catalogue.schemas import VideoStatus, VideoSummary

MAX_LISTED_VIDEOS = 50
ONE_DAY = timedelta(days=1)
IS_AVAILABLE = VideoRecord.unavailable_reason.is_(None)
IS_SCHEDULED = VideoRecord.status == VideoStatus.SCHEDULED


class VideoGroup(BaseModel):
    total_count: int
    videos: list[VideoSummary]


class RefreshSummary(BaseModel):
    created_at: datetime
    checked_count: int
    failures: list[str]
    published: VideoGroup
    hidden: VideoGroup
    drafts: VideoGroup
    scheduled_tomorrow: VideoGroup


async def load_group(connection: AsyncConnection, *conditions: ColumnElement[bool]) -> VideoGroup:
    result = await connection.execute(
        select(*SUMMARY_COLUMNS, func.count().over().label("total_count"))
        .where(*conditions)
        .order_by(VideoRecord.published_at.desc(), VideoRecord.channel_title, VideoRecord.title)
        .limit(MAX_LISTED_VIDEOS)
    )
    rows = result.all()
    videos = [VideoSummary.model_validate(row) for row in rows]
    return VideoGroup(total_count=rows[0].total_count if rows else 0, videos=videos)


async def build_summary(
    connection: AsyncConnection, now: datetime, checked_count: int, failures: list[str]
) -> RefreshSummary:
    """The time zone of `now` defines tomorrow."""
    tomorrow = datetime.combine(now.date() + ONE_DAY, time(), now.tzinfo)
    is_recently_changed = (VideoRecord.status == VideoStatus.PUBLISHED) & (
        func.coalesce(VideoRecord.updated_at, VideoRecord.published_at) > now - ONE_DAY
    )
    return RefreshSummary(
        created_at=now,
        checked_count=checked_count,
        failures=failures,
        published=await load_group(
            connection, VideoRecord.is_listed.is_(True), VideoRecord.published_at > now - ONE_DAY
        ),
        hidden=await load_group(connection, ~IS_AVAILABLE, or_(IS_SCHEDULED, is_recently_changed)),
        drafts=await load_group(connection, IS_AVAILABLE, VideoRecord.status == VideoStatus.DRAFT),
        scheduled_tomorrow=await load_group(
            connection,
            IS_AVAILABLE,
            IS_SCHEDULED,
            VideoRecord.published_at >= tomorrow,
            VideoRecord.published_at < tomorrow + ONE_DAY,
        ),
    )
