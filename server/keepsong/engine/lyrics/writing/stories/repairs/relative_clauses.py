"""Recognition of relative clauses without a pronoun that were parsed as main clauses."""

from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS

MAX_SHORT_CLAUSE_LENGTH = 5
ANTECEDENT_LABELS = frozenset({"MASS", "NOUN", "PRONOUN", "TIME", "'much'"})
STRANDABLE_PREPOSITIONS = frozenset("about at for from of on with".split())


def may_be_relative(segment: Node, previous_leaf: Node) -> bool:
    """Return True for a clause such as "she saved" or "we ever gave her" right after a noun."""
    is_antecedent = previous_leaf.label in ANTECEDENT_LABELS or previous_leaf.key == "else"
    if segment.label != "Clause" or not is_antecedent:
        return False
    return (
        "ever" in segment.keys[1:3]
        or segment.text.endswith((" be", " let go"))
        or has_stranded_preposition(segment)
        or any(lacks_object(leaf, segment) for leaf in segment.leaves)
    )


def has_stranded_preposition(clause: Node) -> bool:
    """Return True for "I was working on" and "I was working on for weeks"."""
    return any(
        key in STRANDABLE_PREPOSITIONS and next_key in ("", "for", "this")
        for key, next_key in pairwise([*clause.keys, ""])
    )


def lacks_object(verb: Node, clause: Node) -> bool:
    lemmas = list_lemmas(verb.key)
    if verb.label != "INTRANSITIVE" or lemmas & CONTENT_WORDS["intransitive_verbs"]:
        return False
    is_short = len(clause.leaves) <= MAX_SHORT_CLAUSE_LENGTH and clause.leaves[0].label == "SUBJECT"
    return (is_short and verb.end == clause.end) or bool(lemmas & CONTENT_WORDS["transitive_verbs"])
