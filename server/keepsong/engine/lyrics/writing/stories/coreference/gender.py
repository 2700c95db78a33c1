"""The recipient's pronouns, as the stories imply them."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import (
    Antecedent,
    create_antecedent,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS
from keepsong.engine.lyrics.writing.stories.recipient import Gender, find_name_gender


def infer_gender(stories: Sequence[Sequence[Sentence]], name: str) -> Gender | None:
    """Return the gender of the pronouns that no third party explains, or else that of name."""
    all_sentences = [sentence for story in stories for sentence in story]
    # A pronoun that no story explains comes before one that an earlier story may explain.
    genders = [
        item for story in (all_sentences, *stories) for item in list_unexplained_genders(story)
    ]
    name_gender = find_name_gender(name)
    return min(
        genders,
        key=lambda gender: (gender is not name_gender, gender is Gender.NEUTRAL),
        default=name_gender,
    )


def list_unexplained_genders(story: Sequence[Sentence]) -> Iterator[Gender]:
    antecedents: list[Antecedent] = []
    for leaf in (leaf for sentence in story for leaf in list_leaves(sentence)):
        gender = PRONOUN_GENDERS.get(leaf.key)
        if gender and not any(can_refer_to(leaf, other) for other in antecedents):
            yield gender
        antecedents.extend(filter(None, [create_antecedent(leaf)]))


def can_refer_to(pronoun: Node, antecedent: Antecedent) -> bool:
    gender = PRONOUN_GENDERS[pronoun.key]
    if not antecedent.accepts(gender):
        return False
    subject = find_subject(pronoun)
    if pronoun.label == "POSSESSIVE" and gender is not Gender.NEUTRAL:
        return subject is not None and subject.leaves[0].label != "RECIPIENT"
    return not (pronoun.label == "OBJECT" and subject and antecedent.noun in subject.leaves)
