import logging
from traceback import format_exception

import httpx
import pytest

from clipband.errors import ServiceUnavailableError
from clipband.video_host.host import HostVideo
from tests.video_host.youtube_replies import build_error_reply, build_list_reply, build_video


@pytest.fixture
def fetch_video(create_host):
    async def fetch_video(**part_overrides):
        host = create_host(build_list_reply(build_video(**part_overrides)))
        return (await host.fetch_videos(["a"]))["a"]

    return fetch_video


async def test_result_has_the_videos_that_the_host_returns(create_host):
    host = create_host(build_list_reply(build_video()))

    assert await host.fetch_videos(["a", "deleted"]) == {
        "a": HostVideo(
            id="a",
            title="Maps & plans",
            duration_sec=605,
            thumbnail_url="https://i.ytimg.com/vi/a/hqdefault.jpg",
            channel_title="Exam Studio",
            made_for_kids=True,
            restriction=None,
        )
    }


@pytest.mark.parametrize(("duration", "expected"), [("PT1H", 3600), ("P1DT2S", 86402), ("P0D", 0)])
async def test_iso_duration_becomes_seconds(fetch_video, duration, expected):
    assert (await fetch_video(contentDetails={"duration": duration})).duration_sec == expected


@pytest.mark.parametrize(
    ("part_overrides", "expected"),
    [
        ({"status": {"embeddable": False}}, "not embeddable"),
        ({"status": {"uploadStatus": "rejected"}}, "not embeddable"),
        ({"contentDetails": {"regionRestriction": {"allowed": []}}}, "not embeddable"),
        ({"contentDetails": {"regionRestriction": {"blocked": []}}}, None),
        ({"status": {"privacyStatus": "private"}}, "private"),
        ({"status": {"privacyStatus": "unlisted"}}, None),
        ({"snippet": {"liveBroadcastContent": "live"}}, "live"),
        ({"contentDetails": {"contentRating": {"ytRating": "ytAgeRestricted"}}}, "age-restricted"),
    ],
)
async def test_restriction_is_derived(fetch_video, part_overrides, expected):
    assert (await fetch_video(**part_overrides)).restriction == expected


async def test_premiere_without_a_duration_is_live(create_host):
    video = build_video(snippet={"liveBroadcastContent": "upcoming"}) | {"contentDetails": {}}

    host_videos = await create_host(build_list_reply(video)).fetch_videos(["a"])

    assert host_videos["a"].restriction == "live"


async def test_control_characters_in_a_title_become_spaces(fetch_video):
    video = await fetch_video(snippet={"title": "Maps\x00and\x1b\nplans"})

    assert video.title == "Maps and plans"


async def test_ids_are_requested_in_batches_of_50(create_host, sent_requests):
    host = create_host(build_list_reply(), build_list_reply())

    await host.fetch_videos([str(number) for number in range(51)])

    assert [len(request.url.params["id"].split(",")) for request in sent_requests] == [50, 1]


async def test_key_is_sent_in_a_header_and_not_in_the_url(fetch_video, sent_requests):
    await fetch_video()

    [request] = sent_requests
    assert request.headers["X-Goog-Api-Key"] == "secret-key"
    assert request.url == (
        "https://www.googleapis.com/youtube/v3/videos?part=snippet%2CcontentDetails%2Cstatus&id=a"
    )


@pytest.mark.parametrize(
    ("reply", "message"),
    [
        (build_error_reply(403, "quotaExceeded"), "the daily quota is used up"),
        (build_error_reply(400, "badRequest"), "check YOUTUBE_API_KEY"),
        (httpx.Response(502, html="<h1>Bad gateway</h1>"), "YouTube answered 502"),
        (httpx.Response(302), "YouTube answered 302"),
        (httpx.ReadTimeout("timed out"), "cannot reach YouTube"),
        (httpx.Response(200, html="<h1>Sign in</h1>"), "malformed"),
        (httpx.Response(200, json={}), "malformed"),
        (build_list_reply({"id": "a"}), "malformed"),
        (build_list_reply(pageInfo={"totalResults": 1}), "incomplete"),
        (build_list_reply(nextPageToken="next"), "incomplete"),
    ],
)
async def test_unusable_reply_is_a_failure(create_host, reply, message):
    with pytest.raises(ServiceUnavailableError, match=message):
        await create_host(reply).fetch_videos(["a"])


@pytest.mark.parametrize(
    "reply",
    [build_error_reply(403, "forbidden"), httpx.LocalProtocolError("illegal header secret-key")],
)
async def test_failure_does_not_reveal_the_key(create_host, caplog, reply):
    caplog.set_level(logging.DEBUG)

    with pytest.raises(ServiceUnavailableError) as error:
        await create_host(reply).fetch_videos(["a"])

    assert "secret-key" not in "".join([*format_exception(error.value), caplog.text])


async def test_missing_key_names_the_setting(create_host):
    with pytest.raises(ServiceUnavailableError, match="set YOUTUBE_API_KEY"):
        await create_host(api_key=None).fetch_videos(["a"])
