import pytest

from clipband.subtitles.schemas import TimedLine
from clipband.words.difficulty import measure_difficulty

EASY_TEN_WORDS = "We like to go to the city with our family."
HARD_TEN_WORDS = (
    "Ubiquitous surveillance exacerbates the precarious equilibrium of our fragile polity."
)


def build_line(text, duration_ms, start_ms=0):
    return TimedLine(index=0, start_ms=start_ms, end_ms=start_ms + duration_ms, text=text)


@pytest.mark.parametrize(
    ("duration_ms", "expected_rate", "expected_pace"),
    [(6000, 100, "slow"), (4000, 150, "steady"), (3000, 200, "fast")],
)
def test_speech_rate_sets_the_pace(duration_ms, expected_rate, expected_pace):
    difficulty = measure_difficulty([build_line(EASY_TEN_WORDS, duration_ms)])

    assert (difficulty.words_per_minute, difficulty.pace) == (expected_rate, expected_pace)


def test_long_silence_counts_as_one_second():
    lines = [build_line(EASY_TEN_WORDS, 2500), build_line(EASY_TEN_WORDS, 2500, start_ms=90_000)]

    assert measure_difficulty(lines).words_per_minute == 200


@pytest.mark.parametrize(
    ("text", "expected_level"),
    [
        (EASY_TEN_WORDS, "A1"),
        (HARD_TEN_WORDS, "C2"),
        pytest.param("We like Ouagadougou in 1987.", "A1", id="names and numbers"),
        pytest.param("…", "A1", id="no words"),
    ],
)
def test_word_frequency_sets_the_vocabulary_level(text, expected_level):
    assert measure_difficulty([build_line(text, 4000)]).vocabulary_level == expected_level


@pytest.mark.parametrize(
    ("text", "duration_ms", "expected_range"),
    [
        (EASY_TEN_WORDS, 6000, (4, 5.5)),
        (EASY_TEN_WORDS, 3000, (4.5, 6)),
        (HARD_TEN_WORDS, 3000, (7.5, 9)),
    ],
)
def test_vocabulary_and_pace_set_the_band_range(text, duration_ms, expected_range):
    difficulty = measure_difficulty([build_line(text, duration_ms)])

    assert (difficulty.band_min, difficulty.band_max) == expected_range
