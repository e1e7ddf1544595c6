"""Relays the catalogue changes of every process to this process's WebSocket handlers."""

import asyncio
import logging
from datetime import datetime

from clipband.catalogue.changes import CHANGE_CHANNEL, get_latest_updated_at
from clipband.database import Database

RECONNECT_DELAY_SECONDS = 1
# Every message makes phones sync, so the changes of a bulk import are coalesced.
MIN_MESSAGE_INTERVAL_SECONDS = 1
# A connection can fail without an error, so the change time is also polled.
POLL_INTERVAL_SECONDS = 30

logger = logging.getLogger(__name__)


class ChangeListener:
    def __init__(self) -> None:
        self._latest_updated_at: datetime | None = None
        self._condition = asyncio.Condition()

    async def wait_for_change(self, since: datetime | None) -> datetime:
        """Return the catalogue's largest `updated_at` once it is greater than `since`."""
        async with self._condition:
            while True:
                latest = self._latest_updated_at
                if latest and (since is None or latest > since):
                    return latest
                await self._condition.wait()

    async def listen_forever(self, database: Database) -> None:
        while True:
            try:
                await self._relay_changes(database)
            except Exception as error:
                logger.error("listening for catalogue changes failed; retrying: %r", error)
                # If PostgreSQL restarted, the next request would fail on a closed connection.
                await database.close_idle_connections()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_changes(self, database: Database) -> None:
        async with database.listen(CHANGE_CHANNEL) as subscription:
            while True:
                # Reading before the first wait reports the changes made while disconnected.
                async with database.connect() as connection:
                    self._latest_updated_at = await get_latest_updated_at(connection)
                async with self._condition:
                    self._condition.notify_all()
                await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)
                async for _ in subscription.notifies(timeout=POLL_INTERVAL_SECONDS, stop_after=1):
                    pass
