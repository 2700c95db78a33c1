"""Cues: words and phrases that reveal something about a sentence.

In a data file, each table is one cue. Its "terms" are lemmas, or word pairs joined by "_". A line
of its "patterns" is a regular expression over whole lowercase words, in which commas and clitics
such as "'s" are words too. PERSON stands for "he", "she" or a noun of people.toml, and "<own>" for
the entry "own" of cue_macros.toml.
"""

import re
import tomllib
from collections.abc import Mapping, Sequence, Set
from functools import cache
from typing import NamedTuple

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import CompositePattern
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.lyrics.writing.word_lists import load_table

MACROS = load_table(DATA_DIRECTORY / "cue_macros.toml")
MACRO_PATTERN = re.compile(r"<(\w+)>")
CAPTURING_GROUP_PATTERN = re.compile(r"\((?!\?)")


class CueText(NamedTuple):
    """A sentence in the two forms that cues match."""

    terms: Set[str]
    text: str


class Cue(NamedTuple):
    terms: frozenset[str]
    pattern: CompositePattern

    def matches(self, sentence: CueText) -> bool:
        return not self.terms.isdisjoint(sentence.terms) or bool(self.pattern.search(sentence.text))


@cache
def load_cues(file_name: str) -> Mapping[str, Cue]:
    tables = tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return {
        name: Cue(
            frozenset(term.replace("_", " ") for term in table.get("terms", "").split()),
            build_pattern(table["patterns"].strip().splitlines()),
        )
        for name, table in tables.items()
    }


def build_pattern(lines: Sequence[str]) -> CompositePattern:
    return CompositePattern(expand_expression("|".join(lines)), map(expand_expression, lines))


def expand_expression(alternatives: str) -> str:
    expression = MACRO_PATTERN.sub(lambda match: f"({MACROS[match[1]]})", alternatives)
    # Groups that capture nothing match about twice as fast.
    return CAPTURING_GROUP_PATTERN.sub("(?:", rf"(?<!\S)({expression})\b")
