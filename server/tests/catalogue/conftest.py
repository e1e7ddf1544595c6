import pytest

from clipband.catalogue.importing import add_video
from clipband.catalogue.options import VideoOptions
from clipband.subtitles.reader import Transcript
from tests.fixtures.catalogue import build_lines


@pytest.fixture
def import_lesson(services, dictionary):
    """Import the video `lesson00001`."""

    async def import_lesson(lines=("Residents commute to the harbour.",), **options):
        video_options = VideoOptions(**{"category": "tips"} | options)
        transcript = Transcript(build_lines(*lines))
        return await add_video(services, "lesson00001", transcript, video_options)

    return import_lesson


@pytest.fixture
def get_first_line(get_json):
    async def get_first_line(video_id):
        return (await get_json(f"/videos/{video_id}/subtitles"))["items"][0]

    return get_first_line


@pytest.fixture
def list_words(get_json):
    async def list_words(video_id):
        return {item["word"] for item in (await get_json(f"/videos/{video_id}/words"))["items"]}

    return list_words
