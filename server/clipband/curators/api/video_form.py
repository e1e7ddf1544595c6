"""The multipart form that adds a video, and how the docs page presents it."""

from typing import Any

from fastapi import UploadFile
from pydantic import ConfigDict, Field

from clipband.catalogue.options import VideoOptions
from clipband.curators.api.request_fields import RequestFields
from clipband.schemas import StorableText

# Without `explode`, the docs page joins a list's items with commas into one field.
LIST_ENCODING = {name: {"explode": True} for name in ("skills", "topics", "playlists")}
UPLOAD_OPENAPI = {"requestBody": {"content": {"multipart/form-data": {"encoding": LIST_ENCODING}}}}


def add_empty_examples(schema: dict[str, Any]) -> None:
    """Without an example, the docs page fills these fields in and submits a band of 4."""
    for name in ("bandMin", "bandMax", "publishedAt"):
        schema["properties"][name]["examples"] = [""]


class VideoSource(RequestFields):
    video: StorableText = Field(max_length=2000, description="A YouTube video URL or id.")
    subtitles: UploadFile = Field(description="An SRT, WebVTT or SBV file of up to 5 MB.")


class VideoUpload(VideoOptions, VideoSource):
    model_config = ConfigDict(json_schema_extra=add_empty_examples)
