"""Production entry of the `clipband` command."""

import sys
from contextlib import AbstractAsyncContextManager
from typing import TYPE_CHECKING

from clipband.cli import create_cli

if TYPE_CHECKING:
    from clipband.services import Services


def open_services() -> AbstractAsyncContextManager["Services"]:
    # Importing here keeps the database and HTTP libraries out of commands that need neither.
    from clipband.production import open_production_services

    return open_production_services()


def main() -> None:
    create_cli(open_services, sys.argv[1:])()


if __name__ == "__main__":
    main()
