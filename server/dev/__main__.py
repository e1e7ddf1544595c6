"""Development entry of the command: `python -m dev`. It defers imports as `clipband` does."""

import sys
from contextlib import AbstractAsyncContextManager
from typing import TYPE_CHECKING

import typer

from clipband.cli import create_cli
from clipband.command_runner import run_with_services

if TYPE_CHECKING:
    from clipband.services import Services


def open_services() -> AbstractAsyncContextManager["Services"]:
    from dev.services import open_dev_services

    return open_dev_services()


cli = create_cli(open_services, sys.argv[1:])


@cli.command("seed")
def seed_demo_data(context: typer.Context) -> None:
    """Import the demo lessons, playlists and banner, and create the test curator."""
    from dev.seed import SEED_REPORT, seed_database

    run_with_services(context, seed_database)
    typer.echo(SEED_REPORT)


if __name__ == "__main__":
    cli()
