"""Finds the cues of an SRT, WebVTT or SBV file.

In all three formats a cue is a timing line followed by rows of text, so one scanner reads them.
It accepts what strict parsers reject or silently drop: missing cue numbers, milliseconds and
blank lines, and a blank line inside a cue.
"""

import re
from dataclasses import dataclass
from itertools import pairwise

from clipband.errors import InputTooLargeError, InvalidInputError

MAX_CUE_COUNT = 100_000

TIMESTAMP = r"(?:\d{1,2}:)?\d{1,3}:\d{1,2}(?:[.,:]\d{1,6})?"
TIMESTAMP_FIELDS = re.compile(r"(?:(\d+):)?(\d+):(\d+)(?:[.,:](\d+))?")
ARROW_TIMING = re.compile(rf"({TIMESTAMP})\s*[-–—]{{1,3}} ?>\s*({TIMESTAMP})(?:\s.*)?")
SBV_TIMING = re.compile(
    r"(\d{1,2}:\d\d?:\d\d?(?:\.\d{1,6})?), ?(\d{1,2}:\d\d?:\d\d?(?:\.\d{1,6})?)"
)
# Also matches a damaged timing line, which must not be mistaken for speech.
TIMING_LINE_START = re.compile(r"-?\w{1,9}:\S{1,20}\s*(?:--+|[–—]) ?>|\d+:\d\d?:\d\d?[.,]\d")
LINE_BREAK = re.compile(r"\r{0,2}\n|\r")
METADATA_BLOCK_START = re.compile(r"(?:NOTE|WEBVTT)(?:\s|$)|(?:STYLE|REGION)$")


@dataclass(frozen=True, slots=True)
class Cue:
    start_ms: int
    end_ms: int
    text: str


@dataclass(frozen=True)
class ParsedCues:
    cues: list[Cue]
    invalid_timing_line_numbers: list[int]


def parse_timestamp(timestamp: str) -> int | None:
    """Return milliseconds, or None when the minutes or seconds exceed 59."""
    match = TIMESTAMP_FIELDS.fullmatch(timestamp)
    if match is None:
        return None
    hours, minutes, seconds, fraction = match.groups(default="0")
    if int(minutes) > 59 or int(seconds) > 59:
        return None
    total_seconds = int(hours) * 3600 + int(minutes) * 60 + int(seconds)
    return total_seconds * 1000 + int(fraction.ljust(3, "0")[:3])


def parse_timing(line: str) -> tuple[int, int] | None:
    match = ARROW_TIMING.fullmatch(line) or SBV_TIMING.fullmatch(line)
    if match is None:
        return None
    start_ms, end_ms = parse_timestamp(match[1]), parse_timestamp(match[2])
    return None if start_ms is None or end_ms is None else (start_ms, end_ms)


def get_last_text_line(lines: list[str]) -> str:
    return next((line for line in reversed(lines) if line), "")


def remove_next_identifier(body: list[str], has_cue_numbers: bool) -> list[str]:
    """Remove the next cue's identifier from `body`, the lines between two timing lines."""
    if len(body) >= 2 and body[-1] and not body[-2]:
        return body[:-1]
    text_indexes = [index for index, line in enumerate(body) if line]
    if has_cue_numbers and text_indexes and body[text_indexes[-1]].isdecimal():
        return body[: text_indexes[-1]]
    return body


def remove_metadata_blocks(body: list[str]) -> list[str]:
    for index, (previous_line, line) in enumerate(pairwise(body)):
        if not previous_line and METADATA_BLOCK_START.match(line):
            return body[:index]
    return body


def parse_cues(text: str) -> ParsedCues:
    """Return the cues in order of their start times."""
    # Files that were concatenated have a byte order mark in the middle.
    lines = [line.strip() for line in LINE_BREAK.split(text.replace("\ufeff", ""))]
    timing_indexes = [index for index, line in enumerate(lines) if TIMING_LINE_START.match(line)]
    if not timing_indexes:
        if lines[0].startswith("WEBVTT"):
            return ParsedCues([], [])
        raise InvalidInputError(
            "the file is not SRT, WebVTT or SBV subtitles: it has no timing line such as "
            "00:00:01,000 --> 00:00:03,500"
        )

    if len(timing_indexes) > MAX_CUE_COUNT:
        raise InputTooLargeError(f"the subtitles have more than {MAX_CUE_COUNT:,} cues")

    has_cue_numbers = get_last_text_line(lines[: timing_indexes[0]]).isdecimal()
    # YouTube writes a styled cue twice, once for its shadow. The key drops such exact copies.
    cues: dict[tuple[str, str], Cue] = {}
    invalid_timing_line_numbers = []
    for index, next_index in pairwise([*timing_indexes, len(lines)]):
        timing = parse_timing(lines[index])
        if timing is None:
            invalid_timing_line_numbers.append(index + 1)
            continue
        body = lines[index + 1 : next_index]
        if next_index < len(lines):
            body = remove_next_identifier(body, has_cue_numbers)
        cue_text = "\n".join(remove_metadata_blocks(body)).rstrip()
        cues[lines[index], cue_text] = Cue(*timing, cue_text)
    return ParsedCues(
        sorted(cues.values(), key=lambda cue: cue.start_ms), invalid_timing_line_numbers
    )
