"""Readers of the files in the data directory. Lines that start with "#" are comments."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_rows(file_name: str) -> list[str]:
    rows = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [row for row in rows if row and not row.startswith("#")]


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


@cache
def load_word_set(file_name: str) -> frozenset[str]:
    """Return the whitespace-separated words of file_name."""
    return frozenset(word for row in read_rows(file_name) for word in row.split())


@cache
def load_table(file_name: str) -> dict[str, str]:
    """Return the values of file_name by key. A row has the form "key other_key: value"."""
    entries = (row.split(": ") for row in read_rows(file_name))
    return {key: value for keys, value in entries for key in keys.split()}
