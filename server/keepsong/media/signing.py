"""Expiring tokens that let players and image views load media without a bearer header."""

import hashlib
import time
from uuid import UUID

from itsdangerous import Signer

SECONDS_PER_DAY = 24 * 60 * 60
VALIDITY_DAYS = 2


class MediaSigner:
    def __init__(self, secret_key: str) -> None:
        self._signer = Signer(secret_key, salt="media", digest_method=hashlib.sha256)

    def create_token(self, resource_id: UUID) -> str:
        """Return a token that is valid for 24 to 48 hours and is the same throughout a UTC day."""
        expiry_time = (int(time.time()) // SECONDS_PER_DAY + VALIDITY_DAYS) * SECONDS_PER_DAY
        signature = self._signer.get_signature(f"{resource_id}.{expiry_time}").decode()
        return f"{expiry_time}.{signature}"

    def is_token_valid(self, resource_id: UUID, token: str) -> bool:
        expiry_time, _, signature = token.partition(".")
        is_authentic = self._signer.verify_signature(f"{resource_id}.{expiry_time}", signature)
        return is_authentic and time.time() < int(expiry_time)
