"""A local mock of Apple's and Google's sign-in endpoints."""

import hashlib
import time
from contextlib import contextmanager
from uuid import uuid4

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from joserfc import jwt
from joserfc.jwk import KeySet

from tests.support.keys import get_rsa_key, write_apple_key
from tests.support.mock_server import serve_mock

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_TEAM_ID = "TEAM123456"
BUNDLE_ID = "app.keepsong"
GOOGLE_WEB_CLIENT_ID = "1-web.apps.googleusercontent.com"


class IdentityMock:
    def __init__(self, directory):
        self.key_path = directory / "sign_in.p8"
        self.client_key = write_apple_key(self.key_path)
        self.url = None
        self.is_available = True
        self.id_tokens_by_code = {}
        self.revoked_tokens = []
        self.signing_key = get_rsa_key("identity")
        self.app = FastAPI()
        self.app.get("/auth/keys")(self.get_keys)
        self.app.post("/auth/token")(self.exchange_code)
        self.app.post("/auth/revoke")(self.revoke_token)

    @property
    def environment(self):
        return {
            "APPLE_TEAM_ID": APPLE_TEAM_ID,
            "APPLE_SIGN_IN_KEY_ID": "SIGNIN1234",
            "APPLE_SIGN_IN_KEY_PATH": str(self.key_path),
            "APPLE_SIGN_IN_URL": self.url,
            "GOOGLE_WEB_CLIENT_ID": GOOGLE_WEB_CLIENT_ID,
            "GOOGLE_IOS_CLIENT_ID": "1-ios.apps.googleusercontent.com",
            "GOOGLE_JWKS_URL": f"{self.url}/auth/keys",
        }

    def rotate_key(self):
        self.signing_key = get_rsa_key("rotated_identity")

    def create_id_token(self, claims, signing_key=None):
        now = int(time.time())
        defaults = {"sub": "subject-1", "email": "user@example.com", "iat": now, "exp": now + 600}
        header = {"alg": "RS256", "kid": self.signing_key.kid}
        return jwt.encode(header, defaults | claims, signing_key or self.signing_key)

    def create_sign_in(self, provider, signing_key=None, **claims):
        """Return the body that the app posts to /auth/session."""
        if provider == "google":
            defaults = {
                "iss": "https://accounts.google.com",
                "aud": GOOGLE_WEB_CLIENT_ID,
                "azp": "1-android.apps.googleusercontent.com",
                "email_verified": True,
            }
            id_token = self.create_id_token(defaults | claims, signing_key)
            return {"provider": provider, "idToken": id_token}
        nonce, code = uuid4().hex, uuid4().hex
        nonce_digest = hashlib.sha256(nonce.encode()).hexdigest()
        defaults = {"iss": APPLE_ISSUER, "aud": BUNDLE_ID, "nonce": nonce_digest}
        id_token = self.create_id_token(defaults | claims, signing_key)
        self.id_tokens_by_code[code] = id_token
        return {
            "provider": provider,
            "idToken": id_token,
            "nonce": nonce,
            "authorizationCode": code,
        }

    def get_keys(self):
        keys = KeySet([self.signing_key]).as_dict(private=False)
        return JSONResponse(keys, 200 if self.is_available else 503)

    async def read_authenticated_form(self, request):
        form = await request.form()
        claims = jwt.decode(form["client_secret"], self.client_key, ["ES256"]).claims
        assert (claims["iss"], claims["aud"]) == (APPLE_TEAM_ID, APPLE_ISSUER)
        assert claims["sub"] == form["client_id"] == BUNDLE_ID
        return form

    async def exchange_code(self, request: Request):
        form = await self.read_authenticated_form(request)
        id_token = self.id_tokens_by_code.pop(form["code"], None)
        if id_token is None:
            return JSONResponse({"error": "invalid_grant"}, 400)
        return {"id_token": id_token, "refresh_token": f"refresh-{form['code']}"}

    async def revoke_token(self, request: Request):
        if not self.is_available:
            return JSONResponse({}, 503)
        self.revoked_tokens.append((await self.read_authenticated_form(request))["token"])
        return {}


@contextmanager
def run_identity_mock(directory):
    mock = IdentityMock(directory)
    with serve_mock(mock.app) as mock.url:
        yield mock
