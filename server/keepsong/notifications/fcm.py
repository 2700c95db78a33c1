"""Firebase Cloud Messaging, HTTP v1."""

from http import HTTPStatus

import httpx2
from pydantic_settings import BaseSettings

from keepsong.database import get_utc_now
from keepsong.integrations.google_client import ServiceAccountPath, create_google_client
from keepsong.notifications.senders import DeviceUnregisteredError, PushMessage

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
CHANNEL_ID = "song_ready"  # The app creates this Android notification channel.


class FcmSettings(BaseSettings):
    fcm_project_id: str
    fcm_service_account_path: ServiceAccountPath
    fcm_url: str = "https://fcm.googleapis.com"


class FcmSender:
    def __init__(self, settings: FcmSettings) -> None:
        self._client = create_google_client(settings.fcm_service_account_path, SCOPE)
        self._url = f"{settings.fcm_url}/v1/projects/{settings.fcm_project_id}/messages:send"

    def send_push(self, device_token: str, message: PushMessage) -> None:
        # A data-only message, which expo-notifications draws unless the app has signed out.
        data = message.data | {
            "title": message.title,
            "message": message.body,
            "channelId": CHANNEL_ID,
            "tag": message.collapse_id,
        }
        payload = {"token": device_token, "data": data, "android": {"priority": "high"}}
        response = self._client.post(self._url, json={"message": payload})
        if is_unregistered(response):
            raise DeviceUnregisteredError(get_utc_now())
        response.raise_for_status()


def is_unregistered(response: httpx2.Response) -> bool:
    """A 404 alone is not enough: a wrong project id also causes one."""
    return response.status_code == HTTPStatus.NOT_FOUND and any(
        detail.get("errorCode") == "UNREGISTERED"
        for detail in response.json()["error"].get("details", [])
    )
