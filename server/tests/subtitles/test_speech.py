import pytest

from tests.subtitles.subtitle_files import read_cue_texts


@pytest.mark.parametrize(
    ("cue_text", "expected"),
    [
        ("<i>quite</i>\ncheap &amp; quick", "quite cheap & quick"),
        ("<Please sit down>", "Please sit down"),
        ("<I think so>", "I think so"),
        ('<font color="#ff0000"><B>Stop</B></font> here.', "Stop here."),
        ("<c.yellow><lang en-GB>Turn left.</lang></c>", "Turn left."),
        ("<i>An unclosed tag.", "An unclosed tag."),
        ("<mark>Any</mark> closed tag.", "Any closed tag."),
        ("{\\an8}On\\Nthe\\hroof.", "On the roof."),
        ("One<br>more.", "One more."),
        ("It&#39;s&nbsp;Ann&amp;#39;s.", "It's Ann's."),
        ("Null\x00 and\u200b escape\x1b.", "Null and escape."),
        ("Hel<00:00:00.500>lo there.", "Hello there."),
    ],
)
def test_markup_is_removed(cue_text, expected):
    assert read_cue_texts(cue_text) == [expected]


@pytest.mark.parametrize(
    "cue_text",
    [
        "[Music] Well, come in.",
        "[door\ncreaks]\nWell, come in.",
        "Well [laughs], come in.",
        "Well, (laughs) come in.",
        "Well, *sighs* come in.",
        "Well, [&nbsp;__&nbsp;] come in.",
        "(distant thunder)\nWell, come in.",
        "Well, come in. (DOOR CLOSES)",
        "Well, come in.\n<i>Laughter</i>",
        "Well, [? come ?] in.",
        "♪ Well, come in. ♪",
        "# Well, come in. #",
    ],
)
def test_sound_description_is_removed(cue_text):
    assert read_cue_texts(cue_text) == ["Well, come in."]


@pytest.mark.parametrize(
    "prefix",
    [
        ">> ",
        "&gt;&gt; ",
        "- ",
        "-",
        "– ",
        "TUTOR: ",
        "TUTOR:\n",
        "DR. LEE: ",
        "Speaker 2: ",
        "MAN (on radio): ",
        ">> Anna: ",
        "[Anna]: >> ",
        "<v Anna Lee>",
    ],
)
def test_speaker_change_is_removed_and_ends_the_line(prefix):
    assert read_cue_texts("I was going to", f"{prefix}Sit down.") == ["I was going to", "Sit down."]


@pytest.mark.parametrize(
    "cue_text",
    [
        "The bus (which is free) stops here.",
        "The European Union (EU) agreed.",
        "(And this is important.)",
        "We know that 2 < 3 and 5 > 4.",
        "Print items[0] for R&D.",
        "-5 degrees is cold.",
        "10:30 is too late.",
        "IELTS: An introduction.",
        "Remember: Check your spelling.",
        "Breakfast: The best meal.",
        "Student Life: A guide.",
        "A --> B is the route.",
        "9:00 -> 10:00 is free.",
    ],
)
def test_spoken_text_that_resembles_markup_remains(cue_text):
    assert read_cue_texts(cue_text) == [cue_text]


def test_dialogue_dashes_in_one_cue_give_two_lines():
    assert read_cue_texts("- tea or coffee\n- tea please") == ["tea or coffee", "tea please"]


def test_dash_inside_a_sentence_remains():
    assert read_cue_texts("It is easy", "- just ask.") == ["It is easy - just ask."]


def test_repeated_voice_does_not_end_the_line():
    assert read_cue_texts("<v Anna>I live", "<v Anna>in Leeds.") == ["I live in Leeds."]


def test_speaker_change_in_a_cue_without_speech_ends_the_line():
    assert read_cue_texts("I was", ">> [coughs]", "sorry.") == ["I was", "sorry."]


def test_alternating_names_are_speaker_labels():
    lines = read_cue_texts("Anna: Hi.", "Omar: Hello.", "Anna: Ready?", "Omar: Yes.")

    assert lines == ["Hi.", "Hello.", "Ready?", "Yes."]


def test_repeated_slogan_is_not_a_speaker_label():
    lines = ["Reading: It matters.", "Start now.", "Keep going.", "Reading: It matters."]

    assert read_cue_texts(*lines) == lines


def test_each_sung_verse_is_a_line():
    lines = read_cue_texts("Listen.", "♪ Rain on the roof ♪", "♪ Wind in the trees ♪")

    assert lines == ["Listen.", "Rain on the roof", "Wind in the trees"]
