from datetime import UTC, datetime, timedelta

import pytest

from clipband.catalogue.host_metadata import apply_host_videos, expire_stale_metadata
from clipband.video_host.host import PlaybackRestriction


def get_past_time(days):
    return datetime.now(UTC) - timedelta(days=days)


@pytest.fixture
def refresh_video(video_host, run_operation):
    async def refresh_video(video_id):
        host_videos = await video_host.fetch_videos([video_id])
        await run_operation(apply_host_videos, [video_id], host_videos)

    return refresh_video


async def test_changed_metadata_appears_in_the_next_sync(
    create_video, video_host, refresh_video, get_json, get_sync_cursor
):
    await create_video(id="a")
    cursor = await get_sync_cursor()
    video_host.set_video("a", title="New title", made_for_kids=True)

    await refresh_video("a")

    [video] = (await get_json("/catalogue", since=cursor))["items"]
    assert (video["title"], video["madeForKids"]) == ("New title", True)


async def test_unchanged_metadata_is_absent_from_the_next_sync(
    create_video, refresh_video, get_sync_cursor, list_video_ids
):
    await refresh_video(await create_video(id="a"))
    cursor = await get_sync_cursor()

    await refresh_video("a")

    assert await list_video_ids(since=cursor) == []


async def test_removed_video_is_hidden(create_video, video_host, refresh_video, list_video_ids):
    await create_video(id="removed")
    await create_video(id="unchecked")
    video_host.remove_video("removed")

    await refresh_video("removed")

    assert await list_video_ids() == ["unchecked"]


async def test_restricted_video_is_hidden(create_video, video_host, refresh_video, list_video_ids):
    video_host.set_video("a", restriction=PlaybackRestriction.NOT_EMBEDDABLE)

    await refresh_video(await create_video(id="a"))

    assert await list_video_ids() == []


async def test_refresh_keeps_a_withdrawal(create_video, refresh_video, list_video_ids):
    await refresh_video(await create_video(status="withdrawn"))

    assert await list_video_ids() == []


async def test_only_metadata_older_than_30_days_expires(
    create_video, run_operation, list_video_ids
):
    await create_video(id="stale", metadata_refreshed_at=get_past_time(days=30.1))
    await create_video(id="recent", metadata_refreshed_at=get_past_time(days=29.9))

    await run_operation(expire_stale_metadata)

    assert await list_video_ids() == ["recent"]


async def test_expiry_erases_the_metadata_of_a_removed_video(
    create_video, video_host, refresh_video, run_operation, get_json
):
    video_host.remove_video("a")
    await refresh_video(await create_video(id="a", metadata_refreshed_at=get_past_time(days=31)))

    await run_operation(expire_stale_metadata)

    video = await get_json("/videos/a")
    assert (video["title"], video["channelTitle"], video["thumbnailUrl"]) == (
        "Unavailable video",
        "",
        "",
    )


async def test_refresh_postpones_expiry(create_video, refresh_video, run_operation):
    await refresh_video(await create_video(metadata_refreshed_at=get_past_time(days=31)))

    assert await run_operation(expire_stale_metadata) == []


async def test_refresh_lists_an_expired_video_again(
    create_video, refresh_video, run_operation, list_video_ids
):
    await create_video(id="a", metadata_refreshed_at=get_past_time(days=31))
    await run_operation(expire_stale_metadata)

    await refresh_video("a")

    assert await list_video_ids() == ["a"]
