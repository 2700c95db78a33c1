"""Resolution of third-person pronouns: the recipient, or someone else in the story."""

from collections.abc import Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS, find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import (
    Antecedent,
    create_antecedent,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    Referent,
    find_subject_head,
    has_recipient_subject,
    is_reflexive,
)
from keepsong.engine.lyrics.writing.stories.coreference.distant_referents import (
    is_posthumous_subject,
)
from keepsong.engine.lyrics.writing.stories.coreference.groups import (
    excludes_group,
    is_group_reference,
    is_joint_reference,
)
from keepsong.engine.lyrics.writing.stories.coreference.possessives import resolve_possessive
from keepsong.engine.lyrics.writing.stories.coreference.subject_scores import (
    WEAK,
    list_verb_terms,
    score_subject,
)
from keepsong.engine.lyrics.writing.stories.mentions import is_literal_mention
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms

# Words that cannot follow a possessive.
PHRASE_OPENERS = frozenset("a an how she that the what where why".split())
# Prepositions whose object can be the subject, as in "she lifts everyone around her".
REFLEXIVE_PREPOSITIONS = frozenset({"around", "behind"})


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
        rival = discourse.find_rival(PRONOUN_GENDERS[leaf.key])
        referent = discourse.references[leaf] = resolve_pronoun(leaf, rival, discourse)
        if rival and referent is not Referent.RECIPIENT and leaf.label != "POSSESSIVE":
            discourse.antecedents.append(replace(rival, mention=leaf))
    elif leaf.key in ("you", "your") and not discourse.mentions_recipient(discourse.leaves):
        discourse.is_second_person = True
    elif antecedent := create_antecedent(leaf):
        is_recipients_kind = leaf.key in discourse.recipient.relationship
        # In a song for a dog, "he didn't want a dog" introduces no second one.
        if not (antecedent.is_indefinite and is_recipients_kind):
            discourse.antecedents.append(antecedent)


def is_referring_mention(mention: Node, discourse: Discourse) -> bool:
    """Return False for "she is my sister", "we named her Ana" and "love you, Ana"."""
    if mention.find_ancestor("Owner") or mention.find_role("Subject", "Conjunct"):
        return True
    if starts_listed_subject(mention):
        return True
    is_literal = is_literal_mention(mention, discourse.sentence_leaves)
    is_address = discourse.is_second_person and mention is discourse.sentence_leaves[-1]
    if is_literal or is_address or mention.find_role("Predicate", "Vocative"):
        return False
    is_alone = len(mention.find_root().leaves) == 1
    return not (is_alone or has_recipient_subject(mention, discourse.references))


def starts_listed_subject(mention: Node) -> bool:
    """Return True for "Mike, Dave and I drove", which parses as an address to Mike."""
    subject = find_subject(mention) if mention.find_role("Vocative") else None
    is_list = subject is not None and subject.keys[-2:] in (["and", "i"], ["and", "me"])
    return is_list and {"you", "your"}.isdisjoint(mention.find_root().keys)


def resolve_pronoun(pronoun: Node, rival: Antecedent | None, discourse: Discourse) -> Referent:
    if PRONOUN_GENDERS[pronoun.key] is not discourse.recipient.gender:
        is_joint = rival is None and is_joint_reference(pronoun, discourse)
        return Referent.BOTH if is_joint else Referent.OTHER
    if is_posthumous_subject(pronoun, discourse):
        return Referent.OTHER
    if rival is None:
        is_other = is_sure_object(pronoun, discourse) and is_recipients_object(pronoun, discourse)
        return Referent.OTHER if is_other else Referent.RECIPIENT
    if discourse.is_second_person or is_group_reference(rival, discourse):
        is_recipient = not discourse.is_second_person and excludes_group(pronoun, rival, discourse)
        return Referent.RECIPIENT if is_recipient else Referent.OTHER
    if pronoun.label == "SUBJECT":
        return resolve_subject(pronoun, rival, discourse)
    if pronoun.label == "OBJECT" and not is_reflexive(pronoun):
        return resolve_object(pronoun, rival, discourse)
    return resolve_possessive(pronoun, rival, discourse)


def is_sure_object(pronoun: Node, discourse: Discourse) -> bool:
    """Return False for a "her" that may be a possessive, whatever its parse."""
    ends_phrase = discourse.get_next_key(pronoun) in PHRASE_OPENERS
    return pronoun.key in ("him", "them") or (pronoun.key == "her" and ends_phrase)


def resolve_subject(pronoun: Node, rival: Antecedent, discourse: Discourse) -> Referent:
    if not rival.is_animate:
        is_animal = list_verb_terms(pronoun) & PEOPLE["animal_verbs"]
        is_other = is_animal or is_sole_candidate(rival, discourse)
        return Referent.OTHER if is_other else Referent.RECIPIENT
    score = score_subject(pronoun, rival, discourse)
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


def resolve_object(pronoun: Node, rival: Antecedent, discourse: Discourse) -> Referent:
    """An object differs from the subject of its clause, as in "he walks him"."""
    is_trait = pronoun.find_root().symbol == "Verb.s" and not pronoun.find_ancestor(*CLAUSE_LABELS)
    subject = find_subject_head(pronoun)
    is_near_thing = not rival.is_animate and rival.mention in discourse.sentence_leaves
    is_personal = (
        list_terms(leaf.key for leaf in discourse.leaves[-1:]) & PEOPLE["person_governors"]
    )
    if is_near_thing and subject and not is_personal:
        return Referent.OTHER  # "They knit hats for the cat and he hates them"
    # As in "she held her all night and wouldn't let us take her".
    repeats_object = (
        rival.mention.label == "OBJECT" and subject and find_subject_head(rival.mention) is subject
    )
    is_other = is_trait or repeats_object or is_recipients_object(pronoun, discourse)
    is_agent = not rival.is_animate and discourse.get_next_key(pronoun).endswith("ing")
    is_rival = is_sole_candidate(rival, discourse) and not is_agent
    return Referent.OTHER if is_other or is_rival else Referent.RECIPIENT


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


def is_sole_candidate(rival: Antecedent, discourse: Discourse) -> bool:
    """Return whether the sentence has named only rival, as in "we got a dog and named him"."""
    is_likely = not rival.is_animate or (rival.is_pet and discourse.recipient.bond != "pet")
    if not is_likely or rival.mention not in discourse.sentence_leaves or rival.is_subject:
        return False
    return not discourse.mentions_recipient(discourse.sentence_leaves)
