"""A Viterbi CKY parser, vectorized over rules, span positions and split points."""

from collections.abc import Sequence

import numpy as np

from keepsong.engine.lyrics.writing.parsing.grammar import (
    MAX_PHRASE_LENGTH,
    SEQUENCE_SEPARATOR,
    Costs,
    load_grammar,
)
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.word_rules import LEFT, RIGHT, WordRules

MAX_RUN_ON_PHRASE_LENGTH = 18
MIN_RUN_ON_LENGTH = 50
ROUNDING_TOLERANCE = 0.001


def create_costs(*shape: int) -> Costs:
    return np.full(shape, np.inf, dtype=np.float32)


class Chart:
    """The lowest cost of each grammar symbol over each span of tokens."""

    def __init__(self, tokens: Sequence[Token], comma_costs: Sequence[float]) -> None:
        """comma_costs holds the cost of assuming an omitted comma before each token."""
        self._tokens = tokens
        self._comma_costs = np.array(comma_costs, dtype=np.float32)[:, np.newaxis]
        self._grammar = load_grammar()
        is_run_on = len(tokens) >= MIN_RUN_ON_LENGTH
        max_length = min(len(tokens), MAX_RUN_ON_PHRASE_LENGTH if is_run_on else MAX_PHRASE_LENGTH)
        span_shape = (max_length + 1, len(tokens) + 1)
        rule_shape = (*span_shape, len(self._grammar.phrase_pair_rules.costs))
        # Indexed by span length, span start and symbol.
        self._costs = np.empty((*span_shape, len(self._grammar.symbols)), dtype=np.float32)
        # The costs of each phrase pair's children: by span start on the left, by end on the right.
        self._left_costs = np.empty(rule_shape, dtype=np.float32)
        self._right_costs = np.empty(rule_shape, dtype=np.float32)
        token_costs = self._build_lexical_costs()
        self._store_costs(1, token_costs)
        self._word_rules = (
            WordRules(self._grammar.word_first_rules, token_costs, LEFT),
            WordRules(self._grammar.word_last_rules, token_costs, RIGHT),
        )
        for length in range(2, max_length + 1):
            self._store_costs(length, self._apply_binary_rules(length))

    def get_costs_by_end(self, symbols: Sequence[str]) -> Costs:
        """Return the costs of symbols, indexed by span end, span length minus one and symbol."""
        symbol_ids = [self._grammar.symbol_ids[symbol] for symbol in symbols]
        costs = create_costs(len(self._tokens) + 1, len(self._costs) - 1, len(symbols))
        for length, span_costs in enumerate(self._costs[1:], start=1):
            costs[length:, length - 1] = span_costs[:-length].take(symbol_ids, axis=1)
        return costs

    def build_tree(self, symbol: str, start: int, end: int) -> Node:
        """Return the cheapest parse of the span as symbol, whose cost must be finite."""
        if child := self._find_unary_child(symbol, start, end):
            return Node(symbol, start, end, (child,))
        if end - start == 1:
            return Node(symbol, start, end, word=self._tokens[start].text)
        left, right = self._find_binary_children(symbol, start, end)
        is_sequence = SEQUENCE_SEPARATOR in right.symbol
        return Node(symbol, start, end, (left, *right.children) if is_sequence else (left, right))

    def _build_lexical_costs(self) -> Costs:
        costs = create_costs(len(self._tokens), len(self._grammar.symbols))
        for index, token in enumerate(self._tokens):
            for reading in token.readings:
                if (symbol_id := self._grammar.symbol_ids.get(reading.category)) is not None:
                    costs[index, symbol_id] = min(costs[index, symbol_id], reading.cost)
        return costs

    def _apply_binary_rules(self, length: int) -> Costs:
        grammar = self._grammar
        span_count = len(self._tokens) - length + 1
        costs = create_costs(span_count, len(grammar.symbols))
        for rules in self._word_rules:
            rules.relax_parents(costs, self._costs[length - 1], length)
        left = self._left_costs[1:length, :span_count]
        right = self._right_costs[length - 1 : 0 : -1, length:]
        grammar.phrase_pair_rules.relax_parents(costs, (left + right).min(axis=0))
        return costs

    def _store_costs(self, length: int, costs: Costs) -> None:
        """Apply the unary rules to costs, and store the result."""
        chains = self._grammar.unary_chains if length == 1 else self._grammar.phrase_unary_chains
        chains.relax_parents(costs, costs.take(chains.children[0], axis=1))
        rules = self._grammar.phrase_pair_rules
        left_ids, right_ids = rules.children
        distance_costs = (length - 1) * rules.distance_costs
        comma_costs = self._comma_costs[: len(costs)] * rules.omits_comma
        self._costs[length, : len(costs)] = costs
        self._left_costs[length, : len(costs)] = costs.take(left_ids, 1) + distance_costs
        self._right_costs[length, length:] = costs.take(right_ids, 1) + comma_costs

    def _find_unary_child(self, symbol: str, start: int, end: int) -> Node | None:
        symbol_ids = self._grammar.symbol_ids
        costs = self._costs[end - start, start]
        max_cost = costs.item(symbol_ids[symbol]) + ROUNDING_TOLERANCE
        for _, (child,), rule_cost, _ in self._grammar.unary_rules.get(symbol, ()):
            if costs.item(symbol_ids[child]) + rule_cost <= max_cost:
                return self.build_tree(child, start, end)
        return None

    def _find_binary_children(self, symbol: str, start: int, end: int) -> tuple[Node, Node]:
        rules = self._grammar.binary_rules
        indexes = rules.get_rule_slice(self._grammar.symbol_ids[symbol])
        left_ids, right_ids = rules.children[0, indexes], rules.children[1, indexes]
        length = end - start
        # Both are indexed by split point and symbol.
        left_costs = self._costs[1:length, start]
        right_costs = self._costs[length - 1 : 0 : -1, start + 1 : end].diagonal().T
        costs = left_costs[:, left_ids] + right_costs[:, right_ids]
        costs += rules.costs_by_split[: length - 1, indexes]
        costs += self._comma_costs[start + 1 : end] * rules.omits_comma[indexes]
        split_index, rule_index = divmod(int(costs.argmin()), costs.shape[1])
        middle = start + 1 + split_index
        left = self._grammar.symbols[left_ids.item(rule_index)]
        right = self._grammar.symbols[right_ids.item(rule_index)]
        return self.build_tree(left, start, middle), self.build_tree(right, middle, end)
