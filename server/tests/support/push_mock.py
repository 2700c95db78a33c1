"""A local mock of APNs and FCM."""

from contextlib import contextmanager

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from joserfc import jwt

from tests.support.identity_mock import APPLE_TEAM_ID, BUNDLE_ID
from tests.support.keys import write_apple_key, write_service_account
from tests.support.mock_server import serve_mock

ACCESS_TOKEN = "fcm-access-token"


class PushMock:
    def __init__(self):
        self.payloads_by_device_token = {}
        self.delivered_tokens = []
        self.errors_by_device_token = {}  # Values are (body, status).
        self.provider_tokens = set()
        self.app = FastAPI()
        self.app.post("/3/device/{device_token}")(self.receive_apns_push)
        self.app.post("/token")(self.issue_access_token)
        self.app.post("/v1/projects/keepsong/messages:send")(self.receive_fcm_push)

    def create_credentials(self, directory, url):
        self.apns_key = write_apple_key(directory / "apns.p8")
        self.fcm_key = write_service_account(directory / "fcm.json", f"{url}/token")
        self.environment = {
            "APPLE_TEAM_ID": APPLE_TEAM_ID,
            "APNS_KEY_ID": "APNS123456",
            "APNS_KEY_PATH": str(directory / "apns.p8"),
            "APNS_URL": url,
            "FCM_PROJECT_ID": "keepsong",
            "FCM_SERVICE_ACCOUNT_PATH": str(directory / "fcm.json"),
            "FCM_URL": url,
        }

    def deliver_payload(self, device_token, payload):
        if device_token in self.errors_by_device_token:
            return JSONResponse(*self.errors_by_device_token[device_token])
        self.payloads_by_device_token[device_token] = payload
        self.delivered_tokens.append(device_token)
        return {}

    async def receive_apns_push(self, device_token: str, request: Request):
        provider_token = request.headers["authorization"].removeprefix("bearer ")
        assert jwt.decode(provider_token, self.apns_key, ["ES256"]).claims["iss"] == APPLE_TEAM_ID
        assert request.scope["http_version"] == "2"
        assert request.headers["apns-topic"] == BUNDLE_ID
        assert request.headers["apns-push-type"] == "alert"
        self.provider_tokens.add(provider_token)
        return self.deliver_payload(device_token, await request.json())

    async def issue_access_token(self, request: Request):
        claims = jwt.decode((await request.form())["assertion"], self.fcm_key, ["RS256"]).claims
        assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
        return {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}

    async def receive_fcm_push(self, request: Request):
        assert request.headers["authorization"] == f"Bearer {ACCESS_TOKEN}"
        message = (await request.json())["message"]
        return self.deliver_payload(message["token"], message)


@contextmanager
def run_push_mock(directory):
    mock = PushMock()
    with serve_mock(mock.app) as url:
        mock.create_credentials(directory, url)
        yield mock
