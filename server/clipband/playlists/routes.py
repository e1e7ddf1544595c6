from fastapi import APIRouter

from clipband.api.dependencies import PathId, ReadConnection
from clipband.api.responses import JsonTextResponse
from clipband.playlists import queries
from clipband.playlists.schemas import PlaylistDetail, PlaylistList

router = APIRouter(tags=["playlists"])


@router.get("/playlists")
async def list_playlists(connection: ReadConnection) -> PlaylistList:
    """Lists the playlists that have a listed video, in the curator's order."""
    return await queries.list_public_playlists(connection)


@router.get("/playlists/{id}", response_model=PlaylistDetail)
async def get_playlist(playlist_id: PathId, connection: ReadConnection) -> JsonTextResponse:
    return JsonTextResponse(await queries.get_public_playlist_json(connection, playlist_id))
