from itertools import pairwise

from hypothesis import given, reject, settings
from hypothesis import strategies as st

from clipband.errors import InvalidInputError
from clipband.subtitles.reader import read_subtitles
from tests.subtitles.subtitle_files import build_sbv, build_srt, build_vtt, read_texts

DERANDOMIZED = settings(derandomize=True, database=None, deadline=None, max_examples=200)

WORDS = ["the", "tour", "and", "I", "Leeds", "café", "£25", "isn’t", "Dr.", "no,", "ends.", "why?"]
SYNTAX_FRAGMENTS = [
    *'<>[](){}&;:-*♪"\\ \n\r\x00\x01\x02',
    *[
        "<i>",
        "</i>",
        "<v Ann>",
        "<00:00:01.000>",
        "&#1;",
        ">>",
        "MAN:",
        "-->",
        "NOTE",
        "[? ",
        " ?]",
    ],
]

file_builders = st.sampled_from([build_srt, build_vtt, build_sbv])
# Steps of 100 ms exclude the very short cues that mark rolling captions.
times_ms = st.integers(0, 600).map(lambda step: step * 100)
spoken_rows = st.lists(st.sampled_from(WORDS), min_size=1, max_size=40).map(" ".join)
arbitrary_texts = st.lists(st.sampled_from(SYNTAX_FRAGMENTS + WORDS) | st.text(max_size=3)).map(
    "".join
)


def build_cue_lists(texts):
    cues = st.tuples(times_ms, times_ms, texts)
    return st.lists(cues, min_size=1, max_size=12, unique_by=lambda cue: cue[0])


def assert_lines_are_valid(content):
    try:
        lines = read_subtitles(content).lines
    except InvalidInputError:
        reject()
    assert [line.index for line in lines] == list(range(len(lines)))
    assert all(line.end_ms <= next_line.start_ms for line, next_line in pairwise(lines))
    assert lines
    for line in lines:
        assert 0 < line.end_ms - line.start_ms <= 12_000
        assert 1 <= len(line.text.split()) <= 25
        assert min(line.text) >= " "


@DERANDOMIZED
@given(file_builders, build_cue_lists(arbitrary_texts | spoken_rows))
def test_any_cue_text_gives_valid_lines_or_an_input_error(build_file, cues):
    assert_lines_are_valid(build_file(*cues))


@DERANDOMIZED
@given(file_builders, build_cue_lists(spoken_rows), st.integers(0, 200), st.binary(max_size=4))
def test_corrupted_file_gives_valid_lines_or_an_input_error(build_file, cues, offset, replacement):
    content = build_file(*cues)

    assert_lines_are_valid(content[:offset] + replacement + content[offset + 2 :])


@DERANDOMIZED
@given(
    file_builders,
    build_cue_lists(spoken_rows),
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
)
def test_every_word_appears_once_and_in_order(build_file, cues, encoding):
    content = build_file(*cues).decode().encode(encoding)

    assert " ".join(read_texts(content)) == " ".join(text for _, _, text in sorted(cues))


@DERANDOMIZED
@given(file_builders, st.lists(spoken_rows, min_size=1, max_size=12))
def test_rolling_captions_give_every_word_once(build_file, rows):
    cues = []
    for index, (previous_row, row) in enumerate(pairwise([" ", *rows])):
        start_ms = index * 3000
        cues.append((start_ms, start_ms + 2990, f"{previous_row}\n{row}"))
        cues.append((start_ms + 2990, start_ms + 3000, f"{row}\n "))

    assert " ".join(read_texts(build_file(*cues))) == " ".join(rows)
