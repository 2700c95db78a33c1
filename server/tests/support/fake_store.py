"""Sends the development store's receipts and events through the API."""

import json
from uuid import uuid4

from dev.store import EVENT_TOKEN
from keepsong.database import get_utc_now


def create_receipt(user, product_id, **fields):
    """Return the receipt of a new transaction. Receipts are ordered by their creation."""
    return {
        "productId": product_id,
        "transactionId": uuid4().hex,
        "userId": str(user.id),
        "observedAt": get_utc_now().isoformat(),
        **fields,
    }


def amend_receipt(receipt, **fields):
    """Return a later statement about the same transaction."""
    return receipt | {"observedAt": get_utc_now().isoformat(), **fields}


def send_receipt(user, receipt, store="apple"):
    return post_receipt(user, store, receipt["productId"], json.dumps(receipt))


def post_receipt(user, store, product_id, receipt_text):
    body = {"store": store, "productId": product_id, "transactionId": "1", "receipt": receipt_text}
    return user.post("/billing/verify", json=body)


def buy_product(user, product_id, store="apple"):
    receipt = create_receipt(user, product_id)
    send_receipt(user, receipt, store).raise_for_status()
    return receipt


def send_event(client, receipt, store="apple"):
    payload = json.dumps(receipt)
    body = {"signedPayload": payload} if store == "apple" else {"message": {"data": payload}}
    headers = {"Authorization": f"Bearer {EVENT_TOKEN}"}
    client.post("/billing/events", json=body, headers=headers).raise_for_status()
