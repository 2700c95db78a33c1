from keepsong.jobs import Job

SEND_READY_NOTICE = Job("send_ready_notice", max_retries=3)  # Argument: version id.
SEND_READY_PUSH = Job("send_ready_push", max_retries=3)  # Arguments: version id, session id.
