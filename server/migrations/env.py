"""Alembic's entry point. It migrates the database at DATABASE_URL."""

import os

from alembic import context
from sqlmodel import SQLModel

import keepsong.api  # noqa: F401 - registers every table in SQLModel.metadata
from keepsong.database import create_database_engine

engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
engine.dispose()
