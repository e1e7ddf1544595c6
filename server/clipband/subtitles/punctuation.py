"""What the punctuation at the end of a text says about it."""

import re

CLOSING_PUNCTUATION = "\"'”’»)]*"
LETTER_OR_DIGIT = re.compile(r"[^\W_]")


def has_sentence_ending(text: str) -> bool:
    return text.rstrip(CLOSING_PUNCTUATION).endswith((".", "?", "!", "…"))


def has_speech(text: str) -> bool:
    return LETTER_OR_DIGIT.search(text) is not None
