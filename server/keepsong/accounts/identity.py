"""The interface of a sign-in provider."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from pydantic import Field

from keepsong.schema import Schema


class ProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SignInRequest(Schema):
    provider: ProviderName
    id_token: str = Field(pattern=r"^[!-~]+$", max_length=8192)


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str | None


class IdentityProvider(Protocol):
    def verify_sign_in(self, request: SignInRequest) -> Identity:
        """Raise UnauthorizedError unless the provider issued request.id_token for this app."""
