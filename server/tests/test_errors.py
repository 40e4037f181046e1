import pytest

from lulltide_server.database import create_database_if_missing


def test_unknown_path_gives_a_json_404(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json) == (404, {"status": 404, "message": "Not Found"})


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_write_method_gives_a_json_405(client, method):
    response = client.open("/routines", method=method)

    assert response.json == {"status": 405, "message": "Method Not Allowed"}


def test_unexpected_error_gives_a_json_500_without_details(build_app, temporary_database_url):
    create_database_if_missing(temporary_database_url)
    unmigrated_app = build_app(SQLALCHEMY_DATABASE_URI=temporary_database_url)

    response = unmigrated_app.test_client().get("/routines")

    assert response.json == {"status": 500, "message": "Internal Server Error"}
