"""Rewriting of references to the recipient as "you"."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.syntax import (
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.stories.conjugation import (
    conjugate_for_plural,
)
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    Discourse,
    References,
    Referent,
    has_recipient_subject,
    is_reflexive,
)
from keepsong.engine.lyrics.writing.stories.coreference.distant_referents import (
    name_distant_referents,
)
from keepsong.engine.lyrics.writing.stories.coreference.gender import infer_gender
from keepsong.engine.lyrics.writing.stories.coreference.resolution import (
    find_omissible_clause,
    resolve_story,
)
from keepsong.engine.lyrics.writing.stories.couples import name_couple_members
from keepsong.engine.lyrics.writing.stories.generic_you import (
    FIRST_PERSON_PRONOUNS,
    is_generic_you,
    replace_generic_you,
)
from keepsong.engine.lyrics.writing.stories.pronouns import replace_with_you
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.relationships import Gender, find_gender

COOKING_VERBS = frozenset("make makes bake bakes cook cooks".split())
DETERMINING_LABELS = frozenset({"DETERMINER", "POSSESSIVE", "PRONOUN", "WH", "WH_ADVERB"})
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
        discourse = Discourse(recipient, list(shared_antecedents), tuple(earlier_antecedents))
        resolve_story(sentences, discourse)
        for sentence in sentences:
            for segment in sentence:
                address_recipient(segment, discourse.references, recipient)
        remove_uncertain_references(discourse.references)
        if recipient.is_plural:
            name_couple_members(discourse.leaves, recipient)
        elif not is_idea:
            name_distant_referents(discourse)
            earlier_antecedents.extend(discourse.antecedents)
        if is_idea:  # After "my friend whose dad died", the other answers can be about the dad.
            shared_antecedents = [other for other in discourse.antecedents if other.has_died]
        if is_idea and Referent.BOTH in discourse.references.values():  # "My brother and his wife"
            recipient = replace(recipient, gender=Gender.NEUTRAL, is_plural=True)


def remove_uncertain_references(references: References) -> None:
    """Turn an uncertain possessive into "the", and leave out the clause of an uncertain subject."""
    uncertain_leaves = [leaf for leaf in references if references[leaf] is Referent.UNCERTAIN]
    for leaf in reversed(uncertain_leaves):
        if leaf.label == "POSSESSIVE":
            leaf.replacement = "the"
        elif leaf.label == "SUBJECT" and (clause := find_omissible_clause(leaf)):
            clause.omit_words()


def address_recipient(segment: Node, references: References, recipient: Recipient) -> None:
    """Set the replacements that turn segment towards the recipient."""
    for leaf in segment.leaves:
        if references.get(leaf) is Referent.RECIPIENT:
            replace_reference(leaf, references, recipient)
        elif references.get(leaf) is Referent.BOTH:
            leaf.replacement = choose_joint_pronoun(leaf, segment)
        elif leaf.key in FIRST_PERSON_PRONOUNS and is_generic_you(leaf, segment, references):
            replace_generic_you(leaf)


def choose_joint_pronoun(leaf: Node, segment: Node) -> str:
    if leaf.label == "POSSESSIVE" or is_reflexive(leaf):
        return "yourselves" if is_reflexive(leaf) else "your"
    has_clitic = any(is_attached(other.word) for other in segment.leaves if other.start == leaf.end)
    return "you" if has_clitic else "you two"


def replace_reference(leaf: Node, references: References, recipient: Recipient) -> None:
    replace_with_you(leaf, recipient.is_plural)
    if (
        leaf.key == "her"
        and leaf.label == "OBJECT"
        and is_misread_owner(leaf, references, recipient)
    ):
        leaf.replacement = "your"
    elif leaf.key == "her" and is_wish_receiver(leaf):
        leaf.replacement = "you"
    if leaf.text in GENERAL_PRONOUNS and (description := find_binding_description(leaf)):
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


def is_misread_owner(leaf: Node, references: References, recipient: Recipient) -> bool:
    """Return whether leaf is a "her" that was parsed as an object but cannot be one."""
    phrase = leaf.find_ancestor("Verb")
    if phrase is None or not precedes_bare_noun(leaf, phrase):
        return False
    is_recipe = recipient.has_died and phrase.keys[0] in COOKING_VERBS  # "I still make her scones"
    return is_recipe or has_recipient_subject(leaf, references)  # "She makes her dresses"


def is_wish_receiver(leaf: Node) -> bool:
    """Return True for "I wish her green lights", but not for "I wish her knee would heal"."""
    phrase = leaf.find_ancestor("Verb", "Clause")
    is_wish = phrase and phrase.label == "Verb" and phrase.keys[0] in ("wish", "wishing")
    return bool(phrase and is_wish and phrase.leaves[1] is leaf)


def precedes_bare_noun(pronoun: Node, verb_phrase: Node) -> bool:
    """Return whether a second object without a determiner, or "last" or "next", follows pronoun."""
    next_leaves = [leaf for leaf in pronoun.find_root().leaves if leaf.start == pronoun.end]
    if any(leaf.key in ("last", "next") for leaf in next_leaves):
        follows_verb = pronoun.start == verb_phrase.start + 1
        return follows_verb and verb_phrase.find_ancestor("Bare", "Infinitive") is None
    direct_object = verb_phrase.find_child("Object")
    is_adjacent = direct_object is not None and direct_object.start == pronoun.end
    return is_adjacent and next_leaves[0].label not in DETERMINING_LABELS


def find_binding_description(leaf: Node) -> Node | None:
    """Return the description that binds the "her" of "(she is) someone who speaks her mind"."""
    scope = leaf.find_ancestor("Relative", "Clause", "GapClause")
    if not (scope and scope.parent and scope.label == "Relative") or scope.parent.keys[:2] == [
        "the",
        "one",
    ]:
        return None
    is_fragment = scope.parent is scope.find_root() and scope.parent.keys[0] in ("a", "an")
    is_portrait = is_fragment and any(verb.form == "past" for verb in list_head_verbs(scope))
    return scope.parent if is_portrait or scope.find_ancestor("Predicate") else None
