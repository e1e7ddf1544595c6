"""Limits request bodies. FastAPI's `max_body_size` answers in plain text and names no limit."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from clipband.subtitles.reader import MAX_SUBTITLE_BYTES

MAX_BODY_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_SUBTITLE_BYTES + MAX_BODY_BYTES


def check_body_size(scope: Scope, received_bytes: int) -> None:
    headers = Headers(scope=scope)
    is_multipart = headers.get("content-type", "").lower().startswith("multipart/form-data")
    is_upload = is_multipart and "/curator/" in scope["path"]
    max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
    if max(received_bytes, int(headers.get("content-length", 0))) > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"the request body exceeds {max_bytes} bytes"
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            # A declared length is refused before any of the body is read.
            check_body_size(scope, received_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(scope, received_bytes)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
