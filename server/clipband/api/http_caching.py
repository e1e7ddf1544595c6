"""Adds `ETag` and `Cache-Control` to JSON responses, and answers a matching request with 304."""

from hashlib import sha1
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A CDN or phone may store a response but must revalidate it, so a withdrawal applies at once.
PUBLIC_CACHE_CONTROL = "public, no-cache"
PRIVATE_CACHE_CONTROL = "no-store"


def is_json_success(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.OK
        and (b"content-type", b"application/json") in message["headers"]
    )


def apply_cache_headers(request_headers: Headers, start: Message, body: Message) -> None:
    headers = MutableHeaders(scope=start)
    if "authorization" in request_headers:
        headers["cache-control"] = PRIVATE_CACHE_CONTROL
        return
    tag = f'"{sha1(body["body"], usedforsecurity=False).hexdigest()}"'
    # The tag is weak because it also stands for the compressed body.
    headers["etag"] = f"W/{tag}"
    headers.setdefault("cache-control", PUBLIC_CACHE_CONTROL)
    if tag in request_headers.get("if-none-match", ""):
        start["status"] = HTTPStatus.NOT_MODIFIED
        body["body"] = b""
        del headers["content-length"]


class HttpCachingMiddleware:
    """Assumes that a JSON body arrives in one message: no route streams JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        deferred_start: Message | None = None

        async def send_with_cache_headers(message: Message) -> None:
            nonlocal deferred_start
            if is_json_success(message):
                deferred_start = message
                return
            if deferred_start:
                apply_cache_headers(Headers(scope=scope), deferred_start, message)
                await send(deferred_start)
            await send(message)

        is_get = scope.get("method") == "GET"
        await self._app(scope, receive, send_with_cache_headers if is_get else send)
