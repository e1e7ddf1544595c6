"""Gives every error response the shape `{code, message}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from clipband.errors import (
    AuthenticationError,
    ClipbandError,
    InputTooLargeError,
    InvalidInputError,
    ServiceUnavailableError,
    format_validation_errors,
)

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ClipbandError)
    async def handle_expected_error(request: Request, error: ClipbandError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, str(error))

    @app.exception_handler(AuthenticationError)
    async def handle_authentication_error(
        request: Request, error: AuthenticationError
    ) -> JSONResponse:
        headers = {"WWW-Authenticate": "Bearer"}
        return build_error_response(error.status_code, error.code, str(error), headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = format_validation_errors(error.errors())
        return await handle_expected_error(request, InvalidInputError(message))

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database request failed: path=%r, cause=%s", request.url.path, error.orig)
        return await handle_expected_error(
            request, ServiceUnavailableError("the database is unavailable; retry the request")
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == InputTooLargeError.status_code:
            return await handle_expected_error(request, InputTooLargeError(error.detail))
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    # Starlette raises the error again after this response, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "the server failed unexpectedly"
        )
