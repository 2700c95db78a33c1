"""Each test injects one fault while two worker processes make a batch of versions."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import col, select

from dev.audit import find_violations
from dev.cluster import create_cluster, wait_until
from dev.cluster_users import ClusterUser
from dev.scripted.script import GenerationScript, save_script
from keepsong.database import open_transaction
from keepsong.songs.creation import MAX_VERSIONS_IN_FLIGHT
from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.models import SongVersion
from tests.support.users import SONG_REQUEST

pytestmark = pytest.mark.xdist_group("faults")

USER_COUNT = 10
BATCH_SIZE = USER_COUNT * MAX_VERSIONS_IN_FLIGHT
SONG_WORKERS = ("songs_1", "songs_2")
REQUEST = SONG_REQUEST | {
    "lyricsMode": "own",
    "ownLyrics": "We walked the long way home tonight\nAnd every window held a light",
}


@pytest.fixture(scope="module")
def cluster():
    timeouts = {"lease_seconds": 3, "recovery_interval_seconds": 1, "attempt_timeout_seconds": 20}
    with create_cluster("dev.scripted", **timeouts) as cluster:
        cluster.start_processes("redis", "api", "maintenance", "scheduler", *SONG_WORKERS)
        wait_until(cluster.is_serving)
        yield cluster


class Batch:
    def __init__(self, cluster):
        self.cluster = cluster
        self.users = [ClusterUser(cluster) for _ in range(USER_COUNT)]
        self.set_script()

    def set_script(self, **script):
        for user in self.users:
            save_script(self.cluster.context, user.id, GenerationScript(**script))

    def create_versions(self, first_index=0):
        for index in range(first_index, BATCH_SIZE):
            self.users[index % USER_COUNT].post_json("/songs", REQUEST)

    def create_versions_and_pause_workers(self):
        self.set_script(pause_at="generating")
        self.create_versions()
        staging_directory = self.cluster.context.storage.staging_directory
        wait_until(lambda: len(list(staging_directory.glob("*/*.m4a"))) == len(SONG_WORKERS))

    def fetch_versions(self):
        is_in_batch = col(SongVersion.user_id).in_([user.id for user in self.users])
        with open_transaction(self.cluster.context.database) as session:
            return session.exec(select(SongVersion).where(is_in_batch)).all()

    def assert_outcomes(self, **expected_counts):
        """The keys of expected_counts are "ready" and error codes."""
        self.cluster.wait_until_idle()
        outcomes = Counter(
            version.error_code or version.status for version in self.fetch_versions()
        )
        assert outcomes == expected_counts
        assert find_violations(self.cluster.context) == []


@pytest.fixture
def batch(cluster):
    return Batch(cluster)


def test_workers_killed_during_generation(cluster, batch):
    batch.create_versions_and_pause_workers()

    cluster.restart_processes(*SONG_WORKERS)
    batch.set_script()

    batch.assert_outcomes(ready=BATCH_SIZE)


def test_api_killed_between_commit_and_publish(cluster, batch):
    batch.create_versions(first_index=1)
    cluster.wait_until_idle()
    cluster.context.redis.client_pause(60_000, all=False)

    with ThreadPoolExecutor() as executor:
        request = executor.submit(batch.users[0].post_json, "/songs", REQUEST)
        wait_until(lambda: len(batch.fetch_versions()) == BATCH_SIZE)
        cluster.kill_processes("api")
    cluster.context.redis.client_unpause()
    cluster.restart_processes("api")

    assert request.exception() is not None
    batch.assert_outcomes(ready=BATCH_SIZE)


def test_redis_restarted_empty(cluster, batch):
    batch.create_versions_and_pause_workers()

    cluster.restart_processes("redis")
    batch.set_script()

    batch.assert_outcomes(ready=BATCH_SIZE)


def test_redis_down_during_creation(cluster, batch):
    cluster.kill_processes("redis", *SONG_WORKERS)

    batch.create_versions()
    cluster.restart_processes("redis", *SONG_WORKERS)

    batch.assert_outcomes(ready=BATCH_SIZE)


def test_database_connections_dropped(cluster, batch):
    batch.create_versions_and_pause_workers()

    cluster.drop_database_connections()
    batch.set_script()
    wait_until(lambda: any(version.completed_at for version in batch.fetch_versions()))
    cluster.drop_database_connections()

    batch.assert_outcomes(ready=BATCH_SIZE)


def test_jobs_delivered_twice(cluster, batch):
    batch.create_versions_and_pause_workers()

    for version in batch.fetch_versions():
        cluster.context.job_queue.publish_job(GENERATE_VERSION, str(version.id))
    batch.set_script()

    batch.assert_outcomes(ready=BATCH_SIZE)


def test_engine_stalled_past_its_timeout(cluster, batch):
    stalled_user = ClusterUser(cluster)
    save_script(cluster.context, stalled_user.id, GenerationScript(pause_at="generating"))
    batch.users.append(stalled_user)

    stalled_user.post_json("/songs", REQUEST)
    batch.create_versions()

    batch.assert_outcomes(ready=BATCH_SIZE, timeout=1)


def test_media_directory_unwritable(cluster, batch):
    with cluster.make_media_unwritable():
        batch.create_versions()
        cluster.wait_until_idle()

    batch.assert_outcomes(generation_failed=BATCH_SIZE)
