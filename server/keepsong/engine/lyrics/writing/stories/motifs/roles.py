"""The part that a noun phrase has in its sentence."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS, has_lemma
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

GOVERNOR_LABELS = ("Verb", "Prepositional", "Partitive", "Clause")
COMPARISONS = frozenset({"like", "as", "than"})
SETTING_PREPOSITIONS = frozenset(
    """against at behind by down during from in inside into near off on onto outside through to
    under with""".split()
)
JOINT_SUBJECTS = frozenset({"we", "you and I", "we both", "we all"})
SHARING_WORDS = frozenset("I me met my our us we".split())
VENUE_KINDS = frozenset(
    {MotifKind.PLACE, MotifKind.NAME, MotifKind.SPOT, MotifKind.EVENT, MotifKind.PASTIME}
)
SETTING_PROMINENCE = -0.7
SUBORDINATE_PROMINENCE = -0.3
THIRD_PARTY_PROMINENCE = -0.2
SINGERS_OWN_PROMINENCE = -0.2


def get_noun_phrase(node: Node) -> Node:
    """Return the innermost noun phrase above node, or else node itself."""
    return node.find_ancestor("Noun") or node


def list_segment_leaves(phrase: Node) -> list[Node]:
    """A conjunct that has become a statement keeps its ancestors, but they no longer contain it."""
    nodes = (phrase, *phrase.list_ancestors())
    return [node for node in nodes if phrase.leaves[0] in node.leaves][-1].leaves


def list_preceding_keys(phrase: Node, count: int) -> list[str]:
    """Return up to count lowercase words of the same segment that come just before phrase."""
    return [leaf.key for leaf in list_segment_leaves(phrase) if leaf.start < phrase.start][-count:]


def follows_listed_word(phrase: Node, list_name: str, distance: int = 1) -> bool:
    return not list_terms(list_preceding_keys(phrase, distance)).isdisjoint(MOTIF_WORDS[list_name])


def is_object_of(phrase: Node, list_name: str) -> bool:
    """Return whether phrase is the direct object of a verb of that list."""
    governor = phrase.find_ancestor(*GOVERNOR_LABELS)
    return governor is not None and has_lemma(governor.leaves[0], list_name)


def is_figurative(phrase: Node) -> bool:
    """Return True for "is a peach" and "eats like a horse", but not for "smells like lavender"."""
    for node in (phrase, *phrase.list_ancestors()):
        keys = list_preceding_keys(node, 2)
        if COMPARISONS.intersection(keys[-1:]) and node.parent and node.parent.label != "Verb":
            return "smell" not in list_terms(keys)
    subject = find_subject(phrase)
    is_favorite = subject and not {"favorite", "favourite"}.isdisjoint(subject.keys)
    return bool(phrase.find_role("Predicate")) and not is_favorite


def measure_prominence(phrase: Node, kind: MotifKind) -> float:
    """Return 0 for what a statement is about, and less for its setting or an aside."""
    subject = find_subject(phrase)
    subordinate = phrase.find_ancestor("Subordinate", "Relative")
    return (
        SINGERS_OWN_PROMINENCE * (phrase.leaves[0].text == "my")
        + SETTING_PROMINENCE * is_incidental_setting(phrase, kind)
        + SUBORDINATE_PROMINENCE * bool(subordinate and subordinate.parent)
        + THIRD_PARTY_PROMINENCE * bool(subject and subject.text not in ("you", *JOINT_SUBJECTS))
    )


def is_incidental_setting(phrase: Node, kind: MotifKind) -> bool:
    """Return True for "you worked at Costco", but not for a shared place: "we met at the rink"."""
    if SETTING_PREPOSITIONS.isdisjoint(list_preceding_keys(phrase, 1)):
        return False
    words = [leaf.text for leaf in list_segment_leaves(phrase)]
    is_shared = not (SHARING_WORDS.isdisjoint(words) and phrase.find_ancestor("Verb"))
    return not (kind in VENUE_KINDS and (is_shared or phrase.find_ancestor("Gerund")))
