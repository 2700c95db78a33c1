"""The omitted subject of a verb phrase in the past tense."""

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.stories.frames.context import (
    DESCRIPTION_FRAMES,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.frames.memory_subjects import choose_memory_subject
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS, SINGER_OBJECTS
from keepsong.engine.options import Occasion

OBJECT_LABELS = frozenset(
    {"DETERMINER", "MASS", "NAME", "NOUN", "NUMBER", "OBJECT", "POSSESSIVE", "PRONOUN", "ADJECTIVE"}
)
# Passives that keep an object.
TITLING_PATTERN = LazyPattern(
    r"told s?he |(awarded|crowned|elected|voted) (?!(me|us|her|him|for|in|to)\b)"
    r"|named (captain|valedictorian|\w+ of the)\b"
)
IMPERSONAL_PATTERN = LazyPattern(
    r"took (me|us|you) (\w+ ){0,2}(ages|forever|while|(minute|hour|day|week|month|year)s?)\b"
    r"|would have to be|(cost|hit|scared|shocked|changed|broke|nearly killed) (me|us)\b"
)


def choose_past_subject(phrase: Node, context: FrameContext) -> str:
    """Without evidence for a subject, leave it out, as songs often do."""
    if IMPERSONAL_PATTERN.match(phrase.text):  # "Took me three weeks"
        return "it" if phrase.keys[0] in ("took", "would") else "none"
    if is_passive(phrase) and context.kind is not StoryKind.WISH:
        return choose_passive_subject(phrase, context)
    is_trait = context.kind is StoryKind.TRAIT
    if is_trait and any(leaf.key == leaf.text == "you" for leaf in phrase.leaves):
        return "generic_object" if has_generic_object(phrase, context) else "none"
    if has_recipient_object(phrase):
        return choose_singer_subject(phrase, context)
    if context.kind is StoryKind.WISH or may_continue_noun_list(phrase, context):
        return "none"
    if phrase.start and context.previous_subject:
        return choose_repeated_subject(phrase, context.previous_subject)
    if is_trait and phrase.text.startswith("always got a") and not context.is_memorial:
        return "you_perfect"
    return "you" if is_trait else choose_memory_subject(phrase, context)


def may_continue_noun_list(phrase: Node, context: FrameContext) -> bool:
    """Return True for the second item of "missed train, shared umbrella"."""
    has_bare_noun = [leaf.label for leaf in phrase.leaves[1:]] in (["MASS"], ["NOUN"])
    return has_bare_noun and context.previous_frame in ("beginning", "recollection")


def has_recipient_object(phrase: Node) -> bool:
    """Return True for "met her", but not for "took me with her" or "never let it stop her"."""
    is_causative = "let" in phrase.keys[:2] and "let you " not in phrase.text
    may_be_reflexive = is_causative or not SINGER_OBJECTS.isdisjoint(phrase.keys[:3])
    return mentions_recipient(phrase) and not may_be_reflexive


def has_generic_object(phrase: Node, context: FrameContext) -> bool:
    """Return True for "would give you anything", but not for "never said I love you"."""
    is_portrait = context.previous_frame in DESCRIPTION_FRAMES or context.is_memorial
    is_quoted = not {"i", "said", "say"}.isdisjoint(phrase.keys)
    return (is_portrait or phrase.keys[0] in ("will", "would")) and not is_quoted


def is_passive(phrase: Node) -> bool:
    """Return True for "laid off at 41" and "voted class clown", but not for "raised five kids"."""
    if TITLING_PATTERN.match(" ".join(phrase.keys)):
        return True
    participles = FRAGMENT_WORDS["passive_participles"]
    length = 2 if " ".join(phrase.keys[:2]) in participles else 1
    has_object = any(leaf.label in OBJECT_LABELS for leaf in phrase.leaves[length : length + 1])
    return " ".join(phrase.keys[:length]) in participles and not has_object


def choose_passive_subject(phrase: Node, context: FrameContext) -> str:
    if phrase.start:
        return "none"
    if phrase.keys[0] == "arranged":
        return "it_was"
    is_joint = context.tells_beginning or "our" in phrase.keys
    if context.kind is StoryKind.MEMORY and is_joint and not context.is_for_couple:
        return "we_were"
    is_personal = (
        context.occasion is Occasion.GRADUATION or context.is_for_pet or context.is_for_couple
    )
    return "you_were" if is_personal or context.kind is StoryKind.TRAIT else "none"


def choose_singer_subject(phrase: Node, context: FrameContext) -> str:
    if context.previous_subject == "we" and not context.is_shared_future:
        return "we"
    return "none" if phrase.start and not context.previous_subject else "i"


def choose_repeated_subject(phrase: Node, previous_subject: str) -> str:
    is_impersonal = previous_subject != "you" and not SINGER_OBJECTS.isdisjoint(phrase.text.split())
    may_be_participle = phrase.leaves[-1].label == "INTRANSITIVE"  # "Coupons, usually expired"
    return "none" if is_impersonal or may_be_participle else previous_subject
