from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from clipband.database import Base, parse_database_url
from clipband.settings import Settings

FEATURES_WITH_TABLES = (
    "banners",
    "catalogue",
    "channels",
    "curators",
    "dictionary",
    "phrase_search",
    "playlists",
    "translation",
    "words",
)

# Importing a feature's models registers its tables in Base.metadata.
for feature in FEATURES_WITH_TABLES:
    import_module(f"clipband.{feature}.models")

database_url = context.config.attributes.get("database_url") or Settings().database_url
with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
