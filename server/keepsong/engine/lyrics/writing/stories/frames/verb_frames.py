"""Frames for verb phrases that lack a subject."""

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext, mentions_recipient
from keepsong.engine.lyrics.writing.stories.frames.noun_readings import (
    is_misread_noun,
    may_be_compound,
    may_be_noun_phrase,
)
from keepsong.engine.lyrics.writing.stories.frames.past_subjects import choose_past_subject
from keepsong.engine.lyrics.writing.stories.frames.wished_actions import choose_action_frame
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tree_queries import has_verb
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, FRAGMENT_WORDS, is_role_noun

# Their omitted subject is "it".
IMPERSONAL_OPENINGS = ("turns out", "depends", "doesn't matter", "goes to show")
ASIDE_OPENERS = frozenset({"believe", "like", "trust"})  # Before "me".
HABIT_OPENERS = CUES["invariable_verbs"] | {"ain't", "always", "still"}
SINGER_PATTERN = LazyPattern(
    r"(just |still |really |honestly )?(wanted (to (say|tell|let|thank)|\w+ to know)"
    r"|(can't|cannot|couldn't) (wait|believe|imagine|ask for|thank|have (asked|done)|be \w+er$"
    r"|be more)|wouldn't (trade|change|swap|have it)|would (love|give anything|be lost)"
    r"|don't know (what|where|how) i|(will|gonna) (\w+ )?(miss|forget|remember|love))\b"
)


def choose_verb_frame(phrase: Node, context: FrameContext) -> str:
    """Return the frame with the omitted subject of a verb phrase."""
    if has_singer_subject(phrase):
        is_declaration = phrase.keys[0] == "love" and context.starts_story
        return "own_feeling" if is_declaration or phrase.keys[0] in ("hope", "miss") else "i"
    if context.kind is StoryKind.MEMORY and phrase.keys[:2] == ["never", "forget"]:
        return "i_will"
    if has_foreign_verb(phrase):
        return "none"
    if phrase.form == "s":
        return choose_present_subject(phrase, context)
    if is_in_past_tense(phrase, context.kind):
        return choose_past_subject(phrase, context)
    return choose_plain_verb_frame(phrase, context)


def has_foreign_verb(phrase: Node) -> bool:
    verb_key = list_head_verbs(phrase)[0].key
    return not (is_common_word(verb_key) or verb_key.endswith(("s", "ed")) or phrase.form == "past")


def is_in_past_tense(phrase: Node, kind: StoryKind) -> bool:
    """Decide by the prompt for "let" and "quit", whose past tense is their plain form."""
    is_invariable = list_head_verbs(phrase)[0].key in CUES["invariable_verbs"]
    if is_invariable and kind is not StoryKind.TRAIT:
        return kind is StoryKind.MEMORY and phrase.keys[:3] != ["let", "me", "tell"]
    return phrase.form == "past"


def choose_plain_verb_frame(phrase: Node, context: FrameContext) -> str:
    if is_mostly_noun(list_head_verbs(phrase)[0].key):  # "Vet school, here you come"
        return "none"
    if context.kind is StoryKind.WISH:
        return choose_action_frame(phrase, context)
    return choose_plain_trait_frame(phrase, context) if context.kind is StoryKind.TRAIT else "none"


def choose_plain_trait_frame(phrase: Node, context: FrameContext) -> str:
    if is_warning(phrase):
        return "warning"
    if phrase.text.startswith(("ask you ", "give you ")):
        return "i"  # "Ask him anything and he'll answer"
    is_for_singer = phrase.keys[1:2] == ["me"] and phrase.keys[0] not in ASIDE_OPENERS
    if is_for_singer or phrase.keys[0] in HABIT_OPENERS or context.is_for_couple:
        return "you"
    is_answer = context.is_whole_story and phrase.keys[0] not in FUNCTION_WORDS  # "Fix things"
    is_ambiguous = context.is_memorial or mentions_recipient(phrase) or may_be_compound(phrase)
    return "admired_habit" if is_answer and not is_ambiguous else "none"


def is_warning(phrase: Node) -> bool:
    """Return True for "don't touch his tongs", which is not addressed to the recipient."""
    is_negative = phrase.keys[0] in ("don't", "never")
    has_risky_verb = not CUES["risky_verbs"].isdisjoint(phrase.keys[1:3])
    is_rewritten = any(leaf.replacement in ("you", "your") for leaf in phrase.leaves)
    return is_negative and has_risky_verb and is_rewritten


def has_singer_subject(phrase: Node) -> bool:
    """Return True for "love her laugh" and "can't wait", but not for "love at first sight"."""
    verb = list_head_verbs(phrase)[0]
    is_noun = verb.key == "love" and verb.label == "INTRANSITIVE"
    is_listed = verb.key in CUES["singer_verbs"] and not is_noun
    return is_listed or SINGER_PATTERN.match(" ".join(phrase.keys)) is not None


def choose_present_subject(phrase: Node, context: FrameContext) -> str:
    if not can_have_recipient_subject(phrase, context):
        return "none"
    is_fact = has_verb(phrase, CUES["stative_verbs"]) or "me" in phrase.keys[:3]
    if is_fact or context.kind is not StoryKind.WISH:
        return "you"
    return "none" if may_be_noun_phrase(phrase) else "hoped_action"


def can_have_recipient_subject(phrase: Node, context: FrameContext) -> bool:
    """Return False for "seems like yesterday", "makes her laugh" and "dogs too"."""
    verb = list_head_verbs(phrase)[0]
    is_trait = context.kind is StoryKind.TRAIT
    starts_trait = is_trait and context.starts_story
    is_comment = phrase.keys[0] in FRAGMENT_WORDS["comment_verbs"] and not starts_trait
    is_impersonal = is_comment or phrase.text.startswith(IMPERSONAL_OPENINGS)
    has_other_subject = mentions_recipient(phrase) and verb.label != "TAKES_OBJECT_INFINITIVE"
    is_noun = is_misread_noun(verb) and not is_trait
    is_addition = phrase.keys[1:] == ["too"] and is_role_noun(verb.key)
    return not (is_impersonal or has_other_subject or is_noun or is_addition)
