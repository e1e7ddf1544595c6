"""The API on a loopback port, with its background tasks and without Redis or a worker."""

import asyncio
import json
from datetime import UTC, datetime, timedelta

import pytest
from websockets.asyncio.client import connect

from clipband.catalogue import scheduler
from clipband.live_updates import listener

MESSAGE_TIMEOUT_SECONDS = 20


@pytest.fixture(autouse=True)
def short_intervals(monkeypatch):
    monkeypatch.setattr(listener, "MIN_MESSAGE_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(scheduler, "CHECK_INTERVAL_SECONDS", 0.05)


@pytest.fixture
async def websocket(server_address):
    async with connect(f"ws://{server_address}/catalogue/updates", proxy=None) as websocket:
        yield websocket


async def receive_update(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), MESSAGE_TIMEOUT_SECONDS))


async def test_change_by_the_command_is_announced(
    websocket, create_video, run_command, get_sync_cursor
):
    video_id = await create_video(status="scheduled")

    await run_command("videos", "schedule", video_id, "now")

    assert await receive_update(websocket) == {"latestUpdatedAt": await get_sync_cursor()}


async def test_second_change_is_announced(websocket, create_video, get_sync_cursor):
    await create_video()
    await receive_update(websocket)

    await create_video()

    assert await receive_update(websocket) == {"latestUpdatedAt": await get_sync_cursor()}


async def test_message_from_the_client_is_ignored(websocket, create_video, get_sync_cursor):
    await websocket.send(b"\x00")

    await create_video()

    assert await receive_update(websocket) == {"latestUpdatedAt": await get_sync_cursor()}


async def test_change_during_a_database_disconnection_is_announced(
    websocket, create_video, database, terminate_connections, get_sync_cursor
):
    await create_video()
    await receive_update(websocket)
    terminate_connections()
    await database.close_idle_connections()

    await create_video()

    assert await receive_update(websocket) == {"latestUpdatedAt": await get_sync_cursor()}


async def test_api_publishes_a_scheduled_video_when_due(websocket, create_video, list_video_ids):
    due_time = datetime.now(UTC) + timedelta(milliseconds=200)
    await create_video(id="a", status="scheduled", published_at=due_time)

    await receive_update(websocket)

    assert await list_video_ids() == ["a"]


async def test_api_hides_a_video_with_expired_metadata(
    websocket, create_video, list_video_ids, get_json
):
    await create_video(id="a", metadata_refreshed_at=datetime.now(UTC) - timedelta(days=31))

    while await list_video_ids():
        await receive_update(websocket)

    assert (await get_json("/videos/a"))["title"] == "Unavailable video"
