import pytest
from rich.progress import Progress

from clipband.dictionary.building import build_dictionary
from clipband.dictionary.storage import replace_dictionary

# Invented records in WordNet's format.
WORDNET_FILES = {
    "data.noun": """\
  1 A licence header.
00000001 15 n 02 seaport 0 harbour 0 000 | a town for ships; "a busy seaport"; "a calm harbour"
00000002 27 n 02 indium 0 In 0 000 | a soft metal
00000003 23 n 02 inch 0 in 0 000 | a unit of length
00000004 15 n 02 Washington 0 WA 0 000 | a state
00000005 23 n 02 hectare 0 ha 0 000 | a unit of area
00000006 18 n 01 child 0 000 | a young person
00000007 06 n 01 plant 0 000 | a factory building
00000008 28 n 01 year 0 000 | twelve months
00000009 28 n 01 years 0 000 | old age
00000010 10 n 01 disparagement 0 000 | a belittling remark
00000011 18 n 01 toad 0 001 ;u 00000010 n 0000 | an unpleasant person
00000012 05 n 01 toad 0 000 | an animal like a frog
00000013 18 n 01 weasel 0 000 | an offensive term for a liar
00000014 05 n 01 crane 0 000 | a tall bird
00000015 06 n 01 crane 0 000 | a lifting machine
00000016 27 n 01 glass 0 000 | a clear material
00000017 04 n 01 going 0 000 | a departure
""",
    "data.verb": "00000001 38 v 01 go 0 000 01 + 02 00 | move to a place\n",
    "data.adj": "00000001 00 s 01 asleep(p) 0 000 | not awake\n",
    "data.adv": "00000001 02 r 01 soon 0 000 | after a short time\n",
    "index.sense": """\
crane%1:05:00:: 00000014 2 0
crane%1:06:00:: 00000015 1 9
go%2:38:00:: 00000001 1 300
""",
}


def write_wordnet_files(directory):
    for file_name, content in WORDNET_FILES.items():
        (directory / file_name).write_text(content)
    return directory


@pytest.fixture
def wordnet_directory(tmp_path):
    return write_wordnet_files(tmp_path)


@pytest.fixture(scope="module")
def forms_by_entry(tmp_path_factory):
    """Built once, because the worker processes take seconds to load the language data."""
    directory = write_wordnet_files(tmp_path_factory.mktemp("wordnet"))
    pronunciations_path = directory / "cmudict.dict"
    pronunciations_path.write_text("harbor HH AA1 R B ER0\n")
    return build_dictionary(directory, pronunciations_path, Progress(disable=True))


@pytest.fixture
async def get_entry(run_operation, client, forms_by_entry):
    await run_operation(replace_dictionary, forms_by_entry)

    async def get_entry(word):
        return (await client.get(f"/dictionary/{word}")).json()

    return get_entry


def list_meanings(entry):
    return [sense["meaningEn"] for sense in entry["senses"]]


async def test_irregular_inflections_resolve_without_exception_files(get_entry):
    entries = [await get_entry(word) for word in ("criteria", "went", "children")]

    assert [entry["word"] for entry in entries] == ["criterion", "go", "child"]


async def test_auxiliary_verbs_do_not_resolve_to_abbreviations(get_entry):
    entries = [await get_entry(word) for word in ("was", "has")]

    assert [entry["word"] for entry in entries] == ["be", "have"]


async def test_preposition_gets_no_entry_from_its_homographs(get_entry):
    assert (await get_entry("in"))["code"] == "not_found"


async def test_name_gets_no_entry(get_entry):
    assert (await get_entry("washington"))["code"] == "not_found"


async def test_rare_plural_entry_is_replaced_by_the_singular(get_entry):
    assert list_meanings(await get_entry("years")) == ["twelve months"]


async def test_common_plural_keeps_its_own_entry(get_entry):
    assert (await get_entry("glasses?context=I wear glasses"))["word"] == "glasses"


async def test_rare_participle_entry_is_replaced_by_the_verb(get_entry):
    assert (await get_entry("going"))["word"] == "go"


async def test_senses_are_ordered_by_corpus_count(get_entry):
    assert list_meanings(await get_entry("crane")) == ["a lifting machine", "a tall bird"]


async def test_everyday_sense_precedes_the_wordnet_sense(get_entry):
    assert list_meanings(await get_entry("plant"))[0] == "a living thing with leaves and roots"


async def test_sense_with_an_offensive_label_is_left_out(get_entry):
    assert list_meanings(await get_entry("toad")) == ["an animal like a frog"]


async def test_sense_with_an_offensive_gloss_is_left_out(get_entry):
    assert (await get_entry("weasel"))["code"] == "not_found"


async def test_british_spelling_gets_a_pronunciation(get_entry):
    assert (await get_entry("harbours"))["pronunciation"] == "ˈhɑːrbər"


async def test_common_word_gets_a_cefr_level(get_entry):
    assert (await get_entry("child"))["cefrLevel"] == "A1"


async def test_load_replaces_the_previous_dictionary(dictionary, get_entry):
    assert (await get_entry("mason"))["code"] == "not_found"


async def test_if_missing_loads_an_empty_database(run_command, wordnet_directory):
    result = await run_command("dictionary", "load", wordnet_directory, "--if-missing")

    assert result.stdout.startswith("Loaded ")


async def test_if_missing_skips_a_loaded_database(run_command, dictionary, wordnet_directory):
    result = await run_command("dictionary", "load", wordnet_directory, "--if-missing")

    assert result.stdout == "The dictionary is already loaded.\n"


async def test_wrong_directory_is_reported_by_missing_file(run_command, tmp_path):
    result = await run_command("dictionary", "load", tmp_path)

    assert "data.noun is missing or empty" in result.stderr


async def test_malformed_record_is_reported_by_file_and_line(run_command, wordnet_directory):
    (wordnet_directory / "data.verb").write_text("00000001 38 v 01 go | move\n")

    result = await run_command("dictionary", "load", wordnet_directory)

    assert "data.verb, line 1: not a valid WordNet record" in result.stderr
