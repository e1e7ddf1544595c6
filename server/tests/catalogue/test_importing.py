import asyncio
from datetime import UTC, datetime

import pytest

from clipband.catalogue import editing
from clipband.catalogue.importing import create_drafts
from clipband.errors import InvalidInputError
from clipband.subtitles.reader import Transcript
from clipband.video_host.host import PlaybackRestriction
from clipband.words.corrections import remove_word
from tests.fixtures.catalogue import build_lines

VIDEO_ID = "lesson00001"
PAST_TIME = datetime(2026, 3, 1, tzinfo=UTC)
FUTURE_TIME = datetime(2099, 3, 1, tzinfo=UTC)


async def test_import_publishes_the_metadata_of_the_host(import_lesson, video_host, get_json):
    video_host.set_video(VIDEO_ID, title="Ports", duration_sec=90, made_for_kids=True)

    await import_lesson()

    video = await get_json(f"/videos/{VIDEO_ID}")
    assert (video["title"], video["durationSec"], video["madeForKids"]) == ("Ports", 90, True)


async def test_import_builds_the_word_list(import_lesson, list_words):
    await import_lesson(lines=["We commute to the harbour."], band_min=5, band_max=6)

    assert await list_words(VIDEO_ID) == {"commute", "harbour"}


async def test_simple_speech_gets_the_lowest_suggested_band(import_lesson):
    result = await import_lesson(lines=["I have a cat.", "It is big."])

    assert result.video.band_min == 4


async def test_future_publication_time_schedules_the_video(import_lesson):
    assert (await import_lesson(published_at=FUTURE_TIME)).video.status == "scheduled"


async def test_import_publishes_a_draft(import_lesson, video_host, run_operation):
    await run_operation(create_drafts, [video_host.set_video(VIDEO_ID)])

    result = await import_lesson()

    assert (result.outcome, result.video.status) == ("created", "published")


async def test_known_video_does_not_become_a_draft(create_video, video_host, run_operation):
    await create_video(id="known")

    drafts = await run_operation(
        create_drafts, [video_host.set_video("known"), video_host.set_video("new")]
    )

    assert [draft.id for draft in drafts] == ["new"]


@pytest.mark.parametrize("cause", ["not embeddable", "private", "live", "age-restricted"])
async def test_restricted_video_is_rejected_with_its_cause(import_lesson, video_host, cause):
    video_host.set_video(VIDEO_ID, restriction=PlaybackRestriction(cause))

    with pytest.raises(InvalidInputError, match=f"video lesson00001 is {cause}"):
        await import_lesson()


async def test_video_that_the_host_omits_is_rejected(import_lesson, video_host):
    video_host.remove_video(VIDEO_ID)

    with pytest.raises(InvalidInputError, match="video lesson00001 is private or deleted"):
        await import_lesson()


async def test_subtitles_past_the_end_are_rejected(import_lesson, video_host):
    video_host.set_video(VIDEO_ID, duration_sec=4)

    with pytest.raises(InvalidInputError, match="ends at 0:00:08, and the video at 0:00:04"):
        await import_lesson(lines=["One.", "Two."])


async def test_last_line_may_slightly_outlast_the_video(import_lesson, video_host):
    video_host.set_video(VIDEO_ID, duration_sec=6)

    assert (await import_lesson(lines=["One.", "Two."])).outcome == "created"


async def test_repeated_import_sends_phones_no_change(
    import_lesson, get_sync_cursor, list_video_ids
):
    options = {"skills": ["reading"], "topics": ["travel"], "playlists": ["Week 1"]}
    await import_lesson(**options)
    cursor = await get_sync_cursor()

    await import_lesson(**options)

    assert await list_video_ids(since=cursor) == []


async def test_concurrent_imports_create_the_video_once(import_lesson):
    results = await asyncio.gather(*(import_lesson(playlists=["Week 1"]) for _ in range(3)))

    assert sorted(result.outcome for result in results) == ["created", "unchanged", "unchanged"]


@pytest.mark.parametrize(
    "change",
    [
        {"category": "tests"},
        {"skills": ["grammar"]},
        {"band_min": 8.5, "band_max": 9},
        {"published_at": PAST_TIME},
        {"playlists": ["Week 1"]},
        {"lines": ["Another line."]},
    ],
)
async def test_changed_input_updates_the_video(import_lesson, change):
    await import_lesson()

    assert (await import_lesson(**change)).outcome == "updated"


async def test_reimport_keeps_a_withdrawal(import_lesson, run_operation):
    await import_lesson()
    await run_operation(editing.withdraw_video, VIDEO_ID)

    assert (await import_lesson(published_at=PAST_TIME)).video.status == "withdrawn"


async def test_reimport_keeps_a_rescheduled_time(import_lesson, run_operation):
    await import_lesson(published_at=PAST_TIME)
    await run_operation(editing.schedule_video, VIDEO_ID, FUTURE_TIME)

    assert (await import_lesson(published_at=PAST_TIME)).video.published_at == FUTURE_TIME


async def test_reimport_without_a_band_keeps_the_stored_band(import_lesson):
    await import_lesson(band_min=8.5, band_max=9)

    assert (await import_lesson(lines=["I have a cat."])).video.band_min == 8.5


async def test_reimport_keeps_a_time_shift(import_lesson, run_operation, get_first_line):
    await import_lesson()
    await run_operation(editing.shift_subtitles, VIDEO_ID, 250)

    await import_lesson(category="tests")

    assert (await get_first_line(VIDEO_ID))["startMs"] == 1250


async def test_reimport_of_a_changed_file_drops_a_time_shift(
    import_lesson, run_operation, get_first_line
):
    await import_lesson()
    await run_operation(editing.shift_subtitles, VIDEO_ID, 250)

    await import_lesson(lines=["Another line."])

    assert (await get_first_line(VIDEO_ID))["startMs"] == 1000


async def test_reimport_keeps_replaced_subtitles(import_lesson, run_operation, get_first_line):
    await import_lesson()
    await run_operation(editing.replace_subtitles, VIDEO_ID, Transcript(build_lines("Fixed.")))

    await import_lesson()

    assert (await get_first_line(VIDEO_ID))["text"] == "Fixed."


async def test_reimport_keeps_a_word_correction(import_lesson, run_operation, list_words):
    await import_lesson(band_min=5, band_max=6)
    await run_operation(remove_word, VIDEO_ID, "harbour")

    await import_lesson(lines=["We commute to the harbour."])

    assert await list_words(VIDEO_ID) == {"commute"}
