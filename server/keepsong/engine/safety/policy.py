"""Loading of the content policy from data/policy.toml, which describes the format."""

import re
import tomllib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

POLICY_PATH = Path(__file__).parent / "data" / "policy.toml"


class Category(StrEnum):
    THREAT = "threat"
    HATE = "hate"
    SEXUAL = "sexual"
    HARASSMENT = "harassment"


@dataclass(frozen=True)
class Policy:
    patterns: Mapping[Category, re.Pattern[str]]
    idiom_pattern: re.Pattern[str]
    expansions: Mapping[str, str]
    disguised_words: tuple[str, ...]  # Longest first.


@cache
def load_policy() -> Policy:
    document = tomllib.loads(POLICY_PATH.read_text(encoding="utf-8"))
    terms = document["terms"]
    return Policy(
        patterns={
            category: compile_patterns(document["patterns"][category], terms)
            for category in Category
        },
        idiom_pattern=compile_patterns(document["idioms"], terms),
        expansions=document["expansions"],
        disguised_words=tuple(sorted(document["disguised_words"].split(), key=len, reverse=True)),
    )


def compile_patterns(patterns: Iterable[str], terms: Mapping[str, str]) -> re.Pattern[str]:
    """Return one expression that matches any of patterns as whole words."""
    expression = expand_terms("|".join(patterns), terms)
    expression = re.sub(r"\n\s*", "", expression).replace(" ", r"\s")
    non_capturing_expression = re.sub(r"\((?!\?)", "(?:", expression)
    return re.compile(rf"\b(?:{non_capturing_expression})\b", re.ASCII)


def expand_terms(pattern: str, terms: Mapping[str, str]) -> str:
    return re.sub(
        r"\{([a-z_]+)\}", lambda match: f"({expand_terms(terms[match[1]], terms)})", pattern
    )
