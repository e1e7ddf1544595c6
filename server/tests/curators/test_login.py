import asyncio

import httpx
import pytest

WRONG_PASSWORD = "not the password"
LOGIN_FAILURE = {
    "code": "unauthenticated",
    "message": "the email address or the password is incorrect",
}


@pytest.fixture
def fail_logins(log_in):
    async def fail_logins(count, **arguments):
        attempts = [log_in(password=WRONG_PASSWORD, **arguments) for _ in range(count)]
        return [response.status_code for response in await asyncio.gather(*attempts)]

    return fail_logins


def create_client(app, address):
    transport = httpx.ASGITransport(app=app, client=(address, 50_000))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


async def test_login_returns_a_bearer_token_for_eight_hours(log_in):
    token = (await log_in()).json()

    assert (token["token_type"], token["expires_in"]) == ("bearer", 28_800)


@pytest.mark.parametrize(
    "credentials",
    [
        {"password": WRONG_PASSWORD},
        {"password": "a" * 1000},
        {"password": "long enough\x00text"},
        {"email": "nobody@example.com"},
        {"email": "not an address"},
    ],
)
async def test_every_wrong_credential_gets_the_same_answer(log_in, credentials):
    response = await log_in(**credentials)

    assert response.json() == LOGIN_FAILURE


async def test_disabled_account_gets_the_same_answer(log_in, run_command, curator_email):
    await run_command("curators", "disable", curator_email)

    response = await log_in()

    assert response.json() == LOGIN_FAILURE


async def test_correct_password_is_refused_after_five_failures(log_in, fail_logins):
    await fail_logins(5)

    assert (await log_in("AMINA@example.com")).status_code == 429


async def test_attempts_on_an_unknown_account_are_limited_equally(fail_logins):
    status_codes = await fail_logins(6, email="nobody@example.com")

    assert sorted(status_codes) == [401, 401, 401, 401, 401, 429]


async def test_successful_login_resets_the_failure_count(log_in, fail_logins):
    await fail_logins(4)

    await log_in()

    assert await fail_logins(2) == [401, 401]


async def test_failures_from_another_address_do_not_lock_a_curator_out(app, log_in, fail_logins):
    await fail_logins(70, client=create_client(app, "192.0.2.1"))

    assert (await log_in()).status_code == 200


async def test_one_address_is_limited_across_accounts(log_in, fail_logins):
    for number in range(30):
        await fail_logins(1, email=f"user{number}@example.com")

    assert (await log_in()).status_code == 429


async def test_one_account_is_limited_across_addresses(app, log_in, fail_logins):
    for number in range(12):
        await fail_logins(5, client=create_client(app, f"192.0.2.{number}"))

    assert (await log_in()).status_code == 429
