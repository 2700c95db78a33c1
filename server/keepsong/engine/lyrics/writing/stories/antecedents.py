"""The third parties in a story, and what they imply about the recipient's pronouns."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from keepsong.engine.lyrics.writing.parsing.syntax import find_noun_function, find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.recipient import Gender, find_gender
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations

PRONOUN_GENDERS = {
    **dict.fromkeys("she her hers herself".split(), Gender.FEMALE),
    **dict.fromkeys("he him his himself".split(), Gender.MALE),
    **dict.fromkeys("they them their theirs themselves themself".split(), Gender.NEUTRAL),
}
INDEFINITE_PRONOUNS = frozenset("everyone everybody someone somebody anyone anybody nobody".split())


@dataclass(frozen=True)
class Antecedent:
    """A third party that a later pronoun could refer to."""

    leaf: Node
    gender: Gender | None  # None if "he" and "she" are both possible.
    is_pet: bool = False
    is_animate: bool = True
    is_child: bool = False

    @property
    def is_subject(self) -> bool:
        function = find_noun_function(self.leaf)
        return function is None or function.label == "Subject"

    def accepts(self, gender: Gender) -> bool:
        return self.gender is gender or (self.gender is None and gender is not Gender.NEUTRAL)


def create_antecedent(leaf: Node) -> Antecedent | None:
    if leaf.key in INDEFINITE_PRONOUNS and leaf.find_role("Subject"):  # "Everyone has their say"
        return Antecedent(leaf, Gender.NEUTRAL, is_animate=False)
    if leaf.label not in ("NOUN", "MASS", "NAME") or is_description(leaf):
        return None
    relations = list_relations(leaf.word)
    if leaf.form == "p" and relations & CONTENT_WORDS["time_nouns"]:  # "For two days"
        return None
    is_pet = bool(relations & PEOPLE["pet"])
    is_animate = is_pet or bool(relations & PERSON_NOUNS) or leaf.key == "people"
    is_generic = (leaf.find_ancestor("Noun") or leaf).keys[0] in ("every", "each") and is_animate
    if leaf.form == "p" or is_generic:
        return Antecedent(leaf, Gender.NEUTRAL, is_pet, is_animate)
    if is_animate or is_personal_name(leaf):
        is_child = bool(relations & (PEOPLE["bond_child"] | {"baby", "boy", "girl", "toddler"}))
        return Antecedent(leaf, find_gender(leaf.word), is_pet, is_child=is_child)
    return None


def is_personal_name(leaf: Node) -> bool:
    phrase = leaf.find_ancestor("Prepositional")
    is_place = leaf.key in PROPER_SPELLINGS or (phrase and phrase.keys[0] in ("in", "at", "from"))
    return bool(leaf.word.istitle() and leaf.find_role("Noun") and not is_place)


def is_description(noun: Node) -> bool:
    """Return whether noun introduces nobody, as in "she is a nurse" and "dog person"."""
    function = find_noun_function(noun)
    if function:
        return function.label == "Modifier" or function.find_role("Predicate") is not None
    phrase = noun.find_ancestor("Noun")
    return not (noun.label == "NAME" or noun.form == "p" or (phrase and phrase.find_child("Owner")))


def infer_gender(stories: Sequence[Sequence[Sentence]]) -> Gender | None:
    """Return the gender of the pronouns that no third party explains, preferring "she" and "he"."""
    genders = [gender for story in stories for gender in list_unexplained_genders(story)]
    return min(genders, key=lambda gender: gender is Gender.NEUTRAL, default=None)


def list_unexplained_genders(story: Sequence[Sentence]) -> Iterator[Gender]:
    antecedents: list[Antecedent] = []
    for leaf in (leaf for sentence in story for leaf in list_leaves(sentence)):
        gender = PRONOUN_GENDERS.get(leaf.key)
        if gender and not any(can_refer_to(leaf, other) for other in antecedents):
            yield gender
        antecedents.extend(filter(None, [create_antecedent(leaf)]))


def can_refer_to(pronoun: Node, antecedent: Antecedent) -> bool:
    gender = PRONOUN_GENDERS[pronoun.key]
    subject = find_subject(pronoun)
    if pronoun.label == "OBJECT" and subject and antecedent.leaf in subject.leaves:
        return False
    if pronoun.label == "POSSESSIVE" and gender is not Gender.NEUTRAL:
        has_other_subject = subject is not None and subject.leaves[0].label != "RECIPIENT"
        return has_other_subject and antecedent.accepts(gender)
    return antecedent.accepts(gender)
