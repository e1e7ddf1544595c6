from datetime import UTC, datetime

import httpx
import pytest

from clipband.errors import ServiceUnavailableError
from clipband.video_host.host import HostChannel
from tests.video_host.youtube_replies import build_error_reply, build_list_reply

CHANNEL_ID = "UC0123456789abcdefghijkl"
SINCE = datetime(2027, 1, 5, tzinfo=UTC)


def build_upload(video_id, day):
    return {
        "contentDetails": {"videoId": video_id, "videoPublishedAt": f"2027-01-0{day}T09:00:00Z"}
    }


async def test_channel_has_its_uploads_playlist(create_host):
    channel = {
        "id": CHANNEL_ID,
        "snippet": {"title": "Exam Studio"},
        "contentDetails": {"relatedPlaylists": {"uploads": "UU1"}},
    }

    result = await create_host(build_list_reply(channel)).fetch_channel("@exam")

    assert result == HostChannel(CHANNEL_ID, "Exam Studio", "UU1")


@pytest.mark.parametrize(("value", "parameter"), [("@exam", "forHandle"), (CHANNEL_ID, "id")])
async def test_channel_is_requested_by_handle_or_id(create_host, sent_requests, value, parameter):
    await create_host(build_list_reply()).fetch_channel(value)

    assert sent_requests[0].url.params[parameter] == value


async def test_reply_without_items_means_an_unknown_channel(create_host):
    host = create_host(httpx.Response(200, json={"pageInfo": {"totalResults": 0}}))

    assert await host.fetch_channel("@unknown") is None


async def test_paging_stops_at_the_first_old_upload(create_host):
    host = create_host(
        build_list_reply(build_upload("c", day=7), nextPageToken="second"),
        build_list_reply(build_upload("b", day=6), build_upload("a", day=4), nextPageToken="third"),
    )

    assert await host.fetch_upload_ids("UU1", SINCE) == ["c", "b"]


async def test_next_page_is_requested_with_its_token(create_host, sent_requests):
    host = create_host(build_list_reply(nextPageToken="second"), build_list_reply())

    await host.fetch_upload_ids("UU1", SINCE)

    assert [request.url.params.get("pageToken") for request in sent_requests] == [None, "second"]


async def test_placeholder_of_a_private_video_is_skipped(create_host):
    placeholder = {"contentDetails": {"videoId": "private"}}
    host = create_host(build_list_reply(placeholder, build_upload("a", day=6)))

    assert await host.fetch_upload_ids("UU1", SINCE) == ["a"]


async def test_missing_uploads_playlist_means_no_uploads(create_host):
    host = create_host(build_error_reply(404, "playlistNotFound"))

    assert await host.fetch_upload_ids("UU1", SINCE) == []


async def test_failure_on_a_later_page_fails_the_whole_listing(create_host):
    host = create_host(
        build_list_reply(build_upload("a", day=7), nextPageToken="second"),
        build_error_reply(403, "quotaExceeded"),
    )

    with pytest.raises(ServiceUnavailableError, match="quotaExceeded"):
        await host.fetch_upload_ids("UU1", SINCE)
