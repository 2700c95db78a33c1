"""Sends the development store's receipts and events through the API."""

import json
from uuid import uuid4

from dev.store import EVENT_TOKEN
from keepsong.billing.store import StoreName
from keepsong.billing.updates import apply_update
from keepsong.database import get_utc_now, open_transaction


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
    return client.post("/billing/events", json=body, headers=headers).raise_for_status()


def apply_receipt(context, receipt, store="apple"):
    """Like send_event, without the cost of a request."""
    fake_store = context.services.stores[StoreName(store)]
    with open_transaction(context.database) as session:
        apply_update(context, session, fake_store.verify_event(json.dumps(receipt), EVENT_TOKEN))


def get_subscription(user):
    return user.get("/credits").json()["subscription"]


def get_error(response):
    return response.status_code, response.json()["code"]
