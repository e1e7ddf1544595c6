"""Reduces cues to what is spoken."""

from clipband.subtitles.cues import Cue
from clipband.subtitles.markup import SPEAKER_MARK, convert_markup, remove_marks
from clipband.subtitles.punctuation import has_sentence_ending, has_speech
from clipband.subtitles.rolling import remove_carried_rows
from clipband.subtitles.sounds import remove_sound_descriptions
from clipband.subtitles.speakers import find_speaker_names, mark_speaker_changes


def extract_speech(cues: list[Cue]) -> list[Cue]:
    """Return the cues that have speech. Their text holds only spoken words and marks."""
    plain_cues = remove_carried_rows(
        [Cue(cue.start_ms, cue.end_ms, convert_markup(cue.text)) for cue in cues]
    )
    names = find_speaker_names(plain_cues)
    spoken_cues = []
    starts_sentence = True
    pending_mark = ""
    for cue in plain_cues:
        text = remove_sound_descriptions(cue.text, starts_sentence)
        text = f"{pending_mark} {mark_speaker_changes(text, starts_sentence, names)}"
        spoken_text = remove_marks(text)
        if has_speech(spoken_text):
            spoken_cues.append(Cue(cue.start_ms, cue.end_ms, text))
            starts_sentence = has_sentence_ending(spoken_text)
            pending_mark = ""
        elif SPEAKER_MARK in text:
            # In ">> [laughs]", the new speaker's words are in a later cue.
            pending_mark = text[text.rindex(SPEAKER_MARK) :].split()[0]
    return spoken_cues
