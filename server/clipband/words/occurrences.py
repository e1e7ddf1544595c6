"""Resolves each word of a transcript to a dictionary entry."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.dictionary.entries import EntriesByForm, Entry
from clipband.dictionary.lookup import find_phrasal_verb
from clipband.dictionary.part_of_speech import rank_entries
from clipband.dictionary.storage import DictionaryCache, is_dictionary_loaded
from clipband.dictionary.tokens import Token, is_content_word, list_stems, split_tokens
from clipband.errors import ServiceUnavailableError
from clipband.subtitles.schemas import TimedLine

TOPIC_STEM_COUNT = 60


class Occurrence(NamedTuple):
    line_index: int
    token: Token
    entry: Entry
    # The probability that `token` is a use of `entry`.
    probability: float


@dataclass(frozen=True)
class TranscriptIndex:
    tokens_by_line_index: dict[int, list[Token]]
    occurrences_by_headword: dict[str, list[Occurrence]]
    # The stems of the most frequent content words.
    topic_stems: set[str]


def group_occurrences(
    tokens_by_line_index: dict[int, list[Token]], entries_by_form: EntriesByForm
) -> dict[str, list[Occurrence]]:
    occurrences_by_headword = defaultdict(list)
    for line_index, tokens in tokens_by_line_index.items():
        for token in tokens:
            if token.form not in entries_by_form:
                continue
            entry, probability = rank_entries(token, entries_by_form[token.form])[0]
            # "figure out" is not a use of "figure".
            if not find_phrasal_verb(token, entry, entries_by_form):
                occurrence = Occurrence(line_index, token, entry, probability)
                occurrences_by_headword[entry.word].append(occurrence)
    return dict(occurrences_by_headword)


async def index_transcript(
    connection: AsyncConnection,
    lines: Sequence[TimedLine],
    dictionary_cache: DictionaryCache | None = None,
) -> TranscriptIndex:
    tokens_by_line_index = {line.index: split_tokens(line.text) for line in lines}
    tokens = [
        token for token in chain(*tokens_by_line_index.values()) if is_content_word(token.text)
    ]
    forms = {form for token in tokens for form in (token.form, token.phrasal_form) if form}
    entries_by_form = await (dictionary_cache or DictionaryCache()).find_entries(connection, forms)
    if not entries_by_form and not await is_dictionary_loaded(connection):
        raise ServiceUnavailableError(
            "word lists need the dictionary; run `clipband dictionary load DIRECTORY`"
        )
    return TranscriptIndex(
        tokens_by_line_index=tokens_by_line_index,
        occurrences_by_headword=group_occurrences(tokens_by_line_index, entries_by_form),
        topic_stems={stem for stem, _ in Counter(list_stems(tokens)).most_common(TOPIC_STEM_COUNT)},
    )
