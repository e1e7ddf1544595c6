"""The development collaborators: real PostgreSQL, stand-in video host and translator."""

import secrets
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import UTC, datetime

from pydantic import SecretStr

from clipband.database import Database
from clipband.services import Services
from clipband.settings import Settings
from dev.fake_translator import FakeTranslator
from dev.fake_video_host import FakeVideoHost


def create_dev_video_host() -> FakeVideoHost:
    video_host = FakeVideoHost()
    channel = video_host.add_channel("@sample")
    for video_id in ("upload00001", "upload00002"):
        video_host.add_upload(channel, video_id, datetime.now(UTC))
    return video_host


@asynccontextmanager
async def open_dev_services() -> AsyncIterator[Services]:
    settings = Settings()
    settings.jwt_secret = settings.jwt_secret or SecretStr(secrets.token_hex())
    async with aclosing(Database(settings.database_url, settings.database_pool_size)) as database:
        yield Services(settings, database, create_dev_video_host(), FakeTranslator())
