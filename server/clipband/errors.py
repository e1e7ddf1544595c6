"""Expected failures. The API sends them as `{code, message}`; the command prints the message."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails


class ClipbandError(Exception):
    status_code: int
    code: str


class InvalidInputError(ClipbandError):
    status_code = 422
    code = "invalid_input"


class AuthenticationError(ClipbandError):
    status_code = 401
    code = "unauthenticated"


class NotFoundError(ClipbandError):
    status_code = 404
    code = "not_found"


class ConflictError(ClipbandError):
    status_code = 409
    code = "conflict"


class InputTooLargeError(ClipbandError):
    status_code = 413
    code = "input_too_large"


class RateLimitError(ClipbandError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ClipbandError):
    status_code = 503
    code = "service_unavailable"


def format_validation_error(detail: ErrorDetails) -> str:
    location = ".".join(map(str, detail["loc"]))
    message = detail["msg"].removeprefix("Value error, ")
    return f"{location}: {message}" if location else message


def format_validation_errors(details: Iterable[ErrorDetails]) -> str:
    return "; ".join(map(format_validation_error, details))
