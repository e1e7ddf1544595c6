"""The rules for a curator's input, shared by the command, the feed and the API."""

import re
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Self, TypeVar
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, StringConstraints, TypeAdapter, model_validator

from clipband.catalogue.schemas import Category, Skill
from clipband.errors import InvalidInputError
from clipband.playlists.schemas import PlaylistTitle
from clipband.schemas import ApiModel, StorableText, StorableTime

MIN_BAND = 4
MAX_BAND = 9
MAX_TOPIC_COUNT = 10
MAX_PLAYLIST_COUNT = 10
BAND_RANGE_PATTERN = re.compile(
    r"(?P<min>\d+(?:\.\d+)?)\s*(?:(?P<plus>\+)|(?:-|–|—|to)\s*(?P<max>\d+(?:\.\d+)?))?"
)

Item = TypeVar("Item")


def remove_duplicates(items: list[Item]) -> list[Item]:
    return list(dict.fromkeys(items))


Band = Annotated[float, Field(ge=MIN_BAND, le=MAX_BAND, multiple_of=0.5)]
Topic = Annotated[StorableText, StringConstraints(to_lower=True, min_length=1, max_length=40)]
UniqueList = Annotated[list[Item], AfterValidator(remove_duplicates)]


class VideoOptions(ApiModel):
    """An option that is None keeps the value of a video that is already stored."""

    category: Category
    skills: UniqueList[Skill] | None = None
    topics: Annotated[UniqueList[Topic], Field(max_length=MAX_TOPIC_COUNT)] | None = None
    band_min: Band | None = Field(
        default=None, description="Without a band range, a new video gets a suggested one."
    )
    band_max: Band | None = None
    published_at: StorableTime | None = Field(
        default=None, description="Without a publication time, a new video is published now."
    )
    playlists: UniqueList[PlaylistTitle] = Field(
        default=[],
        max_length=MAX_PLAYLIST_COUNT,
        description="Titles of playlists to append the video to. Missing ones are created.",
    )

    @model_validator(mode="after")
    def check_band_range(self) -> Self:
        if (self.band_min is None) != (self.band_max is None):
            raise ValueError("bandMin and bandMax must be given together")
        if self.band_min and self.band_max and self.band_min > self.band_max:
            raise ValueError(f"the band range {self.band_min:g}-{self.band_max:g} is reversed")
        return self


def split_comma_separated(values: Sequence[object] | None) -> list[str] | None:
    """Make the value `Film, music` equal to the two values `film` and `music`."""
    if values is None:
        return None
    items = (item.strip().lower() for value in values for item in str(value).split(","))
    return [item for item in items if item]


def parse_band_range(text: str) -> tuple[float, float]:
    """Parse `6`, `5.5-7` or `7+` into a minimum and a maximum. A decimal comma is accepted."""
    match = BAND_RANGE_PATTERN.fullmatch(text.strip().lower().replace(",", "."))
    if match is None:
        raise InvalidInputError(f"{text!r} is not a band range such as 6, 5.5-7 or 7+")
    band_max = MAX_BAND if match["plus"] else match["max"] or match["min"]
    return float(match["min"]), float(band_max)


def parse_publication_time(text: str, time_zone: str) -> datetime:
    """Parse an ISO 8601 date or time. One without an offset is in `time_zone`."""
    try:
        time = datetime.fromisoformat(text.strip())
    except ValueError as error:
        raise InvalidInputError(
            f"{text!r} is not a date such as 2027-03-01 or a time such as 2027-03-01T08:00"
        ) from error
    aware_time = time if time.tzinfo else time.replace(tzinfo=ZoneInfo(time_zone))
    return TypeAdapter(StorableTime).validate_python(aware_time)
