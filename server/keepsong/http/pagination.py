"""Keyset pagination, newest first."""

import base64
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from sqlmodel import Session, col, tuple_
from sqlmodel.sql.expression import SelectOfScalar

from keepsong.errors import InvalidRequestError
from keepsong.record import Record
from keepsong.schema import Schema

PAGE_SIZE = 20
CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])

ItemT = TypeVar("ItemT")
RecordT = TypeVar("RecordT", bound=Record)
Cursor = Annotated[str | None, Query(max_length=200, description="A previous page's nextCursor.")]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(record: Record) -> str:
    position = CURSOR_ADAPTER.dump_json((record.created_at, record.id))
    return base64.urlsafe_b64encode(position).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, record_id = CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
        return created_at.astimezone(UTC), record_id
    except (ValueError, OverflowError) as error:
        message = "This list is out of date. Refresh it and try again."
        raise InvalidRequestError("invalid_cursor", message, {"cursor": message}) from error


def fetch_page(
    session: Session, table: type[RecordT], query: SelectOfScalar[RecordT], cursor: str | None
) -> tuple[Sequence[RecordT], str | None]:
    """Return query's rows after cursor, by descending (created_at, id), and the next cursor."""
    created_at, record_id = col(table.created_at), col(table.id)
    if cursor:
        query = query.where(tuple_(created_at, record_id) < decode_cursor(cursor))
    query = query.order_by(created_at.desc(), record_id.desc()).limit(PAGE_SIZE + 1)
    rows = session.exec(query).all()
    next_cursor = encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None
    return rows[:PAGE_SIZE], next_cursor
