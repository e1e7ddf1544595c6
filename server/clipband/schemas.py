"""Base types of every request and response."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

# PostgreSQL text values cannot contain NUL.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

# Near the years 1 and 9999, a conversion between time zones overflows `datetime`.
TIME_BOUNDS = Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
StorableTime = Annotated[AwareDatetime, TIME_BOUNDS]


def format_timestamp(time: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can compare timestamps as text."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)

    @model_validator(mode="before")
    @classmethod
    def convert_row(cls, value: object) -> object:
        """Validation tries each alias first, and a database row is slow to report a missing key."""
        if hasattr(value, "_asdict"):
            return value._asdict()
        return dict(value) if isinstance(value, Mapping) else value


class ErrorResponse(ApiModel):
    code: str
    message: str
