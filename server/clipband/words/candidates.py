"""Chooses the part of speech, the sense and the example line of one headword in a video."""

from collections import defaultdict
from typing import NamedTuple

from clipband.dictionary.entries import Entry
from clipband.dictionary.sense_ranking import rank_senses
from clipband.dictionary.tokens import list_stems
from clipband.words.occurrences import Occurrence, TranscriptIndex
from clipband.words.schemas import ListedWord

MAX_RANKED_OCCURRENCES = 8
EXAMPLE_WORD_COUNTS = range(5, 21)
OTHER_EXAMPLE_LENGTH_FACTOR = 0.8


class Candidate(NamedTuple):
    listed_word: ListedWord
    # The probability that the part of speech and the sense fit the example line.
    confidence: float


def choose_entry(occurrences: list[Occurrence]) -> Entry:
    votes: dict[Entry, float] = defaultdict(float)
    for occurrence in occurrences:
        votes[occurrence.entry] += occurrence.probability
    return max(votes, key=lambda entry: votes[entry])


def choose_meaning(
    index: TranscriptIndex, occurrences: list[Occurrence]
) -> tuple[str, dict[int, float]]:
    """Return the likeliest meaning over all `occurrences`, and its probability by line index.

    A speaker tends to use a word in one sense throughout a video.
    """
    probabilities_by_meaning: dict[str, dict[int, float]] = defaultdict(dict)
    for line_index, token, entry, entry_probability in occurrences[:MAX_RANKED_OCCURRENCES]:
        line_stems = set(list_stems(index.tokens_by_line_index[line_index]))
        for sense, probability in rank_senses(entry, token, line_stems, index.topic_stems):
            probabilities_by_meaning[sense.meaning].setdefault(
                line_index, probability * entry_probability
            )
    return max(probabilities_by_meaning.items(), key=lambda item: sum(item[1].values()))


def build_candidate(index: TranscriptIndex, headword: str) -> Candidate:
    occurrences = index.occurrences_by_headword[headword]
    entry = choose_entry(occurrences)
    uses = [occurrence for occurrence in occurrences if occurrence.entry == entry]
    meaning, probabilities = choose_meaning(
        index, [use for use in uses if not use.token.is_name] or uses
    )

    def score_example(line_index: int) -> float:
        has_good_length = len(index.tokens_by_line_index[line_index]) in EXAMPLE_WORD_COUNTS
        return probabilities[line_index] * (1 if has_good_length else OTHER_EXAMPLE_LENGTH_FACTOR)

    example_line_index = max(probabilities, key=score_example)
    listed_word = ListedWord(
        word=headword,
        meaning_en=meaning,
        example_line_index=example_line_index,
        forms=sorted({occurrence.token.text for occurrence in occurrences}),
        part_of_speech=entry.part_of_speech,
        pronunciation=entry.pronunciation,
        cefr_level=entry.cefr_level,
    )
    return Candidate(listed_word, probabilities[example_line_index])
