"""Finds the dictionary entry of a word as it appears in a subtitle line."""

from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.dictionary.entries import EntriesByForm, Entry
from clipband.dictionary.part_of_speech import rank_entries
from clipband.dictionary.schemas import DictionaryEntry, DictionarySense, PartOfSpeech
from clipband.dictionary.sense_ranking import rank_senses
from clipband.dictionary.storage import find_entries
from clipband.dictionary.tokens import Token, list_stems, split_tokens
from clipband.errors import NotFoundError

FIRST_ENTRY_SENSE_COUNT = 4
OTHER_ENTRY_SENSE_COUNT = 2


def find_phrasal_verb(token: Token, entry: Entry, entries_by_form: EntriesByForm) -> Entry | None:
    """Return the entry "give up" when `token`, a use of `entry`, is the verb of "gave up"."""
    if entry.part_of_speech == PartOfSpeech.VERB and token.phrasal_form in entries_by_form:
        return max(entries_by_form[token.phrasal_form], key=lambda phrasal: phrasal.weight)
    return None


def choose_entries(token: Token, entries_by_form: EntriesByForm, has_context: bool) -> list[Entry]:
    """Return the entries of one headword, the likeliest part of speech first."""
    entries = [entry for entry, _ in rank_entries(token, entries_by_form[token.form])]
    if phrasal_verb := find_phrasal_verb(token, entries[0], entries_by_form):
        return [phrasal_verb]
    # An exact entry takes priority, unless the line shows an inflection, as in "I saw it".
    has_exact_entry = any(entry.word == token.form for entry in entries)
    headword = token.form if has_exact_entry and not has_context else entries[0].word
    return [entry for entry in entries if entry.word == headword]


def build_response(entries: list[Entry], token: Token, line_stems: set[str]) -> DictionaryEntry:
    senses: list[DictionarySense] = []
    for entry in entries:
        sense_count = OTHER_ENTRY_SENSE_COUNT if senses else FIRST_ENTRY_SENSE_COUNT
        senses.extend(
            DictionarySense(
                part_of_speech=entry.part_of_speech, meaning_en=sense.meaning, example=sense.example
            )
            for sense, _ in rank_senses(entry, token, line_stems, topic_stems=set())[:sense_count]
        )
    return DictionaryEntry(
        word=entries[0].word,
        pronunciation=entries[0].pronunciation,
        cefr_level=entries[0].cefr_level,
        senses=senses,
    )


async def look_up_word(connection: AsyncConnection, word: str, context: str) -> DictionaryEntry:
    """`context` is the line that contains `word`, or an empty string."""
    form = " ".join(token.form for token in split_tokens(word))
    line_tokens = split_tokens(context)
    token_in_line = next((token for token in line_tokens if token.form == form), None)
    token = token_in_line or Token(form, form, is_lower_case=True, previous_text=".", next_text=".")

    # "co-operate" is indexed as "cooperate".
    spellings = [form, form.replace("-", "")]
    entries_by_form = await find_entries(connection, {*spellings, token.phrasal_form or form})
    spelling = next((spelling for spelling in spellings if spelling in entries_by_form), None)
    if spelling is None:
        raise NotFoundError(f"the dictionary has no entry for {word!r}")

    token = token._replace(form=spelling)
    entries = choose_entries(token, entries_by_form, has_context=token_in_line is not None)
    # "John" is not a toilet, but "University" is still a university.
    if token.is_name and not entries[0].is_common:
        raise NotFoundError(f"{word!r} is a name in this line, and the dictionary has no names")
    return build_response(entries, token, set(list_stems(line_tokens)))
