"""Combines senses, inflections, levels and pronunciations into dictionary entries.

Importing this module loads about 100 MB of language data, which only the load command needs.
"""

from functools import cache
from pathlib import Path

from cefrpy import CEFRAnalyzer
from rich.progress import Progress
from wordfreq import get_frequency_dict

from clipband.dictionary.entries import Entry, FormsByEntry, Sense, serialize_senses
from clipband.dictionary.everyday_senses import add_everyday_senses, read_everyday_senses
from clipband.dictionary.inflections import list_forms
from clipband.dictionary.levels import estimate_difficulty, get_cefr_level
from clipband.dictionary.pronunciation import (
    Transcriptions,
    find_pronunciation,
    read_transcriptions,
)
from clipband.dictionary.schemas import PartOfSpeech
from clipband.dictionary.wordnet import read_synsets
from clipband.dictionary.wordnet_senses import build_senses

MAX_SENSE_COUNT = 8
MIN_PLURAL_FREQUENCY_RATIO = 4
PENN_TAGS = {
    PartOfSpeech.NOUN: "NN",
    PartOfSpeech.VERB: "VB",
    PartOfSpeech.ADJECTIVE: "JJ",
    PartOfSpeech.ADVERB: "RB",
}


def get_frequency(form: str) -> float:
    return get_frequency_dict("en").get(form, 0)


@cache
def load_listed_levels() -> dict[str, dict[str, float]]:
    """Return the CEFR list's levels by word and Penn Treebank tag."""
    # cefrpy's own lookup raises IndexError for some words that it does not list.
    records = CEFRAnalyzer().yield_word_pos_level(pos_tag_as_string=True, word_level_as_float=True)
    levels: dict[str, dict[str, float]] = {}
    for word, penn_tag, level in records:
        levels.setdefault(word, {})[penn_tag] = level
    return levels


def find_listed_level(word: str, part_of_speech: PartOfSpeech) -> float | None:
    levels = load_listed_levels().get(word, {})
    # The list's tags are automatic: it has "tiger" only as an adjective and a name.
    return levels.get(PENN_TAGS[part_of_speech]) or min(levels.values(), default=None)


def build_entry(
    word: str,
    part_of_speech: PartOfSpeech,
    forms: set[str],
    senses: list[Sense],
    transcriptions: Transcriptions,
) -> Entry:
    listed_level = find_listed_level(word, part_of_speech)
    frequency = sum(map(get_frequency, forms))
    difficulty = estimate_difficulty(frequency, listed_level)
    commonest_senses = sorted(senses, key=lambda sense: -sense.weight)[:MAX_SENSE_COUNT]
    return Entry(
        word=word,
        part_of_speech=part_of_speech,
        pronunciation=find_pronunciation(transcriptions, word, part_of_speech),
        cefr_level=get_cefr_level(difficulty) if listed_level else None,
        difficulty=round(difficulty, 2),
        weight=round(sum(sense.weight for sense in senses), 2),
        senses_json=serialize_senses(commonest_senses),
    )


def resolve_plural_entries(forms_by_entry: FormsByEntry, everyday_words: set[str]) -> None:
    """Give a plural that is also a headword to either its own entry or the singular's.

    "physics" and "glasses" keep their entries. WordNet's "years" (old age) is removed.
    """
    nouns = {
        entry.word: entry for entry in forms_by_entry if entry.part_of_speech == PartOfSpeech.NOUN
    }
    removed_entries = set()
    for singular, singular_entry in nouns.items():
        min_frequency = get_frequency(singular) * MIN_PLURAL_FREQUENCY_RATIO
        for plural in (forms_by_entry[singular_entry] - {singular}) & nouns.keys():
            if plural in everyday_words or get_frequency(plural) >= min_frequency:
                forms_by_entry[singular_entry].remove(plural)
            else:
                removed_entries.add(nouns[plural])
    for entry in removed_entries:
        del forms_by_entry[entry]


def build_dictionary(
    wordnet_directory: Path, pronunciations_path: Path | None, progress: Progress
) -> FormsByEntry:
    task_id = progress.add_task("Reading WordNet", total=None)
    transcriptions = read_transcriptions(pronunciations_path) if pronunciations_path else {}
    wordnet_senses = build_senses(read_synsets(wordnet_directory))
    everyday_senses = read_everyday_senses()
    senses_by_headword = add_everyday_senses(wordnet_senses, everyday_senses)

    progress.update(task_id, description="Building entries")
    forms_by_entry = {}
    for (word, part_of_speech), senses in progress.track(
        senses_by_headword.items(), task_id=task_id
    ):
        forms = list_forms(word, part_of_speech)
        forms_by_entry[build_entry(word, part_of_speech, forms, senses, transcriptions)] = forms
    resolve_plural_entries(forms_by_entry, {word for word, _ in everyday_senses})
    return forms_by_entry
