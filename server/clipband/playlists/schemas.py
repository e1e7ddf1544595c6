from typing import Annotated

from pydantic import StringConstraints

from clipband.catalogue.schemas import Video
from clipband.schemas import ApiModel, StorableText

PlaylistTitle = Annotated[StorableText, StringConstraints(min_length=1, max_length=100)]


class Playlist(ApiModel):
    id: str
    title: str
    video_ids: list[str]


class PlaylistDetail(Playlist):
    videos: list[Video]


class PlaylistList(ApiModel):
    items: list[Playlist]
