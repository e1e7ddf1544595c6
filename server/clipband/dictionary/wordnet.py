"""Parses the WordNet database files, whose format is described in wndb(5) and senseidx(5)."""

from dataclasses import dataclass, field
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


def parse_synset(line: str) -> Synset:
    header, gloss = line.split("|", 1)
    offset, _, type_code, word_count, *fields = header.split()
    # A word has 2 fields, a pointer 4 and a verb frame 3. A count precedes each list.
    word_fields = fields[: int(word_count, 16) * 2]
    pointer_count, *fields = fields[len(word_fields) :]
    pointer_fields = fields[: int(pointer_count) * 4]
    frame_fields = fields[len(pointer_fields) + 1 :]
    pointers = zip(pointer_fields[::4], pointer_fields[1::4], pointer_fields[2::4], strict=True)
    return Synset(
        id=(PARTS_OF_SPEECH_BY_CODE[type_code], int(offset)),
        # An adjective can end with a position marker, as in "galore(ip)".
        words=[word.partition("(")[0].replace("_", " ") for word in word_fields[::2]],
        pointers=[
            (symbol, (PARTS_OF_SPEECH_BY_CODE[target_code], int(target_offset)))
            for symbol, target_offset, target_code in pointers
        ],
        verb_frames=list(map(int, frame_fields[1::3])),
        gloss=gloss.strip(),
    )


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
