"""Push registrations and the notice that a song is ready."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from keepsong.accounts.models import AuthSession, User
from keepsong.context import Context
from keepsong.database import get_utc_now, open_transaction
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
    with open_transaction(context.database) as session:
        version = session.get(SongVersion, UUID(version_id))
        song = find_song(session, version.song_id) if version else None
        if version is None or song is None:
            return
        devices = fetch_devices_to_notify(session, song.user_id)
    errors = []
    for device in devices:
        try:
            send_to_device(context, device, build_ready_message(song, version))
        except Exception as error:
            errors.append(error)
    if errors:
        # Raised last, so that every other device is notified before the job is retried.
        raise errors[0]


def fetch_devices_to_notify(session: Session, user_id: UUID) -> list[Device]:
    query = select(Device).join(AuthSession).join(User)
    return list(session.exec(query.where(User.id == user_id, User.notify_on_ready)))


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
