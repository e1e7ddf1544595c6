"""Imports a feed's rows, each in its own transaction."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator, Iterator
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from dataclasses import dataclass

from clipband.catalogue.importing import ImportResult, import_video, require_playable_video
from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.feed.reader import Feed, FeedEntry, RejectedRow
from clipband.services import Services
from clipband.subtitles.reader import Transcript, read_subtitle_file
from clipband.video_host.host import HostVideo


@dataclass(frozen=True)
class ImportedRow:
    row_number: int
    result: ImportResult


def prefetch_transcripts(
    executor: Executor, entries: list[FeedEntry]
) -> Iterator[Future[Transcript]]:
    """Read one file ahead of the consumer, which spends part of each row waiting for PostgreSQL."""
    pending_reads = deque[Future[Transcript]]()
    for entry in entries:
        pending_reads.append(executor.submit(read_subtitle_file, entry.subtitle_path))
        if len(pending_reads) > 1:
            yield pending_reads.popleft()
    yield from pending_reads


async def import_entry(
    services: Services,
    entry: FeedEntry,
    host_video: HostVideo | None,
    pending_read: Future[Transcript],
    is_dry_run: bool,
) -> ImportedRow | RejectedRow:
    try:
        playable_video = require_playable_video(entry.video_id, host_video)
        transcript = await asyncio.wrap_future(pending_read)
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
    entries = [row for row in feed.rows if isinstance(row, FeedEntry)]
    host_videos = await services.video_host.fetch_videos([entry.video_id for entry in entries])
    with ThreadPoolExecutor(max_workers=1) as executor:
        pending_reads = prefetch_transcripts(executor, entries)
        for row in feed.rows:
            if isinstance(row, RejectedRow):
                yield row
            else:
                host_video = host_videos.get(row.video_id)
                yield await import_entry(services, row, host_video, next(pending_reads), is_dry_run)
