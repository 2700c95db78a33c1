"""Correction of a "her" that was parsed as an object instead of a possessive, or the reverse."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    Discourse,
    has_recipient_subject,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import list_following_leaves
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS

COOKING_VERBS = frozenset("make makes bake bakes cook cooks".split())
SUPPORT_PATTERN = re.compile(r"((\b(who|that|always|all|will)|'ll) ha(ve|s|d)|'ve got) her back$")
DETERMINING_LABELS = frozenset({"DETERMINER", "POSSESSIVE", "PRONOUN", "WH", "WH_ADVERB"})


def correct_case(leaf: Node, discourse: Discourse) -> None:
    if is_wish_receiver(leaf) or is_misread_agent(leaf):
        leaf.replacement = "you"
    elif leaf.label == "OBJECT" and is_misread_owner(leaf, discourse):
        leaf.replacement = "your"


def is_misread_owner(leaf: Node, discourse: Discourse) -> bool:
    """Return whether leaf is a "her" that was parsed as an object but cannot be one."""
    if states_support(leaf) and not discourse.recipient.has_died:
        return True
    phrase = leaf.find_ancestor("Verb")
    if phrase is None or not precedes_bare_noun(leaf, phrase):
        return False
    # As in "I still make her scones".
    is_recipe = discourse.recipient.has_died and phrase.keys[0] in COOKING_VERBS
    return is_recipe or has_recipient_subject(leaf, discourse.references)  # "She makes her dresses"


def states_support(leaf: Node) -> bool:
    """Return True for "I'll always have her back", but not for "it's good to have her back"."""
    root = leaf.find_root()
    return SUPPORT_PATTERN.search(" ".join(root.keys[: leaf.end + 1 - root.start])) is not None


def is_misread_agent(leaf: Node) -> bool:
    """Return True for "I watched her walk across the stage", but not "I loved her walk"."""
    phrase, noun = leaf.find_ancestor("Verb"), leaf.find_ancestor("Noun")
    if not (phrase and noun and phrase.start + 1 == leaf.start):
        return False
    if phrase.find_child("Bare", "Gerund", "Complement"):  # "I watched her train pull away"
        return False
    head = find_head_noun(noun)
    is_act = head is not None and head.start == leaf.end and head.key in FRAGMENT_WORDS["acts"]
    return is_act and not list_lemmas(phrase.keys[0]).isdisjoint({"help", "see", "watch"})


def is_wish_receiver(leaf: Node) -> bool:
    """Return True for "I wish her green lights", but not for "I wish her knee would heal"."""
    phrase = leaf.find_ancestor("Verb", "Clause")
    is_wish = phrase and phrase.label == "Verb" and phrase.keys[0] in ("wish", "wishing")
    return bool(phrase and is_wish and phrase.leaves[1] is leaf)


def precedes_bare_noun(pronoun: Node, verb_phrase: Node) -> bool:
    """Return whether a second object without a determiner, or "last" or "next", follows pronoun."""
    next_leaves = list_following_leaves(pronoun)[:1]
    if any(leaf.key in ("last", "next") for leaf in next_leaves):
        follows_verb = pronoun.start == verb_phrase.start + 1
        return follows_verb and verb_phrase.find_ancestor("Bare", "Infinitive") is None
    direct_object = verb_phrase.find_child("Object")
    is_adjacent = direct_object is not None and direct_object.start == pronoun.end
    return is_adjacent and next_leaves[0].label not in DETERMINING_LABELS
