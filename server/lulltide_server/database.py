"""The SQLAlchemy extension, and creation and migration of the database."""

from alembic import command
from alembic.config import Config
from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json
from sqlalchemy import URL, Engine, NullPool, create_engine, text

from lulltide_server.content import SERVER_DIRECTORY
from lulltide_server.models import Base

# Each wait ends well inside the app's 10-second request timeout, so that it receives the 503.
CONNECT_ARGUMENTS = {"connect_timeout": 3, "tcp_user_timeout": 3000}
ENGINE_OPTIONS = {
    "connect_args": CONNECT_ARGUMENTS,
    "pool_timeout": 3,
    "pool_size": 8,
    "max_overflow": 0,
    # Replaces connections that a database restart has closed.
    "pool_pre_ping": True,
    # Parses the `steps` column in half the time of the standard library.
    "json_deserializer": from_json,
}

db = SQLAlchemy(model_class=Base)


def create_unpooled_engine(database_url: URL) -> Engine:
    return create_engine(database_url, poolclass=NullPool, connect_args=CONNECT_ARGUMENTS)


def create_maintenance_engine(database_url: URL) -> Engine:
    """Return an autocommit engine for the `postgres` database on the same server."""
    engine = create_unpooled_engine(database_url.set(database="postgres"))
    return engine.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: URL) -> None:
    with create_maintenance_engine(database_url).connect() as connection:
        name = str(database_url.database)
        existence_query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(existence_query, {"name": name}):
            return
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def build_alembic_config(database_url: URL) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: URL) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
