"""The possible lexical categories of a word, each with a cost."""

import re
from collections.abc import Iterator
from functools import lru_cache

from keepsong.engine.lyrics.writing.parsing.morphology import CACHE_SIZE
from keepsong.engine.lyrics.writing.parsing.open_classes import (
    COMMON_COST,
    RARE_COST,
    get_verb_cost,
    list_name_readings,
    list_open_class_readings,
)
from keepsong.engine.lyrics.writing.parsing.tokens import Reading, Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    HOMOGRAPHS,
    PROPER_NOUNS,
    WORD_CLASSES,
)

NUMBER_PATTERN = re.compile(r"[$£€]?\d[\d,.:/& -]*%?")
ORDINAL_PATTERN = re.compile(r"\d+(st|nd|rd|th)")
WORD_CATEGORIES = {
    "pastimes": "PASTIME",
    "interjections": "INTERJECTION",
    "units": "UNIT",
    "affections": "AFFECTION",
    "endearments": "ENDEARMENT",
    "sort_nouns": "SORT",
    "verb_prefixes": "VERB_PREFIX",
    "feelings": "FEELING",
    "compound_starts": "COMPOUND_START",
}


@lru_cache(CACHE_SIZE)
def create_token(word: str) -> Token:
    return Token(word, tuple(list_readings(word)))


def list_readings(word: str) -> Iterator[Reading]:
    key = word.lower()
    is_time_noun = {key, key.removesuffix("s")} & CONTENT_WORDS["time_nouns"]
    if is_time_noun or word in PROPER_NOUNS["calendar"]:
        yield Reading("TIME")
    if word.startswith('"'):
        yield Reading("QUOTE")
    elif any(character.isdigit() for character in word):
        yield from list_numeral_readings(key)
    elif "-" in key and set(key.split("-")) <= WORD_CLASSES["NUMBER"] | {"one"}:
        yield Reading("NUMBER")
    elif word != key and word != "I":
        yield from list_name_readings(word, 0.0)
        # Phones capitalize ordinary words by accident, as in "she Loves tea".
        yield from (item.add_cost(RARE_COST) for item in list_common_readings(key))
    else:
        yield from list_common_readings(key)
    yield from list_homograph_readings(word)


def list_homograph_readings(word: str) -> Iterator[Reading]:
    for alternative in filter(None, HOMOGRAPHS.get(word, "").split(",")):
        respelling, category, cost = alternative.split()
        yield Reading(category, float(cost), respelling)


def list_numeral_readings(word: str) -> list[Reading]:
    if NUMBER_PATTERN.fullmatch(word):
        return [Reading("NUMBER")]
    if ORDINAL_PATTERN.fullmatch(word):
        return [Reading("ADJECTIVE"), Reading("NOUN.s", COMMON_COST), Reading("NUMBER", RARE_COST)]
    return [Reading("NOUN.s"), Reading("MASS")]


def list_common_readings(word: str) -> Iterator[Reading]:
    yield Reading(f"'{word}'")
    yield from (
        Reading(category)
        for name, category in WORD_CATEGORIES.items()
        if word in CONTENT_WORDS[name]
    )
    for class_name, members in WORD_CLASSES.items():
        if word in members:
            category, _, cost = class_name.partition(" ")
            yield Reading(category, float(cost or 0))
    if word not in FUNCTION_WORDS or word in CONTENT_WORDS["open_function_words"]:
        yield from list_open_class_readings(word)


def is_mostly_noun(lemma: str) -> bool:
    return get_verb_cost(lemma, lemma) == RARE_COST
