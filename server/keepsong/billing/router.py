from http import HTTPStatus

from fastapi import APIRouter

from keepsong.accounts.dependencies import BearerToken, CurrentUserId
from keepsong.billing.errors import StoreNotConfiguredError
from keepsong.billing.schemas import AppleEvent, GoogleEvent, PurchaseRequest, PurchaseResult
from keepsong.billing.store import Store, StoreName
from keepsong.billing.updates import apply_update
from keepsong.context import Context
from keepsong.credits.queries import fetch_wallet
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import AppRateLimiter, RateLimit

VERIFY_RATE_LIMIT = RateLimit("verify_purchase", requests_per_minute=120)

router = APIRouter(prefix="/billing", tags=["billing"])


def get_store(context: Context, name: StoreName) -> Store:
    if name not in context.services.stores:
        raise StoreNotConfiguredError
    return context.services.stores[name]


@router.post("/verify")
def verify_purchase(
    request: PurchaseRequest,
    user_id: CurrentUserId,
    context: AppContext,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
) -> PurchaseResult:
    """Credits a store transaction once. A replay succeeds and changes nothing."""
    rate_limiter.enforce_limit(VERIFY_RATE_LIMIT, user_id)
    update = get_store(context, request.store).verify_receipt(request.receipt, request.product_id)
    granted_credits = apply_update(context, session, update, user_id)
    return PurchaseResult(**dict(fetch_wallet(session, user_id)), granted_credits=granted_credits)


@router.post("/events", status_code=HTTPStatus.NO_CONTENT)
def receive_store_event(
    event: AppleEvent | GoogleEvent,
    bearer_token: BearerToken,
    context: AppContext,
    session: DatabaseSession,
) -> None:
    """Called by the stores, which repeat an event until it is answered with a success."""
    if isinstance(event, AppleEvent):
        store_name, payload = StoreName.APPLE, event.signed_payload
    else:
        store_name, payload = StoreName.GOOGLE, event.message.data
    if update := get_store(context, store_name).verify_event(payload, bearer_token):
        apply_update(context, session, update)
