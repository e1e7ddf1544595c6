"""Converts the CMU Pronouncing Dictionary's ARPAbet to IPA, in a General American accent."""

import re
from collections import defaultdict
from pathlib import Path

from clipband.dictionary.function_words import parse_word_set
from clipband.dictionary.schemas import PartOfSpeech
from clipband.errors import InvalidInputError

# Each value is a word's variants, such as ["R EH1 K ER0 D", "R IH0 K AO1 R D"].
Transcriptions = dict[str, list[str]]

# Matches `record(2) R EH1 K ER0 D`, and the same pair as a quoted key and value.
RECORD_PATTERN = re.compile(
    r"""^\s*"?([A-Za-z'-]+)(?:\(\d\))?"?:? +"?([A-Z]{1,2}\d?(?: [A-Z]{1,2}\d?)*)\b""", re.MULTILINE
)

IPA_BY_PHONEME = {
    "AA": "ɑː", "AE": "æ", "AH": "ʌ", "AH0": "ə", "AO": "ɔː", "AW": "aʊ", "AY": "aɪ", "EH": "e",
    "ER": "ɜːr", "ER0": "ər", "EY": "eɪ", "IH": "ɪ", "IY": "iː", "IY0": "i", "OW": "oʊ",
    "OY": "ɔɪ", "UH": "ʊ", "UW": "uː", "UW0": "u", "CH": "tʃ", "DH": "ð", "HH": "h", "JH": "dʒ",
    "NG": "ŋ", "SH": "ʃ", "TH": "θ", "Y": "j", "ZH": "ʒ",
}  # fmt: skip
STRESS_MARKS = {"1": "ˈ", "2": "ˌ"}
# The consonant clusters that can start an English syllable.
ONSET_CLUSTERS = parse_word_set(
    "pl pr pj bl br bj tr tw dr dw kl kr kw kj gl gr gw gj fl fr fj vj θr ʃr mj hj "
    "sl sw sp st sk sm sn sf spl spr spj str skr skw skj"
)

AMERICAN_SPELLING_RULES = (
    ("our", "or"),
    (r"([iy])s(e|ing|ation|able)", r"\1z\2"),
    (r"([bt])re\b", r"\1er"),
    ("ence", "ense"),
    (r"ogue$", "og"),
    (r"mme$", "m"),
    (r"[ao]e(?=..)", "e"),
    (r"ll(?=[eio])", "l"),
    (r"l(?=ment|ful|$)", "ll"),
    (r"^scep", "skep"),
    ("jewellery", "jewelry"),
    ("manoeuvre", "maneuver"),
)
# The CMU dictionary does not say which variant belongs to which meaning.
HETERONYMS = {
    ("bass", "noun"): "B EY1 S",
    ("content", "adjective"): "K AH0 N T EH1 N T",
    ("invalid", "adjective"): "IH0 N V AE1 L AH0 D",
    ("lead", "noun"): "L IY1 D",
    ("lead", "verb"): "L IY1 D",
    ("live", "verb"): "L IH1 V",
    ("minute", "adjective"): "M AY0 N UW1 T",
    ("read", "noun"): "R IY1 D",
    ("read", "verb"): "R IY1 D",
    ("tear", "noun"): "T IH1 R",
    ("wind", "noun"): "W IH1 N D",
    ("wound", "noun"): "W UW1 N D",
    ("wound", "verb"): "W UW1 N D",
}


def read_transcriptions(path: Path) -> Transcriptions:
    transcriptions = defaultdict(list)
    for word, transcription in RECORD_PATTERN.findall(path.read_text(encoding="latin-1")):
        # A variant with no primary stress is a weak form, heard only in fast speech.
        if "1" in transcription:
            transcriptions[word.lower()].append(transcription)
    if not transcriptions:
        raise InvalidInputError(f"{path} contains no CMU Pronouncing Dictionary records")
    return dict(transcriptions)


def count_onset_consonants(consonants: list[str]) -> int:
    """Return how many of the `consonants` between two vowels start the second syllable."""
    for count in (3, 2):
        if len(consonants) >= count and "".join(consonants[-count:]) in ONSET_CLUSTERS:
            return count
    return 1 if consonants and consonants[-1] != "ŋ" else 0


def convert_to_ipa(transcription: str) -> str:
    # Of two primary stresses with a syllable between them, the first is secondary: "navigation".
    transcription = re.sub(r"1(?=\D*\d.*1)", "2", transcription)
    # Before a vowel, the r of an unstressed ER starts the next syllable: "əˈraɪv".
    phonemes = re.sub(r"ER0 (?=[AEIOU])", "AH0 R ", transcription).split()
    symbols = [
        IPA_BY_PHONEME.get(phoneme) or IPA_BY_PHONEME.get(phoneme[:2], phoneme.lower())
        for phoneme in phonemes
    ]
    vowel_indexes = [index for index, phoneme in enumerate(phonemes) if phoneme[-1].isdigit()]
    if len(vowel_indexes) == 1:
        return "".join(symbols)
    consonants_start = 0
    for index in vowel_indexes:
        consonants = symbols[consonants_start:index]
        syllable_start = index - count_onset_consonants(consonants) if consonants_start else 0
        stress = phonemes[index][-1]
        symbols[syllable_start] = STRESS_MARKS.get(stress, "") + symbols[syllable_start]
        # Learners' dictionaries mark no stress after the primary one.
        if stress == "1":
            break
        consonants_start = index + 1
    return "".join(symbols)


def score_verb_likeness(transcription: str) -> tuple[int, bool]:
    """A verb has later stress ("record") or a voiced or full ending ("use", "estimate")."""
    stresses = re.sub(r"\D", "", transcription)
    return stresses.find("1"), transcription.endswith((" Z", "EY2 T"))


def find_variants(transcriptions: Transcriptions, word: str) -> list[str]:
    if word in transcriptions:
        return transcriptions[word]
    for pattern, replacement in AMERICAN_SPELLING_RULES:
        if variants := transcriptions.get(re.sub(pattern, replacement, word)):
            return variants
    return []


def find_pronunciation(
    transcriptions: Transcriptions, word: str, part_of_speech: PartOfSpeech
) -> str | None:
    if (word, part_of_speech) in HETERONYMS:
        return convert_to_ipa(HETERONYMS[word, part_of_speech])
    if variants := find_variants(transcriptions, word):
        choose_variant = max if part_of_speech == PartOfSpeech.VERB else min
        return convert_to_ipa(choose_variant(variants, key=score_verb_likeness))
    parts = re.split("[ -]", word)
    if len(parts) == 1:
        return None
    pronunciations = [find_pronunciation(transcriptions, part, part_of_speech) for part in parts]
    return None if None in pronunciations else " ".join(filter(None, pronunciations))
