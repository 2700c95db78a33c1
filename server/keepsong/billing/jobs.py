from keepsong.jobs import Job

# Argument: the id of a PendingAcknowledgement.
ACKNOWLEDGE_PURCHASE = Job("acknowledge_purchase", max_retries=5)
RECOVER_ACKNOWLEDGEMENTS = Job("recover_acknowledgements", interval_seconds=600)
EXPIRE_SUBSCRIPTIONS = Job("expire_subscriptions", interval_seconds=600)
POLL_REFUNDS = Job("poll_refunds", max_retries=3, interval_seconds=6 * 3600)
