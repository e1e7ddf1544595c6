"""Assembles the `clipband` command from each feature's subcommands."""

import typer

from clipband.banners import commands as banners
from clipband.catalogue import commands as catalogue
from clipband.channels import commands as channels
from clipband.command_runner import ErrorReportingGroup
from clipband.curators import commands as curators
from clipband.dictionary import commands as dictionary
from clipband.feed import commands as feed
from clipband.migrate import migrate_database
from clipband.playlists import commands as playlists
from clipband.refresh import commands as refresh
from clipband.services import ServicesFactory
from clipband.settings import Settings
from clipband.subtitles import commands as subtitles
from clipband.words import commands as words


def run_migrations() -> None:
    """Create the database at DATABASE_URL if it is missing, and apply the migrations."""
    migrate_database(Settings().database_url)
    typer.echo("The database schema is up to date.")


def create_cli(open_services: ServicesFactory) -> typer.Typer:
    cli = typer.Typer(
        cls=ErrorReportingGroup,
        help="Curate and operate the Clipband catalogue.",
        context_settings={"obj": open_services},
        no_args_is_help=True,
        add_completion=False,
        pretty_exceptions_enable=False,
    )
    cli.command("migrate")(run_migrations)
    cli.add_typer(refresh.cli)
    cli.add_typer(catalogue.cli, name="videos")
    cli.add_typer(feed.cli, name="catalogue")
    cli.add_typer(subtitles.cli, name="subtitles")
    cli.add_typer(words.cli, name="words")
    cli.add_typer(playlists.cli, name="playlists")
    cli.add_typer(channels.cli, name="channels")
    cli.add_typer(banners.cli, name="banners")
    cli.add_typer(dictionary.cli, name="dictionary")
    cli.add_typer(curators.cli, name="curators")
    return cli
