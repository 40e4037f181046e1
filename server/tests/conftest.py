import random
import shutil
from importlib.util import find_spec
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import delete, make_url

from lulltide_server import create_app
from lulltide_server.catalog import replace_catalog
from lulltide_server.content import load_content
from lulltide_server.database import (
    create_database_if_missing,
    create_maintenance_engine,
    db,
    migrate_database,
)
from lulltide_server.models import RoutineRecord
from lulltide_server.settings import read_database_url

# The renderer's tests need the optional `renderer` dependency group.
collect_ignore = [] if find_spec("cairo") else ["renderer"]

TEST_DATABASE_NAME = "lulltide_test"


@pytest.fixture(scope="session")
def database_url():
    """The migrated test database, on the server that DATABASE_URL names."""
    url = read_database_url().set(database=TEST_DATABASE_NAME)
    create_database_if_missing(url)
    migrate_database(url)
    return url


@pytest.fixture
def maintenance_connection(database_url):
    with create_maintenance_engine(database_url).connect() as connection:
        yield connection


@pytest.fixture
def temporary_database_url(database_url, maintenance_connection):
    """A database that does not exist yet, and is dropped after the test."""
    name = f"{TEST_DATABASE_NAME}_{uuid4().hex}"
    yield database_url.set(database=name)
    maintenance_connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@pytest.fixture
def unreachable_database_url(tmp_path):
    """A URL whose socket directory holds no PostgreSQL socket."""
    return make_url(f"postgresql+psycopg://user:secret@/lulltide?host={tmp_path}")


@pytest.fixture
def content_path(tmp_path):
    return Path(shutil.copy(Path(__file__).parent / "fixtures" / "routines.toml", tmp_path))


@pytest.fixture
def edit_content(content_path):
    def replace_text(old_text, new_text):
        text = content_path.read_text()
        assert old_text in text
        content_path.write_text(text.replace(old_text, new_text, 1))

    return replace_text


@pytest.fixture
def video_bytes():
    return random.Random(0).randbytes(100_000)


@pytest.fixture
def media_directory(tmp_path, video_bytes):
    directory = tmp_path / "media"
    directory.mkdir()
    for stem in ("mb-01-v2", "br-01-v1"):
        (directory / f"{stem}.mp4").write_bytes(video_bytes)
        (directory / f"{stem}.jpg").write_bytes(b"thumbnail")
    return directory


@pytest.fixture
def build_app(database_url, content_path, media_directory):
    apps = []

    def build_test_app(**setting_overrides):
        settings = {
            "SQLALCHEMY_DATABASE_URI": database_url,
            "CONTENT_PATH": content_path,
            "MEDIA_DIRECTORY": media_directory,
            "MEDIA_BASE_URL": None,
        }
        apps.append(create_app(settings | setting_overrides))
        return apps[-1]

    yield build_test_app
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(build_app, content_path, media_directory):
    """An application whose database holds the routines of fixtures/routines.toml."""
    app = build_app()
    with app.app_context():
        db.session.execute(delete(RoutineRecord))
        replace_catalog(load_content(content_path).routines, media_directory)
    return app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def runner(app):
    return app.test_cli_runner()
