"""Frames for the three answers of a free idea."""

from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
    list_head_verbs,
    list_items,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import (
    NOUN_LABELS,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import is_plain_phrase
from keepsong.engine.lyrics.writing.stories.frames.verb_frames import has_singer_subject
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, PERSON_NOUNS, list_relations

TOPIC_LABELS = (*NOUN_LABELS, "Gerund", "Embedded", "Scene")
OWN_STANCES = frozenset({"determined", "enduring", "reflective", "restful", "wistful"})
PORTRAYING_STANCES = frozenset({"appreciative", "teasing"})  # Their details are the recipient's.
BARE_NOUN_LABELS = ("NAME", "NOUN", "MASS", "ADJECTIVE")  # After "battered" in "battered old van".
SOMBER_STANCES = frozenset({"remorseful", "sorrowful", "supportive"})
PURPOSE_VERBS = frozenset("ask cheer congratulate encourage help remind tell".split())
SUNG_FEELINGS = frozenset("alive better brave free lighter ready strong stronger whole".split())
TIME_NOUNS = frozenset("afternoon day evening hour morning night season time weather".split())
SINGER_GERUNDS = frozenset("asking missing sending thanking thinking welcoming wishing".split())


def choose_idea_frame(segment: Node, context: FrameContext, purpose: Purpose) -> str:
    if segment.label == "Verb":
        return choose_omitted_subject(segment, context, purpose)
    is_greeting = segment.label == "Gerund" and segment.keys[0] in SINGER_GERUNDS
    if (is_greeting and purpose.address) or (
        segment.label == "Adjective" and mentions_recipient(segment)
    ):
        return "i_am"
    if context.kind is StoryKind.ENDING:
        return choose_ending_frame(segment)
    words = {leaf.replacement for leaf in segment.leaves}
    is_about_recipient = context.kind is StoryKind.SUBJECT and words & {"you", "your"}
    if is_about_recipient and is_topic(segment):
        return "toast" if purpose.stance not in SOMBER_STANCES else "association"
    if context.kind is StoryKind.SUBJECT and context.starts_story and segment.keys[0] == "for":
        return "open_dedication"
    if context.kind is StoryKind.SUBJECT and context.starts_story:
        return choose_subject_frame(segment, purpose)
    return "imagery" if is_topic(segment) else "none"


def choose_omitted_subject(phrase: Node, context: FrameContext, purpose: Purpose) -> str:
    if has_singer_subject(phrase) or phrase.keys[:2] == ["need", "to"]:
        return "i"
    if mentions_recipient(phrase):
        is_purpose = context.kind is StoryKind.SUBJECT and phrase.keys[0] in PURPOSE_VERBS
        return "hoped_own_action" if is_purpose else "none"
    if phrase.form == "p":
        return "you" if context.is_for_couple and phrase.keys[0] == "still" else "none"
    if phrase.form == "s":
        verb = list_head_verbs(phrase)[0]
        is_bare = verb.label == "INTRANSITIVE" and verb is phrase.leaves[0]
        may_be_noun = is_bare and " your " not in phrase.text
        is_recipients = context.previous_subject == "you" or not may_be_noun  # "Kicks at midnight"
        return "you" if is_recipients and purpose.uses_second_person else "none"
    if purpose.stance in PORTRAYING_STANCES and context.kind is StoryKind.IMAGES:
        may_be_adjective = phrase.leaves[1:] and phrase.leaves[1].label in BARE_NOUN_LABELS
        is_recipients = context.previous_subject in (None, "you") and not may_be_adjective
        return "you" if is_recipients else "none"
    is_own_story = context.kind is StoryKind.SUBJECT or purpose.stance in OWN_STANCES
    is_own_news = is_own_story and context.starts_story and "my" in phrase.keys[1:4]
    return "i" if is_own_news else "none"  # "Passed my driving test"


def is_topic(segment: Node) -> bool:
    return segment.label in TOPIC_LABELS and is_plain_phrase(segment)


def choose_ending_frame(segment: Node) -> str:
    """Most closing fragments, such as "same time next year", are complete as typed."""
    if segment.text in SUNG_FEELINGS:
        return "feeling"
    if segment.label in NOUN_LABELS and [leaf.label for leaf in segment.leaves] == ["MASS"]:
        return "conclusion" if is_common_word(segment.keys[0]) else "none"
    heads = [find_head_noun(item) for item in list_items(segment)]
    is_theme = all(head and list_relations(head.word) & CUES["themes"] for head in heads)
    other_words = [leaf for leaf in segment.leaves if leaf not in heads]
    has_only_nouns = all(
        leaf.label in ("ADJECTIVE", "COMMA", "CONJUNCTION") for leaf in other_words
    )
    return "conclusion" if segment.label in NOUN_LABELS and is_theme and has_only_nouns else "none"


def choose_subject_frame(segment: Node, purpose: Purpose) -> str:
    if purpose.uses_second_person and names_person(segment):
        return "lullaby_dedication" if purpose.name == "lullaby" else "dedication"
    return choose_title_frame(segment, purpose)


def choose_title_frame(segment: Node, purpose: Purpose) -> str:
    """Return the frame of a subject that is no sentence, which also decides its article."""
    is_named_time = len(segment.keys) == 2 and segment.keys[1] in TIME_NOUNS  # "Leg day"
    is_bare_word = len(segment.keys) == 1 and not purpose.theme  # Perhaps a mass noun: "moss"
    needs_no_article = is_named_time or is_bare_word
    return purpose.subject_frame if is_topic(segment) and not needs_no_article else "none"


def names_person(segment: Node) -> bool:
    """Return True for "my baby boy" and "the nurses on our ward", but not for "our wedding"."""
    if segment.label not in (*NOUN_LABELS, "Vocative"):
        return False
    head = find_head_noun(segment) or segment.leaves[0]
    return head.label in ("NAME", "RECIPIENT") or bool(list_relations(head.word) & PERSON_NOUNS)
