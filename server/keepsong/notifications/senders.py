"""The interfaces of the push and mail services."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: dict[str, str]
    collapse_id: str  # A phone shows messages with the same id as one notification.


class DeviceUnregisteredError(Exception):
    """The push service found the device token invalid at unregistered_at."""

    def __init__(self, unregistered_at: datetime) -> None:
        super().__init__(unregistered_at)
        self.unregistered_at = unregistered_at


class PushSender(Protocol):
    def send_push(self, device_token: str, message: PushMessage) -> None: ...


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...
