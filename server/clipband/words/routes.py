from fastapi import APIRouter

from clipband.api.dependencies import PathId, ReadConnection
from clipband.words.schemas import VideoWordList
from clipband.words.storage import list_published_words

router = APIRouter(tags=["words"])


@router.get("/videos/{id}/words")
async def get_video_words(video_id: PathId, connection: ReadConnection) -> VideoWordList:
    """Lists the words worth learning in a video, in the order of their example lines."""
    return VideoWordList(items=await list_published_words(connection, video_id))
