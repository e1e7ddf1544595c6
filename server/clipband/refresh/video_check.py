"""Rechecks the stored videos against the host.

The host reports a removed video only by omitting it, which a partial reply also does. An omission
therefore hides a video only after a separate request has confirmed it.
"""

from dataclasses import dataclass, field

from sqlalchemy import select

from clipband.catalogue.host_metadata import apply_host_videos
from clipband.catalogue.models import VideoRecord
from clipband.errors import ServiceUnavailableError
from clipband.services import Services

# A request for up to 50 videos costs 1 of the 10,000 daily quota units. Half stays for curators.
BATCH_SIZE = 50
MAX_VIDEOS_PER_RUN = 5_000 * BATCH_SIZE
# One unreadable reply must not block the batches after it, but an outage must end the run.
MAX_CONSECUTIVE_FAILURES = 3
MIN_MASS_REMOVAL_COUNT = 3


@dataclass
class VideoCheck:
    checked_ids: list[str] = field(default_factory=list)
    omitted_ids: list[str] = field(default_factory=list)
    failures: set[str] = field(default_factory=set)


def split_into_batches(video_ids: list[str]) -> list[list[str]]:
    return [video_ids[start : start + BATCH_SIZE] for start in range(0, len(video_ids), BATCH_SIZE)]


def is_mass_removal(omitted_count: int, requested_count: int) -> bool:
    return omitted_count >= MIN_MASS_REMOVAL_COUNT and omitted_count > requested_count / 2


async def load_availability(services: Services) -> dict[str, bool]:
    """Map ids to availability, stalest first, so that a run resumes an interrupted one."""
    async with services.database.connect() as connection:
        rows = await connection.execute(
            select(VideoRecord.id, VideoRecord.unavailable_reason)
            .order_by(VideoRecord.metadata_refreshed_at.nulls_first(), VideoRecord.id)
            .limit(MAX_VIDEOS_PER_RUN)
        )
        return {row.id: row.unavailable_reason is None for row in rows}


async def refresh_batch(services: Services, video_ids: list[str]) -> list[str]:
    """Store the records that the host returns, and return the ids that it omits."""
    host_videos = await services.video_host.fetch_videos(video_ids)
    async with services.database.begin() as connection:
        await apply_host_videos(connection, list(host_videos), host_videos)
    return [video_id for video_id in video_ids if video_id not in host_videos]


async def refresh_all_batches(services: Services, video_ids: list[str]) -> VideoCheck:
    check = VideoCheck()
    consecutive_failure_count = 0
    for batch in split_into_batches(video_ids):
        try:
            check.omitted_ids += await refresh_batch(services, batch)
        except ServiceUnavailableError as error:
            check.failures.add(f"Some videos were not checked: {error}")
            consecutive_failure_count += 1
            if consecutive_failure_count == MAX_CONSECUTIVE_FAILURES:
                break
        else:
            check.checked_ids += batch
            consecutive_failure_count = 0
    return check


async def hide_confirmed_removals(services: Services, omitted_ids: list[str]) -> None:
    """A reply that returns any of `omitted_ids` may be partial too, so it confirms nothing."""
    remaining_ids = await refresh_batch(services, omitted_ids)
    if remaining_ids == omitted_ids:
        async with services.database.begin() as connection:
            await apply_host_videos(connection, omitted_ids, {})
    elif remaining_ids:
        await hide_confirmed_removals(services, remaining_ids)


async def recheck_videos(services: Services) -> VideoCheck:
    is_available = await load_availability(services)
    check = await refresh_all_batches(services, list(is_available))
    newly_omitted_ids = [video_id for video_id in check.omitted_ids if is_available[video_id]]
    available_count = sum(is_available[video_id] for video_id in check.checked_ids)
    if is_mass_removal(len(newly_omitted_ids), available_count):
        check.failures.add(
            f"The host omitted {len(newly_omitted_ids)} of {available_count} videos, which "
            "suggests a fault on its side, so none of them was hidden."
        )
        return check
    try:
        for batch in split_into_batches(newly_omitted_ids):
            await hide_confirmed_removals(services, batch)
    except ServiceUnavailableError as error:
        check.failures.add(f"Some removals were not confirmed: {error}")
    return check
