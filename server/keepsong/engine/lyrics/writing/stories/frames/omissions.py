"""The groups of a story that are not sung."""

from keepsong.engine.lyrics.writing.parsing.segmentation import UNPARSED
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
)
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, FRAGMENT_WORDS

SENDER_WORDS = GIVEN_NAMES | CONTENT_WORDS["family_titles"] - {"god"}
EMPTY_WORDS = FUNCTION_WORDS - {"abroad", "online", "overseas"}
SIGN_OFF_FILLERS = frozenset({",", "and", "always", "from"})


def is_sung(group: Group, context: FrameContext) -> bool:
    is_remark = is_remark_to_app(group, context) or is_sign_off(group, context)
    return not (is_remark or is_unsingable(group, context))


def is_remark_to_app(group: Group, context: FrameContext) -> bool:
    """Return True for "so many things", and for "upbeat" as the ending of a free idea."""
    keys = {leaf.key for leaf in group.leaves}
    if context.kind is StoryKind.ENDING:
        return not keys <= FUNCTION_WORDS and keys - FUNCTION_WORDS <= CUES["styles"]
    is_quantity = context.starts_story and keys <= FRAGMENT_WORDS["quantity_remarks"]
    is_empty_memory = context.kind is StoryKind.MEMORY and not has_content(group)
    return is_quantity or is_empty_memory or keys <= FRAGMENT_WORDS["interjections"]


def has_content(group: Group) -> bool:
    return group.has_clause or any(
        leaf.label == "POSSESSIVE" or leaf.key not in EMPTY_WORDS for leaf in group.leaves
    )


def is_sign_off(group: Group, context: FrameContext) -> bool:
    """Return True for "love, Mum and Dad" after a wish."""
    first_key, *other_keys = (leaf.key for leaf in group.leaves)
    senders = set(other_keys) - SIGN_OFF_FILLERS
    is_closing = context.kind is StoryKind.WISH and first_key in FRAGMENT_WORDS["sign_offs"]
    is_rewritten = any(leaf.replacement for leaf in group.leaves)
    return is_closing and bool(senders) and senders <= SENDER_WORDS and not is_rewritten


def is_unsingable(group: Group, context: FrameContext) -> bool:
    """Return whether group is omitted, or has a rewritten subject whose verb is unknown."""
    has_unparsed_subject = any(map(is_unparsed_subject, group.leaves))
    return not group.head.text or (has_unparsed_subject and not context.is_whole_story)


def is_unparsed_subject(leaf: Node) -> bool:
    return leaf.label == UNPARSED and leaf.key in ("he", "she") and leaf.text == "you"
