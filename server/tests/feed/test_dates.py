import pytest

from clipband.errors import InvalidInputError
from clipband.feed.dates import parse_feed_date


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-15",
        "2027/3/15",
        "20270315",
        "15/03/2027",
        "3/15/2027",
        "3/15/27",
        "15.03.2027",
        "15 March 2027",
        "15-Mar-27",
        "March 15th, 2027",
        "Monday, 15 March 2027",
        "46461",
    ],
)
def test_date_is_midnight_in_the_publication_time_zone(text):
    assert parse_feed_date(text, "Asia/Tokyo").isoformat() == "2027-03-15T00:00:00+09:00"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-01-02 08:30", "2027-01-02T08:30:00+00:00"),
        ("7/15/2027 6:00 PM", "2027-07-15T18:00:00+01:00"),
        ("02/02/2027 08:00", "2027-02-02T08:00:00+00:00"),
        ("46461.25", "2027-03-15T06:00:00+00:00"),
        ("2027-07-15T08:00:00Z", "2027-07-15T08:00:00+00:00"),
        ("2027-07-15 08:00 GMT+7", "2027-07-15T08:00:00+07:00"),
    ],
)
def test_time_is_local_unless_it_has_an_offset(text, expected):
    assert parse_feed_date(text, "Europe/London").isoformat() == expected


def test_ambiguous_date_gets_a_message_with_both_readings():
    with pytest.raises(InvalidInputError) as error:
        parse_feed_date("01/02/2027", "UTC")

    assert str(error.value) == (
        "the date '01/02/2027' is ambiguous; write 2027-01-02 for 2 January 2027 "
        "or 2027-02-01 for 1 February 2027"
    )


@pytest.mark.parametrize("text", ["1.2.2027", "01-02-2027 08:00", "27/03/15", "270315"])
def test_date_with_an_unknown_field_order_is_ambiguous(text):
    with pytest.raises(InvalidInputError, match="is ambiguous"):
        parse_feed_date(text, "UTC")


@pytest.mark.parametrize(
    "text",
    [
        "soon",
        "Monday",
        "15 March",
        "March 2027",
        "08:00",
        "2027-02-30",
        "2027-13-01",
        "2027-03-15 08:00 IST",
    ],
)
def test_incomplete_or_impossible_date_is_rejected(text):
    with pytest.raises(InvalidInputError, match="is not a date"):
        parse_feed_date(text, "UTC")
