"""Splits a sentence that is too long for one line at its best clause boundaries."""

from collections.abc import Iterator
from functools import lru_cache
from math import ceil

from clipband.subtitles.punctuation import CLOSING_PUNCTUATION, has_speech
from clipband.subtitles.timing import MAX_LINE_DURATION_MS, Word
from clipband.subtitles.word_classes import (
    CONJUNCTIONS,
    FUNCTION_WORDS,
    PHRASE_STARTS,
    has_sentence_case,
    normalize_word,
    requires_next_word,
)

MIN_CLAUSE_WORD_COUNT = 4

# A boundary's score is the sum of the terms that apply to it.
STRONG_PUNCTUATION_SCORE = 14
COMMA_SCORE = 11
CONJUNCTION_SCORE = 4
PHRASE_START_SCORE = 2
CUE_START_SCORE = 1
CAPITALIZED_START_SCORE = 10
PAUSE_SCORE_PER_SECOND = 8
MAX_PAUSE_SCORE = 10
DANGLING_WORD_PENALTY = 7
STRANDED_PUNCTUATION_PENALTY = 30
PENALTY_PER_MISSING_WORD = 5
PENALTY_PER_UNBALANCED_WORD = 0.35


@lru_cache(maxsize=4096)
def score_last_word(text: str) -> int:
    unquoted_text = text.rstrip(CLOSING_PUNCTUATION)
    if unquoted_text.endswith((";", ":", "?", "!", "...", "…", "–", "—", "--")) or text == "-":
        return STRONG_PUNCTUATION_SCORE
    if unquoted_text.endswith(","):
        return COMMA_SCORE
    return -DANGLING_WORD_PENALTY if requires_next_word(text) else 0


@lru_cache(maxsize=4096)
def score_first_word(text: str) -> int:
    if not has_speech(text):
        return -STRANDED_PUNCTUATION_PENALTY
    word = normalize_word(text)
    if word in FUNCTION_WORDS and has_sentence_case(text):
        return CAPITALIZED_START_SCORE
    if word in CONJUNCTIONS:
        return CONJUNCTION_SCORE
    return PHRASE_START_SCORE if word in PHRASE_STARTS else 0


def score_boundary(previous: Word, word: Word) -> float:
    score: float = score_last_word(previous.text) + score_first_word(word.text)
    if pause_ms := word.start_ms - previous.end_ms + previous.slack_ms:
        score += min(MAX_PAUSE_SCORE, PAUSE_SCORE_PER_SECOND * pause_ms / 1000)
    if word.starts_cue:
        score += CUE_START_SCORE
    return score


def count_fitting_words(words: list[Word], start: int, max_word_count: int) -> int:
    word_count = min(max_word_count, len(words) - start)
    max_end_ms = words[start].start_ms + MAX_LINE_DURATION_MS
    while word_count > 1 and words[start + word_count - 1].end_ms > max_end_ms:
        word_count -= 1
    return word_count


def choose_word_count(words: list[Word], start: int, fitting_count: int) -> int:
    remaining_count = len(words) - start
    balanced_count = remaining_count / ceil(remaining_count / fitting_count)

    def score_word_count(word_count: int) -> float:
        score = score_boundary(words[start + word_count - 1], words[start + word_count])
        shorter_count = min(word_count, remaining_count - word_count)
        if shorter_count < MIN_CLAUSE_WORD_COUNT:
            score -= PENALTY_PER_MISSING_WORD * (MIN_CLAUSE_WORD_COUNT - shorter_count)
        return score - PENALTY_PER_UNBALANCED_WORD * abs(word_count - balanced_count)

    return max(range(1, fitting_count + 1), key=score_word_count)


def split_clauses(words: list[Word], max_word_count: int) -> Iterator[list[Word]]:
    start = 0
    while start < len(words):
        word_count = count_fitting_words(words, start, max_word_count)
        if start + word_count < len(words):
            word_count = choose_word_count(words, start, word_count)
        yield words[start : start + word_count]
        start += word_count
