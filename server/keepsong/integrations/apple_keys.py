"""Tokens signed with a private key from the Apple Developer account."""

import time
from pathlib import Path
from typing import Annotated

import jwt
from pydantic import StringConstraints

ALGORITHM = "ES256"

AppleIdentifier = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{10}$")]


class AppleSigningKey:
    def __init__(self, team_id: str, key_id: str, key_path: Path) -> None:
        self._team_id = team_id
        self._key_id = key_id
        self._key = jwt.Key.load(key_path.read_bytes(), ALGORITHM)

    def create_token(self, **claims: str | int) -> str:
        payload = {"iss": self._team_id, "iat": int(time.time()), **claims}
        return jwt.encode(payload, self._key, ALGORITHM, headers={"kid": self._key_id})
