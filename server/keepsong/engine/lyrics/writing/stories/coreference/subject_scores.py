"""The evidence on whether "he", "she" or "they" is the recipient or a rival third party.

A positive score favors the recipient, and a negative one the rival.
"""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    find_subject,
    list_enclosing_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import (
    PRONOUN_GENDERS,
    Discourse,
    Referent,
)
from keepsong.engine.lyrics.writing.stories.coreference.rival_descriptions import (
    describes_rival,
    is_copular,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms

WEAK = 1.0
MODERATE = 1.5
STRONG = 2.0
OVERRIDING = 3.5
DECISIVE = 8.0
QUESTION_PATTERN = re.compile(r" (ask|check)(s|ed)? (if|how)$")


def score_subject(pronoun: Node, rival: Antecedent, discourse: Discourse) -> float:
    clause = pronoun.find_ancestor(*CLAUSE_LABELS) or pronoun
    return (
        score_position(pronoun, rival, discourse)
        + score_other_mentions(pronoun, clause, rival)
        + score_description(clause, rival, discourse)
        + score_species(pronoun, clause, rival, discourse)
        + score_tense(pronoun, rival, discourse)
        + score_rival(rival)
    )


def score_rival(rival: Antecedent) -> float:
    """Score how unlikely any pronoun is to stand for rival."""
    if rival.gender is None and rival.mention.label == "NAME" and not rival.is_subject:
        return OVERRIDING  # It may name a car or a band.
    return WEAK * (rival.gender is None and not rival.is_pet) - WEAK * rival.is_indefinite


def score_position(pronoun: Node, rival: Antecedent, discourse: Discourse) -> float:
    """Score who was mentioned last, and in which role."""
    between = discourse.list_leaves_after(rival.mention)
    is_comparison = [leaf.key for leaf in between[-3::2]] == ["as", "as"]  # "As nice as she is"
    if is_comparison or rival.mention.find_ancestor("Owner"):
        return OVERRIDING
    if is_rivals_position(pronoun, rival, discourse):
        return -STRONG
    if discourse.mentions_recipient(between) or any(map(is_main_subject, between)):
        return STRONG
    if discourse.references.get(rival.mention) is Referent.UNCERTAIN:
        return 0.0
    if rival.is_subject:
        if between and between[-1].key == "and" and awaits_recipient(rival, discourse):
            return MODERATE
        return score_after_subject(pronoun, rival, [leaf.key for leaf in between])
    if pronoun.find_ancestor("Subordinate") and rival.mention in discourse.sentence_leaves:
        is_cared_for = list_verb_terms(rival.mention) & PEOPLE["care_verbs"]
        return -STRONG if is_cared_for and between[-1].key in ("when", "whenever", "until") else 0.0
    is_fragment = find_subject(rival.mention) is None
    return MODERATE * (is_fragment or discourse.mentions_recipient(discourse.leaves))


def is_rivals_position(pronoun: Node, rival: Antecedent, discourse: Discourse) -> bool:
    """Return whether the words around pronoun give its clause to rival."""
    between = discourse.list_leaves_after(rival.mention)
    link = " " + " ".join(leaf.key for leaf in between[-2:])
    is_enabled = discourse.get_next_key(pronoun) in ("can", "could")
    if QUESTION_PATTERN.search(link):  # "He just asked if he was hungry"
        is_recipients_question = not rival.is_subject or discourse.mentions_recipient(between[-4:])
        return is_recipients_question and not is_enabled
    if link.endswith((" so", " so that")):  # "He carried Grandad up so he could see"
        return (
            is_enabled
            and not rival.is_subject
            and bool(list_verb_terms(rival.mention) & PEOPLE["care_verbs"])
        )
    return link.endswith(" than") and rival.is_subject  # "Mum loves her more than she loves me"


def awaits_recipient(rival: Antecedent, discourse: Discourse) -> bool:
    """Return True after "her daughter drew on the wall and", where the recipient has yet to act."""
    verbs = list_enclosing_verbs(rival.mention)
    is_event = any(verb.form == "past" and verb.label not in ("BE", "DO") for verb in verbs)
    participants = [leaf for leaf in discourse.leaves if leaf.label != "POSSESSIVE"]
    has_acted = discourse.mentions_recipient(participants) or any(
        leaf.key in ("we", "us") for leaf in participants
    )
    return is_event and rival.mention is rival.noun and not has_acted


def is_main_subject(leaf: Node) -> bool:
    return leaf.label == "SUBJECT" and leaf.find_ancestor(*CLAUSE_LABELS) is leaf.find_root()


def score_after_subject(pronoun: Node, rival: Antecedent, between_keys: list[str]) -> float:
    if rival.mention.find_ancestor("Subordinate") or between_keys[-1:] in (["but"], ["so"]):
        return MODERATE
    if "born" in between_keys and not list_verb_terms(pronoun) & PEOPLE["newborn_verbs"]:
        return MODERATE
    if "ask" in list_terms(between_keys[-2:-1]) and rival.mention is rival.noun:
        return STRONG  # "The nurse asked if she was hungry"
    if pronoun.find_ancestor("Complement", "Embedded", "GapClause"):
        is_attitude = list_terms(pronoun.list_ancestors()[1].keys) & PEOPLE["attitude_verbs"]
        return -MODERATE if is_attitude else MODERATE  # "Dad said he didn't want a dog"
    if rival.mention.find_ancestor("Complement", "Content") and rival.mention is rival.noun:
        return 0.0
    includes_recipient = not {"we", "us"}.isdisjoint(between_keys)
    return -STRONG + OVERRIDING * includes_recipient


def score_other_mentions(pronoun: Node, clause: Node, rival: Antecedent) -> float:
    """Score the other people in clause, since a subject differs from its objects."""
    if any(leaf.label == "RECIPIENT" and not leaf.find_role("Predicate") for leaf in clause.leaves):
        return -DECISIVE
    for leaf in clause.leaves:
        if leaf.label == "OBJECT" and PRONOUN_GENDERS.get(leaf.key) is PRONOUN_GENDERS[pronoun.key]:
            is_own_object = leaf.find_ancestor(*CLAUSE_LABELS) is clause
            return OVERRIDING if is_own_object else -MODERATE  # "She said I'd like her"
    rival_clause = rival.mention.find_ancestor(*CLAUSE_LABELS) or rival.mention
    continues_action = "us" in clause.keys and not {"we", "us"}.isdisjoint(rival_clause.keys)
    # As in "Mum caught us and she made us weed".
    return -OVERRIDING * (rival.is_subject and continues_action)


def score_description(clause: Node, rival: Antecedent, discourse: Discourse) -> float:
    """Score whom the words of clause suit."""
    if describes_rival(clause, rival, discourse.recipient):
        return -DECISIVE
    if list_terms(clause.keys) & PEOPLE["praise"]:
        return OVERRIDING
    # A state more often describes the person who was just introduced.
    return -WEAK * ((is_copular(clause) or clause.keys[1:2] == ["has"]) and not rival.is_subject)


def score_species(pronoun: Node, clause: Node, rival: Antecedent, discourse: Discourse) -> float:
    """Score the verbs that only an animal or only a person can be the subject of."""
    is_animal_verb = bool(list_verb_terms(pronoun) & PEOPLE["animal_verbs"])
    verbs = list_terms(leaf.key for leaf in clause.leaves if leaf.form and leaf.label != "NOUN")
    is_human_verb = bool(verbs & PEOPLE["human_verbs"]) and not is_animal_verb
    pet_score = OVERRIDING * (is_animal_verb - is_human_verb)
    return pet_score * ((discourse.recipient.bond == "pet") - rival.is_pet)


def score_tense(pronoun: Node, rival: Antecedent, discourse: Discourse) -> float:
    """Score the tense, since the present is for the living."""
    is_present = any(verb.form in ("s", "p") for verb in list_enclosing_verbs(pronoun))
    if discourse.recipient.has_died:
        return -DECISIVE * (is_present and not pronoun.find_ancestor("Complement", "Content"))
    if not rival.has_died:
        return 0.0
    if is_present or rival.noun in discourse.sentence_leaves:
        return DECISIVE
    return STRONG if rival.noun in discourse.leaves else -OVERRIDING


def list_verb_terms(leaf: Node) -> set[str]:
    return list_terms(verb.word for verb in list_enclosing_verbs(leaf))
