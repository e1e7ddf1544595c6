"""Removes the rows that rolling captions carry over from one cue to the next."""

from itertools import pairwise

from clipband.subtitles.cues import Cue
from clipband.subtitles.markup import TIME_MARK, has_word_times, remove_marks

MAX_CARRIED_ROW_COUNT = 3
# YouTube shows each finished row alone for 10 ms while it scrolls up.
MAX_TRANSITION_MS = 50


def count_carried_rows(previous_rows: list[str], rows: list[str]) -> int:
    """A blank first row means that the screen was cleared, so it matches nothing."""
    for row_count in range(min(len(rows), MAX_CARRIED_ROW_COUNT), 0, -1):
        if rows[0] and rows[:row_count] == previous_rows[-row_count:]:
            return row_count
    return 0


def is_transition(cue: Cue) -> bool:
    return 0 < cue.end_ms - cue.start_ms <= MAX_TRANSITION_MS


def is_rolling(cues: list[Cue], carried_row_counts: list[int]) -> bool:
    """Judge the whole file, because one repeated row can be repeated speech."""
    scroll_flags = [
        row_count > 0
        for cue, row_count in zip(cues, carried_row_counts, strict=True)
        if "\n" in cue.text.strip()
    ]
    is_automatic = has_word_times(cues) or any(map(is_transition, cues))
    min_scroll_count = 1 if is_automatic else 2
    return sum(scroll_flags) >= max(min_scroll_count, len(scroll_flags) / 2)


def remove_untimed_rows(text: str, row_count: int) -> str:
    """Remove the first `row_count` rows. A row with word timestamps is new speech and stays."""
    rows = text.split("\n")
    return "\n".join([*(row for row in rows[:row_count] if TIME_MARK in row), *rows[row_count:]])


def remove_carried_rows(cues: list[Cue]) -> list[Cue]:
    rows_by_cue = [[remove_marks(row) for row in cue.text.split("\n")] for cue in cues]
    carried_row_counts = [count_carried_rows(*pair) for pair in pairwise([[], *rows_by_cue])]
    is_rolling_file = is_rolling(cues, carried_row_counts)
    return [
        Cue(cue.start_ms, cue.end_ms, remove_untimed_rows(cue.text, row_count))
        if is_rolling_file or is_transition(cue)
        else cue
        for cue, row_count in zip(cues, carried_row_counts, strict=True)
    ]
