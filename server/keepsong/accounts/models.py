from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from keepsong.accounts.identity import ProviderName
from keepsong.database import create_enum_type
from keepsong.record import Record


class User(Record, table=True):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("provider", "auth_subject"),)

    provider: ProviderName = Field(sa_type=create_enum_type(ProviderName))
    auth_subject: str
    email: str | None = None
    refresh_token: str | None = None
    notify_on_ready: bool = True


class AuthSession(Record, table=True):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)


class AccountDeletion(Record, table=True):
    """The unfinished steps of deleting the user with this id. A finished step clears its field."""

    __tablename__ = "account_deletions"

    provider: ProviderName = Field(sa_type=create_enum_type(ProviderName))
    email: str | None
    refresh_token: str | None
