"""Choice among candidates, given the lines that a song already has."""

import math
import random
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from operator import itemgetter

from keepsong.engine.lyrics.writing.assembly.candidates import (
    Candidate,
    Slots,
    fill_slots,
    list_salient_words,
    list_slot_names,
)
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import LineEnding, find_line_ending

REPEATED_WORD_COST = 0.8
MAX_COUNTED_REPEATS = 2  # Otherwise the few lines that do not open with "and" always win.
REPEATED_ENDING_COST = 1.5
REPEATED_THEME_COST = 4.0
REPEATED_FACT_COST = 3.5
REPEATED_PHRASE_COST = 50.0


class PhrasePicker:
    """Samples candidates by cost, with extra costs for what the song already has."""

    def __init__(self, stream: random.Random, temperature: float) -> None:
        """A candidate that costs temperature more than another is picked e times less often."""
        # The minimum under Gumbel noise is a softmax sample.
        self._noise = defaultdict[str, float](lambda: temperature * math.log(stream.expovariate(1)))
        self._used_templates: set[str] = set()
        self._used_lines: set[str] = set()  # Two templates can have a line in common.
        self._used_themes: set[str] = set()
        self._used_endings: set[LineEnding] = set()
        self._used_facts: Counter[str] = Counter()
        self._used_words: Counter[str] = Counter()

    def pick_candidate(self, candidates: Iterable[Candidate]) -> Candidate:
        best = min(candidates, key=self._get_noisy_cost)
        self._used_templates.add(best.template)
        self._used_lines.update(best.lines)
        self._used_themes.update(filter(None, [best.theme]))
        self._used_facts.update(best.facts)
        self.record_lines(best.lines)
        return best

    def pick_filled_candidate(self, unfilled: Iterable[Candidate], slots: Slots) -> Candidate:
        """Pick among all the fillings of unfilled, but fill only the candidates that can win."""
        filled_candidates: list[Candidate] = []
        best_cost = math.inf
        for min_cost, candidate in self._sort_by_min_cost(unfilled, slots):
            if min_cost >= best_cost:
                break
            for filled in fill_slots(candidate, slots):
                filled_candidates.append(filled)
                best_cost = min(best_cost, self._get_noisy_cost(filled))
        return self.pick_candidate(filled_candidates)

    def _sort_by_min_cost(
        self, unfilled: Iterable[Candidate], slots: Slots
    ) -> list[tuple[float, Candidate]]:
        """Return each of unfilled after a lower bound on its noisy cost with any fillers."""
        slot_costs = {name: min(item.cost for item in slots[name]) for name in slots if slots[name]}
        bounds = []
        for item in unfilled:
            filler_cost = sum(
                slot_costs.get(name, math.inf) for name in list_slot_names(item.template)
            )
            bounds.append((item.cost + filler_cost + self._noise[item.template], item))
        return sorted(bounds, key=itemgetter(0))

    def _get_noisy_cost(self, candidate: Candidate) -> float:
        return self.get_cost(candidate) + self._noise[candidate.template]

    def pick_lines(self, candidates: Sequence[Candidate]) -> Lines:
        """Return the lines of one of candidates, or no lines if candidates is empty."""
        return self.pick_candidate(candidates).lines if candidates else ()

    def record_lines(self, lines: Lines) -> None:
        self._used_words.update(list_salient_words(lines))
        self._used_endings.update(map(find_line_ending, lines))

    def get_cost(self, candidate: Candidate) -> float:
        word_count = sum(
            min(self._used_words[word], MAX_COUNTED_REPEATS)
            for word in self._used_words.keys() & candidate.words
        )
        fact_count = max((self._used_facts[fact] for fact in candidate.facts), default=0)
        has_used_line = not self._used_lines.isdisjoint(candidate.lines)
        return (
            candidate.cost
            + word_count * REPEATED_WORD_COST / len(candidate.lines)
            + fact_count * REPEATED_FACT_COST
            + (candidate.theme in self._used_themes) * REPEATED_THEME_COST
            + (find_line_ending(candidate.lines[-1]) in self._used_endings) * REPEATED_ENDING_COST
            + (has_used_line or candidate.template in self._used_templates) * REPEATED_PHRASE_COST
        )
