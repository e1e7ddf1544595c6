import re

from clipband.errors import InvalidInputError

VIDEO_ID_PATTERN = r"[A-Za-z0-9_-]{11}"

VIDEO_URL_PATTERN = re.compile(
    rf"""
    (?:https?://)?(?:[a-z]+\.)?
    (?:
        youtu\.be/
        | youtube(?:-nocookie)?\.com/
          (?:watch/?\?(?:[^#]*&)?v= | (?:embed|shorts|live|v|video)/(?!videoseries))
    )
    (?P<video_id>{VIDEO_ID_PATTERN})(?:[?&#/].*)?
    """,
    re.VERBOSE | re.IGNORECASE | re.ASCII,
)


def parse_video_id(url_or_id: str) -> str:
    """Return the id in a watch, share, embed, Shorts, live or Studio URL, or a bare id."""
    text = url_or_id.strip()
    if re.fullmatch(VIDEO_ID_PATTERN, text):
        return text
    if match := VIDEO_URL_PATTERN.fullmatch(text):
        return match["video_id"]
    raise InvalidInputError(f"{url_or_id!r} is not a YouTube video URL or an 11-character video id")
