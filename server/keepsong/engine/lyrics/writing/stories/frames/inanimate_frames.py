"""Frames for a trait answer that names a thing without an owner, such as "dad jokes"."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import (
    is_description,
    is_inanimate_noun,
)
from keepsong.engine.lyrics.writing.stories.repairs.insertions import is_superlative
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS, list_terms

MAX_FEATURE_LENGTH = 3


def choose_inanimate_frame(segment: Node, context: FrameContext) -> str:
    # After a clause, a noun is a comment on it or an example of it.
    is_comment = context.previous_subject and (segment.form != "p" or segment.start > 0)
    follows_description = segment.start > 0 and context.previous_frame == "you_are"
    may_be_description = follows_description or any(map(is_description, list_items(segment)))
    if is_comment or may_be_description:
        return "none"
    if context.tells_achievement and is_achievement(segment):
        return "admired_achievement"
    if not is_inanimate_noun(segment):
        return "none"
    is_quality = segment.keys[0] in FRAGMENT_WORDS["qualities"]
    is_own = is_quality or (
        segment.start == 0 and is_speciality(segment) and not context.tells_achievement
    )
    return "admired_feature" if is_own else "toast"


def is_achievement(segment: Node) -> bool:
    """Return whether segment can follow "your", as "full scholarship" and "hard work" can."""
    item = list_items(segment)[0]
    head = find_head_noun(item)
    is_quality = head is not None and head.label == "MASS" and head.word.islower()
    is_award = not FRAGMENT_WORDS["achievements"].isdisjoint(list_terms(item.keys[:3]))
    return (
        segment.start == 0
        and is_bare(item)
        and (is_award or (is_quality and is_inanimate_noun(item)))
    )


def is_bare(phrase: Node) -> bool:
    return phrase.keys[0] not in FUNCTION_WORDS or phrase.leaves[0].label in ("ADJECTIVE", "NOUN")


def is_speciality(segment: Node) -> bool:
    """Return True for "dad jokes" and "lasagna", but not for "golf" or "coffee in bed"."""
    is_compound = (
        is_bare(segment)
        and FUNCTION_WORDS.isdisjoint(segment.keys[1:])
        and not is_superlative(segment.keys[0])
    )
    is_interest = list_terms(segment.keys[-1:]) & FRAGMENT_WORDS["interests"]
    is_common_noun = segment.leaves[-1].word.islower()
    return (
        is_compound
        and is_common_noun
        and len(segment.keys) <= MAX_FEATURE_LENGTH
        and not is_interest
    )
