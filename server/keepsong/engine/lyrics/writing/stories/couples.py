"""Pronouns for one member of a couple."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
)
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.relationships import Gender, find_name_gender


def name_couple_members(leaves: Sequence[Node], recipient: Recipient) -> None:
    """Turn "he stood on her foot" into "Dad stood on Mum's foot" in a song for "Mum and Dad"."""
    members = " ".join(recipient.name_words).split(" and ")
    for gender in (Gender.FEMALE, Gender.MALE):
        names = [name for name in members if find_name_gender(name) is gender]
        if not names and len(members) == 2:  # The member whose name tells no gender
            names = [name for name in members if find_name_gender(name) is None]
        mentions = (
            leaf
            for leaf in leaves
            if gender in (PRONOUN_GENDERS.get(leaf.key), find_name_gender(leaf.word))
        )
        first = next(mentions, None)
        if len(names) == 1 and first and first.key in ("he", "she", "him", "her", "his"):
            first.replacement = f"{names[0]}'s" if first.label == "POSSESSIVE" else names[0]
