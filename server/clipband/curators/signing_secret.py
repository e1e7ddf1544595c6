import re

from clipband.errors import ServiceUnavailableError
from clipband.settings import Settings

# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(
    "change|default|example|insecure|password|placeholder|replace|secret", re.IGNORECASE
)


class WeakSecretError(ServiceUnavailableError):
    def __init__(self, cause: str) -> None:
        super().__init__(f"JWT_SECRET {cause}; set it to the output of `openssl rand -hex 32`")


def require_signing_secret(settings: Settings) -> str:
    if settings.jwt_secret is None:
        raise WeakSecretError("is not set")
    secret = settings.jwt_secret.get_secret_value()
    if PLACEHOLDER_PATTERN.search(secret) or len(set(secret)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise WeakSecretError("is a placeholder")
    if len(secret) < MIN_SECRET_LENGTH:
        raise WeakSecretError(f"is shorter than {MIN_SECRET_LENGTH} characters")
    return secret
