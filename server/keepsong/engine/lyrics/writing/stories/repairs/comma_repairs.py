"""Insertion of the comma after an opening phrase and before a term of address."""

from keepsong.engine.lyrics.writing.parsing.content_word_costs import USUAL_VOCATIVES
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

CLAUSE_INTRODUCERS = frozenset("appear believe hear hope out realize say seem think write".split())
TERMS_OF_ADDRESS = USUAL_VOCATIVES | CONTENT_WORDS["family_titles"]
PHRASE_END_SYMBOLS = frozenset({"OBJECT", "PRONOUN.s"})
GREETINGS = frozenset({"happy birthday", "happy anniversary", "good luck", "well done"})


def separate_final_address(segment: Node) -> None:
    if len(segment.leaves) > 1 and ends_with_address(segment):
        segment.leaves[-2].suffix = ","


def ends_with_address(segment: Node) -> bool:
    """Return True for "we'll keep making them Tia", but not for "we call her Tia"."""
    previous_leaf, last_leaf = segment.leaves[-2:]
    is_address = last_leaf.label == "RECIPIENT" or last_leaf.key in TERMS_OF_ADDRESS
    is_naming = list_terms(segment.keys) & {"call", "name", "nickname"}
    if not is_address or is_naming or last_leaf.replacement or last_leaf.find_ancestor("Vocative"):
        return False
    is_greeting = " ".join(segment.keys[-3:-1]) in GREETINGS
    return is_greeting or previous_leaf.symbol in PHRASE_END_SYMBOLS


def needs_opener_comma(opener: Node) -> bool:
    """Return False for "when she told Mom | the wind did it", where the opener may go on."""
    may_take_clause = (
        list_terms(opener.keys[-2:]) & CONTENT_WORDS["object_clause_verbs"]
        or list_terms(opener.keys[-1:]) & CLAUSE_INTRODUCERS
    )
    is_clause = opener.find_child("Subordinate") is not None
    # In "when it rained yesterday I", the second opener may belong to the first.
    has_second_opener = opener.parent and opener.parent.children[-1].find_child("Opener")
    return (is_clause or opener.text.endswith(" you")) and not (
        may_take_clause or has_second_opener
    )


def append_missing_comma(opener: Node) -> None:
    if opener.parent and not opener.parent.find_child("COMMA"):
        opener.leaves[-1].suffix = ","
