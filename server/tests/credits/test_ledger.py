def get_entries(user):
    return user.get("/credits/ledger").json()["items"]


def test_new_account_has_an_empty_wallet(user):
    assert user.get("/credits").json() == {"planCredits": 0, "packCredits": 0, "subscription": None}


def test_pages_list_every_entry_newest_first(user):
    for credit_count in range(1, 26):
        user.grant_credits(pack=credit_count)

    first_page = user.get("/credits/ledger").json()
    last_page = user.get("/credits/ledger", params={"cursor": first_page["nextCursor"]}).json()

    deltas = [entry["delta"] for entry in first_page["items"] + last_page["items"]]
    assert (deltas, last_page["nextCursor"]) == (list(range(25, 0, -1)), None)


def test_charge_names_its_song(user, queued_song):
    assert [(entry["reason"], entry["songTitle"]) for entry in get_entries(user)] == [
        ("generation", "Maya at Thirty"),
        ("pack_purchase", None),
    ]


def test_charge_of_a_deleted_song_remains_without_a_title(user, queued_song):
    user.delete(f"/songs/{queued_song['id']}")

    charge = get_entries(user)[0]

    assert (charge["delta"], charge["songTitle"]) == (-1, None)


def test_ledger_excludes_other_users(queued_song, other_user):
    assert get_entries(other_user) == []
