"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.errors import DuplicateDatabase
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def execute_on_server(database_url: str, statement: SQL) -> None:
    """Run statement, with {} replaced by the database's name, in the server's own database."""
    url = make_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(server_url.render_as_string(False), autocommit=True) as connection:
        connection.execute(statement.format(Identifier(str(url.database))))


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database unless it exists, and apply every migration."""
    with suppress(DuplicateDatabase):
        execute_on_server(database_url, SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0"))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of server_url, then drop it."""
    url = make_url(server_url).set(database=f"keepsong_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        execute_on_server(database_url, SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
