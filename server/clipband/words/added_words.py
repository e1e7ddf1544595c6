"""Builds the list entry of a word or phrase that the curator added."""

from clipband.dictionary.tokens import split_tokens
from clipband.words.candidates import build_candidate
from clipband.words.occurrences import TranscriptIndex
from clipband.words.schemas import ListedWord


def resolve_headword(index: TranscriptIndex, typed_word: str) -> str:
    """Return "criterion" for "Criteria". A phrase or an unknown word is only normalized."""
    form = " ".join(token.form for token in split_tokens(typed_word))
    if form in index.occurrences_by_headword:
        return form
    for headword, occurrences in index.occurrences_by_headword.items():
        if any(occurrence.token.form == form for occurrence in occurrences):
            return headword
    return form


def find_line_index(index: TranscriptIndex, phrase: str) -> int | None:
    for line_index, tokens in index.tokens_by_line_index.items():
        if tokens and f" {phrase} " in f" {' '.join(token.form for token in tokens)} ":
            return line_index
    return None


def build_added_word(
    index: TranscriptIndex, headword: str, meaning_en: str | None
) -> ListedWord | None:
    """Return None if `headword` is not in the transcript, or has no meaning from any source."""
    if headword in index.occurrences_by_headword:
        listed_word = build_candidate(index, headword).listed_word
        return listed_word.model_copy(update={"meaning_en": meaning_en or listed_word.meaning_en})
    line_index = find_line_index(index, headword)
    if line_index is None or meaning_en is None:
        return None
    return ListedWord(
        word=headword,
        meaning_en=meaning_en,
        example_line_index=line_index,
        forms=[headword],
        part_of_speech=None,
        pronunciation=None,
        cefr_level=None,
    )
