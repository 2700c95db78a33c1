"""The API's entry point for end-to-end tests: the development API plus one test route."""

from http import HTTPStatus

from dev.api import api
from dev.scripted.script import GenerationScript, save_script
from keepsong.accounts.dependencies import CurrentUserId
from keepsong.http.dependencies import AppContext


@api.put("/dev/generation-script", status_code=HTTPStatus.NO_CONTENT)
def set_generation_script(
    script: GenerationScript, user_id: CurrentUserId, context: AppContext
) -> None:
    save_script(context, user_id, script)
