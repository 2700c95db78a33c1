"""The recipient's pronouns, as the stories imply them."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import (
    Antecedent,
    create_antecedent,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender, find_name_gender


def infer_gender(stories: Sequence[Sequence[Sentence]], name: str, is_idea: bool) -> Gender | None:
    """Return the gender of the pronouns that no third party explains, or else that of name."""
    story_leaves = [[leaf for item in story for leaf in list_leaves(item)] for story in stories]
    # A pronoun that no story explains comes before one that an earlier story may explain.
    genders = list(list_unexplained_genders([leaf for leaves in story_leaves for leaf in leaves]))
    if not (is_idea and names_living_third_party(story_leaves[0])):
        for leaves in story_leaves:
            genders.extend(list_unexplained_genders(leaves))
    name_gender = find_name_gender(name)
    return min(
        genders,
        key=lambda gender: (gender is not name_gender, gender is Gender.NEUTRAL),
        default=name_gender,
    )


def names_living_third_party(leaves: Sequence[Node]) -> bool:
    return any(
        other.gender in (Gender.FEMALE, Gender.MALE) and not other.has_died
        for other in filter(None, map(create_antecedent, leaves))
    )


def list_unexplained_genders(leaves: Sequence[Node]) -> Iterator[Gender]:
    antecedents: list[Antecedent] = []
    for leaf in leaves:
        gender = PRONOUN_GENDERS.get(leaf.key)
        if gender and not any(can_refer_to(leaf, other) for other in antecedents):
            yield gender
        if antecedent := create_antecedent(leaf):
            antecedents.append(antecedent)


def can_refer_to(pronoun: Node, antecedent: Antecedent) -> bool:
    gender = PRONOUN_GENDERS[pronoun.key]
    if not antecedent.accepts(gender):
        return False
    subject = find_subject(pronoun)
    if pronoun.label == "POSSESSIVE" and gender is not Gender.NEUTRAL:
        if subject is None:
            return antecedent.gender is gender and antecedent.noun not in pronoun.find_root().leaves
        return subject.leaves[0].label != "RECIPIENT"
    return not (pronoun.label == "OBJECT" and subject and antecedent.noun in subject.leaves)
