"""The values that the tokenizer and the lexicon pass to the parser."""

from collections.abc import Iterable
from typing import NamedTuple

CLITICS = frozenset({"'s", "'re", "'ve", "'ll", "'d", "'m", "'"})
# What a reading costs in addition when its context makes it unlikely.
SLIGHT_COST = 1.2
STRONG_COST = 2.5
PROHIBITIVE_COST = 10.0


class Reading(NamedTuple):
    category: str  # A lexical category of grammar.txt.
    cost: float = 0.0
    respelling: str | None = None  # The intended spelling, if the reading assumes a typing error.

    def add_cost(self, cost: float) -> "Reading":
        return Reading(self.category, self.cost + cost, self.respelling)


class Token(NamedTuple):
    """A word, a clitic, a comma, a multi-word name or a whole quotation."""

    text: str
    readings: tuple[Reading, ...]

    @property
    def key(self) -> str:
        return self.text.lower()


def is_attached(word: str) -> bool:
    """Return whether word is written without a preceding space."""
    return word == "," or word in CLITICS


def join_words(words: Iterable[str]) -> str:
    return "".join([word if is_attached(word) else f" {word}" for word in words if word]).strip()
