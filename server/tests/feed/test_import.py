from pathlib import Path

import pytest

from clipband.video_host.host import PlaybackRestriction
from tests.subtitles.subtitle_files import build_srt

pytestmark = pytest.mark.usefixtures("dictionary")

EXAMPLE_FEED_PATH = Path(__file__).parents[2] / "examples" / "feed.csv"
FIRST_ROW = "video000001,talk.srt,tips"
SECOND_ROW = "video000002,talk.srt,tips"


@pytest.fixture
def import_rows(run_command, tmp_path):
    (tmp_path / "talk.srt").write_bytes(build_srt((60_000, 63_000, "We reached the harbour.")))

    async def import_rows(*rows, header="video,subtitles,category,playlists,date", options=()):
        feed_path = tmp_path / "feed.csv"
        feed_path.write_text("\n".join([header, *rows]))
        return await run_command("catalogue", "import", feed_path, *options)

    return import_rows


async def fetch_listed_ids(client):
    return sorted(video["id"] for video in (await client.get("/catalogue")).json()["items"])


async def test_example_feed_imports(run_command):
    result = await run_command("catalogue", "import", EXAMPLE_FEED_PATH)

    assert result.exit_code == 0
    assert result.output.endswith("3 created, 0 updated, 0 unchanged, 0 rejected.\n")


async def test_repeated_import_changes_nothing(run_command, client):
    await run_command("catalogue", "import", EXAMPLE_FEED_PATH)
    catalogue = (await client.get("/catalogue")).json()

    result = await run_command("catalogue", "import", EXAMPLE_FEED_PATH)

    assert result.output.endswith("0 created, 0 updated, 3 unchanged, 0 rejected.\n")
    assert (await client.get("/catalogue")).json() == catalogue


async def test_edited_row_updates_its_video(import_rows, client):
    await import_rows(FIRST_ROW)

    await import_rows("video000001,talk.srt,tests")

    assert (await client.get("/videos/video000001")).json()["category"] == "tests"


async def test_playlist_follows_the_order_of_the_rows(import_rows, client):
    await import_rows(f"{SECOND_ROW},Week 1", f"{FIRST_ROW},week 1")

    [playlist] = (await client.get("/playlists")).json()["items"]
    assert playlist["videoIds"] == ["video000002", "video000001"]


async def test_date_is_read_in_the_publication_time_zone(import_rows, settings):
    settings.publication_time_zone = "Asia/Tokyo"

    result = await import_rows(f"{FIRST_ROW},,2099-03-15")

    assert "scheduled for 2099-03-15 00:00 JST" in result.output


async def test_host_is_asked_for_all_videos_together(import_rows, video_host):
    await import_rows(FIRST_ROW, SECOND_ROW)

    assert video_host.requested_batches == [["video000001", "video000002"]]


@pytest.mark.parametrize(
    ("host_fields", "cause"),
    [
        (
            {"restriction": PlaybackRestriction.NOT_EMBEDDABLE},
            "video video000001 is not embeddable",
        ),
        ({"restriction": PlaybackRestriction.PRIVATE}, "video video000001 is private"),
        ({"restriction": PlaybackRestriction.LIVE}, "video video000001 is live"),
        (
            {"restriction": PlaybackRestriction.AGE_RESTRICTED},
            "video video000001 is age-restricted",
        ),
        ({"duration_sec": 30}, "the subtitles run past the video's end"),
    ],
)
async def test_rejected_row_is_reported_by_number_and_cause(
    import_rows, video_host, host_fields, cause
):
    video_host.set_video("video000001", **host_fields)

    result = await import_rows(FIRST_ROW)

    assert result.exit_code == 1
    assert f"Row 2: rejected: {cause}" in result.output


@pytest.mark.parametrize("file_name", ["missing.srt", "feed.csv", ".", "a\x00b.srt"])
async def test_unreadable_subtitle_file_does_not_stop_later_rows(import_rows, client, file_name):
    await import_rows(f"video000001,{file_name},tips", SECOND_ROW)

    assert await fetch_listed_ids(client) == ["video000002"]


async def test_subtitle_warning_names_its_row(import_rows, tmp_path):
    (tmp_path / "talk.srt").write_bytes(build_srt((0, 2000, "we reached the harbour")))

    result = await import_rows(FIRST_ROW)

    assert "Row 2: warning: the subtitles have little or no punctuation" in result.output


async def test_console_markup_in_a_title_stays_text(import_rows, video_host):
    video_host.set_video("video000001", title="[bold]Tips[/red] :smile:")

    result = await import_rows(FIRST_ROW)

    assert "[bold]Tips[/red] :smile:" in result.output


async def test_dry_run_reports_the_outcomes(import_rows):
    await import_rows(FIRST_ROW)

    result = await import_rows(FIRST_ROW, SECOND_ROW, options=["--dry-run"])

    assert "Dry run, nothing saved: 1 created, 0 updated, 1 unchanged, 0 rejected." in result.output


async def test_dry_run_saves_nothing(import_rows, client):
    await import_rows(FIRST_ROW, options=["--dry-run"])

    assert await fetch_listed_ids(client) == []


@pytest.mark.parametrize(("cell", "expected_topics"), [("", ["film"]), ("none", [])])
async def test_stored_topics_are_cleared_only_on_request(
    import_rows, get_json, cell, expected_topics
):
    header = "video,subtitles,category,topics"
    await import_rows(f"{FIRST_ROW},film", header=header)

    await import_rows(f"{FIRST_ROW},{cell}", header=header)

    assert (await get_json("/videos/video000001"))["topics"] == expected_topics


async def test_host_failure_is_one_error_and_rejects_no_row(import_rows, video_host):
    video_host.is_failing = True

    result = await import_rows(FIRST_ROW, SECOND_ROW)

    assert (result.exit_code, result.output) == (1, "Error: the video host is unavailable\n")
