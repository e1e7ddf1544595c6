"""Groups timed words into sentences.

General-purpose sentence splitters are made for prose. They read "me.", "no." and "OK." as
abbreviations and keep quotations whole, which merges many spoken sentences.
"""

import re
from itertools import pairwise

from clipband.subtitles.punctuation import CLOSING_PUNCTUATION, has_sentence_ending
from clipband.subtitles.timing import Word
from clipband.subtitles.word_classes import (
    FUNCTION_WORDS,
    NON_FINAL_ABBREVIATIONS,
    has_sentence_case,
    normalize_word,
    requires_next_word,
)

MAX_WORDS_PER_SENTENCE_ENDING = 50
MIN_PAUSE_MS = 500
MIN_LONG_PAUSE_MS = 2500
OPENING_PUNCTUATION = "\"'“‘«(*"
TRAILING_PUNCTUATION = CLOSING_PUNCTUATION + ".?!…,;:"
ABBREVIATION = re.compile(
    r"(?:[^\W\d]\.)+|(?:etc|approx|dept|km|kg|cm|ft|lbs?|oz|mins?|hrs?"
    r"|Ph\.D|St|Rd|Ave|Jr|Sr|Inc|Ltd|Co|Corp|Dept|Gen|Sen|Rep)\."
)
ABBREVIATION_BEFORE_NUMBER = re.compile(
    r"(?:nos?|fig|vol|ch|pp|ext|tel|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.", re.IGNORECASE
)
WEEKDAY = re.compile(r"(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day")
LIST_NUMBER = re.compile(r"\d\d?\.")


def is_punctuated(words: list[Word]) -> bool:
    ending_count = sum(has_sentence_ending(word.text) for word in words)
    return ending_count * MAX_WORDS_PER_SENTENCE_ENDING >= len(words)


def is_capitalized_common_word(text: str, common_words: set[str]) -> bool:
    return text[:1].isupper() and normalize_word(text).rstrip(TRAILING_PUNCTUATION) in common_words


def is_final_abbreviation(abbreviation: str, next_text: str, common_words: set[str]) -> bool:
    """Tell "plan B. Then we" from "J. K. Rowling", and "9 a.m. Bring" from "9 a.m. Monday"."""
    if ABBREVIATION.fullmatch(next_text):
        return False
    if is_capitalized_common_word(next_text, common_words):
        return True
    can_start_name = abbreviation[0].isupper() and abbreviation != "I."
    return not can_start_name and has_sentence_case(next_text) and not WEEKDAY.match(next_text)


def is_punctuated_boundary(previous: Word, word: Word, common_words: set[str]) -> bool:
    if not has_sentence_ending(previous.text) or not word.text.strip(TRAILING_PUNCTUATION):
        return False
    text = previous.text.lstrip(OPENING_PUNCTUATION)
    next_text = word.text.lstrip(OPENING_PUNCTUATION)
    if text.endswith(("..", "…")):
        return next_text[:1].isupper()
    if text[-1] in CLOSING_PUNCTUATION:
        return not next_text[:1].islower()
    if text.lower() in NON_FINAL_ABBREVIATIONS:
        return False
    if ABBREVIATION.fullmatch(text):
        return is_final_abbreviation(text, next_text, common_words)
    return not (next_text[:1].isdigit() and ABBREVIATION_BEFORE_NUMBER.fullmatch(text))


def is_pause_boundary(previous: Word, word: Word, has_punctuation: bool) -> bool:
    gap_ms = word.start_ms - previous.end_ms
    if has_punctuation:
        # A title or a verse has no full stop even in a punctuated file.
        is_long_pause = gap_ms >= MIN_LONG_PAUSE_MS
        return is_long_pause and previous.text[-1] not in ",;:-" and word.text[0].isupper()
    if gap_ms >= MIN_LONG_PAUSE_MS:
        return True
    is_candidate = gap_ms >= MIN_PAUSE_MS or (word.starts_cue and has_sentence_case(word.text))
    return is_candidate and not requires_next_word(previous.text)


def is_list_number(sentence: list[Word], next_word: Word) -> bool:
    """True for the "1." of "1. Read the question"."""
    is_number = len(sentence) == 1 and LIST_NUMBER.fullmatch(sentence[0].text) is not None
    return is_number and sentence[0].starts_cue and not next_word.starts_cue


def split_sentences(words: list[Word], has_punctuation: bool) -> list[list[Word]]:
    # A word that the file also writes in lower case is not a name.
    common_words = {word.text for word in words} | FUNCTION_WORDS
    sentences = [[words[0]]]
    for previous, word in pairwise(words):
        if (
            word.starts_turn
            or is_pause_boundary(previous, word, has_punctuation)
            or (
                is_punctuated_boundary(previous, word, common_words)
                and not is_list_number(sentences[-1], word)
            )
        ):
            sentences.append([])
        sentences[-1].append(word)
    return sentences
