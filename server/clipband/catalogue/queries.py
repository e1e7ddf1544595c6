"""What learners read. A video that has never been published appears in no result."""

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import HAS_BEEN_PUBLISHED, SubtitleLineRecord, VideoRecord
from clipband.catalogue.records import VideoNotFoundError
from clipband.catalogue.schemas import TopicList, Video
from clipband.catalogue.subtitle_storage import SELECT_LINES
from clipband.json_queries import build_json_array, select_json_text

VIDEO_COLUMNS = (
    VideoRecord.id,
    VideoRecord.title,
    VideoRecord.channel_title,
    VideoRecord.duration_sec,
    VideoRecord.category,
    VideoRecord.skills,
    VideoRecord.band_min,
    VideoRecord.band_max,
    VideoRecord.topics,
    VideoRecord.pace,
    VideoRecord.published_at,
    VideoRecord.updated_at,
    VideoRecord.is_listed.label("embeddable"),
    VideoRecord.made_for_kids,
    VideoRecord.thumbnail_url,
)
IS_REQUESTED_VIDEO = (VideoRecord.id == bindparam("video_id")) & HAS_BEEN_PUBLISHED
VIDEO_JSON = select_json_text(select(*VIDEO_COLUMNS).where(IS_REQUESTED_VIDEO))
LINE_ARRAY = build_json_array(SELECT_LINES.add_columns(SubtitleLineRecord.video_id))
SUBTITLES_JSON = select_json_text(select(LINE_ARRAY.label("items")).where(IS_REQUESTED_VIDEO))


async def fetch_for_video(connection: AsyncConnection, query: Select[str], video_id: str) -> str:
    json_text = await connection.scalar(query, {"video_id": video_id})
    if json_text is None:
        raise VideoNotFoundError(video_id)
    return json_text


async def get_video_json(connection: AsyncConnection, video_id: str) -> str:
    return await fetch_for_video(connection, VIDEO_JSON, video_id)


async def get_subtitles_json(connection: AsyncConnection, video_id: str) -> str:
    return await fetch_for_video(connection, SUBTITLES_JSON, video_id)


async def get_video(connection: AsyncConnection, video_id: str) -> Video:
    return Video.model_validate_json(await get_video_json(connection, video_id))


async def list_topics(connection: AsyncConnection) -> TopicList:
    topic = func.unnest(VideoRecord.topics).label("topic")
    query = select(topic).where(VideoRecord.is_listed).distinct().order_by(topic)
    return TopicList(items=list(await connection.scalars(query)))
