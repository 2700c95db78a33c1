"""Status events, sent from workers to the API processes over Redis."""

from typing import Literal
from uuid import UUID

from sqlmodel import Session

from keepsong.context import Context
from keepsong.database import run_after_commit
from keepsong.schema import Schema
from keepsong.songs.models import SongVersion, VersionStatus


class StatusEvent(Schema):
    type: Literal["status"] = "status"
    song_id: UUID
    version_number: int
    status: VersionStatus
    progress: float


def get_event_channel(context: Context, user_id: UUID) -> str:
    return context.get_redis_key(f"events:{user_id}")


def publish_status_event(context: Context, session: Session, version: SongVersion) -> None:
    """Publish version's current state once session has committed."""
    event = StatusEvent(
        song_id=version.song_id,
        version_number=version.number,
        status=version.status,
        progress=version.progress,
    )
    channel = get_event_channel(context, version.user_id)
    run_after_commit(session, lambda: context.redis.publish(channel, event.model_dump_json()))
