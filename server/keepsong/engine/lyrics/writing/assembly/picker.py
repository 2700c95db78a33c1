"""Choice among candidates, given the lines that a song already has."""

import math
import random
import re
from collections import Counter, defaultdict
from collections.abc import Iterable
from functools import lru_cache

from keepsong.engine.lyrics.writing.assembly.catalog import Candidate
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.prosody import CACHE_SIZE, LineEnding, find_line_ending

# A candidate that costs this much more than another is picked e times less often.
TEMPERATURE = 0.55
REPEATED_WORD_COST = 0.8
REPEATED_ENDING_COST = 1.2
REPEATED_THEME_COST = 4.0
REPEATED_PHRASE_COST = 50.0


class PhrasePicker:
    """Samples candidates by cost, with extra costs for repeated phrases, themes and words."""

    def __init__(self, stream: random.Random) -> None:
        # The minimum under Gumbel noise is a softmax sample.
        self._noise = defaultdict[str, float](lambda: TEMPERATURE * math.log(stream.expovariate(1)))
        self._used_templates: set[str] = set()
        self._used_themes: set[str] = set()
        self._used_endings: set[LineEnding] = set()
        self._used_words: Counter[str] = Counter()

    def pick_lines(self, candidates: Iterable[Candidate]) -> Lines:
        best = min(candidates, key=self._get_total_cost)
        self._used_templates.add(best.template)
        self._used_themes.update(filter(None, [best.theme]))
        self.record_lines(best.lines)
        return best.lines

    def has_unused(self, candidates: Iterable[Candidate]) -> bool:
        return any(candidate.template not in self._used_templates for candidate in candidates)

    def record_lines(self, lines: Lines) -> None:
        self._used_words.update(list_salient_words(lines))
        self._used_endings.update(map(find_line_ending, lines))

    def _get_total_cost(self, candidate: Candidate) -> float:
        repeat_count = sum(
            self._used_words.get(word, 0) for word in list_salient_words(candidate.lines)
        )
        return (
            candidate.cost
            + self._noise[candidate.template]
            + repeat_count * REPEATED_WORD_COST / len(candidate.lines) ** 2
            + (candidate.theme in self._used_themes) * REPEATED_THEME_COST
            + (find_line_ending(candidate.lines[-1]) in self._used_endings) * REPEATED_ENDING_COST
            + (candidate.template in self._used_templates) * REPEATED_PHRASE_COST
        )


@lru_cache(CACHE_SIZE)
def list_salient_words(lines: Lines) -> frozenset[str]:
    """Return the content words of lines, and each line's first word as a word of its own."""
    words = set(re.findall(r"(?<![\w'])\w+", " ".join(lines).lower())) - FUNCTION_WORDS
    return frozenset(words | {f"^{line.split()[0].lower()}" for line in lines})
