"""Generation scripts: a test's instructions for one user's songs.

They are files beside the temporary media directory, so they survive every injected fault.
"""

from pathlib import Path
from uuid import UUID, uuid4

from keepsong.context import Context
from keepsong.schema import Schema
from keepsong.songs.models import VersionStatus


class GenerationScript(Schema):
    pause_at: VersionStatus | None = None  # Versions stay in this state until the script changes.
    should_fail: bool = False


def get_script_path(context: Context, user_id: UUID) -> Path:
    return context.settings.media_directory.with_name(f"script-{user_id}.json")


def save_script(context: Context, user_id: UUID, script: GenerationScript) -> None:
    path = get_script_path(context, user_id)
    temporary_path = path.with_suffix(f".{uuid4().hex}")
    temporary_path.write_text(script.model_dump_json())
    temporary_path.replace(path)


def load_script(context: Context, user_id: UUID) -> GenerationScript | None:
    path = get_script_path(context, user_id)
    return GenerationScript.model_validate_json(path.read_text()) if path.exists() else None
