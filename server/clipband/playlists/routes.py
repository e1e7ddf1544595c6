from fastapi import APIRouter

from clipband.api.dependencies import PathId, ReadConnection
from clipband.playlists import queries
from clipband.playlists.schemas import PlaylistDetail, PlaylistList

router = APIRouter(tags=["playlists"])


@router.get("/playlists")
async def list_playlists(connection: ReadConnection) -> PlaylistList:
    return PlaylistList(items=await queries.list_public_playlists(connection))


@router.get("/playlists/{id}")
async def get_playlist(playlist_id: PathId, connection: ReadConnection) -> PlaylistDetail:
    return await queries.get_public_playlist(connection, playlist_id)
