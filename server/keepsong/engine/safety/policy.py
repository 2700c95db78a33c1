"""Loading of the content policy. docs/content-policy.md describes the data files."""

import re
import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, cached_property
from pathlib import Path
from typing import Any

from keepsong.engine.safety.keywords import KeywordParser, Keywords

DATA_DIRECTORY = Path(__file__).parent / "data"
CUE_FILE_NAMES = ("strong_cues.toml", "weak_cues.toml")
MIN_ANCHOR_WEIGHT = 2
MAX_CONTEXT_WEIGHT = -5


class Category(StrEnum):
    HATE = "hate"
    THREAT = "threat"
    SEXUAL = "sexual"
    HARASSMENT = "harassment"


@dataclass(frozen=True, eq=False)
class Cue:
    expression: str
    keywords: Keywords
    weight: int  # Negative for a sign of innocent context.
    spans_sentences: bool  # Whether it combines with such cues in neighbouring sentences.
    prerequisite_expression: str  # The text must contain this. Any word matches the default.
    nearby_expressions: tuple[str, ...]  # A match counts only if its clause contains all of these.

    @property
    def is_anchor(self) -> bool:
        """Whether a match is scored as a passage. Other cues only add to a nearby passage."""
        return self.weight >= MIN_ANCHOR_WEIGHT

    @property
    def is_context(self) -> bool:
        """Whether a match counts even inside the match of another cue."""
        return self.weight <= MAX_CONTEXT_WEIGHT

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        return re.compile(self.expression, re.ASCII)

    @cached_property
    def prerequisite_pattern(self) -> re.Pattern[str]:
        return re.compile(self.prerequisite_expression, re.ASCII)

    @cached_property
    def nearby_patterns(self) -> list[re.Pattern[str]]:
        return [re.compile(expression, re.ASCII) for expression in self.nearby_expressions]


@dataclass(frozen=True)
class Policy:
    idiom_expression: str
    cues: tuple[Cue, ...]

    @cached_property
    def idiom_pattern(self) -> re.Pattern[str]:
        return re.compile(self.idiom_expression, re.ASCII)


@dataclass(frozen=True)
class Spellings:
    expansions: Mapping[str, str]
    disguised_words: tuple[str, ...]  # Longest first.


@cache
def load_policy(category: Category) -> Policy:
    vocabulary = read_toml(f"{category}/vocabulary.toml")
    terms = read_toml("terms.toml") | vocabulary["terms"]
    tables = [table for name in CUE_FILE_NAMES for table in read_toml(f"{category}/{name}")["cues"]]
    parser = KeywordParser(terms)
    return Policy(
        idiom_expression=build_expression("|".join(vocabulary["idioms"]), terms),
        cues=tuple(cue for table in tables for cue in build_cues(table, parser)),
    )


def build_cues(table: Mapping[str, Any], parser: KeywordParser) -> list[Cue]:
    terms = parser.terms
    prerequisite_expression = build_expression(table.get("requires", ""), terms)
    nearby_expressions = tuple(
        build_expression(pattern, terms) for pattern in table.get("nearby", ())
    )
    return [
        Cue(
            expression=build_expression(pattern, terms),
            keywords=parser.parse_pattern(pattern),
            weight=table["weight"],
            spans_sentences=table.get("spans_sentences", False),
            prerequisite_expression=prerequisite_expression,
            nearby_expressions=nearby_expressions,
        )
        for pattern in table["patterns"]
    ]


@cache
def load_reference_patterns() -> Mapping[str, re.Pattern[str]]:
    """Return the pattern that each token replaces, in order of replacement."""
    document = read_toml("references.toml")
    terms = read_toml("terms.toml") | document["terms"]
    return {token: compile_pattern(pattern, terms) for token, pattern in document["tokens"].items()}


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
    expression = re.sub(r"\n\s*", "", expand_terms(pattern, terms))
    expression = expand_verbs(expression).replace(" ", r"\s")
    non_capturing_expression = re.sub(r"\((?!\?)", "(?:", expression)
    return rf"(?P<separator>\s)(?:{non_capturing_expression})\b"


def expand_terms(pattern: str, terms: Mapping[str, str]) -> str:
    return re.sub(
        r"\{([a-z_]+)\}", lambda match: f"({expand_terms(terms[match[1]], terms)})", pattern
    )


def expand_verbs(pattern: str) -> str:
    """Make each verb of a list such as "<stab|blow up>" match its gerund too."""
    return re.sub(
        r"<([a-z |]+)>",
        lambda match: f"({'|'.join(map(build_verb_expression, match[1].split('|')))})",
        pattern,
    )


def build_verb_expression(phrase: str) -> str:
    verb, space, particle = phrase.partition(" ")
    stem, last_letter = verb[:-1], verb[-1]
    forms = f"{stem}(e|e?ing)" if last_letter == "e" else f"{verb}({last_letter}?ing)?"
    return f"{forms}{space}{particle}"
