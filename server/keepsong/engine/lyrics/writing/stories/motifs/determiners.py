"""The determiner that a noun phrase needs away from its story."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import GOVERNOR_LABELS, is_object_of
from keepsong.engine.lyrics.writing.stories.repairs.insertions import is_superlative

OPENING_DETERMINER_PATTERN = re.compile(r"^((an?|and|the|your|our|my) )+")
KEPT_DETERMINER_PATTERN = re.compile(r"my|y?our|[A-Z]\w+'s")
DEFINITE_DETERMINER_PATTERN = re.compile(
    r"an?|the|th(at|is|ose|ese)|his|her|their|one|another|.*'s?"
)
EXCLUDING_DETERMINERS = frozenset("any each every fewer less no what whatever which zero".split())
SERVED_KINDS = frozenset({MotifKind.FOOD, MotifKind.DRINK})


def remove_determiner(text: str) -> str:
    """Also remove the "and" or the article that a frame has added to a leaf's text."""
    return OPENING_DETERMINER_PATTERN.sub("", text)


def has_determiner(text: str) -> bool:
    return remove_determiner(text) != text


def choose_determiner(phrase: Node, nominal: Node, needs_article: bool) -> str | None:
    """Return the word to sing before nominal, or None if its own, such as "no", rules it out."""
    leaves = [leaf for leaf in phrase.leaves if leaf.start < nominal.start]
    typed = join_words(leaf.text for leaf in leaves)
    if not EXCLUDING_DETERMINERS.isdisjoint(leaf.key for leaf in leaves):
        return None
    if KEPT_DETERMINER_PATTERN.fullmatch(typed):
        return typed
    is_definite = DEFINITE_DETERMINER_PATTERN.fullmatch(typed.lower())
    return "the" if is_definite or needs_article else ""


def is_recipients_own(phrase: Node, kind: MotifKind) -> bool:
    """Return True for "makes the best jollof", "has a big laugh" and the fragment "grit"."""
    is_praised = "last" not in phrase.keys and any(map(is_superlative, phrase.keys))
    return is_made_by_recipient(phrase) and (
        kind is MotifKind.FEATURE or (is_praised and kind in SERVED_KINDS)
    )


def is_made_by_recipient(phrase: Node) -> bool:
    """Return True for a fragment, and for the object of a verb such as "you bake" or "you wear"."""
    subject = find_subject(phrase)
    if (subject and subject.text != "you") or phrase.find_child("Owner"):
        return False
    return not phrase.find_ancestor(*GOVERNOR_LABELS) or is_object_of(phrase, "making_verbs")
