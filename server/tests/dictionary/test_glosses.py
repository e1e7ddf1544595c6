import pytest

from clipband.dictionary.everyday_senses import read_everyday_senses
from clipband.dictionary.glosses import find_example, format_meaning


@pytest.mark.parametrize(
    ("gloss", "expected_meaning"),
    [
        ('a small boat; "they rowed the boat"', "a small boat"),
        ("(sailing) turn (a boat) into the wind", "turn into the wind"),
        ("(used to greet someone)", "used to greet someone"),
        ("calm; not easily worried", "calm; not easily worried"),
        ("a wall built out into the sea; often made of stone", "a wall built out into the sea"),
        ("of or relating to tides", "relating to tides"),
        (
            "a long journey made over the sea or through space, especially one that takes many "
            "months and has a scientific purpose",
            "a long journey made over the sea or through space",
        ),
    ],
)
def test_gloss_is_shortened_to_its_core_meaning(gloss, expected_meaning):
    assert format_meaning(gloss) == expected_meaning


def test_example_uses_the_headword_rather_than_a_synonym():
    gloss = 'start; "we begin at nine"; "the course commenced in May"'

    assert find_example(gloss, "commence") == "the course commenced in May"


def test_everyday_meanings_have_3_to_100_characters():
    meanings = [sense.meaning for senses in read_everyday_senses().values() for sense in senses]

    assert [meaning for meaning in meanings if not 3 <= len(meaning) <= 100] == []
