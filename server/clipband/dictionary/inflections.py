"""Lists the forms under which a headword can occur."""

from itertools import chain

from lemminflect import getAllInflections, getAllInflectionsOOV

from clipband.dictionary.function_words import FUNCTION_WORDS
from clipband.dictionary.schemas import PartOfSpeech

UNIVERSAL_TAGS = {
    PartOfSpeech.NOUN: "NOUN",
    PartOfSpeech.VERB: "VERB",
    PartOfSpeech.ADJECTIVE: "ADJ",
    PartOfSpeech.ADVERB: "ADV",
}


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
