from typing import Annotated

from fastapi import APIRouter, Query

from clipband.api.dependencies import Transaction
from clipband.catalogue.parameters import MAX_SEARCH_LENGTH
from clipband.phrase_search import queries
from clipband.phrase_search.schemas import LineMatchList
from clipband.schemas import StorableText

router = APIRouter(tags=["phrase_search"])


@router.get("/lines")
async def search_lines(
    connection: Transaction,
    phrase: Annotated[StorableText, Query(alias="q", min_length=1, max_length=MAX_SEARCH_LENGTH)],
    excluded_video_id: Annotated[StorableText, Query(alias="excludeVideoId")] = "",
) -> LineMatchList:
    """Finds lines of listed videos that contain the words of `q`, adjacent and in order.

    The lines are spread across videos. A search that times out answers 503, so an empty list
    always means that no line matches.
    """
    return await queries.search_lines(connection, phrase, excluded_video_id)
