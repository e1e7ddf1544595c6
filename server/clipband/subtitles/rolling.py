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


def is_rolling(cues: list[Cue], carried_row_counts: list[int]) -> bool:
    """Judge the whole file, because one repeated row can be repeated speech."""
    multi_row_count = scrolled_count = 0
    has_transition = False
    for cue, carried_row_count in zip(cues, carried_row_counts, strict=True):
        if "\n" in cue.text.strip():
            multi_row_count += 1
            scrolled_count += carried_row_count > 0
        if carried_row_count and cue.end_ms - cue.start_ms <= MAX_TRANSITION_MS:
            has_transition = True
    return scrolled_count * 2 >= multi_row_count and (has_transition or scrolled_count >= 2)


def remove_untimed_rows(text: str, row_count: int) -> str:
    """Remove the first `row_count` rows. A row with word timestamps is new speech and stays."""
    rows = text.split("\n")
    return "\n".join([*(row for row in rows[:row_count] if TIME_MARK in row), *rows[row_count:]])


def remove_carried_rows(cues: list[Cue]) -> list[Cue]:
    rows_by_cue = [[remove_marks(row) for row in cue.text.split("\n")] for cue in cues]
    carried_row_counts = [count_carried_rows(*pair) for pair in pairwise([[], *rows_by_cue])]
    # Word timestamps are a feature of YouTube's automatic captions, which always roll.
    if not has_word_times(cues) and not is_rolling(cues, carried_row_counts):
        return cues
    return [
        Cue(cue.start_ms, cue.end_ms, remove_untimed_rows(cue.text, carried_row_count))
        for cue, carried_row_count in zip(cues, carried_row_counts, strict=True)
    ]
