from typing import Protocol


class Translator(Protocol):
    """Translates English text. Every failure is a `ServiceUnavailableError`."""

    async def translate(self, lang: str, text: str) -> str: ...

    async def list_language_codes(self) -> list[str]: ...
