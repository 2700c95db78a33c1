"""Frames for a gerund that answers the memory prompt, which depend on who acted."""

from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.memory_subjects import (
    VISIT_TERMS,
    has_joint_marker,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import (
    has_verb,
    list_outer_terms,
    list_sung_terms,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    JOINT_WORDS,
    SINGER_OBJECTS,
    list_terms,
)
from keepsong.engine.options import Occasion

CARE_OBJECTS = frozenset({"my back", "my hair", "my hand"})
BENEFICIARY_TERMS = frozenset({"to me", "to us", "for me", "for us", "with me"})
# With these, the recipient is not the only agent.
COMPANION_TERMS = JOINT_WORDS | {"you"}


def choose_recalled_act_frame(gerund: Node, context: FrameContext) -> str:
    """Return "none" for an unknown agent, because "I remember knitting" is the singer's act."""
    if has_singer_object(gerund) or has_recipient_agent(gerund, context):
        return "recalled_act"
    return "recollection" if has_singer_agent(gerund, context) else "none"


def has_singer_object(gerund: Node) -> bool:
    verb, *object_keys = gerund.keys[:3]
    is_care = verb in CUES["care_gerunds"] and " ".join(object_keys) in CARE_OBJECTS
    is_for_singer = list_outer_terms(gerund) & BENEFICIARY_TERMS
    return bool(is_care or is_for_singer) or not SINGER_OBJECTS.isdisjoint(object_keys)


def has_recipient_agent(gerund: Node, context: FrameContext) -> bool:
    """Return True for "riding on my shoulders", and for a graduate's "doing essays at 5am"."""
    terms = list_outer_terms(gerund)
    if terms & COMPANION_TERMS:
        return False
    possessions = list_terms(noun for owner, noun in pairwise(gerund.keys[2:]) if owner == "my")
    if possessions & FRAGMENT_WORDS["body_parts"] and "your" not in terms:
        return True
    if context.occasion is Occasion.GRADUATION:
        is_effort = gerund.keys[0] in CUES["effort_gerunds"] or "the stage" in terms
        may_be_singers = terms & {"my", "at your"} or has_verb(gerund, CUES["observer_verbs"])
        return is_effort and not may_be_singers
    return gerund.keys[0] == "learning" and context.is_for_child


def has_singer_agent(gerund: Node, context: FrameContext) -> bool:
    """Return True for "meeting her", "baking at her house" and "getting lost in Lisbon"."""
    terms = list_outer_terms(gerund)
    if "me" in terms or {", with", "on your"} <= terms:  # "Baking, with flour on her sleeve"
        return False
    if terms & COMPANION_TERMS or "we" in list_sung_terms(gerund):
        return True
    if context.is_for_pet or context.occasion is Occasion.GRADUATION or has_owned_object(gerund):
        return False
    is_shared = terms & VISIT_TERMS or has_joint_marker(terms)
    return bool(is_shared) or has_verb(gerund, FRAGMENT_WORDS["pastime_verbs"])


def has_owned_object(gerund: Node) -> bool:
    owners = (leaf for leaf in gerund.leaves if leaf.text in ("my", "your"))
    return any(not owner.find_ancestor("Prepositional") for owner in owners)
