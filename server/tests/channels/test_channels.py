from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from clipband.channels.channel_reference import parse_channel_reference
from clipband.channels.following import follow_channel
from clipband.channels.models import FollowedChannelRecord
from clipband.errors import InvalidInputError
from clipband.refresh.daily_refresh import refresh_catalogue
from clipband.video_host.host import PlaybackRestriction

CHANNEL_ID = "UCteacher000000000000000"


@pytest.fixture
async def add_upload(services, video_host):
    """Follow a channel, and return a function that gives it an upload."""
    channel = video_host.add_channel("@teacher", "The Teacher")
    await follow_channel(services, "@teacher")

    def add_upload(video_id, age_days=0):
        video_host.add_upload(channel, video_id, datetime.now(UTC) - timedelta(days=age_days))

    return add_upload


async def refresh_and_list_drafts(services):
    summary = await refresh_catalogue(services)
    return [video.id for video in summary.drafts.videos]


async def backdate_last_check(database, age_days):
    checked_at = datetime.now(UTC) - timedelta(days=age_days)
    async with database.begin() as connection:
        await connection.execute(update(FollowedChannelRecord).values(checked_at=checked_at))


async def list_channel_titles(curator_client):
    response = await curator_client.get("/curator/channels")
    return [channel["title"] for channel in response.json()["items"]]


@pytest.mark.parametrize(
    ("reference", "expected"),
    [
        (" @teacher ", "@teacher"),
        ("https://www.youtube.com/@teacher/videos", "@teacher"),
        ("m.YouTube.com/@teacher?si=abc", "@teacher"),
        ("https://youtube.com/@ti%E1%BA%BFnganh", "@tiếnganh"),
        (CHANNEL_ID, CHANNEL_ID),
        (f"https://www.youtube.com/channel/{CHANNEL_ID}/featured", CHANNEL_ID),
    ],
)
def test_channel_reference_is_read_from_its_usual_forms(reference, expected):
    assert parse_channel_reference(reference) == expected


@pytest.mark.parametrize("reference", ["", "The Teacher", "https://youtu.be/video000001", "@a%00"])
def test_other_text_is_not_a_channel_reference(reference):
    with pytest.raises(InvalidInputError, match="is not a channel's @handle"):
        parse_channel_reference(reference)


async def test_following_twice_stores_one_channel(curator_client, video_host):
    video_host.add_channel("@teacher", "The Teacher")

    await curator_client.post("/curator/channels", json={"channel": "@teacher"})
    await curator_client.post("/curator/channels", json={"channel": CHANNEL_ID})

    assert await list_channel_titles(curator_client) == ["The Teacher"]


async def test_following_an_unknown_channel_names_it(run_command):
    result = await run_command("channels", "follow", "@nobody")

    assert result.stderr == "Error: the video host has no channel @nobody\n"


@pytest.mark.usefixtures("add_upload")
async def test_command_lists_a_followed_channel(run_command):
    result = await run_command("channels", "list")

    assert result.stdout == "UCteacher000000000000000  not checked yet     The Teacher\n"


@pytest.mark.usefixtures("add_upload")
async def test_unfollowing_by_id_works_during_a_host_outage(curator_client, video_host):
    video_host.is_failing = True

    await curator_client.delete(f"/curator/channels/{CHANNEL_ID}")

    assert await list_channel_titles(curator_client) == []


async def test_unfollowed_channel_gives_no_drafts(services, add_upload, run_command):
    add_upload("upload00001")

    await run_command("channels", "unfollow", "@teacher")

    assert await refresh_and_list_drafts(services) == []


async def test_first_check_drafts_the_uploads_of_the_last_week(services, add_upload):
    add_upload("upload00001", age_days=6)
    add_upload("upload00002", age_days=8)

    assert await refresh_and_list_drafts(services) == ["upload00001"]


async def test_check_after_a_long_outage_misses_no_upload(services, database, add_upload):
    await backdate_last_check(database, age_days=20)
    add_upload("upload00001", age_days=19)

    assert await refresh_and_list_drafts(services) == ["upload00001"]


async def test_live_stream_becomes_a_draft_only_after_it_ends(services, video_host, add_upload):
    add_upload("upload00001")
    video_host.set_video("upload00001", restriction=PlaybackRestriction.LIVE)
    assert await refresh_and_list_drafts(services) == []

    video_host.set_video("upload00001", restriction=None)

    assert await refresh_and_list_drafts(services) == ["upload00001"]


async def test_dismissed_draft_does_not_return(services, add_upload, run_command):
    add_upload("upload00001")
    await refresh_catalogue(services)

    await run_command("videos", "withdraw", "upload00001")

    assert await refresh_and_list_drafts(services) == []


async def test_published_upload_does_not_become_a_draft(services, add_upload, create_video):
    add_upload(await create_video())

    assert await refresh_and_list_drafts(services) == []


@pytest.mark.usefixtures("add_upload")
async def test_failed_check_is_reported_by_channel_title(services, video_host):
    video_host.is_failing = True

    summary = await refresh_catalogue(services)

    assert summary.failures == [
        "The channel 'The Teacher' was not checked: the video host is unavailable"
    ]


@pytest.mark.usefixtures("add_upload")
async def test_title_unrefreshed_for_30_days_is_erased(services, video_host, curator_client):
    await backdate_last_check(services.database, age_days=31)
    video_host.is_failing = True

    await refresh_catalogue(services)

    assert await list_channel_titles(curator_client) == [CHANNEL_ID]
