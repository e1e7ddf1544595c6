"""A video host that knows every video id, for development and tests."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from typing import Any

from clipband.errors import ServiceUnavailableError
from clipband.video_host.host import HostChannel, HostVideo
from dev.demo_catalogue import DEMO_CATALOGUE, build_thumbnail_url

DEFAULT_DURATION_SEC = 2 * 60 * 60
DEMO_LESSONS_BY_ID = {lesson.id: lesson for lesson in DEMO_CATALOGUE.lessons}


def build_default_video(video_id: str) -> HostVideo:
    lesson = DEMO_LESSONS_BY_ID.get(video_id)
    return HostVideo(
        id=video_id,
        title=lesson.title if lesson else f"Sample lesson {video_id}",
        duration_sec=lesson.duration_sec if lesson else DEFAULT_DURATION_SEC,
        thumbnail_url=build_thumbnail_url(lesson.id if lesson else "default"),
        channel_title=lesson.channel_title if lesson else "Sample Channel",
        made_for_kids=lesson is not None and "kids" in (lesson.topics or []),
        restriction=None,
    )


class FakeVideoHost:
    def __init__(self) -> None:
        self.is_failing = False
        # Requests fail once this reaches 0. None is an unlimited quota.
        self.remaining_quota: int | None = None
        self.requested_batches: list[list[str]] = []
        self._overrides: dict[str, HostVideo] = {}
        self._removed_ids: set[str] = set()
        self._channels: dict[str, HostChannel] = {}
        self._uploads: dict[str, list[tuple[datetime, str]]] = {}

    def set_video(self, video_id: str, **fields: Any) -> HostVideo:  # noqa: ANN401
        """Override fields of a video's default record, and undo its removal."""
        self._removed_ids.discard(video_id)
        self._overrides[video_id] = replace(build_default_video(video_id), **fields)
        return self._overrides[video_id]

    def remove_video(self, video_id: str) -> None:
        self._removed_ids.add(video_id)

    def add_channel(self, handle: str, title: str = "Sample Channel") -> HostChannel:
        id_suffix = handle.removeprefix("@").ljust(22, "0")[:22]
        channel = HostChannel(f"UC{id_suffix}", title, uploads_playlist_id=f"UU{id_suffix}")
        self._channels[handle] = self._channels[channel.id] = channel
        return channel

    def add_upload(self, channel: HostChannel, video_id: str, published_at: datetime) -> None:
        self._uploads.setdefault(channel.uploads_playlist_id, []).append((published_at, video_id))

    async def fetch_videos(self, video_ids: Sequence[str]) -> dict[str, HostVideo]:
        self._start_request()
        self.requested_batches.append(list(video_ids))
        return {
            video_id: self._overrides.get(video_id) or build_default_video(video_id)
            for video_id in video_ids
            if video_id not in self._removed_ids
        }

    async def fetch_channel(self, handle_or_id: str) -> HostChannel | None:
        self._start_request()
        return self._channels.get(handle_or_id)

    async def fetch_upload_ids(self, uploads_playlist_id: str, since: datetime) -> list[str]:
        self._start_request()
        uploads = sorted(self._uploads.get(uploads_playlist_id, []), reverse=True)
        return [video_id for published_at, video_id in uploads if published_at > since]

    def _start_request(self) -> None:
        if self.is_failing:
            raise ServiceUnavailableError("the video host is unavailable")
        if self.remaining_quota == 0:
            raise ServiceUnavailableError("the video host's daily quota is exhausted")
        if self.remaining_quota is not None:
            self.remaining_quota -= 1
