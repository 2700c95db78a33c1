"""Checks the product's guarantee: a version is playable and charged, or failed and refunded."""

import subprocess
from collections import Counter
from collections.abc import Iterator
from functools import lru_cache

from sqlmodel import Session, select

from keepsong.context import Context
from keepsong.credits.models import CreditWallet, LedgerEntry
from keepsong.database import open_read_session
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME
from keepsong.songs.files import TIMINGS_FILE_NAME, get_version_directory
from keepsong.songs.models import SongVersion, VersionStatus

EXPECTED_DELTAS = {VersionStatus.READY: [-1], VersionStatus.FAILED: [-1, 1]}
VERSION_FILE_NAMES = (SONG_FILE_NAME, INSTRUMENTAL_FILE_NAME, TIMINGS_FILE_NAME)


@lru_cache(maxsize=1)  # The fake generator writes the same audio for every version.
def is_playable(audio: bytes) -> bool:
    command = "ffmpeg -v quiet -xerror -i - -f null -".split()
    return subprocess.run(command, input=audio, check=False).returncode == 0


def find_ledger_violations(session: Session) -> Iterator[str]:
    for version in session.exec(select(SongVersion)).all():
        query = select(LedgerEntry.delta).where(LedgerEntry.song_version_id == version.id)
        deltas = sorted(session.exec(query))
        if deltas != EXPECTED_DELTAS.get(version.status):
            yield f"version_id={version.id} has status={version.status} and deltas={deltas}"
    for wallet in session.exec(select(CreditWallet)).all():
        query = select(LedgerEntry.delta).where(LedgerEntry.user_id == wallet.user_id)
        if wallet.plan_credits + wallet.pack_credits != sum(session.exec(query)):
            yield f"the wallet of user_id={wallet.user_id} differs from its ledger"


def find_file_violations(context: Context, session: Session) -> Iterator[str]:
    query = select(SongVersion).where(SongVersion.status == VersionStatus.READY)
    expected_paths = {
        get_version_directory(context, version) / name
        for version in session.exec(query)
        for name in VERSION_FILE_NAMES
    }
    actual_paths = {path for path in context.storage.users_directory.rglob("*") if path.is_file()}
    actual_paths.update(context.storage.staging_directory.glob("*"))
    yield from (f"path={path} is missing" for path in expected_paths - actual_paths)
    yield from (f"path={path} is left over" for path in actual_paths - expected_paths)
    for path in expected_paths & actual_paths:
        if path.name == SONG_FILE_NAME and not is_playable(path.read_bytes()):
            yield f"path={path} is not playable"


def find_violations(context: Context) -> list[str]:
    with open_read_session(context.database) as session:
        return [*find_ledger_violations(session), *find_file_violations(context, session)]


def count_outcomes(context: Context) -> dict[str, int]:
    """Count the versions by error code or, without one, by status."""
    with open_read_session(context.database) as session:
        versions = session.exec(select(SongVersion))
        return dict(Counter(version.error_code or version.status.value for version in versions))
