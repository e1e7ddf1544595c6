"""Caches the listings that all learners share: catalogue pages, playlists and topics.

The key includes the catalogue's change time, read after the request arrives. A response is
therefore never stale, whichever process made the change.
"""

import asyncio
from datetime import datetime
from hashlib import sha256
from http import HTTPStatus
from weakref import WeakValueDictionary

from cachetools import LRUCache
from sqlalchemy.exc import DBAPIError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from clipband.catalogue.changes import get_latest_updated_at
from clipband.database import Database

CACHED_PATH_PREFIXES = ("/catalogue", "/playlists", "/topics")
VARYING_HEADERS = (b"accept-encoding", b"authorization", b"if-none-match")
CACHED_STATUSES = (HTTPStatus.OK, HTTPStatus.NOT_MODIFIED)
MAX_CACHE_BYTES = 16 * 1024 * 1024
MESSAGE_OVERHEAD_BYTES = 1024


def estimate_size_bytes(messages: list[Message]) -> int:
    return sum(MESSAGE_OVERHEAD_BYTES + len(message.get("body", b"")) for message in messages)


def build_cache_key(scope: Scope, change_time: datetime) -> bytes:
    headers = [header for header in scope["headers"] if header[0] in VARYING_HEADERS]
    # A digest keeps the key small, however long the URL and the headers are.
    key_parts = (change_time, scope["path"], scope["query_string"], headers)
    return sha256(repr(key_parts).encode()).digest()


class ChangeTimeReader:
    """Lets the requests that arrive during one query share the next query."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._next_query: asyncio.Task[datetime | None] | None = None

    async def read_change_time(self, database: Database) -> datetime | None:
        """Return None if the catalogue is empty or the database is unavailable."""
        self._next_query = self._next_query or asyncio.create_task(self._run_query(database))
        return await asyncio.shield(self._next_query)

    async def _run_query(self, database: Database) -> datetime | None:
        async with self._lock:
            self._next_query = None
            try:
                async with database.connect() as connection:
                    return await get_latest_updated_at(connection)
            except DBAPIError:
                # The route then runs uncached, and reports the failure if it persists.
                return None


class ListingCacheMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._reader = ChangeTimeReader()
        self._responses = LRUCache[bytes, list[Message]](MAX_CACHE_BYTES, estimate_size_bytes)
        self._locks = WeakValueDictionary[bytes, asyncio.Lock]()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        change_time = None
        if scope.get("method") == "GET" and scope["path"].startswith(CACHED_PATH_PREFIXES):
            change_time = await self._reader.read_change_time(scope["app"].state.services.database)
        if change_time is None:
            await self._app(scope, receive, send)
            return

        key = build_cache_key(scope, change_time)
        # After a change, open apps all send the same requests. The lock renders each one once.
        async with self._locks.setdefault(key, asyncio.Lock()):
            messages = self._responses.get(key) or await self._render_response(key, scope, receive)
        for message in messages:
            # Outer middleware replaces the headers of the message that it receives.
            await send(dict(message))

    async def _render_response(self, key: bytes, scope: Scope, receive: Receive) -> list[Message]:
        messages: list[Message] = []

        async def collect_message(message: Message) -> None:
            messages.append(message)

        await self._app(scope, receive, collect_message)
        fits_cache = estimate_size_bytes(messages) <= MAX_CACHE_BYTES
        if fits_cache and messages[0]["status"] in CACHED_STATUSES:
            self._responses[key] = messages
        return messages
