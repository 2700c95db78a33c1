"""Resolution of an object pronoun: "him", "her" or "them"."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    Discourse,
    Referent,
    has_recipient_subject,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import find_subject_head
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms

# Words that cannot follow a possessive.
PHRASE_OPENERS = frozenset("a an how she that the what where why".split())
# Prepositions whose object can be the subject, as in "she lifts everyone around her".
REFLEXIVE_PREPOSITIONS = frozenset({"around", "behind"})
BEREAVEMENT_PATTERN = re.compile(
    r"(buried|lost) (him|her)($| (,|and|but|last|this|to|in \d+|\w+ (months?|years?))( |$))"
)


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
    """Return True for "he helps him", but not "he takes it with him" or "he lets me help him"."""
    subject = find_subject_head(pronoun)
    if not (subject and has_recipient_subject(pronoun, discourse.references)):
        return False
    between = discourse.list_leaves_after(subject)
    is_carrying = list_terms(leaf.key for leaf in between) & PEOPLE["carrying_verbs"]
    preposition = "".join(leaf.key for leaf in between[-1:])
    if preposition in REFLEXIVE_PREPOSITIONS or (is_carrying and preposition == "with"):
        return False
    inner_phrase = pronoun.find_ancestor("Bare", "Infinitive", "Relative", "Reduced")
    has_other_agent = inner_phrase and any(
        leaf.start < inner_phrase.start and leaf.label in ("OBJECT", "PRONOUN", "NOUN", "NAME")
        for leaf in between
    )
    return not has_other_agent


def is_sole_candidate(candidate: Antecedent, discourse: Discourse) -> bool:
    """Return whether the sentence has named only candidate, as in "we got a dog and named him"."""
    is_likely = not candidate.is_animate or (candidate.is_pet and discourse.recipient.bond != "pet")
    if not is_likely or candidate.mention not in discourse.sentence_leaves or candidate.is_subject:
        return False
    return not discourse.mentions_recipient(discourse.sentence_leaves)
