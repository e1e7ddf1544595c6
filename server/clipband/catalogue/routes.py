from fastapi import APIRouter, Request

from clipband.api.dependencies import PathId, ReadConnection
from clipband.api.query_models import describe_query, parse_query
from clipband.api.responses import JsonTextResponse
from clipband.catalogue import queries
from clipband.catalogue.pages import get_catalogue_page_json
from clipband.catalogue.parameters import CatalogueParameters
from clipband.catalogue.schemas import CataloguePage, TopicList, Video
from clipband.subtitles.schemas import SubtitleLineList

router = APIRouter(tags=["catalogue"])


@router.get(
    "/catalogue", response_model=CataloguePage, openapi_extra=describe_query(CatalogueParameters)
)
async def get_catalogue(request: Request, connection: ReadConnection) -> JsonTextResponse:
    """Lists videos, newest first. Filters combine with AND; an empty parameter is ignored."""
    parameters = parse_query(request, CatalogueParameters)
    return JsonTextResponse(await get_catalogue_page_json(connection, parameters))


@router.get("/videos/{id}", response_model=Video)
async def get_video(video_id: PathId, connection: ReadConnection) -> JsonTextResponse:
    """A video that was published and is now withdrawn or unavailable has `embeddable=false`."""
    return JsonTextResponse(await queries.get_video_json(connection, video_id))


@router.get("/videos/{id}/subtitles", response_model=SubtitleLineList)
async def get_subtitles(video_id: PathId, connection: ReadConnection) -> JsonTextResponse:
    return JsonTextResponse(await queries.get_subtitles_json(connection, video_id))


@router.get("/topics")
async def list_topics(connection: ReadConnection) -> TopicList:
    """Lists the topics of the listed videos, in alphabetical order."""
    return await queries.list_topics(connection)
