"""The workers' development entry point, with the real song engine: celery -A dev.worker"""

from dev.services import create_fake_services
from dev.settings import DevSettings
from keepsong.context import create_context, create_worker_context
from keepsong.engine.pipeline import SongEngine
from keepsong.worker import create_worker

context = create_worker_context(create_context(DevSettings(), create_fake_services()), SongEngine())
celery = create_worker(context)
