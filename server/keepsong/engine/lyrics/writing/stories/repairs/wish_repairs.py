"""Replacement of "wish" with "hope" before an event that is still possible."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_main_clause, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.noun_readings import may_be_noun_phrase
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

REAL_MODALS = frozenset({"can", "will", "'ll", "won't"})
UNMARKED_VERBS = CUES["invariable_verbs"] | {"be"}  # These can be past or subjunctive.
# After "wish", these can be the receiver: "I wish you love", "I wish her green lights".
RECEIVER_WORDS = frozenset({"everybody", "everyone", "her", "you"})


def repair_wish(phrase: Node) -> None:
    """Turn "wish the scan comes back clear" into "hope the scan comes back clear"."""
    verb, complement = phrase.children[0], phrase.find_child("Complement")
    if verb.key != "wish" or complement is None:
        return
    clause = find_main_clause(complement.children[0])
    if clause and is_possible_event(clause, verb):
        verb.replacement = "hope"


def is_possible_event(clause: Node, wish: Node) -> bool:
    """Return False for "she could see us", and for "she is here" and "I know", which are unreal."""
    verb = list_head_verbs(clause)[0]
    if verb.key in UNMARKED_VERBS or not {"here", "still"}.isdisjoint(clause.keys):
        return False
    is_present = verb.form in ("s", "p") and clause.keys[0] != "i"
    return verb.key in REAL_MODALS or (is_present and not may_be_double_object(clause, wish))


def may_be_double_object(clause: Node, wish: Node) -> bool:
    """Return whether clause may be a misparsed receiver and noun phrase, as "you rest" is."""
    first_leaf, predicate = clause.leaves[0], clause.find_child("Verb")
    is_receiver = first_leaf.key in RECEIVER_WORDS or first_leaf.label in ("NAME", "RECIPIENT")
    may_be_noun = predicate is None or may_be_noun_phrase(predicate) or len(predicate.leaves) == 1
    return is_receiver and clause.start == wish.end and may_be_noun
