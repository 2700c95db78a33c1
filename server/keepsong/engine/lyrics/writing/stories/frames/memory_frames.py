"""Frames for a noun phrase or a gerund that answers the memory prompt."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.recalled_acts import choose_recalled_act_frame
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS, PEOPLE
from keepsong.engine.options import Occasion

WEDDING_ROLES = tuple(
    f"{role} at my " for role in ("best man", "bridesmaid", "maid of honor", "maid of honour")
)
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
    if segment.label == "Gerund":
        return choose_recalled_act_frame(segment, context)
    return "recollection"


def choose_beginning_frame(segment: Node, context: FrameContext) -> str:
    if "since" in segment.keys or segment.keys[0].isdigit():
        return "none"
    head = find_head_noun(segment)
    if head and head.key in PEOPLE["pairs"] and segment.keys[0] not in OTHERS_MARKERS:
        return "couples_first_role" if context.is_for_couple else "first_role"
    if head and head.key in FRAGMENT_WORDS["settings_at"]:
        return "first_setting_at"
    is_location = head and (
        head.key in FRAGMENT_WORDS["settings_in"] or head.word in PROPER_NOUNS["places"]
    )
    return "first_setting_in" if is_location else "beginning"


def is_distinction(segment: Node) -> bool:
    """Return True for "first in the family" and "captain of the team"."""
    head = find_head_noun(segment)
    is_role = head is not None and head.key in PEOPLE["distinctions"]
    return is_role and segment.leaves[0].label != "POSSESSIVE"
