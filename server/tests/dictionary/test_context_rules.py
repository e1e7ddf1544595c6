import pytest

from clipband.dictionary.entries import Sense
from clipband.dictionary.part_of_speech import rank_entries
from clipband.dictionary.sense_ranking import rank_senses
from clipband.dictionary.tokens import split_tokens
from tests.fixtures.dictionary import build_entry


def find_token(line_text, form):
    return next(token for token in split_tokens(line_text) if token.form == form)


@pytest.mark.parametrize(
    ("line_text", "expected_part_of_speech"),
    [
        ("Thank you for the present.", "noun"),
        ("They often present well.", "verb"),
        ("Present your ideas clearly.", "verb"),
        ("All the students were present.", "adjective"),
        ("Use the present tense.", "adjective"),
    ],
)
def test_neighbours_select_the_part_of_speech(line_text, expected_part_of_speech):
    entries = [build_entry("present", name, "meaning") for name in ("noun", "verb", "adjective")]

    [(entry, _), *_] = rank_entries(find_token(line_text, "present"), entries)

    assert entry.part_of_speech == expected_part_of_speech


@pytest.mark.parametrize(
    ("line_text", "expected_meaning"),
    [("I decline the job.", "refuse"), ("Prices decline in winter.", "fall")],
)
def test_object_selects_the_verb_sense(line_text, expected_meaning):
    entry = build_entry(
        "decline", "verb", Sense("refuse", is_transitive=True), Sense("fall", is_transitive=False)
    )

    [(sense, _), *_] = rank_senses(entry, find_token(line_text, "decline"), set(), set())

    assert sense.meaning == expected_meaning
