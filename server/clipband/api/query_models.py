"""Validates a query string against a model in one step.

With `Annotated[Model, Query()]`, FastAPI inspects every field's annotation on every request, which
takes about a sixth of the API's time for a catalogue page.
"""

from typing import TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

Model = TypeVar("Model", bound=BaseModel)


def describe_query(model: type[BaseModel]) -> dict[str, object]:
    """Return a route's `openapi_extra` for `model`, all of whose fields are optional."""
    properties = model.model_json_schema(ref_template="#/components/schemas/{model}")["properties"]
    return {
        "parameters": [
            {
                "name": name,
                "in": "query",
                "description": field.description,
                "schema": properties[name],
            }
            for name, field in model.model_fields.items()
        ]
    }


def parse_query(request: Request, model: type[Model]) -> Model:
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
