from fastapi import APIRouter

from clipband.api.dependencies import AppCatalogueCache, PathId, ReadConnection
from clipband.api.responses import JsonTextResponse
from clipband.playlists import queries
from clipband.playlists.schemas import PlaylistDetail, PlaylistList

router = APIRouter(tags=["playlists"])


@router.get("/playlists", response_model=PlaylistList)
async def list_playlists(connection: ReadConnection, cache: AppCatalogueCache) -> JsonTextResponse:
    """Lists the playlists that have a listed video, in the curator's order."""
    return JsonTextResponse(await cache.get_json(connection, queries.list_public_playlists))


@router.get("/playlists/{id}", response_model=PlaylistDetail)
async def get_playlist(playlist_id: PathId, connection: ReadConnection) -> JsonTextResponse:
    return JsonTextResponse(await queries.get_public_playlist_json(connection, playlist_id))
