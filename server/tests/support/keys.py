"""Key files for tests of the provider and push adapters."""

import json

from joserfc.jwk import ECKey, RSAKey


def write_apple_key(path):
    key = ECKey.generate_key("P-256")
    path.write_bytes(key.as_pem(private=True))
    return key


def write_service_account(path, token_url):
    key = RSAKey.generate_key(2048)
    account = {
        "client_email": "keepsong@example.iam.gserviceaccount.com",
        "private_key": key.as_pem(private=True).decode(),
        "private_key_id": "key-1",
        "token_uri": token_url,
    }
    path.write_text(json.dumps(account))
    return key
