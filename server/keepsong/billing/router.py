from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from keepsong.accounts.dependencies import BearerToken, require_user_within
from keepsong.billing.errors import StoreNotConfiguredError
from keepsong.billing.schemas import AppleEvent, GoogleEvent, PurchaseRequest, PurchaseResult
from keepsong.billing.store import PurchaseUpdate, Store, StoreName
from keepsong.billing.updates import apply_update
from keepsong.context import Context
from keepsong.credits.queries import fetch_wallet
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import RateLimit

VERIFY_RATE_LIMIT = RateLimit("verify_purchase", requests_per_minute=120)

router = APIRouter(prefix="/billing", tags=["billing"])


def get_store(context: Context, name: StoreName) -> Store:
    if name not in context.services.stores:
        raise StoreNotConfiguredError
    return context.services.stores[name]


def verify_receipt(request: PurchaseRequest, context: AppContext) -> PurchaseUpdate:
    return get_store(context, request.store).verify_receipt(request.receipt, request.product_id)


def verify_event(
    event: AppleEvent | GoogleEvent, token: BearerToken, context: AppContext
) -> PurchaseUpdate | None:
    if isinstance(event, AppleEvent):
        return get_store(context, StoreName.APPLE).verify_event(event.signed_payload, token)
    return get_store(context, StoreName.GOOGLE).verify_event(event.message.data, token)


# Both routes list the session last, so that no connection is held while a store is answering.
@router.post("/verify")
def verify_purchase(
    user_id: Annotated[UUID, require_user_within(VERIFY_RATE_LIMIT)],
    update: Annotated[PurchaseUpdate, Depends(verify_receipt)],
    context: AppContext,
    session: DatabaseSession,
) -> PurchaseResult:
    """Credits a store transaction once. A replay succeeds and changes nothing."""
    granted_credits = apply_update(context, session, update, user_id)
    return PurchaseResult(**dict(fetch_wallet(session, user_id)), granted_credits=granted_credits)


@router.post("/events", status_code=HTTPStatus.NO_CONTENT)
def receive_store_event(
    update: Annotated[PurchaseUpdate | None, Depends(verify_event)],
    context: AppContext,
    session: DatabaseSession,
) -> None:
    """Called by the stores, which repeat an event until it is answered with a success."""
    if update:
        apply_update(context, session, update)
