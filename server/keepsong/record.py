"""Base class of the tables that have a UUID primary key and a creation time."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from keepsong.database import get_utc_now


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_utc_now)
