from typing import Annotated

import typer

from clipband.command_runner import run_in_transaction
from clipband.curators.accounts import (
    change_password,
    create_curator,
    disable_curator,
    enable_curator,
    list_curators,
)

cli = typer.Typer(name="curators", help="Manage curator accounts.", no_args_is_help=True)

PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def read_password(is_from_stdin: bool) -> str:
    # A password is never an argument, which the shell's history and process list would expose.
    if is_from_stdin:
        return typer.get_text_stream("stdin").readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@cli.command("add")
def add_account(
    context: typer.Context, email: str, is_from_stdin: PasswordStdinOption = False
) -> None:
    """Create an account that can use the curator API and receives the daily summary."""
    password = read_password(is_from_stdin)
    run_in_transaction(context, lambda connection: create_curator(connection, email, password))
    typer.echo(f"Created the account {email}.")


@cli.command("list")
def list_accounts(context: typer.Context) -> None:
    """List the accounts."""
    curators = run_in_transaction(context, list_curators)
    for curator in curators:
        typer.echo(f"{curator.email}  {'enabled' if curator.is_enabled else 'disabled'}")
    if not curators:
        typer.echo("No accounts. Create one with `clipband curators add EMAIL`.")


@cli.command("set-password")
def set_account_password(
    context: typer.Context, email: str, is_from_stdin: PasswordStdinOption = False
) -> None:
    """Change an account's password and end its sessions."""
    password = read_password(is_from_stdin)
    run_in_transaction(context, lambda connection: change_password(connection, email, password))
    typer.echo(f"Changed the password of {email} and ended its sessions.")


@cli.command("disable")
def disable_account(context: typer.Context, email: str) -> None:
    """End an account's sessions, and stop its logins and mail."""
    run_in_transaction(context, lambda connection: disable_curator(connection, email))
    typer.echo(f"Disabled {email} and ended its sessions.")


@cli.command("enable")
def enable_account(context: typer.Context, email: str) -> None:
    """Let a disabled account log in again."""
    run_in_transaction(context, lambda connection: enable_curator(connection, email))
    typer.echo(f"Enabled {email}.")
