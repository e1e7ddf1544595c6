import re
from urllib.parse import unquote

from clipband.errors import InvalidInputError

CHANNEL_PATTERN = re.compile(
    r"""
    (?i:(?:https?://)?(?:[a-z]+\.)?youtube\.com/(?:channel/)?)?
    (?P<handle_or_id>UC[A-Za-z0-9_-]{22} | @[^\s/?#]{1,100})
    (?:[/?#].*)?
    """,
    re.VERBOSE,
)


def parse_channel_reference(reference: str) -> str:
    """Return the `@handle` or the channel id in a channel URL, or in a bare handle or id."""
    match = CHANNEL_PATTERN.fullmatch(unquote(reference.strip()))
    if match is None or not match["handle_or_id"].isprintable():
        raise InvalidInputError(
            f"{reference!r} is not a channel's @handle, its id (UC...) or a URL with one of them"
        )
    return match["handle_or_id"]
