"""Removes WordNet's rare entries for inflected forms, which would hide the usual meaning."""

from clipband.dictionary.entries import Entry, FormsByEntry
from clipband.dictionary.language_data import get_frequency
from clipband.dictionary.schemas import PartOfSpeech

MIN_PLURAL_FREQUENCY_RATIO = 4
MIN_PARTICIPLE_WEIGHT_RATIO = 0.08


def find_rare_plurals(forms_by_entry: FormsByEntry) -> set[Entry]:
    """Find "years" (old age), but not "physics", which is far commoner than "physic"."""
    nouns = {
        entry.word: entry for entry in forms_by_entry if entry.part_of_speech == PartOfSpeech.NOUN
    }
    return {
        nouns[plural]
        for singular, entry in nouns.items()
        for plural in (forms_by_entry[entry] - {singular}) & nouns.keys()
        if get_frequency(plural) < get_frequency(singular) * MIN_PLURAL_FREQUENCY_RATIO
    }


def find_rare_participles(forms_by_entry: FormsByEntry) -> set[Entry]:
    """Find the noun "using" (exploitation), but not the noun "building"."""
    verb_weights = {
        form: entry.weight
        for entry, forms in forms_by_entry.items()
        if entry.part_of_speech == PartOfSpeech.VERB
        for form in forms - {entry.word}
        if form.endswith(("ing", "ed"))
    }
    return {
        entry
        for entry in forms_by_entry
        if not entry.is_common
        and entry.weight < verb_weights.get(entry.word, 0) * MIN_PARTICIPLE_WEIGHT_RATIO
    }


def resolve_inflected_headwords(
    forms_by_entry: FormsByEntry, protected_words: set[str]
) -> FormsByEntry:
    rare_entries = find_rare_plurals(forms_by_entry) | find_rare_participles(forms_by_entry)
    entries = [
        entry
        for entry in forms_by_entry
        if entry not in rare_entries or entry.word in protected_words
    ]
    nouns = {entry.word for entry in entries if entry.part_of_speech == PartOfSpeech.NOUN}
    resolved = {entry: forms_by_entry[entry] for entry in entries}
    for entry in entries:
        # A plural that keeps its entry, such as "glasses", is no longer a form of the singular.
        if entry.part_of_speech == PartOfSpeech.NOUN:
            resolved[entry] = (resolved[entry] - nouns) | {entry.word}
    return resolved
