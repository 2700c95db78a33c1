from datetime import datetime
from uuid import UUID

from keepsong.accounts.identity import ProviderName
from keepsong.schema import Schema


class UserPublic(Schema):
    id: UUID
    provider: ProviderName
    email: str | None
    notify_on_ready: bool
    created_at: datetime


class UserUpdate(Schema):
    notify_on_ready: bool


class SessionPublic(Schema):
    token: str
    user: UserPublic
