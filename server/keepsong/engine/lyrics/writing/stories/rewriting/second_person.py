"""Rewriting of references to the recipient as "you"."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    Discourse,
    References,
    Referent,
)
from keepsong.engine.lyrics.writing.stories.coreference.distant_referents import (
    name_distant_referents,
)
from keepsong.engine.lyrics.writing.stories.coreference.gender import infer_gender
from keepsong.engine.lyrics.writing.stories.coreference.resolution import (
    find_omissible_clause,
    resolve_story,
)
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender, find_gender
from keepsong.engine.lyrics.writing.stories.repairs.her_case import correct_case
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_plural
from keepsong.engine.lyrics.writing.stories.rewriting.couples import name_couple_members
from keepsong.engine.lyrics.writing.stories.rewriting.generic_you import (
    FIRST_PERSON_PRONOUNS,
    is_generic_you,
    replace_generic_you,
)
from keepsong.engine.lyrics.writing.stories.rewriting.pronouns import replace_with_you
from keepsong.engine.lyrics.writing.stories.tree_queries import is_reflexive

GENERAL_PRONOUNS = {"your": "their", "yourself": "themselves"}


def rewrite_references(
    stories: Sequence[Sequence[Sentence]], recipient: Recipient, is_idea: bool
) -> None:
    recipient = replace(
        recipient, gender=recipient.gender or infer_gender(stories, recipient.name, is_idea)
    )
    if recipient.bond == "pet" and recipient.gender is Gender.NEUTRAL:
        recipient = replace(recipient, gender=None)
    shared_antecedents: list[Antecedent] = []
    earlier_antecedents: list[Antecedent] = []
    for sentences in stories:
        discourse = Discourse(
            recipient,
            list(shared_antecedents),
            tuple(earlier_antecedents),
            is_wish=sentences is stories[-1],
        )
        rewrite_story(sentences, discourse)
        if is_idea:  # After "my friend whose dad died", the other answers can be about the dad.
            shared_antecedents = [other for other in discourse.antecedents if other.has_died]
        else:
            earlier_antecedents.extend(discourse.antecedents)
        if is_idea and Referent.BOTH in discourse.references.values():  # "My brother and his wife"
            recipient = replace(recipient, gender=Gender.NEUTRAL, is_plural=True)


def rewrite_story(sentences: Sequence[Sentence], discourse: Discourse) -> None:
    resolve_story(sentences, discourse)
    for sentence in sentences:
        for segment in sentence:
            address_recipient(segment, discourse)
    remove_uncertain_references(discourse.references)
    if discourse.recipient.is_plural:
        name_couple_members(discourse.leaves, discourse.recipient)
    else:
        name_distant_referents(discourse)


def remove_uncertain_references(references: References) -> None:
    """Turn an uncertain possessive into "the", and leave out the clause of an uncertain subject."""
    uncertain_leaves = [leaf for leaf in references if references[leaf] is Referent.UNCERTAIN]
    for leaf in reversed(uncertain_leaves):
        if leaf.label == "POSSESSIVE":
            leaf.replacement = "the"
        elif leaf.label == "SUBJECT" and (clause := find_omissible_clause(leaf)):
            clause.omit_words()


def address_recipient(segment: Node, discourse: Discourse) -> None:
    """Set the replacements that turn segment towards the recipient."""
    references = discourse.references
    for leaf in segment.leaves:
        if references.get(leaf) is Referent.RECIPIENT:
            replace_reference(leaf, discourse)
        elif references.get(leaf) is Referent.BOTH:
            leaf.replacement = choose_joint_pronoun(leaf, segment)
        elif leaf.key in FIRST_PERSON_PRONOUNS and is_generic_you(leaf, segment, references):
            replace_generic_you(leaf)


def choose_joint_pronoun(leaf: Node, segment: Node) -> str:
    if is_reflexive(leaf):
        return "yourselves"
    if leaf.label == "POSSESSIVE":
        return "your"
    next_word = "".join(other.word for other in segment.leaves if other.start == leaf.end)
    return "you" if is_attached(next_word) or next_word == "both" else "you two"


def replace_reference(leaf: Node, discourse: Discourse) -> None:
    replace_with_you(leaf, discourse.recipient.is_plural)
    if leaf.key == "her":
        correct_case(leaf, discourse)
    if leaf.text in GENERAL_PRONOUNS and (
        description := find_binding_description(leaf, discourse.is_wish)
    ):
        has_gender = any(map(find_gender, description.children[0].keys))  # "A man who loved his"
        leaf.replacement = None if has_gender else GENERAL_PRONOUNS[leaf.text]
    noun = leaf.find_role("Noun")
    if noun and noun.parent and (relative := noun.parent.find_child("Relative")):
        replace_relative_pronoun(leaf, relative)


def replace_relative_pronoun(mention: Node, relative: Node) -> None:
    """Turn "I miss you who lives abroad" into "I miss you, you live abroad"."""
    pronoun = relative.find_child("RELATIVE")
    if pronoun and relative.find_child("Verb"):
        conjugate_for_plural(relative)
        if not mention.find_ancestor("Subject"):
            pronoun.replacement = "you"
            mention.suffix = "" if relative.find_child("COMMA") else ","


def find_binding_description(leaf: Node, is_wish: bool) -> Node | None:
    """Return the description that binds the "her" of "(she is) someone who speaks her mind"."""
    scope = leaf.find_ancestor("Relative", "Clause", "GapClause")
    if not (scope and scope.parent and scope.label == "Relative"):
        return None
    noun = scope.parent
    is_fragment = noun.parent is None and noun.keys[0] in ("a", "an", "someone")
    is_portrait = is_fragment and "who" in scope.keys[:2] and not is_wish
    is_predicate = scope.find_ancestor("Predicate") and noun.keys[:2] != ["the", "one"]
    return noun if is_portrait or is_predicate else None
