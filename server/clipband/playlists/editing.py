"""Playlist edits. Each marks the affected videos as changed, which is how phones hear of it."""

from collections.abc import Sequence
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy import delete, func, insert, or_, select, true, update
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import lock_catalogue, mark_videos_changed
from clipband.catalogue.models import VideoRecord, has_id_in
from clipband.errors import ConflictError, NotFoundError
from clipband.playlists.models import PlaylistItemRecord, PlaylistRecord
from clipband.playlists.queries import select_playlists
from clipband.playlists.schemas import Playlist, PlaylistTitle


class TitleInput(BaseModel):
    title: PlaylistTitle


async def find_playlist(connection: AsyncConnection, id_or_title: str) -> Playlist | None:
    """Lock the catalogue and look a playlist up. Titles match in any letter case."""
    await lock_catalogue(connection)
    has_title = func.lower(PlaylistRecord.title) == func.lower(id_or_title.strip())
    result = await connection.execute(
        select_playlists(true()).where(or_(PlaylistRecord.id == id_or_title, has_title))
    )
    row = result.first()
    return Playlist.model_validate(row) if row else None


async def get_playlist(connection: AsyncConnection, id_or_title: str) -> Playlist:
    playlist = await find_playlist(connection, id_or_title)
    if playlist is None:
        raise NotFoundError(f"playlist {id_or_title!r} does not exist")
    return playlist


async def validate_title(connection: AsyncConnection, playlist_id: str, title: str) -> str:
    valid_title = TitleInput(title=title).title
    existing = await find_playlist(connection, valid_title)
    if existing and existing.id != playlist_id:
        raise ConflictError(f"a playlist titled {existing.title!r} already exists")
    return valid_title


async def create_playlist(
    connection: AsyncConnection, title: str, video_ids: Sequence[str] = ()
) -> Playlist:
    playlist_id = str(uuid4())
    next_position = select(func.coalesce(func.max(PlaylistRecord.position) + 1, 0))
    await connection.execute(
        insert(PlaylistRecord).values(
            id=playlist_id,
            title=await validate_title(connection, playlist_id, title),
            position=next_position.scalar_subquery(),
        )
    )
    return await set_playlist_videos(connection, playlist_id, video_ids)


async def rename_playlist(connection: AsyncConnection, id_or_title: str, title: str) -> Playlist:
    playlist = await get_playlist(connection, id_or_title)
    playlist.title = await validate_title(connection, playlist.id, title)
    await connection.execute(
        update(PlaylistRecord).where(PlaylistRecord.id == playlist.id).values(title=playlist.title)
    )
    await mark_videos_changed(connection, playlist.video_ids)
    return playlist


async def set_playlist_videos(
    connection: AsyncConnection, id_or_title: str, video_ids: Sequence[str]
) -> Playlist:
    """Replace the playlist's videos with `video_ids`, in that order."""
    playlist = await get_playlist(connection, id_or_title)
    unique_ids = list(dict.fromkeys(video_ids))
    if unique_ids == playlist.video_ids:
        return playlist
    known_ids = await connection.scalars(select(VideoRecord.id).where(has_id_in(unique_ids)))
    if unknown_ids := set(unique_ids).difference(known_ids):
        raise NotFoundError(f"videos not in the catalogue: {', '.join(sorted(unknown_ids))}")

    await connection.execute(
        delete(PlaylistItemRecord).where(PlaylistItemRecord.playlist_id == playlist.id)
    )
    items = [
        {"playlist_id": playlist.id, "video_id": video_id, "position": position}
        for position, video_id in enumerate(unique_ids)
    ]
    if items:
        await connection.execute(insert(PlaylistItemRecord), items)
    await mark_videos_changed(connection, [*playlist.video_ids, *unique_ids])
    return playlist.model_copy(update={"video_ids": unique_ids})


async def add_playlist_videos(
    connection: AsyncConnection, id_or_title: str, video_ids: Sequence[str]
) -> Playlist:
    playlist = await get_playlist(connection, id_or_title)
    return await set_playlist_videos(connection, playlist.id, [*playlist.video_ids, *video_ids])


async def remove_playlist_videos(
    connection: AsyncConnection, id_or_title: str, video_ids: Sequence[str]
) -> Playlist:
    playlist = await get_playlist(connection, id_or_title)
    if absent_ids := sorted(set(video_ids).difference(playlist.video_ids)):
        raise NotFoundError(f"videos not in playlist {playlist.title!r}: {', '.join(absent_ids)}")
    remaining_ids = [video_id for video_id in playlist.video_ids if video_id not in video_ids]
    return await set_playlist_videos(connection, playlist.id, remaining_ids)


async def append_to_playlist(connection: AsyncConnection, title: str, video_id: str) -> bool:
    """Append a video, creating the playlist if necessary. Return whether it was absent.

    The caller marks the video changed.
    """
    playlist = await find_playlist(connection, title) or await create_playlist(connection, title)
    if video_id in playlist.video_ids:
        return False
    await connection.execute(
        insert(PlaylistItemRecord).values(
            playlist_id=playlist.id, video_id=video_id, position=len(playlist.video_ids)
        )
    )
    return True


async def order_playlists(connection: AsyncConnection, ids_or_titles: Sequence[str]) -> None:
    """Move the playlists to the start of the list, in the given order."""
    first_position = select(func.min(PlaylistRecord.position)).correlate(None).scalar_subquery()
    for id_or_title in reversed(ids_or_titles):
        playlist = await get_playlist(connection, id_or_title)
        await connection.execute(
            update(PlaylistRecord)
            .where(PlaylistRecord.id == playlist.id)
            .values(position=first_position - 1)
        )
        await mark_videos_changed(connection, playlist.video_ids)


async def delete_playlist(connection: AsyncConnection, id_or_title: str) -> None:
    playlist = await get_playlist(connection, id_or_title)
    await connection.execute(delete(PlaylistRecord).where(PlaylistRecord.id == playlist.id))
    await mark_videos_changed(connection, playlist.video_ids)
