"""Pronouns whose antecedent is in an earlier story, and so in an earlier verse."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    Referent,
)
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender, find_name_gender
from keepsong.engine.lyrics.writing.stories.rewriting.pronouns import (
    NAMEABLE_PRONOUNS,
    replace_with_name,
)

# What is said of someone who has died.
POSTHUMOUS_PATTERN = re.compile(
    r"s?he ((would|'d) (be|have been|'ve been) (\w+ ){0,2}(proud|thrilled|bursting)"
    r"|(would|'d) (have|'ve) loved|(is|'s) (watching over|looking down))"
)


def is_posthumous_subject(pronoun: Node, discourse: Discourse) -> bool:
    """Return True for "he would be so proud" after any story in which a third party died."""
    clause = pronoun.find_ancestor(*CLAUSE_LABELS)
    if not (
        clause and clause.leaves[0] is pronoun and POSTHUMOUS_PATTERN.match(" ".join(clause.keys))
    ):
        return False
    others = (*discourse.earlier_antecedents, *discourse.antecedents)
    has_died = any(
        other.has_died and other.accepts(PRONOUN_GENDERS[pronoun.key]) for other in others
    )
    return has_died and not discourse.recipient.has_died


def name_distant_referents(discourse: Discourse) -> None:
    """Turn "he would be proud" into "your dad would be proud" in a story that has not named him."""
    for gender in (Gender.FEMALE, Gender.MALE):
        pronoun = find_unintroduced_pronoun(gender, discourse)
        if pronoun and (referent := find_distant_referent(pronoun, discourse)):
            replace_with_name(pronoun, describe_antecedent(referent))


def find_unintroduced_pronoun(gender: Gender, discourse: Discourse) -> Node | None:
    """Return the story's first word for a third party of gender, if it is a pronoun."""
    for leaf in discourse.leaves:
        if may_be_third_party(leaf, gender, discourse):
            return leaf if leaf.key in NAMEABLE_PRONOUNS else None
    return None


def may_be_third_party(leaf: Node, gender: Gender, discourse: Discourse) -> bool:
    if leaf.key in PRONOUN_GENDERS:
        return PRONOUN_GENDERS[leaf.key] is gender and discourse.references[leaf] is Referent.OTHER
    is_antecedent = any(
        other.noun is leaf and other.accepts(gender) for other in discourse.antecedents
    )
    return is_antecedent or (leaf.label == "NAME" and find_name_gender(leaf.word) is gender)


def find_distant_referent(pronoun: Node, discourse: Discourse) -> Antecedent | None:
    """Return the only earlier third party of the pronoun's gender, or else the only pet."""
    others = {other.noun.key: other for other in reversed(discourse.earlier_antecedents)}.values()
    people = [other for other in others if other.gender is PRONOUN_GENDERS[pronoun.key]]
    unknown = [other for other in others if other.gender is None]
    candidates = people or [other for other in unknown if other.is_pet and len(unknown) == 1]
    return candidates[0] if len(candidates) == 1 else None


def describe_antecedent(antecedent: Antecedent) -> str:
    noun = antecedent.noun
    phrase = noun.find_ancestor("Noun")
    if noun.label == "NAME":
        return (phrase or noun).text
    owner = phrase.find_child("Owner") if phrase else None
    return f"{owner.text if owner else 'the'} {noun.text}"
