import pytest

from clipband.subtitles.reader import UNPUNCTUATED_WARNING, read_subtitles
from tests.subtitles.subtitle_files import build_vtt, read_cue_texts, read_texts


def count_words(lines):
    return [len(line.split()) for line in lines]


@pytest.mark.parametrize(
    ("first_cue", "second_cue"),
    [
        ("Ask Dr. Lee at 9 a.m.", "on Monday."),
        ("We open at 9 a.m.", "Monday to Friday."),
        ("Please welcome Mrs.", "Patel."),
        ("It was written by J. K.", "Rowling."),
        ("She joined the U.S.", "Navy."),
        ("Meet me at St.", "Paul's."),
        ("It is 5 km.", "from here."),
        ("Take bus No.", "6 to town."),
        ("Name a city, e.g.", "Leeds."),
        ('"Really?"', "she asked."),
        ("I want to answer the...", "...phone."),
        ("Well...", "maybe."),
        ("1. Read the", "question."),
    ],
)
def test_punctuation_inside_a_sentence_does_not_end_the_line(first_cue, second_cue):
    assert read_cue_texts(first_cue, second_cue) == [f"{first_cue} {second_cue}"]


@pytest.mark.parametrize(
    "sentences",
    [
        ["Give it to me.", "Thanks."],
        ["No.", "OK.", "Why?", "Stop!"],
        ["We open at 9 a.m.", "Bring a pen."],
        ["So did I.", "Amazing."],
        ["Choose option B.", "Then stop."],
        ["I live in the U.S.", "It's big."],
        ["It costs 3.5 euros.", "20 people paid."],
        ['He said, "Stop.', 'Look around."', "We did."],
        ["I wonder...", "Never mind."],
        ["that is all.", "see you soon."],
    ],
)
def test_each_sentence_in_a_cue_is_a_line(sentences):
    assert read_cue_texts(" ".join(sentences)) == sentences


def test_sentence_of_25_words_is_one_line():
    assert count_words(read_cue_texts("word " * 13 + "word, " + "word " * 10 + "end.")) == [25]


def test_sentence_of_30_words_is_split_at_its_comma():
    assert count_words(read_cue_texts("word " * 13 + "word, " + "word " * 15 + "end.")) == [14, 16]


def test_long_sentence_without_a_comma_is_split_before_a_conjunction():
    assert count_words(read_cue_texts("word " * 18 + "because " + "word " * 10 + "end.")) == [
        18,
        12,
    ]


def test_sentence_above_12_seconds_is_split_at_its_comma():
    content = build_vtt(
        (0, 7000, "When the rain had stopped, we walked"), (7000, 14_000, "slowly to the station.")
    )

    assert read_texts(content) == ["When the rain had stopped,", "we walked slowly to the station."]


def test_title_without_a_full_stop_ends_at_a_long_pause():
    content = build_vtt((0, 2000, "Getting started"), (5000, 7000, "Welcome to the course."))

    assert read_texts(content) == ["Getting started", "Welcome to the course."]


def test_unpunctuated_text_is_split_at_a_pause():
    content = build_vtt(
        (0, 1000, "the tour"), (1000, 2000, "starts soon"), (3000, 4000, "be early")
    )

    assert read_texts(content) == ["the tour starts soon", "be early"]


def test_hesitation_after_an_article_does_not_split_unpunctuated_text():
    content = build_vtt((0, 1000, "we went to the"), (2000, 3000, "old harbour"))

    assert read_texts(content) == ["we went to the old harbour"]


@pytest.mark.parametrize(
    ("cue_text", "expected"), [("be early", [UNPUNCTUATED_WARNING]), ("Be early.", [])]
)
def test_only_unpunctuated_text_gives_a_warning(cue_text, expected):
    assert read_subtitles(build_vtt((0, 1000, cue_text))).warnings == expected
