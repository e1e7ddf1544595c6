"""Combines senses, inflections, levels and pronunciations into dictionary entries."""

from collections import ChainMap
from collections.abc import Iterator
from concurrent.futures import Executor
from itertools import repeat
from pathlib import Path

from rich.progress import Progress

from clipband.dictionary.entries import Entry, FormsByEntry, Headword, Sense, serialize_senses
from clipband.dictionary.everyday_senses import add_everyday_senses, read_everyday_senses
from clipband.dictionary.headword_details import HeadwordDetails, look_up_details
from clipband.dictionary.inflected_headwords import resolve_inflected_headwords
from clipband.dictionary.pronunciation import Transcriptions, read_transcriptions
from clipband.dictionary.wordnet import read_synsets
from clipband.dictionary.wordnet_senses import build_senses, list_headwords_by_synset
from clipband.process_pool import create_process_pool

MAX_SENSE_COUNT = 8
WORKER_COUNT = 2


def build_entry(headword: Headword, senses: list[Sense], details: HeadwordDetails) -> Entry:
    word, part_of_speech = headword
    commonest_senses = sorted(senses, key=lambda sense: -sense.weight)[:MAX_SENSE_COUNT]
    return Entry(
        word=word,
        part_of_speech=part_of_speech,
        pronunciation=details.pronunciation,
        cefr_level=details.cefr_level,
        difficulty=details.difficulty,
        weight=round(sum(sense.weight for sense in senses), 2),
        senses_json=serialize_senses(commonest_senses),
    )


def submit_lookups(
    executor: Executor, headwords: list[Headword], transcriptions: Transcriptions
) -> Iterator[dict[Headword, HeadwordDetails]]:
    batches = [headwords[index::WORKER_COUNT] for index in range(WORKER_COUNT)]
    return executor.map(look_up_details, batches, repeat(transcriptions))


def build_dictionary(
    wordnet_directory: Path, pronunciations_path: Path | None, progress: Progress
) -> FormsByEntry:
    """Worker processes look up the headwords' details while this one builds their senses."""
    task_id = progress.add_task("Reading WordNet", total=None)
    transcriptions = read_transcriptions(pronunciations_path) if pronunciations_path else {}
    everyday_senses = read_everyday_senses()
    with create_process_pool(WORKER_COUNT) as executor:
        # These first batches also make the workers load their data while WordNet is read.
        everyday_details = submit_lookups(executor, list(everyday_senses), transcriptions)
        synsets = read_synsets(wordnet_directory)
        words_by_synset = list_headwords_by_synset(synsets)
        headwords = {
            (word, part_of_speech)
            for (part_of_speech, _), words in words_by_synset.items()
            for word in words
        }
        wordnet_details = submit_lookups(executor, list(headwords), transcriptions)
        wordnet_senses = build_senses(synsets, words_by_synset)
        details_by_headword = ChainMap(*wordnet_details, *everyday_details)
    senses_by_headword = add_everyday_senses(wordnet_senses, everyday_senses)

    progress.update(task_id, description="Building entries")
    forms_by_entry = {}
    for headword, senses in progress.track(senses_by_headword.items(), task_id=task_id):
        details = details_by_headword[headword]
        forms_by_entry[build_entry(headword, senses, details)] = details.forms
    return resolve_inflected_headwords(forms_by_entry, {word for word, _ in everyday_senses})
