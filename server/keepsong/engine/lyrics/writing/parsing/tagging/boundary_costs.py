"""The cost of assuming that punctuation is missing before a token."""

import math
from collections.abc import Sequence
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import is_plain_noun
from keepsong.engine.lyrics.writing.parsing.tagging.costs import SMOOTHING
from keepsong.engine.lyrics.writing.parsing.tagging.tagger import Prediction
from keepsong.engine.lyrics.writing.parsing.tokens import PROHIBITIVE_COST, Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS

BOUNDARY_WEIGHT = 1.4
# The tagger is trained on passages that mostly lack punctuation. These correct for that.
PUNCTUATED_SENTENCE_COST = 2.5
SHORT_SENTENCE_COST = 1.3
LONG_SENTENCE_COST = 0.3
MIN_LONG_SENTENCE_LENGTH = 18
ONE_PHRASE_COST = 3.0
COMMA_SPLICE_SHARE = 0.3  # The share of predicted commas that can start a clause.
MIN_COMMA_PROBABILITY = 0.5
ADVERBIAL_DETERMINERS = frozenset("all each every most that this".split())  # "Tea every day"


class BoundaryCosts(NamedTuple):
    """A cost for each kind of phrase after the boundary, negative where the boundary is likely."""

    clause: float
    fragment: float
    list_item: float


def list_boundary_costs(
    tokens: Sequence[Token], predictions: Sequence[Prediction]
) -> list[BoundaryCosts]:
    keys = [token.key for token in tokens]
    has_commas = "," in keys
    sentence_cost = PUNCTUATED_SENTENCE_COST if has_commas else get_length_cost(len(keys))
    return [
        get_boundary_costs(previous_key, key, prediction, sentence_cost, has_commas)
        for previous_key, key, prediction in zip(["", *keys], keys, predictions, strict=False)
    ]


def get_length_cost(token_count: int) -> float:
    return LONG_SENTENCE_COST if token_count >= MIN_LONG_SENTENCE_LENGTH else SHORT_SENTENCE_COST


def get_boundary_costs(
    previous_key: str, key: str, prediction: Prediction, sentence_cost: float, has_commas: bool
) -> BoundaryCosts:
    _, comma_probability, stop_probability = prediction.boundaries
    prior_cost = sentence_cost + ONE_PHRASE_COST * may_be_one_phrase(previous_key, key)
    stop_cost = prior_cost + convert_to_cost(
        stop_probability + COMMA_SPLICE_SHARE * comma_probability
    )
    pause_cost = prior_cost + convert_to_cost(prediction.pause_probability)
    is_likely = prediction.pause_probability >= MIN_COMMA_PROBABILITY
    allows_comma = is_likely and not has_commas and can_take_comma(previous_key, key)
    return BoundaryCosts(
        stop_cost, pause_cost, pause_cost if allows_comma else 2 * PROHIBITIVE_COST
    )


def can_take_comma(previous_key: str, key: str) -> bool:
    """Return False where a comma would often break a correct phrase."""
    is_bound = previous_key in ("best", "later", "that", "this") or key in ADVERBIAL_DETERMINERS
    return not (is_bound or may_be_one_phrase(previous_key, key))


def may_be_one_phrase(first_key: str, second_key: str) -> bool:
    """Return True for "wind chimes" and "her dresses", which the tagger often divides."""
    is_singular_noun = is_plain_noun(first_key) and not first_key.endswith("s")
    is_modifier = first_key == "her" or first_key in CONTENT_WORDS["plural_modifiers"]
    return (is_singular_noun or is_modifier) and is_plain_noun(second_key)


def convert_to_cost(probability: float) -> float:
    return -BOUNDARY_WEIGHT * math.log((probability + SMOOTHING) / (1 - probability + SMOOTHING))
