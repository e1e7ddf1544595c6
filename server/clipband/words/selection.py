"""Selects the headwords of a video that are worth learning at a band."""

from math import log

from clipband.dictionary.tokens import get_stem
from clipband.words.candidates import Candidate, build_candidate, choose_entry
from clipband.words.occurrences import Occurrence, TranscriptIndex
from clipband.words.schemas import ListedWord

MIN_LIST_SIZE = 10
MAX_LIST_SIZE = 30
SPOKEN_WORDS_PER_ENTRY = 35
MIN_WORD_LENGTH = 3

# Difficulties 1 to 6 are the CEFR levels A1 to C2. Band 4 learners work on B1 words.
MIN_DIFFICULTY = 2.5
MAX_DIFFICULTY = 7.0
BAND_4_TARGET_DIFFICULTY = 3.4
DIFFICULTY_PER_BAND = 0.5

EASIER_LEVEL_PENALTY = 1.0
HARDER_LEVEL_PENALTY = 0.4
REPETITION_WEIGHT = 0.4
CONFIDENCE_WEIGHT = 1.5
CIRCULAR_MEANING_PENALTY = 0.6


def is_eligible(headword: str, occurrences: list[Occurrence]) -> bool:
    # A word that is always capitalized may be a name, such as Mason or Amber.
    return (
        len(headword) >= MIN_WORD_LENGTH
        and any(occurrence.token.is_lower_case for occurrence in occurrences)
        and MIN_DIFFICULTY <= choose_entry(occurrences).difficulty <= MAX_DIFFICULTY
    )


def score_candidate(candidate: Candidate, band: float) -> float:
    target_difficulty = BAND_4_TARGET_DIFFICULTY + (band - 4) * DIFFICULTY_PER_BAND
    level_gap = candidate.difficulty - target_difficulty
    # "in an efficient manner" teaches little about "efficiently".
    is_circular = get_stem(candidate.listed_word.word) in candidate.listed_word.meaning_en
    return (
        REPETITION_WEIGHT * log(candidate.occurrence_count)
        + CONFIDENCE_WEIGHT * candidate.confidence
        - abs(level_gap) * (HARDER_LEVEL_PENALTY if level_gap > 0 else EASIER_LEVEL_PENALTY)
        - CIRCULAR_MEANING_PENALTY * is_circular
    )


def select_words(index: TranscriptIndex, band: float) -> list[ListedWord]:
    """Return the best words in the order of their example lines."""
    spoken_word_count = sum(map(len, index.tokens_by_line_index.values()))
    list_size = min(max(spoken_word_count // SPOKEN_WORDS_PER_ENTRY, MIN_LIST_SIZE), MAX_LIST_SIZE)
    candidates = [
        build_candidate(index, headword)
        for headword, occurrences in index.occurrences_by_headword.items()
        if is_eligible(headword, occurrences)
    ]
    candidates.sort(key=lambda candidate: -score_candidate(candidate, band))
    return sorted(
        (candidate.listed_word for candidate in candidates[:list_size]),
        key=lambda listed_word: (listed_word.example_line_index, listed_word.word),
    )
