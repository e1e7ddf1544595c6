"""Reads the demo lessons in demo_lessons/."""

import os
import tomllib
from pathlib import Path

from pydantic import BaseModel

from clipband.catalogue.options import VideoOptions

DEMO_DIRECTORY = Path(__file__).parent / "demo_lessons"
THUMBNAIL_DIRECTORY = DEMO_DIRECTORY / "thumbnails"


class DemoLesson(VideoOptions):
    id: str
    title: str
    channel_title: str
    duration_sec: int
    age_days: int

    @property
    def subtitle_path(self) -> Path:
        return DEMO_DIRECTORY / "subtitles" / f"{self.id}.srt"


class DemoPlaylist(BaseModel):
    title: str
    video_ids: list[str]


class DemoCatalogue(BaseModel):
    lessons: list[DemoLesson]
    playlists: list[DemoPlaylist]


DEMO_CATALOGUE = DemoCatalogue.model_validate(
    tomllib.loads((DEMO_DIRECTORY / "catalogue.toml").read_text(encoding="utf-8"))
)


def build_thumbnail_url(name: str) -> str:
    api_url = os.environ.get("DEV_API_URL") or "http://localhost:8000"
    return f"{api_url.rstrip('/')}/thumbnails/{name}.jpg"
