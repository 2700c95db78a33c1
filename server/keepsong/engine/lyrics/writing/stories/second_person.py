"""Rewriting of references to the recipient as "you"."""

import re
from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_noun_function,
    find_subject,
    list_enclosing_verbs,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.stories.conjugation import (
    conjugate_for_plural,
    conjugate_for_singer,
)
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    References,
    Referent,
    has_recipient_subject,
    is_reflexive,
)
from keepsong.engine.lyrics.writing.stories.coreference.gender import infer_gender
from keepsong.engine.lyrics.writing.stories.coreference.resolution import (
    find_omissible_clause,
    resolve_story,
)
from keepsong.engine.lyrics.writing.stories.recipient import (
    Gender,
    Recipient,
    find_gender,
    find_name_gender,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, list_terms

SAY_FORMS = frozenset({"say", "says", "said"})  # Unlike "tell", these take no listener as object.
COOKING_VERBS = frozenset("make makes bake bakes cook cooks".split())
GENERIC_REMARK_PATTERN = re.compile(
    r"you (always|never|just|can|could) (\w+ )?(kn[eo]w|tell|feel|felt|hear|smell|leave|left)\b"
)
GENERAL_PRONOUNS = {"your": "their", "yourself": "themselves"}
FIRST_PERSON_PRONOUNS = {"you": "me", "your": "my", "yours": "mine", "yourself": "myself"}


def rewrite_references(
    stories: Sequence[Sequence[Sentence]], recipient: Recipient, is_idea: bool
) -> None:
    recipient = replace(
        recipient, gender=recipient.gender or infer_gender(stories, recipient.name, is_idea)
    )
    shared_antecedents: list[Antecedent] = []
    for sentences in stories:
        discourse = Discourse(recipient, list(shared_antecedents))
        resolve_story(sentences, discourse)
        for sentence in sentences:
            for segment in sentence:
                address_recipient(segment, discourse.references, recipient)
        remove_uncertain_references(discourse.references)
        if recipient.is_plural:
            name_couple_members(discourse.leaves, recipient)
        if is_idea:  # After "my friend whose dad died", the other answers can be about the dad.
            shared_antecedents = [other for other in discourse.antecedents if other.has_died]


def remove_uncertain_references(references: References) -> None:
    """Turn an uncertain possessive into "the", and leave out the clause of an uncertain subject."""
    uncertain_leaves = [leaf for leaf in references if references[leaf] is Referent.UNCERTAIN]
    for leaf in reversed(uncertain_leaves):
        if leaf.label == "POSSESSIVE":
            leaf.replacement = "the"
        elif leaf.label == "SUBJECT" and (clause := find_omissible_clause(leaf)):
            for omitted_leaf in clause.leaves:
                omitted_leaf.is_omitted = True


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
    if leaf.label == "POSSESSIVE":
        return "your"
    has_clitic = any(is_attached(other.word) for other in segment.leaves if other.start == leaf.end)
    return "you" if has_clitic else "you two"


def name_couple_members(leaves: Sequence[Node], recipient: Recipient) -> None:
    """Turn "he stood on her foot" into "Dad stood on Mum's foot" in a song for "Mum and Dad"."""
    members = " ".join(recipient.name_words).split(" and ")
    for gender in (Gender.FEMALE, Gender.MALE):
        names = [name for name in members if find_name_gender(name) is gender]
        mentions = (
            leaf
            for leaf in leaves
            if gender in (PRONOUN_GENDERS.get(leaf.key), find_name_gender(leaf.word))
        )
        first = next(mentions, None)
        if len(names) == 1 and first and first.key in ("he", "she", "him", "her", "his"):
            first.replacement = f"{names[0]}'s" if first.label == "POSSESSIVE" else names[0]


def replace_reference(leaf: Node, references: References, recipient: Recipient) -> None:
    leaf.replacement = choose_pronoun(leaf, references, recipient)
    if leaf.text in GENERAL_PRONOUNS and (description := find_binding_description(leaf)):
        has_gender = any(map(find_gender, description.children[0].keys))  # "A man who loved his"
        leaf.replacement = None if has_gender else GENERAL_PRONOUNS[leaf.text]
    function = find_noun_function(leaf)
    if function and function.label == "Subject" and function.parent and leaf.text != "yours":
        conjugate_for_plural(function.parent)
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


def choose_pronoun(leaf: Node, references: References, recipient: Recipient) -> str:
    function = find_noun_function(leaf)
    if function and (genitive := function.find_child("GENITIVE")):
        genitive.replacement = ""
        return "your"
    if is_reflexive(leaf):
        return "yourselves" if recipient.is_plural else "yourself"
    if leaf.label == "PRONOUN":
        return "yours"
    # In "she makes her dresses", the recipient cannot also be the indirect object.
    is_indirect = leaf.key == "her" and function and function.label in ("Receiver", "Verb")
    # Nor can someone who has died, in "I still make her scones".
    is_recipe = recipient.has_died and any(
        verb.key in COOKING_VERBS for verb in list_enclosing_verbs(leaf)
    )
    is_possessive = is_indirect and (has_recipient_subject(leaf, references) or is_recipe)
    return "your" if leaf.label == "POSSESSIVE" or is_possessive else "you"


def find_binding_description(leaf: Node) -> Node | None:
    """Return the predicate noun phrase for the "her" of "she is someone who speaks her mind"."""
    scope = leaf.find_ancestor("Relative", "Clause", "GapClause")
    is_bound = scope and scope.label == "Relative" and scope.find_ancestor("Predicate")
    return scope.parent if scope and is_bound else None


def is_generic_you(leaf: Node, segment: Node, references: References) -> bool:
    """Return whether leaf is as "you" in "she makes you feel welcome"."""
    referents = map(references.get, segment.leaves)
    is_remark = Referent.RECIPIENT in references.values() and GENERIC_REMARK_PATTERN.match(
        " ".join(segment.keys)
    )
    is_about_recipient = (
        Referent.RECIPIENT in referents or segment.symbol == "Verb.s" or bool(is_remark)
    )
    subject = find_subject(leaf)
    if subject and subject.keys in (["i"], ["we"]):
        return False
    verbs = [verb for node in leaf.list_ancestors() for verb in list_head_verbs(node)]
    is_speech = any(
        list_terms([verb.word]) & CUES["speech_verbs"]
        and not (verb.end == leaf.start and leaf.label == "OBJECT" and verb.key not in SAY_FORMS)
        for verb in verbs
    )
    is_aside = bool(leaf.find_ancestor("Subordinate")) and not leaf.find_ancestor(
        "Complement", "Speech"
    )
    return is_about_recipient and (is_aside or not is_speech)


def replace_generic_you(leaf: Node) -> None:
    subject = leaf.find_role("Subject")
    leaf.replacement = "I" if subject else FIRST_PERSON_PRONOUNS[leaf.key]
    if subject and subject.parent:
        conjugate_for_singer(subject.parent)
