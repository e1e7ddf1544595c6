from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from clipband.schemas import ApiModel, StorableText
from clipband.translation.languages import Language, normalize_language_code

MAX_TEXT_LENGTH = 1000


class TranslationRequest(ApiModel):
    lang: Annotated[str, AfterValidator(normalize_language_code)]
    text: Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH)]


class Translation(ApiModel):
    text: str


class LanguageList(ApiModel):
    items: list[Language]
