import codecs

import pytest

from clipband.errors import InputTooLargeError, InvalidInputError
from clipband.subtitles.reader import MAX_SUBTITLE_BYTES, read_subtitles
from tests.subtitles.subtitle_files import (
    build_consecutive_cues,
    build_sbv,
    build_srt,
    build_vtt,
    read_texts,
    read_timed_texts,
)

CUES = [(1000, 3000, "The café charges £25."), (4000, 6000, "That isn’t cheap.")]
SRT = build_srt(*CUES)
VTT = build_vtt(*CUES)
VTT_WITH_METADATA = """WEBVTT - Prices
Kind: captions

STYLE
::cue { color: lime }

NOTE Checked by the
curator.

first-cue
00:01.000 --> 00:03.000 align:start position:0%
The café charges £25.

NOTE
A second remark.

second-cue
00:04.000 --> 00:06.000
That isn’t cheap.

NOTE End
"""
EQUIVALENT_FILES = {
    "SRT": SRT,
    "WebVTT": VTT,
    "SBV": build_sbv(*CUES),
    "UTF-8 BOM": codecs.BOM_UTF8 + SRT,
    "UTF-16 LE": codecs.BOM_UTF16_LE + SRT.decode().encode("utf-16-le"),
    "UTF-16 BE": codecs.BOM_UTF16_BE + VTT.decode().encode("utf-16-be"),
    "Windows-1252": SRT.decode().encode("cp1252"),
    "decomposed accents": SRT.decode().replace("é", "e\u0301").encode(),
    "CRLF": SRT.replace(b"\n", b"\r\n"),
    "CR": SRT.replace(b"\n", b"\r"),
    "CRLF converted twice": SRT.replace(b"\n", b"\r\r\n"),
    "no cue numbers": SRT.replace(b"1\n0", b"0").replace(b"2\n0", b"0"),
    "no milliseconds": SRT.replace(b",000", b""),
    "no blank lines": SRT.replace(b"\n\n", b"\n"),
    "double spacing": SRT.replace(b"\n", b"\n\n"),
    "trailing spaces": SRT.replace(b"\n", b"  \n"),
    "no spaces around the arrow": SRT.replace(b" --> ", b"-->"),
    "no final line break": SRT.rstrip(),
    "cues out of order": build_srt(*reversed(CUES)),
    "each cue written twice": build_vtt(*sorted(CUES * 2)),
    "NOTE, STYLE and identifiers": VTT_WITH_METADATA.encode(),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=list(EQUIVALENT_FILES))
def test_equivalent_file_gives_the_same_lines(content):
    assert read_timed_texts(content) == CUES


def test_utf8_with_mixed_scripts_is_not_read_as_windows_1252():
    content = build_srt((0, 2000, "The café sign says 昆副窘冯昆副窘冯."))

    assert read_texts(content) == ["The café sign says 昆副窘冯昆副窘冯."]


def test_short_fraction_is_read_as_a_decimal():
    assert read_timed_texts(b"00:00:01,5 --> 00:00:02,04\nYes.") == [(1500, 2040, "Yes.")]


@pytest.mark.parametrize("build_file", [build_srt, build_vtt, build_sbv])
def test_cue_that_is_only_a_number_is_speech(build_file):
    content = build_file(*build_consecutive_cues("It opened in", "1984", "at last."))

    assert read_texts(content) == ["It opened in 1984 at last."]


def test_cue_with_invalid_timing_is_reported_by_line_number():
    transcript = read_subtitles(SRT.replace(b"00:00:04,000", b"00:00:O4,000"))

    assert [line.text for line in transcript.lines] == ["The café charges £25."]
    assert transcript.warnings == ["skipped each cue whose timing is invalid, at line 6"]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "not SRT, WebVTT or SBV"),
        (b"<html><body>Sign in at 10:30</body></html>", "not SRT, WebVTT or SBV"),
        (b"\x89PNG\r\n\x1a\n\x00\x81\x8d\x90", "not text"),
        (b"WEBVTT\n", "no speech"),
        (build_srt((0, 2000, "[Music]"), (2000, 4000, "♪ ♪")), "no speech"),
    ],
)
def test_file_without_subtitled_speech_is_rejected(content, message):
    with pytest.raises(InvalidInputError, match=message):
        read_subtitles(content)


OVERSIZED_FILES = {
    "larger than 5 MB": SRT.ljust(MAX_SUBTITLE_BYTES + 1),
    "more than 100,000 cues": build_sbv((0, 1000, "No.")) * 100_001,
    "a cue above 100,000 characters": build_srt((0, 2000, "word " * 20_001)),
    "a word above 500 characters": build_srt((0, 2000, "a" * 501)),
    "more than 750,000 words": build_srt(*build_consecutive_cues(*["a " * 40_000] * 19)),
}


@pytest.mark.parametrize("message", OVERSIZED_FILES)
def test_file_above_a_limit_is_rejected(message):
    with pytest.raises(InputTooLargeError, match=message):
        read_subtitles(OVERSIZED_FILES[message])
