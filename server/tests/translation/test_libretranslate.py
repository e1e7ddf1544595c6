import json

import httpx
import pytest
from pydantic import SecretStr

from clipband.errors import ServiceUnavailableError
from clipband.settings import Settings
from clipband.translation.libretranslate import LibreTranslateTranslator


def build_translator(handle_request, url="http://translator.test/api/", api_key=None):
    settings = Settings.model_construct(libretranslate_url=url, libretranslate_api_key=api_key)
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return LibreTranslateTranslator(http_client, settings)


async def capture_request(**options):
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(200, json={"translatedText": "Hola"})

    await build_translator(handle_request, **options).translate("es", "Hello")
    return requests[0]


async def test_returns_the_translated_text():
    translator = build_translator(lambda _: httpx.Response(200, json={"translatedText": "Hola"}))

    assert await translator.translate("es", "Hello") == "Hola"


async def test_posts_to_the_translate_path_under_the_configured_url():
    request = await capture_request()

    assert (request.method, request.url) == ("POST", "http://translator.test/api/translate")


async def test_sends_plain_english_text():
    request = await capture_request()

    assert json.loads(request.content) == {
        "q": "Hello",
        "source": "en",
        "target": "es",
        "format": "text",
    }


async def test_sends_the_api_key_in_the_body():
    request = await capture_request(api_key=SecretStr("test-key"))

    assert json.loads(request.content)["api_key"] == "test-key"


@pytest.mark.parametrize("status_code", [400, 403, 429, 500])
async def test_error_status_is_reported(status_code):
    translator = build_translator(lambda _: httpx.Response(status_code, json={"error": "No"}))

    with pytest.raises(ServiceUnavailableError, match=f"status {status_code}"):
        await translator.translate("es", "Hello")


@pytest.mark.parametrize(
    "body", ["<html>", "{}", '{"translatedText": ""}', '{"translatedText": "a\\u0000"}']
)
async def test_unusable_body_is_reported(body):
    translator = build_translator(lambda _: httpx.Response(200, text=body))

    with pytest.raises(ServiceUnavailableError, match="unexpected response body"):
        await translator.translate("es", "Hello")


async def test_connection_error_is_reported_without_the_url():
    def refuse_connection(request):
        raise httpx.ConnectError(f"cannot reach {request.url}")

    with pytest.raises(ServiceUnavailableError) as error:
        await build_translator(refuse_connection).translate("es", "Hello")

    assert str(error.value) == "LibreTranslate POST /translate failed: ConnectError"


async def test_missing_url_is_reported_by_setting_name():
    with pytest.raises(ServiceUnavailableError, match="LIBRETRANSLATE_URL is not set"):
        await capture_request(url=None)


async def test_language_codes_are_the_targets_of_english():
    languages = [
        {"code": "es", "name": "Spanish", "targets": ["en"]},
        {"code": "en", "name": "English", "targets": ["es", "zh-Hans"]},
    ]
    translator = build_translator(lambda _: httpx.Response(200, json=languages))

    assert await translator.list_language_codes() == ["es", "zh-Hans"]


async def test_server_without_an_english_model_is_reported():
    translator = build_translator(lambda _: httpx.Response(200, json=[]))

    with pytest.raises(ServiceUnavailableError, match="no model that translates from English"):
        await translator.list_language_codes()
