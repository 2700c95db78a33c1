"""The omitted subject of a verb phrase in the past tense."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import (
    JOINT_WORDS,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, FRAGMENT_WORDS, list_terms
from keepsong.engine.options import Occasion

SINGER_OBJECTS = frozenset({"me", "us"})
OBJECT_LABELS = frozenset(
    {"DETERMINER", "MASS", "NAME", "NOUN", "NUMBER", "OBJECT", "POSSESSIVE", "PRONOUN", "ADJECTIVE"}
)
HABIT_OPENINGS = ("always ", "never ", "used to ", "would ", "made the best ")
# Passives that keep an object.
TITLING_PATTERN = re.compile(
    r"told s?he |(awarded|crowned|elected|voted) (?!(me|us|her|him|for|in|to)\b)"
    r"|named (captain|valedictorian|\w+ of the)\b"
)
IMPERSONAL_PATTERN = re.compile(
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
    if mentions_recipient(phrase) and SINGER_OBJECTS.isdisjoint(phrase.keys[:3]):
        return choose_singer_subject(phrase, context)
    if context.kind is StoryKind.WISH:
        return "none"
    if phrase.start and context.previous_subject:
        return choose_repeated_subject(phrase, context.previous_subject)
    if is_trait and phrase.text.startswith("always got a") and not context.is_memorial:
        return "you_perfect"
    return "you" if is_trait else choose_memory_subject(phrase, context)


def has_generic_object(phrase: Node, context: FrameContext) -> bool:
    """Return True for "would give you anything", but not for "never said I love you"."""
    is_portrait = context.previous_frame in ("you_are", "you_were") or context.is_memorial
    is_quoted = not {"i", "said", "say"}.isdisjoint(phrase.keys)
    return (is_portrait or phrase.keys[0] == "would") and not is_quoted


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


def choose_memory_subject(phrase: Node, context: FrameContext) -> str:
    terms = list_terms(leaf.text for leaf in phrase.leaves)
    verbs = list_terms([list_head_verbs(phrase)[0].key])
    if terms & {"between us", "of us"} and "me" not in terms:
        return "we"
    if terms & {*SINGER_OBJECTS, "with our", "for our"} or (
        context.is_for_couple and context.tells_beginning
    ):
        return "you"
    is_chore = verbs & CUES["chore_verbs"] and phrase.keys[1:2] == ["our"]
    if is_chore and not context.is_shared_future:  # "Shoveled our drive"
        return "you"
    if terms & (JOINT_WORDS | FRAGMENT_WORDS["joint_markers"]) or verbs & CUES["joint_verbs"]:
        return "we"
    if is_recipients_act(phrase, terms, verbs, context):
        return "you"
    if not (verbs & FRAGMENT_WORDS["outing_verbs"] and context.starts_story):
        return "none"
    return "i" if "at your" in terms else "none" if terms & {"i", "my", "your"} else "we"


def is_recipients_act(
    phrase: Node, terms: set[str], verbs: set[str], context: FrameContext
) -> bool:
    """Return True for "fixed my sink", "got his first job" and a graduate's "took two buses"."""
    if context.previous_subject in ("i", "we") or is_onlookers_act(terms, verbs):
        return False
    if is_favor(terms, verbs) or is_habit(phrase, terms, context):
        return True
    if not context.starts_story:
        return False
    if context.is_for_pet:
        return "my" in terms or not verbs & FRAGMENT_WORDS["owner_verbs"]
    is_dressed = "in your" in terms and phrase.keys[-1] in FRAGMENT_WORDS["garments"]
    if is_dressed or (phrase.keys[:2] == ["said", "i"] and "your" in terms):
        return True
    is_likely_agent = (context.is_for_child or context.is_for_couple) and "go" not in verbs
    if context.occasion is Occasion.GRADUATION or is_likely_agent:
        is_own = phrase.leaves[1:2] != [] and phrase.leaves[1].text == "your"  # "Did her homework"
        return is_own or terms.isdisjoint({"i", "my", "to your"})
    return "your first" in terms and terms.isdisjoint({"to your", "at your", "for your"})


def is_onlookers_act(terms: set[str], verbs: set[str]) -> bool:
    return bool(verbs & CUES["onlooker_verbs"]) and "when i" not in terms


def is_favor(terms: set[str], verbs: set[str]) -> bool:
    """Return True for "sang at my wedding", but not for "lost my passport"."""
    if terms & {"you", "your"}:
        return False
    is_kindness = verbs & FRAGMENT_WORDS["favor_verbs"] and terms & {
        "when i",
        "no questions",
        "up with",
    }
    return bool(is_kindness) or ("my" in terms and not verbs & FRAGMENT_WORDS["own_event_verbs"])


def is_habit(phrase: Node, terms: set[str], context: FrameContext) -> bool:
    """Return True for "used to cut my hair" and "always had mints in her purse"."""
    is_personal = terms & {"my", "your"} or context.is_memorial
    is_singers = terms & {
        "love",
        "hate",
        "like",
        "forget",
        "to your",
        "at your",
        "on your",
        "got to",
        "i",
    }
    return phrase.text.startswith(HABIT_OPENINGS) and bool(is_personal) and not is_singers
