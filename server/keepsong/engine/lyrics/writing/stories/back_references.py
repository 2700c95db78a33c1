"""Statements that make no sense unless the statement before them is sung."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import takewhile

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import Statement
from keepsong.engine.lyrics.writing.stories.recipients.relationships import find_name_gender
from keepsong.engine.lyrics.writing.stories.rewriting.pronouns import NAMEABLE_PRONOUNS
from keepsong.engine.lyrics.writing.stories.vocabulary import is_role_noun

INANIMATE_PRONOUNS = frozenset({"it", "its", "they", "them", "their"})
# As the first word, these point back: "that was 2018".
DEMONSTRATIVES = frozenset({"that", "those", "neither", "both", "instead", "then"})


def refers_back(group: Group) -> bool:
    opening = list(takewhile(lambda leaf: leaf.label not in ("NOUN", "MASS"), group.leaves))
    has_pronoun = any(
        leaf.text in INANIMATE_PRONOUNS or is_locative_pronoun(leaf) for leaf in opening
    )
    is_linked = not {"but", "so", "then"}.isdisjoint(group.connectors)
    return has_pronoun or is_linked or group.leaves[0].text in DEMONSTRATIVES


def is_locative_pronoun(leaf: Node) -> bool:
    return leaf.key == "there" and leaf.label != "SUBJECT"


def link_to_antecedents(statements: Iterable[Statement]) -> list[Statement]:
    """Set needs_previous from each "he" or "she" back to the statement that names a person."""
    story = list(statements)
    has_unresolved_pronoun = False
    for index in reversed(range(len(story))):
        words = [word.text.strip(',"').partition("'")[0] for word in story[index].words]
        opening = list_words_before_person(words)
        has_unresolved_pronoun = not NAMEABLE_PRONOUNS.isdisjoint(opening) or (
            has_unresolved_pronoun and opening == words
        )
        needs_previous = index > 0 and (has_unresolved_pronoun or story[index].needs_previous)
        story[index] = replace(story[index], needs_previous=needs_previous)
    return story


def list_words_before_person(words: Sequence[str]) -> list[str]:
    return list(takewhile(lambda word: not (is_role_noun(word) or find_name_gender(word)), words))
