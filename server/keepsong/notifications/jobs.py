from keepsong.jobs import Job

SEND_READY_NOTICE = Job("send_ready_notice", max_retries=3)  # Argument: version id.
