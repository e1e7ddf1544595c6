"""Assembles the `clipband` command from each feature's subcommands."""

from collections.abc import Sequence
from importlib import import_module
from typing import TYPE_CHECKING

import typer

from clipband.command_runner import ErrorReportingGroup
from clipband.garbage_collection import configure_garbage_collector

if TYPE_CHECKING:
    from clipband.services import ServicesFactory

MODULES_BY_SUBCOMMAND = {
    "migrate": "clipband.migrate",
    "refresh": "clipband.refresh.commands",
    "videos": "clipband.catalogue.commands",
    "catalogue": "clipband.feed.commands",
    "subtitles": "clipband.subtitles.commands",
    "words": "clipband.words.commands",
    "playlists": "clipband.playlists.commands",
    "channels": "clipband.channels.commands",
    "banners": "clipband.banners.commands",
    "dictionary": "clipband.dictionary.commands",
    "curators": "clipband.curators.commands",
}


def create_cli(open_services: "ServicesFactory", arguments: Sequence[str]) -> typer.Typer:
    """Imports dominate start-up, so if `arguments` name a subcommand, only that one is loaded."""
    cli = typer.Typer(
        cls=ErrorReportingGroup,
        help="Curate and operate the Clipband catalogue.",
        callback=configure_garbage_collector,
        context_settings={"obj": open_services},
        no_args_is_help=True,
        add_completion=False,
        pretty_exceptions_enable=False,
    )
    requested_names = [name for name in arguments[:1] if name in MODULES_BY_SUBCOMMAND]
    for name in requested_names or MODULES_BY_SUBCOMMAND:
        cli.add_typer(import_module(MODULES_BY_SUBCOMMAND[name]).cli)
    return cli
