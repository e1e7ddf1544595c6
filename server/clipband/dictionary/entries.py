"""A dictionary entry as the server stores and ranks it."""

from dataclasses import dataclass, field
from typing import NamedTuple

from pydantic import TypeAdapter

from clipband.dictionary.schemas import CefrLevel, PartOfSpeech

# An entry of this weight occurs several times in WordNet's corpus, or has an everyday sense.
COMMON_ENTRY_WEIGHT = 8


@dataclass(frozen=True, slots=True)
class Sense:
    meaning: str
    example: str | None = None
    # Proportional to how often the word has this sense.
    weight: float = 1
    # Stems of the words that suggest this sense when they occur nearby.
    keywords: list[str] = field(default_factory=list)
    # None for a verb sense that occurs with and without an object, and for other parts of speech.
    is_transitive: bool | None = None


SENSES_ADAPTER = TypeAdapter(list[Sense])


class Entry(NamedTuple):
    """One headword in one part of speech."""

    word: str
    part_of_speech: PartOfSpeech
    pronunciation: str | None
    cefr_level: CefrLevel | None
    # 1 to 6 correspond to A1 to C2; rarer words have higher values.
    difficulty: float
    # The sum of the weights of the senses.
    weight: float
    # A word list reads a thousand entries and needs the senses of few, so they are parsed lazily.
    senses_json: str

    @property
    def is_common(self) -> bool:
        return self.weight >= COMMON_ENTRY_WEIGHT

    def parse_senses(self) -> list[Sense]:
        return SENSES_ADAPTER.validate_json(self.senses_json)


Headword = tuple[str, PartOfSpeech]
SensesByHeadword = dict[Headword, list[Sense]]
EntriesByForm = dict[str, list[Entry]]
FormsByEntry = dict[Entry, set[str]]


def serialize_senses(senses: list[Sense]) -> str:
    return SENSES_ADAPTER.dump_json(senses, exclude_defaults=True).decode()
