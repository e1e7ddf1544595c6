"""Ranks the plain-English meanings of everyday_senses.tsv above WordNet's.

WordNet orders senses by a small, old corpus, so its first "plant" is a factory and its first
"browser" is a shopper. In the file, the rows of a word are in order of how common they are.
"""

import csv
from collections import defaultdict
from dataclasses import replace
from pathlib import Path

from clipband.dictionary.entries import COMMON_ENTRY_WEIGHT, Sense, SensesByHeadword
from clipband.dictionary.keywords import extract_keywords
from clipband.dictionary.schemas import PartOfSpeech

EVERYDAY_SENSES_PATH = Path(__file__).with_suffix(".tsv")
COMPUTING_KEYWORDS = (
    "app browser button click code command computer data file folder install internet keyboard "
    "menu screen script software user web website"
)

# Shares of an entry's weight.
FIRST_SENSE_SHARE = 3.0
OTHER_SENSE_SHARE = 1.2
ALL_WORDNET_SENSES_SHARE = 0.4


def read_everyday_senses() -> SensesByHeadword:
    senses_by_headword = defaultdict(list)
    with EVERYDAY_SENSES_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE, restval=""):
            context_words = row["keywords"].replace("@computing", COMPUTING_KEYWORDS)
            keywords = extract_keywords(f"{row['meaning']} {context_words}", row["word"])
            senses_by_headword[row["word"], PartOfSpeech(row["part_of_speech"])].append(
                Sense(row["meaning"], keywords=keywords)
            )
    return dict(senses_by_headword)


def merge_senses(everyday_senses: list[Sense], wordnet_senses: list[Sense]) -> list[Sense]:
    wordnet_weight = sum(sense.weight for sense in wordnet_senses)
    shares = [
        FIRST_SENSE_SHARE,
        *(OTHER_SENSE_SHARE for _ in everyday_senses[1:]),
        *(ALL_WORDNET_SENSES_SHARE * sense.weight / wordnet_weight for sense in wordnet_senses),
    ]
    weight_per_share = (wordnet_weight + COMMON_ENTRY_WEIGHT) / sum(shares)
    return [
        replace(sense, weight=round(share * weight_per_share, 3))
        for sense, share in zip([*everyday_senses, *wordnet_senses], shares, strict=True)
    ]


def add_everyday_senses(
    wordnet_senses: SensesByHeadword, everyday_senses: SensesByHeadword
) -> SensesByHeadword:
    return wordnet_senses | {
        headword: merge_senses(senses, wordnet_senses.get(headword, []))
        for headword, senses in everyday_senses.items()
    }
