"""The API's development entry point: uvicorn dev.api:api"""

from fastapi.middleware.cors import CORSMiddleware

from dev.services import create_fake_services
from dev.settings import DevSettings
from keepsong.api import create_api
from keepsong.context import create_context

api = create_api(create_context(DevSettings(), create_fake_services()))
# The browser preview is served from another port.
api.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
