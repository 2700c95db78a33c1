"""Verification of OpenID Connect ID tokens against a provider's published keys."""

import math
import time
from collections.abc import Sequence
from typing import Any

import httpx2
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"

ALGORITHMS = ("RS256",)
CLOCK_LEEWAY_SECONDS = 60
MAX_KEY_AGE_SECONDS = 3600
# An unknown key id suggests a rotation. This limits how often such tokens cause a download.
MIN_KEY_AGE_SECONDS = 10


class InvalidIdTokenError(Exception):
    pass


class IdTokenVerifier:
    def __init__(self, jwks_url: str, issuers: Sequence[str], audiences: Sequence[str]) -> None:
        self._jwks_url = jwks_url
        self._issuers = list(issuers)
        self._audiences = list(audiences)
        self._keys: KeySet | None = None
        self._fetch_time = -math.inf

    def verify_token(self, id_token: str, nonce: str | None = None) -> dict[str, Any]:
        """Return the claims. Raise InvalidIdTokenError, or httpx2.HTTPError without the keys."""
        try:
            token = self._decode_token(id_token)
            claims = CodeIDToken(
                token.claims,
                token.header,
                options={
                    "iss": {"essential": True, "values": self._issuers},
                    "aud": {"essential": True, "values": self._audiences},
                },
                params={"nonce": nonce},
            )
            claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        except (JoseError, TypeError, ValueError) as error:
            raise InvalidIdTokenError(type(error).__name__) from error
        return claims

    def _decode_token(self, id_token: str) -> jwt.Token:
        try:
            return jwt.decode(id_token, self._get_keys(MAX_KEY_AGE_SECONDS), ALGORITHMS)
        except InvalidKeyIdError:
            return jwt.decode(id_token, self._get_keys(MIN_KEY_AGE_SECONDS), ALGORITHMS)

    def _get_keys(self, max_age_seconds: float) -> KeySet:
        if self._keys is None or time.monotonic() - self._fetch_time >= max_age_seconds:
            self._keys = KeySet.import_key_set(httpx2.get(self._jwks_url).raise_for_status().json())
            self._fetch_time = time.monotonic()
        return self._keys
