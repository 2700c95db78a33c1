"""Deletes an account on its owner's written request, exactly as DELETE /me does."""

import argparse
from uuid import UUID

from keepsong.accounts.deletion import delete_account
from keepsong.database import open_transaction
from keepsong.errors import NotFoundError
from keepsong.production.context import create_production_context


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("user_id", type=UUID)
    user_id = parser.parse_args().user_id
    context = create_production_context()
    try:
        with open_transaction(context.database) as session:
            delete_account(context, session, user_id)
    except NotFoundError:
        parser.error(f"no account has user_id={user_id}")
    print(f"Deleted user_id={user_id}")


if __name__ == "__main__":
    main()
