"""Reading costs that tell the "her" that becomes "you" from the one that becomes "your"."""

from keepsong.engine.lyrics.writing.parsing.morphology import is_plain_noun, list_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import PROHIBITIVE_COST, SLIGHT_COST, STRONG_COST
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    PROPER_SPELLINGS,
    WORD_CLASSES,
)

ORDINALS = frozenset("first second third fourth fifth last next".split())
# After "last" or "next", these tell when: "I saw her last week".
RELATIVE_TIMES = frozenset(
    "autumn fall month morning night spring summer time week weekend winter year".split()
)
OBJECT_STARTS = frozenset("a an her his it me my out the them up".split())
REACTIONS = frozenset("blush cry giggle jump laugh scream smile".split())
PERCEPTION_VERBS = frozenset({"hear", "see", "watch"})


def find_her_costs(previous_key: str, next_key: str, later_key: str) -> dict[str, float]:
    """Return the extra cost of each unlikely category, given one word before and two after."""
    verbs = list_lemmas(previous_key)
    is_compound = f"{next_key} {later_key}" in CONTENT_WORDS["gerund_compounds"]
    is_effort = "give" in verbs and next_key == "all" and later_key in (",", "for", "in", "to")
    is_owned = next_key == "own" or (next_key == "calling" and "find" in verbs)
    if is_owned or is_compound or is_effort or is_ranked_noun(next_key, later_key):
        return {"OBJECT": PROHIBITIVE_COST}
    if previous_key in WORD_CLASSES["PREPOSITION"] and is_plain_noun(next_key):
        return {"OBJECT": PROHIBITIVE_COST}  # "At her table"
    if previous_key in ("during", "in", "on") and next_key in ORDINALS:
        return {"OBJECT": PROHIBITIVE_COST}  # "In her last week"
    if next_key in CONTENT_WORDS["usual_possessions"] and later_key not in OBJECT_STARTS:
        return {"OBJECT": 2 * STRONG_COST}
    if previous_key == "and" and is_plain_noun(next_key):
        return {"OBJECT": STRONG_COST}  # "Her cooking and her gossip"
    is_idiom = any(f"{verb} {next_key}" in CONTENT_WORDS["object_idioms"] for verb in verbs)
    if is_idiom or (verbs & CONTENT_WORDS["contact_verbs"] and next_key.endswith("ing")):
        return {"POSSESSIVE": 2 * STRONG_COST}  # "I kept her company", "I called her crying"
    if verbs & CONTENT_WORDS["object_gerund_verbs"] and starts_action(next_key, later_key):
        return {"POSSESSIVE": 2 * STRONG_COST}
    is_honor = verbs & {"name", "vote"} and next_key in CONTENT_WORDS["honors"]
    if is_honor or ("make" in verbs and next_key in REACTIONS):
        return {"POSSESSIVE": PROHIBITIVE_COST}
    if verbs & PERCEPTION_VERBS and next_key in CONTENT_WORDS["intransitive_verbs"]:
        return {"POSSESSIVE": SLIGHT_COST}  # "I watched her dance"
    return {}


def starts_action(first_key: str, second_key: str) -> bool:
    """Return True for "playing doctor", but not for "wedding day" or a final "cooking"."""
    is_common_verb = list_lemmas(first_key) & CONTENT_WORDS["mostly_verbs"]
    return first_key.endswith("ing") and bool(is_common_verb) and second_key not in (",", "and")


def is_ranked_noun(first_key: str, second_key: str) -> bool:
    """Return True for "last birthday" and "third language", but not for "last week"."""
    is_time = second_key in RELATIVE_TIMES or second_key in PROPER_SPELLINGS
    is_date = first_key in ("last", "next") and is_time
    return first_key in ORDINALS and is_plain_noun(second_key) and not is_date
