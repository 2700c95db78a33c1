from keepsong.context import TaskTable
from keepsong.covers.service import purge_unused_covers
from keepsong.jobs import Job

PURGE_UNUSED_COVERS = Job("purge_unused_covers", interval_seconds=3600)

TASKS: TaskTable = {PURGE_UNUSED_COVERS: purge_unused_covers}
