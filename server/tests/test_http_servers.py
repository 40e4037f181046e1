"""Behavior that depends on the real HTTP servers: gunicorn and Flask's development server."""

import json
import logging
import socket
from contextlib import closing
from functools import partial
from http.client import HTTPConnection
from threading import Thread

import pytest
from werkzeug.serving import make_server

from benchmarks.gunicorn_process import HOST, run_gunicorn

TIMEOUT_SECONDS = 30


def send_request(port, path, headers=None):
    with closing(HTTPConnection(HOST, port, TIMEOUT_SECONDS)) as connection:
        connection.request("GET", path, headers=headers or {})
        response = connection.getresponse()
        return response, response.read()


def send_malformed_request(port):
    with socket.create_connection((HOST, port), TIMEOUT_SECONDS) as connection:
        connection.sendall(b"not an HTTP request\r\n\r\n")
        connection.recv(1024)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "gunicorn.log"


@pytest.fixture
def start_gunicorn(app, database_url, media_directory, log_path):
    environment = {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "MEDIA_DIRECTORY": str(media_directory),
        "WEB_CONCURRENCY": "1",
    }
    return partial(run_gunicorn, log_path, environment)


@pytest.fixture
def development_port(app):
    server = make_server(HOST, 0, app)
    thread = Thread(target=server.serve_forever)
    thread.start()
    yield server.port
    server.shutdown()
    thread.join()


def test_gunicorn_serves_a_byte_range(start_gunicorn, video_bytes):
    with start_gunicorn() as port:
        response, body = send_request(port, "/media/mb-01-v2.mp4", {"Range": "bytes=70000-89999"})

    assert response.status == 206
    assert response.headers["Content-Range"] == "bytes 70000-89999/100000"
    assert body == video_bytes[70_000:90_000]


def test_media_urls_use_https_behind_a_tls_proxy(start_gunicorn):
    proxy_headers = {"Host": "api.example.com", "X-Forwarded-Proto": "https"}

    with start_gunicorn() as port:
        _, body = send_request(port, "/routines", proxy_headers)

    assert json.loads(body)[0]["videoUrl"] == "https://api.example.com/media/mb-01-v2.mp4"


def test_gunicorn_logs_requests_without_client_addresses(start_gunicorn, log_path):
    with start_gunicorn() as port:
        send_request(port, "/routines", {"X-Forwarded-For": "192.0.2.7"})
        send_malformed_request(port)

    log_text = log_path.read_text().replace(f"Listening at: http://{HOST}", "")
    assert "GET /routines HTTP/1.1 200" in log_text
    assert "Invalid request" in log_text
    assert HOST not in log_text
    assert "192.0.2.7" not in log_text


def test_development_server_logs_requests_without_client_addresses(development_port, caplog):
    caplog.set_level(logging.INFO, logger="werkzeug")

    send_request(development_port, "/routines")
    send_malformed_request(development_port)

    assert "GET /routines" in caplog.text
    assert "Bad request" in caplog.text
    assert HOST not in caplog.text
