from contextlib import aclosing
from dataclasses import replace

import httpx
import pytest

from clipband.database import Database


@pytest.mark.parametrize("path", ["/health", "/catalogue", "/videos/a/subtitles"])
async def test_unreachable_database_gets_a_503(app, client, services, tmp_path, path):
    async with aclosing(Database(f"postgresql:///stopped?host={tmp_path}", 1)) as database:
        app.state.services = replace(services, database=database)

        response = await client.get(path)

    assert response.status_code == 503
    assert response.json()["message"] == "the database is unavailable; retry the request"


async def test_only_the_first_request_after_a_restart_fails(
    client, create_video, terminate_connections
):
    await create_video(id="a")
    terminate_connections()

    status_codes = [(await client.get("/videos/a")).status_code for _ in range(4)]

    assert status_codes == [503, 200, 200, 200]


async def test_catalogue_request_survives_a_restart(
    create_video, terminate_connections, list_video_ids
):
    await create_video(id="a")

    terminate_connections()

    assert await list_video_ids() == ["a"]


async def test_unexpected_error_reveals_no_detail(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app=app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://test/failure")

    assert response.json() == {
        "code": "internal_error",
        "message": "the server failed unexpectedly",
    }
