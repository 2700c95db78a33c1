"""Bank phrases with their slots filled, each with a cost."""

import re
from collections.abc import Iterator, Mapping, Sequence
from functools import cache, lru_cache
from itertools import product
from typing import NamedTuple

from keepsong.engine.lyrics.writing.assembly.length_costs import get_fit_cost
from keepsong.engine.lyrics.writing.bank.phrases import (
    SLOT_PATTERN,
    Lines,
    list_wordings,
    split_pattern,
)
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.prosody import (
    CACHE_SIZE,
)

SPECIFICITY_BONUS = 0.7
OPTIONAL_WORD_COST = 0.5


class Filler(NamedTuple):
    """A value for a slot."""

    text: str
    cost: float = 0.0
    facts: frozenset[str] = frozenset()  # What it tells. A song avoids telling a fact twice.


Slots = Mapping[str, Sequence[Filler]]  # A slot without fillers rules out the phrases that have it.


class Candidate(NamedTuple):
    template: str
    lines: Lines
    cost: float
    words: frozenset[str]  # The salient words of the bank's own wording.
    theme: str = ""  # A song avoids a second phrase with the same theme.
    facts: frozenset[str] = frozenset()  # Those of its fillers.

    def add_cost(self, cost: float) -> "Candidate":
        template, lines, own_cost, words, theme, facts = self
        return Candidate(template, lines, own_cost + cost, words, theme, facts)


@cache
def list_unfilled_candidates(template: str, specificity: int, is_past: bool) -> Sequence[Candidate]:
    return tuple(
        Candidate(
            template,
            lines,
            cost=bool(index) * OPTIONAL_WORD_COST - specificity * SPECIFICITY_BONUS,
            words=list_salient_words(lines),
            theme=split_pattern(template)[0],
        )
        for index, lines in enumerate(list_wordings(template, is_past))
    )


@cache
def list_slot_names(template: str) -> tuple[str, ...]:
    return tuple(dict.fromkeys(SLOT_PATTERN.findall(template)))


def fill_slots(candidate: Candidate, slots: Slots) -> Iterator[Candidate]:
    """Yield candidate with each combination of fillers that tells no fact twice."""
    names = list_slot_names(candidate.template)
    for fillers in product(*(slots.get(name, ()) for name in names)):
        facts = frozenset[str]().union(*(filler.facts for filler in fillers))
        if len(facts) < sum(len(filler.facts) for filler in fillers):
            continue
        lines = candidate.lines
        for name, filler in zip(names, fillers, strict=True):
            lines = tuple(line.replace(f"<{name}>", filler.text) for line in lines)
        cost = candidate.cost + sum(filler.cost for filler in fillers) + get_fit_cost(lines)
        yield candidate._replace(lines=lines, cost=cost, facts=facts)


@lru_cache(CACHE_SIZE)
def list_salient_words(lines: Lines) -> frozenset[str]:
    """Return the content words of lines, and each line's first word as a word of its own."""
    openings = {f"^{line.split()[0].lower()}" for line in lines if not line.startswith("<")}
    return list_content_words(" ".join(lines)) | openings


def list_content_words(text: str) -> frozenset[str]:
    return frozenset(re.findall(r"(?<![\w'<])\w+", text.lower())) - FUNCTION_WORDS
