"""Insertion of the comma after an opening phrase and before a term of address."""

from keepsong.engine.lyrics.writing.parsing.content_word_costs import USUAL_VOCATIVES
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.coreference.literal_mentions import (
    NAMING_WORDS,
    is_ordinary_word,
)
from keepsong.engine.lyrics.writing.stories.junctions import LEADING_CATEGORIES
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

CLAUSE_INTRODUCERS = frozenset("appear believe hear hope out realize say seem think write".split())
TERMS_OF_ADDRESS = USUAL_VOCATIVES | CONTENT_WORDS["family_titles"]
COPULAS = NAMING_WORDS | {"remain", "stay"}
PHRASE_END_SYMBOLS = frozenset({"OBJECT", "PRONOUN.s"})
MESSAGE_ENDINGS = frozenset(
    {"happy birthday", "happy anniversary", "good luck", "well done", "me proud", "us proud"}
)


def separate_final_address(segment: Node) -> None:
    if len(segment.leaves) > 1 and ends_with_address(segment):
        segment.leaves[-2].suffix = ","


def ends_with_address(segment: Node) -> bool:
    """Return True for "we'll keep making them Tia", but not for "we call her Tia"."""
    previous_leaf, last_leaf = segment.leaves[-2:]
    is_naming = list_terms(segment.keys) & {"call", "name", "nickname"}
    if is_naming or last_leaf.replacement or last_leaf.find_ancestor("Vocative"):
        return False
    is_address = last_leaf.label == "RECIPIENT" or last_leaf.key in TERMS_OF_ADDRESS
    if " ".join(segment.keys[-3:-1]) in MESSAGE_ENDINGS:
        return is_address or last_leaf.label == "NAME"
    if last_leaf.label == "RECIPIENT" and is_vocative_mention(last_leaf, previous_leaf):
        return True
    return is_address and previous_leaf.symbol in PHRASE_END_SYMBOLS


def is_vocative_mention(mention: Node, previous_leaf: Node) -> bool:
    """Return True for "never change Ana", but not for "always be Ana" or "keep spreading joy"."""
    is_complement = mention.find_role("Predicate") or previous_leaf.key in COPULAS
    is_joined = previous_leaf.label in LEADING_CATEGORIES or previous_leaf.key == ","
    is_modified = previous_leaf.label == "ADJECTIVE" and previous_leaf.start == 0  # "Classic Ana"
    return not (is_complement or is_joined or is_modified or is_ordinary_word(mention))


def needs_opener_comma(opener: Node) -> bool:
    """Return False for "when she told Mom | the wind did it", where the opener may go on."""
    may_take_clause = (
        list_terms(opener.keys[-2:]) & CONTENT_WORDS["object_clause_verbs"]
        or list_terms(opener.keys[-1:]) & CLAUSE_INTRODUCERS
    )
    is_clause = opener.find_child("Subordinate") is not None
    # In "when it rained yesterday I", the second opener may belong to the first.
    has_second_opener = opener.parent and opener.parent.children[-1].find_child("Opener")
    return (is_clause or opener.text.endswith(" you")) and not (
        may_take_clause or has_second_opener
    )


def append_missing_comma(opener: Node) -> None:
    if opener.parent and not opener.parent.find_child("COMMA"):
        opener.leaves[-1].suffix = ","
