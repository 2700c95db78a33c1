"""The words of a statement that no negation, dislike or mishap applies to."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import has_lemma
from keepsong.engine.lyrics.writing.stories.tones import is_affirmative

JOINER_LABELS = ("COMMA", "CONJUNCTION", "SUBORDINATOR")
PHRASE_NEGATORS = frozenset({"no", "without", "less", "fewer"})
BACK_REFERENCES = frozenset({"it", "them", "there", "they"})


def list_welcome_parts(leaves: Sequence[Node]) -> list[Sequence[Node]]:
    """Return "loved sticks" of "loved sticks, hated baths".

    A negative clause that refers back, as in "saw Paris and hated it", removes those before it.
    """
    parts: list[Sequence[Node]] = []
    for clause in split_clauses(leaves):
        part = remove_negated_phrase(clause)
        if is_affirmative([leaf for leaf in part if not is_harmless(leaf)]):
            parts.append(part)
        elif any(leaf.key in BACK_REFERENCES for leaf in clause):
            parts.clear()
    return parts


def split_clauses(leaves: Sequence[Node]) -> Iterator[Sequence[Node]]:
    start = 0
    for index, leaf in enumerate(leaves):
        if index and joins_clauses(leaf):
            yield leaves[start:index]
            start = index
    yield leaves[start:]


def joins_clauses(leaf: Node) -> bool:
    """Return False inside a negation, as in "hates olives and jam" or "can't ski or surf"."""
    phrase = leaf.parent and (leaf.parent.parent if leaf.parent.label == "Joint" else leaf.parent)
    if leaf.label not in JOINER_LABELS or phrase is None or leaf.key in ("or", "nor"):
        return False
    is_finite = phrase.label == "Verb" and phrase.form in ("s", "past")
    return is_finite or phrase.label == "Subordinate"


def remove_negated_phrase(clause: Sequence[Node]) -> Sequence[Node]:
    """Return "a house in Coorg with" of "a house in Coorg with no wifi"."""
    for index, leaf in enumerate(clause):
        if leaf.key in PHRASE_NEGATORS and leaf.find_ancestor("Prepositional"):
            return clause[:index]
    return clause


def is_harmless(leaf: Node) -> bool:
    """Return True for "argue" and the noun of "bus stop", which spoil none of the things named."""
    return has_lemma(leaf, "harmless_troubles") or (leaf.key == "stop" and leaf.label == "NOUN")
