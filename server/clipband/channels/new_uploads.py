from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from clipband.catalogue.importing import create_drafts
from clipband.channels.following import require_host_channel
from clipband.channels.models import FollowedChannelRecord
from clipband.channels.schemas import FollowedChannel
from clipband.services import Services

# A premiere or live stream is listed before it can be played, so consecutive checks overlap.
LOOKBACK = timedelta(days=7)


async def draft_new_uploads(services: Services, channel: FollowedChannel) -> None:
    """Store the channel's recent playable uploads as drafts, and refresh its title."""
    started_at = datetime.now(UTC)
    host_channel = await require_host_channel(services, channel.id)
    since = (channel.checked_at or channel.followed_at) - LOOKBACK
    upload_ids = await services.video_host.fetch_upload_ids(host_channel.uploads_playlist_id, since)
    uploads = await services.video_host.fetch_videos(upload_ids)
    playable_uploads = [video for video in uploads.values() if video.restriction is None]
    async with services.database.begin() as connection:
        await create_drafts(connection, playable_uploads)
        await connection.execute(
            update(FollowedChannelRecord)
            .filter_by(id=channel.id)
            .values(title=host_channel.title, checked_at=started_at)
        )
