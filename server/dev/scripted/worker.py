"""The workers' entry point for end-to-end tests.

The real engine makes a user's songs unless a test has set a generation script for that user.
"""

import dataclasses
import time
from functools import partial
from uuid import UUID

from dev.context import create_dev_context
from dev.fake_generator import FakeGenerator
from dev.scripted.script import load_script
from keepsong.context import WorkerContext, create_worker_context
from keepsong.database import open_transaction
from keepsong.engine.pipeline import SongEngine
from keepsong.previews.jobs import RENDER_MISSING_BEATS
from keepsong.songs.generation import generate_version
from keepsong.songs.jobs import GENERATE_VERSION
from keepsong.songs.models import SongVersion, VersionStatus
from keepsong.worker import TASKS, create_worker

POLL_INTERVAL_SECONDS = 0.05


def apply_script(context: WorkerContext, user_id: UUID, status: VersionStatus) -> None:
    while (script := load_script(context, user_id)) and script.pause_at is status:
        time.sleep(POLL_INTERVAL_SECONDS)
    if script and script.should_fail and status is VersionStatus.GENERATING:
        raise RuntimeError(f"should_fail is set in the script of user_id={user_id}")


def generate_scripted_version(context: WorkerContext, version_id: str) -> None:
    with open_transaction(context.database) as session:
        version = session.get(SongVersion, UUID(version_id))
    if version and load_script(context, version.user_id):
        on_stage = partial(apply_script, context, version.user_id)
        on_stage(VersionStatus.QUEUED)
        context = dataclasses.replace(context, generator=FakeGenerator(on_stage))
    generate_version(context, version_id)


tasks = {**TASKS, GENERATE_VERSION: generate_scripted_version}
del tasks[RENDER_MISSING_BEATS]  # Tests render only the beat examples that they request.
celery = create_worker(
    create_worker_context(create_dev_context(), SongEngine()),
    tasks,
)
