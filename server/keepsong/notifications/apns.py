"""Apple Push Notification service, over HTTP/2 with token authentication."""

import math
import time
from datetime import UTC, datetime
from http import HTTPStatus

import httpx2

from keepsong.integrations.apple_keys import (
    AppleIdentifier,
    AppleKeyPath,
    AppleSettings,
    AppleSigningKey,
)
from keepsong.notifications.senders import DeviceUnregisteredError, PushMessage

# APNs refuses provider tokens that are older than 60 minutes or renewed within 20.
TOKEN_RENEWAL_SECONDS = 30 * 60


class ApnsSettings(AppleSettings):
    apple_team_id: AppleIdentifier
    apns_key_id: AppleIdentifier
    apns_key_path: AppleKeyPath
    apns_url: str = "https://api.push.apple.com"


class ApnsSender:
    def __init__(self, settings: ApnsSettings) -> None:
        self._client = httpx2.Client(
            base_url=settings.apns_url,
            http1=False,
            http2=True,
            headers={"apns-topic": settings.apple_bundle_id, "apns-push-type": "alert"},
        )
        self._key = AppleSigningKey(
            settings.apple_team_id, settings.apns_key_id, settings.apns_key_path
        )
        self._provider_token = ""
        self._renewal_time = -math.inf

    def send_push(self, device_token: str, message: PushMessage) -> None:
        response = self._client.post(
            f"/3/device/{device_token}",
            headers={
                "authorization": f"bearer {self._get_provider_token()}",
                "apns-collapse-id": message.collapse_id,
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                "body": message.data,  # expo-notifications reads a push's data from this key.
            },
        )
        if response.status_code == HTTPStatus.GONE:
            timestamp_seconds = response.json()["timestamp"] / 1000
            raise DeviceUnregisteredError(datetime.fromtimestamp(timestamp_seconds, UTC))
        response.raise_for_status()

    def _get_provider_token(self) -> str:
        if time.monotonic() >= self._renewal_time:
            self._provider_token = self._key.create_token()
            self._renewal_time = time.monotonic() + TOKEN_RENEWAL_SECONDS
        return self._provider_token
