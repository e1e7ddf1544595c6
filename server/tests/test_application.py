from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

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
