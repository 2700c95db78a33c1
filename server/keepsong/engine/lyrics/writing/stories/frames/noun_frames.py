"""Frames for noun phrases and gerunds."""

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
    list_items,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import (
    JOINT_WORDS,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs import (
    insert_article,
    insert_before,
    is_superlative,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

NOUN_LABELS = ("Noun", "Undetermined")
INDEFINITE_FRAMES = frozenset(
    "you_are you_were you_have you_had gift desire subject conclusion".split()
)


def choose_noun_frame(segment: Node, context: FrameContext) -> str:
    if segment.leaves[0].label == "QUOTE":
        return "none" if context.kind is StoryKind.WISH else "quotation"
    if context.kind is StoryKind.MEMORY:
        return "recollection"
    if context.kind is StoryKind.TRAIT:
        return choose_trait_frame(segment, context.is_memorial)
    if segment.keys[0] in CUES["singer_participles"]:
        return "i_am"
    if can_be_given(segment):
        return "gift"
    return "desire" if context.is_memorial else "toast"


def can_be_given(segment: Node) -> bool:
    """Return whether segment reads well after "I wish you"."""
    is_shared = list_terms(segment.keys) & {*JOINT_WORDS, "one more", "more years", "another"}
    is_definite = segment.text.startswith(("the ", "your ")) and not is_superlative(segment.keys[1])
    is_thing = segment.label in NOUN_LABELS and segment.leaves[0].label != "NAME"
    return is_thing and not (is_shared or is_definite or mentions_recipient(segment))


def choose_trait_frame(segment: Node, is_memorial: bool) -> str:
    if is_description(segment):
        return "you_were" if is_memorial else "you_are"
    if is_attribute(segment):
        return "you_had" if is_memorial else "you_have"
    if list_terms(segment.keys) & (CUES["hardship"] | CUES["death"]):
        return "association"
    if segment.text.startswith(("your ", "the way ")):
        return "longing" if is_memorial else "admiration"
    return "reminder" if is_memorial else "toast"


def is_description(segment: Node) -> bool:
    """Return whether segment says what the recipient is: "terrible driver", "always singing"."""
    if segment.label == "Gerund":
        return segment.leaves[0].label in ("PREVERB", "MANNER")
    head = find_head_noun(list_items(segment)[0])
    if head is None or head.form == "p" or {"you", "your"} & {leaf.text for leaf in segment.leaves}:
        return False
    is_rated_agent = segment.keys[0] in CUES["ratings"] and head.key.endswith(("er", "ian", "ist"))
    return is_rated_agent or bool(
        list_relations(head.word) & (PERSON_NOUNS | PEOPLE["descriptions"])
    )


def is_attribute(segment: Node) -> bool:
    """Return whether each item of segment is something that a person has: "big heart"."""
    heads = map(find_head_noun, list_items(segment))
    is_indefinite = not segment.text.startswith(("your ", "that ", "those ", "the way"))
    return is_indefinite and all(
        head and list_relations(head.word) & PEOPLE["attributes"] for head in heads
    )


def complete_fragment(segment: Node, frame: str) -> None:
    """Insert the determiners, or the subject of a gerund, that segment needs after frame."""
    has_singer_object = {"me", "us"} & set(segment.keys[:3])
    if segment.label == "Gerund" and frame == "recollection" and has_singer_object:
        insert_before(segment, "you")
    elif segment.label in NOUN_LABELS and frame != "none":
        for item in list_items(segment):
            insert_article(item, is_indefinite=frame in INDEFINITE_FRAMES)
