"""Shows a user's wallet, subscriptions, store transactions, ledger and content reports."""

import argparse
import os
import sys
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col, func, or_, select

from keepsong.accounts.models import User
from keepsong.billing.models import StoreTransaction
from keepsong.database import create_database_engine
from keepsong.support.report import format_user_report
from keepsong.text import normalize_line

DEFAULT_ROW_LIMIT = 50
MAX_ROW_LIMIT = 100_000
# One snapshot, so that the wallet and the ledger agree while the user is spending.
SNAPSHOT_OPTIONS = {"isolation_level": "REPEATABLE READ", "postgresql_readonly": True}


def find_users(session: Session, identifier: str) -> Sequence[User]:
    """One email address can belong to an Apple account and to a Google account."""
    buyer_ids = select(StoreTransaction.user_id).filter_by(transaction_id=identifier)
    conditions = [func.lower(User.email) == identifier.lower(), col(User.id).in_(buyer_ids)]
    with suppress(ValueError):
        conditions.append(col(User.id) == UUID(identifier))
    return session.exec(select(User).where(or_(*conditions)).order_by(col(User.created_at))).all()


def parse_arguments(argv: Sequence[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m keepsong.support", description=__doc__)
    parser.add_argument(
        "user", type=normalize_line, help="an email address, a user id or a store transaction id"
    )
    parser.add_argument(
        "--limit",
        type=int,
        default=DEFAULT_ROW_LIMIT,
        help="the number of newest rows in each table (default: %(default)s)",
    )
    arguments = parser.parse_args(argv)
    if not 0 < arguments.limit <= MAX_ROW_LIMIT:
        parser.error(f"--limit must be between 1 and {MAX_ROW_LIMIT}")
    return arguments


def create_reports(database_url: str, identifier: str, row_limit: int) -> list[str]:
    engine = create_database_engine(database_url)
    try:
        with Session(engine) as session:
            session.connection(execution_options=SNAPSHOT_OPTIONS)
            users = find_users(session, identifier)
            return [format_user_report(session, user, row_limit) for user in users]
    finally:
        engine.dispose()


def run_command_line(argv: Sequence[str]) -> None:
    arguments = parse_arguments(argv)
    if not (database_url := os.environ.get("DATABASE_URL")):
        sys.exit("DATABASE_URL is not set")
    try:
        reports = create_reports(database_url, arguments.user, arguments.limit)
    except OperationalError:
        sys.exit("Cannot connect to the database at DATABASE_URL")
    if not reports:
        sys.exit(f"No user matches {arguments.user!r}")
    print("\n\n".join(reports))
