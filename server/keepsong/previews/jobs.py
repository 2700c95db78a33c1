from keepsong.jobs import Job, QueueName

# Each takes the id of a call made by call_worker.
PREVIEW_LYRICS = Job("preview_lyrics", QueueName.PREVIEWS)
PREVIEW_PRONUNCIATION = Job("preview_pronunciation", QueueName.PREVIEWS)
RENDER_BEAT = Job("render_beat", QueueName.PREVIEWS)

RENDER_MISSING_BEATS = Job("render_missing_beats", interval_seconds=30)
PURGE_PREVIEWS = Job("purge_previews", interval_seconds=600)
