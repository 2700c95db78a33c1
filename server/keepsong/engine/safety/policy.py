"""The content policy's categories and data files, which docs/content-policy.md describes."""

import tomllib
from enum import StrEnum
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


class Category(StrEnum):
    HATE = "hate"
    THREAT = "threat"
    SEXUAL = "sexual"
    HARASSMENT = "harassment"


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
