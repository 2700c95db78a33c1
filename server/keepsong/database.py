"""Database connections, transactions and shared column types."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from enum import StrEnum
from functools import cache
from typing import Any

import psycopg
import structlog
from sqlalchemy import Engine, Enum, event, make_url
from sqlmodel import Session, create_engine

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
# PostgreSQL then ends the connection, which releases the row locks of a frozen or lost process.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 60
CALLBACKS_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def create_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401 - Field's sa_type
    """Return a VARCHAR type that stores enum values, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def limit_idle_transactions(connection: psycopg.Connection, _: object) -> None:
    timeout = f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
    query = "SELECT set_config('idle_in_transaction_session_timeout', %s, false)"
    connection.execute(query, [timeout])
    connection.commit()


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", limit_idle_transactions)
    return engine


@cache
def get_snapshot_engine(engine: Engine) -> Engine:
    """Return a view of engine in which all statements of a transaction read one snapshot."""
    return engine.execution_options(isolation_level="REPEATABLE READ")


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer a side effect until commit_session. A rollback discards it; a failure is logged."""
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_session(session: Session) -> None:
    session.commit()
    for callback in session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("after_commit_callback_failed")


@contextmanager
def open_transaction(engine: Engine) -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an exception."""
    with create_session(engine) as session:
        yield session
        commit_session(session)


@contextmanager
def open_read_session(engine: Engine) -> Iterator[Session]:
    """Yield a session for queries only. It sends no BEGIN or COMMIT."""
    with create_session(engine) as session:
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session
