"""A job queue that runs the real tasks in the test's process."""

from keepsong.jobs import QueueName
from keepsong.worker import TASKS


class InProcessJobQueue:
    """Holds jobs until run_jobs. Previews run at once, because a request waits for each."""

    def __init__(self):
        self.context = None
        self.pending_jobs = []

    def publish_job(self, job, *arguments):
        if job.queue_name is QueueName.PREVIEWS:
            TASKS[job](self.context, *arguments)
        else:
            self.pending_jobs.append((job, arguments))

    def get_pending_jobs(self, job=None):
        return [entry for entry in self.pending_jobs if job in (None, entry[0])]

    def run_jobs(self, job=None):
        """Run the pending instances of job, or of every job, including newly published ones.

        An exception propagates. If the failed job has retries, it goes to the end of the queue.
        """
        while entries := self.get_pending_jobs(job):
            self.pending_jobs.remove(entries[0])
            pending_job, arguments = entries[0]
            try:
                TASKS[pending_job](self.context, *arguments)
            except Exception:
                if pending_job.max_retries:
                    self.publish_job(pending_job, *arguments)
                raise
