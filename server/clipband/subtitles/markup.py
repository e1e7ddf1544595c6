"""Turns a cue's markup into plain text.

Word timestamps and speaker changes survive as marks: whitespace-delimited tokens that start with
a control character. Control characters are removed from the input, so text cannot imitate a mark.
"""

import html
import re
import unicodedata

from clipband.subtitles.cues import TIMESTAMP, Cue, parse_timestamp

TIME_MARK = "\x01"
SPEAKER_MARK = "\x02"
MARK = re.compile(rf"[{TIME_MARK}{SPEAKER_MARK}]\S*")

INVISIBLE_CHARACTER = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]"
)
ENTITY = re.compile(r"&(?:amp;)?(#?\w{1,32};)")
ROW_BREAK = re.compile(r"<[bB][rR] ?/?>|\\N")
RUBY_TEXT = re.compile(r"<rt>[^<]*(?:</rt>)?")
# SubStation Alpha and MicroDVD overrides, such as {\an8} and {y:i}, are common in SRT files.
STYLE_OVERRIDE = re.compile(r"\{(?:\\[^{}]*|[A-Za-z]:[^{}]*|/?[biu])\}")
STYLE_TAG = re.compile(
    r"</[\w.]+ ?>"
    r"|<(?:[bcisuv]|em|strong|font|span|ruby)(?:\.[^\s<>]*)? ?>"
    r"|<lang[ .][^<>]*>"
    r"|<\w+ [\w-]+ ?=[^<>]*>",
    re.IGNORECASE,
)
OPENING_TAG = re.compile(r"<(\w+)>")
CLOSING_TAG = re.compile(r"</(\w+)>")
VOICE_TAG = re.compile(r"<v(?:\.[^\s<>]*)?\s([^<>]*)>")
TIME_TAG = re.compile(rf"<({TIMESTAMP})>")
TIME_TAG_INSIDE_WORD = re.compile(rf"(?<=\w)<{TIMESTAMP}>(?=\S)")


def format_speaker_mark(name: str = "") -> str:
    """An empty `name` stands for an unnamed speaker, who differs from every other."""
    return f" {SPEAKER_MARK}{'_'.join(name.casefold().split())} "


def format_time_mark(tag: re.Match[str]) -> str:
    time_ms = parse_timestamp(tag[1])
    return " " if time_ms is None else f" {TIME_MARK}{time_ms} "


def decode_entity(entity: re.Match[str]) -> str:
    """Decode `&#39;` and also `&amp;#39;`, which caption downloaders write."""
    return INVISIBLE_CHARACTER.sub("", html.unescape(f"&{entity[1]}"))


def convert_tags(text: str) -> str:
    closed_names = set(CLOSING_TAG.findall(text))
    text = STYLE_TAG.sub("", RUBY_TEXT.sub("", text))
    text = OPENING_TAG.sub(lambda tag: "" if tag[1] in closed_names else tag[0], text)
    text = TIME_TAG.sub(format_time_mark, TIME_TAG_INSIDE_WORD.sub("", text))
    return VOICE_TAG.sub(lambda tag: format_speaker_mark(tag[1]), text)


def convert_markup(cue_text: str) -> str:
    """Return plain text and marks, with single spaces inside each row."""
    text = INVISIBLE_CHARACTER.sub("", unicodedata.normalize("NFC", cue_text))
    text = ROW_BREAK.sub("\n", STYLE_OVERRIDE.sub("", text)).replace("\\h", " ")
    if "<" in text:
        text = convert_tags(text)
    rows = ENTITY.sub(decode_entity, text).split("\n")
    return "\n".join(" ".join(row.split()) for row in rows).rstrip()


def remove_marks(text: str) -> str:
    return " ".join(MARK.sub("", text).split())


def has_word_times(cues: list[Cue]) -> bool:
    return any(TIME_MARK in cue.text for cue in cues)
