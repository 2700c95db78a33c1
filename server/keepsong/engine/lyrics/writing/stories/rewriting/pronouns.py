"""Replacement of one pronoun or name."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_noun_function
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_plural
from keepsong.engine.lyrics.writing.stories.tree_queries import is_reflexive

SECOND_PERSON_PRONOUNS = {"POSSESSIVE": "your", "PRONOUN": "yours"}
NAMEABLE_PRONOUNS = frozenset({"he", "she", "him", "her", "his", "hers"})


def replace_with_you(leaf: Node, is_plural: bool = False) -> None:
    """Replace leaf with the form of "you" for its role, and make its verbs agree."""
    function = find_noun_function(leaf)
    if function and (genitive := function.find_child("GENITIVE")):
        leaf.replacement, genitive.replacement = "your", ""
    elif is_reflexive(leaf):
        leaf.replacement = "yourselves" if is_plural else "yourself"
    else:
        leaf.replacement = SECOND_PERSON_PRONOUNS.get(leaf.label, "you")
    if function and function.label == "Subject" and function.parent and leaf.text != "yours":
        conjugate_for_plural(function.parent)


def replace_with_name(leaf: Node, name: str) -> None:
    if leaf.key in NAMEABLE_PRONOUNS:
        leaf.replacement = f"{name}'s" if leaf.label in ("POSSESSIVE", "PRONOUN") else name
