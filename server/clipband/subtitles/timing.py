"""Gives each spoken word a start time and an end time."""

from dataclasses import dataclass, field
from itertools import groupby, zip_longest

from clipband.subtitles.cues import Cue
from clipband.subtitles.markup import SPEAKER_MARK, TIME_MARK, has_word_times, remove_marks

SPEECH_MS_PER_CHARACTER = 65
# A word timestamp gives only the start, so the time until the next word includes any silence.
MAX_WORD_SLACK_MS = 1000
# A cue that outlasts both of these limits has stayed on the screen after its speech.
MAX_LINE_DURATION_MS = 12_000
MAX_MS_PER_WORD = 2000


@dataclass(slots=True)
class Word:
    text: str
    starts_turn: bool
    starts_cue: bool
    start_ms: int = 0
    end_ms: int = 0
    # The part of the time before end_ms that speech at an ordinary pace would leave silent.
    slack_ms: int = 0


@dataclass(slots=True)
class Segment:
    """The words that follow one known time."""

    start_ms: int
    words: list[Word] = field(default_factory=list)


def estimate_speech_duration(cue_text: str, cue_duration_ms: int) -> int:
    if cue_duration_ms <= 0:
        return len(remove_marks(cue_text)) * SPEECH_MS_PER_CHARACTER
    if cue_duration_ms <= MAX_LINE_DURATION_MS:
        return cue_duration_ms
    slowest_speech_ms = len(remove_marks(cue_text).split()) * MAX_MS_PER_WORD
    return min(cue_duration_ms, max(MAX_LINE_DURATION_MS, slowest_speech_ms))


def remove_overlaps(cues: list[Cue]) -> list[Cue]:
    """Merge cues that start together, and end each cue no later than the next one starts."""
    groups = [list(group) for _, group in groupby(cues, key=lambda cue: cue.start_ms)]
    sequential_cues = []
    for group, next_group in zip_longest(groups, groups[1:]):
        text = " ".join(cue.text for cue in group)
        start_ms, end_ms = group[0].start_ms, max(cue.end_ms for cue in group)
        end_ms = start_ms + estimate_speech_duration(text, end_ms - start_ms)
        if next_group:
            end_ms = min(end_ms, next_group[0].start_ms)
        sequential_cues.append(Cue(start_ms, end_ms, text))
    return sequential_cues


def interpolate_times(segment: Segment, end_ms: int, is_word_timed: bool) -> None:
    """Share the time between the segment's words in proportion to their characters."""
    duration_ms = end_ms - segment.start_ms
    character_count = sum(len(word.text) + 1 for word in segment.words)
    slack_ms = max(0, duration_ms - character_count * SPEECH_MS_PER_CHARACTER)
    if is_word_timed and len(segment.words) == 1 and slack_ms > MAX_WORD_SLACK_MS:
        duration_ms -= slack_ms - MAX_WORD_SLACK_MS
        slack_ms = MAX_WORD_SLACK_MS
    offset, time_ms = 0, segment.start_ms
    for word in segment.words:
        offset += len(word.text) + 1
        word.start_ms = time_ms
        word.end_ms = time_ms = segment.start_ms + duration_ms * offset // character_count
    segment.words[-1].slack_ms = slack_ms // len(segment.words)


def split_into_segments(cue: Cue, speaker: str) -> tuple[list[Segment], str]:
    """Split at time marks. `speaker` and the returned string are the latest speaker marks."""
    segments = [Segment(cue.start_ms)]
    starts_turn, starts_cue = False, True
    for token in cue.text.split():
        if token[0] == TIME_MARK:
            time_ms = int(token[1:])
            # Editors that shift cues leave the word timestamps behind, outside the cue.
            if segments[-1].start_ms < time_ms < cue.end_ms:
                segments.append(Segment(time_ms))
        elif token[0] == SPEAKER_MARK:
            starts_turn = starts_turn or token == SPEAKER_MARK or token != speaker
            speaker = token
        else:
            segments[-1].words.append(Word(token, starts_turn, starts_cue))
            starts_turn = starts_cue = False
    return segments, speaker


def build_timed_words(cues: list[Cue]) -> list[Word]:
    is_word_timed = has_word_times(cues)
    words = []
    speaker = ""
    for cue in remove_overlaps(cues):
        segments, speaker = split_into_segments(cue, speaker)
        end_times_ms = [*(segment.start_ms for segment in segments[1:]), cue.end_ms]
        for segment, end_ms in zip(segments, end_times_ms, strict=True):
            if segment.words:
                interpolate_times(segment, end_ms, is_word_timed)
                words.extend(segment.words)
    return words
