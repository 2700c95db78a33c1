"""Reading costs for the nouns, verbs and adjectives whose neighbors show their category."""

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
)
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    WORD_CLASSES,
)

USUAL_VOCATIVES = frozenset(
    "babe bestie bro bruv bud buddy darling dude kiddo mate mija mijo sis son sweetheart".split()
)
KIN_MODIFIERS = frozenset(
    "army baby class college flat foster god golf gym house room school soul step study team"
    " travel uni work".split()
)
USUAL_VERBS = CONTENT_WORDS["mostly_verbs"] | CONTENT_WORDS["noun_or_verb"]
SINGULAR_SUBJECTS = frozenset({"he", "nobody", "she"})
VERB_FOLLOWERS = frozenset("to on for about".split())
ACTION_FOLLOWERS = WORD_CLASSES["SUBORDINATOR"] | WORD_CLASSES["PARTICLE"] | {"about", "like"}
OBJECT_STARTS = WORD_CLASSES["OBJECT"] - {"you"} | set("his my our their a an everyone".split())


def find_content_word_costs(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    if key in USUAL_VOCATIVES and next_key == "," and is_likely_head(previous_key):
        return {"NOUN.s": 2 * STRONG_COST, "MASS": 2 * STRONG_COST}  # "The sky is the limit son"
    if key in CONTENT_WORDS["verb_prefixes"] and next_key in ("'s", "has", "is", "was"):
        return {"VERB_PREFIX": PROHIBITIVE_COST}  # "Sky's the limit"
    if previous_key == "but" and key in CONTENT_WORDS["pastimes"]:  # "Hates it but talks to it"
        return {"PASTIME": PROHIBITIVE_COST, "NOUN.p": STRONG_COST}
    if is_lone_adjective(previous_key, key, next_key):  # "Funny, kind"
        return {"NOUN.s": PROHIBITIVE_COST, "MASS": PROHIBITIVE_COST, "INTRANSITIVE.p": STRONG_COST}
    if previous_key in SINGULAR_SUBJECTS and key.endswith("s") and "VERB" in find_lemmas(key):
        return {"NOUN.p": PROHIBITIVE_COST}  # "Nobody parks like him"
    is_attributive = previous_key == "," and key in CONTENT_WORDS["attributive_participles"]
    if is_attributive and next_key not in FUNCTION_WORDS:
        return dict.fromkeys(("TRANSITIVE.past", "DITRANSITIVE.past"), PROHIBITIVE_COST)
    if previous_key == "never" and key.endswith("ed") and next_key in OBJECT_STARTS:
        return {"ADJECTIVE": PROHIBITIVE_COST}  # "Never missed a game"
    if key == "got" and next_key.endswith("ed"):  # "The night we got locked out"
        return dict.fromkeys(("TRANSITIVE.past", "INTRANSITIVE.past"), 2 * STRONG_COST)
    return favor_noun(previous_key, key, next_key) or disfavor_noun(previous_key, key, next_key)


def favor_noun(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    """Return the costs for a context in which key is likely a noun, or else none."""
    if is_noun_compound(previous_key, key):
        return {"NOUN.s": -STRONG_COST, "NOUN.p": -STRONG_COST, "INTRANSITIVE.s": SLIGHT_COST}
    if key in CONTENT_WORDS["body_parts"] and next_key in ("like", "of", "full", "in"):
        return dict.fromkeys(("INTRANSITIVE.s", "VERB.s"), PROHIBITIVE_COST)  # "Hands like shovels"
    if previous_key == "," and next_key in ("every", "each") and not list_lemmas(key) & USUAL_VERBS:
        return dict.fromkeys(("INTRANSITIVE.s", "TRANSITIVE.s"), PROHIBITIVE_COST)
    if previous_key == "," and next_key == "better" and key not in CONTENT_WORDS["mostly_verbs"]:
        return dict.fromkeys(("VERB.p", "TRANSITIVE.p", "INTRANSITIVE.p"), PROHIBITIVE_COST)
    is_list_item = {previous_key, next_key} <= {",", "and"}
    if is_list_item and key in CONTENT_WORDS["pastimes"]:
        return {"NOUN.p": -SLIGHT_COST, "INTRANSITIVE.s": SLIGHT_COST}  # "Snacks, drinks and"
    if (is_list_item and key in CONTENT_WORDS["mass_nouns"]) or previous_key == next_key == ",":
        return {"INTRANSITIVE.p": STRONG_COST, "INTRANSITIVE.s": SLIGHT_COST}  # "Rest and sleep"
    if next_key in (",", "and"):  # "Hugs and kisses"
        follows_singular = is_likely_head(previous_key) and not previous_key.endswith("s")
        return {"INTRANSITIVE.s": SLIGHT_COST, "INTRANSITIVE.p": SLIGHT_COST * follows_singular}
    return {}


def disfavor_noun(previous_key: str, key: str, next_key: str) -> dict[str, float]:
    """Return the costs for a context in which key likely governs what follows, or else none."""
    if next_key in WORD_CLASSES["REFLEXIVE"] and list_lemmas(key) & CONTENT_WORDS["creation_verbs"]:
        return dict.fromkeys(("INTRANSITIVE.past", "INTRANSITIVE.s"), PROHIBITIVE_COST)
    has_object = previous_key in (",", "and") and next_key in OBJECT_STARTS  # "And irons it"
    if has_object and next_key in WORD_CLASSES["OBJECT"] - {"her"}:
        return {"NOUN.p": PROHIBITIVE_COST}
    if has_object or f"{key} {next_key}" in CONTENT_WORDS["verb_collocations"]:
        return {"NOUN.p": STRONG_COST}
    if previous_key in CONTENT_WORDS["verb_prefixes"] and next_key in OBJECT_STARTS:
        return {"NOUN.p": 2 * STRONG_COST}  # "Color codes her notes"
    is_usual_verb = list_lemmas(key) & USUAL_VERBS and key not in CONTENT_WORDS["pastimes"]
    if previous_key == "and" and is_usual_verb and next_key in ACTION_FOLLOWERS:
        return {"NOUN.p": STRONG_COST}  # "And moans about it"
    is_transitive = key.endswith("s") and key[:-1] in CONTENT_WORDS["transitive_verbs"]
    if previous_key == "and" and is_transitive:
        return dict.fromkeys(("NOUN.s", "NOUN.p", "MASS"), PROHIBITIVE_COST)  # "And means half"
    if key in ("aunties", "aunts", "uncles") and previous_key == ",":  # "Uncles arguing"
        return {"OWNER": STRONG_COST}
    if previous_key == "," and key[:-1] in CONTENT_WORDS["family_titles"]:  # "Mums face"
        return {"NOUN.p": 2 * STRONG_COST}
    is_title = key.endswith("s") and key[:-1] in CONTENT_WORDS["family_titles"]
    if is_title and previous_key in ("my", "our") and next_key not in FUNCTION_WORDS:
        return dict.fromkeys(("NAME", "NOUN.s", "MASS"), STRONG_COST)  # "My nans bungalow"
    if key.endswith("ing") and previous_key not in FUNCTION_WORDS and next_key in VERB_FOLLOWERS:
        return {"NOUN.s": STRONG_COST, "MASS": STRONG_COST}  # "On fire trying to"
    is_attitude = key in ("loved", "hated", "adored")
    if previous_key == "," and is_attitude and next_key not in FUNCTION_WORDS:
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
