from urllib.parse import quote

import pytest


@pytest.fixture
def look_up(client, dictionary):
    async def look_up(word, context=""):
        return await client.get(f"/dictionary/{quote(word)}", params={"context": context})

    return look_up


async def test_returns_the_entry_of_a_headword(look_up):
    response = await look_up("harbour")

    assert response.json() == {
        "word": "harbour",
        "pronunciation": "ˈhɑːrbər",
        "cefrLevel": "B2",
        "senses": [{"partOfSpeech": "noun", "meaningEn": "a sheltered port", "example": None}],
    }


@pytest.mark.parametrize(
    ("word", "expected_headword"),
    [
        ("criteria", "criterion"),
        ("commuting", "commute"),
        ("HARBOURS", "harbour"),
        ("children's", "child"),
        ("children’s", "child"),
        ("residents’", "resident"),
        ("“harbour,”", "harbour"),
        ("Café", "cafe"),
        ("co-operates", "cooperate"),
        ("figured out", "figure out"),
    ],
)
async def test_resolves_a_form_to_its_headword(look_up, word, expected_headword):
    response = await look_up(word)

    assert response.json()["word"] == expected_headword


async def test_exact_entry_takes_priority_over_a_commoner_inflection(look_up):
    response = await look_up("saw")

    assert response.json()["word"] == "saw"


@pytest.mark.parametrize(
    ("word", "context", "expected_headword"),
    [
        ("saw", "I saw it yesterday.", "see"),
        ("saw", "Pass me the saw.", "saw"),
        ("figured", "She figured out the answer.", "figure out"),
        ("figured", "She figured it was late.", "figure"),
    ],
)
async def test_context_selects_the_headword(look_up, word, context, expected_headword):
    response = await look_up(word, context)

    assert response.json()["word"] == expected_headword


@pytest.mark.parametrize(
    ("word", "context", "expected_meanings"),
    [
        ("plant", "", ["a living thing with leaves", "a factory"]),
        ("plant", "The steel plant closed.", ["a factory", "a living thing with leaves"]),
        ("record", "Keep a record.", ["stored information", "store sound"]),
        ("record", "You can also record it.", ["store sound", "stored information"]),
    ],
)
async def test_sense_that_fits_the_context_comes_first(look_up, word, context, expected_meanings):
    response = await look_up(word, context)

    assert [sense["meaningEn"] for sense in response.json()["senses"]] == expected_meanings


async def test_name_does_not_get_the_meaning_of_a_rare_word(look_up):
    response = await look_up("Mason", "I met Mason today.")

    assert response.status_code == 404


@pytest.mark.parametrize("word", ["zzyzx", "%", "harb%", "' OR 1=1", "a\x00b", "😀", "مرحبا", " "])
async def test_unknown_word_is_not_found(look_up, word):
    response = await look_up(word)

    assert response.status_code == 404


@pytest.mark.parametrize(("word", "context"), [("a" * 101, ""), ("plant", "a" * 1001)])
async def test_overlong_input_is_rejected(look_up, word, context):
    response = await look_up(word, context)

    assert response.status_code == 422
