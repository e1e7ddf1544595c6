import asyncio

import pytest
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import update

from clipband.catalogue.editing import withdraw_video
from clipband.catalogue.models import VideoRecord


@pytest.fixture(autouse=True)
async def video(create_video):
    await create_video(id="a", title="Maps", topics=["film"], lines=["A line of text."] * 20)


@pytest.mark.parametrize("path", ["/catalogue", "/topics", "/videos/a", "/videos/a/subtitles"])
async def test_matching_etag_gets_an_empty_304(client, path):
    etag = (await client.get(path)).headers["ETag"]

    response = await client.get(path, headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize("path", ["/catalogue", "/topics"])
async def test_etag_stops_matching_after_a_change(client, run_operation, path):
    headers = {"If-None-Match": (await client.get(path)).headers["ETag"]}
    await client.get(path, headers=headers)

    await run_operation(withdraw_video, "a")

    assert (await client.get(path, headers=headers)).json()["items"] == []


async def test_shared_caches_must_revalidate_a_learner_response(client):
    assert (await client.get("/catalogue")).headers["Cache-Control"] == "public, no-cache"


async def test_curator_response_must_not_be_stored(curator_client):
    assert (await curator_client.get("/curator/videos")).headers["Cache-Control"] == "no-store"


async def test_compression_follows_accept_encoding(client, create_video):
    await create_video()

    responses = [
        await client.get("/catalogue", headers={"Accept-Encoding": encoding})
        for encoding in ("gzip", "identity")
    ]

    assert [response.headers.get("Content-Encoding") for response in responses] == ["gzip", None]


async def test_listing_is_reused_while_the_change_time_is_the_same(database, get_json):
    await get_json("/catalogue")

    async with database.begin() as connection:
        await connection.execute(update(VideoRecord).values(title="Not marked as changed"))

    assert (await get_json("/catalogue"))["items"][0]["title"] == "Maps"


async def test_outer_middleware_does_not_alter_a_cached_response(app, client):
    app.add_middleware(CORSMiddleware, allow_origins=["*"])
    await client.get("/catalogue", headers={"Origin": "http://preview"})

    assert "Access-Control-Allow-Origin" not in (await client.get("/catalogue")).headers


async def test_listing_is_never_stale_under_concurrent_requests(create_video, list_video_ids):
    async def publish_and_find_video():
        return await create_video() in await list_video_ids(size=100)

    results = await asyncio.gather(*(publish_and_find_video() for _ in range(30)))

    assert results == [True] * 30
