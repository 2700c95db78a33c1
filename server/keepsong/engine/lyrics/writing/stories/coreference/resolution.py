"""Resolution of third-person pronouns: the recipient, or someone else in the story.

A pronoun's candidate is the last mentioned third party of its gender.
"""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import (
    Antecedent,
    create_antecedent,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    Referent,
)
from keepsong.engine.lyrics.writing.stories.coreference.distant_referents import (
    is_posthumous_subject,
)
from keepsong.engine.lyrics.writing.stories.coreference.groups import (
    excludes_group,
    is_group_reference,
    is_joint_reference,
)
from keepsong.engine.lyrics.writing.stories.coreference.literal_mentions import is_referring_mention
from keepsong.engine.lyrics.writing.stories.coreference.objects import (
    is_sole_candidate,
    is_unnamed_third_party,
    resolve_object,
)
from keepsong.engine.lyrics.writing.stories.coreference.possessives import resolve_possessive
from keepsong.engine.lyrics.writing.stories.coreference.subject_scores import WEAK, score_subject
from keepsong.engine.lyrics.writing.stories.tree_queries import is_reflexive, list_verb_terms
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE


def resolve_story(sentences: Sequence[Sentence], discourse: Discourse) -> None:
    """Record the referent of each pronoun and mention of sentences in discourse."""
    for sentence in sentences:
        discourse.sentence_leaves = list_leaves(sentence)
        for leaf in discourse.sentence_leaves:
            visit_leaf(leaf, discourse)
            discourse.leaves.append(leaf)


def visit_leaf(leaf: Node, discourse: Discourse) -> None:
    if leaf.label == "RECIPIENT":
        if is_referring_mention(leaf, discourse):
            discourse.references[leaf] = Referent.RECIPIENT
    elif leaf.key in PRONOUN_GENDERS:
        candidate = discourse.find_candidate(PRONOUN_GENDERS[leaf.key])
        referent = discourse.references[leaf] = resolve_pronoun(leaf, candidate, discourse)
        if candidate and referent is not Referent.RECIPIENT and leaf.label != "POSSESSIVE":
            discourse.antecedents.append(replace(candidate, mention=leaf))
    elif leaf.key in ("you", "your") and not discourse.has_mentioned_recipient:
        discourse.is_second_person = True
    elif antecedent := create_antecedent(leaf):
        is_recipients_kind = leaf.key in discourse.recipient.relationship
        # In a song for a dog, "he didn't want a dog" introduces no second one.
        if not (antecedent.is_indefinite and is_recipients_kind):
            discourse.antecedents.append(antecedent)


def resolve_pronoun(pronoun: Node, candidate: Antecedent | None, discourse: Discourse) -> Referent:
    if PRONOUN_GENDERS[pronoun.key] is not discourse.recipient.gender:
        is_joint = candidate is None and is_joint_reference(pronoun, discourse)
        return Referent.BOTH if is_joint else Referent.OTHER
    if is_posthumous_subject(pronoun, discourse) or is_in_addressed_event(pronoun):
        return Referent.OTHER
    if candidate is None:
        return Referent.OTHER if is_unnamed_third_party(pronoun, discourse) else Referent.RECIPIENT
    if discourse.is_second_person:
        return Referent.OTHER
    if is_group_reference(candidate, discourse):
        is_recipient = excludes_group(pronoun, candidate, discourse)
        return Referent.RECIPIENT if is_recipient else Referent.OTHER
    if pronoun.label == "SUBJECT":
        return resolve_subject(pronoun, candidate, discourse)
    if pronoun.label == "OBJECT" and not is_reflexive(pronoun):
        return resolve_object(pronoun, candidate, discourse)
    return resolve_possessive(pronoun, candidate, discourse)


def is_in_addressed_event(pronoun: Node) -> bool:
    """Return True for "you came when he left", but not for "you knew where you stood with him"."""
    segment = pronoun.find_root()
    if segment.keys[0] != "you":
        return False
    verb = segment.leaves[1]
    if verb.key == "were":
        return segment.keys[2] == "there"
    is_event = verb.form == "past" and verb.label != "DO"  # The label DO includes the modal verbs.
    return is_event and verb.key not in PEOPLE["generic_you_verbs"]


def resolve_subject(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> Referent:
    if not candidate.is_animate:
        is_animal = list_verb_terms(pronoun) & PEOPLE["animal_verbs"]
        is_other = is_animal or is_sole_candidate(candidate, discourse)
        return Referent.OTHER if is_other else Referent.RECIPIENT
    score = score_subject(pronoun, candidate, discourse)
    if abs(score) < WEAK and find_omissible_clause(pronoun):
        return Referent.UNCERTAIN
    return Referent.OTHER if score < 0 else Referent.RECIPIENT


def find_omissible_clause(subject: Node) -> Node | None:
    """Return the clause of subject, if it is a whole segment or a segment's final adverbial."""
    root = subject.find_root()
    if subject.find_ancestor(*CLAUSE_LABELS) is root:
        return root
    clause = subject.find_ancestor("Subordinate", "Time")
    return clause if clause and clause.start > root.start and clause.end == root.end else None
