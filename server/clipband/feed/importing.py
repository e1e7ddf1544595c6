"""Imports a feed's rows, each in its own transaction."""

from collections.abc import AsyncIterator
from dataclasses import dataclass

from clipband.catalogue.importing import ImportResult, import_video, require_playable_video
from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.feed.reader import Feed, FeedEntry, RejectedRow
from clipband.services import Services
from clipband.subtitles.reader import read_subtitle_file
from clipband.video_host.host import HostVideo


@dataclass(frozen=True)
class ImportedRow:
    row_number: int
    result: ImportResult


async def import_entry(
    services: Services, entry: FeedEntry, host_video: HostVideo | None, is_dry_run: bool
) -> ImportedRow | RejectedRow:
    try:
        playable_video = require_playable_video(entry.video_id, host_video)
        transcript = read_subtitle_file(entry.subtitle_path)
        async with services.database.begin() as connection:
            result = await import_video(connection, playable_video, transcript, entry.options)
            # A dry run does the real import and undoes it, so it reports the same outcome.
            if is_dry_run:
                await connection.rollback()
    except (InvalidInputError, InputTooLargeError) as error:
        return RejectedRow(entry.row_number, str(error))
    return ImportedRow(entry.row_number, result)


async def import_feed(
    services: Services, feed: Feed, is_dry_run: bool
) -> AsyncIterator[ImportedRow | RejectedRow]:
    """Yield each row's result in order. A host failure is raised before any row is imported."""
    video_ids = [row.video_id for row in feed.rows if isinstance(row, FeedEntry)]
    host_videos = await services.video_host.fetch_videos(video_ids)
    for row in feed.rows:
        if isinstance(row, RejectedRow):
            yield row
        else:
            yield await import_entry(services, row, host_videos.get(row.video_id), is_dry_run)
