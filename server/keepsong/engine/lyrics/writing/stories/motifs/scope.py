"""The words of a statement that no negation, dislike or mishap applies to.

Such a negative cue applies to its own scope, such as a clause or a list item, and to nested scopes.
"""

import re
from collections import defaultdict
from collections.abc import Sequence
from itertools import groupby

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import has_lemma
from keepsong.engine.lyrics.writing.stories.tone.affirmation import BACK_REFERENCES
from keepsong.engine.lyrics.writing.stories.tone.statement_tones import is_affirmative

RELATIVE_LABELS = ("Relative", "GapClause")
SCOPE_LABELS = ("Subordinate", "Item", *RELATIVE_LABELS)
CONJUNCT_LABELS = ("Verb", "Adjective", "Predicate")
PHRASE_NEGATORS = frozenset({"no", "without", "less", "fewer"})
PRAISE_PATTERN = re.compile(
    r"^(nobody|no one) .+ (like|better than) you( do| did| can)?$|\blike (nobody|no one) else$"
)


def list_positive_spans(leaves: Sequence[Node]) -> list[list[Node]]:
    """Return the spans outside negative scopes: "loved sticks" of "loved sticks, hated baths"."""
    negative_leaves = find_negative_leaves(leaves)
    runs = groupby(leaves, key=lambda leaf: leaf not in negative_leaves)
    return [list(run) for is_positive, run in runs if is_positive]


def find_negative_leaves(leaves: Sequence[Node]) -> set[Node]:
    if not has_negative_cue(leaves):
        return set()
    leaves_by_scope = defaultdict[Node, list[Node]](list)
    for leaf in leaves:
        leaves_by_scope[find_scope(leaf)].append(leaf)
    negative_leaves = {
        leaf
        for scope, own_leaves in leaves_by_scope.items()
        if has_negative_cue(own_leaves)
        for leaf in list_affected_leaves(scope, leaves)
    }
    return negative_leaves or set(leaves)  # The cue's words are in several scopes.


def has_negative_cue(leaves: Sequence[Node]) -> bool:
    return not is_affirmative([leaf for leaf in leaves if not is_exempt_cue(leaf)])


def is_exempt_cue(leaf: Node) -> bool:
    """Return True for "argue", the noun of "bus stop" and "nobody makes gumbo like you"."""
    if leaf.key in ("nobody", "no"):
        return bool(PRAISE_PATTERN.search(leaf.find_root().text))
    return has_lemma(leaf, "exempt_cues") or (leaf.key == "stop" and leaf.label == "NOUN")


def find_scope(leaf: Node) -> Node:
    return next(filter(is_scope, leaf.list_ancestors()), leaf.find_root())


def is_scope(node: Node) -> bool:
    is_negated_phrase = node.label in ("Noun", "Prepositional") and node.keys[0] in PHRASE_NEGATORS
    is_negated_object = is_negated_phrase and not node.find_ancestor("Subject")
    return node.label in SCOPE_LABELS or is_negated_object or is_conjunct(node)


def is_conjunct(node: Node) -> bool:
    """Return False after "or", which continues a negation: "can't ski or surf"."""
    siblings = node.parent.children if node.parent else ()
    is_coordinated = [sibling.label for sibling in siblings[::2]] == [node.label] * 2
    return is_coordinated and node.label in CONJUNCT_LABELS and "or" not in siblings[1].keys


def list_affected_leaves(scope: Node, leaves: Sequence[Node]) -> Sequence[Node]:
    """Return the leaves of scope, those that it refers back to, and a fragment that follows it."""
    indexes = [index for index, leaf in enumerate(leaves) if leaf in scope.leaves]
    start, end = indexes[0], indexes[-1] + 1
    is_dislike = any(has_lemma(leaf, "retracting_words") for leaf in scope.leaves)
    if BACK_REFERENCES.intersection(scope.keys) or (is_dislike and scope.label in RELATIVE_LABELS):
        start = 0  # As in "saw Paris and hated it".
    return leaves[start:] if scope.parent is None else leaves[start:end]
