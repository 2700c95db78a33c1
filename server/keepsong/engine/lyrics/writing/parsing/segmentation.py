"""Division of a sentence into clauses and fragments, with or without punctuation."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from keepsong.engine.lyrics.writing.parsing.chart import Chart
from keepsong.engine.lyrics.writing.parsing.grammar import Costs
from keepsong.engine.lyrics.writing.parsing.morphology import CACHE_SIZE
from keepsong.engine.lyrics.writing.parsing.open_classes import UNUSUAL_COST
from keepsong.engine.lyrics.writing.parsing.tagging.boundary_costs import BoundaryCosts
from keepsong.engine.lyrics.writing.parsing.tokens import CLITICS, Token
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS

CONNECTOR = "CONNECTOR"
LIST = "List"
UNPARSED = "UNPARSED"
CONNECTOR_WORDS = frozenset(", and but so then or also plus".split())
CONNECTOR_COST = 0.2
UNPARSED_COST = 16.0
# The cost of each symbol as a segment: a clause is likelier than a fragment.
SEGMENT_COSTS = {
    "Clause": 2.0,
    "Question": 3.0,
    "Exclamation": 2.0,
    "Content": 2.5,
    "Verb.s": 3.5,
    "Verb.past": 4.0,
    "Verb.p": 4.8,
    "Infinitive": 3.5,
    "Gerund": 4.2,
    "Noun.s": 4.0,
    "Noun.p": 4.0,
    LIST: 3.9,  # So that "frost on the gate, herons" is not read as frost on herons.
    "Undetermined": 5.0,
    "Adjective": 4.5,
    "Subordinate": 3.3,
    "Embedded": 4.5,
    "Prepositional": 6.0,
    "Predicate": 6.0,
    "Adjunct": 6.5,
    "Vocative": 3.0,
    "Scene": 4.0,
}
SEGMENT_SYMBOLS = tuple(SEGMENT_COSTS)
# Added for a subject without a determiner, so that "endless belly rubs" is a noun phrase.
BARE_SUBJECT_COST = 2.5
# Added so that "flour everywhere" is not a command.
CONVERTED_NOUN_COST = 3.0
# Added when no connector separates a segment from the previous one.
RUN_ON_COSTS = {"Clause": 1.7, "Verb.s": 1.0, "Vocative": 0.5}
DEFAULT_RUN_ON_COST = 3.0
RUN_ON_SEGMENT_COSTS = {
    symbol: cost + RUN_ON_COSTS.get(symbol, DEFAULT_RUN_ON_COST)
    for symbol, cost in SEGMENT_COSTS.items()
}
PRONOUN_RUN_ON_COST = 0.7
# Added so that "a cup of tea she can finish" and "back in 2009 we met" are each one segment.
AFTER_FRAGMENT_COST = 3.0
OPEN_FRAGMENTS = frozenset("Adjunct Noun.p Noun.s Prepositional Subordinate Undetermined".split())
SUBJECTLESS_VERBS = frozenset("love miss hope wish thank".split())
SUBJECT_PRONOUNS = frozenset("i you he she it we they".split())


class Step(NamedTuple):
    total_cost: float
    symbol: str
    start: int


def segment_tokens(tokens: Sequence[Token], boundaries: Sequence[BoundaryCosts]) -> list[Node]:
    """Return the cheapest sequence of phrases, connectors and unparsed words that covers tokens."""
    chart = Chart(tokens, [boundary.list_item for boundary in boundaries])
    steps = find_best_steps(chart, tokens, boundaries)
    segments: list[Node] = []
    end = len(tokens)
    while end:
        _, symbol, start = steps[end]
        if symbol == LIST:
            segments.append(Node("Noun.p", start, end, (chart.build_tree(symbol, start, end),)))
        elif symbol in SEGMENT_COSTS:
            segments.append(chart.build_tree(symbol, start, end))
        else:
            segments.append(Node(symbol, start, end, word=tokens[start].text))
        end = start
    return segments[::-1]


def find_best_steps(
    chart: Chart, tokens: Sequence[Token], boundaries: Sequence[BoundaryCosts]
) -> list[Step]:
    """Return, for each token boundary, the last segment of the cheapest path to it."""
    steps = [Step(0.0, CONNECTOR, 0)]
    start_costs = np.zeros((len(tokens), len(SEGMENT_SYMBOLS)))
    costs_by_end = chart.get_costs_by_end(SEGMENT_SYMBOLS)
    for index, token in enumerate(tokens):
        path_cost, last_symbol, _ = steps[-1]
        is_run_on = last_symbol != CONNECTOR
        start_costs[index] = path_cost + list_start_costs(token, is_run_on)
        if is_run_on:
            start_costs[index] += list_run_on_costs(boundaries[index], last_symbol)
        phrase_costs = costs_by_end[index + 1, : index + 1]
        costs = phrase_costs + start_costs[index::-1][: len(phrase_costs)]
        row, column = divmod(int(costs.argmin()), len(SEGMENT_SYMBOLS))
        phrase_step = Step(float(costs[row, column]), SEGMENT_SYMBOLS[column], index - row)
        if token.key in CONNECTOR_WORDS:
            steps.append(min(phrase_step, Step(path_cost + CONNECTOR_COST, CONNECTOR, index)))
        else:
            steps.append(min(phrase_step, Step(path_cost + UNPARSED_COST, UNPARSED, index)))
    return steps


def list_run_on_costs(boundary: BoundaryCosts, last_symbol: str) -> list[float]:
    """Return the tagger's cost of starting each of SEGMENT_SYMBOLS without punctuation."""
    clause_cost = boundary.clause + AFTER_FRAGMENT_COST * (last_symbol in OPEN_FRAGMENTS)
    costs = {"Clause": clause_cost, "Vocative": 0.0}
    return [costs.get(symbol, boundary.fragment) for symbol in SEGMENT_SYMBOLS]


