"""Session tokens: signed JWTs that name a revocable database row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import Session, col, delete

from keepsong.accounts.models import AuthSession
from keepsong.context import Context
from keepsong.database import get_utc_now, open_transaction
from keepsong.errors import UnauthorizedError

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in again to continue.")
        self.headers["WWW-Authenticate"] = "Bearer"


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), ALGORITHM)


def create_session_token(context: Context, session: Session, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    claims = {"sid": str(auth_session.id), "exp": auth_session.created_at + SESSION_LIFETIME}
    return jwt.encode(claims, load_signing_key(context), ALGORITHM)


def authenticate_token(context: Context, session: Session, token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, load_signing_key(context), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    auth_session = session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None:
        raise InvalidSessionError
    return auth_session


def purge_expired_sessions(context: Context) -> None:
    """Delete expired sessions and, by cascade, their push registrations."""
    is_expired = col(AuthSession.created_at) < get_utc_now() - SESSION_LIFETIME
    with open_transaction(context.database) as session:
        session.exec(delete(AuthSession).where(is_expired))
