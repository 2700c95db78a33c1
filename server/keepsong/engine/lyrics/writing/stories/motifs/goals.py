"""The things of a wish that it looks forward to."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.determiners import SERVED_KINDS, has_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import list_preceding_keys
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import has_lemma

DEPARTURE_WORDS = frozenset("about after away before from off out past than until".split())
DESTINATION_KINDS = frozenset({MotifKind.PLACE, MotifKind.SPOT, MotifKind.EVENT})
DESTINATION_PREPOSITIONS = frozenset("around at by in on to".split())
GOAL_KINDS = DESTINATION_KINDS | {MotifKind.GOAL, MotifKind.NAME, MotifKind.STUDY}
REPETITION_WORDS = frozenset("another endless keep lots more plenty unlimited".split())


def describe_goal(head: Node, motif: Motif, sung_words: Sequence[str]) -> Motif | None:
    """Return "Alaska", "the caravan" or "more tomatoes", since "tomatoes" cannot come true."""
    if not is_wished_for(head, motif):
        return None
    if motif.kind in GOAL_KINDS:
        return motif
    if has_determiner(motif.text):
        is_owned = head.form == "p" and motif.text.startswith("your ")
        return None if is_owned or motif.kind in (*SERVED_KINDS, MotifKind.FEATURE) else motif
    is_repeated = not REPETITION_WORDS.isdisjoint(sung_words)
    return replace(motif, text=f"more {motif.text}") if is_repeated else None


def is_wished_for(head: Node, motif: Motif) -> bool:
    """Return True for "gets to Alaska" and "more chai", but not for "comes home from Dubai"."""
    phrase = head.find_ancestor("Noun") or head
    ancestors = phrase.list_ancestors()
    prepositions = {node.keys[0] for node in ancestors if node.label == "Prepositional"}
    if prepositions & DEPARTURE_WORDS or phrase.find_ancestor("Subordinate", "Relative"):
        return False
    if phrase.find_ancestor("Subject"):  # "Your bakery opens", unlike "the heron leaves".
        return motif.text.startswith(("your ", "our "))
    verb_phrase = phrase.find_ancestor("Verb")
    if verb_phrase is None or has_lemma(verb_phrase.leaves[0], "goal_verbs"):
        return True
    is_destination = not DESTINATION_PREPOSITIONS.isdisjoint(list_preceding_keys(phrase, 1))
    return is_destination and motif.kind in DESTINATION_KINDS
