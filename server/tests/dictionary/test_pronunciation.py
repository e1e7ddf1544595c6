import pytest

from clipband.dictionary.pronunciation import (
    convert_to_ipa,
    find_pronunciation,
    read_transcriptions,
)
from clipband.errors import InvalidInputError

TRANSCRIPTIONS = {
    "center": ["S EH1 N T ER0"],
    "organize": ["AO1 R G AH0 N AY2 Z"],
    "traveler": ["T R AE1 V AH0 L ER0"],
    "record": ["R IH0 K AO1 R D", "R EH1 K ER0 D"],
    "use": ["Y UW1 S", "Y UW1 Z"],
    "part": ["P AA1 R T"],
    "time": ["T AY1 M"],
}


@pytest.mark.parametrize(
    ("transcription", "expected_ipa"),
    [
        ("TH IH1 NG K", "θɪŋk"),
        ("IH0 K S P L EY1 N", "ɪkˈspleɪn"),
        ("ER0 AY1 V", "əˈraɪv"),
        ("K R IY0 EY1 T", "kriˈeɪt"),
        ("EH2 JH AH0 K EY1 SH AH0 N", "ˌedʒəˈkeɪʃən"),
        ("N AE1 V AH0 G EY1 SH AH0 N", "ˌnævəˈgeɪʃən"),
    ],
)
def test_stress_marks_precede_their_syllables(transcription, expected_ipa):
    assert convert_to_ipa(transcription) == expected_ipa


@pytest.mark.parametrize(
    ("word", "expected_ipa"),
    [("centre", "ˈsentər"), ("organise", "ˈɔːrgənaɪz"), ("traveller", "ˈtrævələr")],
)
def test_british_spelling_uses_the_american_record(word, expected_ipa):
    assert find_pronunciation(TRANSCRIPTIONS, word, "noun") == expected_ipa


@pytest.mark.parametrize(
    ("word", "part_of_speech", "expected_ipa"),
    [
        ("record", "noun", "ˈrekərd"),
        ("record", "verb", "rɪˈkɔːrd"),
        ("use", "noun", "juːs"),
        ("use", "verb", "juːz"),
        ("live", "verb", "lɪv"),
    ],
)
def test_part_of_speech_selects_the_variant(word, part_of_speech, expected_ipa):
    assert find_pronunciation(TRANSCRIPTIONS, word, part_of_speech) == expected_ipa


def test_compound_is_pronounced_from_its_parts():
    assert find_pronunciation(TRANSCRIPTIONS, "part-time", "adjective") == "pɑːrt taɪm"


def test_compound_with_an_unknown_part_has_no_pronunciation():
    assert find_pronunciation(TRANSCRIPTIONS, "part-owner", "noun") is None


@pytest.mark.parametrize(
    "content",
    [
        "use Y UW1 S # noun\nuse(2) Y UW1 Z\n",
        ";;; comment\nUSE  Y UW1 S\nUSE(1)  Y UW1 Z\n",
        'export const dictionary = {\n  "use": "Y UW1 S",\n  "use(2)": "Y UW1 Z"\n}\n',
    ],
)
def test_each_distribution_format_gives_the_same_records(tmp_path, content):
    path = tmp_path / "pronunciations"
    path.write_text(content)

    assert read_transcriptions(path) == {"use": ["Y UW1 S", "Y UW1 Z"]}


def test_file_without_records_is_rejected(tmp_path):
    path = tmp_path / "notes.txt"
    path.write_text("nothing to see\n")

    with pytest.raises(InvalidInputError, match="no CMU Pronouncing Dictionary records"):
        read_transcriptions(path)
