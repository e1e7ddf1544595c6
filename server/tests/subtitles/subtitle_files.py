"""Builds subtitle files for tests."""

from clipband.subtitles.reader import read_subtitles

CUE_DURATION_MS = 2000


def format_timestamp(time_ms):
    minutes, remainder_ms = divmod(time_ms, 60_000)
    return f"{minutes // 60:02}:{minutes % 60:02}:{remainder_ms / 1000:06.3f}"


def format_timing(start_ms, end_ms):
    return f"{format_timestamp(start_ms)} --> {format_timestamp(end_ms)}"


def build_vtt(*cues):
    """Each cue is `(start_ms, end_ms, text)`."""
    blocks = (f"{format_timing(start_ms, end_ms)}\n{text}\n\n" for start_ms, end_ms, text in cues)
    return f"WEBVTT\n\n{''.join(blocks)}".encode()


def build_srt(*cues):
    return "".join(
        f"{number}\n{format_timing(start_ms, end_ms).replace('.', ',')}\n{text}\n\n"
        for number, (start_ms, end_ms, text) in enumerate(cues, 1)
    ).encode()


def build_sbv(*cues):
    return "".join(
        f"{format_timestamp(start_ms)[1:]},{format_timestamp(end_ms)[1:]}\n{text}\n\n"
        for start_ms, end_ms, text in cues
    ).encode()


def build_consecutive_cues(*texts):
    return [
        (index * CUE_DURATION_MS, (index + 1) * CUE_DURATION_MS, text)
        for index, text in enumerate(texts)
    ]


def read_timed_texts(content):
    return [(line.start_ms, line.end_ms, line.text) for line in read_subtitles(content).lines]


def read_texts(content):
    return [line.text for line in read_subtitles(content).lines]


def read_cue_texts(*texts):
    """Return the lines of a file in which the cues `texts` follow each other without a pause."""
    return read_texts(build_vtt(*build_consecutive_cues(*texts)))
