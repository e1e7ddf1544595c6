"""What learners read. A video that has never been published appears in no result."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import get_latest_updated_at
from clipband.catalogue.models import HAS_BEEN_PUBLISHED, SubtitleLineRecord, VideoRecord
from clipband.catalogue.parameters import CatalogueParameters
from clipband.catalogue.records import VideoNotFoundError
from clipband.catalogue.schemas import CataloguePage, Video
from clipband.subtitles.schemas import SubtitleLine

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


def build_filters(parameters: CatalogueParameters) -> Iterator[ColumnElement[bool]]:
    if parameters.category:
        yield VideoRecord.category == parameters.category.value
    if parameters.skill:
        yield VideoRecord.skills.contains([parameters.skill.value])
    if parameters.topic:
        yield VideoRecord.topics.contains([parameters.topic])
    if parameters.band:
        band = int(parameters.band[0])
        yield VideoRecord.band_max >= band
        if band < 8:
            yield VideoRecord.band_min < band + 1
    for term in (parameters.q or "").lower().split():
        yield VideoRecord.search_title.contains(term, autoescape=True)


async def get_catalogue_page(
    connection: AsyncConnection, parameters: CatalogueParameters
) -> CataloguePage:
    latest_updated_at = await get_latest_updated_at(connection)
    query = select(*VIDEO_COLUMNS).where(*build_filters(parameters))
    if parameters.since:
        query = query.where(VideoRecord.updated_at > parameters.since)
        query = query.order_by(VideoRecord.updated_at.desc())
    else:
        query = query.where(VideoRecord.is_listed)
        query = query.order_by(VideoRecord.published_at.desc(), VideoRecord.id.desc())
    query = query.offset((parameters.page - 1) * parameters.size).limit(parameters.size + 1)
    rows = (await connection.execute(query)).all()
    return CataloguePage(
        items=rows[: parameters.size],
        page=parameters.page,
        has_more=len(rows) > parameters.size,
        latest_updated_at=latest_updated_at,
    )


async def get_video(connection: AsyncConnection, video_id: str) -> Video:
    result = await connection.execute(
        select(*VIDEO_COLUMNS).where(VideoRecord.id == video_id, HAS_BEEN_PUBLISHED)
    )
    row = result.first()
    if row is None:
        raise VideoNotFoundError(video_id)
    return Video.model_validate(row)


async def list_subtitle_lines(connection: AsyncConnection, video_id: str) -> list[SubtitleLine]:
    await get_video(connection, video_id)
    rows = await connection.execute(
        select(SubtitleLineRecord)
        .where(SubtitleLineRecord.video_id == video_id)
        .order_by(SubtitleLineRecord.index)
    )
    return [SubtitleLine.model_validate(row) for row in rows.mappings()]


async def list_topics(connection: AsyncConnection) -> list[str]:
    topic = func.unnest(VideoRecord.topics).label("topic")
    query = select(topic).where(VideoRecord.is_listed).distinct().order_by(topic)
    return list(await connection.scalars(query))
