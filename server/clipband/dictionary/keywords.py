"""Extracts the words that suggest a sense when they occur near its headword."""

import re
from functools import cache

from clipband.dictionary.function_words import FUNCTION_WORDS
from clipband.dictionary.language_data import get_frequency
from clipband.dictionary.tokens import get_stem

KEYWORD_PATTERN = re.compile(r"[a-z]{3,}")
# More frequent words, such as "make" and "people", occur with every sense.
MAX_KEYWORD_FREQUENCY = 0.00028


@cache
def get_keyword(word: str) -> str | None:
    is_distinctive = word not in FUNCTION_WORDS and get_frequency(word) < MAX_KEYWORD_FREQUENCY
    return get_stem(word) if is_distinctive else None


def extract_keywords(text: str, headword: str) -> list[str]:
    keywords = set(filter(None, map(get_keyword, KEYWORD_PATTERN.findall(text.lower()))))
    return sorted(keywords - {get_stem(headword.split()[0])})
