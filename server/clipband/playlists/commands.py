from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.command_runner import ALLOW_LEADING_HYPHEN, run_in_transaction
from clipband.playlists import editing
from clipband.playlists.queries import list_all_playlists
from clipband.playlists.schemas import Playlist
from clipband.video_host.video_id import parse_video_id

PlaylistArgument = Annotated[str, typer.Argument(help="The playlist's title or id.")]
VideosArgument = Annotated[list[str], typer.Argument(help="Video URLs or ids.")]
VideosEdit = Callable[[AsyncConnection, str, list[str]], Awaitable[Playlist]]

cli = typer.Typer(name="playlists", help="Create and order playlists.", no_args_is_help=True)


def print_playlist(playlist: Playlist) -> None:
    typer.echo(f"{playlist.title}: {' '.join(playlist.video_ids) or 'no videos'}")


def edit_videos(context: typer.Context, edit: VideosEdit, playlist: str, videos: list[str]) -> None:
    video_ids = [parse_video_id(video) for video in videos]
    print_playlist(
        run_in_transaction(context, lambda connection: edit(connection, playlist, video_ids))
    )


@cli.command("list")
def list_playlists(context: typer.Context) -> None:
    """List the playlists and their videos, in the order that learners see."""
    playlists = run_in_transaction(context, list_all_playlists)
    for playlist in playlists:
        print_playlist(playlist)
    if not playlists:
        typer.echo("No playlists.", err=True)


@cli.command("create", context_settings=ALLOW_LEADING_HYPHEN)
def create_playlist(
    context: typer.Context,
    title: str,
    videos: Annotated[list[str] | None, typer.Argument(help="Video URLs or ids.")] = None,
) -> None:
    """Create a playlist. Learners see it once it has a published video."""
    edit_videos(context, editing.create_playlist, title, videos or [])


@cli.command("add-videos", context_settings=ALLOW_LEADING_HYPHEN)
def add_videos(context: typer.Context, playlist: PlaylistArgument, videos: VideosArgument) -> None:
    """Append videos to a playlist."""
    edit_videos(context, editing.add_playlist_videos, playlist, videos)


@cli.command("remove-videos", context_settings=ALLOW_LEADING_HYPHEN)
def remove_videos(
    context: typer.Context, playlist: PlaylistArgument, videos: VideosArgument
) -> None:
    """Remove videos from a playlist. They stay in the catalogue."""
    edit_videos(context, editing.remove_playlist_videos, playlist, videos)


@cli.command("set-videos", context_settings=ALLOW_LEADING_HYPHEN)
def set_videos(context: typer.Context, playlist: PlaylistArgument, videos: VideosArgument) -> None:
    """Set a playlist's videos and their order. Videos that are not named leave the playlist."""
    edit_videos(context, editing.set_playlist_videos, playlist, videos)


@cli.command("rename")
def rename_playlist(context: typer.Context, playlist: PlaylistArgument, title: str) -> None:
    """Change a playlist's title. Learners' favourites of it remain."""
    print_playlist(
        run_in_transaction(
            context, lambda connection: editing.rename_playlist(connection, playlist, title)
        )
    )


@cli.command("order")
def order_playlists(
    context: typer.Context,
    playlists: Annotated[list[str], typer.Argument(help="Titles or ids, in order.")],
) -> None:
    """Move the named playlists to the start of the list."""
    run_in_transaction(context, lambda connection: editing.order_playlists(connection, playlists))
    list_playlists(context)


@cli.command("delete")
def delete_playlist(context: typer.Context, playlist: PlaylistArgument) -> None:
    """Delete a playlist. Its videos stay in the catalogue."""
    run_in_transaction(context, lambda connection: editing.delete_playlist(connection, playlist))
    typer.echo(f"Deleted {playlist}.")
