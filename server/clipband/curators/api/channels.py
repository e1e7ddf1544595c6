from fastapi import APIRouter, status
from pydantic import Field

from clipband.api.dependencies import AppServices, PathId, ReadConnection
from clipband.channels import following
from clipband.channels.schemas import FollowedChannel
from clipband.schemas import ApiModel, StorableText

router = APIRouter(prefix="/channels", tags=["curator: channels"])


class ChannelInput(ApiModel):
    channel: StorableText = Field(max_length=2000, description="An @handle, channel id or URL.")


class FollowedChannelList(ApiModel):
    items: list[FollowedChannel]


@router.get("")
async def list_followed_channels(connection: ReadConnection) -> FollowedChannelList:
    return FollowedChannelList(items=await following.list_followed_channels(connection))


@router.post("")
async def follow_channel(channel_input: ChannelInput, services: AppServices) -> FollowedChannel:
    """The daily refresh turns the channel's uploads into drafts, starting 7 days back."""
    return await following.follow_channel(services, channel_input.channel)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def unfollow_channel(channel_id: PathId, services: AppServices) -> None:
    await following.unfollow_channel(services, channel_id)
