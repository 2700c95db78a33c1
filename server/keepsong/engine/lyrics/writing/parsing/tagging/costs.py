"""Conversion of the tagger's part-of-speech probabilities to reading costs."""

import math
from functools import lru_cache

from keepsong.engine.lyrics.writing.parsing.morphology import CACHE_SIZE
from keepsong.engine.lyrics.writing.parsing.tagging.labels import Tag
from keepsong.engine.lyrics.writing.parsing.tagging.tagger import Prediction
from keepsong.engine.lyrics.writing.parsing.tokens import Reading, Token

TAG_WEIGHT = 0.45
# Added to each probability. It bounds the cost of a wrong prediction, so the grammar can overrule.
SMOOTHING = 0.015
CATEGORY_TAGS = {
    **dict.fromkeys("NOUN MASS NAME RECIPIENT TIME".split(), (Tag.NOUN,)),
    **dict.fromkeys("MANNER PREVERB DEGREE FOCUS".split(), (Tag.ADVERB,)),
    **dict.fromkeys(("ADVERB", "PARTICLE"), (Tag.ADVERB, Tag.PARTICLE)),
    **dict.fromkeys(("DETERMINER", "PREDETERMINER"), (Tag.DETERMINER, Tag.ADJECTIVE, Tag.NUMBER)),
    # The context costs decide "her" and "'s" more reliably than the tagger does.
    **dict.fromkeys(("OBJECT", "POSSESSIVE"), (Tag.OBJECT, Tag.POSSESSIVE)),
    **dict.fromkeys(("BE", "HAVE"), (Tag.BE, Tag.HAVE)),
    **{name: (Tag[name],) for name in ("SUBJECT", "GENITIVE", "DO")},
    "ADJECTIVE": (Tag.ADJECTIVE, Tag.VERB_EN),
    "PREPOSITION": (Tag.PREPOSITION,),
    "RELATIVE": (Tag.WH, Tag.SUBORDINATOR),
    "SUBORDINATOR": (Tag.SUBORDINATOR,),
    "PRONOUN": (Tag.PRONOUN, Tag.OBJECT, Tag.NOUN, Tag.NUMBER, Tag.ADJECTIVE),
    "'to'": (Tag.TO,),
}
VERB_TAGS = {
    "s": (Tag.VERB_S,),
    "p": (Tag.VERB_P,),
    "past": (Tag.VERB_PAST,),
    "ing": (Tag.VERB_ING,),
    "en": (Tag.VERB_EN, Tag.ADJECTIVE),
}


def add_tag_costs(token: Token, prediction: Prediction) -> Token:
    """Raise the cost of each reading by how much less likely it is than token's likeliest."""
    reading_tags = list(map(list_tags, token.readings))
    costs = {
        tags: -TAG_WEIGHT * math.log(sum(prediction.tags[tag] for tag in tags) + SMOOTHING)
        for tags in set(reading_tags) - {()}
    }
    if len(costs) < 2:
        return token
    min_cost = min(costs.values())
    readings = (
        reading.add_cost(costs.get(tags, min_cost) - min_cost)
        for reading, tags in zip(token.readings, reading_tags, strict=True)
    )
    return Token(token.text, tuple(readings))


@lru_cache(CACHE_SIZE)
def list_tags(reading: Reading) -> tuple[Tag, ...]:
    """Return the tags that agree with reading, or none if the tagger cannot judge it."""
    label, _, form = reading.category.partition(".")
    return () if reading.respelling else CATEGORY_TAGS.get(label) or VERB_TAGS.get(form, ())
