from sqlalchemy import ColumnElement, Select, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import VideoRecord
from clipband.catalogue.queries import VIDEO_COLUMNS
from clipband.errors import NotFoundError
from clipband.json_queries import build_json_array, select_json_text
from clipband.playlists.models import PlaylistItemRecord, PlaylistRecord
from clipband.playlists.schemas import Playlist, PlaylistList


def select_playlists(video_condition: ColumnElement[bool]) -> Select[str, str, list[str]]:
    video_ids = (
        select(PlaylistItemRecord.video_id)
        .join(VideoRecord)
        .where(PlaylistItemRecord.playlist_id == PlaylistRecord.id, video_condition)
        .order_by(PlaylistItemRecord.position)
        .scalar_subquery()
    )
    return select(
        PlaylistRecord.id, PlaylistRecord.title, func.array(video_ids).label("video_ids")
    ).order_by(PlaylistRecord.position)


PUBLIC_PLAYLISTS = select_playlists(VideoRecord.is_listed.expression)
LISTED_VIDEOS = (
    select(*VIDEO_COLUMNS)
    .join(PlaylistItemRecord)
    .where(PlaylistItemRecord.playlist_id == bindparam("playlist_id"), VideoRecord.is_listed)
    .order_by(PlaylistItemRecord.position)
)
PLAYLIST_DETAIL_JSON = select_json_text(
    PUBLIC_PLAYLISTS.add_columns(build_json_array(LISTED_VIDEOS).label("videos")).where(
        PlaylistRecord.id == bindparam("playlist_id"), LISTED_VIDEOS.exists()
    )
)


async def list_all_playlists(connection: AsyncConnection) -> list[Playlist]:
    """Return the playlists as curators see them, with videos of every status."""
    rows = await connection.execute(select_playlists(true()))
    return [Playlist.model_validate(row) for row in rows]


async def list_public_playlists(connection: AsyncConnection) -> PlaylistList:
    rows = await connection.execute(PUBLIC_PLAYLISTS)
    return PlaylistList(items=[row for row in rows if row.video_ids])


async def get_public_playlist_json(connection: AsyncConnection, playlist_id: str) -> str:
    json_text = await connection.scalar(PLAYLIST_DETAIL_JSON, {"playlist_id": playlist_id})
    if json_text is None:
        raise NotFoundError(f"playlist {playlist_id!r} does not exist or has no listed video")
    return json_text
