import pytest

from clipband.errors import ServiceUnavailableError
from clipband.words.occurrences import index_transcript
from clipband.words.selection import select_words
from tests.fixtures.catalogue import build_lines
from tests.fixtures.dictionary import build_entry


@pytest.fixture
def build_list(database):
    async def build_list(*line_texts, band=5):
        async with database.connect() as connection:
            return select_words(await index_transcript(connection, build_lines(*line_texts)), band)

    return build_list


@pytest.fixture
async def graded_line(store_dictionary):
    """A line with 40 B1 words and 40 C1 words."""
    entries = [
        build_entry(f"level{difficulty}word{number}", "noun", "meaning", difficulty=difficulty)
        for difficulty in (3, 5)
        for number in range(40)
    ]
    await store_dictionary({entry: [] for entry in entries})
    return " ".join(entry.word for entry in entries)


async def test_inflections_are_grouped_under_the_headword(dictionary, build_list):
    [listed_word] = await build_list("Commuting is slow.", "She commutes, as I commuted.")

    assert (listed_word.word, listed_word.forms) == (
        "commute",
        ["commuted", "commutes", "commuting"],
    )


async def test_words_are_in_the_order_of_their_example_lines(dictionary, build_list):
    words = await build_list("Ask the residents.", "Hello.", "Walk to the harbour.")

    assert [(word.word, word.example_line_index) for word in words] == [
        ("resident", 0),
        ("harbour", 2),
    ]


@pytest.mark.parametrize(
    "line_text",
    [
        pytest.param("The children saw it.", id="elementary words"),
        pytest.param("Um, it is in there, uh, with us.", id="function words and fillers"),
        pytest.param("I met Mason today.", id="name"),
        pytest.param("Mason, come here.", id="name that starts a sentence"),
        pytest.param("We figured out why.", id="verb of a phrasal verb"),
        pytest.param("Go to harbour.example now.", id="part of an address"),
    ],
)
async def test_line_contributes_no_word(dictionary, build_list, line_text):
    assert await build_list(line_text) == []


async def test_subtitles_in_capitals_still_give_words(dictionary, build_list):
    [listed_word] = await build_list("WALK TO THE HARBOUR.")

    assert listed_word.word == "harbour"


async def test_part_of_speech_follows_the_line(dictionary, build_list):
    [listed_word] = await build_list("You should record your answer.")

    assert (listed_word.part_of_speech, listed_word.meaning_en) == ("verb", "store sound")


async def test_sense_follows_the_line(dictionary, build_list):
    [listed_word] = await build_list("He works at a steel plant.")

    assert listed_word.meaning_en == "a factory"


async def test_full_sentence_is_preferred_as_the_example(dictionary, build_list):
    [listed_word] = await build_list("The harbour.", "The boats wait in the harbour at night.")

    assert listed_word.example_line_index == 1


@pytest.mark.parametrize(("band", "expected_level"), [(4, "B1"), (7, "C1")])
async def test_band_selects_the_level(graded_line, build_list, band, expected_level):
    words = await build_list(graded_line, band=band)

    assert {word.cefr_level for word in words} == {expected_level}


@pytest.mark.parametrize(("suitable_count", "expected_size"), [(3, 10), (20, 20), (40, 30)])
async def test_size_follows_the_number_of_words_that_suit_the_band(
    graded_line, build_list, suitable_count, expected_size
):
    line_text = " ".join(graded_line.split()[: 40 + suitable_count])

    assert len(await build_list(line_text, band=8)) == expected_size


@pytest.mark.parametrize(("band", "expected_words"), [(4, ["journey"]), (5, [])])
async def test_elementary_word_is_listed_only_for_beginners(
    store_dictionary, build_list, band, expected_words
):
    await store_dictionary({build_entry("journey", "noun", "a trip", difficulty=2): []})

    assert [word.word for word in await build_list("A journey.", band=band)] == expected_words


@pytest.mark.parametrize(
    ("word", "part_of_speech", "expected_count"),
    [
        ("thriving", "adjective", 1),
        ("glacier", "noun", 1),
        ("faster", "adverb", 0),
        ("using", "noun", 0),
    ],
)
async def test_rare_entry_is_listed_unless_it_resembles_an_inflection(
    store_dictionary, build_list, word, part_of_speech, expected_count
):
    await store_dictionary({build_entry(word, part_of_speech, "meaning"): []})

    assert len(await build_list(word)) == expected_count


async def test_missing_dictionary_is_reported_with_the_command_that_loads_it(build_list):
    with pytest.raises(ServiceUnavailableError, match="clipband dictionary load"):
        await build_list("Walk to the harbour.")
