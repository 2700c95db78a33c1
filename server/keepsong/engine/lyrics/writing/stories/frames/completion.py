"""The verb forms and the small words that a fragment needs after its frame."""

from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.segmentation import UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, FrameContext
from keepsong.engine.lyrics.writing.stories.frames.determiners import insert_determiners
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import may_be_vocative
from keepsong.engine.lyrics.writing.stories.frames.recalled_acts import has_singer_object
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs.insertions import insert_before, repair_segment
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_plural
from keepsong.engine.lyrics.writing.stories.rewriting.generic_you import (
    FIRST_PERSON_PRONOUNS,
    replace_generic_you,
)
from keepsong.engine.lyrics.writing.stories.rewriting.past_tense import shift_to_past
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, list_terms

CONTINUING_TERMS = CUES["continuing"] | {"always will"}


def complete_group(group: Group, frame: str, context: FrameContext) -> None:
    adapt_verbs(group.head, frame)
    conjugate_tail(group)
    if frame != "none" and group.leaves[-1].key == "please" and context.kind is StoryKind.WISH:
        group.leaves[-1].is_omitted = group.leaves[-1].label in ("ADVERB", UNPARSED)
    for segment in (group.head, *group.tail):
        repair_segment(segment)
    if context.is_memorial and context.kind is not StoryKind.WISH:
        shift_group_to_past(group, frame)
    for segment in (group.head, *list_later_nouns(group)):
        insert_determiners(segment, frame, context)


def list_later_nouns(group: Group) -> list[Node]:
    """Return the tail of "job, apartment, cat", whose items are separate segments."""
    separators, nouns = group.tail[::2], group.tail[1::2]
    has_only_nouns = all(noun.label in NOUN_LABELS for noun in (group.head, *nouns))
    is_list = has_only_nouns and all(separator.key == "," for separator in separators)
    return [noun for noun in nouns if not may_be_vocative(noun.leaves)] if is_list else []


def shift_group_to_past(group: Group, frame: str) -> None:
    if list_terms(leaf.word for leaf in group.leaves) & CONTINUING_TERMS:
        return
    may_be_noun = group.head.symbol == "Verb.s" and frame == "none"
    for segment in group.tail if may_be_noun else (group.head, *group.tail):
        shift_to_past(segment, is_description=segment is group.head and frame == "you_were")


def conjugate_tail(group: Group) -> None:
    """Make the verb of a later segment such as "and says hello" agree with the head's "you"."""
    subject = find_subject(group.head)
    if subject is None or subject.text != "you":
        return
    for connector, segment in pairwise(group.tail):
        if connector.key in ("and", "but", "then") and segment.symbol == "Verb.s":
            conjugate_for_plural(segment)


def adapt_verbs(segment: Node, frame: str) -> None:
    match segment.label, frame:
        case "Verb", "you" | "we" | "hoped_action":
            conjugate_for_plural(segment)
        case "Verb", "none" if segment.form == "p" and segment.text.startswith("let you "):
            segment.leaves[0].replacement = "may"
        case "Verb", "generic_object":
            for leaf in segment.leaves:
                if leaf.key == leaf.text and leaf.key in FIRST_PERSON_PRONOUNS:
                    replace_generic_you(leaf)
        case "Verb", "warning":
            segment.leaves[0].replacement = "not to"
        case "Content", _:
            segment.leaves[0].replacement = ""
        case "Scene", "appreciation" if segment.leaves[0].text == "you":
            segment.leaves[0].replacement = "your"
        case "Scene", "recollection" if segment.keys[0] == "me" and segment.find_child("Gerund"):
            segment.leaves[0].omit_words()
        case "Gerund", "admired_habit":
            for verb in list_head_verbs(segment):
                verb.replacement = inflect_verb(verb.key, "ing", "p")
        case "Gerund", "beginning" if has_singer_object(segment):
            insert_before(segment, "you")
