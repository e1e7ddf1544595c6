"""The multipart form that adds a video, and how the docs page presents it."""

from typing import Annotated, Any

from fastapi import UploadFile
from pydantic import ConfigDict, Field, field_validator

from clipband.catalogue.options import VideoOptions, parse_publication_time, split_comma_separated
from clipband.curators.api.request_fields import RequestFields
from clipband.schemas import StorableText

# Without `explode`, the docs page joins a list's items with commas into one field.
LIST_ENCODING = {name: {"explode": True} for name in ("skills", "topics", "playlists")}
UPLOAD_OPENAPI = {"requestBody": {"content": {"multipart/form-data": {"encoding": LIST_ENCODING}}}}

PublicationTimeText = Annotated[
    StorableText | None,
    Field(
        min_length=1,
        description="A date or time, such as 2030-03-01 or 2030-03-01T08:00. Without an offset, "
        "it is in the server's publication time zone. Without a value, it is now.",
    ),
]


def set_empty_initial_values(schema: dict[str, Any]) -> None:
    """Otherwise the docs page fills these fields in and submits a band of 4."""
    for name in ("bandMin", "bandMax", "publishedAt"):
        schema["properties"][name]["examples"] = [""]
    for name in ("skills", "topics"):
        list_schema, _ = schema["properties"][name].pop("anyOf")
        schema["properties"][name].update(list_schema, default=[])


class VideoSource(RequestFields):
    video: StorableText = Field(max_length=2000, description="A YouTube video URL or id.")
    subtitles: UploadFile = Field(description="An SRT, WebVTT or SBV file of up to 5 MB.")


class VideoUpload(VideoOptions, VideoSource):
    """An empty field keeps the value of a video that is already stored."""

    # A misspelt `publishedAt` must not publish the video now.
    model_config = ConfigDict(extra="forbid", json_schema_extra=set_empty_initial_values)

    # It stays text until `build_options` knows the time zone.
    published_at: PublicationTimeText = None  # type: ignore[assignment]

    @field_validator("skills", "topics", mode="before")
    @classmethod
    def split_list_values(cls, values: list[object] | None) -> list[str] | None:
        return split_comma_separated(values)

    def build_options(self, time_zone: str) -> VideoOptions:
        published_at = self.published_at and parse_publication_time(self.published_at, time_zone)
        return VideoOptions.model_validate({**dict(self), "published_at": published_at})
