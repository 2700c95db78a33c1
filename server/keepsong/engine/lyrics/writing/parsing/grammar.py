"""Compilation of grammar.txt to the arrays that the chart parser reads."""

import itertools
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.lyrics.writing.parsing.vocabulary import DATA_DIRECTORY

VARIABLES = {"n": ("s", "p"), "t": ("s", "p", "past"), "f": ("s", "p", "past", "ing", "en")}
# Bounds the parse time, which is quadratic in the length of the longest phrase.
MAX_PHRASE_LENGTH = 30
# Joins the children of a symbol that binarization introduces.
SEQUENCE_SEPARATOR = " "
OMITTED_COMMA = "_"
# For each further token of a left child, so that a modifier attaches to the nearest phrase.
DISTANCE_COST = 0.01
# Replaces DISTANCE_COST for the phrases that are rarely long.
SHORT_PHRASE_DISTANCE_COST = 0.3
SHORT_PHRASES = frozenset({"Subject.s", "Subject.p", "Conjunct", "Receiver"})

Costs = NDArray[np.float32]
Indexes = NDArray[np.intp]


class Rule(NamedTuple):
    parent: str
    children: tuple[str, ...]
    cost: float
    omits_comma: bool = False  # Between its two children, which are both phrases.


class RuleTable:
    """Rules with one child count, as arrays that are sorted by parent."""

    def __init__(self, rules: list[Rule], symbol_ids: dict[str, int]) -> None:
        self.parents: Indexes = np.array([symbol_ids[rule.parent] for rule in rules])
        self.children: Indexes = np.array(
            [[symbol_ids[child] for child in rule.children] for rule in rules]
        ).T
        self.costs: Costs = np.array([rule.cost for rule in rules], dtype=np.float32)
        self.omits_comma: Costs = np.array([rule.omits_comma for rule in rules], dtype=np.float32)
        self.distance_costs: Costs = np.where(
            [rule.children[0] in SHORT_PHRASES for rule in rules],
            np.float32(SHORT_PHRASE_DISTANCE_COST),
            np.float32(DISTANCE_COST),
        )
        # Indexed by the length of the left child minus one, and by rule.
        distances = np.arange(MAX_PHRASE_LENGTH, dtype=np.float32)[:, np.newaxis]
        self.costs_by_split: Costs = self.costs + distances * self.distance_costs
        self._offsets: list[int] = self.parents.searchsorted(range(len(symbol_ids) + 1)).tolist()

    def get_rule_slice(self, parent_id: int) -> slice:
        return slice(self._offsets[parent_id], self._offsets[parent_id + 1])

    def relax_parents(self, costs: Costs, child_costs: Costs) -> None:
        """Lower costs (spans, symbols) where a rule is cheaper, from child_costs (spans, rules)."""
        (matches,) = (child_costs.ravel() < np.inf).nonzero()  # About 5% of the entries.
        spans, rules = np.divmod(matches, len(self.costs))
        lower_costs(
            costs, spans, self.parents[rules], child_costs.take(matches) + self.costs[rules]
        )


def lower_costs(costs: Costs, spans: Indexes, symbols: Indexes, new_costs: Costs) -> None:
    """Set each costs[span, symbol] to the minimum of itself and its new_costs."""
    # ufunc.at is faster with one index array than with two.
    np.minimum.at(costs.reshape(-1, copy=False), spans * costs.shape[1] + symbols, new_costs)


@dataclass(frozen=True)
class Grammar:
    symbols: list[str]
    symbol_ids: dict[str, int]
    unary_rules: dict[str, list[Rule]]  # By parent.
    unary_chains: RuleTable  # The transitive closure of unary_rules.
    phrase_unary_chains: RuleTable  # The chains that can apply to more than one token.
    binary_rules: RuleTable
    # A partition of binary_rules. A child that is always one token fixes the split point.
    word_first_rules: RuleTable
    word_last_rules: RuleTable
    phrase_pair_rules: RuleTable


