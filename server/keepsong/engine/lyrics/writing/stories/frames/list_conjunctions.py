"""The "and" that a typed list lacks before its last item."""

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.frames.context import DESCRIPTION_FRAMES
from keepsong.engine.lyrics.writing.stories.frames.fragment_lists import (
    MAX_ITEM_LENGTH,
    PORTRAIT_FRAMES,
    FragmentList,
    is_list_item,
)
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import may_be_vocative
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs.list_repairs import is_comment
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

MIN_MEMORY_LIST_LENGTH = 3  # The second of two nouns is often the setting: "lessons, Kmart lot".
QUALIFIERS = frozenset("any every lots only part same so still too".split())
ITEM_LABELS = ("Noun", "Undetermined", "Gerund")
DESCRIPTION_LABELS = (*ITEM_LABELS, "Adjective", "Predicate")

Item = list[Node]  # The leaves between two separators.


def insert_final_conjunction(fragments: FragmentList) -> None:
    last = fragments[-1]
    if not can_take_conjunction(fragments):
        return
    items = [item for fragment in fragments for item in split_items(fragment.group.leaves)]
    labels = DESCRIPTION_LABELS if last.frame in DESCRIPTION_FRAMES else ITEM_LABELS
    if not (is_open_list(items, last.context.kind) and can_end_list(items[-1], labels)):
        return
    if previous_leaves := last.group.leaves[: last.group.leaves.index(items[-1][0])]:
        replace_comma(previous_leaves[-1])
    elif last.group.connectors in ([], [","]):
        last.group.connectors = ["and"]


def can_take_conjunction(fragments: FragmentList) -> bool:
    last = fragments[-1]
    is_unframed = last.frame == "none" and len(fragments) == 1
    # "Loud and red lipstick" would read as one noun phrase.
    follows_adjective = [item.group.head.label for item in fragments[-2:-1]] == ["Adjective"]
    is_mixed = follows_adjective and last.frame in PORTRAIT_FRAMES
    return is_list_item(last) and not (last.context.purpose or is_unframed or is_mixed)


def split_items(leaves: list[Node]) -> list[Item]:
    items: list[Item] = [[]]
    for leaf in leaves:
        if leaf.text != ",":
            items[-1].append(leaf)
        if "," in (leaf.text, leaf.suffix):
            items.append([])
    return [item for item in items if item]


def is_open_list(items: list[Item], kind: StoryKind) -> bool:
    """Return whether the last two items are short, alike and without a conjunction."""
    last_items = items[-2:]
    words = {word for item in last_items for leaf in item for word in leaf.text.split()}
    is_short = all(len(item) <= MAX_ITEM_LENGTH for item in last_items)
    is_plural = all(item[-1].form == "p" for item in last_items)
    is_alike = kind is not StoryKind.MEMORY or len(items) >= MIN_MEMORY_LIST_LENGTH or is_plural
    return (
        len(items) > 1 and is_short and is_alike and words.isdisjoint({"and", "but", "or", "then"})
    )


def can_end_list(item: Item, labels: tuple[str, ...]) -> bool:
    is_phrase = any(
        node.label in labels and (node.start, node.end) == (item[0].start, item[-1].end)
        for node in item[0].list_ancestors()
    )
    return is_phrase and not (
        may_be_name(item[0]) or may_be_vocative(item) or is_afterthought(item)
    )


def may_be_name(leaf: Node) -> bool:
    is_name = leaf.label in ("NAME", "RECIPIENT") or not is_common_word(leaf.key)
    return is_name and leaf.key not in PROPER_SPELLINGS


def is_afterthought(item: Item) -> bool:
    """Return True for "lots of them", "seven times" and "no pressure"."""
    keys = [leaf.key for leaf in item]
    is_count = item[0].label == "NUMBER" and list_lemmas(keys[-1]) & CONTENT_WORDS["time_nouns"]
    return (
        bool(is_count)
        or is_comment(keys)
        or keys[0] in QUALIFIERS
        or " ".join(keys) in CUES["formulas"] - {"rest"}
    )


def replace_comma(leaf: Node) -> None:
    """Replace leaf, or the comma after it, with "and"."""
    if leaf.text == ",":
        leaf.word = leaf.replacement = "and"
    else:
        leaf.replacement, leaf.suffix = f"{leaf.text} and", ""
