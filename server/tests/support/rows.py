from uuid import UUID

from keepsong.database import open_transaction


def update_row(context, table, row_id, **values):
    with open_transaction(context.database) as session:
        session.get_one(table, UUID(str(row_id))).sqlmodel_update(values)
