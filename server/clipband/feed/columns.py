"""Maps the headings that curators type to the feed's columns."""

import re
from dataclasses import dataclass
from difflib import get_close_matches
from enum import StrEnum

from clipband.errors import InvalidInputError


class Column(StrEnum):
    VIDEO = "video"
    SUBTITLES = "subtitles"
    CATEGORY = "category"
    SKILLS = "skills"
    TOPICS = "topics"
    BAND = "band"
    BAND_MIN = "band min"
    BAND_MAX = "band max"
    PLAYLISTS = "playlists"
    DATE = "publication date"
    TIME = "time"


REQUIRED_COLUMNS = (Column.VIDEO, Column.SUBTITLES, Column.CATEGORY)
LIST_COLUMNS = (Column.SKILLS, Column.TOPICS, Column.PLAYLISTS)
MIN_MISSPELLING_SIMILARITY = 0.8

# When a feed has several headings of one column, such as "ID" and "URL", the earliest one is read.
ALTERNATIVE_HEADINGS = {
    Column.VIDEO: "video url or id, url or id, video url, youtube url, url, video link, "
    "youtube link, link, video id, youtube id, youtube, video, id",
    Column.SUBTITLES: "subtitle file, subtitle path, subtitle file name, caption file, subtitles, "
    "captions, srt file, vtt file, subs, srt, vtt, file",
    Column.CATEGORY: "category, categories",
    Column.SKILLS: "skills",
    Column.TOPICS: "topics",
    Column.BAND: "band range, band, band level, band score, ielts band, level",
    Column.BAND_MIN: "band min, min band, minimum band, band from",
    Column.BAND_MAX: "band max, max band, maximum band, band to",
    Column.PLAYLISTS: "playlists, playlist titles, playlist names",
    Column.DATE: "publication date, publish date, published date, date published, published at, "
    "publish at, published on, publish on, published, publish, publication, release date, date",
    Column.TIME: "publication time, publish time, time",
}
DATE_HEADING_HINT = re.compile(r"\bdate\b|publi|schedul|releas", re.IGNORECASE)


@dataclass(frozen=True)
class Header:
    indexes_by_column: dict[Column, list[int]]
    ignored_headings: list[str]


def normalize_heading(heading: str) -> str:
    """Drop case, spacing, numbers, plural endings and remarks in parentheses."""
    return re.sub(r"\([^()]*\)|s(?![a-z])|[^a-z]", "", heading.lower())


HEADING_KEYS = {
    column: [normalize_heading(heading) for heading in headings.split(",")]
    for column, headings in ALTERNATIVE_HEADINGS.items()
}
COLUMN_BY_KEY = {key: column for column, keys in HEADING_KEYS.items() for key in keys}


def count_known_columns(cells: list[str]) -> int:
    return len({COLUMN_BY_KEY.get(normalize_heading(cell)) for cell in set(cells)} - {None})


def find_column_indexes(column: Column, keys: list[str]) -> list[int]:
    for known_key in HEADING_KEYS[column]:
        indexes = [index for index, key in enumerate(keys) if key == known_key]
        if len(indexes) > 1 and column not in LIST_COLUMNS:
            raise InvalidInputError(f"the header has more than one {column.value!r} column")
        if indexes:
            return indexes
    return []


def check_unknown_heading(heading: str, absent_columns: list[Column]) -> None:
    """Ignoring a misnamed date column would publish the whole schedule at once."""
    key = normalize_heading(heading)
    for column in absent_columns:
        is_misspelled = get_close_matches(key, HEADING_KEYS[column], 1, MIN_MISSPELLING_SIMILARITY)
        if is_misspelled or (column is Column.DATE and DATE_HEADING_HINT.search(heading)):
            raise InvalidInputError(
                f"the heading {heading!r} is unknown but resembles {column.value!r}; "
                "rename the column to that, or to 'notes' to have it ignored"
            )


def parse_header(headings: list[str]) -> Header:
    keys = [normalize_heading(heading) for heading in headings]
    indexes_by_column = {column: find_column_indexes(column, keys) for column in Column}
    absent_columns = [column for column in Column if not indexes_by_column[column]]
    if missing := [repr(column.value) for column in REQUIRED_COLUMNS if column in absent_columns]:
        raise InvalidInputError(f"the header has no {' or '.join(missing)} column")

    used_indexes = {index for indexes in indexes_by_column.values() for index in indexes}
    ignored_headings = [
        heading for index, heading in enumerate(headings) if heading and index not in used_indexes
    ]
    for heading in ignored_headings:
        check_unknown_heading(heading, absent_columns)
    return Header(indexes_by_column, ignored_headings)
