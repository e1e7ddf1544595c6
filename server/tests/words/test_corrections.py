import pytest

LINE_TEXT = "The children of the residents take a water taxi across the harbour."


@pytest.fixture
async def run_words(run_command, import_lines):
    await import_lines(LINE_TEXT)
    return lambda action, *arguments: run_command("words", action, "harbour0001", *arguments)


@pytest.fixture
def get_meanings(client):
    async def get_meanings():
        response = await client.get("/videos/harbour0001/words")
        return {item["word"]: item["meaningEn"] for item in response.json()["items"]}

    return get_meanings


async def test_list_prints_each_word_with_its_meaning(run_words):
    result = await run_words("list")

    assert result.stdout.splitlines() == [
        "harbour (noun, B2): a sheltered port",
        "resident (noun, B1): someone who lives in a place",
    ]


async def test_meaning_is_set_through_any_form_of_the_word(run_words, get_meanings):
    await run_words("set-meaning", "Residents", "a [bold]local[/bold] 100%")

    assert (await get_meanings())["resident"] == "a [bold]local[/bold] 100%"


async def test_added_word_takes_its_meaning_from_the_dictionary(run_words, get_meanings):
    await run_words("add", "children")

    assert (await get_meanings())["child"] == "a young person"


async def test_phrase_is_added_with_the_given_meaning(run_words, get_meanings):
    await run_words("add", "Water Taxi", "--meaning", "a boat for hire")

    assert (await get_meanings())["water taxi"] == "a boat for hire"


async def test_removed_word_leaves_the_list(run_words, get_meanings):
    await run_words("remove", "harbour")

    assert list(await get_meanings()) == ["resident"]


async def test_restored_word_keeps_its_corrected_meaning(run_words, get_meanings):
    await run_words("set-meaning", "harbour", "a place for boats")
    await run_words("remove", "harbour")

    await run_words("add", "harbour")

    assert (await get_meanings())["harbour"] == "a place for boats"


async def test_reimport_keeps_every_correction(run_words, import_lines, get_meanings):
    await run_words("set-meaning", "resident", "a local")
    await run_words("add", "children")
    await run_words("remove", "harbour")

    await import_lines("Many of us commute.", LINE_TEXT)

    assert await get_meanings() == {
        "commute": "travel to work",
        "child": "a young person",
        "resident": "a local",
    }


async def test_corrected_word_is_omitted_once_it_leaves_the_subtitles(
    run_words, import_lines, get_meanings
):
    await run_words("set-meaning", "resident", "a local")

    await import_lines("Many of us commute.")

    assert list(await get_meanings()) == ["commute"]


@pytest.mark.parametrize(
    "arguments", [("add", "children"), ("remove", "harbour"), ("set-meaning", "harbour", "a port")]
)
async def test_correction_reaches_a_syncing_phone(client, run_words, arguments):
    since = (await client.get("/catalogue")).json()["latestUpdatedAt"]

    await run_words(*arguments)

    response = await client.get("/catalogue", params={"since": since})
    assert [video["id"] for video in response.json()["items"]] == ["harbour0001"]


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("add", "criterion"), "'criterion' does not occur in the subtitles"),
        (("add", "?", "--meaning", "a mark"), "'?' does not occur in the subtitles"),
        (("add", "taxi"), "the dictionary has no entry for 'taxi'; give its meaning"),
        (("remove", "taxi"), "'taxi' is not in the word list"),
        (("set-meaning", "harbour", " "), "at least 1 character"),
        (("set-meaning", "harbour", "a" * 301), "at most 300 characters"),
    ],
)
async def test_invalid_correction_is_reported_by_cause(run_words, arguments, expected_message):
    result = await run_words(*arguments)

    assert expected_message in result.stderr


async def test_correction_of_a_draft_is_rejected(run_command, create_video):
    video_id = await create_video(status="draft")

    result = await run_command("words", "add", video_id, "harbour")

    assert "has no subtitles" in result.stderr
