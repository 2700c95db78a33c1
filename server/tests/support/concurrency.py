from concurrent.futures import ThreadPoolExecutor

from sqlmodel import text

from dev.cluster import wait_until
from keepsong.database import open_transaction

LOCK_WAIT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_concurrently(function, call_count):
    """Call function on call_count threads at once and return the results."""
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
        return [future.result() for future in futures]


def count_lock_waits(database):
    with database.connect() as connection:
        return connection.scalar(LOCK_WAIT_QUERY)


def run_during_transaction(database, apply_change, function):
    """Call function while apply_change(session) is uncommitted. Commit once function blocks."""
    with ThreadPoolExecutor(1) as executor, open_transaction(database) as session:
        apply_change(session)
        session.flush()
        future = executor.submit(function)
        wait_until(lambda: future.done() or count_lock_waits(database))
    return future.result()
