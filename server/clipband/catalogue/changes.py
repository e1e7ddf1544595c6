"""Records changes so that a `since` sync and the live updates report every one.

Writers hold one lock until they commit, so `updated_at` increases in commit order: a reader that
has seen a value has also seen every smaller one.
"""

from collections.abc import Iterable
from datetime import datetime, timedelta

from sqlalchemy import func, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import HAS_BEEN_PUBLISHED, VideoRecord, has_id_in

CHANGE_CHANNEL = "catalogue_changes"
CATALOGUE_LOCK_KEY = 7_001
LATEST_UPDATED_AT = select(func.max(VideoRecord.updated_at))
# JavaScript dates have millisecond precision, so a finer `updated_at` would not round-trip.
ONE_MILLISECOND = timedelta(milliseconds=1)


async def lock_catalogue(connection: AsyncConnection) -> None:
    """Wait for other writers. Call it before locking any row, so that writers cannot deadlock."""
    await connection.execute(select(func.pg_advisory_xact_lock(CATALOGUE_LOCK_KEY)))


async def get_latest_updated_at(connection: AsyncConnection) -> datetime | None:
    return await connection.scalar(LATEST_UPDATED_AT)


async def mark_videos_changed(connection: AsyncConnection, video_ids: Iterable[str]) -> None:
    """Give each video a new, unique `updated_at`. Videos never published are skipped."""
    await lock_catalogue(connection)
    changed = (
        select(VideoRecord.id, func.row_number().over().label("number"))
        .where(has_id_in(video_ids))
        .where(or_(HAS_BEEN_PUBLISHED, VideoRecord.is_listed))
        .subquery()
    )
    base_time = func.greatest(
        func.date_trunc("milliseconds", func.clock_timestamp()),
        LATEST_UPDATED_AT.correlate(None).scalar_subquery(),
    )
    result = await connection.execute(
        update(VideoRecord)
        .where(VideoRecord.id == changed.c.id)
        .values(updated_at=base_time + literal(ONE_MILLISECOND).op("*")(changed.c.number))
    )
    if result.rowcount:
        await connection.execute(select(func.pg_notify(CHANGE_CHANNEL, "")))
