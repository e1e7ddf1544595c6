from clipband.schemas import ApiModel


class TimedLine(ApiModel):
    index: int
    start_ms: int
    end_ms: int
    text: str


class SubtitleLine(TimedLine):
    video_id: str


class SubtitleLineList(ApiModel):
    items: list[SubtitleLine]
