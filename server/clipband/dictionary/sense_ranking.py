"""Orders the senses of an entry by how well each fits a line."""

from collections.abc import Set

from clipband.dictionary.entries import Entry, Sense
from clipband.dictionary.function_words import BE_FORMS, PREPOSITIONS
from clipband.dictionary.part_of_speech import OBJECT_STARTS
from clipband.dictionary.tokens import Token

LINE_KEYWORD_FACTOR = 3.0
TOPIC_KEYWORD_FACTOR = 1.6
TRANSITIVITY_MISMATCH_FACTOR = 0.2


def detect_transitive_use(token: Token) -> bool | None:
    """Return whether a verb has an object, or None when its neighbours do not show it."""
    is_passive = token.previous_text in BE_FORMS and token.form.endswith("ed")
    if is_passive or token.next_text in OBJECT_STARTS:
        return True
    if token.next_text in PREPOSITIONS and not token.form.endswith("ed"):
        return False
    return None


def rank_senses(
    entry: Entry, token: Token, line_stems: Set[str], topic_stems: Set[str] = frozenset()
) -> list[tuple[Sense, float]]:
    """Return the senses of `entry` with the probability of each at `token`, highest first."""
    is_transitive = detect_transitive_use(token)
    scored_senses = []
    for sense in entry.parse_senses():
        score = sense.weight
        for keyword in sense.keywords:
            if keyword in line_stems:
                score *= LINE_KEYWORD_FACTOR
            elif keyword in topic_stems:
                score *= TOPIC_KEYWORD_FACTOR
        if {is_transitive, sense.is_transitive} == {True, False}:
            score *= TRANSITIVITY_MISMATCH_FACTOR
        scored_senses.append((sense, score))
    total_score = sum(score for _, score in scored_senses)
    return sorted(
        ((sense, score / total_score) for sense, score in scored_senses), key=lambda pair: -pair[1]
    )
