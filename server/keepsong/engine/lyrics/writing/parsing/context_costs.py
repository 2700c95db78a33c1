"""Reading costs that depend on the adjacent words."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.content_word_costs import find_content_word_costs
from keepsong.engine.lyrics.writing.parsing.function_word_costs import (
    CLAUSE_BOUNDARIES,
    find_function_word_costs,
)
from keepsong.engine.lyrics.writing.parsing.her_costs import find_her_costs
from keepsong.engine.lyrics.writing.parsing.morphology import (
    LISTED_ADJECTIVES,
    find_lemmas,
    is_plain_noun,
    list_lemmas,
)
from keepsong.engine.lyrics.writing.parsing.tokens import (
    PROHIBITIVE_COST,
    STRONG_COST,
    Token,
)
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
)

HOME_MODIFIERS = frozenset("care childhood dream forever foster nursing retirement".split())
ING_NOUNS = frozenset("evening king ring spring string swing wedding".split())


def apply_context_costs(tokens: Sequence[Token]) -> list[Token]:
    keys = [",", *(token.key for token in tokens), ",", ","]
    return [
        add_costs(token, find_context_costs(*keys[index : index + 4]))
        for index, token in enumerate(tokens)
    ]


def find_context_costs(
    previous_key: str, key: str, next_key: str, later_key: str
) -> dict[str, float]:
    """Return the extra cost of each category that is unlikely for key."""
    if key == "her":
        return find_her_costs(previous_key, next_key, later_key)
    is_word_pair = previous_key in CLAUSE_BOUNDARIES and later_key == ","
    if key == "its" and is_word_pair and "ADJ" in find_lemmas(next_key):  # "Its temporary"
        return {"POSSESSIVE": PROHIBITIVE_COST}
    is_participle = later_key.endswith("ed") and later_key not in LISTED_ADJECTIVES
    if key == "'s" and next_key in ("always", "ever", "never") and is_participle:
        return {"BE.s": STRONG_COST}  # "She's always wanted"
    if key == "other" and is_plain_noun(next_key):  # "What other people think"
        return dict.fromkeys(("NOUN.s", "MASS"), STRONG_COST)
    if key == "home" and previous_key in HOME_MODIFIERS:  # "Our childhood home" is one noun.
        return {"MASS": PROHIBITIVE_COST, "ADVERB": PROHIBITIVE_COST}
    if previous_key == "," and starts_activity(key, next_key, later_key):
        return dict.fromkeys(("NOUN.s", "VERB.ing"), 2 * STRONG_COST)
    if key in FUNCTION_WORDS:
        return find_function_word_costs(previous_key, key, next_key)
    return find_content_word_costs(previous_key, key, next_key)


def starts_activity(key: str, next_key: str, later_key: str) -> bool:
    """Return True for "cutting pierogi with", but not for "camping trip with"."""
    is_gerund = key.endswith("ing") and "VERB" in find_lemmas(key) and key not in ING_NOUNS
    is_compound = f"{key} {next_key}" in CONTENT_WORDS["gerund_compounds"] or bool(
        list_lemmas(next_key) & CONTENT_WORDS["gerund_heads"]
    )
    return is_gerund and not is_compound and is_plain_noun(next_key) and later_key in ("on", "with")


def add_costs(token: Token, costs: dict[str, float]) -> Token:
    if not costs:
        return token
    readings = (item.add_cost(costs.get(item.category, 0)) for item in token.readings)
    return Token(token.text, tuple(readings))
