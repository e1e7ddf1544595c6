from datetime import UTC, datetime

import pytest
from pydantic import ValidationError

from clipband.catalogue.options import VideoOptions, parse_band_range, parse_publication_time


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("6", (6, 6)),
        ("5.5-7", (5.5, 7)),
        (" 5,5 – 7 ", (5.5, 7)),
        ("5 to 6", (5, 6)),
        ("8+", (8, 9)),
    ],
)
def test_band_range_is_parsed(text, expected):
    assert parse_band_range(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-03-02", datetime(2027, 3, 1, 17, tzinfo=UTC)),
        ("2027-03-02 08:00", datetime(2027, 3, 2, 1, tzinfo=UTC)),
        ("2027-03-02T08:00Z", datetime(2027, 3, 2, 8, tzinfo=UTC)),
    ],
)
def test_publication_time_defaults_to_the_given_time_zone(text, expected):
    assert parse_publication_time(text, "Asia/Ho_Chi_Minh") == expected


def test_topics_are_normalized():
    options = VideoOptions(category="tips", topics=[" Film", "film", "MUSIC"])

    assert options.topics == ["film", "music"]


@pytest.mark.parametrize(
    ("values", "message"),
    [
        ({"band_min": 7, "band_max": 5}, "the band range 7-5 is reversed"),
        ({"band_min": 7}, "must be given together"),
        ({"band_min": 5.2, "band_max": 6}, "multiple of 0.5"),
        ({"band_min": 5, "band_max": 10}, "less than or equal to 9"),
        ({"playlists": [" "]}, "at least 1 character"),
    ],
)
def test_invalid_options_are_rejected(values, message):
    with pytest.raises(ValidationError, match=message):
        VideoOptions(category="tips", **values)
