"""Measures a transcript's speech rate and vocabulary level, and suggests a band range."""

from collections import Counter
from collections.abc import Sequence
from itertools import pairwise

from clipband.catalogue.options import MIN_BAND
from clipband.catalogue.schemas import Pace
from clipband.dictionary.levels import convert_frequency_to_difficulty, get_cefr_level
from clipband.dictionary.schemas import CefrLevel
from clipband.dictionary.tokens import Token, split_tokens
from clipband.schemas import ApiModel
from clipband.subtitles.schemas import TimedLine

MIN_STEADY_WORDS_PER_MINUTE = 130
MIN_FAST_WORDS_PER_MINUTE = 170
# A longer gap between lines is music or action rather than a pause in speech.
MAX_PAUSE_MS = 1000
# A listener can follow speech in which this share of the running words is unknown.
TOLERATED_UNKNOWN_SHARE = 0.05
# A word that a video keeps repeating becomes known from its context.
MAX_UNKNOWN_OCCURRENCES = 3

BAND_MIN_BY_VOCABULARY_LEVEL = {
    CefrLevel.A1: 4.0,
    CefrLevel.A2: 4.0,
    CefrLevel.B1: 4.5,
    CefrLevel.B2: 5.5,
    CefrLevel.C1: 6.5,
    CefrLevel.C2: 7.0,
}
BAND_OFFSET_BY_PACE = {Pace.SLOW: -0.5, Pace.STEADY: 0.0, Pace.FAST: 0.5}
BAND_RANGE_WIDTH = 1.5


class Difficulty(ApiModel):
    words_per_minute: int
    pace: Pace
    vocabulary_level: CefrLevel
    band_min: float
    band_max: float


def measure_speaking_time_ms(lines: Sequence[TimedLine]) -> int:
    pauses_ms = sum(
        min(line.start_ms - previous.end_ms, MAX_PAUSE_MS) for previous, line in pairwise(lines)
    )
    return pauses_ms + sum(line.end_ms - line.start_ms for line in lines)


def classify_pace(words_per_minute: int) -> Pace:
    if words_per_minute >= MIN_FAST_WORDS_PER_MINUTE:
        return Pace.FAST
    return Pace.STEADY if words_per_minute >= MIN_STEADY_WORDS_PER_MINUTE else Pace.SLOW


def measure_vocabulary_level(tokens: list[Token]) -> CefrLevel:
    # Importing here keeps wordfreq out of every process that imports no video.
    from wordfreq import word_frequency

    # Names and numbers are not in lower case, and count as known.
    counts_by_form = Counter(token.form for token in tokens if token.is_lower_case)
    frequencies = sorted(
        word_frequency(form, "en", wordlist="small")
        for form, count in counts_by_form.items()
        for _ in range(min(count, MAX_UNKNOWN_OCCURRENCES))
    )
    unknown_count = int(len(tokens) * TOLERATED_UNKNOWN_SHARE)
    rarest_needed_frequency = min(frequencies[unknown_count:], default=1)
    return get_cefr_level(convert_frequency_to_difficulty(rarest_needed_frequency))


def measure_difficulty(lines: Sequence[TimedLine]) -> Difficulty:
    tokens = [token for line in lines for token in split_tokens(line.text)]
    words_per_minute = round(len(tokens) * 60_000 / max(measure_speaking_time_ms(lines), 1))
    pace = classify_pace(words_per_minute)
    vocabulary_level = measure_vocabulary_level(tokens)
    band_min = max(
        BAND_MIN_BY_VOCABULARY_LEVEL[vocabulary_level] + BAND_OFFSET_BY_PACE[pace], MIN_BAND
    )
    return Difficulty(
        words_per_minute=words_per_minute,
        pace=pace,
        vocabulary_level=vocabulary_level,
        band_min=band_min,
        band_max=band_min + BAND_RANGE_WIDTH,
    )
