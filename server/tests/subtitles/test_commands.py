import json

import pytest
from typer.testing import CliRunner

from clipband.cli import create_cli
from tests.subtitles.subtitle_files import build_srt


@pytest.fixture
def subtitle_path(tmp_path):
    path = tmp_path / "lesson.srt"
    path.write_bytes(build_srt((61_250, 63_000, "We reached the harbour.")))
    return path


def run_preview(*arguments):
    cli = create_cli(lambda: pytest.fail("preview must not open the services"), ["subtitles"])
    return CliRunner().invoke(cli, ["subtitles", "preview", *map(str, arguments)])


async def fetch_lines(client, video_id):
    items = (await client.get(f"/videos/{video_id}/subtitles")).json()["items"]
    return [(item["startMs"], item["endMs"], item["text"]) for item in items]


def test_preview_prints_each_line_with_its_times(subtitle_path):
    result = run_preview(subtitle_path)

    assert result.stdout == "   0  0:01:01.250  0:01:03.000  We reached the harbour.\n"


def test_json_preview_prints_only_the_lines(subtitle_path):
    subtitle_path.write_bytes(build_srt((0, 900, "be early")))

    result = run_preview(subtitle_path, "--json")

    assert json.loads(result.stdout) == [
        {"index": 0, "startMs": 0, "endMs": 900, "text": "be early"}
    ]


def test_preview_sends_warnings_to_standard_error(subtitle_path):
    subtitle_path.write_bytes(build_srt((0, 900, "be early")))

    result = run_preview(subtitle_path)

    assert result.stderr.startswith("Warning: the subtitles have little or no punctuation")


def test_preview_reports_a_file_without_speech_in_one_line(subtitle_path):
    subtitle_path.write_text("WEBVTT\n")

    result = run_preview(subtitle_path)

    assert (result.exit_code, result.output) == (1, "Error: the subtitles contain no speech\n")


def test_preview_reports_a_missing_file_in_one_line():
    result = run_preview("missing.srt")

    assert result.exit_code == 1
    assert result.output == "Error: cannot read 'missing.srt': No such file or directory\n"


@pytest.mark.usefixtures("dictionary")
async def test_replace_stores_the_new_lines(run_command, client, create_video, subtitle_path):
    video_id = await create_video()

    await run_command("subtitles", "replace", f"https://youtu.be/{video_id}", subtitle_path)

    assert await fetch_lines(client, video_id) == [(61_250, 63_000, "We reached the harbour.")]


async def test_shift_accepts_arguments_that_start_with_a_hyphen(run_command, client, create_video):
    video_id = await create_video(id="-abcdefghij", lines=["Hello."])

    await run_command("subtitles", "shift", video_id, -500)

    assert await fetch_lines(client, video_id) == [(500, 3500, "Hello.")]
