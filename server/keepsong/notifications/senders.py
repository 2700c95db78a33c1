"""The interfaces of the push and mail services."""

from enum import StrEnum
from typing import Protocol


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushSender(Protocol):
    pass


class MailSender(Protocol):
    pass
