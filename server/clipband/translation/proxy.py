"""Adds timeouts, request coalescing and cache writes to the calls of a `Translator`."""

import asyncio
import logging
from time import monotonic

from clipband.database import Database
from clipband.errors import ServiceUnavailableError
from clipband.translation.cache import find_translation, save_translation
from clipband.translation.languages import LANGUAGES, Language
from clipband.translation.translator import Translator

# The app abandons a request after 10 s.
TRANSLATION_TIMEOUT_SECONDS = 8
LANGUAGES_TIMEOUT_SECONDS = 2
LANGUAGES_REFRESH_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


class TranslatorProxy:
    def __init__(self, translator: Translator, database: Database) -> None:
        self._translator = translator
        self._database = database
        self._pending_tasks: dict[tuple[str, str], asyncio.Task[str]] = {}
        self._languages = LANGUAGES
        self._languages_expire_at = monotonic()

    async def translate(self, lang: str, text: str) -> str:
        """Concurrent calls with the same `lang` and `text` share one upstream request."""
        key = (lang, text)
        if key not in self._pending_tasks:
            task = asyncio.create_task(self._translate_and_save(lang, text))
            task.add_done_callback(lambda _: self._pending_tasks.pop(key))
            self._pending_tasks[key] = task
        # A cancelled caller must not cancel the task that other callers await.
        return await asyncio.shield(self._pending_tasks[key])

    async def list_languages(self) -> list[Language]:
        """Return the installed languages, or the last known list while the translator is down."""
        if monotonic() >= self._languages_expire_at:
            self._languages_expire_at = monotonic() + LANGUAGES_REFRESH_INTERVAL_SECONDS
            await self._refresh_languages()
        return self._languages

    async def _refresh_languages(self) -> None:
        try:
            async with asyncio.timeout(LANGUAGES_TIMEOUT_SECONDS):
                codes = await self._translator.list_language_codes()
        except (ServiceUnavailableError, TimeoutError) as error:
            logger.warning("cannot list the translator's languages: %r", error)
            return
        self._languages = [language for language in LANGUAGES if language.code in codes]

    async def _translate_and_save(self, lang: str, text: str) -> str:
        # An identical task may have finished since the caller's own cache miss.
        async with self._database.connect() as connection:
            cached_text = await find_translation(connection, lang, text)
        if cached_text is not None:
            return cached_text

        translated_text = await self._request_translation(lang, text)
        # LibreTranslate echoes the input when its model produces nothing.
        if translated_text != text:
            async with self._database.begin() as connection:
                await save_translation(connection, lang, text, translated_text)
        return translated_text

    async def _request_translation(self, lang: str, text: str) -> str:
        try:
            async with asyncio.timeout(TRANSLATION_TIMEOUT_SECONDS):
                return await self._translator.translate(lang, text)
        except (ServiceUnavailableError, TimeoutError) as error:
            logger.warning("translation failed: lang=%s, cause=%r", lang, error)
            raise ServiceUnavailableError("Translation unavailable, try again") from error
