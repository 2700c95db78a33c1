"""An HTTP client that authenticates as a Google service account."""

from pathlib import Path
from typing import Annotated

import httpx2
from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey
from pydantic import AfterValidator, BaseModel, FilePath, SecretStr, ValidationError


class ServiceAccount(BaseModel):
    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


def check_key_file(path: Path) -> Path:
    try:
        ServiceAccount.model_validate_json(path.read_bytes())
    except ValidationError:
        raise ValueError("the file is not a service account's JSON key") from None
    return path


ServiceAccountPath = Annotated[FilePath, AfterValidator(check_key_file)]


def create_google_client(key_path: Path, scope: str) -> httpx2.Client:
    """key_path is the account's JSON key file. The client renews its access token as needed."""
    account = ServiceAccount.model_validate_json(key_path.read_bytes())
    return AssertionClient(
        token_endpoint=account.token_uri,
        issuer=account.client_email,
        subject=None,
        audience=account.token_uri,
        claims={"scope": scope},
        key=RSAKey.import_key(account.private_key.get_secret_value()),
        header={"alg": "RS256", "kid": account.private_key_id},
    )
