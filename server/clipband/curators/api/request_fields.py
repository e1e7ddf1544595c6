from typing import Any

from pydantic import model_validator

from clipband.schemas import ApiModel


class RequestFields(ApiModel):
    """Form or query fields, in which an empty value is the same as an absent one."""

    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, values: dict[str, Any]) -> dict[str, Any]:
        return {name: value for name, value in values.items() if value not in ("", [""])}
