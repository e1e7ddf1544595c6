"""Estimates how hard a word is, on a scale where 1 to 6 are the CEFR levels A1 to C2."""

from math import log10

from clipband.dictionary.schemas import CefrLevel

# A Zipf value is the base-10 logarithm of a word's occurrences per billion words.
A1_ZIPF = 5.5
LEVELS_PER_ZIPF_UNIT = 2
MIN_FREQUENCY = 1e-8
MAX_LEVELS_BELOW_FREQUENCY = 2.0
MAX_LEVELS_ABOVE_FREQUENCY = 0.9
# Orders the words within one level.
FREQUENCY_WEIGHT = 0.2
# The list derives from CEFR-J, which ends at B2. It rates most other words C2, even "shortcut".
HIGHEST_RELIABLE_LEVEL = 4
RARE_WORD_LEVEL_OFFSET = 0.3


def convert_frequency_to_difficulty(frequency: float) -> float:
    """`frequency` is the word's share of all running words."""
    zipf = log10(max(frequency, MIN_FREQUENCY)) + 9
    return max(1, 1 + (A1_ZIPF - zipf) * LEVELS_PER_ZIPF_UNIT)


def estimate_difficulty(frequency: float, listed_level: float | None) -> float:
    """Use the level in the CEFR list, bounded by frequency because the list has outliers."""
    difficulty = convert_frequency_to_difficulty(frequency)
    if listed_level is None:
        return difficulty
    if listed_level > HIGHEST_RELIABLE_LEVEL:
        listed_level = max(HIGHEST_RELIABLE_LEVEL, difficulty - RARE_WORD_LEVEL_OFFSET)
    bounded_level = min(
        max(listed_level, difficulty - MAX_LEVELS_BELOW_FREQUENCY),
        difficulty + MAX_LEVELS_ABOVE_FREQUENCY,
    )
    return bounded_level + (difficulty - bounded_level) * FREQUENCY_WEIGHT


def get_cefr_level(difficulty: float) -> CefrLevel:
    levels = list(CefrLevel)
    return levels[min(round(difficulty), len(levels)) - 1]
