"""Verification of the App Store's signed payloads against configured root certificates."""

import base64
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification

from keepsong.billing.apple.payloads import SignedPayload

ALGORITHM = "ES256"
# Apple's roots also certify developers' keys. These extensions mark the App Store's own chain.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    OverflowError,
    TypeError,
    ValueError,
)

PayloadT = TypeVar("PayloadT", bound=SignedPayload)


class InvalidPayloadError(Exception):
    """The App Store did not sign the payload, or signed it for another app."""


class SignatureVerifier:
    def __init__(self, root_certificates: Sequence[x509.Certificate]) -> None:
        self._roots = verification.Store(list(root_certificates))

    def decode_payload(self, token: str, payload_class: type[PayloadT]) -> PayloadT:
        try:
            claims = jwt.decode(token, options={"verify_signature": False})
            payload = payload_class.model_validate(claims)
            encoded_chain = jwt.get_unverified_header(token)["x5c"]
            jwt.decode(token, self._verify_chain(encoded_chain, payload.signed_date), [ALGORITHM])
        except VERIFICATION_ERRORS as error:
            raise InvalidPayloadError(type(error).__name__) from error
        return payload

    def _verify_chain(self, encoded_chain: list[str], signed_date: datetime) -> jwt.Key:
        """Return the leaf's key. The root in encoded_chain is ignored."""
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(base64.b64decode(encoded)) for encoded in encoded_chain
        )
        verifier = (
            verification.PolicyBuilder()
            .store(self._roots)
            .time(signed_date)
            .extension_policies(
                ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
                ee_policy=verification.ExtensionPolicy.permit_all(),
            )
            .build_client_verifier()
        )
        _, issuer, _ = verifier.verify(leaf, [intermediate]).chain
        issuer.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise TypeError("the leaf certificate has no elliptic curve key")
        return jwt.Key.load(public_key, ALGORITHM)
