"""Loading of the content policy. docs/content-policy.md describes the data files."""

import re
import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, cached_property
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"
MIN_ANCHOR_WEIGHT = 2


class Category(StrEnum):
    HATE = "hate"
    THREAT = "threat"
    SEXUAL = "sexual"
    HARASSMENT = "harassment"


@dataclass(frozen=True, eq=False)
class Cue:
    expression: str
    weight: int  # Negative for a sign of innocent context.
    prerequisite: re.Pattern[str] | None  # The cue applies only to text that contains this.

    @property
    def is_anchor(self) -> bool:
        """Whether a match is scored as a passage. Other cues only add to a nearby passage."""
        return self.weight >= MIN_ANCHOR_WEIGHT

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        return re.compile(self.expression, re.ASCII)


@dataclass(frozen=True)
class Policy:
    idiom_pattern: re.Pattern[str]
    cues: tuple[Cue, ...]


@dataclass(frozen=True)
class Spellings:
    expansions: Mapping[str, str]
    disguised_words: tuple[str, ...]  # Longest first.


@cache
def load_policy(category: Category) -> Policy:
    document = read_toml(f"{category}.toml")
    terms = read_toml("terms.toml") | document["terms"]
    return Policy(
        idiom_pattern=compile_pattern("|".join(document["idioms"]), terms),
        cues=tuple(cue for table in document["cues"] for cue in build_cues(table, terms)),
    )


def build_cues(table: Mapping[str, Any], terms: Mapping[str, str]) -> list[Cue]:
    prerequisite = compile_pattern(table["requires"], terms) if "requires" in table else None
    return [
        Cue(build_expression(pattern, terms), table["weight"], prerequisite)
        for pattern in table["patterns"]
    ]


@cache
def load_spellings() -> Spellings:
    document = read_toml("spellings.toml")
    disguised_words = sorted(document["disguised_words"].split(), key=len, reverse=True)
    return Spellings(document["expansions"], tuple(disguised_words))


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def compile_pattern(pattern: str, terms: Mapping[str, str]) -> re.Pattern[str]:
    return re.compile(build_expression(pattern, terms), re.ASCII)


def build_expression(pattern: str, terms: Mapping[str, str]) -> str:
    """Return an expression that matches a separator followed by pattern as whole words.

    The re module searches for a leading separator much faster than for a word boundary.
    """
    expression = re.sub(r"\n\s*", "", expand_terms(pattern, terms)).replace(" ", r"\s")
    non_capturing_expression = re.sub(r"\((?!\?)", "(?:", expression)
    return rf"(?P<separator>\s)(?:{non_capturing_expression})\b"


def expand_terms(pattern: str, terms: Mapping[str, str]) -> str:
    return re.sub(
        r"\{([a-z_]+)\}", lambda match: f"({expand_terms(terms[match[1]], terms)})", pattern
    )
