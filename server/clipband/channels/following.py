from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.host_metadata import MAX_METADATA_AGE
from clipband.channels.channel_reference import parse_channel_reference
from clipband.channels.models import FollowedChannelRecord
from clipband.channels.schemas import FollowedChannel
from clipband.errors import NotFoundError
from clipband.services import Services
from clipband.video_host.host import HostChannel


async def require_host_channel(services: Services, handle_or_id: str) -> HostChannel:
    channel = await services.video_host.fetch_channel(handle_or_id)
    if channel is None:
        raise NotFoundError(f"the video host has no channel {handle_or_id}")
    return channel


async def list_followed_channels(connection: AsyncConnection) -> list[FollowedChannel]:
    query = select(FollowedChannelRecord).order_by(FollowedChannelRecord.title)
    return [FollowedChannel.model_validate(row) for row in await connection.execute(query)]


async def follow_channel(services: Services, reference: str) -> FollowedChannel:
    channel = await require_host_channel(services, parse_channel_reference(reference))
    async with services.database.begin() as connection:
        result = await connection.execute(
            insert(FollowedChannelRecord)
            .values(id=channel.id, title=channel.title, followed_at=func.now())
            .on_conflict_do_update(index_elements=["id"], set_={"title": channel.title})
            .returning(FollowedChannelRecord)
        )
        return FollowedChannel.model_validate(result.one())


async def unfollow_channel(services: Services, reference: str) -> FollowedChannel:
    """The channel's videos and drafts stay. An id needs no request to the host."""
    channel_id = parse_channel_reference(reference)
    if channel_id.startswith("@"):
        channel_id = (await require_host_channel(services, channel_id)).id
    async with services.database.begin() as connection:
        result = await connection.execute(
            delete(FollowedChannelRecord).filter_by(id=channel_id).returning(FollowedChannelRecord)
        )
        row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"channel {channel_id} is not followed")
    return FollowedChannel.model_validate(row)


async def expire_stale_titles(connection: AsyncConnection) -> None:
    """The host's limit on unrefreshed metadata also covers channel titles."""
    refreshed_at = func.coalesce(
        FollowedChannelRecord.checked_at, FollowedChannelRecord.followed_at
    )
    await connection.execute(
        update(FollowedChannelRecord)
        .where(refreshed_at < func.now() - MAX_METADATA_AGE)
        .values(title=FollowedChannelRecord.id)
    )
