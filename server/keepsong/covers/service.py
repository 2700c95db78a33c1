from uuid import UUID

from sqlmodel import Session

from keepsong.covers.models import Cover
from keepsong.errors import InvalidRequestError


def check_cover_owner(session: Session, user_id: UUID, cover_id: UUID | None) -> None:
    """Raise InvalidRequestError if cover_id is set and does not name one of the user's covers."""
    if cover_id is None:
        return
    cover = session.get(Cover, cover_id, with_for_update={"read": True})
    if cover is None or cover.user_id != user_id:
        message = "That cover is no longer available. Choose it again."
        raise InvalidRequestError("cover_not_found", message, {"coverId": message})
