"""The role of a word in its statement, which decides whether the statement is about it."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import VERB_PHRASE_LABELS
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.vocabulary import is_person_noun

NOUN_LABELS = ("NOUN", "MASS", "NAME", "PASTIME", "TIME", "ADJECTIVE")
SIDE_CLAUSE_LABELS = ("Subordinate", "Relative", "Opener", "Time")
SETTING_PREPOSITIONS = frozenset("along at by down in into off on through to under up".split())
OBJECT_PREPOSITIONS = frozenset({"about", "of"})
# In "our day at the lake", these leave the setting as the topic.
OCCASION_NOUNS = frozenset(
    "afternoon day evening holiday hour memory morning night time trip visit week weekend".split()
)


def list_possible_roles(leaf: Node) -> Iterator[str]:
    if leaf.label in NOUN_LABELS:
        yield from ("nouns", "settings")
    elif leaf.form:
        yield "verbs"


def is_verb(leaf: Node) -> bool:
    return bool(leaf.form) and leaf.parent is not None and leaf.parent.label in VERB_PHRASE_LABELS


def has_main_role(leaf: Node, role: str) -> bool:
    """Return whether the segment of leaf is about it, in role."""
    if is_unlisted_name(leaf) or leaf.find_role("Modifier") or is_owned_by_another(leaf):
        return False  # A cat named Biscuit, "garden gate" or "Mom's house".
    if is_in_side_clause(leaf):
        return False
    preposition = find_preposition(leaf)
    if role == "settings":
        return preposition in SETTING_PREPOSITIONS
    return role == "verbs" or preposition in (None, *OBJECT_PREPOSITIONS) or is_complement(leaf)


def names_object(leaves: Sequence[Node]) -> bool:
    """Return True for "you took a toaster to the library", whose setting is incidental."""
    return any(
        leaf.label in ("NOUN", "MASS")
        and not is_person_noun(leaf.word)
        and list_lemmas(leaf.word).isdisjoint(OCCASION_NOUNS)
        and (has_main_role(leaf, "nouns") or find_preposition(leaf) == "with")
        for leaf in leaves
    )


def is_complement(leaf: Node) -> bool:
    """Return True for the last word of "obsessed with dinosaurs"."""
    phrase = leaf.find_ancestor("Prepositional")
    if phrase is None or phrase.keys[0] != "with":
        return False
    leaves = leaf.find_root().leaves
    return any(item.end == phrase.start and item.label == "ADJECTIVE" for item in leaves)


def is_in_side_clause(leaf: Node) -> bool:
    inner_ancestors = leaf.list_ancestors()[:-1]
    is_in_clause = any(node.label in SIDE_CLAUSE_LABELS for node in inner_ancestors)
    return is_in_clause or any(node.leaves[0].key == "without" for node in inner_ancestors)


def find_preposition(leaf: Node) -> str | None:
    phrase = leaf.find_ancestor("Prepositional", "Verb")
    return phrase.keys[0] if phrase and phrase.label == "Prepositional" else None


def is_literal_mention(leaf: Node) -> bool:
    """Return False for "like a tractor", "no car" and the first word of "helicopter shot"."""
    phrase = leaf.find_ancestor("Noun")
    is_absent = phrase is not None and phrase.leaves[0].key == "no"
    is_simile = find_preposition(leaf) in ("like", "than")
    return not (is_absent or is_simile or is_unlisted_name(leaf) or leaf.find_role("Modifier"))


def is_unlisted_name(leaf: Node) -> bool:
    return leaf.label in ("NAME", "RECIPIENT") and leaf.key not in PROPER_SPELLINGS


def is_owned_by_another(leaf: Node) -> bool:
    """Return True for the last word of "Mom's house"."""
    phrase = leaf.find_ancestor("Noun")
    owner = phrase.find_child("Owner") if phrase else None
    return owner is not None and owner.text.endswith("'s")
