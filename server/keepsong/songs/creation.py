"""Creates songs and versions. The version and its charge are committed together."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

import structlog
from sqlmodel import Session, select

from keepsong.context import Context
from keepsong.covers.service import check_cover_owner
from keepsong.credits.models import CreditWallet
from keepsong.credits.service import spend_credit
from keepsong.database import open_read_session
from keepsong.engine.randomness import create_seed
from keepsong.engine.validation import validate_request
from keepsong.errors import ConflictError, UnavailableError
from keepsong.songs.models import Song, SongVersion
from keepsong.songs.queries import count_versions_in_flight, get_owned_song
from keepsong.songs.schemas import SongCreate, VersionCreate
from keepsong.songs.search import fold_for_search
from keepsong.songs.transitions import publish_version

MAX_VERSIONS_IN_FLIGHT = 3

logger = structlog.get_logger()


@dataclass(frozen=True)
class RequestIdentity:
    """Identifies a create request, so that its retry is recognized."""

    idempotency_key: str | None
    content: str

    @property
    def digest(self) -> str:
        return hashlib.sha256(self.content.encode()).hexdigest()


def create_song(
    context: Context,
    session: Session,
    wallet: CreditWallet,
    request: SongCreate,
    idempotency_key: str | None,
) -> Song:
    """Charge the locked wallet for a request that validate_request has accepted."""
    identity = RequestIdentity(idempotency_key, request.model_dump_json())
    if existing_song := find_retried_song(session, wallet.user_id, identity):
        return existing_song
    check_cover_owner(session, wallet.user_id, request.cover_id)
    song = Song(
        **request.model_dump(by_alias=False, exclude={"approved_lyrics"}),
        user_id=wallet.user_id,
        search_title=fold_for_search(request.title),
    )
    session.add(song)
    add_version(context, session, wallet, song, request.approved_lyrics or None, identity)
    return song


def validate_version(
    context: Context, user_id: UUID, song_id: UUID, request: VersionCreate
) -> None:
    """Validate the version's input. Stories that approved lyrics replaced are not yet checked."""
    with open_read_session(context.database) as session:
        song = get_owned_song(session, user_id, song_id)
    validate_request(song.build_request(select_approved_lyrics(song, request)))


def select_approved_lyrics(song: Song, request: VersionCreate) -> str | None:
    return None if request.rewrite_lyrics else song.approved_lyrics


def create_version(
    context: Context,
    session: Session,
    wallet: CreditWallet,
    song_id: UUID,
    request: VersionCreate,
    idempotency_key: str | None,
) -> Song:
    """Charge the locked wallet for a request that validate_version has accepted."""
    identity = RequestIdentity(idempotency_key, f"{song_id}{request.model_dump_json()}")
    if existing_song := find_retried_song(session, wallet.user_id, identity):
        return existing_song
    song = get_owned_song(session, wallet.user_id, song_id)
    add_version(context, session, wallet, song, select_approved_lyrics(song, request), identity)
    return song


def find_retried_song(session: Session, user_id: UUID, identity: RequestIdentity) -> Song | None:
    if identity.idempotency_key is None:
        return None
    version = session.exec(
        select(SongVersion).where(
            SongVersion.user_id == user_id, SongVersion.idempotency_key == identity.idempotency_key
        )
    ).one_or_none()
    if version is None:
        return None
    if version.request_digest != identity.digest:
        message = "This song was already sent with different details. Look for it in your library."
        raise ConflictError("idempotency_conflict", message)
    return get_owned_song(session, user_id, version.song_id)


def add_version(
    context: Context,
    session: Session,
    wallet: CreditWallet,
    song: Song,
    approved_lyrics: str | None,
    identity: RequestIdentity,
) -> None:
    check_capacity(context, session, song.user_id)
    version = SongVersion(
        song_id=song.id,
        user_id=song.user_id,
        number=len(song.versions) + 1,
        seed=create_seed(),
        approved_lyrics=approved_lyrics,
        idempotency_key=identity.idempotency_key,
        request_digest=identity.digest,
    )
    song.versions.append(version)
    session.flush()
    spend_credit(session, wallet, version.id)
    publish_version(context, session, version)
    logger.info("version_created", version_id=str(version.id))


def check_capacity(context: Context, session: Session, user_id: UUID) -> None:
    if count_versions_in_flight(session, user_id) >= MAX_VERSIONS_IN_FLIGHT:
        raise ConflictError(
            "too_many_in_flight",
            f"You have {MAX_VERSIONS_IN_FLIGHT} songs being made. Try again when one is ready.",
        )
    if count_versions_in_flight(session) >= context.settings.max_backlog:
        raise UnavailableError(
            "server_busy", "The studio is full right now. No credit was used. Try again soon."
        )
