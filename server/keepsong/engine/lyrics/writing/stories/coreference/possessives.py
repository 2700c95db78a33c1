"""Resolution of a possessive or reflexive pronoun that a third party could own."""

from keepsong.engine.lyrics.writing.parsing.syntax import list_enclosing_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import (
    INDEFINITE_PRONOUNS,
    Antecedent,
)
from keepsong.engine.lyrics.writing.stories.coreference.candidate_descriptions import (
    resembles_recipient,
)
from keepsong.engine.lyrics.writing.stories.coreference.discourse import Discourse, Referent
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender, find_bond
from keepsong.engine.lyrics.writing.stories.tree_queries import (
    find_subject_head,
    get_enclosing_clause,
    is_reflexive,
    list_verb_terms,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms


def resolve_possessive(pronoun: Node, candidate: Antecedent, discourse: Discourse) -> Referent:
    """Resolve a possessive or reflexive pronoun by its clause's subject and what it owns."""
    possessed = list_possessed_terms(pronoun, discourse)
    if candidate.is_pet and possessed & PEOPLE["pet_possessions"]:
        return Referent.OTHER
    if candidate.has_died and possessed & PEOPLE["keepsakes"]:
        return Referent.OTHER
    if find_subject_head(pronoun) is candidate.mention:
        return resolve_subject_possessive(pronoun, candidate, discourse)
    if candidate.mention not in discourse.sentence_leaves or candidate.gender is Gender.NEUTRAL:
        return Referent.RECIPIENT
    is_only_character = candidate.is_listed_in("animals") and not discourse.has_mentioned_recipient
    is_candidate = (
        is_only_character
        or is_beneficiary(candidate, pronoun, discourse)
        or is_typical_owner(candidate, possessed)
    )
    return Referent.OTHER if is_candidate else Referent.RECIPIENT


def is_beneficiary(candidate: Antecedent, pronoun: Node, discourse: Discourse) -> bool:
    """Return True for "gave my son his first haircut" and "helps my sister with her baby"."""
    leaves = discourse.leaves
    if leaves[-1] is candidate.mention and "first" in list_possessed_terms(pronoun, discourse):
        return True
    if "help" in list_terms(leaf.key for leaf in leaves[-4:]) and leaves[-2] is candidate.mention:
        return True
    is_celebrated = candidate.gender is not None and is_celebration(pronoun, discourse)
    return is_celebrated or is_candidate_infinitive(pronoun, candidate)


def is_typical_owner(candidate: Antecedent, possessed: set[str]) -> bool:
    """Return whether the terms in possessed suit candidate better than the recipient."""
    is_cared_for = candidate.is_child or candidate.is_cared_for
    is_unknown_child = candidate.is_child and candidate.is_indefinite
    return bool(
        (candidate.gender and possessed & PEOPLE["object_possessions"])
        or (is_cared_for and possessed & PEOPLE["care_objects"])
        or (is_unknown_child and any(find_bond((term,)) == "parent" for term in possessed))
        or (candidate.noun.label == "NAME" and possessed & PEOPLE["works"])
    )


def is_candidate_infinitive(pronoun: Node, candidate: Antecedent) -> bool:
    """Return True for "she taught our daughter to ride her bike"."""
    infinitive = pronoun.find_ancestor("Infinitive")
    is_taught = list_verb_terms(pronoun) & {"get", "help", "remind", "teach"}
    return bool(is_taught and infinitive and 0 <= infinitive.start - candidate.mention.end <= 1)


def list_possessed_terms(pronoun: Node, discourse: Discourse) -> set[str]:
    return list_terms(leaf.word for leaf in discourse.sentence_leaves[pronoun.end :][:2])


def is_celebration(pronoun: Node, discourse: Discourse) -> bool:
    """Return True for "for her birthday" and "for her 60th"."""
    keys = [leaf.key for leaf in discourse.sentence_leaves[pronoun.start - 1 : pronoun.end + 1]]
    return keys[:1] == ["for"] and (keys[-1] == "birthday" or keys[-1][0].isdigit())


def resolve_subject_possessive(
    pronoun: Node, candidate: Antecedent, discourse: Discourse
) -> Referent:
    """Resolve a possessive or reflexive pronoun in a clause whose subject is candidate."""
    clause = get_enclosing_clause(pronoun)
    between = discourse.list_leaves_after(candidate.mention)
    if is_reflexive(pronoun) or "own" in clause.keys or candidate.noun.key in INDEFINITE_PRONOUNS:
        return Referent.OTHER
    if resembles_recipient(clause, candidate) or any(leaf.key == pronoun.key for leaf in between):
        return Referent.RECIPIENT  # The second "her" of "Mum sold her car to pay her fees".
    verbs = list_verb_terms(pronoun)
    possessed = list_possessed_terms(pronoun, discourse)
    if verbs & PEOPLE["owner_verbs"] or (possessed & PEOPLE["body_parts"] and "have" in verbs):
        return Referent.OTHER
    is_present = any(verb.form == "s" for verb in list_enclosing_verbs(pronoun))
    is_inherited = discourse.recipient.has_died and is_present  # "My son wears his watch"
    is_dated = possessed & {"semester", "term", "year"}  # "Her mum passed in her second year"
    if not candidate.gender or is_inherited or is_dated or verbs & PEOPLE["admirer_verbs"]:
        return Referent.RECIPIENT
    return Referent.UNCERTAIN
