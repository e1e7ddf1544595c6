from datetime import UTC, datetime
from unittest.mock import ANY

import pytest

from clipband.catalogue.schemas import Video


async def test_video_has_camel_case_fields(create_video, get_json):
    await create_video(
        id="a", skills=["speaking"], band_min=5.5, published_at=datetime(2026, 3, 1, 8, tzinfo=UTC)
    )

    assert await get_json("/videos/a") == {
        "id": "a",
        "title": "Describing your home town",
        "channelTitle": "Exam Studio",
        "durationSec": 600,
        "category": "tips",
        "skills": ["speaking"],
        "bandMin": 5.5,
        "bandMax": 6,
        "topics": [],
        "pace": "steady",
        "publishedAt": "2026-03-01T08:00:00.000Z",
        "updatedAt": ANY,
        "embeddable": True,
        "madeForKids": False,
        "thumbnailUrl": "https://i.ytimg.com/vi/a/hqdefault.jpg",
    }


async def test_postgresql_and_pydantic_serialize_a_video_alike(create_video, get_json):
    await create_video(id="a", title='"Quotes" \\ </script> 🎧 مرحبا')

    video = await get_json("/videos/a")

    assert Video.model_validate(video).model_dump(mode="json", by_alias=True) == video


@pytest.mark.parametrize("values", [{"status": "withdrawn"}, {"unavailable_reason": "private"}])
async def test_formerly_listed_video_is_not_embeddable(create_video, get_json, values):
    await create_video(id="a", **values)

    assert (await get_json("/videos/a"))["embeddable"] is False


@pytest.mark.parametrize("path", ["/videos/a", "/videos/a/subtitles"])
@pytest.mark.parametrize("status", ["draft", "scheduled"])
async def test_unpublished_video_is_not_found(create_video, client, status, path):
    await create_video(id="a", status=status)

    response = await client.get(path)

    assert response.json() == {"code": "not_found", "message": "video 'a' is not in the catalogue"}


async def test_video_id_with_nul_is_rejected(client):
    assert (await client.get("/videos/a%00b")).status_code == 422


async def test_subtitles_are_the_lines_of_the_video_in_order(create_video, get_json):
    await create_video(id="a", lines=["Hello.", 'Say "yes".'])
    await create_video()

    assert (await get_json("/videos/a/subtitles"))["items"] == [
        {"videoId": "a", "index": 0, "startMs": 1000, "endMs": 4000, "text": "Hello."},
        {"videoId": "a", "index": 1, "startMs": 5000, "endMs": 8000, "text": 'Say "yes".'},
    ]
