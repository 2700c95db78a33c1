"""Key files for tests of the provider and push adapters."""

import json
from functools import cache

from joserfc.jwk import ECKey, RSAKey


@cache
def get_rsa_key(name):
    """Return the same key for each name, because generating one is slow."""
    return RSAKey.generate_key(2048, auto_kid=True)


def write_apple_key(path):
    key = ECKey.generate_key("P-256")
    path.write_bytes(key.as_pem(private=True))
    return key


def write_service_account(path, token_url):
    key = get_rsa_key("service_account")
    account = {
        "client_email": "keepsong@example.iam.gserviceaccount.com",
        "private_key": key.as_pem(private=True).decode(),
        "private_key_id": "key-1",
        "token_uri": token_url,
    }
    path.write_text(json.dumps(account))
    return key
