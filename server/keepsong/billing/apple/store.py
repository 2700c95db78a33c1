"""The App Store. Its payloads are signed, so verification makes no request."""

from cryptography import x509
from pydantic import DirectoryPath, field_validator

from keepsong.billing.apple.conversion import convert_notification, convert_transaction
from keepsong.billing.apple.payloads import (
    Environment,
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
)
from keepsong.billing.apple.signatures import InvalidPayloadError, SignatureVerifier
from keepsong.billing.errors import InvalidEventError, InvalidReceiptError
from keepsong.billing.products import CREDITS_BY_PRODUCT_ID
from keepsong.billing.store import PurchaseUpdate
from keepsong.integrations.apple_keys import AppleSettings


def load_certificates(directory: DirectoryPath) -> list[x509.Certificate]:
    return [x509.load_der_x509_certificate(path.read_bytes()) for path in directory.glob("*.cer")]


class AppStoreSettings(AppleSettings):
    app_store_app_id: int
    app_store_root_directory: DirectoryPath

    @field_validator("app_store_root_directory")
    @classmethod
    def check_root_directory(cls, directory: DirectoryPath) -> DirectoryPath:
        if not load_certificates(directory):
            raise ValueError("the directory contains no .cer file")
        return directory


class AppStore:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._verifier = SignatureVerifier(load_certificates(settings.app_store_root_directory))

    def verify_receipt(self, receipt: str, product_id: str) -> PurchaseUpdate:
        try:
            transaction = self._decode_transaction(receipt)
        except InvalidPayloadError as error:
            raise InvalidReceiptError from error
        if transaction.product_id not in CREDITS_BY_PRODUCT_ID:
            raise InvalidReceiptError
        return convert_transaction(transaction)

    def verify_event(self, payload: str, bearer_token: str) -> PurchaseUpdate | None:
        try:
            return self._decode_notification(payload)
        except InvalidPayloadError as error:
            raise InvalidEventError from error

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        """The app finishes App Store transactions, so the server has nothing to confirm."""

    def fetch_refunds(self) -> list[PurchaseUpdate]:
        return []

    def _decode_transaction(self, token: str) -> TransactionPayload:
        transaction = self._verifier.decode_payload(token, TransactionPayload)
        if transaction.bundle_id != self._settings.apple_bundle_id:
            raise InvalidPayloadError("bundleId differs from apple_bundle_id")
        return transaction

    def _decode_notification(self, token: str) -> PurchaseUpdate | None:
        notification = self._verifier.decode_payload(token, NotificationPayload)
        data = notification.data
        if data is None or data.signed_transaction_info is None:
            return None
        is_production = data.environment is Environment.PRODUCTION
        if is_production and data.app_apple_id != self._settings.app_store_app_id:
            raise InvalidPayloadError("appAppleId differs from app_store_app_id")
        transaction = self._decode_transaction(data.signed_transaction_info)
        if transaction.product_id not in CREDITS_BY_PRODUCT_ID:
            return None
        renewal = None
        if data.signed_renewal_info:
            renewal = self._verifier.decode_payload(data.signed_renewal_info, RenewalPayload)
        return convert_notification(notification, transaction, renewal)
