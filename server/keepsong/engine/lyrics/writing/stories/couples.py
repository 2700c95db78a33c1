"""References to one member of a couple, or of another group of named recipients."""

import re
from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.syntax import find_main_clause
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import (
    Antecedent,
    create_antecedent,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.pronouns import replace_with_name, replace_with_you
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.relationships import Gender, find_name_gender
from keepsong.engine.lyrics.writing.stories.vocabulary import list_relations


def address_couple_members(leaves: Sequence[Node], recipient: Recipient, is_wish: bool) -> None:
    """Turn "he stood on her foot" into "Dad, you stood on Mum's foot" for "Mum and Dad".

    If is_wish, members are only named, because "I hope" may be put before their clause.
    """
    addressee = last_named = None
    for leaf, member in list_member_references(leaves, recipient):
        if member == addressee or (is_main_subject(leaf) and not is_wish):
            address_member(leaf, vocative="" if member == addressee else f"{member}, ")
            addressee, last_named = member, last_named if member == addressee else None
        elif member != last_named:
            replace_with_name(leaf, member)
            last_named = member


def address_member(leaf: Node, vocative: str) -> None:
    for owner in get_noun_phrase(leaf).leaves[:-1]:
        owner.omit_words()
    replace_with_you(leaf)
    leaf.replacement = vocative + leaf.text


def list_member_references(
    leaves: Sequence[Node], recipient: Recipient
) -> Iterator[tuple[Node, str]]:
    """Yield each name or pronoun in leaves that stands for one member, with the member's name."""
    members = re.split(r",? and |, ", " ".join(recipient.name_words))
    rivals: dict[Gender | None, Antecedent] = {}
    for leaf in leaves:
        if gender := PRONOUN_GENDERS.get(leaf.key):
            if (member := find_member(members, gender)) and not is_rivals(leaf, rivals.get(gender)):
                yield leaf, member
        elif member := next((name for name in members if is_member_name(leaf, name)), None):
            rivals.pop(find_name_gender(member), None)
            yield leaf, member
        elif other := create_antecedent(leaf):
            rivals[other.gender] = other


def is_rivals(pronoun: Node, rival: Antecedent | None) -> bool:
    return rival is not None and (rival.is_subject or pronoun.label == "OBJECT")


def find_member(members: Sequence[str], gender: Gender) -> str | None:
    """Return the only member of gender, or else the only one whose name tells no gender."""
    names = [name for name in members if find_name_gender(name) is gender]
    if not names and len(members) == 2 and gender is not Gender.NEUTRAL:
        names = [name for name in members if find_name_gender(name) is None]
    return names[0] if len(names) == 1 else None


def is_member_name(leaf: Node, name: str) -> bool:
    """Return True for "Dad" and "my dad", but not for "her dad" or "Mum and Dad"."""
    phrase = get_noun_phrase(leaf)
    is_whole = phrase.keys[:-1] in ([], ["my"], ["our"]) and phrase.end == leaf.end
    is_named = phrase is not leaf and list_relations(leaf.word) & list_relations(name)
    return bool(is_named and is_whole) and not phrase.find_role("Conjunct", "Item")


def get_noun_phrase(leaf: Node) -> Node:
    """Return the phrase of a noun or a name. Any other leaf is its own phrase."""
    phrase = leaf.find_ancestor("Noun") if leaf.label in ("MASS", "NAME", "NOUN") else None
    return phrase or leaf


def is_main_subject(leaf: Node) -> bool:
    subject = get_noun_phrase(leaf).find_role("Subject")
    return subject is not None and subject.parent is find_main_clause(leaf.find_root())
