"""References to one member of a couple, or of another group of named recipients."""

import re
from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.syntax import find_main_clause
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import create_antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
)
from keepsong.engine.lyrics.writing.stories.pronouns import replace_with_name, replace_with_you
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.relationships import Gender, find_name_gender
from keepsong.engine.lyrics.writing.stories.vocabulary import list_relations

SINGULAR_GENDERS = (Gender.FEMALE, Gender.MALE)


def address_couple_members(leaves: Sequence[Node], recipient: Recipient) -> None:
    """Turn "he stood on her foot" into "Dad, you stood on Mum's foot" for "Mum and Dad"."""
    addressee = last_named = None
    for leaf, member in list_member_references(leaves, recipient):
        if member == addressee:
            replace_with_you(leaf)
        elif is_main_subject(leaf):
            replace_with_you(leaf)
            leaf.replacement = f"{member}, {leaf.text}"
            addressee, last_named = member, None
        elif member != last_named:
            replace_with_name(leaf, member)
            last_named = member


def list_member_references(
    leaves: Sequence[Node], recipient: Recipient
) -> Iterator[tuple[Node, str]]:
    """Yield each name or pronoun in leaves that stands for one member, with the member's name."""
    members = re.split(r",? and |, ", " ".join(recipient.name_words))
    referents = {gender: find_member(members, gender) for gender in SINGULAR_GENDERS}
    for leaf in leaves:
        if member := next((name for name in members if is_member_name(leaf, name)), None):
            referents |= {
                gender: member
                for gender in SINGULAR_GENDERS
                if find_member(members, gender) == member
            }
            yield leaf, member
        elif leaf.key in PRONOUN_GENDERS and (member := referents.get(PRONOUN_GENDERS[leaf.key])):
            yield leaf, member
        elif (other := create_antecedent(leaf)) and other.gender:
            referents[other.gender] = None


def find_member(members: Sequence[str], gender: Gender) -> str | None:
    """Return the only member of gender, or else the only one whose name tells no gender."""
    names = [name for name in members if find_name_gender(name) is gender]
    if not names and len(members) == 2:
        names = [name for name in members if find_name_gender(name) is None]
    return names[0] if len(names) == 1 else None


def is_member_name(leaf: Node, name: str) -> bool:
    is_whole_phrase = (
        leaf.label == "NAME" and leaf.find_role("Noun") and not leaf.find_role("Conjunct", "Item")
    )
    return bool(is_whole_phrase and list_relations(leaf.word) & list_relations(name))


def is_main_subject(leaf: Node) -> bool:
    subject = leaf.find_role("Subject")
    return subject is not None and subject.parent is find_main_clause(leaf.find_root())
