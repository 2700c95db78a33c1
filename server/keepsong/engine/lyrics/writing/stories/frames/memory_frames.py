"""Frames for a noun phrase or a gerund that answers the memory prompt."""

from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.frames.context import (
    JOINT_WORDS,
    FrameContext,
    list_outer_terms,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    PEOPLE,
    list_terms,
)
from keepsong.engine.options import Occasion

WEDDING_ROLES = tuple(
    f"{role} at my " for role in ("best man", "bridesmaid", "maid of honor", "maid of honour")
)
CARE_OBJECTS = frozenset({"my back", "my hair", "my hand"})
# Before "friends", these words show that the friends are not the couple.
OTHERS_MARKERS = frozenset("her his mutual my our some the their two".split())


def choose_memory_frame(segment: Node, context: FrameContext) -> str:
    if not context.starts_story or segment.keys[0] == "not":
        return "none"
    if context.tells_beginning:
        return choose_beginning_frame(segment, context)
    if context.occasion is Occasion.GRADUATION and is_distinction(segment):
        return "you_are" if segment.keys[0] == "first" else "you_were"
    if segment.text.startswith(WEDDING_ROLES):
        return "you_were"
    if is_recipients_act(segment, context):
        return "recalled_effort"
    return "none" if has_unknown_agent(segment, context) else "recollection"


def choose_beginning_frame(segment: Node, context: FrameContext) -> str:
    head = find_head_noun(segment)
    if head and head.key in PEOPLE["pairs"] and segment.keys[0] not in OTHERS_MARKERS:
        if "since" in segment.keys:
            return "none"
        return "couples_first_role" if context.is_for_couple else "first_role"
    if segment.keys[0].isdigit():
        return "none"
    if head and head.key in FRAGMENT_WORDS["settings_at"]:
        return "first_setting_at"
    is_place = head and (
        head.key in FRAGMENT_WORDS["settings_in"] or head.word in PROPER_NOUNS["places"]
    )
    return "first_setting_in" if is_place else "beginning"


def is_distinction(segment: Node) -> bool:
    """Return True for "first in the family" and "captain of the team"."""
    head = find_head_noun(segment)
    is_role = head is not None and head.key in PEOPLE["distinctions"]
    return is_role and segment.leaves[0].label != "POSSESSIVE"


def is_recipients_act(segment: Node, context: FrameContext) -> bool:
    """Return True for "riding on my shoulders", and for a graduate's "doing essays at 5am"."""
    terms = list_outer_terms(segment)
    if segment.label != "Gerund" or terms & {"you", *JOINT_WORDS}:
        return False
    possessions = list_terms(noun for owner, noun in pairwise(segment.keys[2:]) if owner == "my")
    if possessions & FRAGMENT_WORDS["body_parts"] and "your" not in terms:
        return True
    if context.occasion is Occasion.GRADUATION:
        is_effort = segment.keys[0] in CUES["effort_gerunds"] or "the stage" in terms
        return is_effort and terms.isdisjoint({"my", "at your"})
    return segment.keys[0] == "learning" and context.is_for_child


def has_unknown_agent(segment: Node, context: FrameContext) -> bool:
    """Return True for "writing her thesis", which "I remember" would make the singer's act."""
    if segment.label != "Gerund" or has_singer_object(segment):
        return False
    words = {leaf.text for leaf in segment.leaves}
    is_likely_agent = context.is_for_pet or context.occasion is Occasion.GRADUATION
    if is_likely_agent and list_outer_terms(segment).isdisjoint({"you", *JOINT_WORDS}):
        return True
    if {", with", "on your"} <= list_outer_terms(segment):  # "Baking, with flour on her sleeve"
        return True
    objects = {leaf.text for leaf in segment.leaves if not leaf.find_ancestor("Prepositional")}
    return "your" in objects or "me" in words or ("my" in objects and "you" not in words)


def has_singer_object(gerund: Node) -> bool:
    verb, *object_keys = gerund.keys[:3]
    is_care = verb in CUES["care_gerunds"] and " ".join(object_keys) in CARE_OBJECTS
    is_for_singer = list_outer_terms(gerund) & {"to me", "to us", "for me", "for us", "with me"}
    return bool(is_care or is_for_singer) or not {"me", "us"}.isdisjoint(object_keys)
