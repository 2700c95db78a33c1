"""The interface of a sign-in provider."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from keepsong.errors import UnauthorizedError
from keepsong.schema import OpaqueToken, Schema


class ProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SignInRequest(Schema):
    provider: ProviderName
    id_token: OpaqueToken
    nonce: OpaqueToken | None = None  # Required by Apple: the value whose SHA-256 is in id_token.
    authorization_code: OpaqueToken | None = None  # Required by Apple.


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str | None
    refresh_token: str | None = None  # Kept only to be revoked when the account is deleted.


class SignInRefusedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("sign_in_refused", "We couldn't confirm that sign-in. Try again.")


class IdentityProvider(Protocol):
    def verify_sign_in(self, request: SignInRequest) -> Identity:
        """Raise SignInRefusedError unless the provider issued request.id_token for this app."""

    def revoke_token(self, refresh_token: str) -> None: ...
