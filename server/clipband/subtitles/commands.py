"""The editing commands import the catalogue locally, so that a preview loads no SQLAlchemy."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic_core import to_json

from clipband.command_runner import (
    ALLOW_LEADING_HYPHEN,
    SubtitleFileArgument,
    VideoArgument,
    run_in_transaction,
)
from clipband.subtitles.reader import Transcript, read_subtitle_file
from clipband.subtitles.schemas import TimedLine

cli = typer.Typer(
    name="subtitles", help="Preview, replace and time-shift subtitles.", no_args_is_help=True
)


def format_time(time_ms: int) -> str:
    minutes, remainder_ms = divmod(time_ms, 60_000)
    return f"{minutes // 60}:{minutes % 60:02}:{remainder_ms / 1000:06.3f}"


def format_line(line: TimedLine) -> str:
    return f"{line.index:4}  {format_time(line.start_ms)}  {format_time(line.end_ms)}  {line.text}"


def read_and_print_warnings(path: Path) -> Transcript:
    transcript = read_subtitle_file(path)
    for warning in transcript.warnings:
        typer.echo(f"Warning: {warning}", err=True)
    return transcript


@cli.command("preview")
def preview_subtitles(
    path: SubtitleFileArgument,
    as_json: Annotated[
        bool, typer.Option("--json", help="Print an array of index, startMs, endMs and text.")
    ] = False,
) -> None:
    """Print the lines that learners would get from a subtitle file. Needs no database."""
    lines = read_and_print_warnings(path).lines
    if as_json:
        typer.echo(to_json(lines, indent=2, by_alias=True))
    else:
        typer.echo("\n".join(map(format_line, lines)))


@cli.command("replace", context_settings=ALLOW_LEADING_HYPHEN)
def replace_subtitles(
    context: typer.Context, video_id: VideoArgument, path: SubtitleFileArgument
) -> None:
    """Replace a video's subtitles and rebuild its word list. Word corrections are kept."""
    from clipband.catalogue import editing

    transcript = read_and_print_warnings(path)
    run_in_transaction(
        context, lambda connection: editing.replace_subtitles(connection, video_id, transcript)
    )
    typer.echo(f"Replaced the subtitles of {video_id}. Lines: {len(transcript.lines)}.")


@cli.command("shift", context_settings=ALLOW_LEADING_HYPHEN)
def shift_subtitles(
    context: typer.Context,
    video_id: VideoArgument,
    offset_ms: Annotated[
        int, typer.Argument(help="Milliseconds: 500 shows every line later, -500 earlier.")
    ],
) -> None:
    """Move all of a video's lines in time."""
    from clipband.catalogue import editing

    run_in_transaction(
        context, lambda connection: editing.shift_subtitles(connection, video_id, offset_ms)
    )
    typer.echo(f"Shifted the subtitles of {video_id} by {offset_ms:+} ms.")
