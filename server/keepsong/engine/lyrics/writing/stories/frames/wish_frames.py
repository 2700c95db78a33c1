"""Frames for a noun phrase or a gerund that answers the wish prompt."""

from keepsong.engine.lyrics.writing.parsing.syntax import (
    list_items,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.articles import lacks_article
from keepsong.engine.lyrics.writing.stories.frames.context import (
    JOINT_WORDS,
    NOUN_LABELS,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.repairs import (
    is_superlative,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    list_terms,
)

SHARED_WISH_TERMS = JOINT_WORDS | {"another", "for me", "more years", "one more"}


def choose_wish_frame(segment: Node, context: FrameContext) -> str:
    if segment.keys[0] in CUES["singer_participles"]:
        return "i_am"
    if is_misread_command(segment) or is_part_of_saying(segment, context):
        return "none"
    if is_wished_agent(segment):
        return "intention"
    if can_be_given(segment) and not context.is_shared_future:
        return "gift"
    if context.is_memorial:
        return "none" if segment.label == "Gerund" else "desire"
    return "toast"


def is_misread_command(segment: Node) -> bool:
    """Return True for "sleep well little guy", but not for "sleep and rest"."""
    first_key, *other_keys = segment.keys
    return first_key in CUES["imperative_verbs"] and other_keys[:1] not in ([], [","], ["and"])


def is_part_of_saying(segment: Node, context: FrameContext) -> bool:
    """Return True for the nouns of "new city, same idiot" and "thirty, flirty and thriving"."""
    first_item = list_items(segment)[0]
    is_number = [leaf.label for leaf in first_item.leaves] == ["NUMBER"]
    is_age = is_number or first_item.keys[-1] == "digits"
    is_later_item = segment.start > 1 or (segment.keys[0] == "just" and not context.starts_story)
    is_bare = lacks_article(first_item) or len(segment.leaves) == 1
    is_complete = segment.text.endswith("at a time") or segment.keys[0] == "maybe"
    return is_age or is_complete or is_later_item or (is_bare and not context.ends_sentence)


def is_wished_agent(segment: Node) -> bool:
    """Return True for "Liverpool to win" and "her knee to heal", but not for "time to rest"."""
    item = list_items(segment)[0]
    reduced = segment.find_child("Reduced") or item.find_child("Reduced")
    if not (reduced and reduced.find_child("Infinitive")):
        return False
    if segment.keys[0] == "the" or reduced.keys[-1] in ("behave", "end", "heal", "stop"):
        return CUES["resources"].isdisjoint(segment.keys[: reduced.start - segment.start])
    is_definite = segment.leaves[0].label in ("NAME", "POSSESSIVE")
    return is_definite or segment.keys[0] in {"all", "everything", *PEOPLE["usually_plural"]}


def can_be_given(segment: Node) -> bool:
    """Return whether segment reads well after "I wish you"."""
    is_shared = list_terms(segment.keys) & SHARED_WISH_TERMS
    is_definite = segment.text.startswith(("the ", "your ")) and not is_superlative(segment.keys[1])
    has_only_nouns = all(item.label in NOUN_LABELS for item in list_items(segment))
    is_common_noun = has_only_nouns and segment.leaves[0].label != "NAME"
    return is_common_noun and not (is_shared or is_definite or mentions_recipient(segment))
