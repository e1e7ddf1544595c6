"""Removes descriptions of sounds, such as [Music] and (laughs), and keeps spoken asides."""

import re

from clipband.subtitles.markup import remove_marks
from clipband.subtitles.punctuation import has_sentence_ending, has_speech

MAX_DESCRIPTION_WORD_COUNT = 8
CONTEXT_LENGTH = 80

# The lookbehind keeps an index, as in items[0].
SQUARE_BRACKETS = re.compile(r" ?(?:(?<!\w)\[[^\[\]]*\]|\[[A-Z][A-Za-z ]{3,}\]):?")
# Transcribers write words that they are unsure of as [? these words ?].
UNCERTAIN_WORDS = re.compile(r"\[\?\s([^\[\]]*)\s\?\]")
OTHER_BRACKETS = re.compile(r" ?(?<!\w)(\([^()]+\)|\*[^\s*][^*]*\*|<[^\W\d][^<>]*>)(:?)")
SOUND = (
    r"applau(?:se|ds?|ding)|laugh(?:s|ter|ing)?|chuckl(?:es?|ing)|giggl(?:es?|ing)|music"
    r"|(?:sigh|cough|gasp|groan|grunt|scream|shout|whisper|cheer|sniff|beep)(?:s|ing)?"
    r"|clapping|sobbing|crying|singing|(?:clears|clearing) throat|inaudible|indistinct"
    r"|unintelligible|crosstalk|silence|pause|ring(?:s|ing)|slams"
)
SOUND_WORD = re.compile(rf"\b(?:{SOUND})\b", re.IGNORECASE)
BARE_SOUND_ROW = re.compile(r"(?:Laugh(?:s|ter)|Applause|LAUGH(?:S|TER)|APPLAUSE)")
# Descriptions are telegraphic, so these words and characters indicate a spoken aside.
SPEECH_INDICATOR = re.compile(
    r"\b(?:i|you|we|it|me|my|your|our|this|that|which|is|are|was|were|be|not|or|if|but|for|yes|no"
    r"|please)\b|[?!.]",
    re.IGNORECASE,
)


def is_outside_sentence(brackets: re.Match[str], starts_sentence: bool) -> bool:
    text, start, end = brackets.string, brackets.start(), brackets.end()
    text_before = remove_marks(text[max(0, start - CONTEXT_LENGTH) : start]).rstrip("->♪ ")
    if has_speech(text_before):
        return has_sentence_ending(text_before) or text_before.endswith((":", ")"))
    return starts_sentence or not has_speech(text[end : end + CONTEXT_LENGTH])


def is_description(brackets: re.Match[str], starts_sentence: bool) -> bool:
    content = brackets[1][1:-1]
    if len(content.split()) > MAX_DESCRIPTION_WORD_COUNT:
        return False
    if SOUND_WORD.search(content):
        return not SPEECH_INDICATOR.search(content.rstrip(".!"))
    return (
        brackets[1].startswith("(")
        and not SPEECH_INDICATOR.search(content)
        and is_outside_sentence(brackets, starts_sentence)
    )


def remove_sound_descriptions(cue_text: str, starts_sentence: bool) -> str:
    """`starts_sentence` says whether the speech before this cue ended its sentence."""

    def format_separator(brackets: re.Match[str]) -> str:
        next_character = brackets.string[brackets.end() : brackets.end() + 1]
        return " " if next_character.isalnum() else ""

    def replace_brackets(brackets: re.Match[str]) -> str:
        if is_description(brackets, starts_sentence):
            return format_separator(brackets)
        if brackets[1].startswith("<"):
            return f" {brackets[1][1:-1]}{brackets[2]}{format_separator(brackets)}"
        return brackets[0]

    text = SQUARE_BRACKETS.sub(format_separator, UNCERTAIN_WORDS.sub(r"\1", cue_text))
    text = OTHER_BRACKETS.sub(replace_brackets, text)
    rows = (row.strip() for row in text.split("\n"))
    return "\n".join(row for row in rows if row and not BARE_SOUND_ROW.fullmatch(remove_marks(row)))
