"""Identifies the slurs and obscenities that the dictionary leaves out."""

import re

from clipband.dictionary.function_words import parse_word_set
from clipband.dictionary.wordnet import Synset

OFFENSIVE_USAGE_LABELS = frozenset({"obscenity", "ethnic slur", "disparagement"})
OFFENSIVE_GLOSS_PATTERN = re.compile(
    r"\b(?:offensive|obscene|vulgar|coarse|derogatory|disparaging|insulting|pejorative)"
    r"(?:\)| (?:\w+ ){0,2}(?:terms?|names?|words?|slang|reference) (?:for|of|to|used)\b)"
    r"|ethnic slur|term of disparagement|slang for sex"
)
# WordNet leaves some senses of these words unlabelled.
OFFENSIVE_WORDS = parse_word_set(
    "arse arsehole asshole bitch blowjob bullshit cocksucker crap crappy cunt dickhead fag faggot "
    "fagot fuck fucker fucking goddamn motherfucker negro nigga nigger piss pissed pussy retard "
    "retarded shit shite shitty slut tit titty twat wank wanker whore"
)


def list_inoffensive_words(synset: Synset, usage_labels: set[str]) -> list[str]:
    if usage_labels & OFFENSIVE_USAGE_LABELS or OFFENSIVE_GLOSS_PATTERN.search(synset.gloss):
        return []
    if OFFENSIVE_WORDS.isdisjoint(synset.words):
        return synset.words
    # The first word of such a synset is the neutral term, and the others are mostly slang.
    return [word for word in synset.words[:1] if word not in OFFENSIVE_WORDS]
