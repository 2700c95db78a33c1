"""Reading costs that depend on the adjacent words."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.content_word_costs import find_content_word_costs
from keepsong.engine.lyrics.writing.parsing.her_costs import RELATIVE_TIMES, find_her_costs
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
    WORD_CLASSES,
)

CLAUSE_STARTS = frozenset("i you he she we they my your his her our their the".split())
CLAUSE_BOUNDARIES = WORD_CLASSES["SUBORDINATOR"] | WORD_CLASSES["CONJUNCTION"] | {","}
ITS_PREDICATE_STARTS = FUNCTION_WORDS - WORD_CLASSES["ADVERB 1.5"] | {"time"}
HOME_MODIFIERS = frozenset("care childhood dream forever foster nursing retirement".split())
LOCATING_VERBS = frozenset("be been being go going sat stayed stood went".split())
ING_NOUNS = frozenset("evening king ring spring string swing wedding".split())
VERB_STARTS = CONTENT_WORDS["verb_prefixes"] | {"better"}
GENERAL_SUBJECTS = frozenset("family friendship happiness home hope kindness life love".split())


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


def find_function_word_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    follows_content_word = previous_key not in FUNCTION_WORDS
    is_before_boundary = follows_content_word and next_key in CLAUSE_BOUNDARIES
    if key == "'s" and (next_key in ("been", "got", "had") or is_before_boundary):
        return {"BE.s": PROHIBITIVE_COST}
    if key == "'s" and follows_content_word:  # "Ana's wedding day"
        return {"BE.s": STRONG_COST, "HAVE.s": STRONG_COST}
    if key == "it" and previous_key in ("and", "but"):
        return {"OBJECT": PROHIBITIVE_COST}
    if key in ("last", "next") and next_key in RELATIVE_TIMES and follows_content_word:
        return dict.fromkeys(("ADJECTIVE", "NOUN.s"), 2 * STRONG_COST)  # "The water last summer"
    if key == "his" and next_key not in FUNCTION_WORDS:
        return {"PRONOUN.s": PROHIBITIVE_COST}
    may_start_verb = next_key in VERB_STARTS or "VERB" in find_lemmas(next_key)
    if key in ("he", "she") and may_start_verb:
        return {} if next_key.endswith("ing") else {"SUBJECT_BE": PROHIBITIVE_COST}
    if key == "there" and (next_key in FUNCTION_WORDS or previous_key in LOCATING_VERBS):
        return {"POSSESSIVE": PROHIBITIVE_COST}  # "Get there first"
    if key == "too" and next_key in WORD_CLASSES["ADVERB"] | WORD_CLASSES["ADVERB 1.5"]:
        return {"PREPOSITION": PROHIBITIVE_COST}  # "Too soon" is not a misspelled "to soon".
    if key == "its" and (next_key in ITS_PREDICATE_STARTS or next_key.isdigit()):  # "Its so loud"
        return {"POSSESSIVE": PROHIBITIVE_COST}
    if key == "that" and previous_key == "," and next_key in GENERAL_SUBJECTS:  # "That love wins"
        return {"DETERMINER.s": STRONG_COST}
    if key == "that" and previous_key in (",", "and") and next_key in CLAUSE_STARTS:
        return {"PRONOUN.s": PROHIBITIVE_COST}
    if key in ("off", "up", "down") and previous_key.endswith("ing") and next_key == "the":
        return {"PARTICLE": STRONG_COST}  # "Fishing off the pier"
    if key in WORD_CLASSES["REFLEXIVE"] and next_key in CLAUSE_BOUNDARIES:
        is_emphatic = list_lemmas(previous_key) & CONTENT_WORDS["creation_verbs"]
        return {"OBJECT": PROHIBITIVE_COST} if is_emphatic else {}
    if key in WORD_CLASSES["PREPOSITION"] and next_key in ("i", "he", "she", "we", "they"):
        return {"PREPOSITION": STRONG_COST}  # "Before I do"
    if key in ("before", "until", "till") and next_key in ("everyone", "everybody", "everything"):
        return {"PREPOSITION": 2 * STRONG_COST}  # "The summer before everyone left"
    if key == "about" and next_key in CLAUSE_BOUNDARIES:  # "The class she talks about because"
        return {"FOCUS": PROHIBITIVE_COST, "PARTICLE": STRONG_COST}
    if key in ("in", "on", "over") and next_key == "when":  # "Took her in when"
        return {"PREPOSITION": STRONG_COST}
    if key == "were" and previous_key == "," and next_key.endswith("ing"):
        return {"BE.past": PROHIBITIVE_COST}
    return {}


def add_costs(token: Token, costs: dict[str, float]) -> Token:
    if not costs:
        return token
    readings = (item.add_cost(costs.get(item.category, 0)) for item in token.readings)
    return Token(token.text, tuple(readings))
