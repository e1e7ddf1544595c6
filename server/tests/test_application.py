import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from clipband.cli import MODULES_BY_SUBCOMMAND
from clipband.database import Base


async def test_health_reports_ok_when_database_answers(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_path_uses_the_shared_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_migrations_produce_the_schema_of_the_models(database):
    async with database.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), Base.metadata
            )
        )

    assert differences == []


async def test_command_names_database_url_when_postgresql_is_unreachable(
    run_command, monkeypatch, tmp_path
):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///clipband?host={tmp_path}")

    result = await run_command("migrate")

    assert "Start the server, or set DATABASE_URL" in result.stderr


async def test_command_reports_a_malformed_database_url_without_quoting_it(
    run_command, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", "postgresql://amina:hunter2/clipband")

    result = await run_command("migrate")

    assert result.stderr == (
        "Error: DATABASE_URL must be an address such as "
        "postgresql://user:password@localhost:5432/clipband\n"
    )


@pytest.mark.parametrize("subcommand", MODULES_BY_SUBCOMMAND)
async def test_subcommand_loads_from_its_module(run_command, subcommand):
    result = await run_command(subcommand, "--help")

    assert result.exit_code == 0
