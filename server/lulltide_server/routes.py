"""HTTP routes."""

from apiflask import APIBlueprint, FileSchema
from flask import Response, current_app, request, send_from_directory
from pydantic import TypeAdapter
from sqlalchemy import select

from lulltide_server import catalog
from lulltide_server.database import db
from lulltide_server.schemas import Health, Routine

CATALOG_MAX_AGE_SECONDS = 5 * 60
MEDIA_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
ROUTINE_LIST_ADAPTER = TypeAdapter(list[Routine])

blueprint = APIBlueprint("routines", __name__)


@blueprint.get("/routines")
# APIFlask supports `list[Model]`, but its type annotations omit it.
@blueprint.output(list[Routine], description="The catalog.")  # type: ignore[arg-type]
@blueprint.doc(operation_id="listRoutines", responses={503: "The database is unavailable."})
def list_routines() -> Response:
    """List the routines in display order.

    Answers 304 when `If-None-Match` matches the ETag.
    """
    media_base_url = current_app.config["MEDIA_BASE_URL"] or f"{request.root_url}media"
    body = ROUTINE_LIST_ADAPTER.dump_json(catalog.list_routines(media_base_url), by_alias=True)
    response = Response(body, mimetype="application/json")
    response.cache_control.public = True
    response.cache_control.max_age = CATALOG_MAX_AGE_SECONDS
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.get("/media/<filename>")
@blueprint.output(FileSchema(), content_type="*/*", description="An MP4 video or a JPEG image.")
@blueprint.doc(
    operation_id="getMedia",
    responses={
        404: "There is no such file.",
        416: "`Range` lies outside the file.",
    },
)
def get_media(filename: str) -> Response:
    """Get a video or thumbnail.

    Answers 206 to a `Range` request, and 304 when `If-None-Match` matches the ETag.
    """
    response = send_from_directory(
        current_app.config["MEDIA_DIRECTORY"], filename, max_age=MEDIA_MAX_AGE_SECONDS
    )
    # The file name holds the routine's version, so the bytes at a URL never change.
    response.cache_control.immutable = True
    return response


@blueprint.get("/health")
@blueprint.output(Health, description="The server can query its database.")
@blueprint.doc(operation_id="getHealth", responses={503: "The database is unavailable."})
def get_health() -> tuple[Health, dict[str, str]]:
    """Check the server and its database."""
    db.session.execute(select(1))
    return Health(status="ok"), {"Cache-Control": "no-store"}
