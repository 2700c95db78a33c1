"""Repairs of the articles and plurals that learners and hasty typists leave out."""

from keepsong.engine.lyrics.writing.parsing.morphology import (
    is_plain_noun,
    list_lemmas,
    list_plurals,
)
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, WORD_CLASSES
from keepsong.engine.lyrics.writing.prosody import choose_indefinite_article
from keepsong.engine.lyrics.writing.stories.tree_queries import list_following_leaves
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

DETERMINED_NOUNS = CONTENT_WORDS["determined_nouns"] | CUES["definite_places"]
DEFINITE_MODIFIERS = frozenset("best first last only same whole worst wrong".split())
COMPARISON_WORDS = frozenset({"as", "how", "so", "too"})  # No article can precede them.
LOCATING_PREPOSITIONS = frozenset("across at behind in into near on onto through under".split())
# The object of one of these verbs is usually new to the listener, so it takes "a".
INTRODUCING_VERBS = frozenset(
    """adopt be become bring build buy drive find get give have make need read ride send sing tell
    want wear write""".split()
)


def repair_object(phrase: Node) -> None:
    """Turn "for two hour" into "for two hours", and "has bad day" into "has a bad day"."""
    head = find_head_noun(phrase)
    if head is None or head.word not in DETERMINED_NOUNS or head.replacement:
        return
    *modifiers, _ = phrase.leaves[: head.end - phrase.start]
    if may_stay_bare(head):
        return
    if is_plural_quantity(modifiers):
        head.replacement = list_plurals(head.key)[0]
    elif article := choose_article(phrase, modifiers):
        phrase.leaves[0].replacement = f"{article} {phrase.leaves[0].text}"


def may_stay_bare(noun: Node) -> bool:
    """Return True for "table 9", "boy or girl", "teacher of the year" and a misparsed compound."""
    later_keys = [leaf.key for leaf in list_following_leaves(noun)]
    first, second, third, *_ = [*later_keys, "", "", ""]
    is_award = (first, second) == ("of", "the") and third in CONTENT_WORDS["time_nouns"]
    is_pair = first == "or" or (first == "to" and second in DETERMINED_NOUNS)  # "Farm to table"
    is_repeated = noun.find_root().keys.count(noun.key) > 1  # "Coast to coast"
    is_numbered = first.isdigit() or first in WORD_CLASSES["NUMBER"]
    return is_award or is_pair or is_repeated or is_numbered or is_plain_noun(first)


def is_plural_quantity(modifiers: list[Node]) -> bool:
    return [leaf.key for leaf in modifiers] in (["two"], ["three"], ["four"], ["five"], ["many"])


def choose_article(phrase: Node, modifiers: list[Node]) -> str | None:
    """Return the article of an object that lacks one, if its governing word shows which."""
    governing_phrase = phrase.find_ancestor("Verb", "Prepositional", "Partitive", "Gap", "Adjunct")
    if not (governing_phrase and {leaf.label for leaf in modifiers} <= {"ADJECTIVE", "DEGREE"}):
        return None
    governor = governing_phrase.leaves[0]
    word_pairs = {f"{governor.key} {phrase.keys[0]}", " ".join(phrase.keys[:2])}
    if phrase.keys[0] in COMPARISON_WORDS or word_pairs & CONTENT_WORDS["bare_idioms"]:
        return None
    if modifiers and modifiers[0].key in DEFINITE_MODIFIERS:
        return "the"
    is_journey = governor.key in ("from", "to") and phrase.keys[0] in CUES["definite_places"]
    if (is_journey or governor.key in LOCATING_PREPOSITIONS) and not modifiers:
        return "the"
    is_introduced = governor.label == "BE" or list_lemmas(governor.key) & INTRODUCING_VERBS
    if is_introduced or governor.key in LOCATING_PREPOSITIONS | {"like", "with"}:
        return choose_indefinite_article(phrase.keys[0])
    return None
