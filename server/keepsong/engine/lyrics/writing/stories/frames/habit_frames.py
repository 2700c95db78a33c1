"""Frames for a gerund that answers the trait prompt."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import is_mostly_adjective
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.frames.context import mentions_recipient
from keepsong.engine.lyrics.writing.stories.tree_queries import list_outer_terms
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS, list_terms

PRESENCE_PATTERN = re.compile(
    r"((always|just) )?(existing|being (an?|here|kind|my|so|such|the|there|you|yourself))\b"
)


def choose_habit_frame(gerund: Node) -> str:
    if mentions_recipient(gerund):
        return "appreciation"  # "Watching her dance"
    is_kindness = (
        "me" in gerund.keys and list_terms(gerund.keys[:1]) & FRAGMENT_WORDS["favor_verbs"]
    )
    if is_kindness or PRESENCE_PATTERN.match(gerund.text):
        return "gratitude"
    verbs = list_head_verbs(gerund)
    if gerund.leaves[0] is not verbs[0] and gerund.leaves[0].label != "PREVERB":
        return "admired_feature"  # "Parallel parking"
    is_state = list_outer_terms(gerund) & {"being", "together", "each other"}
    return "toast" if is_state or may_be_modifier(gerund) else "admired_habit"


def may_be_modifier(gerund: Node) -> bool:
    """Return True for "caring nature" and "wedding cake"."""
    is_adjective = is_mostly_adjective(gerund.keys[0])
    return any(
        leaf.find_role("Undetermined") or (is_adjective and leaf.key not in FUNCTION_WORDS)
        for leaf in gerund.leaves[1:2]
    )
