"""Share links. A token is a link's signed id; the link's row decides whether it still works."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from itsdangerous import BadSignature, Signer, base64_decode, base64_encode
from sqlmodel import Session, col, delete, func, select

from keepsong.context import Context
from keepsong.database import get_utc_now
from keepsong.errors import GoneError, NotFoundError
from keepsong.sharing.models import ShareLink
from keepsong.songs.models import Song, SongVersion
from keepsong.songs.queries import find_song, get_ready_version

LINK_VALIDITY = timedelta(days=30)


@dataclass(frozen=True)
class Gift:
    """What a working link gives access to."""

    link: ShareLink
    song: Song
    version: SongVersion


def create_signer(context: Context) -> Signer:
    secret_key = context.settings.secret_key.get_secret_value()
    return Signer(secret_key, salt="share", digest_method=hashlib.sha256)


def build_link_url(context: Context, link: ShareLink) -> str:
    token = create_signer(context).sign(base64_encode(link.id.bytes)).decode()
    return f"{context.settings.public_url}/s/{token}"


def parse_token(context: Context, token: str) -> UUID:
    try:
        return UUID(bytes=base64_decode(create_signer(context).unsign(token)))
    except BadSignature as error:
        raise NotFoundError("link") from error


def create_link(session: Session, song: Song, version_number: int) -> ShareLink:
    link = ShareLink(
        song_id=song.id,
        version_number=get_ready_version(song, version_number).number,
        expires_at=get_utc_now() + LINK_VALIDITY,
    )
    session.add(link)
    return link


def find_latest_expiry(session: Session, song: Song) -> datetime | None:
    return session.exec(
        select(func.max(ShareLink.expires_at)).where(
            ShareLink.song_id == song.id, ShareLink.expires_at > get_utc_now()
        )
    ).one()


def revoke_links(session: Session, song: Song) -> None:
    session.exec(delete(ShareLink).where(col(ShareLink.song_id) == song.id))


def open_gift(context: Context, session: Session, token: str) -> Gift:
    """Raise NotFoundError for a token that we did not sign, and GoneError for a dead link."""
    link = session.get(ShareLink, parse_token(context, token))
    song = find_song(session, link.song_id) if link else None
    if link is None or song is None or link.expires_at <= get_utc_now():
        raise GoneError("link_gone", "This link is no longer active.")
    return Gift(link, song, get_ready_version(song, link.version_number))
