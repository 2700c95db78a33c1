"""An HTTP client that authenticates as a Google service account."""

import json
from pathlib import Path

import httpx2
from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey


def create_google_client(key_path: Path, scope: str) -> httpx2.Client:
    """key_path is the account's JSON key file. The client renews its access token as needed."""
    key = json.loads(key_path.read_bytes())
    return AssertionClient(
        token_endpoint=key["token_uri"],
        issuer=key["client_email"],
        subject=None,
        audience=key["token_uri"],
        claims={"scope": scope},
        key=RSAKey.import_key(key["private_key"]),
        header={"alg": "RS256", "kid": key["private_key_id"]},
    )
