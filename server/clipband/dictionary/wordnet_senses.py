"""Builds each headword's senses from WordNet's synsets."""

import re
from collections import defaultdict
from collections.abc import Iterator

from clipband.dictionary.entries import Sense, SensesByHeadword
from clipband.dictionary.function_words import FUNCTION_WORDS
from clipband.dictionary.glosses import find_example, format_meaning
from clipband.dictionary.keywords import extract_keywords
from clipband.dictionary.offensive_senses import list_inoffensive_words
from clipband.dictionary.schemas import PartOfSpeech
from clipband.dictionary.tokens import VERB_PARTICLES
from clipband.dictionary.wordnet import Synset, SynsetId, Synsets

# Names are capitalized in WordNet, so they do not match.
WORD_PATTERN = re.compile(r"[a-z]+(?:['-]?[a-z])+")
PHRASAL_VERB_PATTERN = re.compile(rf"[a-z]+ (?:{'|'.join(VERB_PARTICLES)})")

TOPIC_POINTER = ";c"
USAGE_POINTER = ";u"
HYPONYM_POINTER = "~"
# Hypernym, similar adjective, derivation, part holonym, part meronym and topic.
RELATED_POINTERS = ("@", "&", "+", "#p", "%p", TOPIC_POINTER)
# The sentence frames of wninput(5) that have no direct object.
INTRANSITIVE_FRAMES = frozenset({1, 2, 3, 4, 6, 7, 12, 13, 22, 23, 26, 27, 28, 29, 32, 33, 34, 35})

SPECIALIZED_SENSE_FACTOR = 0.5
SECONDARY_SYNONYM_FACTOR = 0.6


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


def build_synset_senses(synset: Synset, synsets: Synsets, words: list[str]) -> Iterator[Sense]:
    """Yield the sense that `synset` gives to each of `words`."""
    meaning = format_meaning(synset.gloss)
    related_words = list_related_words(synset, synsets, *RELATED_POINTERS)
    shared_text = " ".join([synset.gloss, *synset.words, *related_words])
    hyponyms = list_related_words(synset, synsets, HYPONYM_POINTER)
    transitivities = {frame not in INTRANSITIVE_FRAMES for frame in synset.verb_frames}
    is_transitive = transitivities.pop() if len(transitivities) == 1 else None
    for word in words:
        # The hyponym "power plant" makes "power" a keyword of that sense of "plant".
        compounds = [hyponym for hyponym in hyponyms if word in hyponym.split()]
        yield Sense(
            meaning=meaning,
            example=find_example(synset.gloss, word),
            weight=estimate_weight(synset, word),
            keywords=extract_keywords(" ".join([shared_text, *compounds]), word),
            is_transitive=is_transitive,
        )


def is_headword(word: str, part_of_speech: PartOfSpeech) -> bool:
    # WordNet's entries for function words are homographs: its "in" is an inch.
    if word in FUNCTION_WORDS:
        return False
    is_phrasal_verb = part_of_speech == PartOfSpeech.VERB and PHRASAL_VERB_PATTERN.fullmatch(word)
    return bool(is_phrasal_verb or WORD_PATTERN.fullmatch(word))


def list_headwords_by_synset(synsets: Synsets) -> dict[SynsetId, list[str]]:
    """A synset of only names, compounds or offensive words is absent from the result."""
    headwords_by_synset = {}
    for (part_of_speech, _), synset in synsets.items():
        usage_labels = set(list_related_words(synset, synsets, USAGE_POINTER))
        words = list_inoffensive_words(synset, usage_labels)
        if headwords := [word for word in words if is_headword(word, part_of_speech)]:
            headwords_by_synset[synset.id] = headwords
    return headwords_by_synset


def build_senses(
    synsets: Synsets, headwords_by_synset: dict[SynsetId, list[str]]
) -> SensesByHeadword:
    senses_by_headword = defaultdict(list)
    for (part_of_speech, offset), words in headwords_by_synset.items():
        senses = build_synset_senses(synsets[part_of_speech, offset], synsets, words)
        for word, sense in zip(words, senses, strict=True):
            senses_by_headword[word, part_of_speech].append(sense)
    return dict(senses_by_headword)
