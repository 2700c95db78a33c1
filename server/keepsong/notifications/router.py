from http import HTTPStatus

from fastapi import APIRouter

from keepsong.accounts.dependencies import CurrentAuthSession
from keepsong.http.dependencies import DatabaseSession
from keepsong.notifications import service
from keepsong.notifications.schemas import DeviceRegistration

router = APIRouter(tags=["notifications"])


@router.put("/me/devices", status_code=HTTPStatus.NO_CONTENT)
def register_device(
    registration: DeviceRegistration, auth_session: CurrentAuthSession, session: DatabaseSession
) -> None:
    """Replaces this session's push token."""
    service.register_device(session, auth_session.id, registration)
