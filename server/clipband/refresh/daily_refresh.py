"""The daily refresh. Each step commits separately and is idempotent, so a kill does no harm."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from clipband.catalogue.editing import publish_due_videos
from clipband.catalogue.host_metadata import expire_stale_metadata
from clipband.channels.following import expire_stale_titles, list_followed_channels
from clipband.channels.new_uploads import draft_new_uploads
from clipband.database import Database
from clipband.errors import ConflictError, NotFoundError, ServiceUnavailableError
from clipband.refresh.summary import RefreshSummary, build_summary
from clipband.refresh.video_check import recheck_videos
from clipband.services import Services

REFRESH_LOCK_KEY = 7_301


class RefreshInProgressError(ConflictError):
    pass


@asynccontextmanager
async def hold_refresh_lock(database_url: str) -> AsyncIterator[None]:
    """The lock has its own connection. PostgreSQL releases it on disconnection, as after a kill."""
    async with (
        aclosing(Database(database_url, pool_size=1)) as database,
        database.begin() as connection,
    ):
        if not await connection.scalar(select(func.pg_try_advisory_xact_lock(REFRESH_LOCK_KEY))):
            raise RefreshInProgressError("another refresh is running")
        yield


async def check_followed_channels(services: Services) -> list[str]:
    """Return a message for each channel that could not be checked."""
    async with services.database.connect() as connection:
        channels = await list_followed_channels(connection)
    failures = []
    for channel in channels:
        try:
            await draft_new_uploads(services, channel)
        except (NotFoundError, ServiceUnavailableError) as error:
            failures.append(f"The channel {channel.title!r} was not checked: {error}")
    return failures


async def refresh_catalogue(services: Services) -> RefreshSummary:
    async with hold_refresh_lock(services.settings.database_url):
        video_check = await recheck_videos(services)
        channel_failures = await check_followed_channels(services)
        async with services.database.begin() as connection:
            await expire_stale_metadata(connection)
            await expire_stale_titles(connection)
            await publish_due_videos(connection)
            return await build_summary(
                connection,
                now=datetime.now(ZoneInfo(services.settings.publication_time_zone)),
                checked_count=len(video_check.checked_ids),
                failures=[*sorted(video_check.failures), *channel_failures],
            )
