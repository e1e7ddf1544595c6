"""Finds the header and the rows of a spreadsheet that was saved as delimited text."""

import csv
import io
import re
from dataclasses import dataclass
from itertools import islice

from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.feed.columns import Column, Header, count_known_columns, parse_header

DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 50
MAX_LINE_LENGTH = 20_000
MAX_ROW_COUNT = 20_000


@dataclass(frozen=True)
class Row:
    """`number` is the one that a spreadsheet shows. An absent cell is an empty string."""

    number: int
    cells: dict[Column, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_headings: list[str]


def find_delimiter(text: str) -> str:
    """Return the delimiter that gives the best header. csv.Sniffer is misled by list cells."""
    lines = list(islice(io.StringIO(text, newline=None), MAX_HEADER_ROW_NUMBER))
    column_counts = {
        delimiter: max(
            (count_known_columns(line[:MAX_LINE_LENGTH].split(delimiter)) for line in lines),
            default=0,
        )
        for delimiter in DELIMITERS
    }
    if not any(column_counts.values()):
        raise InvalidInputError(
            "the feed has no header row with the columns video, subtitles and category"
        )
    return max(DELIMITERS, key=lambda delimiter: column_counts[delimiter])


def read_records(text: str, delimiter: str) -> dict[int, list[str]]:
    """Return the cells of each non-empty row, by row number."""
    # Strict mode reports an unclosed quote, but it also refuses a space after a closing one.
    unpadded_text = re.sub(rf'" +(?=[{delimiter}\r\n]|\Z)', '"', text)
    file = io.StringIO(unpadded_text, newline=None)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    records = {}
    number = 0
    try:
        for number, cells in enumerate(reader, 1):
            if "".join(cells).strip():
                records[number] = [cell.strip() for cell in cells]
            if len(records) > MAX_ROW_COUNT:
                raise InputTooLargeError(f"the feed has more than {MAX_ROW_COUNT:,} rows")
            if len(delimiter.join(cells)) > MAX_LINE_LENGTH:
                raise InputTooLargeError(f"row {number} is above {MAX_LINE_LENGTH:,} characters")
    except csv.Error as error:
        raise InvalidInputError(
            f"row {number + 1} is not valid CSV ({error}); check its quotation marks"
        ) from error
    return records


def build_row(number: int, cells: list[str], header: Header, heading_count: int) -> Row:
    cells_by_column = {
        column: "\n".join(cells[index] for index in indexes if index < len(cells)).strip()
        for column, indexes in header.indexes_by_column.items()
    }
    return Row(number, cells_by_column, has_extra_cells=any(cells[heading_count:]))


def parse_table(text: str) -> Table:
    records = read_records(text, find_delimiter(text))
    header_number = max(
        islice(records, MAX_HEADER_ROW_NUMBER),
        key=lambda number: count_known_columns(records[number]),
    )
    headings = records[header_number]
    header = parse_header(headings)
    rows = [
        build_row(number, cells, header, len(headings))
        for number, cells in records.items()
        if number > header_number and cells != headings and not cells[0].startswith("# ")
    ]
    rows = [row for row in rows if any(row.cells.values())]
    if not rows:
        raise InvalidInputError("the feed has no rows below its header")
    return Table(rows, header.ignored_headings)
