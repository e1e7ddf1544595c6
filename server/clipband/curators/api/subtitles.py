from fastapi import APIRouter, UploadFile
from pydantic import Field

from clipband.api.dependencies import AppServices, PathId, Transaction
from clipband.catalogue import editing
from clipband.catalogue.schemas import VideoSummary
from clipband.catalogue.subtitle_storage import load_lines
from clipband.curators.uploads import receive_subtitles
from clipband.schemas import ApiModel
from clipband.subtitles.schemas import TimedLine

MAX_OFFSET_MS = 24 * 60 * 60 * 1000

router = APIRouter(prefix="/videos/{id}/subtitles", tags=["curator: subtitles"])


class TimedLineList(ApiModel):
    items: list[TimedLine]


class SubtitleReplacement(ApiModel):
    video: VideoSummary
    warnings: list[str]


class SubtitleShift(ApiModel):
    offset_ms: int = Field(ge=-MAX_OFFSET_MS, le=MAX_OFFSET_MS, examples=[-500])


@router.get("")
async def review_subtitles(video_id: PathId, connection: Transaction) -> TimedLineList:
    """Lists the lines of a video, published or not."""
    await editing.get_imported_video(connection, video_id)
    return TimedLineList(items=await load_lines(connection, video_id))


@router.put("")
async def replace_subtitles(
    video_id: PathId, subtitles: UploadFile, services: AppServices
) -> SubtitleReplacement:
    """Replaces the lines and rebuilds the word list, keeping its corrections."""
    async with (
        receive_subtitles(subtitles, video_id, services.settings.upload_directory) as transcript,
        services.database.begin() as connection,
    ):
        video = await editing.replace_subtitles(connection, video_id, transcript)
    return SubtitleReplacement(video=video, warnings=transcript.warnings)


@router.post("/shift")
async def shift_subtitles(
    video_id: PathId, shift: SubtitleShift, connection: Transaction
) -> VideoSummary:
    """Moves every line later by `offsetMs`, or earlier if it is negative."""
    return await editing.shift_subtitles(connection, video_id, shift.offset_ms)
