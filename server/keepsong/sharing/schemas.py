from datetime import datetime

from pydantic import Field

from keepsong.schema import Schema


class ShareLinkCreate(Schema):
    version_number: int


class ShareLinkPublic(Schema):
    url: str
    expires_at: datetime


class ShareStatus(Schema):
    expires_at: datetime | None = Field(
        description="When the song's last working link expires; null if it has none."
    )
