"""Combines senses, inflections, levels and pronunciations into dictionary entries."""

from pathlib import Path

from rich.progress import Progress

from clipband.dictionary.entries import Entry, FormsByEntry, Sense, serialize_senses
from clipband.dictionary.everyday_senses import add_everyday_senses, read_everyday_senses
from clipband.dictionary.inflected_headwords import resolve_inflected_headwords
from clipband.dictionary.language_data import find_listed_level, get_frequency, list_forms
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
    return resolve_inflected_headwords(forms_by_entry, {word for word, _ in everyday_senses})
