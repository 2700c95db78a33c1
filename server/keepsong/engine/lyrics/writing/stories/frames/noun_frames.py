"""Frames for noun phrases and gerunds."""

import re

from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
    list_items,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.articles import insert_article
from keepsong.engine.lyrics.writing.stories.frames.context import (
    NOUN_LABELS,
    FrameContext,
    list_outer_terms,
)
from keepsong.engine.lyrics.writing.stories.frames.memory_frames import (
    choose_memory_frame,
    has_singer_object,
)
from keepsong.engine.lyrics.writing.stories.frames.wish_frames import choose_wish_frame
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs import (
    insert_before,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

OWNED_OPENINGS = ("your ", "the way ", "the smell of ", "the sound of ")
MEASURE_PATTERN = re.compile(r"\d\d$|\d foot\b")  # An age or a height.
DEFINITE_FRAMES = frozenset(
    "admiration association dedication grievance imagery longing recollection toast".split()
)
INDEFINITE_FRAMES = frozenset(
    "you_are you_were you_have you_had gift desire subject topic tale beginning".split()
)


def choose_noun_frame(segment: Node, context: FrameContext) -> str:
    if segment.leaves[0].label == "QUOTE":
        return "none" if context.kind is StoryKind.WISH else "quotation"
    if not is_plain_phrase(segment):
        return "none"
    if context.kind is StoryKind.MEMORY:
        return choose_memory_frame(segment, context)
    if context.kind is StoryKind.TRAIT:
        return choose_trait_frame(segment, context)
    return choose_wish_frame(segment, context)


def is_plain_phrase(segment: Node) -> bool:
    """Return whether segment can surely be the object of a frame."""
    return not (is_foreign(segment) or is_elliptical_sentence(segment))


def is_foreign(segment: Node) -> bool:
    """Return whether segment is a phrase in another language, such as "te quiero mucho"."""
    words = [leaf.word for leaf in segment.leaves]
    unknown_count = sum(word.islower() and not is_common_word(word) for word in words)
    return unknown_count > 1 and FUNCTION_WORDS.intersection(words) <= {","}


def is_elliptical_sentence(segment: Node) -> bool:
    """Return True for "health first" and "six years but worth it", which only look like nouns."""
    last_keys = {item.keys[-1] for item in list_items(segment)}
    return (
        segment.keys[0] == "due"
        or "but" in segment.keys[2:]
        or bool(last_keys & {"first", "second", "next", "only", "repeat"})
    )


def choose_trait_frame(segment: Node, context: FrameContext) -> str:
    is_memorial = context.is_memorial
    is_own = segment.keys[0] == "the" and any(
        leaf.label == "SUBJECT" and leaf.text == "you" for leaf in segment.leaves
    )
    if (is_description(segment) or MEASURE_PATTERN.match(segment.text)) and not is_own:
        return "you_were" if is_memorial else "you_are"
    if segment.label == "Gerund" and not is_memorial and "me" in list_outer_terms(segment):
        return "thanks"
    if is_attribute(segment) and len(segment.leaves) == 1:
        return "missed_feature" if is_memorial else "admired_feature"
    if is_attribute(segment) and not segment.find_child("GapClause"):
        return "you_had" if is_memorial else "you_have"
    if list_terms(segment.keys) & (CUES["hardship"] | CUES["death"]):
        return "association"
    if is_own or segment.text.startswith(OWNED_OPENINGS):
        return "longing" if is_memorial else "admiration"
    if is_memorial and is_rated_plural(segment):
        return "missed_feature"
    # A memorial's noun may be a description, and a singular one after a clause a comment on it.
    may_be_comment = context.previous_subject and segment.form != "p"
    follows_description = segment.start > 0 and context.previous_frame == "you_are"
    may_be_description = (
        is_memorial or follows_description or any(map(is_description, list_items(segment)))
    )
    return "none" if may_be_description or may_be_comment or not is_thing(segment) else "toast"


def is_rated_plural(segment: Node) -> bool:
    """Return whether segment starts like "terrible jokes", and so can follow "your"."""
    head = find_head_noun(list_items(segment)[0])
    return segment.keys[0] in CUES["ratings"] and head is not None and head.form == "p"


def is_thing(segment: Node) -> bool:
    """Return False for "no fuss" and "7 years", and for an unknown verb: "headbutts shoes"."""
    first = segment.leaves[0]
    is_modifier = first.symbol == "NOUN.p" and first.find_role("Modifier")
    is_unknown = first.label == "NAME" and len(list_items(segment)) == 1
    if first.key.endswith("s") and (is_unknown or is_modifier):
        return first.key in PROPER_SPELLINGS
    is_trait = first.label == "ADJECTIVE" and segment.keys[1:2] == [","]  # "Patient, bad ties"
    return not (is_trait or first.key in ("no", "not", "every") or first.label == "NUMBER")


def is_description(segment: Node) -> bool:
    """Return whether segment says what the recipient is: "terrible driver", "always singing"."""
    if segment.label == "Gerund":
        return segment.leaves[0].label in ("PREVERB", "MANNER")
    if " ".join(segment.keys[:2]) in PEOPLE["description_openings"]:
        return True
    item = list_items(segment)[0]
    head = find_head_noun(item)
    if head is None or head.form == "p" or {"you", "your"} & list_outer_terms(item):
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
    is_recalled = frame in ("recollection", "beginning")
    if segment.label == "Gerund" and is_recalled and has_singer_object(segment):
        insert_before(segment, "you")
    elif segment.label in NOUN_LABELS and frame in INDEFINITE_FRAMES | DEFINITE_FRAMES:
        for item in list_items(segment):
            insert_article(item, is_indefinite=frame in INDEFINITE_FRAMES)
