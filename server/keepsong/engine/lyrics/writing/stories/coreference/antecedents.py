"""The third parties in a story."""

from dataclasses import dataclass

from keepsong.engine.lyrics.writing.parsing.syntax import find_noun_function, list_enclosing_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    GIVEN_NAMES,
    PROPER_NOUNS,
    PROPER_SPELLINGS,
)
from keepsong.engine.lyrics.writing.stories.recipients.relationships import (
    Gender,
    find_gender,
    find_name_gender,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import list_verb_terms
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, is_role_noun, list_relations

ROLE_LABELS = ("Modifier", "Owner", "Partitive", "Predicate", "Prepositional", "Subject", "Verb")
INDEFINITE_PRONOUNS = frozenset("everyone everybody someone somebody anyone anybody nobody".split())


@dataclass(frozen=True)
class Antecedent:
    """A third party that a later pronoun could refer to."""

    noun: Node  # The word that introduced it.
    mention: Node  # The noun, or the last pronoun that stood for it.
    gender: Gender | None  # None if "he" and "she" are both possible.
    is_animate: bool = True

    @property
    def is_pet(self) -> bool:
        return self.is_listed_in("pet") or self.is_listed_in("animals")

    @property
    def is_child(self) -> bool:
        return self.is_listed_in("bond_child") or self.is_listed_in("young")

    @property
    def is_first_mention(self) -> bool:
        return self.mention is self.noun

    @property
    def is_subject(self) -> bool:
        function = find_noun_function(self.mention)
        return function is None or function.label == "Subject"

    @property
    def is_indefinite(self) -> bool:
        return (self.mention.find_ancestor("Noun") or self.mention).keys[0] in ("a", "an", "some")

    @property
    def is_cared_for(self) -> bool:
        return bool(list_verb_terms(self.mention) & PEOPLE["care_verbs"])

    @property
    def has_died(self) -> bool:
        verbs = {verb.key for verb in list_enclosing_verbs(self.noun)}
        function = find_noun_function(self.noun)
        is_subject = function is not None and function.label == "Subject"
        return bool(verbs & ({"died", "passed"} if is_subject else {"lost", "losing"}))

    def is_listed_in(self, list_name: str) -> bool:
        return bool(list_relations(self.noun.word) & PEOPLE[list_name])

    def accepts(self, gender: Gender) -> bool:
        return self.gender is gender or (self.gender is None and gender is not Gender.NEUTRAL)


def create_antecedent(leaf: Node) -> Antecedent | None:
    if leaf.key in INDEFINITE_PRONOUNS and leaf.find_role("Subject"):  # "Everyone has their say"
        return Antecedent(leaf, leaf, Gender.NEUTRAL, is_animate=False)
    if leaf.label not in ("NOUN", "MASS", "NAME") or is_non_referring(leaf):
        return None
    if leaf.label != "NAME":
        return create_common_noun_antecedent(leaf)
    return Antecedent(leaf, leaf, find_name_gender(leaf.word)) if is_personal_name(leaf) else None


def create_common_noun_antecedent(noun: Node) -> Antecedent | None:
    relations = list_relations(noun.word)
    if noun.form == "p" and relations & CONTENT_WORDS["time_nouns"]:  # "For two days"
        return None
    phrase = noun.find_ancestor("Noun") or noun
    is_character = (
        relations & PEOPLE["animals"] and phrase.find_role("Subject") and not phrase.start
    )
    is_animate = is_role_noun(noun.word) or noun.key == "people" or bool(is_character)
    if noun.form == "p" or (phrase.keys[0] in ("every", "each") and is_animate):
        return Antecedent(noun, noun, Gender.NEUTRAL, is_animate)
    name = phrase.find_child("Name")  # As in "his friend Jake".
    gender = find_gender(noun.word) or (find_name_gender(name.text) if name else None)
    return Antecedent(noun, noun, gender) if is_animate else None


def is_personal_name(leaf: Node) -> bool:
    """Return whether leaf starts a noun phrase that is only the name of a person."""
    if not (leaf.parent and leaf.parent.find_role("Noun")) or leaf.word.islower():
        return False
    if leaf.find_ancestor("Reduced"):  # "A rabbit called Bun" is one third party, not two.
        return False
    if leaf.key in PROPER_SPELLINGS:
        return leaf.word in PROPER_NOUNS["entertainment"] and leaf.key.split()[0] in GIVEN_NAMES
    phrase = leaf.find_ancestor("Prepositional")
    is_location = phrase and phrase.keys[0] in ("in", "at", "from", "to", "on")
    is_participant = leaf.find_ancestor("Subject", "Verb") and not (
        is_location or leaf.find_ancestor("Partitive")
    )
    return bool(find_name_gender(leaf.word) or (leaf.word.istitle() and is_participant))


def is_non_referring(noun: Node) -> bool:
    """Return whether noun introduces nobody, as in "she is a nurse" and "as a girl"."""
    function = find_noun_function(noun)
    if function:
        role = noun.find_ancestor(*ROLE_LABELS)
        return role is not None and (
            role.label in ("Modifier", "Predicate") or role.keys[:2] == ["as", "a"]
        )
    phrase = noun.find_ancestor("Noun")
    return not (noun.label == "NAME" or noun.form == "p" or (phrase and phrase.find_child("Owner")))
