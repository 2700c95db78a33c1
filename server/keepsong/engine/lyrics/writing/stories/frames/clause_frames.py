"""Frames for clauses, most of which need none."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tree_queries import has_verb
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    FRAGMENT_WORDS,
    PERSONAL_SUBJECTS,
)

DEFINITE_LABELS = frozenset({"SUBJECT", "POSSESSIVE", "NAME"})
DEFINITE_WORDS = frozenset("all everything that the these things this those".split())
WISH_MARKERS = frozenset({"here", "hopefully", "long", "may"})  # As a first word: "long may she".
UNREAL_VERBS = frozenset({"could", "would", "had", "hadn't", "were"})  # "That he could see us"


def choose_clause_frame(segment: Node, context: FrameContext) -> str:
    if is_recalled_time(segment, context):
        return "recollection"
    if context.starts_memory and has_subject_both(segment):
        return "you" if context.is_for_couple else "we"
    if context.kind is not StoryKind.WISH or not is_unmarked_wish(segment, context):
        return "none"
    is_unreal = any(verb.key in UNREAL_VERBS for verb in list_head_verbs(segment))
    return "unreal_wish" if is_unreal else "hope"


def has_subject_both(clause: Node) -> bool:
    subject = clause.find_child("Subject")
    return subject is not None and subject.keys == ["both"]


def is_recalled_time(clause: Node, context: FrameContext) -> bool:
    """Return True for "that time we met", and for a "when" that may have no main clause."""
    if clause.keys[:2] in (["that", "time"], ["the", "time"]):
        return True
    subject = find_subject(clause)
    has_personal_subject = subject is not None and subject.text in PERSONAL_SUBJECTS
    has_main_clause = has_personal_subject or "," in clause.keys
    return context.starts_memory and clause.keys[0] == "when" and not has_main_clause


def is_unmarked_wish(segment: Node, context: FrameContext) -> bool:
    """Return whether segment needs "I hope" to be a wish, as "(that) she gets the job" does."""
    subject = find_subject(segment)
    if segment.keys[0] == "that" and subject and subject.keys != ["that"]:
        return not context.follows_report
    if not subject or subject.text == "I" or segment.keys[0] in WISH_MARKERS:
        return False
    if list_head_verbs(segment)[0].form == "past" or has_verb(segment, CUES["stative_verbs"]):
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
    is_outcome = first_leaf.key not in FUNCTION_WORDS and has_verb(
        clause, FRAGMENT_WORDS["outcome_verbs"]
    )
    is_ambiguous = verb in FUNCTION_WORDS or "," in clause.keys or first_leaf.key == "my"
    return (
        (is_definite or is_outcome)
        and not (is_ambiguous or has_time_limit_in_subject(clause))
        and CUES["fact_markers"].isdisjoint(clause.keys[1:])
    )


def has_time_limit_in_subject(clause: Node) -> bool:
    """Return True for "Peru before our knees go", which is a noun phrase and not a clause."""
    conjunctions = (leaf for leaf in clause.leaves if leaf.key in ("after", "before", "until"))
    return any(leaf.find_ancestor("Subject") for leaf in conjunctions)


def is_wished_event(phrase: Node) -> bool:
    has_wish_cue = has_verb(phrase, CUES["wished_verbs"]) or "finally" in phrase.keys
    return has_wish_cue and "me" not in phrase.keys
