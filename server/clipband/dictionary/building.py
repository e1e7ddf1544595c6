"""Combines senses, inflections, levels and pronunciations into dictionary entries.

Importing this module loads about 100 MB of language data, which only the load command needs.
"""

from functools import cache
from pathlib import Path

from cefrpy import CEFRAnalyzer
from rich.progress import Progress
from wordfreq import word_frequency

from clipband.dictionary.entries import Entry, FormsByEntry, Sense, serialize_senses
from clipband.dictionary.inflections import list_forms
from clipband.dictionary.levels import estimate_difficulty, get_cefr_level
from clipband.dictionary.pronunciation import (
    Transcriptions,
    find_pronunciation,
    read_transcriptions,
)
from clipband.dictionary.schemas import PartOfSpeech
from clipband.dictionary.senses import build_senses
from clipband.dictionary.wordnet import read_synsets

MAX_SENSE_COUNT = 8
MIN_PLURAL_ENTRY_WEIGHT_RATIO = 0.2
PENN_TAGS = {
    PartOfSpeech.NOUN: "NN",
    PartOfSpeech.VERB: "VB",
    PartOfSpeech.ADJECTIVE: "JJ",
    PartOfSpeech.ADVERB: "RB",
}


@cache
def load_listed_levels() -> dict[tuple[str, str], float]:
    # cefrpy's own lookup raises IndexError for some words that it does not list.
    records = CEFRAnalyzer().yield_word_pos_level(pos_tag_as_string=True, word_level_as_float=True)
    return {(word, penn_tag): level for word, penn_tag, level in records}


def build_entry(
    word: str,
    part_of_speech: PartOfSpeech,
    forms: set[str],
    senses: list[Sense],
    transcriptions: Transcriptions,
) -> Entry:
    listed_level = load_listed_levels().get((word, PENN_TAGS[part_of_speech]))
    frequency = sum(word_frequency(form, "en") for form in forms)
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


def resolve_plural_entries(forms_by_entry: FormsByEntry) -> None:
    """Give a plural that is also a headword to either its own entry or the singular's.

    "glasses" keeps its entry. The entry "years" (old age) is rare next to "year" and is removed.
    """
    nouns = {
        entry.word: entry for entry in forms_by_entry if entry.part_of_speech == PartOfSpeech.NOUN
    }
    rare_plurals = set()
    for singular in nouns.values():
        for form in (forms_by_entry[singular] - {singular.word}) & nouns.keys():
            if nouns[form].weight >= singular.weight * MIN_PLURAL_ENTRY_WEIGHT_RATIO:
                forms_by_entry[singular].remove(form)
            else:
                rare_plurals.add(nouns[form])
    for plural in rare_plurals:
        del forms_by_entry[plural]


def build_dictionary(
    wordnet_directory: Path, pronunciations_path: Path | None, progress: Progress
) -> FormsByEntry:
    task_id = progress.add_task("Reading WordNet", total=None)
    transcriptions = read_transcriptions(pronunciations_path) if pronunciations_path else {}
    senses_by_headword = build_senses(read_synsets(wordnet_directory))

    progress.update(task_id, description="Building entries")
    forms_by_entry = {}
    for (word, part_of_speech), senses in progress.track(
        senses_by_headword.items(), task_id=task_id
    ):
        forms = list_forms(word, part_of_speech)
        forms_by_entry[build_entry(word, part_of_speech, forms, senses, transcriptions)] = forms
    resolve_plural_entries(forms_by_entry)
    return forms_by_entry
