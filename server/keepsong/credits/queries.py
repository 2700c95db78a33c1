"""Read-only views of a wallet and its ledger."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from keepsong.billing.subscriptions import find_primary_subscription
from keepsong.credits.models import CreditWallet, LedgerEntry
from keepsong.credits.schemas import LedgerEntryPublic, SubscriptionPublic, WalletPublic
from keepsong.errors import NotFoundError
from keepsong.http.pagination import Page, fetch_page
from keepsong.songs.models import Song, SongVersion
from keepsong.songs.queries import IS_NOT_DELETED


def fetch_wallet(session: Session, user_id: UUID) -> WalletPublic:
    wallet = session.get(CreditWallet, user_id)
    if wallet is None:
        raise NotFoundError("account")
    subscription = find_primary_subscription(session, user_id)
    return WalletPublic(
        plan_credits=wallet.plan_credits,
        pack_credits=wallet.pack_credits,
        subscription=SubscriptionPublic.model_validate(subscription) if subscription else None,
    )


def fetch_ledger_page(
    session: Session, user_id: UUID, cursor: str | None
) -> Page[LedgerEntryPublic]:
    query = select(LedgerEntry).where(LedgerEntry.user_id == user_id)
    entries, next_cursor = fetch_page(session, LedgerEntry, query, cursor)
    titles = fetch_song_titles(session, entries)
    items = [
        LedgerEntryPublic(**entry.model_dump(), song_title=titles.get(entry.song_version_id))
        for entry in entries
    ]
    return Page[LedgerEntryPublic](items=items, next_cursor=next_cursor)


def fetch_song_titles(session: Session, entries: Sequence[LedgerEntry]) -> dict[UUID | None, str]:
    """Return the titles of the entries' songs by song_version_id."""
    version_ids = [entry.song_version_id for entry in entries if entry.song_version_id]
    query = select(SongVersion.id, Song.title).join(Song).where(IS_NOT_DELETED)
    return dict(session.exec(query.where(col(SongVersion.id).in_(version_ids))).all())
