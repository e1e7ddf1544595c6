from collections import Counter
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
from rich.console import Console
from rich.progress import Progress

from clipband.catalogue.importing import ImportOutcome
from clipband.catalogue.schemas import VideoStatus
from clipband.command_runner import run_with_services
from clipband.feed.importing import ImportedRow, import_feed
from clipband.feed.reader import RejectedRow, read_feed_file
from clipband.services import Services

REJECTED = "rejected"

cli = typer.Typer(name="catalogue", help="Import the curator's feed.", no_args_is_help=True)


def format_row(row: ImportedRow | RejectedRow, time_zone: str) -> str:
    prefix = f"Row {row.row_number}:"
    if isinstance(row, RejectedRow):
        return f"{prefix} {REJECTED}: {row.cause}"
    video = row.result.video
    status = str(video.status)
    if video.status is VideoStatus.SCHEDULED and video.published_at:
        status += f" for {video.published_at.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M %Z}"
    lines = [f"{prefix} {row.result.outcome} {video.id} {video.title!r}, {status}"]
    lines += [f"{prefix} warning: {warning}" for warning in row.result.warnings]
    return "\n".join(lines)


async def import_with_progress(services: Services, path: Path, is_dry_run: bool) -> Counter[str]:
    time_zone = services.settings.publication_time_zone
    feed = read_feed_file(path, time_zone)
    console = Console(highlight=False)
    if feed.ignored_headings:
        console.out(f"Ignored columns: {', '.join(map(repr, feed.ignored_headings))}")
    outcome_counts = Counter[str]()
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task("Importing", total=len(feed.rows))
        async for row in import_feed(services, feed, is_dry_run):
            console.out(format_row(row, time_zone))
            outcome_counts[REJECTED if isinstance(row, RejectedRow) else row.result.outcome] += 1
            progress.advance(task_id)
    return outcome_counts


@cli.command("import")
def import_feed_file(
    context: typer.Context,
    path: Annotated[Path, typer.Argument(metavar="FEED.csv", help="A spreadsheet saved as CSV.")],
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report every row's outcome, and save nothing.")
    ] = False,
) -> None:
    """Add or update the videos in a spreadsheet. Exits with 1 if any row is rejected.

    Columns: video, subtitles, category; optionally skills, topics, band, playlists, date.
    """
    outcome_counts = run_with_services(
        context, lambda services: import_with_progress(services, path, is_dry_run)
    )
    summary = ", ".join(f"{outcome_counts[name]} {name}" for name in [*ImportOutcome, REJECTED])
    typer.echo(f"Dry run, nothing saved: {summary}." if is_dry_run else f"{summary}.")
    if outcome_counts[REJECTED]:
        raise typer.Exit(code=1)
