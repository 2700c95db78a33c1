"""Insertion of the apostrophe that a typed possessive lacks."""

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, can_describe_person

SCHOOL_PERIODS = frozenset({"semester", "term", "year"})  # "Roommates freshman year"


def repair_possessive(noun: Node) -> None:
    """Turn "my sisters wedding" into "my sister's wedding"."""
    phrase = noun.find_ancestor("Noun", "Undetermined") or noun
    if is_owner(noun, phrase):
        is_plural = is_plural_owner(noun, phrase)
        noun.replacement = f"{noun.word}'" if is_plural else f"{noun.word[:-1]}'s"


def is_owner(noun: Node, phrase: Node) -> bool:
    is_duration = phrase.keys[0] == "a" and noun.key[:-1] in CONTENT_WORDS["time_nouns"]
    can_own = noun.key.endswith("s") and (is_duration or can_describe_person(noun.word))
    is_apposition = f"us {noun.key}" in noun.find_root().text  # "Taught us grandkids poker"
    has_possession = phrase.keys[-1] not in FUNCTION_WORDS  # Not "keeps her friends close".
    is_dated = phrase.leaves[0] is noun and phrase.keys[-1] in SCHOOL_PERIODS
    return can_own and has_possession and not (is_apposition or is_dated)


def is_plural_owner(noun: Node, phrase: Node) -> bool:
    is_one = phrase.keys[0] == "a" and noun.key not in ("boys", "girls", "kids")
    is_singular = is_one or phrase.keys[0] in ("every", "each")
    return (noun.key in PEOPLE["usually_plural"] and not is_singular) or is_quantified(phrase)


def is_quantified(phrase: Node) -> bool:
    outer_phrase = phrase.find_ancestor("Noun") or phrase
    return outer_phrase.keys[0] in ("all", "any", "both")
