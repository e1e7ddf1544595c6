"""Builds each headword's senses from WordNet and from the supplement of everyday meanings."""

import csv
import re
from collections import defaultdict
from dataclasses import replace
from functools import cache
from pathlib import Path

from wordfreq import zipf_frequency

from clipband.dictionary.entries import Sense
from clipband.dictionary.function_words import FUNCTION_WORDS
from clipband.dictionary.glosses import find_example, format_meaning
from clipband.dictionary.offensive_senses import list_inoffensive_words
from clipband.dictionary.schemas import PartOfSpeech
from clipband.dictionary.tokens import VERB_PARTICLES, get_stem
from clipband.dictionary.wordnet import Synset, Synsets

SUPPLEMENT_PATH = Path(__file__).with_name("everyday_senses.tsv")

# Names are capitalized in WordNet, so they do not match.
WORD_PATTERN = re.compile(r"[a-z]+(?:['-]?[a-z])+")
PHRASAL_VERB_PATTERN = re.compile(rf"[a-z]+ (?:{'|'.join(VERB_PARTICLES)})")
KEYWORD_PATTERN = re.compile(r"[a-z]{3,}")
# More frequent words, such as "make" and "people", occur with every sense.
MAX_KEYWORD_ZIPF = 5.45

TOPIC_POINTER = ";c"
USAGE_POINTER = ";u"
HYPONYM_POINTER = "~"
# Hypernym, similar adjective, derivation, part holonym, part meronym and topic.
RELATED_POINTERS = ("@", "&", "+", "#p", "%p", TOPIC_POINTER)
# The sentence frames of wninput(5) that have no direct object.
INTRANSITIVE_FRAMES = frozenset({1, 2, 3, 4, 6, 7, 12, 13, 22, 23, 26, 27, 28, 29, 32, 33, 34, 35})

SPECIALIZED_SENSE_FACTOR = 0.5
SECONDARY_SYNONYM_FACTOR = 0.6
# The weights of a word's first and other supplement senses, relative to its WordNet total.
FIRST_SUPPLEMENT_WEIGHT = 3
OTHER_SUPPLEMENT_WEIGHT = 1.2

SensesByHeadword = dict[tuple[str, PartOfSpeech], list[Sense]]


@cache
def get_keyword(word: str) -> str | None:
    is_distinctive = word not in FUNCTION_WORDS and zipf_frequency(word, "en") < MAX_KEYWORD_ZIPF
    return get_stem(word) if is_distinctive else None


def extract_keywords(text: str, headword: str) -> list[str]:
    keywords = set(filter(None, map(get_keyword, KEYWORD_PATTERN.findall(text.lower()))))
    return sorted(keywords - {get_stem(headword.split()[0])})


def list_related_words(synset: Synset, synsets: Synsets, *symbols: str) -> list[str]:
    return [
        synsets[target_id].words[0]
        for symbol, target_id in synset.pointers
        if symbol in symbols and target_id in synsets
    ]


def estimate_weight(synset: Synset, word: str) -> float:
    """Add a pseudo-count to the corpus count, which is zero for most senses."""
    sense_number, tag_count = synset.usage_by_word.get(word, (1, 0))
    pseudo_count = 2 / sense_number**0.5
    if word != synset.words[0]:
        pseudo_count *= SECONDARY_SYNONYM_FACTOR
    if any(symbol in (TOPIC_POINTER, USAGE_POINTER) for symbol, _ in synset.pointers):
        pseudo_count *= SPECIALIZED_SENSE_FACTOR
    return round(tag_count + float(pseudo_count), 2)


def build_sense(synset: Synset, synsets: Synsets, word: str) -> Sense:
    # The hyponym "power plant" makes "power" a keyword of that sense of "plant".
    compounds = [
        hyponym
        for hyponym in list_related_words(synset, synsets, HYPONYM_POINTER)
        if word in hyponym.split()
    ]
    related_words = list_related_words(synset, synsets, *RELATED_POINTERS)
    keyword_text = " ".join([synset.gloss, *synset.words, *related_words, *compounds])
    transitivities = {frame not in INTRANSITIVE_FRAMES for frame in synset.verb_frames}
    return Sense(
        meaning=format_meaning(synset.gloss),
        example=find_example(synset.gloss, word),
        weight=estimate_weight(synset, word),
        keywords=extract_keywords(keyword_text, word),
        is_transitive=transitivities.pop() if len(transitivities) == 1 else None,
    )


def is_headword(word: str, part_of_speech: PartOfSpeech) -> bool:
    # WordNet's entries for function words are homographs: its "in" is an inch.
    if word in FUNCTION_WORDS:
        return False
    is_phrasal_verb = part_of_speech == PartOfSpeech.VERB and PHRASAL_VERB_PATTERN.fullmatch(word)
    return bool(is_phrasal_verb or WORD_PATTERN.fullmatch(word))


def read_supplement() -> SensesByHeadword:
    senses_by_headword = defaultdict(list)
    with SUPPLEMENT_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file, delimiter="\t", restval=""):
            keywords = extract_keywords(f"{row['meaning']} {row['keywords']}", row["word"])
            senses_by_headword[row["word"], PartOfSpeech(row["part_of_speech"])].append(
                Sense(row["meaning"], keywords=keywords)
            )
    return senses_by_headword


def merge_senses(supplement_senses: list[Sense], wordnet_senses: list[Sense]) -> list[Sense]:
    """Rank `supplement_senses` first but keep the total weight, which ranks parts of speech."""
    wordnet_weight = sum(sense.weight for sense in wordnet_senses)
    shares = [
        FIRST_SUPPLEMENT_WEIGHT,
        *(OTHER_SUPPLEMENT_WEIGHT for _ in supplement_senses[1:]),
        *(sense.weight / wordnet_weight for sense in wordnet_senses),
    ]
    scale = (wordnet_weight + FIRST_SUPPLEMENT_WEIGHT) / sum(shares)
    return [
        replace(sense, weight=round(share * scale, 3))
        for sense, share in zip([*supplement_senses, *wordnet_senses], shares, strict=True)
    ]


def build_senses(synsets: Synsets) -> SensesByHeadword:
    senses_by_headword = defaultdict(list)
    for (part_of_speech, _), synset in synsets.items():
        usage_labels = set(list_related_words(synset, synsets, USAGE_POINTER))
        for word in list_inoffensive_words(synset, usage_labels):
            if is_headword(word, part_of_speech):
                senses_by_headword[word, part_of_speech].append(build_sense(synset, synsets, word))
    for headword, senses in read_supplement().items():
        senses_by_headword[headword] = merge_senses(senses, senses_by_headword[headword])
    return dict(senses_by_headword)
