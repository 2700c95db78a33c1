"""The API's development entry point: uvicorn dev.api:api"""

from fastapi.middleware.cors import CORSMiddleware

from dev.context import create_dev_context
from keepsong.api import create_api

api = create_api(create_dev_context())
# The browser preview is served from another port.
api.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
