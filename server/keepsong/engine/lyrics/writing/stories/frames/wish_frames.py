"""Frames for a noun phrase or a gerund that answers the wish prompt."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.articles import lacks_article
from keepsong.engine.lyrics.writing.stories.frames.context import (
    NOUN_LABELS,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.repairs.insertions import is_superlative
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    JOINT_WORDS,
    PEOPLE,
    list_terms,
)

NOUN_WISH_FRAMES = frozenset({"desire", "gift", "shared_wish", "wished_toast"})
IDIOM_OPENERS = frozenset({"fingers", "maybe", "same"})  # "Fingers crossed", "same again"
OUTCOME_PATTERN = re.compile(r" (behave|end|heal|stop|come (true|your way)|(find|happen to) you)$")
SHARED_WISH_TERMS = JOINT_WORDS | {"another", "for me", "more years", "one more"}


def choose_wish_frame(segment: Node, context: FrameContext) -> str:
    if segment.keys[0] in CUES["singer_participles"]:
        return "i_am"
    if is_misread_command(segment) or is_part_of_idiom(segment, context):
        return "none"
    if is_wished_agent(segment):
        return "intention"
    if not (context.starts_story or is_later_wish(segment, context)):
        return "none"
    if can_be_given(segment):
        return "shared_wish" if context.is_shared_future else "gift"
    if context.is_memorial:
        is_common_noun = segment.label != "Gerund" and segment.leaves[0].label != "NAME"
        return "desire" if is_common_noun else "none"
    return "wished_toast"


def is_later_wish(segment: Node, context: FrameContext) -> bool:
    """Return True for "a year of luck" after another statement, but not for "43 days to go"."""
    first_leaf = segment.leaves[0]
    if list_terms(segment.keys[:2]) & FRAGMENT_WORDS["wish_openers"] - set(segment.keys[1:2]):
        return True
    is_item = first_leaf.key in ("the", "that") and context.previous_frame in NOUN_WISH_FRAMES
    is_content_word = first_leaf.key not in FUNCTION_WORDS and first_leaf.label != "NUMBER"
    return is_item or is_content_word or first_leaf.label == "POSSESSIVE"


def is_misread_command(segment: Node) -> bool:
    """Return True for "sleep well little guy", but not for "sleep and rest"."""
    first_key, *other_keys = segment.keys
    is_modifier = (
        first_key in FRAGMENT_WORDS["opening_nouns"] or segment.leaves[0].label == "ADJECTIVE"
    )
    return (
        first_key in CUES["imperative_verbs"]
        and not is_modifier
        and other_keys[:1] not in ([], [","], ["and"])
    )


def is_part_of_idiom(segment: Node, context: FrameContext) -> bool:
    """Return True for the nouns of "new city, same idiot" and "thirty, flirty and thriving"."""
    first_item = list_items(segment)[0]
    is_number = [leaf.label for leaf in first_item.leaves] == ["NUMBER"]
    is_age = is_number or first_item.keys[-1] == "digits"
    is_later_item = segment.start > 1 and context.previous_frame not in NOUN_WISH_FRAMES
    is_blessing = segment.keys[-1] in CUES["blessings"]
    is_bare = (lacks_article(first_item) or len(segment.leaves) == 1) and not is_blessing
    is_complete = segment.text.endswith("at a time") or segment.keys[0] in IDIOM_OPENERS
    return is_age or is_complete or is_later_item or (is_bare and context.sentence_has_clause)


def is_wished_agent(segment: Node) -> bool:
    """Return True for "Liverpool to win" and "her knee to heal", but not for "time to rest"."""
    item = list_items(segment)[0]
    item = item.children[-1] if item.find_child("PREDETERMINER") else item
    reduced = segment.find_child("Reduced") or item.find_child("Reduced")
    if not (reduced and reduced.find_child("Infinitive")):
        return False
    if segment.keys[0] == "the" or OUTCOME_PATTERN.search(reduced.text):
        return CUES["resources"].isdisjoint(segment.keys[: reduced.start - segment.start])
    is_definite = segment.leaves[0].label in ("NAME", "POSSESSIVE")
    return is_definite or segment.keys[0] in {"all", "everything", *PEOPLE["usually_plural"]}


def can_be_given(segment: Node) -> bool:
    """Return whether segment reads well after "I wish you"."""
    if segment.text == "the world" or segment.text.startswith(("lots of love", "all the")):
        return True
    is_shared = list_terms(segment.keys) & SHARED_WISH_TERMS or segment.keys[1:] == ["years"]
    is_owned = segment.text.startswith(("the ", "your ", "own ", "dream ", "first "))
    is_definite = is_owned and not is_superlative(segment.keys[1])
    has_only_nouns = all(item.label in NOUN_LABELS for item in list_items(segment))
    is_common_noun = has_only_nouns and segment.leaves[0].label != "NAME"
    return is_common_noun and not (
        is_shared or is_definite or is_destination(segment) or mentions_recipient(segment)
    )


def is_destination(segment: Node) -> bool:
    head = find_head_noun(list_items(segment)[0])
    is_listed = head is not None and head.key in FRAGMENT_WORDS["destinations"]
    return is_listed and segment.keys[0] not in ("a", "an")
