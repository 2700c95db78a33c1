"""The production entry point of workers and the scheduler: celery -A keepsong.production.worker"""

from keepsong.context import create_worker_context
from keepsong.engine.pipeline import SongEngine
from keepsong.logs import configure_logging
from keepsong.production.context import create_production_context
from keepsong.worker import create_worker

configure_logging()
celery = create_worker(create_worker_context(create_production_context(), SongEngine()))
