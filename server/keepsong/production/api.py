"""The API's production entry point: uvicorn keepsong.production.api:api"""

from keepsong.api import create_api
from keepsong.logs import configure_logging
from keepsong.production.context import create_production_context

configure_logging()
api = create_api(create_production_context())
