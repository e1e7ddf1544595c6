"""The production worker in its own process, on real Redis and PostgreSQL."""

import asyncio
import json
import os
import sys
from uuid import uuid4

import pytest
from celery.schedules import crontab
from fastapi import FastAPI
from redis import Redis
from websockets.asyncio.client import connect

from clipband.refresh.celery_app import REFRESH_TASK_NAME, create_celery_app
from clipband.settings import Settings
from tests.fixtures.application import serve_app

TIMEOUT_SECONDS = 60
WORKER_SETTING_NAMES = (
    "database_url",
    "redis_url",
    "redis_key_prefix",
    "smtp_host",
    "smtp_port",
    "smtp_starttls",
    "mail_from",
)


@pytest.fixture
async def empty_host_url():
    """A YouTube Data API on which every video has been removed."""
    host = FastAPI()
    host.get("/videos")(lambda: {"items": [], "pageInfo": {"totalResults": 0}})
    async with serve_app(host) as address:
        yield f"http://{address}"


@pytest.fixture
def celery_client(settings, open_services):
    settings.redis_url = Settings().redis_url
    settings.redis_key_prefix = f"clipband-test-{uuid4().hex}:"
    with Redis.from_url(settings.redis_url) as redis:
        redis.ping()
        with create_celery_app(open_services, settings) as celery_app:
            yield celery_app
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)


@pytest.fixture
async def worker(settings, celery_client, inbox, empty_host_url):
    environment = {
        **os.environ,
        # An empty variable counts as unset, so a developer's real settings never reach the worker.
        **{name.upper(): "" for name in Settings.model_fields},
        **{name.upper(): str(getattr(settings, name)) for name in WORKER_SETTING_NAMES},
        "YOUTUBE_API_URL": empty_host_url,
        "YOUTUBE_API_KEY": "test-key",
        "no_proxy": "127.0.0.1",
    }
    arguments = ["-m", "celery", "-A", "clipband.worker", "worker", "--without-mingle"]
    process = await asyncio.create_subprocess_exec(sys.executable, *arguments, env=environment)
    yield
    process.terminate()
    await process.wait()


@pytest.mark.usefixtures("worker", "curator_email")
async def test_refresh_hides_a_removed_video_and_notifies_apps_and_curators(
    server_address, client, celery_client, inbox, create_video
):
    video_id = await create_video(title="Old tips")

    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        connect(f"ws://{server_address}/catalogue/updates", proxy=None) as websocket,
    ):
        celery_client.send_task(REFRESH_TASK_NAME)
        update = json.loads(await websocket.recv())
        mail = await inbox.get()

    video = (await client.get(f"/videos/{video_id}")).json()
    assert video["embeddable"] is False
    assert update == {"latestUpdatedAt": video["updatedAt"]}
    assert mail["To"].addresses[0].addr_spec == "amina@example.com"
    assert "Old tips (private or deleted)" in mail.get_body().get_content()


def test_beat_schedules_the_refresh_at_the_configured_local_hour(settings, open_services):
    settings.publication_time_zone = "Asia/Tokyo"
    settings.refresh_hour = 5

    config = create_celery_app(open_services, settings).conf

    assert config.timezone == "Asia/Tokyo"
    assert list(config.beat_schedule.values()) == [
        {"task": "clipband.refresh", "schedule": crontab(hour=5, minute=0)}
    ]


async def test_learners_browse_watch_and_translate_while_redis_is_unreachable(
    app, client, settings, create_video, monkeypatch, tmp_path
):
    settings.redis_url = f"redis+socket://{tmp_path}/absent.sock"
    monkeypatch.setenv("REDIS_URL", settings.redis_url)
    video_id = await create_video()

    async with app.router.lifespan_context(app):
        responses = [
            await client.get("/health"),
            await client.get("/catalogue"),
            await client.get(f"/videos/{video_id}/subtitles"),
            await client.post("/translate", json={"lang": "es", "text": "years"}),
        ]

    assert [response.status_code for response in responses] == [200, 200, 200, 200]
