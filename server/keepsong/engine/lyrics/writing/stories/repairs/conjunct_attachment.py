"""Coordinated verbs that parse under an inner clause, but belong to the outer subject."""

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
    list_conjuncts,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, is_role_noun, list_terms

SINGULAR_PRONOUNS = frozenset({"he", "she", "himself", "herself"})


def list_misattached_verbs(phrase: Node) -> list[Node]:
    """Return "calls" for "he knows when something is wrong and calls"."""
    if not any(verb.form == "s" for verb in list_head_verbs(phrase)):
        return []
    inner_clauses = (
        node
        for node in phrase.leaves[-1].list_ancestors()
        if node.label in ("Clause", "Relative") and node.start > phrase.start
    )
    return [verb for clause in inner_clauses for verb in list_outer_verbs(clause)]


def list_outer_verbs(clause: Node) -> list[Node]:
    """Return the verbs of the first conjunct of clause that is not its own, and of later ones."""
    predicate = clause.find_child("Verb")
    if predicate and predicate.find_child("Hedge", "PREVERB"):
        predicate = predicate.find_child("Verb")
    parts = list_conjuncts(predicate) if predicate and clause.keys[0] != "who" else []
    for index in range(2, len(parts), 2):
        if has_outer_subject(parts[index], parts[index - 1], clause):
            return [verb for conjunct in parts[index::2] for verb in list_head_verbs(conjunct)]
    return []


def has_outer_subject(conjunct: Node, joint: Node, clause: Node) -> bool:
    objects = {leaf.key for leaf in conjunct.leaves if leaf.label == "OBJECT"}
    if conjunct.form != "s" or clause.keys[0] in SINGULAR_PRONOUNS or objects & {"him", "her"}:
        return False
    if clause.label == "Relative":  # "A truck that barely runs and loves it"
        return bool(objects & {"it", "them"})
    is_set_off = joint.label == "Joint" and joint.keys[0] == ","
    if is_set_off or SINGULAR_PRONOUNS.intersection(conjunct.keys):
        return True
    is_state = list_terms(conjunct.keys[:1]) & PEOPLE["condition_verbs"]
    return not (is_state or has_animate_subject(clause))


def has_animate_subject(clause: Node) -> bool:
    subject = clause.find_child("Subject")
    head = find_head_noun(subject) if subject else None
    return head is not None and (head.label == "NAME" or is_role_noun(head.word))
