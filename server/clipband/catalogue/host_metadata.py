"""Keeps the stored copy of the host's metadata current, within the host's terms."""

from collections.abc import Mapping, Sequence
from datetime import timedelta

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.catalogue.changes import lock_catalogue, mark_videos_changed
from clipband.catalogue.models import VideoRecord, has_id_in
from clipband.catalogue.records import update_matching_videos
from clipband.catalogue.schemas import VideoSummary
from clipband.video_host.host import HostVideo

# YouTube's developer policies (III.E.4.d) require stored metadata to be refreshed or deleted.
MAX_METADATA_AGE = timedelta(days=30)
REMOVED_REASON = "private or deleted"
EXPIRED_REASON = "not refreshed for 30 days"
ERASED_METADATA = {
    "title": "Unavailable video",
    "channel_title": "",
    "duration_sec": 0,
    "thumbnail_url": "",
    "metadata_refreshed_at": None,
}


def build_host_values(host_video: HostVideo | None) -> dict[str, object]:
    if host_video is None:
        return {"unavailable_reason": REMOVED_REASON}
    return {
        "title": host_video.title,
        "channel_title": host_video.channel_title,
        "duration_sec": host_video.duration_sec,
        "thumbnail_url": host_video.thumbnail_url,
        "made_for_kids": host_video.made_for_kids,
        "unavailable_reason": host_video.restriction,
    }


async def apply_host_videos(
    connection: AsyncConnection, requested_ids: Sequence[str], host_videos: Mapping[str, HostVideo]
) -> None:
    """Apply a successful `fetch_videos` reply, in which a missing id means a removed video.

    Videos whose metadata is unchanged keep their `updated_at`.
    """
    await lock_catalogue(connection)
    stored_rows = await connection.execute(select(VideoRecord).where(has_id_in(requested_ids)))
    changed_ids = []
    for stored in stored_rows.mappings():
        values = build_host_values(host_videos.get(stored["id"]))
        if any(stored[name] != value for name, value in values.items()):
            await connection.execute(
                update(VideoRecord).where(VideoRecord.id == stored["id"]).values(values)
            )
            changed_ids.append(stored["id"])
    await connection.execute(
        update(VideoRecord).where(has_id_in(host_videos)).values(metadata_refreshed_at=func.now())
    )
    if changed_ids:
        await mark_videos_changed(connection, changed_ids)


async def expire_stale_metadata(connection: AsyncConnection) -> list[VideoSummary]:
    """Erase metadata older than `MAX_METADATA_AGE`. Its videos are hidden until a refresh."""
    return await update_matching_videos(
        connection,
        VideoRecord.metadata_refreshed_at < func.now() - MAX_METADATA_AGE,
        {
            **ERASED_METADATA,
            "unavailable_reason": func.coalesce(VideoRecord.unavailable_reason, EXPIRED_REASON),
        },
    )
