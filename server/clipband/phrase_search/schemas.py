from clipband.catalogue.schemas import Video
from clipband.schemas import ApiModel
from clipband.subtitles.schemas import SubtitleLine


class LineMatch(ApiModel):
    video: Video
    line: SubtitleLine


class LineMatchList(ApiModel):
    items: list[LineMatch]
    has_more: bool
