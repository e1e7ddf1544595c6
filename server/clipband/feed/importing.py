"""Imports a feed's rows, each in its own transaction."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator, Iterator
from concurrent.futures import Executor, Future
from dataclasses import dataclass

from clipband.catalogue.importing import ImportResult, import_video, require_playable_video
from clipband.dictionary.storage import DictionaryCache
from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.feed.reader import Feed, FeedEntry, RejectedRow
from clipband.process_pool import create_process_pool
from clipband.services import Services
from clipband.subtitles.reader import Transcript, read_subtitle_file


@dataclass(frozen=True)
class ImportedRow:
    row_number: int
    result: ImportResult


def prefetch_transcripts(
    executor: Executor, entries: list[FeedEntry]
) -> Iterator[Future[Transcript]]:
    """Parse each file while the previous row is imported. One file ahead bounds the memory."""
    pending_reads = deque[Future[Transcript]]()
    for entry in entries:
        pending_reads.append(executor.submit(read_subtitle_file, entry.subtitle_path))
        if len(pending_reads) > 1:
            yield pending_reads.popleft()
    yield from pending_reads


async def import_feed(
    services: Services, feed: Feed, is_dry_run: bool
) -> AsyncIterator[ImportedRow | RejectedRow]:
    """Yield each row's result in order. A host failure is raised before any row is imported."""
    entries = [row for row in feed.rows if isinstance(row, FeedEntry)]
    host_videos = await services.video_host.fetch_videos([entry.video_id for entry in entries])
    dictionary_cache = DictionaryCache()

    async def import_entry(
        entry: FeedEntry, pending_read: Future[Transcript]
    ) -> ImportedRow | RejectedRow:
        try:
            host_video = require_playable_video(entry.video_id, host_videos.get(entry.video_id))
            transcript = await asyncio.wrap_future(pending_read)
            async with services.database.begin() as connection:
                result = await import_video(
                    connection, host_video, transcript, entry.options, dictionary_cache
                )
                # A dry run does the real import and undoes it, so it reports the same outcome.
                if is_dry_run:
                    await connection.rollback()
        except (InvalidInputError, InputTooLargeError) as error:
            return RejectedRow(entry.row_number, str(error))
        return ImportedRow(entry.row_number, result)

    with create_process_pool(worker_count=1) as executor:
        pending_reads = prefetch_transcripts(executor, entries)
        for row in feed.rows:
            if isinstance(row, RejectedRow):
                yield row
            else:
                yield await import_entry(row, next(pending_reads))
