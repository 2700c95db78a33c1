"""Queries on parse trees that several steps of story analysis share."""

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    find_head_noun,
    find_subject,
    list_enclosing_verbs,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms


def list_following_leaves(node: Node) -> list[Node]:
    """Return the words after node in its segment."""
    return [leaf for leaf in node.find_root().leaves if leaf.start >= node.end]


def find_innermost_predicate(phrase: Node) -> Node:
    while inner_predicate := phrase.find_child("Predicate"):
        phrase = inner_predicate
    return phrase


def get_enclosing_clause(leaf: Node) -> Node:
    """Return the innermost clause that contains leaf, or leaf itself in a fragment."""
    return leaf.find_ancestor(*CLAUSE_LABELS) or leaf


def find_subject_head(node: Node) -> Node | None:
    subject = find_subject(node)
    return find_head_noun(subject) if subject else None


def is_reflexive(pronoun: Node) -> bool:
    return pronoun.key.endswith(("self", "selves"))


def list_verb_terms(leaf: Node) -> set[str]:
    return list_terms(verb.word for verb in list_enclosing_verbs(leaf))


def list_sung_terms(phrase: Node) -> set[str]:
    return list_terms(leaf.text for leaf in phrase.leaves)


def list_outer_terms(segment: Node) -> set[str]:
    """Return the terms of a fragment, without those of the clauses inside it."""
    inner_labels = ("Clause", "GapClause", "Relative", "Embedded")
    return list_terms(leaf.text for leaf in segment.leaves if not leaf.find_ancestor(*inner_labels))


def has_verb(phrase: Node, lemmas: frozenset[str]) -> bool:
    return not lemmas.isdisjoint(list_lemmas(list_head_verbs(phrase)[0].key))
