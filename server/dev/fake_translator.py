from clipband.errors import ServiceUnavailableError


class FakeTranslator:
    def __init__(self) -> None:
        self.is_failing = False

    async def translate(self, lang: str, text: str) -> str:
        if self.is_failing:
            raise ServiceUnavailableError("the translation service is unavailable")
        return f"[{lang}] {text}"
