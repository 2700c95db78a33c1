"""A Viterbi CKY parser, vectorized over rules and span positions."""

from collections.abc import Sequence

import numpy as np

from keepsong.engine.lyrics.writing.parsing.grammar import SEQUENCE_SEPARATOR, Costs, load_grammar
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.tree import Node

# Bounds the parse time, which is quadratic in the length of the longest phrase.
MAX_PHRASE_LENGTH = 34


class Chart:
    """The lowest cost of each grammar symbol over each span of tokens."""

    def __init__(self, tokens: Sequence[Token]) -> None:
        self._tokens = tokens
        self._grammar = load_grammar()
        self._lexical_costs = self._build_lexical_costs()
        # Each maps a span length to an array of shape (symbols or binary rules, span starts).
        self._costs: dict[int, Costs] = {}
        self._left_costs: dict[int, Costs] = {}
        self._right_costs: dict[int, Costs] = {}
        self._store_costs(1, self._lexical_costs.copy())
        for length in range(2, min(len(tokens), MAX_PHRASE_LENGTH) + 1):
            self._store_costs(length, self._apply_binary_rules(length))

    def list_phrases(self, symbols: Sequence[str], start: int, end: int) -> list[tuple[str, float]]:
        """Return those of symbols that can cover the span, each with its cost."""
        symbol_ids = [self._grammar.symbol_ids[symbol] for symbol in symbols]
        costs = self._costs[end - start][symbol_ids, start].tolist()
        return [phrase for phrase in zip(symbols, costs, strict=True) if phrase[1] < np.inf]

    def build_tree(self, symbol: str, start: int, end: int) -> Node:
        """Return the cheapest parse of the span as symbol, whose cost must be finite."""
        symbol_id = self._grammar.symbol_ids[symbol]
        cost = self._costs[end - start][symbol_id, start]
        if end - start == 1 and self._lexical_costs[symbol_id, start] == cost:
            return Node(symbol, start, end, word=self._tokens[start].text)
        children = self._find_unary_child(symbol_id, start, end) or self._find_binary_children(
            symbol_id, start, end
        )
        *leading_children, last_child = children
        if SEQUENCE_SEPARATOR in last_child.symbol:
            children = (*leading_children, *last_child.children)
        return Node(symbol, start, end, children)

    def _create_costs(self, row_count: int, length: int) -> Costs:
        return np.full((row_count, len(self._tokens) - length + 1), np.inf, dtype=np.float32)

    def _build_lexical_costs(self) -> Costs:
        costs = self._create_costs(len(self._grammar.symbols), 1)
        for index, token in enumerate(self._tokens):
            for reading in token.readings:
                if (symbol_id := self._grammar.symbol_ids.get(reading.category)) is not None:
                    costs[symbol_id, index] = min(costs[symbol_id, index], reading.cost)
        return costs

    def _apply_binary_rules(self, length: int) -> Costs:
        rules = self._grammar.binary_rules
        child_costs = self._create_costs(len(rules.parents), length)
        span_count = child_costs.shape[1]
        for split in range(1, length):
            left = self._left_costs[split][:, :span_count]
            right = self._right_costs[length - split][:, split:]
            np.minimum(child_costs, left + right, out=child_costs)
        costs = self._create_costs(len(self._grammar.symbols), length)
        costs[rules.distinct_parents] = rules.minimize_by_parent(child_costs)
        return costs

    def _store_costs(self, length: int, costs: Costs) -> None:
        """Apply the unary rules to costs until no cost falls, and store the result."""
        rules = self._grammar.unary_rules
        while True:
            parent_costs = rules.minimize_by_parent(costs[rules.children[:, 0]])
            current_costs = costs[rules.distinct_parents]
            if not (parent_costs < current_costs).any():
                break
            costs[rules.distinct_parents] = np.minimum(parent_costs, current_costs)
        self._costs[length] = costs
        self._left_costs[length] = costs[self._grammar.binary_rules.children[:, 0]]
        self._right_costs[length] = costs[self._grammar.binary_rules.children[:, 1]]

    def _find_unary_child(self, symbol_id: int, start: int, end: int) -> tuple[Node, ...]:
        rules = self._grammar.unary_rules
        costs = self._costs[end - start][:, start]
        for index in np.flatnonzero(rules.parents == symbol_id):
            child_id = rules.children[index, 0]
            if costs[child_id] + rules.costs[index] == costs[symbol_id]:
                return (self.build_tree(self._grammar.symbols[child_id], start, end),)
        return ()

    def _find_binary_children(self, symbol_id: int, start: int, end: int) -> tuple[Node, ...]:
        rules = self._grammar.binary_rules
        indexes = np.flatnonzero(rules.parents == symbol_id)
        costs = [
            self._left_costs[middle - start][indexes, start]
            + self._right_costs[end - middle][indexes, middle]
            + rules.costs[indexes]
            for middle in range(start + 1, end)
        ]
        split_index, rule_index = divmod(int(np.argmin(costs)), len(indexes))
        middle = start + 1 + split_index
        left, right = (
            self._grammar.symbols[child] for child in rules.children[indexes[rule_index]]
        )
        return self.build_tree(left, start, middle), self.build_tree(right, middle, end)
