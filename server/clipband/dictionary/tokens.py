"""Splits a line into words, each with the neighbours that show how it is used."""

import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

from clipband.dictionary.function_words import FUNCTION_WORDS, parse_word_set

WORD_OR_PUNCTUATION_PATTERN = re.compile(r"\w+(?:['./-]\w+)*|[.,;:!?…—–]")
TYPOGRAPHIC_CHARACTERS = str.maketrans("’‘ʼ`‐‑", "''''--")
COMBINING_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
INFLECTION_SUFFIX_PATTERN = re.compile(r"(?<=...)(?:ies|ied|ing|ed|es|(?<!s)s|e|y)$")
STEM_LENGTH = 6

# These can separate a verb from the word that governs it, as in "can also record".
INTERVENING_ADVERBS = parse_word_set(
    "not never also just always often sometimes usually actually really simply even still then "
    "now only already easily quickly automatically"
)
SENTENCE_BOUNDARIES = frozenset(".!?:…")
VERB_PARTICLES = parse_word_set("up down out off away")


class Token(NamedTuple):
    # In lower case, as it occurs: "café's".
    text: str
    # As the dictionary indexes it: "cafe".
    form: str
    is_lower_case: bool
    # A word or a punctuation mark; "." at either end of the line.
    previous_text: str
    next_text: str

    @property
    def is_name(self) -> bool:
        return not self.is_lower_case and self.previous_text not in SENTENCE_BOUNDARIES

    @property
    def phrasal_form(self) -> str | None:
        return f"{self.form} {self.next_text}" if self.next_text in VERB_PARTICLES else None


def normalize_form(word: str) -> str:
    """Remove the accents and the possessive ending of a lower-case word."""
    if not word.isascii():
        word = COMBINING_ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", word))
    return word.removesuffix("'s")


def split_tokens(line_text: str) -> list[Token]:
    line_text = unicodedata.normalize("NFC", line_text).translate(TYPOGRAPHIC_CHARACTERS)
    # In a line that is all capitals, letter case does not mark names.
    originals = WORD_OR_PUNCTUATION_PATTERN.findall(
        line_text.lower() if line_text.isupper() else line_text
    )
    texts = [*(original.lower() for original in originals), "."]
    tokens = []
    previous_text = "."
    for index, original in enumerate(originals):
        text = texts[index]
        if text[0].isalnum():
            form = normalize_form(text)
            tokens.append(Token(text, form, original.islower(), previous_text, texts[index + 1]))
        if text not in INTERVENING_ADVERBS:
            previous_text = text
    return tokens


@lru_cache(maxsize=10_000)
def get_stem(word: str) -> str:
    """Return a prefix that related words share: "comput" for "computers" and "computing"."""
    return INFLECTION_SUFFIX_PATTERN.sub("", word)[:STEM_LENGTH]


def is_content_word(text: str) -> bool:
    return text[0].isalpha() and text not in FUNCTION_WORDS


def list_stems(tokens: list[Token]) -> list[str]:
    return [get_stem(token.form) for token in tokens if is_content_word(token.text)]
