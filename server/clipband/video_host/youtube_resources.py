"""The parts of YouTube Data API v3 responses that Clipband reads."""

import re
from datetime import timedelta
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AliasChoices, AliasPath, AwareDatetime, BaseModel, Field

from clipband.video_host.host import PlaybackRestriction

Resource = TypeVar("Resource")

# PostgreSQL cannot store NUL, and other control characters would act on the curator's terminal.
HostText = Annotated[str, AfterValidator(lambda text: re.sub(r"[\x00-\x1f\x7f-\x9f]+", " ", text))]


class ListResponse(BaseModel, Generic[Resource]):
    items: list[Resource] = Field(default=[])
    total_results: int = Field(validation_alias=AliasPath("pageInfo", "totalResults"))
    next_page_token: str | None = Field(default=None, validation_alias="nextPageToken")


class ErrorResponse(BaseModel):
    reason: str = Field(validation_alias=AliasPath("error", "errors", 0, "reason"))


class VideoDetails(BaseModel):
    # Live streams and premieres can have no duration.
    duration: timedelta = timedelta()
    rating: str | None = Field(
        default=None, validation_alias=AliasPath("contentRating", "ytRating")
    )
    allowed_regions: list[str] | None = Field(
        default=None, validation_alias=AliasPath("regionRestriction", "allowed")
    )


class VideoResource(BaseModel):
    id: str
    title: HostText = Field(validation_alias=AliasPath("snippet", "title"))
    channel_title: HostText = Field(validation_alias=AliasPath("snippet", "channelTitle"))
    thumbnail_url: str = Field(
        validation_alias=AliasChoices(
            AliasPath("snippet", "thumbnails", "high", "url"),
            AliasPath("snippet", "thumbnails", "default", "url"),
        )
    )
    broadcast_state: str = Field(validation_alias=AliasPath("snippet", "liveBroadcastContent"))
    details: VideoDetails = Field(validation_alias="contentDetails")
    embeddable: bool = Field(validation_alias=AliasPath("status", "embeddable"))
    privacy_status: str = Field(validation_alias=AliasPath("status", "privacyStatus"))
    upload_status: str = Field(validation_alias=AliasPath("status", "uploadStatus"))
    made_for_kids: bool = Field(default=False, validation_alias=AliasPath("status", "madeForKids"))

    def get_restriction(self) -> PlaybackRestriction | None:
        if self.privacy_status == "private":
            return PlaybackRestriction.PRIVATE
        if self.broadcast_state != "none":
            return PlaybackRestriction.LIVE
        if self.details.rating == "ytAgeRestricted":
            return PlaybackRestriction.AGE_RESTRICTED
        has_failed_upload = self.upload_status in ("deleted", "failed", "rejected")
        is_blocked_everywhere = self.details.allowed_regions == []
        if not self.embeddable or has_failed_upload or is_blocked_everywhere:
            return PlaybackRestriction.NOT_EMBEDDABLE
        return None


class ChannelResource(BaseModel):
    id: str
    title: HostText = Field(validation_alias=AliasPath("snippet", "title"))
    uploads_playlist_id: str = Field(
        validation_alias=AliasPath("contentDetails", "relatedPlaylists", "uploads")
    )


class PlaylistItemResource(BaseModel):
    video_id: str = Field(validation_alias=AliasPath("contentDetails", "videoId"))
    # The placeholder of a private or deleted video has no publication time.
    published_at: AwareDatetime | None = Field(
        default=None, validation_alias=AliasPath("contentDetails", "videoPublishedAt")
    )
