"""Turns a WordNet gloss into a short meaning and an example for a learner."""

import re

from clipband.dictionary.tokens import get_stem

MAX_MEANING_LENGTH = 100
MIN_MEANING_LENGTH = 25
MAX_EXAMPLE_LENGTH = 120

PARENTHESES_PATTERN = re.compile(r"\s*\((?:[^()]|\([^()]*\))*\)")
EXAMPLES_START_PATTERN = re.compile(r'(?:[;:,]\s*(?:e\.g\.,?\s*)?|\s{2})"')
EXAMPLE_PATTERN = re.compile(r'"([^"]+)"')
# A definition is still complete when it is cut before one of these.
OPTIONAL_CLAUSE_PATTERN = re.compile(
    r",? (?:(?:and|but|or) )?(?:especially|usually|typically|often|such as|including|e\.g\.|"
    r"as opposed to|rather than|so that|so as to|in order to)\b|: | -- ?"
)


def format_meaning(gloss: str) -> str:
    definition = EXAMPLES_START_PATTERN.split(gloss)[0]
    # A few definitions are entirely in parentheses.
    definition = PARENTHESES_PATTERN.sub("", definition).strip(" ;:,") or definition.strip("() ")
    meaning, *other_clauses = (clause.strip() for clause in definition.split(";"))
    for clause in other_clauses:
        if len(meaning) < MIN_MEANING_LENGTH and 0 < len(clause) < MAX_MEANING_LENGTH:
            meaning = f"{meaning}; {clause}"
    if len(meaning) > MAX_MEANING_LENGTH and (
        match := OPTIONAL_CLAUSE_PATTERN.search(meaning, MIN_MEANING_LENGTH)
    ):
        meaning = meaning[: match.start()]
    return (
        meaning.replace("`", "'")
        .replace("of or pertaining to", "relating to")
        .replace("of or relating to", "relating to")
    )


def find_example(gloss: str, word: str) -> str | None:
    """A synset's examples may use any of its synonyms, so return one that uses `word`."""
    stem = get_stem(word.split()[0])
    examples: list[str] = EXAMPLE_PATTERN.findall(gloss)
    for example in examples:
        if f" {stem}" in f" {example.lower()}" and len(example) <= MAX_EXAMPLE_LENGTH:
            return example.replace("`", "'").strip()
    return None
