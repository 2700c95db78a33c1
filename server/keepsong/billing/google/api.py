"""The Google Play Developer API, version 3."""

import re
from http import HTTPStatus
from urllib.parse import quote

import httpx2
import structlog
from authlib.common.errors import AuthlibBaseError

from keepsong.billing.errors import InvalidReceiptError, StoreUnavailableError, VoidPurchaseError
from keepsong.billing.google.payloads import (
    Order,
    ProductPurchase,
    SubscriptionPurchase,
    VoidedPurchase,
    VoidedPurchasePage,
)

# Excludes the path segments "." and "..", which percent-encoding leaves as they are.
PURCHASE_TOKEN_PATTERN = re.compile(r"[^.].{0,1999}")

logger = structlog.get_logger()


def encode_token(purchase_token: str) -> str:
    if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
        raise InvalidReceiptError
    return quote(purchase_token, safe="")


class PlayApi:
    def __init__(self, client: httpx2.Client, api_url: str, package_name: str) -> None:
        self._client = client
        self._base_url = f"{api_url}/androidpublisher/v3/applications/{package_name}"

    def fetch_product(self, purchase_token: str) -> ProductPurchase:
        return ProductPurchase.model_validate_json(
            self._fetch_purchase("productsv2", purchase_token)
        )

    def fetch_subscription(self, purchase_token: str) -> SubscriptionPurchase:
        body = self._fetch_purchase("subscriptionsv2", purchase_token)
        return SubscriptionPurchase.model_validate_json(body)

    def fetch_order(self, order_id: str) -> Order:
        return Order.model_validate_json(read_body(self._send_request("GET", f"orders/{order_id}")))

    def consume_product(self, product_id: str, purchase_token: str) -> None:
        path = f"purchases/products/{product_id}/tokens/{encode_token(purchase_token)}"
        read_body(self._send_request("POST", f"{path}:consume"))

    def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        path = f"purchases/subscriptions/{product_id}/tokens/{encode_token(purchase_token)}"
        read_body(self._send_request("POST", f"{path}:acknowledge"))

    def fetch_voided_purchases(self, *, include_subscriptions: bool) -> list[VoidedPurchase]:
        """Return the purchases that were refunded in the last 30 days."""
        purchases: list[VoidedPurchase] = []
        params = {"type": "1" if include_subscriptions else "0"}
        while True:
            response = self._send_request("GET", "purchases/voidedpurchases", params)
            page = VoidedPurchasePage.model_validate_json(read_body(response))
            purchases += page.voided_purchases
            if not page.token_pagination.next_page_token:
                return purchases
            params["token"] = page.token_pagination.next_page_token

    def _fetch_purchase(self, resource: str, purchase_token: str) -> bytes:
        path = f"purchases/{resource}/tokens/{encode_token(purchase_token)}"
        response = self._send_request("GET", path)
        if response.status_code == HTTPStatus.GONE:
            raise VoidPurchaseError
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            raise InvalidReceiptError
        return read_body(response)

    def _send_request(
        self, method: str, path: str, params: dict[str, str] | None = None
    ) -> httpx2.Response:
        try:
            return self._client.request(method, f"{self._base_url}/{path}", params=params)
        except (httpx2.HTTPError, AuthlibBaseError) as error:
            logger.error("play_api_unreachable", error_type=type(error).__name__)
            raise StoreUnavailableError from error


def read_body(response: httpx2.Response) -> bytes:
    if not response.is_success:
        logger.error("play_api_failed", status=response.status_code)
        raise StoreUnavailableError
    return response.content
