"""Sign in with Apple."""

import hashlib
import time
from http import HTTPStatus

import httpx2

from keepsong.accounts.identity import Identity, SignInRefusedError, SignInRequest
from keepsong.integrations.apple_keys import (
    AppleIdentifier,
    AppleKeyPath,
    AppleSettings,
    AppleSigningKey,
)
from keepsong.integrations.id_tokens import IdTokenVerifier, InvalidIdTokenError

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleSignInSettings(AppleSettings):
    apple_team_id: AppleIdentifier
    apple_sign_in_key_id: AppleIdentifier
    apple_sign_in_key_path: AppleKeyPath
    apple_sign_in_url: str = ISSUER


class AppleIdentityProvider:
    def __init__(self, settings: AppleSignInSettings) -> None:
        self._client_id = settings.apple_bundle_id
        self._url = settings.apple_sign_in_url
        self._verifier = IdTokenVerifier(f"{self._url}/auth/keys", [ISSUER], [self._client_id])
        self._key = AppleSigningKey(
            settings.apple_team_id, settings.apple_sign_in_key_id, settings.apple_sign_in_key_path
        )

    def verify_sign_in(self, request: SignInRequest) -> Identity:
        if not request.nonce or not request.authorization_code:
            raise SignInRefusedError
        nonce_digest = hashlib.sha256(request.nonce.encode()).hexdigest()
        try:
            claims = self._verifier.verify_token(request.id_token, nonce_digest)
            tokens = self._exchange_code(request.authorization_code)
            code_claims = self._verifier.verify_token(tokens["id_token"])
        except InvalidIdTokenError as error:
            raise SignInRefusedError from error
        if code_claims["sub"] != claims["sub"]:
            raise SignInRefusedError
        return Identity(claims["sub"], claims.get("email"), tokens["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._post_form("/auth/revoke", form).raise_for_status()

    def _exchange_code(self, code: str) -> dict[str, str]:
        """Apple accepts a code once, so a captured sign-in and its nonce cannot be replayed."""
        response = self._post_form(
            "/auth/token", {"grant_type": "authorization_code", "code": code}
        )
        is_refused = response.status_code == HTTPStatus.BAD_REQUEST
        if is_refused and response.json()["error"] == "invalid_grant":
            raise SignInRefusedError
        tokens: dict[str, str] = response.raise_for_status().json()
        return tokens

    def _post_form(self, path: str, form: dict[str, str]) -> httpx2.Response:
        expiry_time = int(time.time()) + CLIENT_SECRET_LIFETIME_SECONDS
        client_secret = self._key.create_token(sub=self._client_id, aud=ISSUER, exp=expiry_time)
        credentials = {"client_id": self._client_id, "client_secret": client_secret}
        return httpx2.post(self._url + path, data=form | credentials)
