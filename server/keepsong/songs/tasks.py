from keepsong.context import TaskTable
from keepsong.songs.editing import purge_deleted_songs
from keepsong.songs.generation import generate_version
from keepsong.songs.jobs import GENERATE_VERSION, PURGE_DELETED_SONGS, RECOVER_VERSIONS
from keepsong.songs.recovery import recover_versions

TASKS: TaskTable = {
    GENERATE_VERSION: generate_version,
    RECOVER_VERSIONS: recover_versions,
    PURGE_DELETED_SONGS: purge_deleted_songs,
}
