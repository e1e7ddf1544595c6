"""The query parameters of `GET /catalogue`."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field, StringConstraints, model_validator

from clipband.catalogue.options import Topic
from clipband.catalogue.schemas import Category, Skill
from clipband.schemas import TIME_BOUNDS, StorableText

MAX_PAGE_NUMBER = 100_000
MAX_PAGE_SIZE = 100
MAX_SEARCH_LENGTH = 200


def default_to_utc(time: datetime) -> datetime:
    return time if time.tzinfo else time.replace(tzinfo=UTC)


class CatalogueParameters(BaseModel):
    since: Annotated[datetime, TIME_BOUNDS, AfterValidator(default_to_utc)] | None = Field(
        default=None,
        description="Return the videos changed after this time, including hidden ones, most "
        "recently changed first. After the last page, store the first page's `latestUpdatedAt`.",
    )
    page: int = Field(default=1, ge=1, le=MAX_PAGE_NUMBER)
    size: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)
    category: Category | None = None
    skill: Skill | None = None
    band: Literal["4", "5", "6", "7", "8", "8+"] | None = Field(
        default=None,
        description="5 matches a range that includes 5 or 5.5. 8 and 8+ match `bandMax >= 8`.",
    )
    topic: Topic | None = None
    q: Annotated[StorableText, StringConstraints(max_length=MAX_SEARCH_LENGTH)] | None = Field(
        default=None, description="Words that the title must contain, in any order."
    )

    @model_validator(mode="before")
    @classmethod
    def normalize_values(cls, raw_values: dict[str, str]) -> dict[str, str]:
        """Drop empty parameters, and allow for an unescaped `+`, which arrives as a space."""
        values = {name: value.strip() for name, value in raw_values.items()}
        if "T" in values.get("since", ""):
            values["since"] = values["since"].replace(" ", "+")
        return {name: value for name, value in values.items() if value}
