"""The words before a keyword that stop it from selecting its topic."""

from collections.abc import Sequence
from itertools import pairwise, takewhile

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.topics.keywords import Tokens
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

CLAUSE_BOUNDARIES = frozenset(", and because but so until when".split())
# After a negation, these affirm what follows: "never stop dancing".
NEGATIVE_VERBS = frozenset("fail forget lose miss resist stop wait without".split())
# These reject what follows within REJECTION_DISTANCE words: "less coffee", "instead of studying".
REJECTIONS = frozenset("afraid allergic fewer instead less quit scared terrified than".split())
REJECTION_DISTANCE = 3
BACKGROUND_MARKERS = frozenset({"after", "before", "despite"})
DETERMINERS = frozenset("a an every my our the your".split())
INTENT_DISTANCE = 4
INTENT_VERBS = frozenset("forget mean plan pretend promise refuse suppose try want".split())


def remove_double_negatives(leaves: Sequence[Node]) -> list[Node]:
    paired_leaves = {
        leaf
        for first, second in pairwise(leaves)
        if first.key in CUES["negation"] and list_lemmas(second.word) & NEGATIVE_VERBS
        for leaf in (first, second)
    }
    return [leaf for leaf in leaves if leaf not in paired_leaves]


def asserts_next_word(tokens: Tokens, kind: StoryKind) -> bool:
    if ends_in_negation(tokens) or ends_in_background_marker(tokens):
        return False
    return kind is StoryKind.WISH or not ends_in_intent(tokens)


def ends_in_negation(tokens: Tokens) -> bool:
    """Return whether the last clause of tokens negates, dislikes or rejects what follows it."""
    clause = list(takewhile(CLAUSE_BOUNDARIES.isdisjoint, reversed(tokens)))
    lemmas = frozenset[str]().union(*clause)
    if lemmas & CUES["negation"]:
        return lemmas.isdisjoint(NEGATIVE_VERBS)
    nearest = frozenset[str]().union(*clause[:REJECTION_DISTANCE])
    is_rejected = "more" not in nearest and nearest & REJECTIONS  # Not in "less work more golf".
    return bool(is_rejected or lemmas & CUES["dislike"])


def ends_in_background_marker(tokens: Tokens) -> bool:
    """Return True for "you did my hair before the", whose next word only dates the story."""
    words = [lemmas for lemmas in tokens[-2:] if lemmas.isdisjoint(DETERMINERS)]
    return any(lemmas & BACKGROUND_MARKERS for lemmas in words[-1:])


def ends_in_intent(tokens: Tokens) -> bool:
    """Return True for "you wanted to" and "you pretend to be a", whose act did not happen."""
    pairs = pairwise(tokens[-INTENT_DISTANCE:])
    return any(first & INTENT_VERBS and "to" in second for first, second in pairs)
