import pytest

from clipband.catalogue.importing import add_video
from clipband.catalogue.options import VideoOptions
from clipband.subtitles.reader import Transcript
from tests.fixtures.catalogue import build_lines


@pytest.fixture
def import_lines(services, dictionary):
    """Import or re-import the video `harbour0001`."""

    async def import_lines(*line_texts, **options):
        transcript = Transcript(lines=build_lines(*line_texts), warnings=[])
        video_options = VideoOptions(category="topics", **options)
        await add_video(services, "harbour0001", transcript, video_options)

    return import_lines
