from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def observe_statements(database, callback):
    """Call callback with the text of each SQL statement after database has executed it."""

    def handle_statement(statement, **_):
        callback(statement)

    event.listen(database, "after_cursor_execute", handle_statement, named=True)
    try:
        yield
    finally:
        event.remove(database, "after_cursor_execute", handle_statement)
