"""Frames for a noun phrase or a gerund that answers the trait prompt."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.habit_frames import choose_habit_frame
from keepsong.engine.lyrics.writing.stories.frames.inanimate_frames import choose_inanimate_frame
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import (
    is_attribute,
    is_description,
    is_rated_plural,
    starts_with_trait,
)
from keepsong.engine.lyrics.writing.stories.repairs.insertions import is_superlative
from keepsong.engine.lyrics.writing.stories.tone.hardship import find_hardship_kinds
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    can_describe_person,
    list_terms,
)

OWNED_PATTERN = re.compile(
    r"((mostly )?your|that|those|the way|(the )?(smell|sound) of|all of it|little things)\b"
)
# An age or a height.
MEASURE_PATTERN = re.compile(
    r"(\d\d|\w+ty (one|two|three|four|five|six|seven|eight|nine))$|(\d|four|five|six) (foot|feet)\b"
)


def choose_trait_frame(segment: Node, context: FrameContext) -> str:
    if starts_with_trait(segment) and not CUES["ratings"].isdisjoint(segment.keys[2:]):
        return "none"  # "Smart, gorgeous, terrible singer" is a list and not one noun phrase.
    if describes_recipient(segment, context):
        return context.description_frame
    if segment.label == "Scene" and segment.keys[0] == "her" and not context.is_memorial:
        return "appreciation" if segment.find_child("Gerund") else "association"
    if segment.label == "Gerund" and not context.is_memorial:
        return choose_habit_frame(segment)
    if frame := choose_feature_frame(segment, context.is_memorial):
        return frame
    if find_hardship_kinds(tuple(segment.keys)):
        return "association"
    if is_owned_by_recipient(segment):
        living_frame = "admired_result" if context.tells_achievement else "admiration"
        return "longing" if context.is_memorial else living_frame
    if context.is_memorial:  # Its noun may be a description.
        return "missed_feature" if is_rated_plural(segment) else "none"
    return choose_inanimate_frame(segment, context)


def describes_recipient(segment: Node, context: FrameContext) -> bool:
    if context.is_for_couple:
        return describes_couple(segment)
    # As in "she feeds people, the postman, the inspector".
    is_example = segment.start > 0 and context.previous_subject and len(list_items(segment)) > 1
    is_everything = context.is_memorial and segment.keys[0] == "everything"
    is_described = is_everything or (
        is_description(segment) and not has_recipient_relative_clause(segment)
    )
    return bool(is_described or MEASURE_PATTERN.match(segment.text)) and not is_example


def describes_couple(segment: Node) -> bool:
    """Return True for "great parents", but not for "their kids"."""
    head = find_head_noun(segment)
    names_people = head is not None and head.form == "p" and can_describe_person(head.word)
    return names_people and not is_owned_by_recipient(segment)


def has_recipient_relative_clause(segment: Node) -> bool:
    """Return True for "the man he has become", but not for "the one who calls when he can"."""
    has_subject = any(leaf.label == "SUBJECT" and leaf.text == "you" for leaf in segment.leaves)
    return segment.keys[0] == "the" and has_subject and "who" not in segment.keys


def is_owned_by_recipient(segment: Node) -> bool:
    is_owned = OWNED_PATTERN.match(segment.text) is not None or segment.keys[0] == "everything"
    return is_owned or has_recipient_relative_clause(segment)


def choose_feature_frame(segment: Node, is_memorial: bool) -> str | None:
    if (
        is_superlative(segment.keys[0])
        and list_terms(segment.keys[1:2]) & FRAGMENT_WORDS["given_things"]
    ):
        return "you_gave" if is_memorial else "you_give"
    if not is_attribute(segment) or segment.find_child("GapClause"):
        return None
    if starts_with_trait(segment):
        return "none"
    if len(list_items(segment)[0].leaves) == 1:
        return "missed_feature" if is_memorial else "admired_feature"
    return "you_had" if is_memorial else "you_have"
