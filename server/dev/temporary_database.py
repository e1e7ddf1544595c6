"""A migrated, disposable database for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from clipband.database import parse_database_url
from clipband.migrate import connect_to_maintenance_database, migrate_database
from clipband.settings import Settings


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the address of a new database on the server that DATABASE_URL names."""
    database_name = f"{name_prefix}_{uuid4().hex[:8]}"
    url = make_url(Settings().database_url).set(database=database_name)
    database_url = url.render_as_string(hide_password=False)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(parse_database_url(database_url)) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")
