"""Orders the senses of an entry by how well each fits a line."""

from clipband.dictionary.entries import Entry, Sense
from clipband.dictionary.function_words import BE_FORMS, PREPOSITIONS
from clipband.dictionary.part_of_speech import OBJECT_STARTS
from clipband.dictionary.tokens import Token

# Each keyword of a sense in the line, or among the video's frequent words, multiplies its weight.
LINE_MATCH_FACTOR = 2.6
TOPIC_MATCH_FACTOR = 1.6
MAX_MATCH_COUNT = 3
TRANSITIVITY_MISMATCH_FACTOR = 0.2
# Reserved for senses that the dictionary lacks, so that a poorly attested sense is never certain.
MISSING_SENSE_WEIGHT = 1.5


def detect_transitive_use(token: Token) -> bool | None:
    """Return whether a verb has an object, or None when its neighbours do not show it."""
    is_passive = token.previous_text in BE_FORMS and token.form.endswith("ed")
    if is_passive or token.next_text in OBJECT_STARTS:
        return True
    if token.next_text in PREPOSITIONS and not token.form.endswith("ed"):
        return False
    return None


def rank_senses(
    entry: Entry, token: Token, line_stems: set[str], topic_stems: set[str]
) -> list[tuple[Sense, float]]:
    """Return the senses of `entry` with the probability of each at `token`, highest first."""
    is_transitive = detect_transitive_use(token)
    scored_senses = []
    for sense in entry.parse_senses():
        score = sense.weight
        for stems, factor in ((line_stems, LINE_MATCH_FACTOR), (topic_stems, TOPIC_MATCH_FACTOR)):
            score *= factor ** min(len(stems.intersection(sense.keywords)), MAX_MATCH_COUNT)
        if {is_transitive, sense.is_transitive} == {True, False}:
            score *= TRANSITIVITY_MISMATCH_FACTOR
        scored_senses.append((sense, score))
    total_score = MISSING_SENSE_WEIGHT + sum(score for _, score in scored_senses)
    return sorted(
        ((sense, score / total_score) for sense, score in scored_senses), key=lambda pair: -pair[1]
    )
