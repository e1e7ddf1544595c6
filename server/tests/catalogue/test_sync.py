import asyncio
from datetime import UTC, datetime
from itertools import count
from random import Random

import pytest

from clipband.catalogue.changes import mark_videos_changed
from clipband.catalogue.editing import withdraw_video
from clipband.catalogue.records import update_video

EPOCH = "1970-01-01T00:00:00.000Z"


async def test_sync_from_the_latest_change_is_empty(create_video, list_video_ids, get_sync_cursor):
    await create_video()

    assert await list_video_ids(since=await get_sync_cursor()) == []


async def test_sync_reports_a_withdrawal(create_video, get_json, get_sync_cursor, run_operation):
    await create_video(id="a")
    await create_video(id="b")
    cursor = await get_sync_cursor()

    await run_operation(withdraw_video, "a")

    items = (await get_json("/catalogue", since=cursor))["items"]
    assert [(video["id"], video["embeddable"]) for video in items] == [("a", False)]


@pytest.mark.parametrize("status", ["draft", "scheduled"])
async def test_sync_omits_a_video_withdrawn_before_publication(
    create_video, list_video_ids, run_operation, status
):
    await run_operation(withdraw_video, await create_video(status=status))

    assert await list_video_ids(since=EPOCH) == []


@pytest.mark.parametrize("since", ["2020-01-01T07:00:00 07:00", "2020-01-01T00:00", "2020-01-01"])
async def test_since_accepts_an_unescaped_or_missing_offset(create_video, list_video_ids, since):
    await create_video(id="a")

    assert await list_video_ids(since=since) == ["a"]


async def test_change_times_increase_when_the_clock_is_behind(
    create_video, get_json, run_operation
):
    await create_video(id="a", updated_at=datetime(2099, 1, 1, tzinfo=UTC))
    await create_video(id="b")

    await run_operation(mark_videos_changed, ["a", "b"])

    items = (await get_json("/catalogue", since=EPOCH))["items"]
    assert [video["updatedAt"] for video in items] == [
        "2099-01-01T00:00:00.004Z",
        "2099-01-01T00:00:00.003Z",
    ]


async def sync_titles(get_json, titles, cursor):
    """Store every change after `cursor` in `titles`, and return the next cursor."""
    pages = []
    for page_number in count(1):
        pages.append(await get_json("/catalogue", since=cursor, page=page_number, size=4))
        titles.update({video["id"]: video["title"] for video in pages[-1]["items"]})
        if not pages[-1]["hasMore"]:
            break
    return pages[0]["latestUpdatedAt"]


async def rename_videos(database, video_ids):
    random = Random(video_ids[0])
    for video_id in video_ids:
        async with database.begin() as connection:
            await update_video(connection, video_id, {"title": "Renamed"})
            # Without the catalogue lock, this delay makes commits overtake one another.
            await asyncio.sleep(random.uniform(0, 0.02))


async def test_sync_loses_no_concurrent_change(create_video, database, get_json):
    video_ids = [await create_video() for _ in range(60)]
    titles = {}
    cursor = EPOCH

    writers = asyncio.gather(*(rename_videos(database, video_ids[start::3]) for start in range(3)))
    while not writers.done():
        cursor = await sync_titles(get_json, titles, cursor)
    await writers
    await sync_titles(get_json, titles, cursor)

    assert titles == dict.fromkeys(video_ids, "Renamed")
