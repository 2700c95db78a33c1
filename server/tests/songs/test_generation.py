import pytest
from celery.exceptions import SoftTimeLimitExceeded
from sqlmodel import select

from keepsong.database import get_utc_now, open_transaction
from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.generator import RenderedSong
from keepsong.engine.timings import Timings
from keepsong.media.storage import move_files
from keepsong.notifications.jobs import SEND_READY_NOTICE
from keepsong.songs.files import get_version_directory
from keepsong.songs.generation import generate_version
from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.models import SongVersion, VersionStatus
from tests.support.rows import update_row

LYRICS = "[Chorus]\nWe walked the long way home tonight\nAnd every window held a light"


def raise_while_generating(generator, error):
    def raise_error(status):
        if status is VersionStatus.GENERATING:
            raise error

    generator.on_stage = raise_error


def list_media_files(settings):
    return sorted(path.name for path in settings.media_directory.rglob("*") if path.is_file())


def record_statuses(user, song, generator, job_queue):
    statuses = []
    generator.on_stage = lambda _: statuses.append(user.get_song(song)["versions"][0]["status"])
    job_queue.run_jobs(GENERATE_VERSION)
    return statuses


def test_generated_lyrics_pass_through_writing_lyrics(user, queued_song, generator, job_queue):
    statuses = record_statuses(user, queued_song, generator, job_queue)

    assert statuses == ["writing_lyrics", "generating"]


def test_own_lyrics_skip_writing_lyrics(user, generator, job_queue):
    user.grant_credits(pack=1)
    song = user.create_song(lyricsMode="own", ownLyrics=LYRICS).json()

    assert record_statuses(user, song, generator, job_queue) == ["queued", "generating"]


def test_ready_version_has_lyrics_and_duration(ready_song):
    version = ready_song["versions"][0]

    assert (version["status"], version["durationSec"]) == ("ready", 180)
    assert "Maya" in version["lyrics"]


def test_ready_version_publishes_one_notice(ready_song, job_queue):
    assert job_queue.pending_jobs == [(SEND_READY_NOTICE, (ready_song["versions"][0]["id"],))]


@pytest.mark.parametrize(("rewrite_lyrics", "is_kept"), [(False, True), (True, False)])
def test_new_version_keeps_approved_lyrics_unless_asked(user, job_queue, rewrite_lyrics, is_kept):
    user.grant_credits(pack=2)
    song = user.create_song(approvedLyrics=LYRICS).json()
    user.post(f"/songs/{song['id']}/versions", json={"rewriteLyrics": rewrite_lyrics})

    job_queue.run_jobs(GENERATE_VERSION)

    versions = user.get_song(song)["versions"]
    assert [version["lyrics"].strip() == LYRICS for version in versions] == [True, is_kept]


def test_renaming_a_song_does_not_change_its_own_lyrics(user, job_queue):
    user.grant_credits(pack=2)
    song = user.create_song(title="Home", lyricsMode="own", ownLyrics=f"Home\n\n{LYRICS}").json()
    job_queue.run_jobs(GENERATE_VERSION)
    user.patch(f"/songs/{song['id']}", json={"title": "For Ann"})
    user.post(f"/songs/{song['id']}/versions", json={})

    job_queue.run_jobs(GENERATE_VERSION)

    assert [version["lyrics"] for version in user.get_song(song)["versions"]] == [LYRICS, LYRICS]


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (RuntimeError(), "generation_failed"),
        (SoftTimeLimitExceeded(), "timeout"),
        (RequestRefusedError("content_rejected", "title", "Rejected."), "content_rejected"),
    ],
)
def test_engine_error_fails_the_version(
    user, queued_song, generator, job_queue, error, expected_code
):
    raise_while_generating(generator, error)

    job_queue.run_jobs(GENERATE_VERSION)

    version = user.get_song(queued_song)["versions"][0]
    assert (version["status"], version["errorCode"]) == ("failed", expected_code)


@pytest.mark.parametrize("balance", [{"plan": 1, "pack": 3}, {"plan": 0, "pack": 3}])
def test_failure_refunds_the_bucket_that_paid(user, generator, job_queue, balance):
    user.grant_credits(**balance)
    user.create_song()
    raise_while_generating(generator, RuntimeError())

    job_queue.run_jobs(GENERATE_VERSION)

    assert user.get_balance() == balance


def test_failure_leaves_no_file(queued_song, generator, job_queue, settings):
    raise_while_generating(generator, RuntimeError())

    job_queue.run_jobs(GENERATE_VERSION)

    assert list_media_files(settings) == []


def test_redelivered_failed_job_refunds_once(context, user, queued_song, generator):
    raise_while_generating(generator, RuntimeError())

    for _ in range(2):
        generate_version(context, queued_song["versions"][0]["id"])

    assert user.get_ledger() == [("pack_purchase", 1), ("generation", -1), ("refund_failed", 1)]


def test_job_delivered_during_an_attempt_does_nothing(context, queued_song, generator, job_queue):
    stages = []

    def deliver_job_again(status):
        stages.append(status)
        generate_version(context, queued_song["versions"][0]["id"])

    generator.on_stage = deliver_job_again
    job_queue.run_jobs(GENERATE_VERSION)

    assert stages == [VersionStatus.WRITING_LYRICS, VersionStatus.GENERATING]


def test_superseded_attempt_changes_nothing(context, user, queued_song, generator, job_queue):
    version_id = queued_song["versions"][0]["id"]

    def lose_lease_and_fail(status):
        if status is VersionStatus.GENERATING:
            generator.on_stage = lambda _: None
            update_row(context, SongVersion, version_id, lease_expires_at=get_utc_now())
            generate_version(context, version_id)
            raise RuntimeError

    generator.on_stage = lose_lease_and_fail
    job_queue.run_jobs(GENERATE_VERSION)

    assert user.get_song(queued_song)["status"] == "ready"
    assert user.get_balance()["pack"] == 0
    assert list_media_files(context.settings) == ["instrumental.m4a", "song.m4a", "timings.json"]


def test_stale_worker_that_lost_its_lock_spares_the_ready_files(context, ready_song):
    with open_transaction(context.database) as session:
        version = session.exec(select(SongVersion)).one()
    stale_directory = context.storage.get_attempt_directory(version.id, 0)
    stale_directory.mkdir()  # recover_versions has removed its files.

    move_files(stale_directory, get_version_directory(context, version))

    assert list_media_files(context.settings) == ["instrumental.m4a", "song.m4a", "timings.json"]


@pytest.mark.parametrize(
    ("duration_seconds", "expected_status"),
    [(119, "failed"), (120, "ready"), (240, "ready"), (241, "failed")],
)
def test_only_songs_of_two_to_four_minutes_are_accepted(
    user, queued_song, generator, job_queue, duration_seconds, expected_status
):
    generator.render_song = lambda *_: RenderedSong(duration_seconds, Timings(lines=()))

    job_queue.run_jobs(GENERATE_VERSION)

    assert user.get_song(queued_song)["status"] == expected_status
