"""Caches the responses that summarize the whole catalogue: the topics and the playlists."""

import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import get_latest_updated_at
from clipband.schemas import ApiModel

Loader = Callable[[AsyncConnection], Awaitable[ApiModel]]


@dataclass
class CacheEntry:
    version: datetime | None = None
    json_text: str = ""
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class CatalogueCache:
    """Every read first checks the catalogue's change time, so a result is never stale."""

    def __init__(self) -> None:
        self._entries: defaultdict[Loader, CacheEntry] = defaultdict(CacheEntry)

    async def get_json(self, connection: AsyncConnection, load: Loader) -> str:
        version = await get_latest_updated_at(connection)
        entry = self._entries[load]
        # Open apps all send a request after a change. The lock makes them share one load.
        async with entry.lock:
            if version is None or version != entry.version:
                entry.json_text = (await load(connection)).model_dump_json(by_alias=True)
                entry.version = version
            return entry.json_text
