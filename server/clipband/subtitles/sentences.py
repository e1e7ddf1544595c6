"""Groups timed words into sentences."""

import re
from itertools import accumulate, pairwise

import sentencex

from clipband.subtitles.clauses import has_sentence_case, requires_next_word
from clipband.subtitles.punctuation import CLOSING_PUNCTUATION, has_sentence_ending
from clipband.subtitles.timing import Word

MAX_WORDS_PER_SENTENCE_ENDING = 50
MIN_PAUSE_MS = 500
MIN_LONG_PAUSE_MS = 2500
ELLIPSES = ("...", "…")
# sentencex never splits inside quotation marks or brackets, but a quoted sentence is a line too.
ENCLOSING_PUNCTUATION = re.compile(r"[\"“”«»()\[\]{}`]|(?<!\w)['‘’]|['‘’](?!\w)")


def is_punctuated(words: list[Word]) -> bool:
    ending_count = sum(has_sentence_ending(word.text) for word in words)
    return ending_count * MAX_WORDS_PER_SENTENCE_ENDING >= len(words)


def find_sentence_starts(words: list[Word]) -> set[int]:
    """Return the indexes of the words that follow a sentence's final punctuation."""
    bare_texts = ENCLOSING_PUNCTUATION.sub("", " ".join(word.text for word in words)).split(" ")
    # Offsets count no spaces, so they hold whichever sentence gets the space between two.
    sentences = sentencex.segment("en", " ".join(bare_texts))
    end_offsets = set(accumulate(len(sentence.replace(" ", "")) for sentence in sentences))
    word_end_offsets = accumulate(len(text) for text in bare_texts)
    index_by_offset = {
        offset: index for index, offset in enumerate(word_end_offsets, 1) if offset in end_offsets
    }
    return set(index_by_offset.values())


def continues_sentence(previous: Word, word: Word) -> bool:
    """True for `"Really?" she asked` and for `see the... ...phone`."""
    if previous.text.endswith(ELLIPSES):
        return word.text.startswith(ELLIPSES)
    return previous.text[-1] in CLOSING_PUNCTUATION and word.text[0].islower()


def is_unpunctuated_boundary(previous: Word, word: Word, has_punctuation: bool) -> bool:
    gap_ms = word.start_ms - previous.end_ms
    if has_punctuation:
        # A title or a verse has no full stop even in a punctuated file.
        return gap_ms >= MIN_LONG_PAUSE_MS and previous.text[-1] != "," and word.text[0].isupper()
    if gap_ms >= MIN_LONG_PAUSE_MS:
        return True
    is_candidate = gap_ms >= MIN_PAUSE_MS or (word.starts_cue and has_sentence_case(word))
    return is_candidate and not requires_next_word(previous)


def split_sentences(words: list[Word], has_punctuation: bool) -> list[list[Word]]:
    sentence_starts = find_sentence_starts(words)
    boundaries = [
        index
        for index, (previous, word) in enumerate(pairwise(words), 1)
        if word.starts_turn
        or (index in sentence_starts and not continues_sentence(previous, word))
        or is_unpunctuated_boundary(previous, word, has_punctuation)
    ]
    return [words[start:end] for start, end in pairwise([0, *boundaries, len(words)])]
