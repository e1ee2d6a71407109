"""Typed errors, and the handlers that render every error as `{code, message}`."""

import logging
from http import HTTPStatus
from typing import ClassVar

from apiflask import APIFlask, HTTPError
from flask import Response, make_response

from bellwren.body_limit import MAX_BODY_BYTES
from bellwren.database import UNAVAILABLE_ERRORS
from bellwren.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(HTTPError):
    code: ClassVar[str]

    def __init__(self, message: str) -> None:
        super().__init__(message=message)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


ERROR_CODES_BY_STATUS = {
    400: "invalid_request",
    413: "body_too_large",
    422: "invalid_request",
    429: "rate_limited",
}
# For the errors that Flask raises, whose message is only the status phrase.
ERROR_MESSAGES_BY_STATUS = {
    400: "The request body must be valid JSON.",
    413: f"The request body must be at most {MAX_BODY_BYTES} bytes.",
}


def get_error_code(error: HTTPError) -> str:
    if isinstance(error, ApiError):
        return error.code
    return ERROR_CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name.lower())


def get_error_message(error: HTTPError) -> str:
    if isinstance(error, ApiError):
        return str(error.message)
    if isinstance(error.detail, dict) and "json" in error.detail:
        field_path, messages = next(iter(error.detail["json"].items()))
        return f"{field_path}: {messages[0]}"
    return ERROR_MESSAGES_BY_STATUS.get(error.status_code, str(error.message))


def render_http_error(error: HTTPError) -> Response:
    body = ErrorBody(code=get_error_code(error), message=get_error_message(error))
    return make_response(body.model_dump(), error.status_code, error.headers)


def render_database_error(error: Exception) -> Response:
    logger.warning("Database unavailable: %s", error)
    return render_http_error(
        HTTPError(503, "The database is unavailable.", headers={"Retry-After": "1"})
    )


def init_app(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    for error_class in UNAVAILABLE_ERRORS:
        app.register_error_handler(error_class, render_database_error)
