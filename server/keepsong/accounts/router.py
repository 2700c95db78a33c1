from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from keepsong.accounts import deletion
from keepsong.accounts.dependencies import CurrentAuthSession, CurrentUserId
from keepsong.accounts.identity import SignInRequest
from keepsong.accounts.schemas import SessionPublic, UserPublic, UserUpdate
from keepsong.accounts.service import get_or_create_user, get_user
from keepsong.accounts.sessions import create_session_token
from keepsong.database import open_transaction
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import AppRateLimiter, RateLimit

router = APIRouter(tags=["accounts"])


def limit_sign_ins(request: Request, context: AppContext, rate_limiter: AppRateLimiter) -> None:
    limit = RateLimit("sign_in", context.settings.sign_ins_per_minute)
    rate_limiter.enforce_limit(limit, request.client.host if request.client else "unknown")


@router.post("/auth/session", dependencies=[Depends(limit_sign_ins)])
def sign_in(request: SignInRequest, context: AppContext) -> SessionPublic:
    # The provider is called first, so that a slow one holds no database connection.
    identity = context.services.identity_providers[request.provider].verify_sign_in(request)
    with open_transaction(context.database) as session:
        user = get_or_create_user(session, request.provider, identity)
        token = create_session_token(context, session, user.id)
    return SessionPublic(token=token, user=UserPublic.model_validate(user))


@router.post("/auth/signout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    """Revokes the token and its push registration."""
    session.delete(auth_session)


@router.get("/me")
def get_profile(user_id: CurrentUserId, session: DatabaseSession) -> UserPublic:
    return UserPublic.model_validate(get_user(session, user_id))


@router.patch("/me")
def update_profile(
    update: UserUpdate, user_id: CurrentUserId, session: DatabaseSession
) -> UserPublic:
    user = get_user(session, user_id)
    user.notify_on_ready = update.notify_on_ready
    return UserPublic.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user_id: CurrentUserId, context: AppContext, session: DatabaseSession) -> None:
    """Removes the account's data. The store subscription continues."""
    deletion.delete_account(context, session, user_id)
