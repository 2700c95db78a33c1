"""Frames for clauses, most of which need none."""

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_subject,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.frames.context import (
    FrameContext,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    list_terms,
)

DEFINITE_LABELS = frozenset({"SUBJECT", "POSSESSIVE", "NAME"})
DEFINITE_WORDS = frozenset("all everything that the these things this those".split())
UNREAL_VERBS = frozenset({"could", "would", "had", "hadn't", "were"})  # "That he could see us"


def choose_clause_frame(segment: Node, context: FrameContext) -> str:
    if segment.keys[:2] in (["that", "time"], ["the", "time"]) or is_recalled_time(
        segment, context
    ):
        return "recollection"
    if context.kind is StoryKind.MEMORY and context.starts_story and has_subject_both(segment):
        return "you" if context.is_for_couple else "we"
    if context.kind is not StoryKind.WISH or not is_unmarked_wish(segment, context):
        return "none"
    is_unreal = any(verb.key in UNREAL_VERBS for verb in list_head_verbs(segment))
    return "unreal_wish" if is_unreal else "hope"


def has_subject_both(clause: Node) -> bool:
    subject = clause.find_child("Subject")
    return subject is not None and subject.keys == ["both"]


def is_recalled_time(clause: Node, context: FrameContext) -> bool:
    """Return whether a memory that opens with "when" may have no main clause after all."""
    subject = find_subject(clause)
    has_sure_subject = subject is not None and subject.text in ("I", "you", "we")
    is_opening = context.kind is StoryKind.MEMORY and context.starts_story
    return is_opening and clause.keys[0] == "when" and not (has_sure_subject or "," in clause.keys)


def is_unmarked_wish(segment: Node, context: FrameContext) -> bool:
    """Return whether segment needs "I hope" to be a wish, as "(that) she gets the job" does."""
    subject = find_subject(segment)
    if segment.keys[0] == "that" and subject and subject.keys != ["that"]:
        return not context.follows_report
    if (
        not subject
        or subject.text == "I"
        or segment.keys[0] in ("may", "long", "hopefully", "here")
    ):
        return False
    verb = list_head_verbs(segment)[0]
    if verb.form == "past" or list_terms([verb.word]) & CUES["stative_verbs"]:
        return False
    if PROPER_NOUNS["calendar"].intersection(segment.text.split()) and "in" in segment.keys:
        return context.follows_hope  # "He gets out in May" is a fact.
    is_opening_event = (
        subject.text in ("you", "we") and not segment.start and is_wished_event(segment)
    )
    # With nothing else in the answer, "his visa comes through" can only be the wish.
    is_sole_event = context.is_whole_story and not context.is_memorial and is_plain_event(segment)
    return context.follows_hope or is_opening_event or is_sole_event


def is_plain_event(clause: Node) -> bool:
    first_leaf = clause.leaves[0]
    is_definite = first_leaf.label in DEFINITE_LABELS or first_leaf.key in DEFINITE_WORDS
    verb = list_head_verbs(clause)[0].key
    is_outcome = (
        first_leaf.key not in FUNCTION_WORDS
        and list_terms([verb]) & FRAGMENT_WORDS["outcome_verbs"]
    )
    if any(
        leaf.key in ("after", "before", "until") and leaf.find_ancestor("Subject")
        for leaf in clause.leaves
    ):
        return False  # "Peru before our knees go" is a noun phrase.
    is_doubtful = verb in FUNCTION_WORDS or "," in clause.keys or first_leaf.key == "my"
    return (
        bool(is_definite or is_outcome)
        and not is_doubtful
        and CUES["fact_markers"].isdisjoint(clause.keys[1:])
    )


def is_wished_event(phrase: Node) -> bool:
    verbs = list_terms([list_head_verbs(phrase)[0].word])
    return (
        bool(verbs & CUES["wished_verbs"] or "finally" in phrase.keys) and "me" not in phrase.keys
    )
