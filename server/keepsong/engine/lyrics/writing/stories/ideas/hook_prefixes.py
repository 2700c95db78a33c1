"""The points at which a sentence can be cut to make a hook."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.ideas.subject_kinds import is_gerund
from keepsong.engine.lyrics.writing.stories.ideas.words import is_content_word

# A phrase is still complete when it is cut before one of these.
OPTIONAL_LABELS = frozenset({"Adjunct", "Relative", "Reduced", "Joint", "COMMA"})
TIME_CONJUNCTIONS = frozenset({"after", "before", "since", "until"})
AUXILIARIES = frozenset("are gets got had has have is was were".split())
GENERIC_NOUNS = frozenset(
    """anyone boy day everyone girl guy man moment nobody one people person someone things time way
    woman""".split()
)


def list_prefixes(sentence: Sentence) -> Iterator[str]:
    """Yield the text of sentence, and then each prefix of it that is a complete phrase."""
    leaves = list_leaves(sentence)
    ends = [len(leaves), *(list_phrase_ends(sentence[0]) if sentence[0].children else ())]
    for end in ends:
        is_whole = end == len(leaves)
        if is_whole or (
            can_cut_between(leaves[end - 1], leaves[end]) and not cuts_clause(leaves, end)
        ):
            text = join_words(leaf.text for leaf in leaves[:end]).replace("how much I ", "I ")
            yield text.removeprefix("me ") if sentence[0].label == "Scene" else text


def can_cut_between(leaf: Node, next_leaf: Node) -> bool:
    """Return False for "a robot who falls | in love", "bus | stop" and "church | 's"."""
    needs_complement = leaf.label in ("INTRANSITIVE", "OBJECT") or leaf.key in GENERIC_NOUNS
    precedes_noun = is_content_word(next_leaf.key) and "NOUN" in find_lemmas(next_leaf.key)
    is_compound = leaf.label in ("NOUN", "MASS") and precedes_noun and not is_gerund(next_leaf.key)
    return not (needs_complement or is_compound or next_leaf.key == "'s")


def cuts_clause(leaves: Sequence[Node], end: int) -> bool:
    """Return True for "his last night before the light | is automated"."""
    has_conjunction = any(leaf.key in TIME_CONJUNCTIONS for leaf in leaves[:end])
    return has_conjunction and leaves[end].key in AUXILIARIES


def list_phrase_ends(phrase: Node) -> Iterator[int]:
    yield phrase.end
    for node in phrase.walk():
        subject = node.find_ancestor("Subject")
        if node.label == "GapClause" and node.parent and node.parent.label == "Noun":
            yield node.start
        if node.find_ancestor("Opener", "Modifier", "GapClause") or (subject and subject.start):
            continue
        modifies_noun = node.parent is not None and node.parent.label in ("Noun", "Undetermined")
        if node.label in OPTIONAL_LABELS or (node.label == "Prepositional" and modifies_noun):
            yield node.start
        elif node.label == "Noun" and not node.start:
            yield node.end
