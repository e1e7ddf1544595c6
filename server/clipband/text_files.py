"""Reads the text files that a curator supplies."""

import math
from pathlib import Path

import charset_normalizer

from clipband.errors import InputTooLargeError, InvalidInputError

BYTES_PER_MEGABYTE = 1024 * 1024
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_file_head(path: Path, max_bytes: int) -> bytes:
    """Read at most `max_bytes` + 1 bytes, which is enough for `decode_text` to refuse the file."""
    if "\0" in str(path):
        raise InvalidInputError(f"cannot read {str(path)!r}: a path cannot contain NUL")
    try:
        with path.open("rb") as file:
            return file.read(max_bytes + 1)
    except OSError as error:
        raise InvalidInputError(f"cannot read {str(path)!r}: {error.strerror}") from error


def decode_text(content: bytes, max_bytes: int) -> str:
    if len(content) > max_bytes:
        raise InputTooLargeError(f"the file is larger than {max_bytes // BYTES_PER_MEGABYTE} MB")
    # `best()` reads some valid UTF-8, such as "naïve résumé €5", as Windows-1252.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = max(matches, key=lambda match: match.multi_byte_usage, default=None)
    if match is None:
        raise InvalidInputError("the file is not text in UTF-8, UTF-16 or Windows-1252")
    return str(match)
