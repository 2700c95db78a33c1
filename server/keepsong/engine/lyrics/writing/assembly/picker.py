"""Choice among candidates, given the lines that a song already has."""

import math
import random
from collections import Counter, defaultdict
from collections.abc import Iterable

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate, list_salient_words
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
        self._used_themes: set[str] = set()
        self._used_endings: set[LineEnding] = set()
        self._used_facts: Counter[str] = Counter()
        self._used_words: Counter[str] = Counter()

    def pick_candidate(self, candidates: Iterable[Candidate]) -> Candidate:
        best = min(candidates, key=lambda item: self.get_cost(item) + self._noise[item.template])
        self._used_templates.add(best.template)
        self._used_themes.update(filter(None, [best.theme]))
        self.record_facts(best.facts)
        self.record_lines(best.lines)
        return best

    def pick_lines(self, candidates: Iterable[Candidate]) -> Lines:
        return self.pick_candidate(candidates).lines

    def record_facts(self, facts: Iterable[str]) -> None:
        self._used_facts.update(facts)

    def record_lines(self, lines: Lines) -> None:
        self._used_words.update(list_salient_words(lines))
        self._used_endings.update(map(find_line_ending, lines))

    def get_cost(self, candidate: Candidate) -> float:
        word_count = sum(
            min(self._used_words[word], MAX_COUNTED_REPEATS)
            for word in self._used_words.keys() & candidate.words
        )
        fact_count = max((self._used_facts[fact] for fact in candidate.facts), default=0)
        return (
            candidate.cost
            + word_count * REPEATED_WORD_COST / len(candidate.lines)
            + fact_count * REPEATED_FACT_COST
            + (candidate.theme in self._used_themes) * REPEATED_THEME_COST
            + (find_line_ending(candidate.lines[-1]) in self._used_endings) * REPEATED_ENDING_COST
            + (candidate.template in self._used_templates) * REPEATED_PHRASE_COST
        )
