from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from keepsong.record import Record


class ShareLink(Record, table=True):
    """A private link to one version. Revoking the link deletes its row."""

    __tablename__ = "share_links"

    song_id: UUID = Field(foreign_key="songs.id", ondelete="CASCADE", index=True)
    version_number: int
    expires_at: datetime
