"""Scoring and choice of bank phrases for one song."""

import random
import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Set
from dataclasses import dataclass, replace
from functools import lru_cache

from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.lyrics.writing.bank.phrases import (
    Lines,
    fill_slots,
    list_templates,
    list_wordings,
)
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.prosody import (
    CACHE_SIZE,
    MAX_LINE_SYLLABLES,
    MAX_PAIR_DIFFERENCE,
    MIN_LINE_SYLLABLES,
    RhymeQuality,
    count_syllables,
    find_line_ending,
    rate_rhyme,
)

RANDOM_COST_RANGE = 2.0
SPECIFICITY_BONUS = 0.25
OPTIONAL_WORD_COST = 0.5
NEAR_RHYME_COST = 1.4
SYLLABLE_DIFFERENCE_COST = 0.25
UNEVEN_PAIR_COST = 2.5
REPEATED_WORD_COST = 0.8
REPEATED_PHRASE_COST = 50.0
UNSINGABLE_LINE_COST = 100.0
COMFORTABLE_SYLLABLES = 10
LONG_LINE_COST = 0.3


@dataclass(frozen=True)
class Candidate:
    template: str
    lines: Lines
    cost: float


class PhraseCatalog:
    """The phrases that suit one song, each with a cost that is partly random."""

    def __init__(self, context: SongContext, stream: random.Random) -> None:
        self._context = context
        self._random_costs: dict[str, float] = defaultdict(
            lambda: stream.uniform(0, RANDOM_COST_RANGE)
        )
        self._candidates: dict[tuple[str, frozenset[str]], list[Candidate]] = {}

    def list_candidates(self, collection: str, tags: Set[str] = frozenset()) -> list[Candidate]:
        key = (collection, frozenset(tags))
        if key not in self._candidates:
            self._candidates[key] = [
                candidate
                for template, specificity in list_templates(collection, self._context.tags | tags)
                for candidate in self._list_wordings(template, specificity)
            ]
        return self._candidates[key]

    def list_rhymes(self, collection: str, tags: Set[str], line: str) -> list[Candidate]:
        """Return the candidates that rhyme with line, costed by rhyme and length as well."""
        rhyme_class = find_line_ending(line).rhyme_class
        rhymes = []
        for candidate in self.list_candidates(collection, tags):
            answer = candidate.lines[-1]
            if find_line_ending(answer).rhyme_class == rhyme_class and (
                quality := rate_rhyme(line, answer)
            ):
                cost = (
                    get_pairing_cost(line, answer)
                    + (quality is RhymeQuality.NEAR) * NEAR_RHYME_COST
                )
                rhymes.append(add_cost(candidate, cost))
        return rhymes

    def _list_wordings(self, template: str, specificity: int) -> Iterable[Candidate]:
        cost = self._random_costs[template] - specificity * SPECIFICITY_BONUS
        for index, wording in enumerate(list_wordings(template, "memorial" in self._context.tags)):
            if "<" not in template:
                yield Candidate(template, wording, cost + bool(index) * OPTIONAL_WORD_COST)
            elif lines := fill_slots(wording, self._context.slots):
                yield Candidate(template, lines, cost + sum(map(get_overflow_cost, lines)))


class PhrasePicker:
    """Picks candidates without repeating a phrase, and with few repeated words."""

    def __init__(self) -> None:
        self._used_templates: set[str] = set()
        self._used_words: Counter[str] = Counter()

    def pick_lines(self, candidates: Iterable[Candidate]) -> Lines:
        """Return the lines of the best candidate, or no lines if there is no candidate."""
        best = min(candidates, key=self._get_total_cost, default=None)
        if best is None:
            return ()
        self._used_templates.add(best.template)
        self.record_lines(best.lines)
        return best.lines

    def record_lines(self, lines: Lines) -> None:
        self._used_words.update(list_salient_words(lines))

    def _get_total_cost(self, candidate: Candidate) -> float:
        repeat_count = sum(self._used_words[word] for word in list_salient_words(candidate.lines))
        cost = candidate.cost + repeat_count * REPEATED_WORD_COST / len(candidate.lines) ** 2
        return cost + (candidate.template in self._used_templates) * REPEATED_PHRASE_COST


@lru_cache(CACHE_SIZE)
def list_salient_words(lines: Lines) -> frozenset[str]:
    """Return the content words of lines, and each line's first word as a word of its own."""
    words = set(re.findall(r"(?<![\w'])\w+", " ".join(lines).lower())) - FUNCTION_WORDS
    return frozenset(words | {f"^{line.split()[0].lower()}" for line in lines})


def add_cost(candidate: Candidate, cost: float) -> Candidate:
    return replace(candidate, cost=candidate.cost + cost)


def get_pairing_cost(first_line: str, second_line: str) -> float:
    difference = abs(count_syllables(first_line) - count_syllables(second_line))
    return (
        difference * SYLLABLE_DIFFERENCE_COST
        + (difference > MAX_PAIR_DIFFERENCE) * UNEVEN_PAIR_COST
    )


def get_overflow_cost(line: str) -> float:
    count = count_syllables(line)
    excess = max(MIN_LINE_SYLLABLES - count, count - MAX_LINE_SYLLABLES, 0)
    return excess * UNSINGABLE_LINE_COST + max(count - COMFORTABLE_SYLLABLES, 0) * LONG_LINE_COST
