"""Renders the OpenAPI document that the app's types are generated from."""

import json
import re

from apiflask import APIFlask

from lulltide_server.content import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

# APIFlask names a nested schema after its parent: `Routine.RoutineStep` for `RoutineStep`.
PARENT_SCHEMA_PREFIX = re.compile(r"\bRoutine\.(?=[A-Z])")


def render_openapi(app: APIFlask) -> str:
    return PARENT_SCHEMA_PREFIX.sub("", json.dumps(app.spec, indent=2)) + "\n"
