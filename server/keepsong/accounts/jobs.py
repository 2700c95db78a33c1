from keepsong.jobs import Job

FINISH_ACCOUNT_DELETIONS = Job("finish_account_deletions", interval_seconds=600)
PURGE_EXPIRED_SESSIONS = Job("purge_expired_sessions", interval_seconds=3600)
