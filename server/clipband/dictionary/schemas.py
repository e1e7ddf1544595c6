from enum import StrEnum

from clipband.schemas import ApiModel


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"


class CefrLevel(StrEnum):
    A1 = "A1"
    A2 = "A2"
    B1 = "B1"
    B2 = "B2"
    C1 = "C1"
    C2 = "C2"


class DictionarySense(ApiModel):
    part_of_speech: PartOfSpeech
    meaning_en: str
    example: str | None


class DictionaryEntry(ApiModel):
    word: str
    pronunciation: str | None
    cefr_level: CefrLevel | None
    senses: list[DictionarySense]
