from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import VideoRecord
from clipband.catalogue.queries import VIDEO_COLUMNS
from clipband.errors import NotFoundError
from clipband.playlists.models import PlaylistItemRecord, PlaylistRecord
from clipband.playlists.schemas import Playlist, PlaylistDetail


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


async def list_all_playlists(connection: AsyncConnection) -> list[Playlist]:
    """Return the playlists as curators see them, with videos of every status."""
    rows = await connection.execute(select_playlists(true()))
    return [Playlist.model_validate(row) for row in rows]


async def list_public_playlists(connection: AsyncConnection) -> list[Playlist]:
    rows = await connection.execute(select_playlists(VideoRecord.is_listed.expression))
    return [Playlist.model_validate(row) for row in rows if row.video_ids]


async def get_public_playlist(connection: AsyncConnection, playlist_id: str) -> PlaylistDetail:
    result = await connection.execute(
        select(*VIDEO_COLUMNS, PlaylistRecord.title.label("playlist_title"))
        .select_from(PlaylistRecord)
        .join(PlaylistItemRecord)
        .join(VideoRecord)
        .where(PlaylistRecord.id == playlist_id, VideoRecord.is_listed)
        .order_by(PlaylistItemRecord.position)
    )
    rows = result.all()
    if not rows:
        raise NotFoundError(f"playlist {playlist_id!r} does not exist")
    return PlaylistDetail(
        id=playlist_id,
        title=rows[0].playlist_title,
        video_ids=[row.id for row in rows],
        videos=rows,
    )
