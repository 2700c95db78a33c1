"""Patterns for wording that is refused in any context."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from keepsong.engine.safety.policy import Category, read_toml


@dataclass(frozen=True)
class Rules:
    idiom_pattern: re.Pattern[str]
    patterns: Mapping[Category, re.Pattern[str]]


def match_rules(plain_text: str) -> Category | None:
    """Return the category of the first rule that matches plain_text outside an idiom."""
    rules = load_rules()
    literal_text = rules.idiom_pattern.sub("idiom", plain_text)
    for category, pattern in rules.patterns.items():
        if pattern.search(literal_text):
            return category
    return None


@cache
def load_rules() -> Rules:
    document = read_toml("rules.toml")
    terms = document["terms"]
    return Rules(
        idiom_pattern=compile_patterns(document["idioms"], terms),
        patterns={
            Category(name): compile_patterns(patterns, terms)
            for name, patterns in document["rules"].items()
        },
    )


def compile_patterns(patterns: Sequence[str], terms: Mapping[str, str]) -> re.Pattern[str]:
    """Return an expression that matches any of patterns as whole words."""
    expression = re.sub(r"\{([a-z_]+)\}", lambda match: f"({terms[match[1]]})", "|".join(patterns))
    expression = re.sub(r"\n\s*", "", expression).replace(" ", r"\s")
    return re.compile(rf"\b(?=\w)(?:{expression})\b", re.ASCII)
