"""Selects the headwords of a video that are worth learning at a band."""

from math import log

from clipband.dictionary.function_words import parse_word_set
from clipband.dictionary.tokens import get_stem
from clipband.words.candidates import Candidate, build_candidate, choose_entry
from clipband.words.occurrences import Occurrence, TranscriptIndex
from clipband.words.schemas import ListedWord

MIN_LIST_SIZE = 10
MAX_LIST_SIZE = 30
SPOKEN_WORDS_PER_ENTRY = 35
SHORT_WORD_LENGTH = 3
# Numbers, fillers and forms of address that the dictionary has entries for.
EXCLUDED_WORDS = parse_word_set(
    "zero eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty "
    "thirty forty fifty sixty seventy eighty ninety hundred thousand million billion third fourth "
    "fifth sixth seventh eighth ninth tenth eleventh twelfth twentieth alright anyway anyways "
    "basically literally kinda okay hello goodbye buddy dude fella daddy mama mommy papa damn darn"
)

# Difficulties 1 to 6 are the CEFR levels A1 to C2. Band 4 learners work on B1 words.
MIN_DIFFICULTY = 2.3
MAX_DIFFICULTY = 6.6
BAND_4_TARGET_DIFFICULTY = 3.4
DIFFICULTY_PER_BAND = 0.5

# A short list is better than a wrong meaning.
MIN_CONFIDENCE = 0.3

EASIER_LEVEL_PENALTY = 1.0
HARDER_LEVEL_PENALTY = 0.4
REPETITION_WEIGHT = 0.4
CONFIDENCE_WEIGHT = 2.5
CIRCULAR_MEANING_PENALTY = 0.6


def is_probably_name(occurrences: list[Occurrence]) -> bool:
    """Names such as Mason and Amber are also dictionary words, and differ only in letter case."""
    lower_case_count = sum(occurrence.token.is_lower_case for occurrence in occurrences)
    name_count = sum(occurrence.token.is_name for occurrence in occurrences)
    return lower_case_count < max(name_count, 1)


def is_eligible(headword: str, occurrences: list[Occurrence]) -> bool:
    entry = choose_entry(occurrences)
    # A rare entry for such a form is usually an abbreviation ("mac") or an inflection ("faster").
    is_doubtful = len(headword) <= SHORT_WORD_LENGTH or headword.endswith(("ing", "ed", "er"))
    return (
        MIN_DIFFICULTY <= entry.difficulty <= MAX_DIFFICULTY
        and headword not in EXCLUDED_WORDS
        and (not is_doubtful or entry.is_common)
        and not is_probably_name(occurrences)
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
    candidates = [candidate for candidate in candidates if candidate.confidence >= MIN_CONFIDENCE]
    candidates.sort(key=lambda candidate: -score_candidate(candidate, band))
    return sorted(
        (candidate.listed_word for candidate in candidates[:list_size]),
        key=lambda listed_word: (listed_word.example_line_index, listed_word.word),
    )
