"""Reading costs that depend on the adjacent words."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.her_costs import find_her_costs
from keepsong.engine.lyrics.writing.parsing.morphology import (
    find_lemmas,
    is_mostly_adjective,
    is_plain_noun,
    list_lemmas,
)
from keepsong.engine.lyrics.writing.parsing.tokens import (
    PROHIBITIVE_COST,
    SLIGHT_COST,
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
USUAL_VOCATIVES = frozenset("babe bro darling kiddo mate sis son sweetheart".split())
KIN_MODIFIERS = frozenset(
    "baby class flat foster god house room school soul step team uni work".split()
)
ITS_PREDICATE_STARTS = FUNCTION_WORDS - WORD_CLASSES["ADVERB 1.5"] | {"time"}
GENERAL_SUBJECTS = frozenset("family friendship happiness home hope kindness life love".split())
SINGULAR_SUBJECTS = frozenset({"he", "nobody", "she"})
VERB_FOLLOWERS = frozenset("to on for about".split())
OBJECT_STARTS = WORD_CLASSES["OBJECT"] - {"you"} | set("his my our their a an everyone".split())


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
    if key in FUNCTION_WORDS:
        return find_function_word_costs(previous_key, key, next_key)
    return find_content_word_costs(previous_key, key, next_key)


def find_function_word_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    is_before_boundary = previous_key not in FUNCTION_WORDS and next_key in CLAUSE_BOUNDARIES
    if key == "'s" and (next_key in ("been", "got", "had") or is_before_boundary):
        return {"BE.s": PROHIBITIVE_COST}
    if key == "'s" and previous_key not in FUNCTION_WORDS:  # "Ana's wedding day"
        return {"BE.s": STRONG_COST, "HAVE.s": STRONG_COST}
    if key == "his" and next_key not in FUNCTION_WORDS:
        return {"PRONOUN.s": PROHIBITIVE_COST}
    if key in ("he", "she") and (next_key == "better" or "VERB" in find_lemmas(next_key)):
        return {} if next_key.endswith("ing") else {"SUBJECT_BE": PROHIBITIVE_COST}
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
    if key in ("in", "on", "over") and next_key == "when":  # "Took her in when"
        return {"PREPOSITION": STRONG_COST}
    if key == "were" and previous_key == "," and next_key.endswith("ing"):
        return {"BE.past": PROHIBITIVE_COST}
    return {}


def find_content_word_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    if previous_key in SINGULAR_SUBJECTS and key.endswith("s") and "VERB" in find_lemmas(key):
        return {"NOUN.p": PROHIBITIVE_COST}  # "Nobody parks like him"
    if is_noun_compound(previous_key, key):
        return {"NOUN.s": -STRONG_COST, "NOUN.p": -STRONG_COST}
    if next_key in WORD_CLASSES["REFLEXIVE"] and list_lemmas(key) & CONTENT_WORDS["creation_verbs"]:
        return dict.fromkeys(("INTRANSITIVE.past", "INTRANSITIVE.s"), PROHIBITIVE_COST)
    if key in USUAL_VOCATIVES and next_key == "," and is_likely_head(previous_key):
        return {"NOUN.s": 2 * STRONG_COST, "MASS": 2 * STRONG_COST}  # "The sky is the limit son"
    if key in CONTENT_WORDS["body_parts"] and next_key in ("like", "of", "full", "in"):
        return {
            "INTRANSITIVE.s": PROHIBITIVE_COST,
            "VERB.s": PROHIBITIVE_COST,
        }  # "Hands like shovels"
    if previous_key == "," and next_key == "better" and key not in CONTENT_WORDS["mostly_verbs"]:
        return dict.fromkeys(("VERB.p", "TRANSITIVE.p", "INTRANSITIVE.p"), PROHIBITIVE_COST)
    if is_lone_adjective(previous_key, key, next_key):  # "Funny, kind"
        return {"NOUN.s": PROHIBITIVE_COST, "MASS": PROHIBITIVE_COST, "INTRANSITIVE.p": STRONG_COST}
    is_list_item = {previous_key, next_key} <= {",", "and"} and key in CONTENT_WORDS["mass_nouns"]
    if is_list_item or previous_key == next_key == ",":  # "Rest and sleep"
        return {"INTRANSITIVE.p": STRONG_COST, "INTRANSITIVE.s": SLIGHT_COST}
    if next_key in (",", "and"):  # "Hugs and kisses"
        follows_singular = is_likely_head(previous_key) and not previous_key.endswith("s")
        return {"INTRANSITIVE.s": SLIGHT_COST, "INTRANSITIVE.p": SLIGHT_COST * follows_singular}
    has_object = previous_key in (",", "and") and next_key in OBJECT_STARTS  # "And irons it"
    if has_object and next_key in WORD_CLASSES["OBJECT"] - {"her"}:
        return {"NOUN.p": PROHIBITIVE_COST}
    if has_object or f"{key} {next_key}" in CONTENT_WORDS["verb_collocations"]:
        return {"NOUN.p": STRONG_COST}
    if (
        previous_key == "and"
        and key.endswith("s")
        and key[:-1] in CONTENT_WORDS["transitive_verbs"]
    ):
        return dict.fromkeys(("NOUN.s", "NOUN.p", "MASS"), PROHIBITIVE_COST)  # "And means half"
    if previous_key == "," and key[:-1] in CONTENT_WORDS["family_titles"]:  # "Mums face"
        return {"NOUN.p": STRONG_COST}
    if key.endswith("ing") and previous_key not in FUNCTION_WORDS and next_key in VERB_FOLLOWERS:
        return {"NOUN.s": STRONG_COST, "MASS": STRONG_COST}  # "On fire trying to"
    if (
        previous_key == ","
        and key in ("loved", "hated", "adored")
        and next_key not in FUNCTION_WORDS
    ):
        return {"ADJECTIVE": PROHIBITIVE_COST, "VERB.en": PROHIBITIVE_COST}  # "Shy, loved cheese"
    return {}


def is_lone_adjective(previous_key: str, key: str, next_key: str) -> bool:
    is_alone = previous_key == "," and next_key in (",", "but")
    return is_alone and is_mostly_adjective(key) and key not in CONTENT_WORDS["mass_nouns"]


def is_noun_compound(first_key: str, second_key: str) -> bool:
    """Return True for "bus stops" and "morning walks"."""
    is_pastime = (
        first_key in CONTENT_WORDS["time_nouns"] and second_key in CONTENT_WORDS["pastimes"]
    )
    return (
        is_pastime
        or f"{first_key} {second_key.removesuffix('s')}" in CONTENT_WORDS["noun_compounds"]
    )


def is_likely_head(word: str) -> bool:
    return is_plain_noun(word) and "ADJ" not in find_lemmas(word) and word not in KIN_MODIFIERS


def add_costs(token: Token, costs: dict[str, float]) -> Token:
    if not costs:
        return token
    readings = (item.add_cost(costs.get(item.category, 0)) for item in token.readings)
    return Token(token.text, tuple(readings))
