"""The interface of an app store."""

from enum import StrEnum
from typing import Protocol


class StoreName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Store(Protocol):
    pass
