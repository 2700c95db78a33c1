"""Cached, validated access to the files in composition/data."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter

from keepsong.engine.composition.style.schema import (
    EraStyle,
    Figures,
    GenreStyle,
    Instrument,
    MoodStyle,
    Motifs,
    Palette,
    Progressions,
)
from keepsong.engine.options import Era, Genre, Mood

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


@cache
def load_genre(genre: Genre) -> GenreStyle:
    return GenreStyle.model_validate(_read_toml(f"genres/{genre}"))


@cache
def load_eras() -> dict[Era, EraStyle]:
    return TypeAdapter(dict[Era, EraStyle]).validate_python(_read_toml("eras"))


@cache
def load_moods() -> dict[Mood, MoodStyle]:
    return TypeAdapter(dict[Mood, MoodStyle]).validate_python(_read_toml("moods"))


@cache
def load_harmony(name: str) -> dict[Palette, Progressions]:
    return TypeAdapter(dict[Palette, Progressions]).validate_python(_read_toml(f"harmony/{name}"))


@cache
def load_motifs() -> Motifs:
    return Motifs.model_validate(_read_toml("motifs"))


@cache
def load_figures() -> Figures:
    return Figures.model_validate(_read_toml("figures"))


@cache
def load_instruments() -> dict[str, Instrument]:
    return TypeAdapter(dict[str, Instrument]).validate_python(_read_toml("instruments"))


@cache
def load_drum_keys() -> dict[str, int]:
    return TypeAdapter(dict[str, int]).validate_python(_read_toml("drum_keys"))


def _read_toml(stem: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{stem}.toml").read_text(encoding="utf-8"))
