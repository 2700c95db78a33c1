"""A local mock of the Google Play Developer API, and the bodies that Pub/Sub pushes."""

import base64
import json
from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request
from joserfc import jwt

from keepsong.database import get_utc_now
from tests.support.keys import write_service_account
from tests.support.mock_server import serve_mock

ACCESS_TOKEN = "play-access-token"
PACKAGE_NAME = "app.keepsong"
PUSH_CLAIMS = {
    "iss": "https://accounts.google.com",
    "aud": "https://api.example.com/billing/events",
    "email": "push@example.iam.gserviceaccount.com",
    "email_verified": True,
}


def format_time(**offset):
    return (get_utc_now() + timedelta(**offset)).isoformat()


def create_line_item(product_id, remaining_days=30, **fields):
    return {
        "productId": product_id,
        "expiryTime": format_time(days=remaining_days),
        "latestSuccessfulOrderId": f"GPA.{uuid4().hex}..0",
        **fields,
    }


def create_purchase_body(product_id):
    token = uuid4().hex
    return {"store": "google", "productId": product_id, "transactionId": token, "receipt": token}


def create_push_body(**notification):
    data = json.dumps({"version": "1.0", "packageName": PACKAGE_NAME, **notification})
    return {"message": {"data": base64.b64encode(data.encode()).decode(), "messageId": "1"}}


def get_resource(resources, key):
    if key not in resources:
        raise HTTPException(400)
    return resources[key]


class PlayStoreMock:
    def __init__(self):
        self.reset_state()
        api = APIRouter(dependencies=[Depends(self.check_request)])
        api.get("/orders/{order_id}")(self.get_order)
        api.get("/purchases/productsv2/tokens/{token}")(self.get_product)
        api.get("/purchases/subscriptionsv2/tokens/{token}")(self.get_subscription)
        api.get("/purchases/voidedpurchases")(self.list_voided_purchases)
        api.post("/purchases/products/{_}/tokens/{token}:consume")(self.consume_product)
        api.post("/purchases/subscriptions/{_}/tokens/{token}:acknowledge")(self.acknowledge_plan)
        self.app = FastAPI()
        self.app.post("/token")(self.issue_access_token)
        self.app.include_router(api, prefix=f"/androidpublisher/v3/applications/{PACKAGE_NAME}")

    def reset_state(self):
        self.products = {}
        self.subscriptions = {}
        self.free_order_ids = set()
        self.voided_purchases = []
        self.acknowledged_tokens = []
        self.error_status = None

    def create_credentials(self, directory, url):
        self.service_key = write_service_account(directory / "play.json", f"{url}/token")
        self.environment = {
            "PLAY_SERVICE_ACCOUNT_PATH": str(directory / "play.json"),
            "PLAY_PUSH_AUDIENCE": PUSH_CLAIMS["aud"],
            "PLAY_PUSH_EMAIL": PUSH_CLAIMS["email"],
            "PLAY_API_URL": url,
        }

    def buy_pack(self, user_id, product_id, state="PURCHASED", **fields):
        """Return the body that the app posts to /billing/verify."""
        purchase = create_purchase_body(product_id)
        details = {"consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED"}
        self.products[purchase["receipt"]] = {
            "purchaseStateContext": {"purchaseState": state},
            "productLineItem": [{"productId": product_id, "productOfferDetails": details}],
            "obfuscatedExternalAccountId": str(user_id),
            **fields,
        }
        return purchase

    def buy_plan(self, user_id, product_id, **fields):
        """Return the body that the app posts to /billing/verify."""
        purchase = create_purchase_body(product_id)
        self.subscriptions[purchase["receipt"]] = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": format_time(),
            "lineItems": [create_line_item(product_id)],
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user_id)},
            **fields,
        }
        return purchase

    async def issue_access_token(self, request: Request):
        claims = jwt.decode((await request.form())["assertion"], self.service_key, ["RS256"]).claims
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}

    def check_request(self, request: Request):
        assert request.headers["authorization"] == f"Bearer {ACCESS_TOKEN}"
        if self.error_status:
            raise HTTPException(self.error_status)

    def get_product(self, token: str):
        return get_resource(self.products, token)

    def get_subscription(self, token: str):
        return get_resource(self.subscriptions, token)

    def get_order(self, order_id: str):
        amount = {} if order_id in self.free_order_ids else {"units": "9", "nanos": 990000000}
        return {"orderId": order_id, "total": {"currencyCode": "USD", **amount}}

    def consume_product(self, token: str):
        details = self.get_product(token)["productLineItem"][0]["productOfferDetails"]
        details["consumptionState"] = "CONSUMPTION_STATE_CONSUMED"
        self.acknowledged_tokens.append(token)

    def acknowledge_plan(self, token: str):
        self.get_subscription(token)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(token)

    def list_voided_purchases(self, type: int = 0, token: int = 0):
        """Return pages of one purchase."""
        purchases = [
            purchase
            for purchase in self.voided_purchases
            if type == 1 or purchase["purchaseToken"] in self.products
        ]
        page = {"voidedPurchases": purchases[token : token + 1]}
        if token + 1 < len(purchases):
            page["tokenPagination"] = {"nextPageToken": str(token + 1)}
        return page


@contextmanager
def run_play_store_mock(directory):
    mock = PlayStoreMock()
    with serve_mock(mock.app) as url:
        mock.create_credentials(directory, url)
        yield mock
