"""Choice of the frame that turns a fragment into a sentence. frames.toml has the wording."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.clause_frames import choose_clause_frame
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext, mentions_recipient
from keepsong.engine.lyrics.writing.stories.frames.detached_frames import (
    choose_detached_frame,
    choose_formula_frame,
)
from keepsong.engine.lyrics.writing.stories.frames.idea_frames import choose_idea_frame
from keepsong.engine.lyrics.writing.stories.frames.memory_frames import choose_memory_frame
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_plain_phrase
from keepsong.engine.lyrics.writing.stories.frames.predicate_frames import (
    choose_predicate_frame,
    find_leading_noun,
)
from keepsong.engine.lyrics.writing.stories.frames.trait_frames import choose_trait_frame
from keepsong.engine.lyrics.writing.stories.frames.verb_frames import choose_verb_frame
from keepsong.engine.lyrics.writing.stories.frames.wish_frames import choose_wish_frame
from keepsong.engine.lyrics.writing.stories.frames.wished_actions import choose_infinitive_frame
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, is_role_noun

# After "thanks" or "cheers", these show a habit: "thanks the driver".
HABIT_OBJECT_STARTS = frozenset({"every", "everyone", "me", "on", "people", "the", "us", "you"})


def choose_frame(group: Group, context: FrameContext) -> str:
    """Return a key of frames.toml."""
    if group.subject:
        return group.subject
    if is_formula(group.head):
        return choose_formula_frame(group, context)
    if starts_longer_clause(group, context):
        return "none"
    frame = "none" if group.is_misparsed else choose_governing_frame(group.head, context)
    return choose_detached_frame(group, context) if frame == "none" else frame


def starts_longer_clause(group: Group, context: FrameContext) -> bool:
    """Return True for the start of "my daughter, 6, won him at the fair"."""
    if group.head.label == "Subordinate":
        return group.has_clause
    head = find_head_noun(group.head) if group.head.find_child("Owner") else None
    is_person = head is not None and head is group.head.leaves[-1] and is_role_noun(head.word)
    return is_person and context.kind is StoryKind.MEMORY and context.sentence_has_clause


def choose_governing_frame(segment: Node, context: FrameContext) -> str:
    """Return a frame that makes one clause with segment."""
    if context.purpose:
        return choose_idea_frame(segment, context, context.purpose)
    match segment.label:
        case "Clause" if context.kind is StoryKind.WISH and (
            wish := find_opening_infinitive(segment)
        ):
            return choose_infinitive_frame(wish, context) if context.starts_story else "none"
        case "Clause" | "Content":
            return choose_clause_frame(segment, context)
        case "Verb":
            return choose_verb_frame(segment, context)
        case "Infinitive" if context.kind is StoryKind.WISH:
            return choose_infinitive_frame(segment, context)
        case "Predicate" if (noun := find_leading_noun(segment)) and not noun.start:
            return choose_noun_frame(noun, context)
        case "Adjective" | "Predicate":
            return choose_predicate_frame(segment, context)
        case "Gerund" if context.tells_achievement and not mentions_recipient(segment):
            return "pride"
        case "Noun" | "Undetermined" | "Gerund" | "Scene":
            return choose_noun_frame(segment, context)
        case "Embedded" | "Subordinate" if can_be_object(segment):
            return choose_embedded_frame(context)
        case "Prepositional" | "Adjunct":
            return choose_adverbial_frame(segment, context)
    return "none"


def find_opening_infinitive(clause: Node) -> Node | None:
    """Return the wish of "to enjoy retirement, he's earned it"."""
    opener = clause.find_child("Opener")
    is_aside = clause.keys[:3] == ["to", "be", "honest"]
    return opener.find_child("Infinitive") if opener and not is_aside else None


def choose_embedded_frame(context: FrameContext) -> str:
    if context.kind is not StoryKind.TRAIT or context.is_memorial:
        return "none" if context.kind is StoryKind.WISH else "recollection"
    return "appreciation" if context.ends_sentence else "none"


def choose_adverbial_frame(segment: Node, context: FrameContext) -> str:
    if segment.keys[0] == "for":
        return "wished_event" if context.kind is StoryKind.WISH else "thanks"
    is_state = segment.label == "Prepositional" and segment.keys[0] in ("always", "into")
    if is_state and context.kind is StoryKind.TRAIT:
        return context.description_frame
    return "first_setting" if context.tells_beginning else "none"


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


def can_be_object(clause: Node) -> bool:
    """Return True for "how she laughs" and "who she is", but not for "who does that"."""
    is_description = clause.keys[0] == "who" and clause.find_child("GapClause") is not None
    return is_description or clause.keys[0] in ("how", "when")


def is_formula(segment: Node) -> bool:
    keys = segment.keys
    if segment.symbol == "Verb.s" and not HABIT_OBJECT_STARTS.isdisjoint(keys[1:2]):
        return False
    if keys[:2] in (["rest"], ["rest", "and"]):  # As a noun, it needs a frame.
        return False
    is_greeting = keys[0] == "happy" and any(key[0].isdigit() for key in keys[1:2])
    return is_greeting or bool({keys[0], " ".join(keys[:2])} & CUES["formulas"])
