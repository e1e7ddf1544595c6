"""Looks up the parts of an entry that do not depend on its senses."""

from typing import NamedTuple

from clipband.dictionary.entries import Headword
from clipband.dictionary.language_data import find_listed_level, get_frequency, list_forms
from clipband.dictionary.levels import estimate_difficulty, get_cefr_level
from clipband.dictionary.pronunciation import Transcriptions, find_pronunciation
from clipband.dictionary.schemas import CefrLevel


class HeadwordDetails(NamedTuple):
    forms: set[str]
    pronunciation: str | None
    cefr_level: CefrLevel | None
    difficulty: float


def look_up_details(
    headwords: list[Headword], transcriptions: Transcriptions
) -> dict[Headword, HeadwordDetails]:
    details_by_headword = {}
    for word, part_of_speech in headwords:
        forms = list_forms(word, part_of_speech)
        listed_level = find_listed_level(word, part_of_speech)
        difficulty = estimate_difficulty(sum(map(get_frequency, forms)), listed_level)
        details_by_headword[word, part_of_speech] = HeadwordDetails(
            forms=forms,
            pronunciation=find_pronunciation(transcriptions, word, part_of_speech),
            cefr_level=get_cefr_level(difficulty) if listed_level else None,
            difficulty=round(difficulty, 2),
        )
    return details_by_headword
