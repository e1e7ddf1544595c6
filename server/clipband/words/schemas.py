from typing import Annotated

from pydantic import StringConstraints

from clipband.dictionary.schemas import CefrLevel, PartOfSpeech
from clipband.schemas import ApiModel, StorableText

Meaning = Annotated[StorableText, StringConstraints(min_length=1, max_length=300)]


class ListedWord(ApiModel):
    word: str
    meaning_en: str
    example_line_index: int
    forms: list[str]
    part_of_speech: PartOfSpeech | None
    pronunciation: str | None
    cefr_level: CefrLevel | None


class VideoWord(ListedWord):
    video_id: str


class VideoWordList(ApiModel):
    items: list[VideoWord]


class WordCorrection(ApiModel):
    word: Annotated[StorableText, StringConstraints(min_length=1, max_length=60)]
    meaning_en: Meaning | None = None
