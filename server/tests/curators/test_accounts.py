import pytest

NEW_PASSWORD = "mật khẩu rất dài"


@pytest.fixture
def add_account(run_command):
    async def add_account(email, password=NEW_PASSWORD):
        return await run_command(
            "curators", "add", email, "--password-stdin", standard_input=f"{password}\n"
        )

    return add_account


async def test_added_account_logs_in_with_any_letter_case(add_account, log_in):
    await add_account("Bao@Example.com")

    response = await log_in("BAO@example.com", NEW_PASSWORD)

    assert response.status_code == 200


async def test_prompt_does_not_echo_the_password(run_command):
    result = await run_command(
        "curators", "add", "bao@example.com", standard_input=f"{NEW_PASSWORD}\n" * 2
    )

    assert result.exit_code == 0
    assert NEW_PASSWORD not in result.output


async def test_second_account_with_the_same_address_is_rejected(add_account, curator_email):
    result = await add_account(curator_email.upper())

    assert "already exists" in result.stderr


async def test_invalid_address_is_rejected(add_account):
    result = await add_account("bao")

    assert "not a valid email address" in result.stderr


@pytest.mark.parametrize("password", ["", "a" * 11, "a" * 73, "é" * 37, "long enough\x00text"])
async def test_invalid_password_is_rejected_with_the_rule(add_account, password):
    result = await add_account("bao@example.com", password)

    assert result.stderr == (
        "Error: a password must have at least 12 characters, all printable, and at most 72 bytes\n"
    )


async def test_list_shows_which_accounts_are_disabled(add_account, run_command, curator_email):
    await add_account("bao@example.com")
    await run_command("curators", "disable", curator_email)

    result = await run_command("curators", "list")

    assert result.stdout == "amina@example.com  disabled\nbao@example.com  enabled\n"


async def test_disabling_an_unknown_account_names_it(run_command):
    result = await run_command("curators", "disable", "nobody@example.com")

    assert result.stderr == "Error: no curator has the address 'nobody@example.com'\n"


async def test_enabled_account_logs_in_again(run_command, curator_email, log_in):
    await run_command("curators", "disable", curator_email)

    await run_command("curators", "enable", curator_email)

    assert (await log_in()).status_code == 200


async def test_changed_password_replaces_the_old_one(run_command, curator_email, log_in):
    await run_command(
        "curators", "set-password", curator_email, "--password-stdin", standard_input=NEW_PASSWORD
    )

    assert (await log_in()).status_code == 401
    assert (await log_in(password=NEW_PASSWORD)).status_code == 200
