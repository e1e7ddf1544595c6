"""Reads uploaded subtitle files and keeps the originals."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from pathlib import Path, PurePath
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from clipband.subtitles.reader import MAX_SUBTITLE_BYTES, Transcript, read_subtitles
from clipband.video_host.video_id import parse_video_id

SUBTITLE_SUFFIXES = {".srt", ".vtt", ".sbv"}


def generate_file_name(video_id: str, uploaded_name: str) -> str:
    """The client controls both arguments, so only a valid id and a known suffix are used."""
    suffix = PurePath(uploaded_name).suffix.lower()
    stem = f"{datetime.now(UTC):%Y%m%dT%H%M%SZ}_{parse_video_id(video_id)}_{uuid4().hex[:8]}"
    return stem + (suffix if suffix in SUBTITLE_SUFFIXES else ".txt")


@asynccontextmanager
async def receive_subtitles(
    upload: UploadFile, video_id: str, upload_directory: Path
) -> AsyncIterator[Transcript]:
    """Yield the transcript of `upload`. The stored original is removed if the block fails."""
    content = await upload.read(MAX_SUBTITLE_BYTES + 1)
    transcript = await asyncio.to_thread(read_subtitles, content)

    path = upload_directory / generate_file_name(video_id, upload.filename or "")
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.open(path, "xb") as original_file:
        await original_file.write(content)
    try:
        yield transcript
    except Exception:
        await aiofiles.os.remove(path)
        raise
