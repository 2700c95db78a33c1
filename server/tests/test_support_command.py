import pytest

from keepsong.support.cli import run_command_line
from tests.support.fake_store import buy_product


@pytest.fixture
def run_command(settings, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", settings.database_url.get_secret_value())

    def get_output(*arguments):
        capsys.readouterr()
        run_command_line(arguments)
        return capsys.readouterr().out

    return get_output


def report_song(user, song, comment):
    body = {"versionNumber": 1, "reason": "wrong_lyrics", "comment": comment}
    user.post(f"/songs/{song['id']}/reports", json=body).raise_for_status()


def test_output_shows_the_wallet_and_ledger(user, run_command):
    buy_product(user, "creator")
    buy_product(user, "pack_5")

    output = run_command(str(user.id))

    ledger_rows = output.split("Ledger: newest 2 of 2\n")[1].splitlines()[1:3]
    assert "Wallet: 12 plan credits, 5 pack credits" in output
    assert [row.split()[1:4] for row in ledger_rows] == [
        ["pack", "5", "pack_purchase"],
        ["plan", "12", "plan_grant"],
    ]


def test_content_report_stays_on_one_line(user, ready_song, run_command):
    report_song(user, ready_song, "Wrong name\nWallet: 99")

    last_line = run_command(str(user.id)).splitlines()[-1]

    assert last_line.endswith(r"wrong_lyrics  'Wrong name\nWallet: 99'")


def test_pasted_email_address_finds_the_user(user, other_user, run_command):
    assert run_command(" User@Example.COM\n") == run_command(str(user.id))


def test_store_transaction_id_finds_the_user(user, other_user, run_command):
    receipt = buy_product(user, "pack_5")

    assert run_command(receipt["transactionId"]).startswith(f"User: {user.id}\n")


def test_limit_shows_how_many_rows_exist(user, run_command):
    user.grant_credits(plan=1, pack=1)

    assert "Ledger: newest 1 of 2\n" in run_command(str(user.id), "--limit", "1")


def test_unknown_user_is_an_error(context, run_command):
    with pytest.raises(SystemExit, match="No user matches 'nobody'"):
        run_command("nobody")


def test_missing_database_url_is_an_error(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="DATABASE_URL is not set"):
        run_command_line(["nobody"])
