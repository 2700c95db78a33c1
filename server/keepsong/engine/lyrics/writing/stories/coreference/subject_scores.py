"""The evidence on whether "he", "she" or "they" is the recipient or a third party.

A positive score favors the recipient, and a negative one the third party.
"""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    find_subject,
    list_enclosing_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.candidate_descriptions import (
    describes_candidate,
    is_copular,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    Referent,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import (
    get_enclosing_clause,
    list_verb_terms,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms

WEAK = 1.0
MODERATE = 1.5
STRONG = 2.0
OVERRIDING = 3.5
DECISIVE = 8.0
QUESTION_PATTERN = re.compile(r" (ask|check)(s|ed)? (if|how)$")


def score_subject(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> float:
    clause = get_enclosing_clause(pronoun)
    return (
        score_position(pronoun, candidate, discourse)
        + score_other_mentions(pronoun, clause, candidate)
        + score_description(clause, candidate, discourse)
        + score_species(pronoun, clause, candidate, discourse)
        + score_tense(pronoun, candidate, discourse)
        + score_candidate(candidate)
    )


def score_candidate(candidate: Antecedent) -> float:
    """Score how unlikely any pronoun is to stand for candidate."""
    if candidate.gender is None and candidate.mention.label == "NAME" and not candidate.is_subject:
        return OVERRIDING  # It may name a car or a band.
    lacks_gender = candidate.gender is None and not candidate.is_pet
    return WEAK * lacks_gender - WEAK * candidate.is_indefinite


def score_position(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> float:
    """Score who was mentioned last, and in which role."""
    between = discourse.list_leaves_after(candidate.mention)
    is_comparison = [leaf.key for leaf in between[-3::2]] == ["as", "as"]  # "As nice as she is"
    if is_comparison or candidate.mention.find_ancestor("Owner"):
        return OVERRIDING
    if is_candidate_position(pronoun, candidate, discourse):
        return -STRONG
    if discourse.mentions_recipient(between) or any(map(is_main_subject, between)):
        return STRONG
    if discourse.references.get(candidate.mention) is Referent.UNCERTAIN:
        return 0.0
    if candidate.is_subject:
        if between and between[-1].key == "and" and precedes_recipient_action(candidate, discourse):
            return MODERATE
        return score_after_subject(pronoun, candidate, [leaf.key for leaf in between])
    if pronoun.find_ancestor("Subordinate") and candidate.mention in discourse.sentence_leaves:
        is_care_time = candidate.is_cared_for and between[-1].key in ("when", "whenever", "until")
        return -STRONG if is_care_time else 0.0
    is_fragment = find_subject(candidate.mention) is None
    return MODERATE * (is_fragment or discourse.has_mentioned_recipient)


def is_candidate_position(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> bool:
    """Return whether the words around pronoun give its clause to candidate."""
    between = discourse.list_leaves_after(candidate.mention)
    link = " " + " ".join(leaf.key for leaf in between[-2:])
    is_enabled = discourse.get_next_key(pronoun) in ("can", "could")
    if QUESTION_PATTERN.search(link):  # "He just asked if he was hungry"
        follows_recipient = discourse.mentions_recipient(between[-4:])
        return (follows_recipient or not candidate.is_subject) and not is_enabled
    if link.endswith((" so", " so that")):  # "He carried Grandad up so he could see"
        return is_enabled and not candidate.is_subject and candidate.is_cared_for
    return link.endswith(" than") and candidate.is_subject  # "Mum loves her more than she loves me"


def precedes_recipient_action(candidate: Antecedent, discourse: Discourse) -> bool:
    """Return True after "her daughter drew on the wall and", where the recipient has yet to act."""
    verbs = list_enclosing_verbs(candidate.mention)
    is_event = any(verb.form == "past" and verb.label not in ("BE", "DO") for verb in verbs)
    participants = [leaf for leaf in discourse.leaves if leaf.label != "POSSESSIVE"]
    has_acted = discourse.mentions_recipient(participants) or any(
        leaf.key in ("we", "us") for leaf in participants
    )
    return is_event and candidate.is_first_mention and not has_acted


def is_main_subject(leaf: Node) -> bool:
    return leaf.label == "SUBJECT" and leaf.find_ancestor(*CLAUSE_LABELS) is leaf.find_root()


def score_after_subject(pronoun: Node, candidate: Antecedent, between_keys: list[str]) -> float:
    if candidate.mention.find_ancestor("Subordinate") or between_keys[-1:] in (["but"], ["so"]):
        return MODERATE
    if "born" in between_keys and not list_verb_terms(pronoun) & PEOPLE["newborn_verbs"]:
        return MODERATE
    if "ask" in list_terms(between_keys[-2:-1]) and candidate.is_first_mention:
        return STRONG  # "The nurse asked if she was hungry"
    if pronoun.find_ancestor("Complement", "Embedded", "GapClause"):
        is_attitude = list_terms(pronoun.list_ancestors()[1].keys) & PEOPLE["attitude_verbs"]
        return -MODERATE if is_attitude else MODERATE  # "Dad said he didn't want a dog"
    if candidate.mention.find_ancestor("Complement", "Content") and candidate.is_first_mention:
        return 0.0
    includes_recipient = not {"we", "us"}.isdisjoint(between_keys)
    return -STRONG + OVERRIDING * includes_recipient


def score_other_mentions(pronoun: Node, clause: Node, candidate: Antecedent) -> float:
    """Score the other people in clause, since a subject differs from its objects."""
    if any(leaf.label == "RECIPIENT" and not leaf.find_role("Predicate") for leaf in clause.leaves):
        return -DECISIVE
    for leaf in clause.leaves:
        if leaf.label == "OBJECT" and PRONOUN_GENDERS.get(leaf.key) is PRONOUN_GENDERS[pronoun.key]:
            is_own_object = leaf.find_ancestor(*CLAUSE_LABELS) is clause
            return OVERRIDING if is_own_object else -MODERATE  # "She said I'd like her"
    candidate_clause = get_enclosing_clause(candidate.mention)
    continues_action = "us" in clause.keys and not {"we", "us"}.isdisjoint(candidate_clause.keys)
    # As in "Mum caught us and she made us weed".
    return -OVERRIDING * (candidate.is_subject and continues_action)


def score_description(clause: Node, candidate: Antecedent, discourse: Discourse) -> float:
    """Score whom the words of clause suit."""
    if describes_candidate(clause, candidate, discourse.recipient):
        return -DECISIVE
    if list_terms(clause.keys) & PEOPLE["praise"]:
        return OVERRIDING
    # A state more often describes the person who was just introduced.
    is_state = is_copular(clause) or clause.keys[1:2] == ["has"]
    return -WEAK if is_state and not candidate.is_subject else 0.0


def score_species(
    pronoun: Node, clause: Node, candidate: Antecedent, discourse: Discourse
) -> float:
    """Score the verbs that only an animal or only a person can be the subject of."""
    is_animal_verb = bool(list_verb_terms(pronoun) & PEOPLE["animal_verbs"])
    verbs = list_terms(leaf.key for leaf in clause.leaves if leaf.form and leaf.label != "NOUN")
    is_human_verb = bool(verbs & PEOPLE["human_verbs"]) and not is_animal_verb
    pet_score = OVERRIDING * (is_animal_verb - is_human_verb)
    return pet_score * ((discourse.recipient.bond == "pet") - candidate.is_pet)


def score_tense(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> float:
    """Score the tense, since the present is for the living."""
    is_present = any(verb.form in ("s", "p") for verb in list_enclosing_verbs(pronoun))
    if discourse.recipient.has_died:
        return -DECISIVE * (is_present and not pronoun.find_ancestor("Complement", "Content"))
    if not candidate.has_died:
        return 0.0
    if is_present or candidate.noun in discourse.sentence_leaves:
        return DECISIVE
    return STRONG if candidate.noun in discourse.leaves else -OVERRIDING
