"""Sparse application of the rules with a one-token child, most of which match no token."""

import numpy as np

from keepsong.engine.lyrics.writing.parsing.grammar import Costs, RuleTable, lower_costs

LEFT, RIGHT = range(2)  # The side of a rule that its one-token child is on.


class WordRules:
    """The binary rules with a one-token child, each paired with every token that matches it."""

    def __init__(self, rules: RuleTable, token_costs: Costs, word_side: int) -> None:
        word_costs = token_costs.take(rules.children[word_side], axis=1)
        self._token_indexes, rule_indexes = np.isfinite(word_costs).nonzero()
        self._costs = word_costs[self._token_indexes, rule_indexes] + rules.costs[rule_indexes]
        self._parents = rules.parents[rule_indexes]
        self._phrases = rules.children[1 - word_side, rule_indexes]
        self._distance_costs = rules.distance_costs[rule_indexes] * word_side
        self._word_side = word_side

    def relax_parents(self, costs: Costs, shorter_costs: Costs, length: int) -> None:
        """Lower costs, of the spans of length, from the shorter_costs of one token less."""
        offset = (length - 1) * self._word_side
        matches = slice(*self._token_indexes.searchsorted((offset, offset + len(costs))))
        starts = self._token_indexes[matches] - offset
        phrase_costs = shorter_costs[starts + (1 - self._word_side), self._phrases[matches]]
        rule_costs = self._costs[matches] + (length - 2) * self._distance_costs[matches]
        lower_costs(costs, starts, self._parents[matches], phrase_costs + rule_costs)
