from typing import Annotated

from fastapi import APIRouter, Query

from clipband.api.dependencies import PathId, ReadConnection
from clipband.catalogue import queries
from clipband.catalogue.parameters import CatalogueParameters
from clipband.catalogue.schemas import CataloguePage, TopicList, Video
from clipband.subtitles.schemas import SubtitleLineList

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue")
async def get_catalogue(
    parameters: Annotated[CatalogueParameters, Query()], connection: ReadConnection
) -> CataloguePage:
    """Lists videos, newest first. Filters combine with AND; an empty parameter is ignored."""
    return await queries.get_catalogue_page(connection, parameters)


@router.get("/videos/{id}")
async def get_video(video_id: PathId, connection: ReadConnection) -> Video:
    """A video that was published and is now withdrawn or unavailable has `embeddable=false`."""
    return await queries.get_video(connection, video_id)


@router.get("/videos/{id}/subtitles")
async def get_subtitles(video_id: PathId, connection: ReadConnection) -> SubtitleLineList:
    return SubtitleLineList(items=await queries.list_subtitle_lines(connection, video_id))


@router.get("/topics")
async def list_topics(connection: ReadConnection) -> TopicList:
    return TopicList(items=await queries.list_topics(connection))
