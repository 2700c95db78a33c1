from fastapi import APIRouter

from keepsong.accounts.dependencies import CurrentUserId
from keepsong.credits.queries import fetch_ledger_page, fetch_wallet
from keepsong.credits.schemas import LedgerEntryPublic, WalletPublic
from keepsong.http.dependencies import DatabaseSession
from keepsong.http.pagination import Cursor, Page

router = APIRouter(prefix="/credits", tags=["credits"])


@router.get("")
def get_wallet(user_id: CurrentUserId, session: DatabaseSession) -> WalletPublic:
    return fetch_wallet(session, user_id)


@router.get("/ledger")
def list_ledger_entries(
    user_id: CurrentUserId, session: DatabaseSession, cursor: Cursor = None
) -> Page[LedgerEntryPublic]:
    return fetch_ledger_page(session, user_id, cursor)
