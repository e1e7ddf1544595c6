"""Inflections, frequencies and CEFR levels from the data that three libraries bundle.

The data takes over 100 MB of memory, so only the load command imports this module.
"""

from functools import cache
from itertools import chain

from cefrpy import CEFRAnalyzer
from lemminflect import getAllInflections, getAllInflectionsOOV
from wordfreq import get_frequency_dict

from clipband.dictionary.function_words import FUNCTION_WORDS
from clipband.dictionary.schemas import PartOfSpeech

UNIVERSAL_TAGS = {
    PartOfSpeech.NOUN: "NOUN",
    PartOfSpeech.VERB: "VERB",
    PartOfSpeech.ADJECTIVE: "ADJ",
    PartOfSpeech.ADVERB: "ADV",
}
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


def list_forms(word: str, part_of_speech: PartOfSpeech) -> set[str]:
    if " " in word:
        verb, particle = word.split()
        return {f"{form} {particle}" for form in list_forms(verb, part_of_speech)}

    tag = UNIVERSAL_TAGS[part_of_speech]
    forms = {word, *chain(*getAllInflections(word, tag).values())}
    # Rules would give every adjective a comparative, so they apply only to nouns and verbs.
    if len(forms) == 1 and part_of_speech in (PartOfSpeech.NOUN, PartOfSpeech.VERB):
        forms.update(*getAllInflectionsOOV(word, tag).values())
    # "his" is not the plural of a noun, but "is" is a form of the function word "be".
    return forms if word in FUNCTION_WORDS else forms - FUNCTION_WORDS
