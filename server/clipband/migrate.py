"""Creates and migrates the database."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import typer
from alembic import command
from alembic.config import Config
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import ProgrammingError

from clipband.database import parse_database_url, translate_database_errors
from clipband.errors import ServiceUnavailableError
from clipband.settings import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

cli = typer.Typer()


@contextmanager
def connect_to_maintenance_database(url: URL) -> Iterator[Connection]:
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        yield connection


def create_missing_database(url: URL) -> None:
    with connect_to_maintenance_database(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}):
            return
        quoted_name = connection.dialect.identifier_preparer.quote(str(url.database))
        try:
            # A cluster that was initialized without a locale defaults to SQL_ASCII.
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
        except ProgrammingError as error:
            if not isinstance(error.orig, InsufficientPrivilege):
                raise
            raise ServiceUnavailableError(
                f"database {url.database!r} does not exist, and the role in DATABASE_URL cannot "
                "create it; run createdb as an administrator, or grant the role CREATEDB"
            ) from error


def migrate_database(database_url: str) -> None:
    create_missing_database(parse_database_url(database_url))
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


@cli.command("migrate")
def run_migrations() -> None:
    """Create the database at DATABASE_URL if it is missing, and apply the migrations."""
    with translate_database_errors():
        migrate_database(Settings().database_url)
    typer.echo("The database schema is up to date.")
