"""Replaces `>>`, dialogue dashes, musical notes and labels such as `TUTOR:` with speaker marks."""

import re
from collections import Counter

from clipband.subtitles.cues import Cue
from clipband.subtitles.markup import SPEAKER_MARK, format_speaker_mark
from clipband.subtitles.punctuation import has_sentence_ending

NAME = r"[A-ZÀ-Þ][\w.'’-]{0,30}(?: (?:[A-ZÀ-Þ][\w.'’-]{0,30}|#?\d\d?)){0,3}"
LABEL = re.compile(
    rf"(?P<mark>{SPEAKER_MARK}\S* +)?(?P<name>{NAME})(?: ?\([^()]{{1,30}}\))? ?:"
    r"(?=[ .?!]|$|[A-Z][a-z])"
)
LABEL_AFTER_SENTENCE = re.compile(r"(?<=[a-z][.?!]) (?=[A-Z]{2,30}(?: [A-Z\d]{1,30})?: )")
CHEVRONS = re.compile(r"(?:^|(?<= ))>{2,}|^> ")
# A dash that touches a digit or a lower-case letter is text, as in -5 and --help.
LEADING_DASH = re.compile(r"[-‐–—]{1,2}(?: |$|(?=[^\da-z-]))")
DASH_AFTER_SENTENCE = re.compile(r"(?<=[.?!]) [-‐–—] ?(?=[A-Z])")
# Lyrics seldom have full stops, so a note before a capital letter starts a line as a speaker does.
NOTE_BEFORE_VERSE = re.compile(r"[♪♫♬♩🎵🎶] ?(?=[A-Z])")
# British broadcasters write a musical note as a number sign.
NUMBER_SIGN_NOTE = re.compile(r"^#(?= [A-Za-z])|(?<= )#$", re.MULTILINE)
NOTES = re.compile(r"[♪♫♬♩🎵🎶]+\ufe0f?")
ROLE = re.compile(
    r"\b(?:speaker|narrator|interviewer|interviewee|examiner|candidate|tutor|teacher|instructor"
    r"|student|professor|presenter|host|guest|announcer|audience|man|woman|boy|girl|voice-?over)"
    r"(?: #?\w\d?)?$",
    re.IGNORECASE,
)
# These words are spoken before a colon, so they are never a speaker's name.
SPOKEN_HEADING = re.compile(
    r"(?:ielts|note|tip|step|part|section|task|question|answer|example|number|rule|lesson|chapter"
    r"|episode|band|remember|warning|important|listen|look|repeat|say|first|second|third|next|then"
    r"|finally|now|so|and|but|or|ok|okay|one|two|three|four|five)\b",
    re.IGNORECASE,
)


def find_speaker_names(cues: list[Cue]) -> set[str]:
    """Return the labels that recur as speakers' names do, and not as a slogan or a heading does."""
    labels = (LABEL.match(row) for cue in cues if ":" in cue.text for row in cue.text.split("\n"))
    label_counts = Counter(label["name"] for label in labels if label)
    names = {name for name, count in label_counts.items() if count >= 2}
    if names:
        words = {word for cue in cues for word in cue.text.split()}
        names = {name for name in names if name.lower() not in words}
    labels_most_cues = sum(label_counts[name] for name in names) * 2 > len(cues)
    return names if len(names) >= 2 or labels_most_cues else set()


def is_speaker_label(label: re.Match[str], starts_sentence: bool, names: set[str]) -> bool:
    name, speech = label["name"], label.string[label.end() :].strip()
    if SPOKEN_HEADING.match(name):
        return False
    if label["mark"] == f"{SPEAKER_MARK} " or ROLE.search(name) or name in names:
        return True
    continues_sentence = not starts_sentence and speech[:1].islower()
    is_upper_case_sentence = " " in name and speech.isupper()
    return name.isupper() and not continues_sentence and not is_upper_case_sentence


def mark_dialogue_dash(row: str, is_dialogue_expected: bool) -> str:
    """Inside a sentence, a dash before a lower-case word is punctuation."""
    dash = LEADING_DASH.match(row)
    if dash is None:
        return row
    speech = row[dash.end() :]
    if is_dialogue_expected or not speech[:1].islower():
        return format_speaker_mark() + speech
    return row


def mark_speaker_changes(cue_text: str, starts_sentence: bool, names: set[str]) -> str:
    """A label in `names` is removed even if it is not in upper case."""
    rows = LABEL_AFTER_SENTENCE.sub("\n", NUMBER_SIGN_NOTE.sub("♪", cue_text)).split("\n")
    has_dash_pair = sum(LEADING_DASH.match(row) is not None for row in rows) >= 2
    marked_rows = []
    for row in rows:
        text = mark_dialogue_dash(row, starts_sentence or has_dash_pair)
        text = DASH_AFTER_SENTENCE.sub(format_speaker_mark(), text)
        text = " ".join(CHEVRONS.sub(format_speaker_mark(), text).split())
        label = LABEL.match(text)
        if label and is_speaker_label(label, starts_sentence, names):
            text = format_speaker_mark(label["name"]) + text[label.end() :]
        marked_rows.append(text)
        starts_sentence = has_sentence_ending(row)
    return NOTES.sub(" ", NOTE_BEFORE_VERSE.sub(format_speaker_mark(), " ".join(marked_rows)))