@lru_cache(CACHE_SIZE)
def list_start_costs(first_token: Token, is_run_on: bool) -> Costs:
    """Return the cost of starting each of SEGMENT_SYMBOLS with first_token."""
    costs = dict(RUN_ON_SEGMENT_COSTS if is_run_on else SEGMENT_COSTS)
    if first_token.key in SUBJECT_PRONOUNS:
        costs["Clause"] = SEGMENT_COSTS["Clause"] + is_run_on * PRONOUN_RUN_ON_COST
    elif is_bare_word(first_token):
        costs["Clause"] += BARE_SUBJECT_COST
    if is_usually_noun(first_token):
        costs["Verb.p"] += CONVERTED_NOUN_COST
        costs["Adjective"] += CONVERTED_NOUN_COST
    if first_token.key in SUBJECTLESS_VERBS:
        costs["Verb.p"] = SEGMENT_COSTS["Verb.s"] + is_run_on * PRONOUN_RUN_ON_COST
    clitic_cost = UNPARSED_COST if first_token.key in CLITICS else 0.0
    return np.array([cost + clitic_cost for cost in costs.values()], dtype=np.float32)


def is_usually_noun(token: Token) -> bool:
    categories = {reading.category for reading in token.readings if reading.cost < UNUSUAL_COST}
    is_noun = "NOUN.s" in categories and token.key not in FUNCTION_WORDS
    return is_noun and categories.isdisjoint({"VERB.p", "ADJECTIVE"})


def is_bare_word(token: Token) -> bool:
    categories = {reading.category.partition(".")[0] for reading in token.readings}
    is_pronoun_like = any(category.startswith("SUBJECT") for category in categories)
    is_name = "RECIPIENT" in categories or "NAME" in categories
    return not (
        token.key in FUNCTION_WORDS or token.key.endswith("ing") or is_pronoun_like or is_name
    )
