"""The API's entry point for end-to-end tests: the development API plus one test route."""

from http import HTTPStatus
from uuid import UUID

from dev.api import api
from dev.scripted.script import GenerationScript, save_script
from keepsong.http.dependencies import AppContext


@api.put("/dev/generation-scripts/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def set_generation_script(user_id: UUID, script: GenerationScript, context: AppContext) -> None:
    save_script(context, user_id, script)
