"""Runs migrations on the caller's `database_url` attribute, or else on DATABASE_URL."""

from alembic import context

from lulltide_server.database import create_unpooled_engine
from lulltide_server.models import Base
from lulltide_server.settings import read_database_url

database_url = context.config.attributes.get("database_url") or read_database_url()

with create_unpooled_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
