async def test_lists_only_the_languages_that_the_translator_has(client, translator):
    translator.language_codes = ["en", "es"]

    response = await client.get("/languages")

    assert response.json()["items"] == [{"code": "es", "name": "Spanish", "nativeName": "Español"}]


async def test_lists_every_language_when_the_translator_has_never_answered(client, translator):
    translator.is_failing = True

    response = await client.get("/languages")

    assert len(response.json()["items"]) == 49


async def test_answers_when_the_translator_hangs(client, translator, monkeypatch):
    monkeypatch.setattr("clipband.translation.proxy.LANGUAGES_TIMEOUT_SECONDS", 0.01)
    translator.delay_seconds = 60

    response = await client.get("/languages")

    assert response.status_code == 200


async def test_keeps_the_last_known_list_during_an_outage(client, translator, monkeypatch):
    monkeypatch.setattr("clipband.translation.proxy.LANGUAGES_REFRESH_INTERVAL_SECONDS", 0)
    translator.language_codes = ["vi"]
    await client.get("/languages")
    translator.is_failing = True

    response = await client.get("/languages")

    assert [language["code"] for language in response.json()["items"]] == ["vi"]
