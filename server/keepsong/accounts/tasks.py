from keepsong.accounts.deletion import finish_account_deletions
from keepsong.accounts.jobs import FINISH_ACCOUNT_DELETIONS, PURGE_EXPIRED_SESSIONS
from keepsong.accounts.sessions import purge_expired_sessions
from keepsong.context import TaskTable

TASKS: TaskTable = {
    FINISH_ACCOUNT_DELETIONS: finish_account_deletions,
    PURGE_EXPIRED_SESSIONS: purge_expired_sessions,
}
