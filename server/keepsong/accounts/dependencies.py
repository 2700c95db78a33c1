"""Dependencies that authenticate a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from keepsong.accounts.models import AuthSession
from keepsong.accounts.sessions import authenticate_token, authenticate_write, fetch_user_id
from keepsong.credits.models import CreditWallet
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import AppRateLimiter, RateLimit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    return authorization.credentials if authorization else ""


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_auth_session(
    request: Request, context: AppContext, session: DatabaseSession, bearer_token: BearerToken
) -> AuthSession:
    if request.method == "GET":
        return authenticate_token(context, session, bearer_token)
    return authenticate_write(context, session, bearer_token).auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_user_id(auth_session: CurrentAuthSession) -> UUID:
    return auth_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


def lock_current_wallet(
    context: AppContext, session: DatabaseSession, bearer_token: BearerToken
) -> CreditWallet:
    return authenticate_write(context, session, bearer_token).wallet


# Takes the place of CurrentUserId in a route that spends credits.
LockedWallet = Annotated[CreditWallet, Depends(lock_current_wallet)]


def require_user_within(limit: RateLimit) -> params.Depends:
    """Return a dependency that gives the user's id and enforces limit, and holds no connection."""

    def get_limited_user_id(
        context: AppContext, token: BearerToken, rate_limiter: AppRateLimiter
    ) -> UUID:
        user_id = fetch_user_id(context, token)
        rate_limiter.enforce_limit(limit, user_id)
        return user_id

    return params.Depends(get_limited_user_id)
