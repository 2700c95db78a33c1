"""Assembles the catalog from its data files and from the modules that own each rule."""

import tomllib
from functools import cache
from pathlib import Path

from keepsong.billing.products import PACKS, PLANS
from keepsong.catalog.schemas import Catalog, Limits
from keepsong.engine import request
from keepsong.songs.creation import MAX_VERSIONS_IN_FLIGHT
from keepsong.songs.schemas import MAX_COMMENT_LENGTH

DATA_DIRECTORY = Path(__file__).parent / "data"
LIMITS = Limits(
    max_title_length=request.MAX_TITLE_LENGTH,
    max_name_length=request.MAX_NAME_LENGTH,
    max_hint_length=request.MAX_HINT_LENGTH,
    max_hint_count=request.MAX_HINT_COUNT,
    max_story_length=request.MAX_STORY_LENGTH,
    min_lyrics_length=request.MIN_LYRICS_LENGTH,
    max_lyrics_length=request.MAX_LYRICS_LENGTH,
    max_comment_length=MAX_COMMENT_LENGTH,
    max_versions_in_flight=MAX_VERSIONS_IN_FLIGHT,
)


@cache
def load_catalog() -> Catalog:
    occasions = tomllib.loads((DATA_DIRECTORY / "occasions.toml").read_text("utf-8"))
    sound_options = tomllib.loads((DATA_DIRECTORY / "sound.toml").read_text("utf-8"))
    return Catalog(
        **occasions, **sound_options, plans=list(PLANS), packs=list(PACKS), limits=LIMITS
    )
