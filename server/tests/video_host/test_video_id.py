import pytest

from clipband.errors import InvalidInputError
from clipband.video_host.video_id import parse_video_id


@pytest.mark.parametrize(
    "text",
    [
        " aB3_x-Yz019\n",
        "https://www.youtube.com/watch?v=aB3_x-Yz019",
        "HTTPS://M.YouTube.com/watch?app=desktop&v=aB3_x-Yz019&list=PL1#t=4",
        "youtu.be/aB3_x-Yz019?si=abc",
        "https://youtube.com/shorts/aB3_x-Yz019/",
        "https://www.youtube.com/live/aB3_x-Yz019",
        "https://www.youtube-nocookie.com/embed/aB3_x-Yz019?start=3",
        "https://studio.youtube.com/video/aB3_x-Yz019/edit",
    ],
)
def test_id_is_extracted(text):
    assert parse_video_id(text) == "aB3_x-Yz019"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "aB3_x-Yz01",
        "https://youtu.be/aB3_x-Yz0199",
        "https://example.com/watch?v=aB3_x-Yz019",
        "https://www.youtube.com/embed/videoseries?list=PL1",
    ],
)
def test_other_text_is_rejected(text):
    with pytest.raises(InvalidInputError, match="is not a YouTube video URL"):
        parse_video_id(text)
