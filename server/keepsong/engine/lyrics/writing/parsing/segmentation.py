"""Division of a sentence into clauses and fragments, with or without punctuation."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.chart import MAX_PHRASE_LENGTH, Chart
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS

CONNECTOR = "CONNECTOR"
UNPARSED = "UNPARSED"
CONNECTOR_WORDS = frozenset(", and but so then or also plus".split())
CONNECTOR_COST = 0.2
UNPARSED_COST = 12.0
# The cost of each symbol as a segment: a clause is likelier than a fragment.
SEGMENT_COSTS = {
    "Clause": 2.0,
    "Question": 3.0,
    "Content": 2.5,
    "Verb.s": 3.5,
    "Verb.past": 4.0,
    "Verb.p": 4.8,
    "Infinitive": 3.5,
    "Gerund": 4.2,
    "Noun.s": 4.0,
    "Noun.p": 4.0,
    "Undetermined": 5.0,
    "Adjective": 4.5,
    "Subordinate": 5.0,
    "Embedded": 4.5,
    "Prepositional": 6.0,
    "Predicate": 6.0,
    "Adjunct": 6.5,
    "Vocative": 2.0,
}
SEGMENT_SYMBOLS = tuple(SEGMENT_COSTS)
# Added for a subject without a determiner, so that "endless belly rubs" is a noun phrase.
BARE_SUBJECT_COST = 2.5
# Added when no connector separates a segment from the previous one.
RUN_ON_COSTS = {"Clause": 1.7, "Verb.s": 1.0, "Vocative": 0.5}
DEFAULT_RUN_ON_COST = 3.0
PRONOUN_RUN_ON_COST = 0.7
SUBJECT_PRONOUNS = frozenset("i you he she it we they".split())


class Step(NamedTuple):
    total_cost: float
    symbol: str
    start: int


def segment_tokens(tokens: Sequence[Token]) -> list[Node]:
    """Return the cheapest sequence of phrases, connectors and unparsed words that covers tokens."""
    chart = Chart(tokens)
    steps = [Step(0.0, CONNECTOR, 0)]
    for end in range(1, len(tokens) + 1):
        steps.append(min(list_steps(chart, tokens, steps, end)))
    segments: list[Node] = []
    end = len(tokens)
    while end:
        _, symbol, start = steps[end]
        if symbol in SEGMENT_COSTS:
            segments.append(chart.build_tree(symbol, start, end))
        else:
            segments.append(Node(symbol, start, end, word=tokens[start].text))
        end = start
    return segments[::-1]


def list_steps(
    chart: Chart, tokens: Sequence[Token], steps: list[Step], end: int
) -> Iterator[Step]:
    """Yield each segment that ends at index end, given the best step to each earlier index."""
    if tokens[end - 1].key in CONNECTOR_WORDS:
        yield Step(steps[-1].total_cost + CONNECTOR_COST, CONNECTOR, end - 1)
    yield Step(steps[-1].total_cost + UNPARSED_COST, UNPARSED, end - 1)
    for start in range(max(0, end - MAX_PHRASE_LENGTH), end):
        is_run_on = steps[start].symbol != CONNECTOR
        for symbol, phrase_cost in chart.list_phrases(SEGMENT_SYMBOLS, start, end):
            cost = phrase_cost + get_segment_cost(symbol, tokens[start], is_run_on)
            yield Step(steps[start].total_cost + cost, symbol, start)


def get_segment_cost(symbol: str, first_token: Token, is_run_on: bool) -> float:
    cost = SEGMENT_COSTS[symbol]
    if symbol == "Clause" and first_token.key in SUBJECT_PRONOUNS:
        return cost + is_run_on * PRONOUN_RUN_ON_COST
    if symbol == "Clause" and is_bare_word(first_token):
        cost += BARE_SUBJECT_COST
    return cost + is_run_on * RUN_ON_COSTS.get(symbol, DEFAULT_RUN_ON_COST)


def is_bare_word(token: Token) -> bool:
    categories = {reading.category.partition(".")[0] for reading in token.readings}
    is_pronoun_like = any(category.startswith("SUBJECT") for category in categories)
    is_name = "RECIPIENT" in categories or "NAME" in categories
    return not (token.key in FUNCTION_WORDS or is_pronoun_like or is_name)
