"""Resolution of an object pronoun: "him", "her" or "them"."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS, list_enclosing_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    Referent,
    has_recipient_subject,
)
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender
from keepsong.engine.lyrics.writing.stories.tree_queries import find_subject_head
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms

# Words that cannot follow a possessive.
PHRASE_OPENERS = frozenset("a an how she that the what where why".split())
# Prepositions whose object can be the subject, as in "she lifts everyone around her".
REFLEXIVE_PREPOSITIONS = frozenset({"around", "behind"})
AGENT_LABELS = ("OBJECT", "PRONOUN", "NOUN", "MASS", "NAME")
BEREAVEMENT_PATTERN = re.compile(
    r"(buried|lost) (him|her)($| (,|and|but|last|this|to|in \d+|\w+ (months?|years?))( |$))"
)


def is_unnamed_third_party(pronoun: Node, discourse: Discourse) -> bool:
    """Return True for "he helps him" without a candidate, but not for "he has a pen on him"."""
    if not is_unambiguous_object(pronoun, discourse):
        return False
    gender = PRONOUN_GENDERS[pronoun.key]
    is_known = any(other.accepts(gender) for other in discourse.earlier_antecedents)
    is_likely = is_known or is_first_object(pronoun) or gender is Gender.NEUTRAL
    return is_likely and is_recipients_object(pronoun, discourse)


def is_first_object(pronoun: Node) -> bool:
    """Return whether no noun stands between pronoun and the last main verb before it."""
    verb_ends = (verb.end for verb in list_enclosing_verbs(pronoun) if verb.end <= pronoun.start)
    start = max(verb_ends, default=pronoun.start)
    leaves = pronoun.find_root().leaves
    return not any(start <= leaf.start < pronoun.start and can_be_agent(leaf) for leaf in leaves)


def can_be_agent(leaf: Node) -> bool:
    return leaf.label in AGENT_LABELS or leaf.key in ("whatever", "whoever")


def is_unambiguous_object(pronoun: Node, discourse: Discourse) -> bool:
    """Return False for a "her" that may be a possessive, whatever its parse."""
    ends_phrase = discourse.get_next_key(pronoun) in PHRASE_OPENERS
    return pronoun.key in ("him", "them") or (pronoun.key == "her" and ends_phrase)


def resolve_object(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> Referent:
    """An object differs from the subject of its clause, as in "he walks him"."""
    if states_death(pronoun, discourse):
        return Referent.OTHER
    is_trait = pronoun.find_root().symbol == "Verb.s" and not pronoun.find_ancestor(*CLAUSE_LABELS)
    subject = find_subject_head(pronoun)
    is_inanimate_in_sentence = (
        not candidate.is_animate and candidate.mention in discourse.sentence_leaves
    )
    is_personal = (
        list_terms(leaf.key for leaf in discourse.leaves[-1:]) & PEOPLE["person_governors"]
    )
    if is_inanimate_in_sentence and subject and not is_personal:
        return Referent.OTHER  # "They knit hats for the cat and he hates them"
    # As in "she held her all night and wouldn't let us take her".
    repeats_object = (
        candidate.mention.label == "OBJECT"
        and subject
        and find_subject_head(candidate.mention) is subject
    )
    is_other = is_trait or repeats_object or is_recipients_object(pronoun, discourse)
    is_agent = not candidate.is_animate and discourse.get_next_key(pronoun).endswith("ing")
    is_candidate = is_sole_candidate(candidate, discourse) and not is_agent
    return Referent.OTHER if is_other or is_candidate else Referent.RECIPIENT


def states_death(pronoun: Node, discourse: Discourse) -> bool:
    """Return True for "before we lost him" in a song for the living, but not "lost him at IKEA"."""
    words = " ".join(leaf.key for leaf in discourse.sentence_leaves[max(pronoun.start - 1, 0) :])
    return not discourse.recipient.has_died and BEREAVEMENT_PATTERN.match(words) is not None


def is_recipients_object(pronoun: Node, discourse: Discourse) -> bool:
    """Return whether the recipient acts on pronoun, as in "he helps him"."""
    subject = find_subject_head(pronoun)
    if not (subject and has_recipient_subject(pronoun, discourse.references)):
        return False
    between = discourse.list_leaves_after(subject)
    return not (allows_reflexive_object(between) or has_inner_agent(pronoun, between))


def allows_reflexive_object(between: list[Node]) -> bool:
    """Return True for the words between the pronouns of "he takes it with him"."""
    is_carrying = bool(list_terms(leaf.key for leaf in between) & PEOPLE["carrying_verbs"])
    preposition = "".join(leaf.key for leaf in between[-1:])
    is_ahead = [leaf.key for leaf in between[-2:]] == ["ahead", "of"]
    return (
        is_ahead or preposition in REFLEXIVE_PREPOSITIONS or (is_carrying and preposition == "with")
    )


def has_inner_agent(pronoun: Node, between: list[Node]) -> bool:
    """Return True for "he lets me help him" and "he finds what makes him happy"."""
    phrase = pronoun.find_ancestor("Bare", "Infinitive", "Relative", "Reduced", "Embedded")
    if phrase is None:
        return False
    if phrase.label == "Embedded":
        return phrase.find_child("Verb") is not None and phrase.leaves[0] in between
    return any(leaf.start < phrase.start and can_be_agent(leaf) for leaf in between)


def is_sole_candidate(candidate: Antecedent, discourse: Discourse) -> bool:
    """Return whether the sentence has named only candidate, as in "we got a dog and named him"."""
    is_likely = not candidate.is_animate or (candidate.is_pet and discourse.recipient.bond != "pet")
    if not is_likely or candidate.mention not in discourse.sentence_leaves or candidate.is_subject:
        return False
    return not discourse.mentions_recipient(discourse.sentence_leaves)
