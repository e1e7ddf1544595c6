"""Base types of every request and response."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL text values cannot contain NUL.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

# Near the years 1 and 9999, a conversion between time zones overflows `datetime`.
StorableTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ApiModel):
    code: str
    message: str
