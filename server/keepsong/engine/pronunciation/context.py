"""Readings that depend on the neighbouring words, such as "St. Mary" and "Main St."."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from keepsong.engine.pronunciation.data_files import read_toml
from keepsong.engine.pronunciation.expansion import APOSTROPHE_PATTERN, OUTER_PUNCTUATION

CONTEXT_TOKEN_COUNT = 3
ABBREVIATION_RULES = "abbreviation_rules.toml"
NUMBER_RULES = "number_rules.toml"


@dataclass(frozen=True)
class Reading:
    text: str  # Replaces the token.
    transcription: str | None  # Set for a homograph.


@dataclass(frozen=True)
class ContextRule:
    """An entry of a rules file. abbreviation_rules.toml describes the fields."""

    token: str
    before: str = ""
    after: str = ""
    text: str = r"\g<0>"
    transcription: str | None = None


@cache
def load_rules(file_name: str) -> tuple[tuple[re.Pattern[str], ContextRule], ...]:
    rules = (ContextRule(**fields) for fields in read_toml(file_name)["rules"])
    return tuple((re.compile(rule.token, re.IGNORECASE), rule) for rule in rules)


@cache
def load_homographs() -> dict[str, list[ContextRule]]:
    tables = read_toml("homographs.toml")

    def expand_word_classes(pattern: str) -> str:
        return re.sub(r"<(\w+)>", lambda match: f"({tables['word_classes'][match[1]]})", pattern)

    return {
        word: [
            ContextRule(word, **{key: expand_word_classes(value) for key, value in fields.items()})
            for fields in entries
        ]
        for word, entries in tables["words"].items()
    }


@lru_cache(maxsize=20_000)
def find_candidates(token: str) -> tuple[tuple[ContextRule, Reading], ...]:
    bare_token = token.strip(OUTER_PUNCTUATION)
    if homograph_rules := load_homographs().get(bare_token.lower()):
        return tuple((rule, Reading(bare_token, rule.transcription)) for rule in homograph_rules)
    has_number = any(map(str.isnumeric, bare_token))
    return tuple(
        (rule, Reading(match.expand(rule.text), rule.transcription))
        for pattern, rule in load_rules(NUMBER_RULES if has_number else ABBREVIATION_RULES)
        if (match := pattern.fullmatch(bare_token))
    )


def find_context_reading(tokens: Sequence[str], index: int) -> Reading | None:
    """Return the reading that the first matching rule gives to tokens[index], if any."""
    for rule, reading in find_candidates(tokens[index]):
        if matches_context(rule, tokens, index):
            return reading
    return None


def matches_context(rule: ContextRule, tokens: Sequence[str], index: int) -> bool:
    ends_clause = tokens[index].endswith((",", ";", "!", "?"))
    text_before = join_tokens(tokens[max(index - CONTEXT_TOKEN_COUNT, 0) : index])
    text_after = "" if ends_clause else join_tokens(tokens[index + 1 :][:CONTEXT_TOKEN_COUNT])
    if rule.before and not re.search(rf"(?i)(?<![\w'])(?:{rule.before})$", text_before):
        return False
    return not rule.after or re.match(rf"(?i)(?:{rule.after})(?!\w)", text_after) is not None


def join_tokens(tokens: Sequence[str]) -> str:
    return APOSTROPHE_PATTERN.sub("'", " ".join(tokens))
