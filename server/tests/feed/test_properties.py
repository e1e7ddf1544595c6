import csv
import io
from datetime import date
from pathlib import Path

from hypothesis import given, reject, settings
from hypothesis import strategies as st

from clipband.errors import InvalidInputError
from clipband.feed.dates import parse_feed_date
from clipband.feed.reader import parse_feed

DERANDOMIZED = settings(derandomize=True, database=None, deadline=None, max_examples=300)

CELLS = {
    "Video": "abcdefghij1",
    "Subtitles": "talk; part 1.srt",
    "Category": "tips",
    "Skills": "speaking, writing",
    "Topics": "café; travel",
    "Band": "5.5–7",
    "Playlists": 'The "£25" lessons',
    "Date": "March 15, 2027",
}
CELL_FRAGMENTS = [*'0129-/.:,;+" \n\x00', "2027", "08:00", "March", "GMT", "pm", "2027-03-15 "]

delimiters = st.sampled_from(",;\t")
arbitrary_cells = st.lists(st.sampled_from(CELL_FRAGMENTS) | st.text(max_size=3)).map("".join)


def write_feed(cells, **format_parameters):
    file = io.StringIO()
    csv.writer(file, **format_parameters).writerows([cells.keys(), cells.values()])
    return file.getvalue()


def parse_content(content):
    return parse_feed(content, Path(), "UTC").rows


@DERANDOMIZED
@given(
    st.permutations(list(CELLS.items())).map(dict),
    delimiters,
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
)
def test_column_order_dialect_and_encoding_do_not_affect_the_entry(
    cells, delimiter, quoting, encoding
):
    [entry] = parse_content(
        write_feed(cells, delimiter=delimiter, quoting=quoting).encode(encoding)
    )

    assert entry.subtitle_path == Path("talk; part 1.srt")
    assert entry.options.topics == ["café", "travel"]
    assert entry.options.playlists == ['The "£25" lessons']


@DERANDOMIZED
@given(st.sampled_from(list(CELLS)), arbitrary_cells, delimiters)
def test_row_with_any_cell_is_accepted_or_rejected_by_number(heading, cell, delimiter):
    rows = parse_content(write_feed(CELLS | {heading: cell}, delimiter=delimiter).encode())

    assert [row.row_number for row in rows] == [2]


@DERANDOMIZED
@given(st.integers(0, 180), st.binary(max_size=3) | st.sampled_from([b'"', b"\n", b","]))
def test_corrupted_feed_gives_rows_or_an_input_error(offset, replacement):
    content = write_feed(CELLS).encode()
    try:
        rows = parse_content(content[:offset] + replacement + content[offset + 1 :])
    except InvalidInputError:
        reject()

    assert rows[0].row_number >= 2


@DERANDOMIZED
@given(
    st.dates(date(2020, 1, 1), date(2040, 1, 1)),
    st.sampled_from(
        ["%d/%m/%Y", "%m/%d/%Y", "%d.%m.%y", "%y-%m-%d", "%Y/%m/%d", "%d-%b-%y", "%B %d, %Y"]
    ),
)
def test_accepted_date_is_the_date_that_was_written(expected_date, date_format):
    try:
        published_at = parse_feed_date(expected_date.strftime(date_format), "UTC")
    except InvalidInputError:
        reject()

    assert published_at.date() == expected_date
