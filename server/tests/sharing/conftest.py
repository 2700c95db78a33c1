import pytest

from keepsong.songs.jobs import GENERATE_VERSION


@pytest.fixture
def share_path(ready_song):
    return f"/songs/{ready_song['id']}/share"


@pytest.fixture
def link_url(user, share_path):
    return user.post(share_path, json={"versionNumber": 1}).json()["url"]


@pytest.fixture
def second_version(user, ready_song, job_queue):
    user.grant_credits(pack=1)
    user.post(f"/songs/{ready_song['id']}/versions")
    job_queue.run_jobs(GENERATE_VERSION)
    return user.get_song(ready_song)["versions"][1]
