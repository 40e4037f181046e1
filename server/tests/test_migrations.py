from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from lulltide_server.database import (
    build_alembic_config,
    create_database_if_missing,
    create_unpooled_engine,
    migrate_database,
)
from lulltide_server.models import Base


def test_migrated_schema_matches_the_models(database_url):
    with create_unpooled_engine(database_url).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_leaves_no_table_or_enum_type(temporary_database_url):
    create_database_if_missing(temporary_database_url)
    migrate_database(temporary_database_url)

    command.downgrade(build_alembic_config(temporary_database_url), "base")

    inspector = inspect(create_unpooled_engine(temporary_database_url))
    assert inspector.get_table_names() == ["alembic_version"]
    assert inspector.get_enums() == []
