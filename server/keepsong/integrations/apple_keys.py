"""The Apple Developer account's settings, and tokens signed with its private keys."""

import time
from pathlib import Path
from typing import Annotated

import jwt
from pydantic import AfterValidator, FilePath, StringConstraints
from pydantic_settings import BaseSettings

ALGORITHM = "ES256"


def check_key_file(path: Path) -> Path:
    try:
        jwt.Key.load(path.read_bytes(), ALGORITHM)
    except (jwt.PyJWTError, ValueError) as error:
        raise ValueError("the file is not a .p8 private key") from error
    return path


AppleIdentifier = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{10}$")]
AppleKeyPath = Annotated[FilePath, AfterValidator(check_key_file)]


class AppleSettings(BaseSettings):
    apple_bundle_id: str = "app.keepsong"


class AppleSigningKey:
    def __init__(self, team_id: str, key_id: str, key_path: Path) -> None:
        self._team_id = team_id
        self._key_id = key_id
        self._key = jwt.Key.load(key_path.read_bytes(), ALGORITHM)

    def create_token(self, **claims: str | int) -> str:
        payload = {"iss": self._team_id, "iat": int(time.time()), **claims}
        return jwt.encode(payload, self._key, ALGORITHM, headers={"kid": self._key_id})
