"""Fills the development database. A repeated run on the same day changes nothing."""

from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.banners.schemas import BannerInput
from clipband.banners.storage import create_banner, list_all_banners
from clipband.catalogue.importing import add_video
from clipband.catalogue.options import VideoOptions
from clipband.curators.accounts import create_curator, list_curators
from clipband.playlists.editing import create_playlist, find_playlist
from clipband.services import Services
from clipband.subtitles.reader import read_subtitle_file
from dev.demo_catalogue import DEMO_CATALOGUE

TEST_CURATOR_EMAIL = "curator@example.com"
TEST_CURATOR_PASSWORD = "clipband-dev-password"
SEED_REPORT = (
    f"{len(DEMO_CATALOGUE.lessons)} demo lessons are ready. "
    f"Test curator: {TEST_CURATOR_EMAIL} / {TEST_CURATOR_PASSWORD}"
)
DEMO_BANNER = BannerInput(
    text="Harbour Language School: book a free speaking mock test",
    link_url="https://example.com/speaking-mock-test",
    start_date=date(2025, 1, 1),
    end_date=date(2099, 12, 31),
)


async def seed_lessons(services: Services) -> None:
    midnight = datetime.now().astimezone().replace(hour=0, minute=0, second=0, microsecond=0)
    for index, lesson in enumerate(reversed(DEMO_CATALOGUE.lessons), start=1):
        # The milliseconds order the lessons of one day without moving any into the future.
        published_at = midnight + timedelta(days=-lesson.age_days, milliseconds=index)
        options = VideoOptions.model_validate({**lesson.model_dump(), "published_at": published_at})
        await add_video(services, lesson.id, read_subtitle_file(lesson.subtitle_path), options)


async def seed_playlists(connection: AsyncConnection) -> None:
    for playlist in DEMO_CATALOGUE.playlists:
        if await find_playlist(connection, playlist.title) is None:
            await create_playlist(connection, playlist.title, playlist.video_ids)


async def seed_database(services: Services) -> None:
    await seed_lessons(services)
    async with services.database.begin() as connection:
        await seed_playlists(connection)
        if not await list_all_banners(connection):
            await create_banner(connection, DEMO_BANNER, services.settings.publication_time_zone)
        if all(curator.email != TEST_CURATOR_EMAIL for curator in await list_curators(connection)):
            await create_curator(connection, TEST_CURATOR_EMAIL, TEST_CURATOR_PASSWORD)
