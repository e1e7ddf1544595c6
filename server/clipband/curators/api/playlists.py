from typing import Annotated

from fastapi import APIRouter, status
from pydantic import AfterValidator

from clipband.api.dependencies import PathId, ReadConnection, Transaction
from clipband.playlists import editing, queries
from clipband.playlists.schemas import Playlist, PlaylistList, PlaylistTitle
from clipband.schemas import ApiModel, StorableText
from clipband.video_host.video_id import parse_video_id

router = APIRouter(prefix="/playlists", tags=["curator: playlists"])


class PlaylistInput(ApiModel):
    title: PlaylistTitle
    video_ids: list[Annotated[StorableText, AfterValidator(parse_video_id)]]


class PlaylistOrder(ApiModel):
    playlist_ids: list[StorableText]


@router.get("")
async def list_all_playlists(connection: ReadConnection) -> PlaylistList:
    """Lists every playlist, with its videos in any status."""
    return PlaylistList(items=await queries.list_all_playlists(connection))


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_playlist(playlist: PlaylistInput, connection: Transaction) -> Playlist:
    return await editing.create_playlist(connection, playlist.title, playlist.video_ids)


@router.post("/order")
async def order_playlists(order: PlaylistOrder, connection: Transaction) -> PlaylistList:
    """Moves the playlists to the start of the list, in the given order."""
    await editing.order_playlists(connection, order.playlist_ids)
    return await list_all_playlists(connection)


@router.put("/{id}")
async def replace_playlist(
    playlist_id: PathId, playlist: PlaylistInput, connection: Transaction
) -> Playlist:
    """Sets the playlist's title, its videos and their order."""
    renamed = await editing.rename_playlist(connection, playlist_id, playlist.title)
    return await editing.set_playlist_videos(connection, renamed.id, playlist.video_ids)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_playlist(playlist_id: PathId, connection: Transaction) -> None:
    await editing.delete_playlist(connection, playlist_id)
