"""Runs a subcommand with the entry point's services, and reports failures in one line."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated, Any, NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncConnection
from typer.core import TyperGroup

from clipband.errors import ClipbandError, format_validation_errors
from clipband.services import Services, ServicesFactory
from clipband.video_host.video_id import parse_video_id

Result = TypeVar("Result")

VideoArgument = Annotated[
    str, typer.Argument(metavar="URL_OR_ID", callback=parse_video_id, help="A YouTube video.")
]

# Context settings for commands whose arguments can start with "-": video ids, negative numbers.
ALLOW_LEADING_HYPHEN = {"ignore_unknown_options": True}


def run_with_services(
    context: typer.Context, operation: Callable[[Services], Awaitable[Result]]
) -> Result:
    open_services: ServicesFactory = context.obj

    async def run_operation() -> Result:
        async with open_services() as services:
            return await operation(services)

    return asyncio.run(run_operation())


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
        except OperationalError as error:
            cause = str(error.orig).splitlines()[0]
            exit_with_error(
                f"cannot use PostgreSQL ({cause}). Start the server, or set DATABASE_URL to its "
                "address, such as postgresql://user:password@localhost:5432/clipband"
            )
        except ProgrammingError as error:
            if not isinstance(error.orig, UndefinedTable):
                raise
            exit_with_error("the database schema is missing or old; run `clipband migrate`")
