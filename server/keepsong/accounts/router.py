from http import HTTPStatus

from fastapi import APIRouter

from keepsong.accounts.dependencies import CurrentAuthSession, CurrentUserId
from keepsong.accounts.identity import SignInRequest
from keepsong.accounts.schemas import SessionPublic, UserPublic, UserUpdate
from keepsong.accounts.service import get_or_create_user, get_user
from keepsong.accounts.sessions import create_session_token
from keepsong.http.dependencies import AppContext, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/session")
def sign_in(request: SignInRequest, context: AppContext, session: DatabaseSession) -> SessionPublic:
    identity = context.services.identity_providers[request.provider].verify_sign_in(request)
    user = get_or_create_user(session, request.provider, identity)
    token = create_session_token(context, session, user.id)
    return SessionPublic(token=token, user=UserPublic.model_validate(user))


@router.post("/auth/signout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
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
