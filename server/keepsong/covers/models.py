from uuid import UUID

from sqlmodel import Field

from keepsong.record import Record


class Cover(Record, table=True):
    __tablename__ = "covers"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
