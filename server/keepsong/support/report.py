"""Formats a user's records as plain text."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlmodel import Session, col, func, select

from keepsong.accounts.models import User
from keepsong.billing.models import StoreTransaction, Subscription
from keepsong.credits.models import CreditWallet, LedgerEntry
from keepsong.record import Record
from keepsong.songs.models import ContentReport

# Each section's title, table and column names.
SECTIONS: tuple[tuple[str, type[Record], str], ...] = (
    ("Subscriptions", Subscription, "store plan status period_end next_plan purchase_id"),
    (
        "Store transactions",
        StoreTransaction,
        "credited_at store product_id granted_credits is_refunded is_sandbox transaction_id",
    ),
    ("Ledger", LedgerEntry, "created_at bucket delta reason song_version_id store_transaction_id"),
    ("Content reports", ContentReport, "created_at song_id version_number reason comment"),
)


def format_value(value: object) -> str:
    if value is None:
        return "-"
    if isinstance(value, datetime):
        return f"{value.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
    # User text must not reach the terminal as line breaks or escape sequences.
    text = str(value)
    return text if text.isprintable() else repr(text)


def format_table(rows: Sequence[Sequence[str]]) -> str:
    widths = [max(map(len, column)) for column in zip(*rows, strict=True)]
    return "\n".join("  ".join(map(str.ljust, row, widths)).rstrip() for row in rows)


def format_section(
    session: Session, user: User, table: type[Record], column_names: list[str], row_limit: int
) -> str:
    count_query = select(func.count()).select_from(table).filter_by(user_id=user.id)
    query = select(table).filter_by(user_id=user.id).order_by(col(table.created_at).desc())
    rows = [
        [format_value(getattr(record, name)) for name in column_names]
        for record in session.exec(query.limit(row_limit))
    ]
    if not rows:
        return "none"
    row_count = session.exec(count_query).one()
    return f"newest {len(rows)} of {row_count}\n{format_table([column_names, *rows])}"


def format_user_report(session: Session, user: User, row_limit: int) -> str:
    wallet = session.get_one(CreditWallet, user.id)
    summary = (
        f"User: {user.id}\n"
        f"Email: {format_value(user.email)} ({user.provider})\n"
        f"Created: {format_value(user.created_at)}\n"
        f"Wallet: {wallet.plan_credits} plan credits, {wallet.pack_credits} pack credits"
    )
    sections = [
        f"{title}: {format_section(session, user, table, column_names.split(), row_limit)}"
        for title, table, column_names in SECTIONS
    ]
    return "\n\n".join([summary, *sections])
