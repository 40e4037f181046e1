"""Headers that every route shares."""

import pytest

PATHS = ["/routines", "/media/mb-01-v2.mp4", "/health", "/unknown"]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("request_headers", [{}, {"Origin": "http://localhost:8081"}])
def test_response_is_readable_from_any_origin(client, path, request_headers):
    response = client.get(path, headers=request_headers, buffered=True)

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_preflight_allows_a_conditional_request(client):
    response = client.options(
        "/routines",
        headers={
            "Origin": "http://localhost:8081",
            "Access-Control-Request-Method": "GET",
            "Access-Control-Request-Headers": "if-none-match",
        },
    )

    assert response.headers["Access-Control-Allow-Headers"] == "if-none-match"


@pytest.mark.parametrize("path", PATHS)
def test_response_sets_no_cookie(client, path):
    assert "Set-Cookie" not in client.get(path, buffered=True).headers
