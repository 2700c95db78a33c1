"""Compilation of grammar.txt to the arrays that the chart parser reads."""

import itertools
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.lyrics.writing.parsing.vocabulary import DATA_DIRECTORY

VARIABLES = {"n": ("s", "p"), "t": ("s", "p", "past"), "f": ("s", "p", "past", "ing", "en")}
# Joins the children of a symbol that binarization introduces.
SEQUENCE_SEPARATOR = " "

Costs = NDArray[np.float32]
Indexes = NDArray[np.intp]


@dataclass(frozen=True, order=True)
class Rule:
    parent: str
    children: tuple[str, ...]
    cost: float


class RuleTable:
    """Rules with one child count, as arrays that are sorted by parent."""

    def __init__(self, rules: list[Rule], symbol_ids: dict[str, int]) -> None:
        self.parents: Indexes = np.array([symbol_ids[rule.parent] for rule in rules])
        self.children: Indexes = np.array(
            [[symbol_ids[child] for child in rule.children] for rule in rules]
        ).T
        self.costs: Costs = np.array([rule.cost for rule in rules], dtype=np.float32)
        self.distinct_parents, self.group_starts = np.unique(self.parents, return_index=True)

    def minimize_by_parent(self, child_costs: Costs) -> Costs:
        """Reduce child_costs (spans, rules) to the best cost of each of distinct_parents."""
        return np.minimum.reduceat(child_costs + self.costs, self.group_starts, axis=1)


@dataclass(frozen=True)
class Grammar:
    symbols: list[str]
    symbol_ids: dict[str, int]
    unary_rules: RuleTable
    phrase_unary_rules: RuleTable  # The unary rules that can apply to more than one token.
    binary_rules: RuleTable


@cache
def load_grammar() -> Grammar:
    rules = read_rules()
    symbols = sorted({symbol for rule in rules for symbol in (rule.parent, *rule.children)})
    symbol_ids = {symbol: index for index, symbol in enumerate(symbols)}
    phrases = {rule.parent for rule in rules}
    unary_rules = [rule for rule in rules if len(rule.children) == 1]
    return Grammar(
        symbols,
        symbol_ids,
        RuleTable(unary_rules, symbol_ids),
        RuleTable([rule for rule in unary_rules if rule.children[0] in phrases], symbol_ids),
        RuleTable([rule for rule in rules if len(rule.children) == 2], symbol_ids),
    )


def read_rules() -> list[Rule]:
    lines = (DATA_DIRECTORY / "grammar.txt").read_text(encoding="utf-8").splitlines()
    templates = [line for line in lines if line and not line.startswith("#")]
    texts = (text for template in templates for text in expand_variables(template))
    rules = (rule for text in texts for rule in parse_rule(text))
    return sorted({binary_rule for rule in rules for binary_rule in binarize_rule(rule)})


def expand_variables(template: str) -> set[str]:
    assignments = itertools.product(*VARIABLES.values())
    return {template.format(**dict(zip(VARIABLES, values, strict=True))) for values in assignments}


def parse_rule(text: str) -> Iterator[Rule]:
    """Yield one rule for each combination of the optional children in text."""
    parent, _, *children = text.split()
    cost = float(children.pop()) if children[-1][-1].isdigit() else 0.0
    choices = [(child[:-1], "") if child.endswith("?") else (child,) for child in children]
    for selection in itertools.product(*choices):
        yield Rule(parent, tuple(filter(None, selection)), cost)


def binarize_rule(rule: Rule) -> Iterator[Rule]:
    if len(rule.children) <= 2:
        yield rule
        return
    sequence = SEQUENCE_SEPARATOR.join(rule.children[1:])
    yield Rule(rule.parent, (rule.children[0], sequence), rule.cost)
    yield from binarize_rule(Rule(sequence, rule.children[1:], 0.0))
