"""Dependencies that authenticate a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from keepsong.accounts.models import AuthSession
from keepsong.accounts.sessions import authenticate_token
from keepsong.database import open_transaction
from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.http.rate_limits import AppRateLimiter, RateLimit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    return authorization.credentials if authorization else ""


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_auth_session(
    context: AppContext, session: DatabaseSession, bearer_token: BearerToken
) -> AuthSession:
    return authenticate_token(context, session, bearer_token)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_user_id(auth_session: CurrentAuthSession) -> UUID:
    return auth_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


def require_user_within(limit: RateLimit) -> params.Depends:
    """Authenticate in a transaction of its own, so that a slow route holds no connection."""

    def check_user(context: AppContext, token: BearerToken, rate_limiter: AppRateLimiter) -> None:
        with open_transaction(context.database) as session:
            user_id = authenticate_token(context, session, token).user_id
        rate_limiter.enforce_limit(limit, user_id)

    return params.Depends(check_user)