@cache
def load_grammar() -> Grammar:
    rules = read_rules()
    symbols = sorted({symbol for rule in rules for symbol in (rule.parent, *rule.children)})
    symbol_ids = {symbol: index for index, symbol in enumerate(symbols)}
    unary_rules = [rule for rule in rules if len(rule.children) == 1]
    binary_rules = [rule for rule in rules if len(rule.children) == 2]
    chains = list_unary_chains(unary_rules)
    binary_parents = {rule.parent for rule in binary_rules}
    phrase_chains = [chain for chain in chains if chain.children[0] in binary_parents]
    phrases = binary_parents | {chain.parent for chain in phrase_chains}
    phrase_first_rules = [rule for rule in binary_rules if rule.children[0] in phrases]
    return Grammar(
        symbols,
        symbol_ids,
        {
            parent: list(group)
            for parent, group in itertools.groupby(unary_rules, lambda rule: rule.parent)
        },
        RuleTable(chains, symbol_ids),
        RuleTable(phrase_chains, symbol_ids),
        RuleTable(binary_rules, symbol_ids),
        RuleTable([rule for rule in binary_rules if rule.children[0] not in phrases], symbol_ids),
        RuleTable(
            [rule for rule in phrase_first_rules if rule.children[1] not in phrases], symbol_ids
        ),
        RuleTable([rule for rule in phrase_first_rules if rule.children[1] in phrases], symbol_ids),
    )


def list_unary_chains(unary_rules: list[Rule]) -> list[Rule]:
    """Return a rule for the cheapest sequence of unary_rules between each two symbols."""
    rules_by_child = defaultdict(list)
    for rule in unary_rules:
        rules_by_child[rule.children[0]].append(rule)
    cheapest: dict[tuple[str, ...], Rule] = {}
    pending = list(unary_rules)
    while pending:
        chain = pending.pop()
        key = (chain.parent, *chain.children)
        if key not in cheapest or chain.cost < cheapest[key].cost:
            cheapest[key] = chain
            pending.extend(
                Rule(rule.parent, chain.children, rule.cost + chain.cost)
                for rule in rules_by_child[chain.parent]
            )
    return sorted(cheapest.values())


def read_rules() -> list[Rule]:
    lines = (DATA_DIRECTORY / "grammar.txt").read_text(encoding="utf-8").splitlines()
    templates = [line for line in lines if line and not line.startswith("#")]
    texts = (text for template in templates for text in expand_variables(template))
    rules = (rule for text in texts for rule in parse_rule(text))
    return sorted({binary_rule for rule in rules for binary_rule in binarize_rule(rule)})


def expand_variables(template: str) -> list[str]:
    names = [name for name in VARIABLES if f"{{{name}}}" in template]
    assignments = itertools.product(*(VARIABLES[name] for name in names))
    return [template.format(**dict(zip(names, values, strict=True))) for values in assignments]


def parse_rule(text: str) -> Iterator[Rule]:
    """Yield one rule for each combination of the optional children in text."""
    parent, _, *children = text.split()
    cost = float(children.pop()) if children[-1][-1].isdigit() else 0.0
    choices = [(child[:-1], "") if child.endswith("?") else (child,) for child in children]
    for selection in itertools.product(*choices):
        symbols = tuple(child for child in selection if child not in ("", OMITTED_COMMA))
        yield Rule(parent, symbols, cost, omits_comma=OMITTED_COMMA in selection)


def binarize_rule(rule: Rule) -> Iterator[Rule]:
    if len(rule.children) <= 2:
        yield rule
        return
    sequence = SEQUENCE_SEPARATOR.join(rule.children[1:])
    yield Rule(rule.parent, (rule.children[0], sequence), rule.cost)
    yield from binarize_rule(Rule(sequence, rule.children[1:], 0.0))
