from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from clipband.catalogue import editing, importing
from clipband.catalogue.options import (
    VideoOptions,
    parse_band_range,
    parse_publication_time,
    split_comma_separated,
)
from clipband.catalogue.schemas import Category, Skill, VideoStatus, VideoSummary
from clipband.command_runner import (
    ALLOW_LEADING_HYPHEN,
    VideoArgument,
    run_in_transaction,
    run_with_services,
)
from clipband.settings import Settings
from clipband.subtitles.reader import read_subtitle_file

TIME_HELP = "A date or time in PUBLICATION_TIME_ZONE, such as 2027-03-01 or 2027-03-01T08:00."

cli = typer.Typer(name="videos", help="Add, schedule and withdraw videos.", no_args_is_help=True)


def print_videos(*videos: VideoSummary) -> None:
    time_zone = ZoneInfo(Settings().publication_time_zone)
    for video in videos:
        fields = [video.id, f"{video.status:9}"]
        if video.published_at:
            fields.append(f"{video.published_at.astimezone(time_zone):%Y-%m-%d %H:%M %Z}")
            fields.append(f"{video.category:6}  band {video.band_min}-{video.band_max}")
        fields.append(f"{video.title} ({video.channel_title})")
        if video.unavailable_reason:
            fields.append(f"hidden: {video.unavailable_reason}")
        typer.echo("  ".join(fields))


@cli.command("add", context_settings=ALLOW_LEADING_HYPHEN)
def add_video(
    context: typer.Context,
    video_id: VideoArgument,
    subtitles: Annotated[Path, typer.Option(help="An SRT, WebVTT or SBV file.")],
    category: Annotated[Category, typer.Option(case_sensitive=False)],
    skill: Annotated[
        list[str] | None, typer.Option(help=f"Repeatable. One of: {', '.join(Skill)}.")
    ] = None,
    topic: Annotated[list[str] | None, typer.Option(help="Repeatable, such as travel.")] = None,
    band: Annotated[
        str | None, typer.Option(help="6, 5.5-7 or 7+. By default, suggested from the subtitles.")
    ] = None,
    playlist: Annotated[
        list[str] | None, typer.Option(help="Repeatable. A title; a new one creates a playlist.")
    ] = None,
    publish_at: Annotated[str | None, typer.Option(help=f"{TIME_HELP} By default, now.")] = None,
) -> None:
    """Add a video with its subtitles, or update one. An omitted option keeps its stored value."""
    band_min, band_max = parse_band_range(band) if band else (None, None)
    time_zone = Settings().publication_time_zone
    options = VideoOptions(
        category=category,
        skills=split_comma_separated(skill),
        topics=split_comma_separated(topic),
        band_min=band_min,
        band_max=band_max,
        published_at=parse_publication_time(publish_at, time_zone) if publish_at else None,
        playlists=playlist or [],
    )
    transcript = read_subtitle_file(subtitles)
    result = run_with_services(
        context, lambda services: importing.add_video(services, video_id, transcript, options)
    )
    for warning in result.warnings:
        typer.echo(f"Warning: {warning}", err=True)
    typer.echo(f"{result.outcome.capitalize()}, with {len(transcript.lines)} subtitle lines:")
    print_videos(result.video)


@cli.command("list")
def list_videos(
    context: typer.Context,
    status: Annotated[VideoStatus | None, typer.Option(case_sensitive=False)] = None,
    limit: Annotated[int, typer.Option(min=1, max=1_000_000)] = 100,
) -> None:
    """List videos. `--status draft` lists those that await subtitles."""
    videos = run_in_transaction(
        context, lambda connection: editing.list_videos(connection, status, limit + 1)
    )
    print_videos(*videos[:limit])
    if not videos:
        typer.echo("No videos.", err=True)
    elif len(videos) > limit:
        typer.echo(f"Only the first {limit} are listed; raise --limit for more.", err=True)


@cli.command("schedule", context_settings=ALLOW_LEADING_HYPHEN)
def schedule_video(
    context: typer.Context,
    video_id: VideoArgument,
    time: Annotated[str, typer.Argument(help=f"{TIME_HELP} Or `now`.")],
) -> None:
    """Set when a video is published. This also ends a withdrawal."""
    time_zone = Settings().publication_time_zone
    published_at = None if time.lower() == "now" else parse_publication_time(time, time_zone)
    print_videos(
        run_in_transaction(
            context, lambda connection: editing.schedule_video(connection, video_id, published_at)
        )
    )


@cli.command("withdraw", context_settings=ALLOW_LEADING_HYPHEN)
def withdraw_video(context: typer.Context, video_id: VideoArgument) -> None:
    """Hide a video from learners, or dismiss a draft. A re-import does not undo this."""
    print_videos(
        run_in_transaction(context, lambda connection: editing.withdraw_video(connection, video_id))
    )


@cli.command("restore", context_settings=ALLOW_LEADING_HYPHEN)
def restore_video(context: typer.Context, video_id: VideoArgument) -> None:
    """Undo a withdrawal."""
    print_videos(
        run_in_transaction(context, lambda connection: editing.restore_video(connection, video_id))
    )
