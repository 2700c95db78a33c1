"""Readers of the TOML word lists in the data directories."""

import tomllib
from functools import cache
from pathlib import Path


@cache
def load_table(path: Path) -> dict[str, str]:
    """Return the top-level string values of the TOML file at path."""
    return tomllib.loads(path.read_text(encoding="utf-8"))


@cache
def load_word_sets(path: Path) -> dict[str, frozenset[str]]:
    """Return the whitespace-separated entries of each key. An underscore stands for a space."""
    return {
        key: frozenset(entry.replace("_", " ") for entry in entries.split())
        for key, entries in load_table(path).items()
    }
