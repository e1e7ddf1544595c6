"""The development collaborators: real PostgreSQL, stand-in video host and translator."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from clipband.database import Database
from clipband.services import Services
from clipband.settings import Settings
from dev.fake_translator import FakeTranslator
from dev.fake_video_host import FakeVideoHost


@asynccontextmanager
async def open_dev_services() -> AsyncIterator[Services]:
    settings = Settings()
    async with aclosing(Database(settings.database_url, settings.database_pool_size)) as database:
        yield Services(settings, database, FakeVideoHost(), FakeTranslator())
