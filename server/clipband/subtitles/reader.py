"""Reads a subtitle file into lines of one sentence each."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path

from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.subtitles.clauses import split_clauses
from clipband.subtitles.cues import Cue, parse_cues
from clipband.subtitles.punctuation import has_speech
from clipband.subtitles.schemas import TimedLine
from clipband.subtitles.sentences import is_punctuated, split_sentences
from clipband.subtitles.speech import extract_speech
from clipband.subtitles.timing import MAX_LINE_DURATION_MS, Word, build_timed_words
from clipband.text_files import BYTES_PER_MEGABYTE, decode_text, read_file_head

MAX_SUBTITLE_BYTES = 5 * BYTES_PER_MEGABYTE
MAX_CUE_LENGTH = 100_000
MAX_WORD_COUNT = 750_000
MAX_WORD_LENGTH = 500
MAX_LINE_WORD_COUNT = 25
# Without punctuation a boundary is an estimate, and a shorter line mixes fewer sentences.
MAX_UNPUNCTUATED_LINE_WORD_COUNT = 20
MAX_REPORTED_LINE_NUMBERS = 10
UNPUNCTUATED_WARNING = (
    "the subtitles have little or no punctuation, so lines were split at pauses and may not be "
    "whole sentences"
)


@dataclass(frozen=True)
class Transcript:
    lines: list[TimedLine]
    warnings: list[str] = field(default_factory=list)


def describe_invalid_timings(line_numbers: list[int]) -> str:
    listed_numbers = ", ".join(map(str, line_numbers[:MAX_REPORTED_LINE_NUMBERS]))
    unlisted_count = len(line_numbers) - MAX_REPORTED_LINE_NUMBERS
    suffix = f" and {unlisted_count} more" if unlisted_count > 0 else ""
    return f"skipped each cue whose timing is invalid, at line {listed_numbers}{suffix}"


def check_text_size(cues: list[Cue]) -> None:
    if any(len(cue.text) > MAX_CUE_LENGTH for cue in cues):
        raise InputTooLargeError(f"the subtitles have a cue above {MAX_CUE_LENGTH:,} characters")
    if sum(len(cue.text.split()) for cue in cues) > MAX_WORD_COUNT:
        raise InputTooLargeError(f"the subtitles have more than {MAX_WORD_COUNT:,} words")


def build_lines(clauses: Iterable[list[Word]]) -> list[TimedLine]:
    lines: list[TimedLine] = []
    end_ms = 0
    for words in clauses:
        text = " ".join(word.text for word in words)
        if has_speech(text):
            # A line lasts at least 1 ms, so a crowded cue can delay the start of the next line.
            start_ms = max(words[0].start_ms, end_ms)
            end_ms = min(max(words[-1].end_ms, start_ms + 1), start_ms + MAX_LINE_DURATION_MS)
            lines.append(TimedLine(index=len(lines), start_ms=start_ms, end_ms=end_ms, text=text))
    return lines


def read_subtitles(content: bytes) -> Transcript:
    """Read SRT, WebVTT or SBV. The format and the encoding are taken from `content`."""
    parsed = parse_cues(decode_text(content, MAX_SUBTITLE_BYTES))
    check_text_size(parsed.cues)
    warnings = []
    if parsed.invalid_timing_line_numbers:
        warnings.append(describe_invalid_timings(parsed.invalid_timing_line_numbers))

    words = build_timed_words(extract_speech(parsed.cues))
    if not words:
        raise InvalidInputError("; ".join(["the subtitles contain no speech", *warnings]))
    if any(len(word.text) > MAX_WORD_LENGTH for word in words):
        raise InputTooLargeError(f"the subtitles have a word above {MAX_WORD_LENGTH} characters")

    has_punctuation = is_punctuated(words)
    if not has_punctuation:
        warnings.append(UNPUNCTUATED_WARNING)
    max_word_count = MAX_LINE_WORD_COUNT if has_punctuation else MAX_UNPUNCTUATED_LINE_WORD_COUNT
    clauses = (
        clause
        for sentence in split_sentences(words, has_punctuation)
        for clause in split_clauses(sentence, max_word_count)
    )
    return Transcript(build_lines(clauses), warnings)


def read_subtitle_file(path: Path) -> Transcript:
    return read_subtitles(read_file_head(path, MAX_SUBTITLE_BYTES))
