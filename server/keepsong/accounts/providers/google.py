"""Sign in with Google. The app's sign-in library supports no nonce."""

from pydantic import Field
from pydantic_settings import BaseSettings

from keepsong.accounts.identity import Identity, SignInRefusedError, SignInRequest
from keepsong.integrations.id_tokens import (
    GOOGLE_ISSUERS,
    GOOGLE_JWKS_URL,
    IdTokenVerifier,
    InvalidIdTokenError,
)

CLIENT_ID_PATTERN = r"^\d+-\w+\.apps\.googleusercontent\.com$"


class GoogleSignInSettings(BaseSettings):
    google_web_client_id: str = Field(pattern=CLIENT_ID_PATTERN)
    google_ios_client_id: str = Field(pattern=CLIENT_ID_PATTERN)
    google_jwks_url: str = GOOGLE_JWKS_URL


class GoogleIdentityProvider:
    def __init__(self, settings: GoogleSignInSettings) -> None:
        audiences = [settings.google_web_client_id, settings.google_ios_client_id]
        self._verifier = IdTokenVerifier(settings.google_jwks_url, GOOGLE_ISSUERS, audiences)

    def verify_sign_in(self, request: SignInRequest) -> Identity:
        try:
            claims = self._verifier.verify_token(request.id_token)
        except InvalidIdTokenError as error:
            raise SignInRefusedError from error
        is_email_verified = claims.get("email_verified") in (True, "true")
        return Identity(claims["sub"], claims["email"] if is_email_verified else None)

    def revoke_token(self, refresh_token: str) -> None:
        raise NotImplementedError("verify_sign_in returns no refresh_token for Google")
