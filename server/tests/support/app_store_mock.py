"""Signs App Store payloads with a generated certificate chain."""

import base64
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from keepsong.database import get_utc_now

APP_ID = 1234567890
BUNDLE_ID = "app.keepsong"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
CERTIFICATE_LIFETIME = timedelta(days=365)
AUTHORITY_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    chain: list[x509.Certificate]  # The signer's own certificate comes first.


def create_signer(name, issuer=None, marker_oid=None, is_authority=True):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.chain[0].subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_utc_now() - CERTIFICATE_LIFETIME,
        not_valid_after=get_utc_now() + CERTIFICATE_LIFETIME,
    ).add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    if is_authority:
        builder = builder.add_extension(AUTHORITY_KEY_USAGE, critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    certificate = builder.sign(issuer.key if issuer else key, SHA256())
    return Signer(key, [certificate, *(issuer.chain if issuer else [])])


def create_leaf(root, intermediate_oid=INTERMEDIATE_OID, leaf_oid=LEAF_OID):
    intermediate = create_signer("Intermediate", root, intermediate_oid)
    return create_signer("Leaf", intermediate, leaf_oid, is_authority=False)


def get_timestamp_ms(**offset):
    return round(1000 * (get_utc_now() + timedelta(**offset)).timestamp())


def create_transaction(user_id, product_id, **fields):
    transaction_id = uuid4().hex
    plan_fields = {"originalTransactionId": "original-1", "expiresDate": get_timestamp_ms(days=30)}
    return {
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id,
        "transactionReason": "PURCHASE",
        "productId": product_id,
        "quantity": 1,
        "appAccountToken": str(user_id),
        "purchaseDate": get_timestamp_ms(),
        **({} if product_id.startswith("pack_") else plan_fields),
        **fields,
    }


class AppStoreMock:
    def __init__(self, directory):
        self.root = create_signer("Root")
        self.leaf = create_leaf(self.root)
        (directory / "root.cer").write_bytes(self.root.chain[0].public_bytes(Encoding.DER))
        self.environment = {
            "APP_STORE_APP_ID": str(APP_ID),
            "APP_STORE_ROOT_DIRECTORY": str(directory),
        }

    def sign_payload(self, payload, signer=None):
        signer = signer or self.leaf
        chain = [
            base64.b64encode(item.public_bytes(Encoding.DER)).decode() for item in signer.chain
        ]
        claims = {"signedDate": get_timestamp_ms(), **payload}
        return jwt.encode(claims, jwt.Key.load(signer.key, "ES256"), "ES256", {"x5c": chain})

    def create_purchase(self, transaction, signer=None):
        """Return the body that the app posts to /billing/verify."""
        return {
            "store": "apple",
            "productId": transaction["productId"],
            "transactionId": transaction["transactionId"],
            "receipt": self.sign_payload(transaction, signer),
        }

    def create_notification(self, notification_type, transaction, renewal=None, **data_fields):
        """Return an unsigned notification. A subscription's needs a status in data_fields."""
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_ID,
            "environment": transaction["environment"],
            "signedTransactionInfo": self.sign_payload(transaction),
        }
        if "status" in data_fields:
            defaults = {"autoRenewStatus": 1, "autoRenewProductId": transaction["productId"]}
            data["signedRenewalInfo"] = self.sign_payload(defaults | (renewal or {}))
        return {"notificationType": notification_type, "data": data | data_fields}
