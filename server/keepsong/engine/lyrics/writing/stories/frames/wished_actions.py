"""Frames for a plain verb phrase or an infinitive that answers the wish prompt."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext, mentions_recipient
from keepsong.engine.lyrics.writing.stories.frames.noun_readings import may_be_noun_phrase
from keepsong.engine.lyrics.writing.stories.tree_queries import list_outer_terms
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, JOINT_WORDS, list_terms

# Wishes that the recipient cannot be the subject of, although they start like a command.
SINGER_ACTION_PATTERN = re.compile(
    r"((give|keep|take|watch|be (more |just )?like|be with|dance with) you"
    r"|meet your (family|parents)|be half the \w+ you)\b"
)
COMMAND_VERBS = frozenset({"bring", "drive", "look", "remember", "sit", "stand"})
PERSONAL_WORDS = frozenset({"me", "your", "yourself"})
RECIPROCAL_WORDS = frozenset({"together", "each other"})


def choose_action_frame(phrase: Node, context: FrameContext) -> str:
    if is_singer_action(phrase):
        return "hoped_own_action"
    if is_command(phrase, context) or may_be_noun_phrase(phrase):
        return "none"
    if mentions_recipient(phrase):
        return "hoped_own_action"
    joint_words = {"we", "our"} if context.is_for_couple else {"we", "our", *RECIPROCAL_WORDS}
    is_joint = list_terms(phrase.keys) & joint_words or is_shared_wish(phrase, context)
    return "hoped_joint_action" if is_joint else "hoped_action"


def is_singer_action(phrase: Node) -> bool:
    return SINGER_ACTION_PATTERN.match(phrase.text) is not None


def is_command(phrase: Node, context: FrameContext) -> bool:
    """Return whether phrase sings best as typed, as "keep dancing" does."""
    follows_unframed = not context.starts_story and context.previous_frame == "none"
    continues_command = phrase.start > 0 and follows_unframed and not context.previous_subject
    verb_key = list_head_verbs(phrase)[0].key
    is_advice = not (
        context.starts_story
        or context.follows_hope
        or mentions_recipient(phrase)
        or verb_key in CUES["wished_verbs"]
    )
    is_listed = is_advice or verb_key in CUES["imperative_verbs"] | COMMAND_VERBS
    is_request = phrase.keys[0] in ("please", "go", "come") or phrase.text.endswith(" for you")
    return continues_command or is_listed or is_request


def is_shared_wish(phrase: Node, context: FrameContext) -> bool:
    terms = list_outer_terms(phrase)
    return context.is_shared_future and ("grow old" in terms or terms.isdisjoint(PERSONAL_WORDS))


def choose_infinitive_frame(segment: Node, context: FrameContext) -> str:
    terms = list_outer_terms(segment)
    if list_terms(segment.keys) & RECIPROCAL_WORDS:
        return "wished_action" if context.is_for_couple else "joint_intention"
    has_singer_object = "us" in terms and not (context.is_shared_future or "you" in terms)
    if has_singer_object or segment.keys[1] == "let":  # "To let us spoil him"
        return "wished_action"
    if is_singer_infinitive(segment):
        return "intention"
    if context.is_memorial and not terms & CUES["repose"]:
        return "unattributed_wish"
    if is_shared_wish(segment, context):
        return "intention" if "i" in segment.keys else "joint_intention"
    return "wished_action"


def is_singer_infinitive(segment: Node) -> bool:
    """Return True for "to see her again" and "to hold her hand"."""
    terms = list_outer_terms(segment)
    has_intimacy_cue = " your " in segment.text and terms & CUES["closeness"]
    has_singer_cue = terms & {*JOINT_WORDS, "say", "thank"}
    return bool(has_intimacy_cue or has_singer_cue) or mentions_recipient(segment)
