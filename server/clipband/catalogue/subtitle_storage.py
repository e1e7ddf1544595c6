from collections.abc import Sequence

from sqlalchemy import Integer, Text, bindparam, delete, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.models import SubtitleLineRecord
from clipband.errors import InvalidInputError
from clipband.subtitles.schemas import TimedLine

# The host rounds durations to seconds, and automatic captions outlast the last word.
END_TOLERANCE_MS = 5_000

SELECT_LINES = (
    select(
        SubtitleLineRecord.index,
        SubtitleLineRecord.start_ms,
        SubtitleLineRecord.end_ms,
        SubtitleLineRecord.text,
    )
    .where(SubtitleLineRecord.video_id == bindparam("video_id"))
    .order_by(SubtitleLineRecord.index)
)

# One statement with an array per column is several times faster than a statement per line.
INSERT_LINES = insert(SubtitleLineRecord).from_select(
    ["video_id", "index", "start_ms", "end_ms", "text"],
    select(
        bindparam("id", type_=Text),
        func.unnest(bindparam("indexes", type_=ARRAY(Integer))),
        func.unnest(bindparam("start_times_ms", type_=ARRAY(Integer))),
        func.unnest(bindparam("end_times_ms", type_=ARRAY(Integer))),
        func.unnest(bindparam("texts", type_=ARRAY(Text))),
    ),
)


def format_duration(duration_ms: int) -> str:
    minutes, seconds = divmod(duration_ms // 1000, 60)
    return f"{minutes // 60}:{minutes % 60:02}:{seconds:02}"


def check_lines_fit_video(lines: Sequence[TimedLine], duration_sec: int) -> None:
    duration_ms = duration_sec * 1000
    last_line = lines[-1]
    if last_line.start_ms >= duration_ms or last_line.end_ms > duration_ms + END_TOLERANCE_MS:
        raise InvalidInputError(
            "the subtitles run past the video's end: the last line ends at "
            f"{format_duration(last_line.end_ms)}, and the video at {format_duration(duration_ms)}"
        )


async def load_lines(connection: AsyncConnection, video_id: str) -> list[TimedLine]:
    rows = await connection.execute(SELECT_LINES, {"video_id": video_id})
    return [TimedLine.model_validate(row) for row in rows]


async def save_lines(
    connection: AsyncConnection, video_id: str, lines: Sequence[TimedLine]
) -> None:
    await connection.execute(
        delete(SubtitleLineRecord).where(SubtitleLineRecord.video_id == video_id)
    )
    await connection.execute(
        INSERT_LINES,
        {
            "id": video_id,
            "indexes": [line.index for line in lines],
            "start_times_ms": [line.start_ms for line in lines],
            "end_times_ms": [line.end_ms for line in lines],
            "texts": [line.text for line in lines],
        },
    )
