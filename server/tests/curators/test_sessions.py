import re

import jwt
import pytest

from clipband.asgi import create_production_app
from clipband.curators.signing_secret import WeakSecretError

OTHER_SECRET = "5d1e8b3a9c7f2046e1b8d5a3c9f70246"


async def get_session_status(client):
    return (await client.get("/curator/videos")).status_code


@pytest.fixture
def start_production_api(monkeypatch, database_url):
    async def start_production_api(secret):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("JWT_SECRET", secret)
        app = create_production_app()
        async with app.router.lifespan_context(app):
            return app.state.services

    return start_production_api


def sign_token_again(client, secret, **claim_overrides):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False}) | claim_overrides
    key = jwt.Key.from_secret(secret, "HS256")
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key)}"


async def test_unauthenticated_response_names_the_bearer_scheme(client):
    response = await client.get("/curator/videos")

    assert response.headers["WWW-Authenticate"] == "Bearer"


async def test_every_curator_route_except_login_is_closed_without_a_token(app, client):
    operations = [
        (method, path)
        for path, methods in app.openapi()["paths"].items()
        for method in methods
        if path.startswith("/curator")
    ]

    open_operations = [
        (method, path)
        for method, path in operations
        if (await client.request(method, re.sub(r"{\w+}", "1", path))).status_code != 401
    ]

    assert len(operations) > 20
    assert open_operations == [("post", "/curator/login")]


async def test_token_opens_the_curator_routes(curator_client):
    assert await get_session_status(curator_client) == 200


async def test_expired_token_is_refused(curator_client, settings):
    sign_token_again(curator_client, settings.jwt_secret.get_secret_value(), exp=1_600_000_000)

    assert await get_session_status(curator_client) == 401


async def test_token_signed_with_another_secret_is_refused(curator_client):
    sign_token_again(curator_client, OTHER_SECRET)

    assert await get_session_status(curator_client) == 401


async def test_disabling_an_account_ends_its_session(curator_client, run_command, curator_email):
    await run_command("curators", "disable", curator_email)

    assert await get_session_status(curator_client) == 401


async def test_enabling_does_not_revive_a_session(curator_client, run_command, curator_email):
    await run_command("curators", "disable", curator_email)

    await run_command("curators", "enable", curator_email)

    assert await get_session_status(curator_client) == 401


async def test_changing_the_password_ends_the_session(curator_client, run_command, curator_email):
    await run_command(
        "curators", "set-password", curator_email, standard_input="another password\n" * 2
    )

    assert await get_session_status(curator_client) == 401


async def test_logging_out_ends_the_session(curator_client):
    await curator_client.post("/curator/logout")

    assert await get_session_status(curator_client) == 401


@pytest.mark.parametrize(
    ("secret", "expected_cause"),
    [
        ("", "is not set"),
        ("changethis", "is a placeholder"),
        ("please-CHANGE-me-before-going-to-production", "is a placeholder"),
        ("x" * 64, "is a placeholder"),
        ("5d1e8b3a9c7f2046", "is shorter than 32 characters"),
    ],
)
async def test_production_api_refuses_a_weak_secret(start_production_api, secret, expected_cause):
    with pytest.raises(WeakSecretError, match=f"^JWT_SECRET {expected_cause};"):
        await start_production_api(secret)


async def test_production_api_starts_with_a_random_secret(start_production_api):
    services = await start_production_api(OTHER_SECRET)

    assert services.settings.jwt_secret.get_secret_value() == OTHER_SECRET
