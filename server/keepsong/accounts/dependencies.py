"""Dependencies that authenticate a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from keepsong.accounts.models import AuthSession
from keepsong.accounts.sessions import authenticate_token
from keepsong.http.dependencies import AppContext, DatabaseSession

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
