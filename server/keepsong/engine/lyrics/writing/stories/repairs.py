"""Insertion of the small words that people leave out when they type."""

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import list_conjuncts, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import starts_with_vowel

MIN_LIST_LENGTH = 3
SUPERLATIVES = frozenset("best worst most first last only same".split())


def repair_segment(segment: Node) -> None:
    for node in segment.walk():
        is_outermost = node.parent is None or node.parent.label not in (node.label, "Item")
        if node.label == "List" and not node.find_role("Item") and is_outermost:
            items = list_items(node)
            # Two nouns with a comma may be in apposition, as in "Rome, the best week".
            join_last_item(segment, items if len(items) >= MIN_LIST_LENGTH else [])
        elif node.label in ("Adjective", "Verb", "Predicate") and is_outermost:
            join_last_item(segment, list_conjuncts(node)[::2])
        elif node.label == "Subject" and node.text.lower() in ("me and you", "you and me"):
            first, _, last = node.leaves
            first.replacement, last.replacement = "you", "I"


def join_last_item(segment: Node, items: list[Node]) -> None:
    """Turn "tea, cats, naps" into "tea, cats and naps"."""
    if len(items) < 2:
        return
    separator = segment.leaves[items[-1].start - segment.start - 1]
    next_keys = segment.keys[items[-1].end - segment.start :][:2]
    if separator.word == "," and not {"and", ","} & set(next_keys):
        separator.replacement = "and"


def insert_before(phrase: Node, words: str) -> None:
    first_leaf = phrase.leaves[0]
    first_leaf.replacement = f"{words} {first_leaf.text}".strip()


def insert_article(phrase: Node, is_indefinite: bool) -> None:
    """Give a noun phrase such as "best hugs" or "road trip" the article that it lacks."""
    first_leaf = phrase.leaves[0]
    if is_superlative(first_leaf.key):
        insert_before(phrase, "the")
    elif first_leaf.find_ancestor("Undetermined"):
        indefinite_article = "an" if starts_with_vowel(first_leaf.word) else "a"
        insert_before(phrase, indefinite_article if is_indefinite else "the")


def is_superlative(word: str) -> bool:
    is_inflected = word not in find_lemmas(word).get("ADJ", (word,))
    return word in SUPERLATIVES or (word.endswith("est") and is_inflected)
