"""`VideoHost` on the YouTube Data API v3. Each request costs one quota unit."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime

import httpx
from pydantic import ValidationError

from clipband.errors import ServiceUnavailableError
from clipband.settings import Settings
from clipband.video_host.host import HostChannel, HostVideo
from clipband.video_host.youtube_resources import (
    ChannelResource,
    ErrorResponse,
    ListResponse,
    PlaylistItemResource,
    Resource,
    VideoResource,
)

MAX_BATCH_SIZE = 50
# This bounds the quota that one channel can use in one refresh.
MAX_UPLOAD_PAGE_COUNT = 20
REQUEST_TIMEOUT_SECONDS = 15
CHANNEL_ID_LENGTH = 24

ADVICE_BY_REASON = {
    "quotaExceeded": "the daily quota is used up, and resets at midnight Pacific Time",
    "accessNotConfigured": "enable the YouTube Data API v3 for the project of YOUTUBE_API_KEY",
    "badRequest": "check YOUTUBE_API_KEY",
    "keyInvalid": "check YOUTUBE_API_KEY",
    "forbidden": "check the restrictions of YOUTUBE_API_KEY",
}


class YouTubeResponseError(ServiceUnavailableError):
    """Reports the status and the reason code only, because the host's text can quote the key."""

    def __init__(self, response: httpx.Response) -> None:
        self.reason = response.reason_phrase
        with suppress(ValidationError):
            self.reason = ErrorResponse.model_validate_json(response.content).reason
        advice = ADVICE_BY_REASON.get(self.reason, "try again later")
        super().__init__(f"YouTube answered {response.status_code} ({self.reason}): {advice}")


def build_host_video(video: VideoResource) -> HostVideo:
    return HostVideo(
        id=video.id,
        title=video.title,
        duration_sec=round(video.details.duration.total_seconds()),
        thumbnail_url=video.thumbnail_url,
        channel_title=video.channel_title,
        made_for_kids=video.made_for_kids,
        restriction=video.get_restriction(),
    )


class YouTubeVideoHost:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def fetch_videos(self, video_ids: Sequence[str]) -> dict[str, HostVideo]:
        host_videos = {}
        for start in range(0, len(video_ids), MAX_BATCH_SIZE):
            batch = video_ids[start : start + MAX_BATCH_SIZE]
            parameters = {"part": "snippet,contentDetails,status", "id": ",".join(batch)}
            response = await self._fetch_list("videos", parameters, ListResponse[VideoResource])
            # Callers hide every video that is absent from the result.
            if len(response.items) < response.total_results or response.next_page_token:
                raise ServiceUnavailableError("YouTube's videos response is incomplete")
            host_videos.update({video.id: build_host_video(video) for video in response.items})
        return host_videos

    async def fetch_channel(self, handle_or_id: str) -> HostChannel | None:
        is_id = handle_or_id.startswith("UC") and len(handle_or_id) == CHANNEL_ID_LENGTH
        parameters = {
            "part": "snippet,contentDetails",
            "id" if is_id else "forHandle": handle_or_id,
        }
        response = await self._fetch_list("channels", parameters, ListResponse[ChannelResource])
        return HostChannel(**response.items[0].model_dump()) if response.items else None

    async def fetch_upload_ids(self, uploads_playlist_id: str, since: datetime) -> list[str]:
        video_ids = []
        parameters = {
            "part": "contentDetails",
            "playlistId": uploads_playlist_id,
            "maxResults": str(MAX_BATCH_SIZE),
        }
        for _ in range(MAX_UPLOAD_PAGE_COUNT):
            try:
                page = await self._fetch_list(
                    "playlistItems", parameters, ListResponse[PlaylistItemResource]
                )
            except YouTubeResponseError as error:
                # A channel without public videos has no uploads playlist.
                if error.reason == "playlistNotFound":
                    break
                raise
            times = {item.video_id: item.published_at for item in page.items if item.published_at}
            new_ids = [video_id for video_id, time in times.items() if time > since]
            video_ids.extend(new_ids)
            if len(new_ids) < len(times) or page.next_page_token is None:
                break
            parameters["pageToken"] = page.next_page_token
        return video_ids

    async def _fetch_list(
        self, path: str, parameters: dict[str, str], response_type: type[ListResponse[Resource]]
    ) -> ListResponse[Resource]:
        api_key = self._settings.youtube_api_key
        if api_key is None:
            raise ServiceUnavailableError("set YOUTUBE_API_KEY to a YouTube Data API v3 key")
        try:
            response = await self._http_client.get(
                f"{self._settings.youtube_api_url.rstrip('/')}/{path}",
                params=parameters,
                # A header keeps the key out of the URL, which httpx and proxies log.
                headers={b"X-Goog-Api-Key": api_key.get_secret_value().strip().encode()},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            # The cause is dropped because a protocol error quotes the offending header.
            raise ServiceUnavailableError(
                f"cannot reach YouTube ({type(error).__name__}); try again later"
            ) from None
        if not response.is_success:
            raise YouTubeResponseError(response)
        try:
            return response_type.model_validate_json(response.content)
        except ValidationError as error:
            raise ServiceUnavailableError(f"YouTube's {path} response is malformed") from error
