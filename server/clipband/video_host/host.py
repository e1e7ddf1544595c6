from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class PlaybackRestriction(StrEnum):
    NOT_EMBEDDABLE = "not embeddable"
    PRIVATE = "private"
    LIVE = "live"
    AGE_RESTRICTED = "age-restricted"


@dataclass(frozen=True)
class HostVideo:
    id: str
    title: str
    duration_sec: int
    thumbnail_url: str
    channel_title: str
    made_for_kids: bool
    restriction: PlaybackRestriction | None


@dataclass(frozen=True)
class HostChannel:
    id: str
    title: str
    uploads_playlist_id: str


class VideoHost(Protocol):
    """Reads the host's metadata. Every failure is a `ServiceUnavailableError`."""

    async def fetch_videos(self, video_ids: Sequence[str]) -> dict[str, HostVideo]:
        """Return videos by id. Deleted and private videos are absent from the result."""

    async def fetch_channel(self, handle_or_id: str) -> HostChannel | None: ...

    async def fetch_upload_ids(self, uploads_playlist_id: str, since: datetime) -> list[str]:
        """Return the ids of the videos published after `since`, newest first."""
