"""Lets PostgreSQL render a response, which is much faster than validating each row in Python.

Column names become camelCase keys, so a query's columns must be the fields of its `ApiModel`.
"""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, DateTime, Select, Text, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY

AnySelect = Select[*tuple[Any, ...]]

# This matches `schemas.format_timestamp`.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column


def build_json_object(query: AnySelect) -> ColumnElement[Any]:
    fields = [format_column(column).label(to_camel(column.name)) for column in query.subquery().c]
    return func.row_to_json(select(*fields).subquery().table_valued())


def build_json_array(query: AnySelect) -> ColumnElement[Any]:
    """Return a column that holds every row of `query`, in order."""
    return func.array(select(build_json_object(query)).scalar_subquery(), type_=ARRAY(JSON))


def select_json_text(query: AnySelect) -> Select[str]:
    return select(cast(build_json_object(query), Text))
