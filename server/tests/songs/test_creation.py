import json
from collections import Counter

import pytest

from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.router import CREATION_RATE_LIMIT
from tests.support.concurrency import run_concurrently
from tests.support.statements import observe_statements
from tests.support.users import SONG_REQUEST

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key-1"}
THREAT = "I am going to kill you and your family"


def test_created_song_has_one_queued_version(queued_song):
    assert [(version["number"], version["status"]) for version in queued_song["versions"]] == [
        (1, "queued")
    ]


def test_created_song_returns_the_request_fields(user, queued_song):
    assert SONG_REQUEST.items() <= user.get_song(queued_song).items()


def test_plan_credit_is_spent_before_pack_credit(user):
    user.grant_credits(plan=2, pack=5)

    user.create_song()

    assert user.get_balance() == {"plan": 1, "pack": 5}


def test_creation_without_credits_is_refused(user):
    response = user.create_song()

    assert (response.status_code, response.json()["code"]) == (402, "insufficient_credits")


def test_refused_creation_leaves_no_song_and_no_job(user, job_queue):
    user.create_song()

    assert user.get("/songs").json()["items"] == []
    assert job_queue.get_pending_jobs(GENERATE_VERSION) == []


def test_50_concurrent_creations_with_one_credit_make_one_song(user):
    user.grant_credits(pack=1)

    responses = run_concurrently(user.create_song, 50)

    assert Counter(response.status_code for response in responses) == {201: 1, 402: 49}
    assert len(user.get("/songs").json()["items"]) == 1
    assert user.get_ledger() == [("pack_purchase", 1), ("generation", -1)]


def test_concurrent_retries_of_a_creation_are_charged_once(user):
    user.grant_credits(pack=5)

    responses = run_concurrently(lambda: user.create_song(IDEMPOTENCY_HEADERS), 10)

    assert len({response.json()["id"] for response in responses}) == 1
    assert user.get_balance()["pack"] == 4


def test_retry_succeeds_after_the_last_credit_was_spent(user):
    user.grant_credits(pack=1)
    song = user.create_song(IDEMPOTENCY_HEADERS).json()

    assert user.create_song(IDEMPOTENCY_HEADERS).json()["id"] == song["id"]


def test_idempotency_key_of_a_different_request_is_refused(user):
    user.grant_credits(pack=2)
    user.create_song(IDEMPOTENCY_HEADERS)

    response = user.create_song(IDEMPOTENCY_HEADERS, title="Another title")

    assert response.json()["code"] == "idempotency_conflict"
    assert user.get_balance()["pack"] == 1


def test_idempotency_keys_are_scoped_to_a_user(user, other_user):
    user.grant_credits(pack=1)
    user.create_song(IDEMPOTENCY_HEADERS)

    assert other_user.create_song(IDEMPOTENCY_HEADERS).json()["code"] == "insufficient_credits"


def test_new_version_has_the_next_number_and_costs_one_credit(user, ready_song):
    user.grant_credits(pack=1)

    song = user.post(f"/songs/{ready_song['id']}/versions").json()

    assert [version["number"] for version in song["versions"]] == [1, 2]
    assert user.get_balance()["pack"] == 0


def test_concurrent_retries_of_a_new_version_are_charged_once(user, ready_song):
    user.grant_credits(pack=5)
    url = f"/songs/{ready_song['id']}/versions"

    responses = run_concurrently(lambda: user.post(url, IDEMPOTENCY_HEADERS), 10)

    assert {len(response.json()["versions"]) for response in responses} == {2}
    assert user.get_balance()["pack"] == 4


@pytest.mark.parametrize(("path", "body"), [("/songs", SONG_REQUEST), ("/songs/{id}/versions", {})])
def test_creation_locks_the_wallet_once(database, user, ready_song, path, body):
    user.grant_credits(pack=1)
    statements = []

    with observe_statements(database, statements.append):
        user.post(path.format_map(ready_song), json=body).raise_for_status()

    assert sum("FOR UPDATE" in statement for statement in statements) == 1


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/songs", SONG_REQUEST | {"stories": [THREAT]}),
        ("/songs/{id}/versions", {"rewriteLyrics": True}),
    ],
)
def test_request_is_validated_before_the_wallet_is_locked(database, user, path, body):
    user.grant_credits(pack=2)
    song = user.create_song(stories=[THREAT], approvedLyrics="We walked the long way home").json()
    statements = []

    with observe_statements(database, statements.append):
        response = user.post(path.format_map(song), json=body)

    assert response.json()["code"] == "content_rejected"
    assert not any("FOR UPDATE" in statement for statement in statements)


def test_fourth_version_in_flight_is_refused_without_charge(user):
    user.grant_credits(pack=5)

    responses = [user.create_song() for _ in range(4)]

    assert responses[3].json()["code"] == "too_many_in_flight"
    assert user.get_balance()["pack"] == 2


class TestFullBacklog:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"max_backlog": 1})

    def test_creation_is_refused_without_charge(self, queued_song, other_user):
        other_user.grant_credits(pack=1)

        assert other_user.create_song().json()["code"] == "server_busy"
        assert other_user.get_balance()["pack"] == 1


def test_rejected_content_names_its_field_and_is_not_charged(user):
    user.grant_credits(pack=1)

    error = user.create_song(stories=["", THREAT]).json()

    assert (error["code"], list(error["fields"])) == ("content_rejected", ["stories.1"])
    assert user.get_balance()["pack"] == 1


@pytest.mark.parametrize(
    ("story", "expected_code"),
    [
        (THREAT, "content_rejected"),
        ("Ella me enseñó a montar en bicicleta cuando éramos pequeñas", "unsupported_language"),
    ],
)
def test_rewrite_from_an_unusable_story_is_not_charged(user, story, expected_code):
    user.grant_credits(pack=2)
    song = user.create_song(stories=[story], approvedLyrics="We walked the long way home").json()

    response = user.post(f"/songs/{song['id']}/versions", json={"rewriteLyrics": True})

    assert (response.json().get("code"), user.get_balance()["pack"]) == (expected_code, 1)


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"title": "  "}, {"title": "This can't be empty."}),
        ({"title": "x" * 61}, {"title": "Use 60 characters or fewer."}),
        ({"recipientName": None}, {"recipientName": "Tell us who the song is for."}),
        ({"stories": ["", "x" * 501]}, {"stories.1": "Use 500 characters or fewer."}),
        ({"lyricsMode": "own"}, {"ownLyrics": "Write at least 50 characters."}),
    ],
)
def test_invalid_field_is_named_in_the_error(user, overrides, expected_fields):
    assert user.create_song(**overrides).json()["fields"] == expected_fields


def test_emoji_counts_as_one_character(user):
    user.grant_credits(pack=1)

    assert user.create_song(title="🎂" * 60).status_code == 201


def test_characters_that_postgresql_rejects_are_removed(user):
    user.grant_credits(pack=1)
    body = json.dumps(SONG_REQUEST | {"title": "Ma\x00ya\ud800"})

    response = user.post("/songs", {"Content-Type": "application/json"}, content=body)

    assert response.json()["title"] == "Maya"


def test_refused_creations_are_rate_limited(user):
    for _ in range(CREATION_RATE_LIMIT.requests_per_minute):
        user.create_song(title="")

    assert user.create_song().status_code == 429
