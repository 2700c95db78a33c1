"""The bank phrases that suit one song, each with a cost."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from functools import cache
from typing import NamedTuple

from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.lyrics.writing.bank.phrases import (
    Lines,
    fill_slots,
    list_templates,
    list_wordings,
)
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MAX_PAIR_DIFFERENCE,
    MIN_LINE_SYLLABLES,
    RhymeClass,
    RhymeQuality,
    count_syllables,
    find_line_ending,
    rate_rhyme,
)

SPECIFICITY_BONUS = 0.8
OPTIONAL_WORD_COST = 0.5
# "It" in a one-line answer can be heard as the last thing that the story line named.
VAGUE_PRONOUN_PATTERN = re.compile(r"(?!.*(/|memor|moment|stor|picture|thought|thing)).*\b[Ii]t\b")
VAGUE_PRONOUN_COST = 0.8
NEAR_RHYME_COST = 1.6
SYLLABLE_DIFFERENCE_COST = 0.25
UNEVEN_PAIR_COST = 3.0
UNSINGABLE_LINE_COST = 100.0
COMFORTABLE_SYLLABLES = 10
LONG_LINE_COST = 0.3

Tags = frozenset[str]


class Candidate(NamedTuple):
    template: str
    lines: Lines
    cost: float
    theme: str = ""  # A song avoids a second phrase with the same theme.

    def add_cost(self, cost: float) -> "Candidate":
        return Candidate(self.template, self.lines, self.cost + cost, self.theme)


class PhraseCatalog:
    def __init__(self, context: SongContext) -> None:
        self._context = context
        self._candidates: dict[tuple[str, Tags, str], list[Candidate]] = {}
        self._rhyme_indexes: dict[tuple[str, Tags], dict[RhymeClass, list[Candidate]]] = {}
        self._rhymes: dict[tuple[str, Tags, str], list[Candidate]] = {}

    def list_candidates(
        self, collection: str, tags: Tags = frozenset(), motif: str = ""
    ) -> list[Candidate]:
        key = (collection, tags, motif)
        if key not in self._candidates:
            slots = {**self._context.slots, "motif": motif}
            self._candidates[key] = [
                candidate
                for template, specificity in list_templates(collection, self._context.tags | tags)
                for candidate in self._expand_template(template, specificity, slots)
            ]
        return self._candidates[key]

    def list_rhymes(self, collection: str, tags: Tags, line: str) -> list[Candidate]:
        """Return the candidates that rhyme with line, costed by rhyme and length as well."""
        key = (collection, tags)
        if key not in self._rhyme_indexes:
            self._rhyme_indexes[key] = index_by_rhyme(self.list_candidates(collection, tags))
        if (collection, tags, line) not in self._rhymes:
            candidates = self._rhyme_indexes[key][find_line_ending(line).rhyme_class]
            self._rhymes[collection, tags, line] = list(select_rhymes(candidates, line))
        return self._rhymes[collection, tags, line]

    def _expand_template(
        self, template: str, specificity: int, slots: Mapping[str, str]
    ) -> Sequence[Candidate]:
        candidates = list_unfilled_candidates(
            template, specificity, "memorial" in self._context.tags
        )
        if "<" not in template:
            return candidates
        return [
            Candidate(template, lines, candidate.cost + get_fit_cost(lines))
            for candidate in candidates
            if (lines := fill_slots(candidate.lines, slots))
        ]


@cache
def list_unfilled_candidates(template: str, specificity: int, is_past: bool) -> Sequence[Candidate]:
    is_vague = VAGUE_PRONOUN_PATTERN.match(template) is not None
    cost = is_vague * VAGUE_PRONOUN_COST - specificity * SPECIFICITY_BONUS
    return tuple(
        Candidate(template, lines, cost + bool(index) * OPTIONAL_WORD_COST)
        for index, lines in enumerate(list_wordings(template, is_past))
    )


def index_by_rhyme(candidates: list[Candidate]) -> dict[RhymeClass, list[Candidate]]:
    index = defaultdict(list)
    for candidate in candidates:
        index[find_line_ending(candidate.lines[-1]).rhyme_class].append(candidate)
    return index


def select_rhymes(candidates: list[Candidate], line: str) -> Iterator[Candidate]:
    for candidate in candidates:
        answer = candidate.lines[-1]
        if quality := rate_rhyme(line, answer):
            is_near = quality is RhymeQuality.NEAR
            yield candidate.add_cost(get_pairing_cost(line, answer) + is_near * NEAR_RHYME_COST)


def get_pairing_cost(first_line: str, second_line: str) -> float:
    difference = abs(count_syllables(first_line) - count_syllables(second_line))
    is_uneven = difference > MAX_PAIR_DIFFERENCE
    return difference * SYLLABLE_DIFFERENCE_COST + is_uneven * UNEVEN_PAIR_COST


def get_fit_cost(lines: Lines) -> float:
    """Return the cost of the line lengths that result from filling the slots of a phrase."""
    counts = [count_syllables(line) for line in lines]
    excess = sum(max(MIN_LINE_SYLLABLES - count, count - MAX_LINE_SYLLABLES, 0) for count in counts)
    strain = sum(max(count - COMFORTABLE_SYLLABLES, 0) for count in counts)
    is_uneven = len(counts) == 2 and abs(counts[0] - counts[1]) > MAX_PAIR_DIFFERENCE
    return excess * UNSINGABLE_LINE_COST + strain * LONG_LINE_COST + is_uneven * UNEVEN_PAIR_COST
