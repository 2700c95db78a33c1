"""Insertion of the commas and the final "and" that typed lists lack."""

from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject, list_conjuncts, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

MIN_LIST_LENGTH = 3  # Two nouns with a comma may be in apposition, as in "Rome, the best week".
AFTERTHOUGHT_OPENERS = frozenset(
    "all especially even just maybe mostly not really whatever".split()
)
NON_ITEM_LABELS = frozenset({"ADJECTIVE", "TIME", "TAKES_GERUND"})
NON_ITEM_WORDS = CONTENT_WORDS["plural_modifiers"] | {"evening", "morning"}
TIME_PREPOSITIONS = frozenset({"after", "before", "despite", "during", "since"})
INDEFINITE_DETERMINERS = frozenset("a an less lots more no plenty some".split())
# The adjacent children of the rules of grammar.txt that omit a comma.
UNSEPARATED_LABELS = frozenset({("Item", "Item"), ("Item", "List"), ("Verb", "Verb")})


def punctuate_lists(segment: Node) -> None:
    for node in segment.walk():
        for left, right in pairwise(node.children):
            if (left.label, right.label) in UNSEPARATED_LABELS or is_misleading_joint(left, right):
                left.leaves[-1].suffix = ","
        insert_conjunction(node, segment)
    separate_list_items(segment.leaves)


def is_misleading_joint(item: Node, joint: Node) -> bool:
    """Return True for "a fresh start after the fire | and some peace", which needs a comma."""
    if item.label != "Item" or joint.keys != ["and"] or joint.parent is None:
        return False
    prepositions = {leaf.key for leaf in item.leaves if leaf.label == "PREPOSITION"}
    is_indefinite = joint.parent.children[-1].keys[0] in INDEFINITE_DETERMINERS
    return is_indefinite and not prepositions.isdisjoint(TIME_PREPOSITIONS)


def insert_conjunction(node: Node, segment: Node) -> None:
    match node.label:
        case "Noun" if len(items := list_items(node)) >= MIN_LIST_LENGTH:
            join_last_item(segment, items)
        case "Adjective" if node.find_child("ADJECTIVE") and node.find_child("Adjective"):
            separate_adjectives(node, segment)
        case "Verb" if node.form == "p" or may_extend_negation(node) or may_change_subject(node):
            pass
        case "Adjective" | "Verb":
            join_last_item(segment, list_conjuncts(node)[::2])


def may_extend_negation(phrase: Node) -> bool:
    """Return True for "cooks, never sits, sings", where "and sings" would fall under "never"."""
    keys = (phrase.parent if phrase.parent and phrase.parent.label == "Verb" else phrase).keys
    return "never" in keys and "," in keys[keys.index("never") :]


def may_change_subject(phrase: Node) -> bool:
    """Return True for "(tent) blew away, slept in the car", whose last verb implies "we"."""
    subject = find_subject(phrase)
    return (
        phrase.form == "past"
        and subject is not None
        and subject.leaves[-1].label in ("NOUN", "MASS")
    )


def separate_adjectives(phrase: Node, segment: Node) -> None:
    """Turn "kind caring funny" into "kind, caring, funny", but leave "bright red"."""
    first, second = phrase.leaves[:2]
    if "and" in segment.keys or second.key in CONTENT_WORDS["trait_adjectives"]:
        first.suffix = ","


def separate_list_items(leaves: list[Node]) -> None:
    """Turn "unicorns rainbows and glitter" into "unicorns, rainbows and glitter"."""
    for first, second, third in zip(leaves, leaves[1:], leaves[2:], strict=False):
        keys = {first.key, second.key}
        is_item = first.label not in NON_ITEM_LABELS and first.key not in NON_ITEM_WORDS
        if third.key != "and" or keys & FUNCTION_WORDS or not is_item:
            continue
        is_alike = keys <= CUES["blessings"] or all(key.endswith("ing") for key in keys)
        is_plural = first.symbol == "NOUN.p" and second.label in ("NOUN", "MASS")
        if is_alike or (is_plural and not first.replacement):
            first.suffix = ","


def join_last_item(segment: Node, items: list[Node]) -> None:
    """Turn "tea, cats, naps" into "tea, cats and naps", unless the list goes on."""
    if len(items) < 2 or items[0].find_ancestor("Subject") or is_afterthought(items[-1]):
        return
    separator = segment.leaves[items[-1].start - segment.start - 1]
    next_keys = segment.keys[items[-1].end - segment.start :][:1]
    if separator.word == "," and {"and", "but", ","}.isdisjoint(next_keys):
        separator.replacement = "and"


def is_afterthought(item: Node) -> bool:
    """Return True for "even naps", and for the participle of "found him, covered in fleas"."""
    first_leaf = item.leaves[0]
    is_participle = first_leaf.symbol == "INTRANSITIVE.past" and first_leaf.key.endswith("ed")
    return is_participle or is_comment(item.keys)


def is_comment(keys: list[str]) -> bool:
    """Return True for "especially naps" and "best day ever"."""
    return keys[0] in AFTERTHOUGHT_OPENERS or (keys[0] == "best" and keys[-1] == "ever")
