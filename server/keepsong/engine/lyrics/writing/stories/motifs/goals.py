"""The things of a wish that it looks forward to."""

import re
from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.determiners import (
    SERVED_KINDS,
    has_determiner,
    remove_determiner,
)
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import (
    JOINT_SUBJECTS,
    get_noun_phrase,
    list_preceding_keys,
)
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import has_lemma

DEPARTURE_WORDS = frozenset("about after away before from off out past than until with".split())
DESTINATION_KINDS = frozenset({MotifKind.PLACE, MotifKind.SPOT, MotifKind.EVENT})
DESTINATION_PREPOSITIONS = frozenset("around at by in on to".split())
GOAL_KINDS = frozenset({MotifKind.EVENT, MotifKind.GOAL})
REPEATABLE_KINDS = SERVED_KINDS | {MotifKind.EVENT, MotifKind.NATURE, MotifKind.PASTIME}
REPETITION_WORDS = frozenset("another endless keep lots more plenty unlimited".split())


def describe_goal(head: Node, motif: Motif, sung_words: Sequence[str]) -> Motif | None:
    """Return "Alaska", "that cabin" or "more tomatoes", but nothing for "a printer that works"."""
    if not is_wished_for(head, motif):
        return None
    if motif.kind is MotifKind.PLACE:
        return None if is_team(motif, sung_words) else motif
    is_repeatable = motif.kind in REPEATABLE_KINDS and not has_determiner(motif.text)
    if is_repeatable and not REPETITION_WORDS.isdisjoint(sung_words):
        return replace(motif, text=f"more {motif.text}", kind=MotifKind.GOAL)
    if motif.kind in GOAL_KINDS or has_lemma(head, "goal_nouns"):
        return replace(motif, text=write_reference(head, motif), kind=MotifKind.GOAL)
    return None


def is_team(place: Motif, sung_words: Sequence[str]) -> bool:
    return re.search(rf"{re.escape(place.text)} (to )?(win|beat)", " ".join(sung_words)) is not None


def write_reference(head: Node, motif: Motif) -> str:
    """Return "that cabin" for the wish "a cabin"."""
    is_indefinite = get_noun_phrase(head).keys[0] in ("a", "an")
    return f"that {remove_determiner(motif.text)}" if is_indefinite else motif.text


def is_wished_for(head: Node, motif: Motif) -> bool:
    """Return True for "gets to Alaska" and "more chai", but not for "comes home from Dubai"."""
    phrase = get_noun_phrase(head)
    ancestors = phrase.list_ancestors()
    prepositions = {node.keys[0] for node in ancestors if node.label == "Prepositional"}
    if prepositions & DEPARTURE_WORDS or phrase.find_ancestor("Subordinate", "Relative"):
        return False
    if phrase.find_ancestor("Subject"):  # "Your bakery opens", unlike "the heron leaves".
        return motif.text.startswith(("your ", "our "))
    subject = find_subject(phrase)
    if subject and subject.text not in ("I", "you", *JOINT_SUBJECTS):
        return False
    verb_phrase = phrase.find_ancestor("Verb")
    if verb_phrase is None or has_lemma(verb_phrase.leaves[0], "goal_verbs"):
        return True
    is_destination = not DESTINATION_PREPOSITIONS.isdisjoint(list_preceding_keys(phrase, 1))
    return is_destination and motif.kind in DESTINATION_KINDS
