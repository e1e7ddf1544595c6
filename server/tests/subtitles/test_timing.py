import pytest

from tests.subtitles.subtitle_files import (
    build_srt,
    build_vtt,
    read_cue_texts,
    read_texts,
    read_timed_texts,
)


@pytest.mark.parametrize("build_file", [build_vtt, build_srt])
def test_rolling_captions_give_each_word_once(build_file):
    content = build_file(
        (0, 1500, "the tour starts"),
        (1500, 1510, "the tour starts"),
        (1510, 3000, "the tour starts\nat nine"),
    )

    assert read_timed_texts(content) == [(0, 3000, "the tour starts at nine")]


def test_three_row_rolling_captions_without_transitions_give_each_word_once():
    lines = read_cue_texts(
        "the tour", "the tour\nstarts", "the tour\nstarts\nat", "starts\nat\nten"
    )

    assert lines == ["the tour starts at ten"]


def test_row_spoken_twice_in_rolling_captions_remains_twice():
    content = build_vtt(
        (0, 1000, " \nthank you"),
        (1000, 1010, "thank you\n "),
        (1010, 2000, "thank you\nthank you"),
        (2000, 2010, "thank you\n "),
    )

    assert read_texts(content) == ["thank you thank you"]


def test_two_ordinary_cues_with_the_same_text_both_remain():
    assert read_cue_texts("No.", "No.") == ["No.", "No."]


def test_one_transition_cue_does_not_make_a_file_rolling():
    content = build_vtt((0, 1000, "No."), (1000, 1010, "No."), (1010, 2000, "No."))

    assert read_texts(content) == ["No.", "No."]


def test_repeated_first_row_in_an_ordinary_file_remains():
    assert read_cue_texts("No.", "No.\nI won't.") == ["No.", "No.", "I won't."]


def test_overlapping_cues_are_clamped_and_keep_their_text():
    content = build_vtt((0, 4000, "Come in."), (2000, 6000, "Sit down."), (5000, 7000, "Begin."))

    assert read_timed_texts(content) == [
        (0, 2000, "Come in."),
        (2000, 5000, "Sit down."),
        (5000, 7000, "Begin."),
    ]


def test_cues_that_start_together_share_their_time():
    content = build_vtt((0, 2000, "Left."), (0, 2000, "Here."))

    assert read_timed_texts(content) == [(0, 1000, "Left."), (1000, 2000, "Here.")]


def test_cue_whose_first_row_is_one_space_keeps_its_text_and_start():
    assert read_timed_texts(build_vtt((240, 3000, " \nWelcome."))) == [(240, 3000, "Welcome.")]


def test_sentences_in_one_cue_share_its_time_by_characters():
    content = build_vtt((0, 2000, "Yes. I can hear it."))

    assert read_timed_texts(content) == [(0, 500, "Yes."), (500, 2000, "I can hear it.")]


def test_word_timestamp_sets_the_start_of_a_line():
    content = build_vtt((0, 2000, "Yes.<00:00:01.200><c> I</c><00:00:01.400><c> can.</c>"))

    assert read_timed_texts(content) == [(0, 1200, "Yes."), (1200, 2000, "I can.")]


def test_long_silence_after_a_timed_word_is_not_part_of_the_line():
    content = build_vtt((0, 10_000, "Yes.<00:00:09.000><c> Next.</c>"))

    assert read_timed_texts(content) == [(0, 1325, "Yes."), (9000, 10_000, "Next.")]


def test_word_timestamp_outside_its_cue_is_ignored():
    content = build_vtt((5000, 7000, "Left.<00:00:01.000><c> Here.</c>"))

    assert read_timed_texts(content) == [(5000, 6000, "Left."), (6000, 7000, "Here.")]


def test_cue_that_ends_before_it_starts_gets_an_estimated_duration():
    assert read_timed_texts(build_vtt((5000, 4000, "Sit down."))) == [(5000, 5585, "Sit down.")]


def test_short_sentence_left_on_the_screen_stays_one_line():
    content = build_vtt((0, 60_000, "Thanks for watching."))

    assert read_timed_texts(content) == [(0, 12_000, "Thanks for watching.")]
