from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from keepsong.database import create_enum_type
from keepsong.notifications.senders import Platform


class Device(SQLModel, table=True):
    """A push registration. It belongs to the session that last registered the token."""

    __tablename__ = "devices"

    token: str = Field(primary_key=True)
    platform: Platform = Field(sa_type=create_enum_type(Platform))
    auth_session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)
    registered_at: datetime
