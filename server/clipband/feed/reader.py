"""Reads a feed into validated entries. An invalid row does not affect the others."""

import re
from dataclasses import dataclass
from pathlib import Path

from pydantic import ValidationError

from clipband.catalogue.options import VideoOptions, parse_band_range
from clipband.errors import InvalidInputError, format_validation_errors
from clipband.feed.columns import REQUIRED_COLUMNS, Column
from clipband.feed.dates import parse_feed_date
from clipband.feed.table import Row, parse_table
from clipband.text_files import BYTES_PER_MEGABYTE, decode_text, read_file_head
from clipband.video_host.video_id import parse_video_id

MAX_FEED_BYTES = 5 * BYTES_PER_MEGABYTE
WORKBOOK_SUFFIXES = (".xlsx", ".xls", ".ods", ".numbers")
SKILL_SEPARATOR = re.compile(r"[\s,;|/&+]|\band\b")
TOPIC_SEPARATOR = re.compile(r"[\n,;|]")
PLAYLIST_SEPARATOR = re.compile(r"[\n;|]")
BAND_PREFIX = re.compile(r"^'|bands?", re.IGNORECASE)
# Spreadsheets turn a typed 5-7 into a date such as 05-Jul or 5/7/2027.
BAND_SAVED_AS_DATE = re.compile(r"\d+-[A-Za-z]{3}|[A-Za-z]{3}-\d+|\d+([-/.])\d+\1\d+")
EMPTY_CELL_PLACEHOLDERS = frozenset({"-", "–", "—", "n/a", "#n/a", "na", "none", "null"})


@dataclass(frozen=True)
class FeedEntry:
    row_number: int
    video_id: str
    subtitle_path: Path
    options: VideoOptions


@dataclass(frozen=True)
class RejectedRow:
    row_number: int
    cause: str


@dataclass(frozen=True)
class Feed:
    rows: list[FeedEntry | RejectedRow]
    ignored_headings: list[str]


def split_list(cell: str, separator: re.Pattern[str]) -> list[str]:
    return [" ".join(item.split()) for item in separator.split(cell) if item.strip()]


def parse_playlists(cell: str) -> list[str]:
    if "," in cell and not PLAYLIST_SEPARATOR.search(cell):
        raise InvalidInputError(
            f"{cell!r} could be one playlist or several; end each playlist's title with ';'"
        )
    return split_list(cell, PLAYLIST_SEPARATOR)


def parse_bands(cells: dict[Column, str]) -> tuple[float | None, float | None]:
    limits = [cell for cell in (cells[Column.BAND_MIN], cells[Column.BAND_MAX]) if cell]
    if len(limits) == 1:
        raise InvalidInputError("band min and band max must be given together")
    text = cells[Column.BAND] or "-".join(limits)
    if not text:
        return None, None
    if BAND_SAVED_AS_DATE.fullmatch(text):
        raise InvalidInputError(
            f"the spreadsheet saved the band range as the date {text!r}; write it like '5 to 7'"
        )
    return parse_band_range(BAND_PREFIX.sub("", text))


def parse_options(row_cells: dict[Column, str], time_zone: str) -> VideoOptions:
    cells = {
        column: "" if cell.lower() in EMPTY_CELL_PLACEHOLDERS else cell
        for column, cell in row_cells.items()
    }
    band_min, band_max = parse_bands(cells)
    date_text = " ".join(f"{cells[Column.DATE]} {cells[Column.TIME]}".split())
    skills = split_list(cells[Column.SKILLS].lower(), SKILL_SEPARATOR)
    topics = split_list(cells[Column.TOPICS], TOPIC_SEPARATOR)
    return VideoOptions(
        # Every category is a plural, and curators also write the singular.
        category=cells[Column.CATEGORY].lower().removesuffix("s") + "s",
        # An empty cell keeps the stored values, and a placeholder such as "none" clears them.
        skills=skills if row_cells[Column.SKILLS] else None,
        topics=topics if row_cells[Column.TOPICS] else None,
        band_min=band_min,
        band_max=band_max,
        playlists=parse_playlists(cells[Column.PLAYLISTS]),
        published_at=parse_feed_date(date_text, time_zone) if date_text else None,
    )


def parse_entry(row: Row, feed_directory: Path, time_zone: str) -> FeedEntry:
    if row.has_extra_cells:
        raise InvalidInputError(
            "the row has more cells than the header; quote a value that contains the delimiter"
        )
    if empty_columns := [column for column in REQUIRED_COLUMNS if not row.cells[column]]:
        raise InvalidInputError(f"the row has no {' or '.join(empty_columns)}")
    # "Copy as path" on Windows adds quotation marks and uses backslashes.
    subtitle_path = row.cells[Column.SUBTITLES].strip('"').replace("\\", "/")
    return FeedEntry(
        row_number=row.number,
        video_id=parse_video_id(row.cells[Column.VIDEO].removeprefix("'")),
        subtitle_path=feed_directory / subtitle_path,
        options=parse_options(row.cells, time_zone),
    )


def parse_feed(content: bytes, feed_directory: Path, time_zone: str) -> Feed:
    """Subtitle paths are relative to `feed_directory`, and dates are in `time_zone`."""
    table = parse_table(decode_text(content, MAX_FEED_BYTES))
    rows: list[FeedEntry | RejectedRow] = []
    first_row_numbers: dict[str, int] = {}
    for row in table.rows:
        try:
            entry = parse_entry(row, feed_directory, time_zone)
            # Two rows for one video would overwrite each other on every import.
            first_number = first_row_numbers.setdefault(entry.video_id, row.number)
            if first_number != row.number:
                raise InvalidInputError(f"video {entry.video_id} is already in row {first_number}")
            rows.append(entry)
        except InvalidInputError as error:
            rows.append(RejectedRow(row.number, str(error)))
        except ValidationError as error:
            rows.append(RejectedRow(row.number, format_validation_errors(error.errors())))
    return Feed(rows, table.ignored_headings)


def read_feed_file(path: Path, time_zone: str) -> Feed:
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        raise InvalidInputError(f"{path.name!r} is a workbook; save it as CSV UTF-8")
    return parse_feed(read_file_head(path, MAX_FEED_BYTES), path.parent, time_zone)
