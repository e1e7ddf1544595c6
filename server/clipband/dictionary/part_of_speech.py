"""Chooses among the entries of a form, such as the noun and the verb "record", by its neighbours.

Each rule multiplies an entry's corpus weight by a factor for its part of speech.
"""

from typing import NamedTuple

from clipband.dictionary.entries import Entry
from clipband.dictionary.function_words import (
    BE_FORMS,
    DETERMINERS,
    HAVE_FORMS,
    MODALS,
    OBJECT_PRONOUNS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    parse_word_set,
)
from clipband.dictionary.tokens import Token, is_content_word


class Factors(NamedTuple):
    noun: float = 1
    verb: float = 1
    adjective: float = 1
    adverb: float = 1


DEGREE_ADVERBS = parse_word_set("very too so quite pretty extremely fairly rather highly")
COMPARISON_WORDS = parse_word_set("more most less least")
LINKING_VERBS = BE_FORMS | parse_word_set(
    "become becomes became seem seems seemed feel feels felt look looks"
)
OBJECT_STARTS = DETERMINERS | OBJECT_PRONOUNS

# The share of an entry's occurrences that its base form, or one inflected form, accounts for.
BASE_FORM_FACTORS = Factors(verb=0.5)
INFLECTED_FORM_FACTORS = Factors(noun=0.5, verb=0.25, adjective=0.05, adverb=0.05)

FACTORS_BY_PREVIOUS_WORDS = (
    (DETERMINERS, Factors(verb=0.01, adverb=0.2)),
    ({"this"}, Factors(verb=0.3)),
    (MODALS, Factors(verb=50, adverb=10)),
    (SUBJECT_PRONOUNS, Factors(verb=30, adverb=10)),
    ({"to", "it", "which"}, Factors(verb=8)),
    (DEGREE_ADVERBS, Factors(adjective=20, adverb=20)),
    (COMPARISON_WORDS, Factors(verb=0.05, adjective=2)),
    (LINKING_VERBS, Factors(verb=0.03, adjective=8)),
    (PREPOSITIONS | HAVE_FORMS, Factors(verb=0.03)),
)
# These take priority for a participle, which is a verb after "is", "has" or "by".
PARTICIPLE_FACTORS_BY_PREVIOUS_WORDS = (
    (BE_FORMS, Factors(noun=0.2)),
    (HAVE_FORMS, Factors(verb=4)),
    (PREPOSITIONS | {"to"}, Factors(verb=0.5)),
    *FACTORS_BY_PREVIOUS_WORDS,
)
FACTORS_BY_NEXT_WORDS = (
    (OBJECT_STARTS, Factors(verb=8, adjective=0.3)),
    (MODALS | BE_FORMS | HAVE_FORMS | {"of"}, Factors(verb=0.15)),
)


def list_context_factors(token: Token) -> list[Factors]:
    is_participle = token.form.endswith(("ing", "ed", "en"))
    previous_word_rules = (
        PARTICIPLE_FACTORS_BY_PREVIOUS_WORDS if is_participle else FACTORS_BY_PREVIOUS_WORDS
    )
    context_factors = [
        next((factors for words, factors in rules if neighbour in words), Factors())
        for rules, neighbour in (
            (previous_word_rules, token.previous_text),
            (FACTORS_BY_NEXT_WORDS, token.next_text),
        )
    ]
    if token.previous_text in DETERMINERS or token.previous_text in PREPOSITIONS:
        # In a noun phrase, the last word is the noun and the words before it modify it.
        context_factors.append(Factors(adjective=3 if is_content_word(token.next_text) else 0.1))
    if token.text.endswith("'s") or token.previous_text.isdigit():
        context_factors.append(Factors(noun=50))
    return context_factors


def rank_entries(token: Token, entries: list[Entry]) -> list[tuple[Entry, float]]:
    """Return `entries` with the probability that `token` is a use of each, highest first."""
    if len(entries) == 1:
        return [(entries[0], 1)]
    context_factors = list_context_factors(token)
    scores = []
    for entry in entries:
        form_factors = BASE_FORM_FACTORS if entry.word == token.form else INFLECTED_FORM_FACTORS
        score = entry.weight
        for factors in (form_factors, *context_factors):
            score *= getattr(factors, entry.part_of_speech)
        scores.append(score)
    total_score = sum(scores)
    return sorted(
        ((entry, score / total_score) for entry, score in zip(entries, scores, strict=True)),
        key=lambda pair: (-pair[1], pair[0].word, pair[0].part_of_speech),
    )
