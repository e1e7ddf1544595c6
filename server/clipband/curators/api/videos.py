from typing import Annotated

from fastapi import APIRouter, File, Query
from pydantic import Field

from clipband.api.dependencies import AppServices, PathId, ReadConnection, Transaction
from clipband.catalogue import editing, importing
from clipband.catalogue.importing import ImportResult
from clipband.catalogue.options import parse_publication_time
from clipband.catalogue.parameters import MAX_PAGE_NUMBER, MAX_PAGE_SIZE
from clipband.catalogue.schemas import VideoStatus, VideoSummary
from clipband.curators.api.request_fields import RequestFields
from clipband.curators.api.video_form import UPLOAD_OPENAPI, PublicationTimeText, VideoUpload
from clipband.curators.uploads import receive_subtitles
from clipband.schemas import ApiModel
from clipband.video_host.video_id import parse_video_id

router = APIRouter(prefix="/videos", tags=["curator: videos"])


class VideoFilter(RequestFields):
    status: VideoStatus | None = None
    page: int = Field(default=1, ge=1, le=MAX_PAGE_NUMBER)


class VideoSchedule(ApiModel):
    published_at: PublicationTimeText


class VideoSummaryPage(ApiModel):
    items: list[VideoSummary]
    has_more: bool


@router.get("")
async def list_videos(
    query: Annotated[VideoFilter, Query()], connection: ReadConnection
) -> VideoSummaryPage:
    """Lists videos in any status, 100 a page. Drafts are waiting for subtitles."""
    videos = await editing.list_videos(
        connection, query.status, limit=MAX_PAGE_SIZE + 1, offset=(query.page - 1) * MAX_PAGE_SIZE
    )
    return VideoSummaryPage(items=videos[:MAX_PAGE_SIZE], has_more=len(videos) > MAX_PAGE_SIZE)


@router.post("", openapi_extra=UPLOAD_OPENAPI)
async def add_video(form: Annotated[VideoUpload, File()], services: AppServices) -> ImportResult:
    """Adds a video, completes a draft or updates a video. A repeated request changes nothing."""
    video_id = parse_video_id(form.video)
    options = form.build_options(services.settings.publication_time_zone)
    upload_directory = services.settings.upload_directory
    async with receive_subtitles(form.subtitles, video_id, upload_directory) as transcript:
        return await importing.add_video(services, video_id, transcript, options)


@router.post("/{id}/schedule")
async def schedule_video(
    video_id: PathId, schedule: VideoSchedule, connection: Transaction, services: AppServices
) -> VideoSummary:
    time_text, time_zone = schedule.published_at, services.settings.publication_time_zone
    published_at = parse_publication_time(time_text, time_zone) if time_text else None
    return await editing.schedule_video(connection, video_id, published_at)


@router.post("/{id}/withdraw")
async def withdraw_video(video_id: PathId, connection: Transaction) -> VideoSummary:
    """Hides a video from learners, or dismisses a draft."""
    return await editing.withdraw_video(connection, video_id)


@router.post("/{id}/restore")
async def restore_video(video_id: PathId, connection: Transaction) -> VideoSummary:
    return await editing.restore_video(connection, video_id)
