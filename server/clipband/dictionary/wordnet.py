"""Parses the WordNet database files, whose format is described in wndb(5) and senseidx(5)."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from clipband.dictionary.schemas import PartOfSpeech
from clipband.errors import InvalidInputError

DATA_FILE_NAMES = ("data.noun", "data.verb", "data.adj", "data.adv")
SENSE_INDEX_FILE_NAME = "index.sense"

# Data files name a part of speech with a letter, and the sense index with a digit.
PARTS_OF_SPEECH_BY_CODE = {
    **dict.fromkeys("n1", PartOfSpeech.NOUN),
    **dict.fromkeys("v2", PartOfSpeech.VERB),
    **dict.fromkeys("as35", PartOfSpeech.ADJECTIVE),
    **dict.fromkeys("r4", PartOfSpeech.ADVERB),
}
ADJECTIVE_POSITION_PATTERN = re.compile(r"\((?:a|p|ip)\)$")

SynsetId = tuple[PartOfSpeech, int]


@dataclass(slots=True)
class Synset:
    """A set of synonyms with one gloss. `words` keep their letter case, most typical first."""

    id: SynsetId
    words: list[str]
    pointers: list[tuple[str, SynsetId]]
    verb_frames: list[int]
    gloss: str
    # By lower-case word: the rank of this sense, and its count in WordNet's tagged corpus.
    usage_by_word: dict[str, tuple[int, int]] = field(default_factory=dict)


Synsets = dict[SynsetId, Synset]


def take_groups(fields: Iterator[str], group_count: int, group_size: int) -> list[list[str]]:
    return [list(islice(fields, group_size)) for _ in range(group_count)]


def parse_synset(line: str) -> Synset:
    header, gloss = line.split("|", 1)
    fields = iter(header.split())
    offset, _, type_code, word_count = islice(fields, 4)
    words = [
        ADJECTIVE_POSITION_PATTERN.sub("", word).replace("_", " ")
        for word, _ in take_groups(fields, int(word_count, 16), 2)
    ]
    pointers = [
        (symbol, (PARTS_OF_SPEECH_BY_CODE[target_code], int(target_offset)))
        for symbol, target_offset, target_code, _ in take_groups(fields, int(next(fields, "")), 4)
    ]
    verb_frames = [int(frame) for _, frame, _ in take_groups(fields, int(next(fields, "0")), 3)]
    synset_id = (PARTS_OF_SPEECH_BY_CODE[type_code], int(offset))
    return Synset(synset_id, words, pointers, verb_frames, gloss.strip())


def add_synset(synsets: Synsets, line: str) -> None:
    synset = parse_synset(line)
    synsets[synset.id] = synset


def add_usage(synsets: Synsets, line: str) -> None:
    sense_key, offset, sense_number, tag_count = line.split()
    word, lexical_sense = sense_key.split("%")
    synset = synsets[PARTS_OF_SPEECH_BY_CODE[lexical_sense[:1]], int(offset)]
    synset.usage_by_word[word.replace("_", " ")] = (int(sense_number), int(tag_count))


def read_synsets(directory: Path) -> Synsets:
    synsets: Synsets = {}
    for file_name in (*DATA_FILE_NAMES, SENSE_INDEX_FILE_NAME):
        path = directory / file_name
        if not path.is_file() or path.stat().st_size == 0:
            raise InvalidInputError(
                f"{directory} is not a WordNet dict directory: {file_name} is missing or empty"
            )
        add_line = add_usage if file_name == SENSE_INDEX_FILE_NAME else add_synset
        for line_number, line in enumerate(path.read_bytes().splitlines(), start=1):
            # The lines of the licence header start with a space.
            if line.startswith(b" "):
                continue
            try:
                add_line(synsets, line.decode())
            except (ValueError, KeyError) as error:
                raise InvalidInputError(
                    f"{path}, line {line_number}: not a valid WordNet record"
                ) from error
    return synsets
