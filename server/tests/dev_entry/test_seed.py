from datetime import datetime

import httpx
import pytest

from clipband.catalogue.schemas import Category, Skill
from clipband.subtitles.reader import read_subtitle_file
from dev.asgi import create_dev_app
from dev.demo_catalogue import DEMO_CATALOGUE, build_thumbnail_url
from dev.seed import TEST_CURATOR_EMAIL, TEST_CURATOR_PASSWORD, seed_database

FILTER_VALUES = {
    "category": list(Category),
    "skill": list(Skill),
    "band": ["4", "5", "6", "7", "8+"],
    "topic": ["music", "film", "travel", "business", "science", "kids"],
}


@pytest.fixture
async def seeded_client(client, services, dictionary):
    await seed_database(services)
    return client


async def list_videos(client, **parameters):
    return (await client.get("/catalogue", params=parameters)).json()["items"]


def test_every_lesson_has_at_least_15_lines():
    transcripts = [read_subtitle_file(lesson.subtitle_path) for lesson in DEMO_CATALOGUE.lessons]

    assert min(len(transcript.lines) for transcript in transcripts) >= 15


async def test_dev_api_serves_every_lessons_thumbnail():
    urls = [build_thumbnail_url(lesson.id) for lesson in DEMO_CATALOGUE.lessons]

    async with httpx.AsyncClient(transport=httpx.ASGITransport(create_dev_app())) as client:
        content_types = {(await client.get(url)).headers["content-type"] for url in urls}

    assert content_types == {"image/jpeg"}


async def test_every_filter_finds_a_lesson(seeded_client):
    empty_filters = [
        (name, value)
        for name, values in FILTER_VALUES.items()
        for value in values
        if not await list_videos(seeded_client, **{name: value})
    ]

    assert empty_filters == []


async def test_hometown_lesson_is_the_newest_of_today(seeded_client):
    newest = (await list_videos(seeded_client))[0]

    published_at = datetime.fromisoformat(newest["publishedAt"]).astimezone()
    assert newest["title"] == "Speaking Part 2: your hometown"
    assert published_at.date() == datetime.now().astimezone().date()


async def test_second_seed_changes_nothing(seeded_client, services):
    paths = ["/catalogue?size=100", "/playlists", "/banners"]
    before = [(await seeded_client.get(path)).json() for path in paths]

    await seed_database(services)

    assert [(await seeded_client.get(path)).json() for path in paths] == before


async def test_seed_moves_thumbnails_to_a_new_address(seeded_client, services, monkeypatch):
    monkeypatch.setenv("DEV_API_URL", "http://192.0.2.7:8000")

    await seed_database(services)

    newest = (await list_videos(seeded_client))[0]
    assert newest["thumbnailUrl"] == "http://192.0.2.7:8000/thumbnails/demo0000001.jpg"


async def test_seeded_curator_logs_in(seeded_client):
    credentials = {"username": TEST_CURATOR_EMAIL, "password": TEST_CURATOR_PASSWORD}

    response = await seeded_client.post("/curator/login", data=credentials)

    assert response.status_code == 200
