from keepsong.jobs import Job, QueueName

GENERATE_VERSION = Job("generate_version", QueueName.SONGS)  # Argument: version id.
RECOVER_VERSIONS = Job("recover_versions")  # Scheduled by Settings.recovery_interval_seconds.
PURGE_DELETED_SONGS = Job("purge_deleted_songs", interval_seconds=3600)
