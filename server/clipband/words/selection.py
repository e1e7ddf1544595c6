"""Selects the headwords of a video that are worth learning at a band."""

from heapq import nlargest
from math import log
from operator import itemgetter

from clipband.dictionary.entries import Entry
from clipband.dictionary.function_words import parse_word_set
from clipband.dictionary.schemas import CefrLevel, PartOfSpeech
from clipband.dictionary.tokens import get_stem
from clipband.words.candidates import Candidate, build_candidate, choose_entry
from clipband.words.occurrences import Occurrence, TranscriptIndex
from clipband.words.schemas import ListedWord

MIN_LIST_SIZE = 10
MAX_LIST_SIZE = 30
# Choosing a sense is slow, so only the most promising headwords become candidates.
MAX_CANDIDATE_COUNT = 60
SHORT_WORD_LENGTH = 3
INFLECTION_SUFFIXES = {
    PartOfSpeech.NOUN: ("ing", "ed"),
    PartOfSpeech.ADJECTIVE: ("er",),
    PartOfSpeech.ADVERB: ("ing", "er"),
}
# Numbers, fillers, forms of address and pro-forms that the dictionary has entries for.
EXCLUDED_WORDS = parse_word_set(
    "zero eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty "
    "thirty forty fifty sixty seventy eighty ninety hundred thousand million billion third fourth "
    "fifth sixth seventh eighth ninth tenth eleventh twelfth twentieth alright anyway anyways "
    "basically literally kinda okay hello goodbye buddy dude fella daddy mama mommy papa damn darn "
    "anywhere everywhere nowhere somewhere somehow sometimes"
)

# Difficulties 1 to 6 are the CEFR levels A1 to C2. Band 4 learners work on B1 words.
BAND_4_TARGET_DIFFICULTY = 3.4
DIFFICULTY_PER_BAND = 0.5
MIN_DIFFICULTY = 2.3
MAX_DIFFICULTY = 6.6
# Below this band, A2 words are worth learning too.
MIN_INTERMEDIATE_BAND = 5
MIN_BEGINNER_DIFFICULTY = 1.9

# A short list is better than a wrong meaning.
MIN_CONFIDENCE = 0.3
# An adjective's senses are mostly near-synonyms, so choosing the wrong one rarely misleads.
MIN_ADJECTIVE_CONFIDENCE = 0.2
# Only corpus counts raise the confidence above this, so scoring more would favour common words.
SUFFICIENT_CONFIDENCE = 0.6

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


def is_probably_misread(entry: Entry) -> bool:
    """True for a rare entry that matches an abbreviation ("mac") or an inflection ("faster").

    The adjective of a participle, such as "thriving", is a word in its own right.
    """
    inflection_suffixes = INFLECTION_SUFFIXES.get(entry.part_of_speech, ())
    is_ambiguous = len(entry.word) <= SHORT_WORD_LENGTH or entry.word.endswith(inflection_suffixes)
    return is_ambiguous and not entry.is_common


def is_eligible(entry: Entry, occurrences: list[Occurrence], band: float) -> bool:
    min_difficulty = MIN_DIFFICULTY if band >= MIN_INTERMEDIATE_BAND else MIN_BEGINNER_DIFFICULTY
    return (
        min_difficulty <= entry.difficulty <= MAX_DIFFICULTY
        and entry.word not in EXCLUDED_WORDS
        and not is_probably_misread(entry)
        and not is_probably_name(occurrences)
    )


def score_headword(difficulty: float, occurrence_count: int, band: float) -> float:
    level_gap = difficulty - (BAND_4_TARGET_DIFFICULTY + (band - 4) * DIFFICULTY_PER_BAND)
    level_penalty = HARDER_LEVEL_PENALTY if level_gap > 0 else EASIER_LEVEL_PENALTY
    return REPETITION_WEIGHT * log(occurrence_count) - abs(level_gap) * level_penalty


def score_eligible_headwords(index: TranscriptIndex, band: float) -> list[tuple[float, str]]:
    scored_headwords = []
    for headword, occurrences in index.occurrences_by_headword.items():
        entry = choose_entry(occurrences)
        if is_eligible(entry, occurrences, band):
            score = score_headword(entry.difficulty, len(occurrences), band)
            scored_headwords.append((score, headword))
    return scored_headwords


def has_reliable_meaning(candidate: Candidate) -> bool:
    is_adjective = candidate.listed_word.part_of_speech == PartOfSpeech.ADJECTIVE
    return candidate.confidence >= (MIN_ADJECTIVE_CONFIDENCE if is_adjective else MIN_CONFIDENCE)


def score_meaning(candidate: Candidate) -> float:
    # "in an efficient manner" teaches little about "efficiently".
    is_circular = get_stem(candidate.listed_word.word) in candidate.listed_word.meaning_en
    confidence = min(candidate.confidence, SUFFICIENT_CONFIDENCE)
    return CONFIDENCE_WEIGHT * confidence - CIRCULAR_MEANING_PENALTY * is_circular


def select_words(index: TranscriptIndex, band: float) -> list[ListedWord]:
    """Return the best words in the order of their example lines."""
    scored_words = []
    for score, headword in nlargest(MAX_CANDIDATE_COUNT, score_eligible_headwords(index, band)):
        candidate = build_candidate(index, headword)
        if has_reliable_meaning(candidate):
            scored_words.append((score + score_meaning(candidate), candidate.listed_word))
    # Elementary words and those with a negative score only fill a short list.
    suitable_count = sum(
        score > 0 and word.cefr_level != CefrLevel.A2 for score, word in scored_words
    )
    list_size = min(max(suitable_count, MIN_LIST_SIZE), MAX_LIST_SIZE)
    return sorted(
        (listed_word for _, listed_word in nlargest(list_size, scored_words, key=itemgetter(0))),
        key=lambda listed_word: (listed_word.example_line_index, listed_word.word),
    )
