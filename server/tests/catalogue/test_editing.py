from datetime import UTC, datetime

import pytest

from clipband.catalogue import editing
from clipband.catalogue.schemas import VideoStatus
from clipband.errors import ConflictError, InvalidInputError, NotFoundError
from clipband.subtitles.reader import Transcript
from tests.fixtures.catalogue import build_lines

PAST_TIME = datetime(2026, 3, 1, tzinfo=UTC)
FUTURE_TIME = datetime(2098, 3, 1, tzinfo=UTC)
TRANSCRIPT = Transcript(build_lines("We saw the harbour."))


async def test_scheduled_videos_are_listed_soonest_first(create_video, run_operation):
    await create_video(id="later", status="scheduled")
    await create_video(id="sooner", status="scheduled", published_at=FUTURE_TIME)
    await create_video(status="draft")

    videos = await run_operation(editing.list_videos, VideoStatus.SCHEDULED)

    assert [video.id for video in videos] == ["sooner", "later"]


@pytest.mark.parametrize(
    ("status", "operation", "arguments"),
    [
        ("scheduled", editing.schedule_video, [None]),
        ("published", editing.schedule_video, [FUTURE_TIME]),
        ("withdrawn", editing.restore_video, []),
        ("published", editing.replace_subtitles, [TRANSCRIPT]),
        ("published", editing.shift_subtitles, [100]),
    ],
)
@pytest.mark.usefixtures("dictionary")
async def test_edit_appears_in_the_next_sync(
    create_video, get_sync_cursor, list_video_ids, run_operation, status, operation, arguments
):
    await create_video(id="edited", status=status)
    await create_video()
    cursor = await get_sync_cursor()

    await run_operation(operation, "edited", *arguments)

    assert await list_video_ids(since=cursor) == ["edited"]


async def test_postponing_a_published_video_hides_it(create_video, list_video_ids, run_operation):
    await run_operation(editing.schedule_video, await create_video(), FUTURE_TIME)

    assert await list_video_ids() == []


async def test_due_video_reaches_a_phone_that_synced_after_it_was_scheduled(
    create_video, get_sync_cursor, list_video_ids, run_operation
):
    await create_video(id="due", status="scheduled", published_at=PAST_TIME)
    await create_video(status="scheduled")
    await create_video()
    cursor = await get_sync_cursor()

    await run_operation(editing.publish_due_videos)

    assert await list_video_ids(since=cursor) == ["due"]


@pytest.mark.parametrize("status", ["draft", "scheduled", "published"])
async def test_restore_returns_to_the_status_before_withdrawal(create_video, run_operation, status):
    await create_video(id="a", status=status)
    await run_operation(editing.withdraw_video, "a")

    assert (await run_operation(editing.restore_video, "a")).status == status


async def test_draft_cannot_be_scheduled(create_video, run_operation):
    await create_video(id="a", status="draft")

    with pytest.raises(ConflictError, match="video a is a draft"):
        await run_operation(editing.schedule_video, "a", FUTURE_TIME)


async def test_unknown_video_cannot_be_withdrawn(run_operation):
    with pytest.raises(NotFoundError, match="video 'a' is not in the catalogue"):
        await run_operation(editing.withdraw_video, "a")


@pytest.mark.usefixtures("dictionary")
async def test_replacing_subtitles_rebuilds_the_word_list(create_video, list_words, run_operation):
    await create_video(id="a")

    await run_operation(editing.replace_subtitles, "a", TRANSCRIPT)

    assert await list_words("a") == {"harbour"}


@pytest.mark.parametrize(("offset_ms", "expected"), [(500, (1500, 4500)), (-1500, (0, 2500))])
async def test_shift_moves_lines_within_the_video(
    create_video, get_first_line, run_operation, offset_ms, expected
):
    await create_video(id="a")

    await run_operation(editing.shift_subtitles, "a", offset_ms)

    line = await get_first_line("a")
    assert (line["startMs"], line["endMs"]) == expected


@pytest.mark.parametrize(
    ("offset_ms", "message"),
    [
        (-4000, "before the video's start"),
        (599_000, "past the video's end"),
        (10**30, "past the video's end"),
    ],
)
async def test_shift_out_of_the_video_is_rejected(create_video, run_operation, offset_ms, message):
    await create_video(id="a")

    with pytest.raises(InvalidInputError, match=message):
        await run_operation(editing.shift_subtitles, "a", offset_ms)
