from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from keepsong.accounts.identity import Identity, ProviderName
from keepsong.accounts.models import User
from keepsong.accounts.sessions import InvalidSessionError
from keepsong.credits.service import create_wallet


def get_or_create_user(session: Session, provider: ProviderName, identity: Identity) -> User:
    """Return the user for identity. Concurrent first sign-ins create one user and one wallet."""
    new_user = User(provider=provider, auth_subject=identity.subject)
    # The update changes no value. It locks an existing row, so that a deletion waits.
    upsert = (
        insert(User)
        .values(new_user.model_dump())
        .on_conflict_do_update(
            index_elements=["provider", "auth_subject"], set_={"provider": provider}
        )
    )
    user: User = session.exec(upsert.returning(User)).scalar_one()
    if user.id == new_user.id:
        create_wallet(session, user.id)
    user.email = identity.email or user.email
    user.refresh_token = identity.refresh_token or user.refresh_token
    return user


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise InvalidSessionError
    return user
