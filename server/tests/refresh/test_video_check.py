import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from clipband.errors import ServiceUnavailableError
from clipband.refresh.daily_refresh import RefreshInProgressError, refresh_catalogue
from clipband.video_host.host import PlaybackRestriction
from dev.fake_video_host import FakeVideoHost


class UnreliableVideoHost(FakeVideoHost):
    def __init__(self):
        super().__init__()
        self.max_reply_size = None
        self.unreadable_id = None
        self.blocking_id = None
        self.is_blocked = asyncio.Event()

    async def fetch_videos(self, video_ids):
        if self.unreadable_id in video_ids:
            raise ServiceUnavailableError("the reply is malformed")
        if self.blocking_id in video_ids and not self.is_blocked.is_set():
            self.is_blocked.set()
            await asyncio.Future()
        return await super().fetch_videos(video_ids[: self.max_reply_size])


@pytest.fixture
def video_host():
    return UnreliableVideoHost()


@pytest.fixture
def create_videos(create_video):
    async def create_videos(count):
        return [await create_video() for _ in range(count)]

    return create_videos


@pytest.fixture
async def blocked_refresh(services, video_host, create_videos):
    """A refresh of 51 videos that has stored its first batch and waits for the second."""
    video_host.blocking_id = (await create_videos(51))[-1]
    task = asyncio.create_task(refresh_catalogue(services))
    await video_host.is_blocked.wait()
    yield task
    task.cancel()
    await asyncio.wait([task])


async def get_catalogue(client, **parameters):
    return (await client.get("/catalogue", params={"size": 100, **parameters})).json()


async def count_listed_videos(client):
    return len((await get_catalogue(client))["items"])


async def test_removed_video_is_hidden(services, client, video_host, create_videos):
    removed_id, _ = await create_videos(2)
    video_host.remove_video(removed_id)

    await refresh_catalogue(services)

    assert [video["id"] for video in (await get_catalogue(client))["items"]] == ["video000002"]


async def test_video_that_forbids_embedding_is_hidden(services, client, video_host, create_video):
    video_host.set_video(await create_video(), restriction=PlaybackRestriction.NOT_EMBEDDABLE)

    await refresh_catalogue(services)

    assert await count_listed_videos(client) == 0


async def test_video_that_is_available_again_returns(services, client, create_video):
    await create_video(unavailable_reason="private or deleted")

    await refresh_catalogue(services)

    assert await count_listed_videos(client) == 1


async def test_new_title_reaches_a_synced_phone(services, client, video_host, create_video):
    video_host.set_video(await create_video(), title="A better title")
    since = (await get_catalogue(client))["latestUpdatedAt"]

    await refresh_catalogue(services)

    changes = await get_catalogue(client, since=since)
    assert [video["title"] for video in changes["items"]] == ["A better title"]


async def test_due_video_reaches_a_phone_that_synced_earlier(services, client, create_video):
    await create_video()
    await refresh_catalogue(services)
    await create_video(id="due00000001", status="scheduled", published_at=datetime.now(UTC))
    since = (await get_catalogue(client))["latestUpdatedAt"]

    await refresh_catalogue(services)

    changes = await get_catalogue(client, since=since)
    assert [video["id"] for video in changes["items"]] == ["due00000001"]


async def test_second_refresh_changes_nothing(services, client, video_host, create_videos):
    removed_id, _ = await create_videos(2)
    video_host.remove_video(removed_id)
    await refresh_catalogue(services)
    since = (await get_catalogue(client))["latestUpdatedAt"]

    await refresh_catalogue(services)

    assert (await get_catalogue(client, since=since))["items"] == []


async def test_each_request_covers_fifty_videos(services, video_host, create_videos):
    await create_videos(51)

    await refresh_catalogue(services)

    assert [len(batch) for batch in video_host.requested_batches] == [50, 1]


async def test_outage_hides_nothing(services, client, video_host, create_video):
    await create_video()
    video_host.is_failing = True

    await refresh_catalogue(services)

    assert await count_listed_videos(client) == 1


async def test_quota_error_before_confirmation_hides_nothing(
    services, client, video_host, create_video
):
    video_host.remove_video(await create_video())
    video_host.remaining_quota = 1

    await refresh_catalogue(services)

    assert await count_listed_videos(client) == 1


@pytest.mark.parametrize("max_reply_size", [0, 1, 2])
async def test_partial_reply_hides_nothing(
    services, client, video_host, create_videos, max_reply_size
):
    await create_videos(3)
    video_host.max_reply_size = max_reply_size

    await refresh_catalogue(services)

    assert await count_listed_videos(client) == 3


async def test_unreadable_reply_does_not_block_later_batches(services, video_host, create_videos):
    video_host.unreadable_id = (await create_videos(51))[0]

    summary = await refresh_catalogue(services)

    assert summary.checked_count == 1


async def test_metadata_expires_after_30_days_of_outage(services, client, video_host, create_video):
    await create_video(metadata_refreshed_at=datetime.now(UTC) - timedelta(days=31))
    video_host.is_failing = True

    await refresh_catalogue(services)

    assert await count_listed_videos(client) == 0


@pytest.mark.usefixtures("blocked_refresh")
async def test_concurrent_refresh_is_refused(services):
    with pytest.raises(RefreshInProgressError):
        await refresh_catalogue(services)


async def test_refresh_resumes_where_an_interrupted_one_stopped(
    services, video_host, blocked_refresh
):
    blocked_refresh.cancel()
    await asyncio.wait([blocked_refresh])
    video_host.requested_batches.clear()

    await refresh_catalogue(services)

    assert video_host.requested_batches[0][0] == "video000051"
