"""Time-based changes. Each API process applies them, so they need neither Redis nor the worker."""

import asyncio
import logging

from clipband.catalogue.editing import publish_due_videos
from clipband.catalogue.host_metadata import expire_stale_metadata
from clipband.database import Database

CHECK_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


async def run_scheduler(database: Database) -> None:
    while True:
        try:
            async with database.begin() as connection:
                await expire_stale_metadata(connection)
                await publish_due_videos(connection)
        except Exception as error:
            # An error that left this task would end the API's lifespan.
            logger.error("applying scheduled changes failed; retrying: %r", error)
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
