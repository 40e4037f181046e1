from contextlib import contextmanager

import pytest

from lulltide_server.database import ENGINE_OPTIONS, db


@pytest.fixture
def isolated_client(build_app, temporary_database_url):
    """A client of a loaded database of its own, with a connection already in the pool."""
    app = build_app(SQLALCHEMY_DATABASE_URI=temporary_database_url)
    app.test_cli_runner().invoke(args="prepare-database")
    client = app.test_client()
    assert client.get("/routines").status_code == 200
    return client


@pytest.fixture
def simulate_outage(maintenance_connection, temporary_database_url):
    """Close and refuse connections to one database, as a stopped server does."""
    name = temporary_database_url.database
    execute_sql = maintenance_connection.exec_driver_sql

    @contextmanager
    def refuse_connections():
        execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        execute_sql(
            f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            f"WHERE datname = '{name}' AND backend_type = 'client backend'"
        )
        yield
        execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return refuse_connections


def test_health_is_ok_while_the_database_answers(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_is_never_cached(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/routines", "/health"])
def test_outage_gives_503_then_recovers_without_a_restart(isolated_client, simulate_outage, path):
    with simulate_outage():
        outage_response = isolated_client.get(path)
    recovered_response = isolated_client.get(path)

    assert (outage_response.status_code, recovered_response.status_code) == (503, 200)


def test_first_request_after_a_database_restart_succeeds(isolated_client, simulate_outage):
    with simulate_outage():
        pass

    assert isolated_client.get("/routines").status_code == 200


def test_unreachable_database_gives_a_json_503_with_retry_after(
    build_app, unreachable_database_url
):
    client = build_app(SQLALCHEMY_DATABASE_URI=unreachable_database_url).test_client()

    response = client.get("/routines")

    assert response.json == {"status": 503, "message": "Database unavailable"}
    assert response.headers["Retry-After"] == "5"


def test_503_is_never_cached(build_app, unreachable_database_url):
    client = build_app(SQLALCHEMY_DATABASE_URI=unreachable_database_url).test_client()

    assert client.get("/routines").headers["Cache-Control"] == "no-store"


def test_exhausted_connection_pool_gives_503(build_app):
    app = build_app(SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS | {"pool_size": 1, "pool_timeout": 0})

    with app.app_context(), db.engine.connect():
        assert app.test_client().get("/routines").status_code == 503


def test_media_is_served_without_the_database(build_app, unreachable_database_url):
    client = build_app(SQLALCHEMY_DATABASE_URI=unreachable_database_url).test_client()

    assert client.get("/media/mb-01-v2.mp4", buffered=True).status_code == 200
