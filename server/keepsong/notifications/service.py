"""Push registrations and the notice that a song is ready."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from keepsong.accounts.models import AuthSession, User
from keepsong.context import Context
from keepsong.database import get_utc_now, open_transaction
from keepsong.notifications.jobs import SEND_READY_PUSH
from keepsong.notifications.models import Device
from keepsong.notifications.schemas import DeviceRegistration
from keepsong.notifications.senders import DeviceUnregisteredError, PushMessage
from keepsong.songs.models import Song, SongVersion
from keepsong.songs.queries import find_song


def register_device(
    session: Session, auth_session_id: UUID, registration: DeviceRegistration
) -> None:
    values = {
        "platform": registration.platform,
        "auth_session_id": auth_session_id,
        "registered_at": get_utc_now(),
    }
    session.exec(delete(Device).where(col(Device.auth_session_id) == auth_session_id))
    session.exec(
        insert(Device)
        .values(token=registration.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )


def send_ready_notice(context: Context, version_id: str) -> None:
    """Publish one job for each device, so that a retry alerts no other device again."""
    query = (
        select(Device.auth_session_id)
        .join(AuthSession)
        .join(User)
        .join(SongVersion)
        .where(SongVersion.id == UUID(version_id), User.notify_on_ready)
    )
    with open_transaction(context.database) as session:
        auth_session_ids = session.exec(query).all()
    for auth_session_id in auth_session_ids:
        context.job_queue.publish_job(SEND_READY_PUSH, version_id, str(auth_session_id))


def send_ready_push(context: Context, version_id: str, auth_session_id: str) -> None:
    device_query = select(Device).where(Device.auth_session_id == UUID(auth_session_id))
    with open_transaction(context.database) as session:
        version = session.get(SongVersion, UUID(version_id))
        song = find_song(session, version.song_id) if version else None
        device = session.exec(device_query).first()
    if version and song and device:
        send_to_device(context, device, build_ready_message(song, version))


def build_ready_message(song: Song, version: SongVersion) -> PushMessage:
    return PushMessage(
        title="Your song is ready",
        body=f"Tap to hear “{song.title}”.",
        data={"songId": str(song.id), "versionNumber": str(version.number)},
        collapse_id=str(version.id),
    )


def send_to_device(context: Context, device: Device, message: PushMessage) -> None:
    try:
        context.services.push_senders[device.platform].send_push(device.token, message)
    except DeviceUnregisteredError as error:
        is_outdated = col(Device.registered_at) <= error.unregistered_at
        with open_transaction(context.database) as session:
            session.exec(delete(Device).where(col(Device.token) == device.token, is_outdated))
