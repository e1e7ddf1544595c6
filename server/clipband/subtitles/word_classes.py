"""English words that make a line break before or after them likely or unlikely."""

# fmt: off
CONJUNCTIONS = frozenset({
    "and", "but", "or", "so", "because", "although", "though", "while", "whereas", "unless",
    "until", "if", "when", "whenever", "where", "which", "who", "whose", "since", "whether",
})
PHRASE_STARTS = frozenset({
    "that", "then", "now", "what", "how", "why", "as", "after", "before", "with", "without", "for",
    "in", "by", "from", "including", "such", "i", "we", "he", "she", "they", "you", "i'm", "i'll",
    "i've", "we're", "we'll", "we've", "you're", "you'll", "they're", "it's", "that's", "there's",
    "let's", "okay",
})
DANGLING_WORDS = CONJUNCTIONS - {"though"} | {
    "a", "an", "the", "my", "your", "our", "their", "its", "his", "of", "to", "for", "with", "at",
    "in", "from", "by", "into", "onto", "as", "than", "very", "is", "are", "was", "were", "be",
    "will", "would", "can", "could", "should", "have", "has", "i", "we", "he", "she", "they", "i'm",
    "we're", "you're", "they're", "it's", "that's", "there's", "let's", "um", "uh",
}
# fmt: on
NON_FINAL_ABBREVIATIONS = frozenset(
    {"mr.", "mrs.", "ms.", "dr.", "prof.", "rev.", "capt.", "sgt.", "mt.", "vs.", "e.g.", "i.e."}
)
# One of these with a capital letter starts a sentence even if the full stop before it is missing.
FUNCTION_WORDS = PHRASE_STARTS | DANGLING_WORDS | {"it", "this", "these", "there", "here"}


def requires_next_word(text: str) -> bool:
    word = normalize_word(text)
    return word in DANGLING_WORDS or word in NON_FINAL_ABBREVIATIONS


def has_sentence_case(text: str) -> bool:
    """True for `The`; false for `I` and `IELTS`, which are capitalized anywhere."""
    return text[0].isupper() and text[1:2].islower()


def normalize_word(text: str) -> str:
    return text.lower().replace("’", "'")
