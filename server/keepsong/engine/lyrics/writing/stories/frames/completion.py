"""The verb forms and the small words that a fragment needs after its frame."""

from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.segmentation import UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject, list_head_verbs, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.articles import insert_article
from keepsong.engine.lyrics.writing.stories.conjugation import conjugate_for_plural, shift_to_past
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, FrameContext
from keepsong.engine.lyrics.writing.stories.frames.memory_frames import has_singer_object
from keepsong.engine.lyrics.writing.stories.generic_you import (
    FIRST_PERSON_PRONOUNS,
    replace_generic_you,
)
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs import insert_before, repair_segment
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, FRAGMENT_WORDS, list_terms

DEFINITE_FRAMES = frozenset(
    """admiration admired_result association dedication grievance imagery longing recollection toast
    you_gave you_give""".split()
)
INDEFINITE_FRAMES = frozenset(
    """beginning desire first_setting_at first_setting_in gift legend shared_wish subject tale topic
    wished_toast you_are you_had you_have you_were""".split()
)
MAX_PAIRED_ITEM_LENGTH = 3


def complete_group(group: Group, frame: str, context: FrameContext) -> None:
    adapt_verbs(group.head, frame)
    if frame != "none" and group.leaves[-1].key == "please" and context.kind is StoryKind.WISH:
        group.leaves[-1].is_omitted = group.leaves[-1].label in ("ADVERB", UNPARSED)
    conjugate_tail(group)
    is_continuing = list_terms(leaf.word for leaf in group.leaves) & {
        *CUES["continuing"],
        "always will",
    }
    is_in_past = context.is_memorial and context.kind is not StoryKind.WISH and not is_continuing
    for segment in (group.head, *group.tail):
        repair_segment(segment)
        may_be_noun = segment.symbol == "Verb.s" and segment is group.head and frame == "none"
        if is_in_past and not may_be_noun:
            shift_to_past(segment)
    if group.head.label in NOUN_LABELS and frame != "none":
        is_idiom = group.head.keys[1:3] == ["and", "soul"]
        for item in [group.head] if is_idiom else list_items(group.head):
            complete_noun(item, frame, context)


def conjugate_tail(group: Group) -> None:
    """Make the verb of a later segment such as "and says hello" agree with the head's "you"."""
    subject = find_subject(group.head)
    for connector, segment in pairwise(group.tail) if subject and subject.text == "you" else ():
        if connector.key in ("and", "but", "then") and segment.symbol == "Verb.s":
            conjugate_for_plural(segment)


def adapt_verbs(segment: Node, frame: str) -> None:
    match segment.label, frame:
        case "Verb", "you" | "we" | "hoped_action":
            conjugate_for_plural(segment)
        case "Verb", "none" if (
            segment.keys[:2] in (["let", "her"], ["let", "him"])
            and segment.leaves[1].text == "you"
            and segment.form == "p"
        ):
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
        case "Gerund", "admired_habit":
            for verb in list_head_verbs(segment):
                verb.replacement = inflect_verb(verb.key, "ing", "p")
        case "Gerund", "recollection" | "beginning" if has_singer_object(segment):
            insert_before(segment, "you")


def complete_noun(phrase: Node, frame: str, context: FrameContext) -> None:
    if frame not in INDEFINITE_FRAMES | DEFINITE_FRAMES:
        return
    if owner := find_omitted_owner(phrase, context):
        insert_before(phrase, owner)
    elif phrase.keys[0] == "mostly" and frame == "admiration":
        phrase.leaves[0].omit_words()
    elif phrase.keys == ["everything"] and frame in ("admiration", "admired_result"):
        phrase.leaves[0].replacement = "everything you do"
    else:
        insert_article(phrase, is_indefinite=frame in INDEFINITE_FRAMES)


def find_omitted_owner(phrase: Node, context: FrameContext) -> str:
    """Return "your" for "own shop" and "first steps", "our" for "first kiss", and else ""."""
    if context.purpose:
        return ""
    if phrase.keys[0] in ("own", "dream") and len(phrase.keys) > 1:
        return "our" if context.is_shared_future else "your"
    terms = list_terms(phrase.keys[1:2]) if phrase.keys[0] in ("first", "1st") else set()
    if terms & FRAGMENT_WORDS["joint_firsts"] and context.kind is StoryKind.MEMORY:
        return "your" if context.is_for_couple else "our"
    return "your" if terms & (FRAGMENT_WORDS["own_firsts"] | FRAGMENT_WORDS["joint_firsts"]) else ""
