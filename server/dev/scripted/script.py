"""Generation scripts: a test's instructions for one user's songs, shared through Redis."""

from uuid import UUID

from keepsong.context import Context
from keepsong.schema import Schema
from keepsong.songs.models import VersionStatus


class GenerationScript(Schema):
    pause_at: VersionStatus | None = None  # Versions stay in this state until the script changes.
    should_fail: bool = False


def get_script_key(context: Context, user_id: UUID) -> str:
    return context.get_redis_key(f"generation_script:{user_id}")


def save_script(context: Context, user_id: UUID, script: GenerationScript) -> None:
    context.redis.set(get_script_key(context, user_id), script.model_dump_json())


def load_script(context: Context, user_id: UUID) -> GenerationScript | None:
    script_json = context.redis.get(get_script_key(context, user_id))
    return GenerationScript.model_validate_json(script_json) if script_json else None
