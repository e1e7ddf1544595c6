"""Runs a subcommand with the entry point's services, and reports failures in one line."""

from __future__ import annotations

from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import TYPE_CHECKING, Annotated, Any, NoReturn, TypeVar

import typer
from pydantic import ValidationError
from typer.core import TyperGroup

from clipband.errors import ClipbandError, format_validation_errors
from clipband.video_host.video_id import parse_video_id

if TYPE_CHECKING:
    from sqlalchemy.ext.asyncio import AsyncConnection

    from clipband.services import Services

Result = TypeVar("Result")

VideoArgument = Annotated[
    str, typer.Argument(metavar="URL_OR_ID", callback=parse_video_id, help="A YouTube video.")
]

SubtitleFileArgument = Annotated[
    Path, typer.Argument(metavar="FILE", help="An SRT, WebVTT or SBV file.")
]
# Context settings for commands whose arguments can start with "-": video ids, negative numbers.
ALLOW_LEADING_HYPHEN = {"ignore_unknown_options": True}


def run_with_services(
    context: typer.Context, operation: Callable[[Services], Awaitable[Result]]
) -> Result:
    # Importing here keeps SQLAlchemy out of commands that need no database.
    from clipband.services import run_operation

    return run_operation(context.obj, operation)


def run_in_transaction(
    context: typer.Context, operation: Callable[[AsyncConnection], Awaitable[Result]]
) -> Result:
    async def run_operation(services: Services) -> Result:
        async with services.database.begin() as connection:
            return await operation(connection)

    return run_with_services(context, run_operation)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)


class ErrorReportingGroup(TyperGroup):
    def invoke(self, context: Any) -> object:  # noqa: ANN401 - Typer does not export the type.
        try:
            return super().invoke(context)
        except BrokenPipeError:
            # Typer exits quietly when a reader such as `head` closes the output.
            raise
        except (ClipbandError, OSError, UnicodeEncodeError) as error:
            exit_with_error(str(error))
        except ValidationError as error:
            exit_with_error(format_validation_errors(error.errors()))
