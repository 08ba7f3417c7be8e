"""Renders every failure as an `ErrorBody`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from spoorline.database import DATABASE_ERRORS
from spoorline.errors import (
    ApiError,
    ConflictError,
    ErrorBody,
    InternalError,
    InvalidInputError,
    UnavailableError,
)

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    for error_class in DATABASE_ERRORS:
        app.exception_handler(error_class)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


def render_error(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return render_error(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    problem = error.errors()[0]
    source, *path = problem["loc"]
    if problem["type"] == "json_invalid":
        path = []  # The location is a character offset.
    # Pydantic also lists the union member that it tried, such as "dog.create" or "list[int]".
    parts = [str(part) for part in path if isinstance(part, int) or part.isidentifier()]
    field = ".".join(parts) or source
    reason = problem["msg"].removeprefix("Value error, ")
    # A message can quote the input, which can hold a lone surrogate.
    message = f"{field}: {reason}".encode(errors="replace").decode()
    return render_error(InvalidInputError(message, field=field))


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTPStatus(error.status_code).name.lower()
    body = ErrorBody(code=code, message=error.detail, field=None)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def _handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    # Only the class name and SQLSTATE: PostgreSQL's message can quote a row.
    sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None)
    logger.error("Database error: %s, SQLSTATE %s", type(error).__name__, sqlstate)
    if isinstance(error, IntegrityError):  # A concurrent request deleted or took the row.
        return render_error(ConflictError("Something changed at the same moment. Try again."))
    return render_error(UnavailableError("The server is busy right now. Try again shortly."))


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """Starlette raises the error again after this response, and uvicorn logs it."""
    return render_error(InternalError("Something went wrong on the server. Try again."))
