"""The `Translator` backed by the LibreTranslate server at LIBRETRANSLATE_URL."""

from typing import Annotated, TypeVar

import httpx
from pydantic import BaseModel, RootModel, StringConstraints, ValidationError

from clipband.errors import ServiceUnavailableError
from clipband.schemas import ApiModel, StorableText
from clipband.settings import Settings

SOURCE_LANGUAGE = "en"
# Overrides the httpx default of 5 s, which is shorter than the caller's total timeout.
HTTP_TIMEOUT_SECONDS = 10

ResponseBody = TypeVar("ResponseBody", bound=BaseModel)


class TranslateResponse(ApiModel):
    translated_text: Annotated[StorableText, StringConstraints(min_length=1)]


class SourceLanguage(BaseModel):
    code: str
    targets: list[str]


class LibreTranslateTranslator:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._base_url = settings.libretranslate_url
        self._api_key = settings.libretranslate_api_key

    async def translate(self, lang: str, text: str) -> str:
        body = {"q": text, "source": SOURCE_LANGUAGE, "target": lang, "format": "text"}
        if self._api_key:
            body["api_key"] = self._api_key.get_secret_value()
        response = await self._send_request("POST", "/translate", TranslateResponse, body)
        return response.translated_text

    async def list_language_codes(self) -> list[str]:
        response = await self._send_request("GET", "/languages", RootModel[list[SourceLanguage]])
        for language in response.root:
            if language.code == SOURCE_LANGUAGE:
                return language.targets
        raise ServiceUnavailableError("LibreTranslate has no model that translates from English")

    async def _send_request(
        self,
        method: str,
        path: str,
        response_type: type[ResponseBody],
        body: dict[str, str] | None = None,
    ) -> ResponseBody:
        if not self._base_url:
            raise ServiceUnavailableError("LIBRETRANSLATE_URL is not set")
        # The messages of httpx errors contain the URL, which may contain credentials.
        try:
            response = await self._http_client.request(
                method, self._base_url.rstrip("/") + path, json=body, timeout=HTTP_TIMEOUT_SECONDS
            )
            return response_type.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPStatusError as error:
            cause = f"status {error.response.status_code}"
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            cause = type(error).__name__
        except ValidationError:
            cause = "unexpected response body"
        raise ServiceUnavailableError(f"LibreTranslate {method} {path} failed: {cause}")
