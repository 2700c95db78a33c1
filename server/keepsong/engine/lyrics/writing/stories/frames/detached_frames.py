"""Frames that are whole clauses, and so suit an opening fragment of any form."""

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, FrameContext
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_foreign
from keepsong.engine.lyrics.writing.stories.frames.wish_frames import is_misread_command
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import PERSONAL_SUBJECTS

REQUEST_WORDS = frozenset({"don't", "me", "never", "please", "us"})


def choose_detached_frame(group: Group, context: FrameContext) -> str:
    if context.kind is StoryKind.WISH:
        return choose_detached_wish_frame(group, context)
    needs_length = is_too_short(group, context) and not has_personal_subject(group)
    if not context.starts_story or (group.has_clause and not needs_length):
        return "none"
    if context.kind is StoryKind.MEMORY:
        return choose_scene_frame(group, context)
    is_complete = context.tells_achievement and context.sentence_has_clause
    is_portrait = context.kind is StoryKind.TRAIT and not is_complete
    return choose_portrait_frame(context) if is_portrait else "none"


def choose_scene_frame(group: Group, context: FrameContext) -> str:
    if "since" in group.head.keys:  # "One year since the wedding" is no scene.
        return "none"
    return "first_scene" if context.tells_beginning else "recalled_scene"


def choose_portrait_frame(context: FrameContext) -> str:
    if context.tells_achievement:
        return "graduate_portrait"
    return "past_portrait" if context.is_memorial else "portrait"


def choose_detached_wish_frame(group: Group, context: FrameContext) -> str:
    is_bare_wish = (
        context.starts_story and is_wished_noun(group.head) and not context.sentence_has_clause
    )
    if not (is_bare_wish or is_too_short(group, context)):
        return "none"
    if has_personal_subject(group) and group.has_clause:
        return "message"
    if group.head.symbol == "Verb.p" and not REQUEST_WORDS.isdisjoint(group.head.keys):
        return "stated_request"
    return "stated_joint_wish" if context.is_shared_future else "stated_wish"


def choose_formula_frame(group: Group, context: FrameContext) -> str:
    """Return the frame that makes a line of a lone "thank you" or "happy birthday"."""
    if context.kind is not StoryKind.WISH or not is_too_short(group, context):
        return "none"
    is_wish = group.head.keys[0] in ("forever", "rest")
    return choose_detached_wish_frame(group, context) if is_wish else "message"


def is_wished_noun(segment: Node) -> bool:
    is_noun = segment.label in NOUN_LABELS and segment.leaves[0].label != "NUMBER"
    return is_noun and not (is_misread_command(segment) or is_foreign(segment))


def is_too_short(group: Group, context: FrameContext) -> bool:
    """Return whether group is a whole story that is shorter than a line."""
    syllable_count = sum(count_syllables(leaf.text) for leaf in group.leaves)
    return context.is_whole_story and syllable_count < MIN_LINE_SYLLABLES


def has_personal_subject(group: Group) -> bool:
    first_leaf = group.leaves[0]
    return first_leaf.text in PERSONAL_SUBJECTS or first_leaf.key == "that"
