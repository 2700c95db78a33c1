"""Google Play. Receipts and notifications only name a purchase; its state comes from the API."""

import base64
from contextlib import suppress

import httpx2
from pydantic import Field
from pydantic_settings import BaseSettings

from keepsong.billing.errors import (
    InvalidEventError,
    PendingPurchaseError,
    StoreUnavailableError,
    VoidPurchaseError,
)
from keepsong.billing.google.api import PlayApi
from keepsong.billing.google.conversion import (
    convert_voided_purchase,
    fetch_pack_update,
    fetch_plan_update,
)
from keepsong.billing.google.payloads import DeveloperNotification
from keepsong.billing.products import PLANS_BY_ID
from keepsong.billing.store import PurchaseUpdate
from keepsong.integrations.google_client import ServiceAccountPath, create_google_client
from keepsong.integrations.id_tokens import (
    GOOGLE_ISSUERS,
    GOOGLE_JWKS_URL,
    IdTokenVerifier,
    InvalidIdTokenError,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ONE_TIME_PRODUCT_TYPE = 2
PARTIAL_REFUND_TYPE = 2


class PlayStoreSettings(BaseSettings):
    play_package_name: str = "app.keepsong"
    play_service_account_path: ServiceAccountPath
    play_push_audience: str = Field(min_length=1)
    play_push_email: str = Field(min_length=1)
    play_api_url: str = "https://androidpublisher.googleapis.com"
    google_jwks_url: str = GOOGLE_JWKS_URL


class PlayStore:
    def __init__(self, settings: PlayStoreSettings) -> None:
        self._settings = settings
        client = create_google_client(settings.play_service_account_path, SCOPE)
        self._api = PlayApi(client, settings.play_api_url, settings.play_package_name)
        self._token_verifier = IdTokenVerifier(
            settings.google_jwks_url, GOOGLE_ISSUERS, [settings.play_push_audience]
        )

    def verify_receipt(self, receipt: str, product_id: str) -> PurchaseUpdate:
        fetch_update = fetch_plan_update if product_id in PLANS_BY_ID else fetch_pack_update
        return fetch_update(self._api, receipt)

    def verify_event(self, payload: str, bearer_token: str) -> PurchaseUpdate | None:
        self._authenticate_push(bearer_token)
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(payload))
        except ValueError as error:
            raise InvalidEventError from error
        if notification.package_name == self._settings.play_package_name:
            with suppress(PendingPurchaseError, VoidPurchaseError):
                return self._fetch_notified_update(notification)
        return None

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        with suppress(VoidPurchaseError):
            if not self.verify_receipt(purchase_id, product_id).needs_acknowledgement:
                return
            if product_id in PLANS_BY_ID:
                self._api.acknowledge_subscription(product_id, purchase_id)
            else:
                self._api.consume_product(product_id, purchase_id)

    def fetch_refunds(self) -> list[PurchaseUpdate]:
        # An entry does not name its product type. Packs are listed last, so that none is missed.
        purchases = self._api.fetch_voided_purchases(include_subscriptions=True)
        packs = set(self._api.fetch_voided_purchases(include_subscriptions=False))
        return [convert_voided_purchase(voided, is_pack=voided in packs) for voided in purchases]

    def _authenticate_push(self, bearer_token: str) -> None:
        try:
            claims = self._token_verifier.verify_token(bearer_token)
        except InvalidIdTokenError as error:
            raise InvalidEventError from error
        except httpx2.HTTPError as error:
            raise StoreUnavailableError from error
        # Any Google customer can obtain a token for this audience, but not for this account.
        is_push_account = claims.get("email") == self._settings.play_push_email
        if not (is_push_account and claims.get("email_verified") is True):
            raise InvalidEventError

    def _fetch_notified_update(self, notification: DeveloperNotification) -> PurchaseUpdate | None:
        if plan := notification.subscription_notification:
            return fetch_plan_update(self._api, plan.purchase_token)
        if pack := notification.one_time_product_notification:
            return fetch_pack_update(self._api, pack.purchase_token)
        voided = notification.voided_purchase_notification
        if voided is None or voided.refund_type == PARTIAL_REFUND_TYPE:
            return None
        return convert_voided_purchase(voided, is_pack=voided.product_type == ONE_TIME_PRODUCT_TYPE)
