from datetime import UTC, datetime
from pathlib import Path

import pytest

from clipband.catalogue.options import VideoOptions
from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.feed.reader import RejectedRow, parse_feed, read_feed_file

HEADER = "video,subtitles,category,skills,topics,band,playlists,date\n"
ROW = "abcdefghij1,talks/one.srt,tips,speaking writing,café,5.5-7,Week 1,2027-03-01\n"
FEED = HEADER + ROW
EQUIVALENT_FEEDS = {
    "plain": FEED,
    "semicolons and a decimal comma": FEED.replace(",", ";").replace("5.5", "5,5"),
    "tabs": FEED.replace(",", "\t"),
    "separator line": "sep=;\n" + FEED.replace(",", ";"),
    "CRLF": FEED.replace("\n", "\r\n"),
    "CR": FEED.replace("\n", "\r"),
    "title above the header": "Videos,,\nMarch; week 1\n\n" + FEED,
    "empty rows and a comment": HEADER + ",,,\n\n# Monday\n" + ROW + ",,,\n",
    "repeated header": FEED + HEADER,
    "empty first column": f",{HEADER},{ROW}",
    "unknown column": f"Title,{HEADER}A talk,{ROW}",
    "row counter beside the video": f"ID,{HEADER}1,{ROW}",
    "padded cells": FEED.replace("café", '"café"').replace(",", " , "),
    "share URL": FEED.replace("abcdefghij1", "https://youtu.be/abcdefghij1?si=x"),
    "Windows path": FEED.replace("talks/", "talks\\"),
    "typed values": HEADER + ROW.replace("tips,speaking writing", 'Tip,"Speaking, Writing"'),
    "band in words": FEED.replace("5.5-7", "Band 5.5 to 7"),
    "two band columns": FEED.replace("band", "bandMin,band_max").replace("5.5-7", "5.5,7.0"),
    "numbered list columns": FEED.replace("skills", "Skill 1,Skill 2").replace("g w", "g,w"),
    "other headings": "YouTube URL,Subtitle file,CATEGORY,Skill(s),Topic,Band range,Playlist,"
    f"Publication date (optional)\n{ROW}",
}


def parse_rows(text):
    return parse_feed(text.encode(), Path("feeds"), "UTC").rows


@pytest.mark.parametrize("text", EQUIVALENT_FEEDS.values(), ids=list(EQUIVALENT_FEEDS))
def test_equivalent_feed_gives_the_same_entry(text):
    [entry] = parse_rows(text)

    assert (entry.video_id, entry.subtitle_path) == ("abcdefghij1", Path("feeds/talks/one.srt"))
    assert entry.options == VideoOptions(
        category="tips",
        skills=["speaking", "writing"],
        topics=["café"],
        band_min=5.5,
        band_max=7,
        playlists=["Week 1"],
        published_at=datetime(2027, 3, 1, tzinfo=UTC),
    )


@pytest.mark.parametrize("optional_cells", ["", ",,,,,"])
def test_optional_cells_can_be_empty(optional_cells):
    [entry] = parse_rows(f"{HEADER}abcdefghij1,one.srt,tips{optional_cells}")

    assert entry.options == VideoOptions(category="tips")


def test_placeholder_is_not_read_as_a_value():
    [entry] = parse_rows(f"{HEADER}abcdefghij1,one.srt,tips,-,n/a,-,none,-")

    assert entry.options == VideoOptions(category="tips", skills=[], topics=[])


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Food; Travel", ["Food", "Travel"]),
        ("Food\nTravel", ["Food", "Travel"]),
        ("Parts 1, 2 and 3;", ["Parts 1, 2 and 3"]),
    ],
)
def test_playlists_are_separated_by_semicolons_or_line_breaks(cell, expected):
    [entry] = parse_rows(FEED.replace("Week 1", f'"{cell}"'))

    assert entry.options.playlists == expected


def test_row_number_is_the_one_that_a_spreadsheet_shows():
    [entry] = parse_rows(f'"March\nvideos"\n\n{HEADER}\n{ROW}')

    assert entry.row_number == 5


@pytest.mark.parametrize(
    ("valid_cell", "invalid_cell", "cause"),
    [
        ("abcdefghij1", "#NAME?", "'#NAME?' is not a YouTube video URL"),
        ("talks/one.srt", "", "the row has no subtitles"),
        ("tips", "news", "category: Input should be 'tips'"),
        ("speaking", "singing", "skills.0: Input should be 'speaking'"),
        ("5.5-7", "7-5", "the band range 7-5 is reversed"),
        ("5.5-7", "05-Jul", "saved the band range as the date '05-Jul'"),
        ("Week 1", '"Food, Travel"', "could be one playlist or several"),
        ("café", "food,travel", "more cells than the header"),
        ("2027-03-01", "01/02/2027", "is ambiguous"),
    ],
)
def test_invalid_cell_rejects_its_row(valid_cell, invalid_cell, cause):
    [row] = parse_rows(HEADER + ROW.replace(valid_cell, invalid_cell))

    assert cause in row.cause


def test_second_row_for_a_video_is_rejected():
    assert parse_rows(FEED + ROW)[1] == RejectedRow(3, "video abcdefghij1 is already in row 2")


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "no header row"),
        (ROW, "no header row"),
        (HEADER, "no rows below its header"),
        (FEED.replace("subtitles", "notes"), "no 'subtitles' column"),
        (FEED.replace("topics", "category"), "more than one 'category' column"),
        (FEED.replace("date", "Scheduled for"), "resembles 'publication date'"),
        (FEED.replace("playlists", "playlsts"), "resembles 'playlists'"),
        (HEADER + ROW.replace("Week", '"Week') + ROW, "row 2 is not valid CSV"),
    ],
)
def test_feed_with_an_invalid_structure_is_rejected(text, message):
    with pytest.raises(InvalidInputError, match=message):
        parse_rows(text)


def test_feed_above_the_row_limit_is_rejected():
    with pytest.raises(InputTooLargeError, match="more than 20,000 rows"):
        parse_rows(HEADER + ROW * 20_001)


def test_workbook_is_rejected_with_the_format_to_use():
    with pytest.raises(InvalidInputError, match="save it as CSV"):
        read_feed_file(Path("March.xlsx"), "UTC")
