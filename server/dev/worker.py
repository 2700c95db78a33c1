"""The workers' development entry point, with the real song engine: celery -A dev.worker"""

from dev.context import create_dev_context
from keepsong.context import create_worker_context
from keepsong.engine.pipeline import SongEngine
from keepsong.worker import create_worker

context = create_worker_context(create_dev_context(), SongEngine())
celery = create_worker(context)
