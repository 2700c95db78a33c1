"""Frames that are whole clauses, and so suit an opening fragment of any form."""

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, FrameContext
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_foreign
from keepsong.engine.lyrics.writing.stories.frames.wish_frames import is_misread_command
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryKind


def choose_detached_frame(group: Group, context: FrameContext) -> str:
    is_dangling = context.starts_story and (not group.has_clause or is_too_short(group, context))
    if context.kind is StoryKind.WISH:
        is_bare_wish = (
            is_dangling and is_wished_thing(group.head) and not context.sentence_has_clause
        )
        frame = "stated_joint_wish" if context.is_shared_future else "stated_wish"
        return frame if is_bare_wish or is_too_short(group, context) else "none"
    if is_dangling and context.kind is StoryKind.MEMORY:
        return "first_scene" if context.tells_beginning else "recalled_scene"
    if is_dangling and context.tells_achievement:
        return "none" if context.sentence_has_clause else "graduate_portrait"
    if is_dangling and context.kind is StoryKind.TRAIT:
        return "past_portrait" if context.is_memorial else "portrait"
    return "none"


def is_wished_thing(segment: Node) -> bool:
    is_noun = segment.label in NOUN_LABELS and segment.leaves[0].label != "NUMBER"
    return is_noun and not (is_misread_command(segment) or is_foreign(segment))


def is_too_short(group: Group, context: FrameContext) -> bool:
    """Return whether group is a whole story that only repetition could stretch to a line.

    A command in a wish can be sung twice.
    """
    leaves = group.leaves
    if (
        not context.is_whole_story
        or leaves[0].text in ("I", "we", "you")
        or leaves[0].key == "that"
    ):
        return False
    repeat_count = 2 if context.kind is StoryKind.WISH and group.has_clause else 1
    return repeat_count * sum(count_syllables(leaf.text) for leaf in leaves) < MIN_LINE_SYLLABLES
