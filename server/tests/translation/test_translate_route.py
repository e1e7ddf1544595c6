import asyncio

import httpx
import pytest
from limits import RateLimitItemPerMinute


@pytest.fixture
def translate(client):
    async def translate(text="Good morning", lang="es"):
        return await client.post("/translate", json={"lang": lang, "text": text})

    return translate


@pytest.fixture
def limit_of_one(monkeypatch):
    monkeypatch.setattr(
        "clipband.translation.routes.UNCACHED_TRANSLATION_LIMIT", RateLimitItemPerMinute(1)
    )


async def test_returns_the_translation(translate):
    response = await translate()

    assert response.json() == {"text": "[es] Good morning"}


async def test_cached_translation_is_served_during_an_outage(translate, translator):
    await translate()
    translator.is_failing = True

    response = await translate()

    assert response.json() == {"text": "[es] Good morning"}


async def test_cache_is_separate_for_each_language(translate):
    await translate(lang="es")

    response = await translate(lang="vi")

    assert response.json() == {"text": "[vi] Good morning"}


async def test_concurrent_identical_requests_reach_the_translator_once(translate, translator):
    translator.delay_seconds = 0.05

    responses = await asyncio.gather(*(translate() for _ in range(30)))

    assert {response.json()["text"] for response in responses} == {"[es] Good morning"}
    assert translator.translation_count == 1


async def test_more_translations_than_database_connections_run_at_once(translate, translator):
    barrier = asyncio.Barrier(20)

    async def translate_after_barrier(lang, text):
        await barrier.wait()
        return "hola"

    translator.translate = translate_after_barrier

    responses = await asyncio.gather(*(translate(f"Line {number}") for number in range(20)))

    assert {response.status_code for response in responses} == {200}


async def test_upstream_failure_becomes_one_clear_error(translate, translator):
    translator.is_failing = True

    response = await translate()

    assert response.status_code == 503
    assert response.json()["message"] == "Translation unavailable, try again"


async def test_failure_is_not_cached(translate, translator):
    translator.is_failing = True
    await translate()
    translator.is_failing = False

    response = await translate()

    assert response.json() == {"text": "[es] Good morning"}


async def test_echoed_input_is_not_cached(translate, translator, monkeypatch):
    async def echo_text(lang, text):
        return text

    monkeypatch.setattr(translator, "translate", echo_text)
    await translate()
    monkeypatch.undo()

    response = await translate()

    assert response.json() == {"text": "[es] Good morning"}


async def test_slow_translator_times_out(translate, translator, monkeypatch):
    monkeypatch.setattr("clipband.translation.proxy.TRANSLATION_TIMEOUT_SECONDS", 0.01)
    translator.delay_seconds = 60

    response = await translate()

    assert response.status_code == 503


@pytest.mark.parametrize("text", ["😀" * 1000, "100% '); --", "</script>", "مرحبا"])
async def test_text_is_cached_unchanged(translate, text):
    await translate(text)

    response = await translate(text)

    assert response.json() == {"text": f"[es] {text}"}


@pytest.mark.parametrize("text", ["", "   ", "a" * 1001, "a\x00b"])
async def test_invalid_text_is_rejected(translate, text):
    response = await translate(text)

    assert response.status_code == 422


async def test_lone_surrogate_is_rejected(client):
    response = await client.post(
        "/translate",
        content=b'{"lang": "es", "text": "\\ud800"}',
        headers={"content-type": "application/json"},
    )

    assert response.status_code == 422


async def test_unsupported_language_is_rejected(translate):
    response = await translate(lang="xx")

    assert "unsupported language code" in response.json()["message"]


async def test_language_code_ignores_letter_case(translate):
    response = await translate(lang="PT-br")

    assert response.json() == {"text": "[pt-BR] Good morning"}


async def test_uncached_request_above_the_limit_is_refused(translate, limit_of_one):
    await translate("First line")

    response = await translate("Second line")

    assert response.status_code == 429


async def test_cached_request_is_not_limited(translate, limit_of_one):
    await translate()

    response = await translate()

    assert response.status_code == 200


async def test_limit_is_separate_for_each_client_address(app, translate, limit_of_one):
    await translate("First line")
    transport = httpx.ASGITransport(app=app, client=("127.0.0.2", 50000))

    async with httpx.AsyncClient(transport=transport, base_url="http://test") as other_client:
        response = await other_client.post("/translate", json={"lang": "es", "text": "Hello"})

    assert response.status_code == 200
