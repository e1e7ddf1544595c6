from typing import Annotated

import typer

from clipband.command_runner import run_with_services
from clipband.refresh.daily_refresh import refresh_catalogue
from clipband.refresh.summary_text import format_body

cli = typer.Typer()


@cli.command("refresh")
def run_refresh(
    context: typer.Context,
    should_mail: Annotated[
        bool, typer.Option("--mail", help="Also mail the summary to the curators.")
    ] = False,
) -> None:
    """Run the daily refresh once: recheck the videos and draft the channels' new uploads."""
    summary = run_with_services(context, refresh_catalogue)
    typer.echo(format_body(summary))
    if should_mail:
        # Importing fastapi-mail here keeps it out of `--help` and of a refresh without mail.
        from clipband.refresh.summary_mail import mail_summary

        recipients = run_with_services(context, lambda services: mail_summary(services, summary))
        typer.echo(f"Mailed to: {', '.join(recipients) or 'nobody; no curator is enabled'}")
    if summary.failures:
        raise typer.Exit(code=1)
