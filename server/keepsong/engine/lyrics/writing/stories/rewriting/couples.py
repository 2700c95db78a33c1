"""Pronouns for one member of a couple, or of another group of named recipients."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender, find_name_gender
from keepsong.engine.lyrics.writing.stories.rewriting.pronouns import replace_with_name


def name_couple_members(leaves: Sequence[Node], recipient: Recipient) -> None:
    """Turn "he stood on her foot" into "Dad stood on Mum's foot" in a song for "Mum and Dad"."""
    members = recipient.member_names
    for gender in (Gender.FEMALE, Gender.MALE):
        mentions = (
            leaf
            for leaf in leaves
            if gender in (PRONOUN_GENDERS.get(leaf.key), find_name_gender(leaf.word))
        )
        if (member := find_member(members, gender)) and (first_mention := next(mentions, None)):
            replace_with_name(first_mention, member)


def find_member(members: Sequence[str], gender: Gender) -> str | None:
    """Return the only member of gender, or else the only one whose name tells no gender."""
    names = [name for name in members if find_name_gender(name) is gender]
    if not names and len(members) == 2:
        names = [name for name in members if find_name_gender(name) is None]
    return names[0] if len(names) == 1 else None
