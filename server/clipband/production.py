"""The real collaborators, shared by the production API, command and worker."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

import httpx

from clipband.database import Database
from clipband.services import Services
from clipband.settings import Settings
from clipband.translation.libretranslate import LibreTranslateTranslator
from clipband.video_host.youtube import YouTubeVideoHost


@asynccontextmanager
async def open_production_services() -> AsyncIterator[Services]:
    settings = Settings()
    async with (
        aclosing(Database(settings.database_url, settings.database_pool_size)) as database,
        httpx.AsyncClient() as http_client,
    ):
        yield Services(
            settings=settings,
            database=database,
            video_host=YouTubeVideoHost(http_client, settings),
            translator=LibreTranslateTranslator(http_client, settings),
        )
