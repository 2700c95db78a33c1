"""Session tokens: signed JWTs that name a revocable database row."""

from datetime import timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from keepsong.accounts.models import AuthSession
from keepsong.context import Context
from keepsong.credits.models import CreditWallet
from keepsong.database import get_utc_now, open_read_session, open_transaction
from keepsong.errors import UnauthorizedError

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)
# Built once, because every request runs it.
SESSION_QUERY = select(AuthSession).where(AuthSession.id == bindparam("session_id"))
WALLET_LOCK_QUERY = (
    select(CreditWallet)
    .where(CreditWallet.user_id == AuthSession.user_id, AuthSession.id == bindparam("session_id"))
    .with_for_update(of=CreditWallet)
)


class WriteAccess(NamedTuple):
    auth_session: AuthSession
    wallet: CreditWallet  # Locked until the transaction ends.


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in again to continue.")
        self.headers["WWW-Authenticate"] = "Bearer"


def create_session_token(context: Context, session: Session, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    claims = {"sid": str(auth_session.id), "exp": auth_session.created_at + SESSION_LIFETIME}
    return jwt.encode(claims, load_signing_key(context.settings.secret_key), ALGORITHM)


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    """Verify token. The result is cached, so the caller must check the session's age."""
    try:
        return UUID(jwt.decode(token, load_signing_key(secret_key), [ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error


def authenticate_token(context: Context, session: Session, token: str) -> AuthSession:
    session_id = decode_session_id(context.settings.secret_key, token)
    auth_session = session.exec(SESSION_QUERY, params={"session_id": session_id}).first()
    if auth_session is None or get_utc_now() > auth_session.created_at + SESSION_LIFETIME:
        raise InvalidSessionError
    return auth_session


def authenticate_write(context: Context, session: Session, token: str) -> WriteAccess:
    """Lock the wallet of token's user, which serializes that user's writes, then authenticate.

    The lock comes first because its previous holder may be a sign-out or an account deletion.
    """
    session_id = decode_session_id(context.settings.secret_key, token)
    wallet = session.exec(WALLET_LOCK_QUERY, params={"session_id": session_id}).first()
    if wallet is None:
        raise InvalidSessionError
    return WriteAccess(authenticate_token(context, session, token), wallet)


def fetch_user_id(context: Context, token: str) -> UUID:
    """Authenticate in a session of its own, so that a slow caller holds no connection."""
    with open_read_session(context.database) as session:
        return authenticate_token(context, session, token).user_id


def purge_expired_sessions(context: Context) -> None:
    """Delete expired sessions and, by cascade, their push registrations."""
    is_expired = col(AuthSession.created_at) < get_utc_now() - SESSION_LIFETIME
    with open_transaction(context.database) as session:
        session.exec(delete(AuthSession).where(is_expired))
