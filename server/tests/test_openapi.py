import json

from lulltide_server.openapi import OPENAPI_PATH


def test_committed_openapi_file_is_current(build_app, unreachable_database_url, tmp_path):
    app = build_app(SQLALCHEMY_DATABASE_URI=unreachable_database_url)
    output_path = tmp_path / "openapi.json"

    app.test_cli_runner().invoke(args=["write-openapi", "--output", str(output_path)])

    assert OPENAPI_PATH.read_text() == output_path.read_text(), (
        "openapi.json is stale: run `flask --app lulltide_server write-openapi`"
    )


def test_openapi_requires_exactly_the_fields_that_are_served(client):
    schemas = json.loads(OPENAPI_PATH.read_text())["components"]["schemas"]

    routine = client.get("/routines").json[0]

    assert schemas["Routine"]["required"] == list(routine)
    assert schemas["RoutineStep"]["required"] == list(routine["steps"][0])
