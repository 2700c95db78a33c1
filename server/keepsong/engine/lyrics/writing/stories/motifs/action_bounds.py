"""Where the words of an action can end and still make sense away from their story."""

from collections.abc import Iterator, Sequence
from itertools import pairwise, starmap

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.determiners import has_determiner
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.noun_kinds import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.motifs.nouns import is_uncounted
from keepsong.engine.lyrics.writing.stories.motifs.things import list_things
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import NOUN_KINDS, has_lemma

MAX_WORD_COUNT = 12
MIN_DISTINCTIVE_SALIENCE = 1.5
# Words that refer to something outside the action.
REFERRING_WORDS = frozenset(
    """it its them they their he him his she her there that this what one ones mine yours same
    too anyway also back even and ,""".split()
)
SHORTHAND_WORDS = frozenset("2 4 b4 lol oops".split())
TIME_PREPOSITIONS = frozenset("after before during until till since".split())
PLACE_PREPOSITIONS = frozenset("at behind by in on through under with".split())
COUNTED_KINDS = frozenset({MotifKind.EVENT, MotifKind.GOAL, MotifKind.NATURE, MotifKind.OBJECT})
OPTIONAL_LABELS = frozenset({"Time", "Subordinate", "Gerund"})


def list_complete_actions(leaves: Sequence[Node]) -> Iterator[Sequence[Node]]:
    """Yield each short prefix of leaves, which start at a verb, that is a complete action."""
    if not leaves:
        return
    if len(leaves) <= MAX_WORD_COUNT:
        yield leaves
    for index in range(min(len(leaves) - 1, MAX_WORD_COUNT), 1, -1):
        can_end = leaves[index - 1].label in (*NOUN_LABELS, "PARTICLE", "OBJECT")
        if can_end and starts_optional_part(leaves[index], leaves[:index]):
            yield leaves[:index]
    if has_lemma(leaves[0], "complete_verbs"):
        yield leaves[:1]


def starts_optional_part(leaf: Node, action: Sequence[Node]) -> bool:
    verb = action[0]
    phrases = list_phrases_from(leaf)
    labels = {node.label for node in phrases}
    if leaf.label == "COMMA":
        return leaf.parent in verb.list_ancestors()
    if "Joint" in labels:
        return phrases[-1].parent in verb.list_ancestors()
    if has_lemma(verb, "habit_verbs"):  # "Knows the weather" needs its "wherever I am".
        return False
    is_place = leaf.key in PLACE_PREPOSITIONS and is_complete_without_place(action)
    is_optional_phrase = "Prepositional" in labels and (is_place or leaf.key in TIME_PREPOSITIONS)
    return is_optional_phrase or ("Adjunct" in labels and bool(labels & OPTIONAL_LABELS))


def is_complete_without_place(action: Sequence[Node]) -> bool:
    """After a common thing, the place or the manner is the point: "peeled apples in one strip"."""
    saliences = (thing.salience for _, thing in list_things(action))
    is_distinctive = max(saliences, default=0) >= MIN_DISTINCTIVE_SALIENCE
    return is_distinctive and not has_lemma(action[0], "placing_verbs")


def list_phrases_from(leaf: Node) -> list[Node]:
    """Return the phrases that start with leaf, innermost first."""
    return [node for node in leaf.list_ancestors() if node.start == leaf.start]


def is_self_contained(action: Sequence[Node]) -> bool:
    segment = action[0].find_root()
    return (
        (len(action) > 1 or has_lemma(action[0], "complete_verbs"))
        and action[-1].end <= segment.end
        and not any(leaf.text in REFERRING_WORDS or leaf.label == "QUOTE" for leaf in action)
        and not any(map(is_shorthand, action[1:]))
        and not any(starmap(lacks_apostrophe, pairwise(action)))
    )


def is_shorthand(leaf: Node) -> bool:
    """Return True for "b4", and for a noun without its article, as in "finished thesis"."""
    phrase = leaf.find_ancestor("Noun")
    is_bare = leaf.symbol == "NOUN.s" and phrase is not None and phrase.leaves == [leaf]
    is_counted = NOUN_KINDS.get(leaf.key) in COUNTED_KINDS and not is_uncounted([leaf.key])
    lacks_article = is_bare and is_counted and not has_determiner(leaf.text)
    return lacks_article or leaf.key in SHORTHAND_WORDS


def lacks_apostrophe(leaf: Node, next_leaf: Node) -> bool:
    """Return True for "every patients name"."""
    return leaf.symbol == "NOUN.p" and next_leaf.symbol == "NOUN.s"
