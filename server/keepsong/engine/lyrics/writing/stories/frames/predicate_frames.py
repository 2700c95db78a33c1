"""Frames for an adjective phrase, or another phrase that could follow "you are"."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext, mentions_recipient
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_description
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tree_queries import find_innermost_predicate
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, list_terms

SINGER_FEELINGS = frozenset({"proud that", "so proud"})
# A fragment that opens with one of these continues the sentence before it: "usually with chips".
QUALIFIERS = frozenset({"just", "mostly", "not", "only", "preferably", "usually"})


def choose_predicate_frame(segment: Node, context: FrameContext) -> str:
    is_feeling = CONTENT_WORDS["feelings"].intersection(segment.keys)
    is_about_recipient = mentions_recipient(segment) or (
        "proud" in segment.keys and "you" in segment.text.split()
    )
    if is_feeling and (is_about_recipient or list_terms(segment.keys) & SINGER_FEELINGS):
        return "i_am"
    if not can_describe_recipient(segment, context):
        return "none"
    if context.kind is StoryKind.WISH:
        frame = "joint_blessed_state" if context.is_shared_future else "blessed_state"
        return frame if is_wished_state(segment) else "none"
    if segment.keys[0] == "born":
        return "you_were"
    # In a memory, it may describe the event, as "so funny" does.
    return "none" if context.kind is StoryKind.MEMORY else context.description_frame


def is_wished_state(segment: Node) -> bool:
    """Return True for "happy" and "pain free", but not for the command "fly free"."""
    is_command = segment.keys[0] in CUES["imperative_verbs"]
    return not (is_command or CUES["wished_states"].isdisjoint(segment.keys[:2]))


def can_describe_recipient(segment: Node, context: FrameContext) -> bool:
    keys = segment.keys
    has_passive = any(node.label == "Passive" for node in segment.walk())
    is_verbal = has_passive and keys[0] != "born" and segment.leaves[0].label != "ADJECTIVE"
    is_comment = not context.starts_story and keys[-1] in CUES["comments"]
    is_afterthought = keys[0] in ("same", "even", "especially") or (
        keys[0] in QUALIFIERS and not context.starts_story
    )
    starts_with_noun = (
        segment.leaves[0].label in ("OBJECT", "NOUN", "MASS", "NAME") and "free" not in keys
    )
    is_other = is_verbal or is_comment or is_afterthought or starts_with_noun
    return not (is_other or starts_with_inanimate_noun(segment) or mentions_recipient(segment))


def starts_with_inanimate_noun(predicate: Node) -> bool:
    """Return True for "never a bad word", but not for "always a gentleman"."""
    noun = find_leading_noun(predicate)
    return noun is not None and find_head_noun(noun) is not None and not is_description(noun)


def find_leading_noun(predicate: Node) -> Node | None:
    complement = find_innermost_predicate(predicate).find_child("Object")
    return complement.find_child("Noun") if complement else None
