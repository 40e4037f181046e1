"""Gives every error response the `schemas.Error` body."""

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from sqlalchemy import exc

from lulltide_server.schemas import Error

RETRY_AFTER_SECONDS = 5


def register_error_handlers(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = Error.model_json_schema()
    app.error_processor(build_error_response)
    app.register_error_handler(exc.OperationalError, handle_database_outage)
    app.register_error_handler(exc.TimeoutError, handle_database_outage)


def build_error_response(error: HTTPError) -> Response:
    response = jsonify(Error(status=error.status_code, message=str(error.message)).model_dump())
    response.status_code = error.status_code
    response.headers.update(error.headers)
    response.cache_control.no_store = True
    return response


def handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.warning("Database unavailable: %s", summarize_database_error(error))
    return build_error_response(
        HTTPError(503, "Database unavailable", headers={"Retry-After": str(RETRY_AFTER_SECONDS)})
    )


def summarize_database_error(error: exc.SQLAlchemyError) -> str:
    """Return the first line of the driver's message, without the statement and hints."""
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    return str(cause).partition("\n")[0]
