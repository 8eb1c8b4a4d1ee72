"""Translates exceptions into the API's error shape, for HTTP and socket handlers alike."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from kinlight.errors import ApiError, ConflictError, InvalidFieldsError
from kinlight.logs import describe_exception, get_sqlstate

logger = logging.getLogger(__name__)

FIELD_SENTENCES = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than_equal": "Use {ge} or more.",
    "less_than_equal": "Use {le} or less.",
    "time_parsing": "Enter a 24-hour time like 09:00.",
    "date_from_datetime_parsing": "Enter a date like 2027-01-31.",
    "value_error": "{error}",
}
# Integrity constraint violation.
CONFLICT_SQLSTATE_CLASS = "23"
# Connection exception, invalid transaction state (a read-only replica), transaction rollback (a
# deadlock), insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "25", "40", "53", "57")


def describe_field_error(error: Mapping[str, Any]) -> str:
    error_type = error["type"]
    # After a validator has run, pydantic reports a string's length as it does a list's.
    if error_type in ("too_short", "too_long") and isinstance(error["input"], str):
        error_type = f"string_{error_type}"
    template = FIELD_SENTENCES.get(error_type)
    return template.format(**error.get("ctx", {})) if template else f"{error['msg']}."


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidFieldsError:
    fields: dict[str, str] = {}
    for error in errors:
        names = [part for part in error["loc"] if isinstance(part, str)]
        if len(names) > 1 and names[0] in ("body", "query", "path", "header"):
            names = names[1:]
        fields.setdefault(".".join(names) or "body", describe_field_error(error))
    return InvalidFieldsError(fields)


def is_transient_error(error: Exception) -> bool:
    """Whether the same work can succeed later. Clients retry a 5xx, and discard a 4xx."""
    return (
        isinstance(error, OSError | exc.TimeoutError | exc.InterfaceError)
        or get_sqlstate(error).startswith(TRANSIENT_SQLSTATE_CLASSES)
        or getattr(error, "connection_invalidated", False)
    )


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_errors(error.errors())
    if isinstance(error, HTTPException):
        code = HTTPStatus(error.status_code).name.lower()
        api_error = ApiError(error.status_code, code, str(error.detail))
        api_error.headers.update(error.headers or {})
        return api_error

    if is_transient_error(error):
        logger.error("Dependency unavailable: %s", describe_exception(error))
        return ApiError(503, "unavailable", "The database or storage is unavailable")
    if isinstance(error, StaleDataError) or get_sqlstate(error).startswith(CONFLICT_SQLSTATE_CLASS):
        logger.warning("Write conflict: %s", describe_exception(error))
        return ConflictError("conflict", "The request conflicts with a concurrent change")
    logger.error("Unhandled exception", exc_info=error)
    return ApiError(500, "internal_error", "Internal server error")


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status_code, error.headers)


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    return create_error_response(convert_exception(error))


def add_error_handlers(app: FastAPI) -> None:
    for error_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        exc.SQLAlchemyError,
        PostgresError,
        OSError,
        Exception,
    ):
        app.add_exception_handler(error_class, handle_exception)
