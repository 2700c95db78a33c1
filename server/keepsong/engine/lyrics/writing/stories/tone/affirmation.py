"""The part of a statement that is literal, and has no negation or hardship."""

from collections.abc import Sequence
from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS
from keepsong.engine.lyrics.writing.stories.tone.statement_tones import (
    find_trouble_tones,
    is_affirmative,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

CLAUSE_JOINERS = frozenset(", and but when after because even until so".split())
BACK_REFERENCES = frozenset({"it", "them", "there", "they"})


def has_blocker(leaves: Sequence[Node]) -> bool:
    """Return whether leaves tell of a hardship, or have a word of the blockers list."""
    terms = list_asserted_terms(leaves)
    return "hardship" in find_trouble_tones(leaves) or not terms.isdisjoint(MOTIF_WORDS["blockers"])


def list_asserted_terms(leaves: Sequence[Node]) -> set[str]:
    """Return the terms of leaves, without a verb after "never" as in "never gives up"."""
    keys = [leaf.key for leaf in leaves]
    return list_terms(key for previous, key in pairwise(["", *keys]) if previous != "never")


def list_affirmed_leaves(leaves: Sequence[Node]) -> Sequence[Node]:
    """Return the clauses before any negative one: "loved sticks" of "loved sticks, hated baths".

    A negative clause that refers back, as in "saw Paris and hated it", leaves nothing.
    """
    if is_affirmative(leaves):
        return leaves
    for index in range(len(leaves) - 1, 0, -1):
        if leaves[index].key in BACK_REFERENCES:
            break
        if leaves[index].key in CLAUSE_JOINERS and is_affirmative(leaves[:index]):
            return () if leaves[index].find_ancestor("Subject") else leaves[:index]
    return ()
