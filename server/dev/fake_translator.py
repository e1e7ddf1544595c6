"""A `Translator` that returns "[lang] text" and can be set to fail or to respond slowly."""

import asyncio

from clipband.errors import ServiceUnavailableError
from clipband.translation.languages import LANGUAGES


class FakeTranslator:
    def __init__(self) -> None:
        self.is_failing = False
        self.delay_seconds = 0.0
        self.language_codes = [language.code for language in LANGUAGES]
        self.translation_count = 0

    async def translate(self, lang: str, text: str) -> str:
        self.translation_count += 1
        await self._simulate_request()
        return f"[{lang}] {text}"

    async def list_language_codes(self) -> list[str]:
        await self._simulate_request()
        return self.language_codes

    async def _simulate_request(self) -> None:
        await asyncio.sleep(self.delay_seconds)
        if self.is_failing:
            raise ServiceUnavailableError("the fake translator is set to fail")
