"""Resolution of third-person pronouns: the recipient, or someone else in the story."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    find_head_noun,
    find_noun_function,
    find_subject,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.recipient import Gender, Recipient, find_gender
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

Sentence = Sequence[Node]  # Its segments.

PRONOUN_GENDERS = {
    **dict.fromkeys("she her hers herself".split(), Gender.FEMALE),
    **dict.fromkeys("he him his himself".split(), Gender.MALE),
    **dict.fromkeys("they them their theirs themselves themself".split(), Gender.NEUTRAL),
}
NAMING_WORDS = frozenset({"call", "name", "nickname", "become", "as", "spell"})


class Referent(Enum):
    RECIPIENT = auto()
    OTHER = auto()
    UNCERTAIN = auto()


References = dict[Node, Referent]


@dataclass(frozen=True)
class Antecedent:
    """A third party that a later pronoun could refer to."""

    leaf: Node
    gender: Gender | None  # None if "he" and "she" are both possible.
    is_pet: bool = False
    is_animate: bool = True

    @property
    def is_subject(self) -> bool:
        function = find_noun_function(self.leaf)
        return function is None or function.label == "Subject"

    def accepts(self, gender: Gender) -> bool:
        return self.gender is gender or (self.gender is None and gender is not Gender.NEUTRAL)


def create_antecedent(leaf: Node) -> Antecedent | None:
    function = find_noun_function(leaf)
    noun = leaf.find_ancestor("Noun")
    is_specific = leaf.label == "NAME" or bool(noun and noun.find_child("Owner"))
    is_description = (
        (function is None and not is_specific and leaf.form != "p")
        or (function is not None and function.label == "Modifier")
        or (function is not None and function.find_role("Predicate") is not None)
    )
    if leaf.label not in ("NOUN", "MASS", "NAME") or is_description:
        return None
    relations = list_relations(leaf.word)
    is_pet = bool(relations & PEOPLE["pet"])
    is_animate = is_pet or bool(relations & PERSON_NOUNS) or leaf.key == "people"
    if leaf.form == "p":
        return Antecedent(leaf, Gender.NEUTRAL, is_pet, is_animate)
    is_personal_name = leaf.label == "NAME" and leaf.key not in PROPER_SPELLINGS
    if is_animate or (is_personal_name and leaf.find_role("Noun")):
        return Antecedent(leaf, find_gender(leaf.word), is_pet)
    return None


def infer_gender(stories: Sequence[Sequence[Sentence]]) -> Gender | None:
    """Return the gender of the first pronoun that has no third party before it in its story."""
    for sentences in stories:
        antecedents: list[Antecedent] = []
        is_recipient_subject = False
        for leaf in (leaf for sentence in sentences for leaf in list_leaves(sentence)):
            gender = PRONOUN_GENDERS.get(leaf.key)
            is_bound = leaf.label == "POSSESSIVE" and (
                is_recipient_subject or not find_subject(leaf)
            )
            if gender and (is_bound or not any(other.accepts(gender) for other in antecedents)):
                return gender
            if leaf.find_role("Subject"):
                is_recipient_subject = leaf.label == "RECIPIENT"
            antecedents.extend(filter(None, [create_antecedent(leaf)]))
    return None


def list_leaves(sentence: Sentence) -> list[Node]:
    return [leaf for segment in sentence for leaf in segment.leaves]


class ReferenceResolver:
    """Resolves the sentences of one story, in order."""

    def __init__(self, recipient: Recipient) -> None:
        self._recipient = recipient
        self._references: References = {}
        self._antecedents: list[Antecedent] = []
        self._leaves: list[Node] = []  # Of the current sentence.
        self._is_second_person = False  # The story called the recipient "you" first.

    def resolve_story(self, sentences: Sequence[Sentence]) -> References:
        for sentence in sentences:
            self._leaves = list_leaves(sentence)
            for leaf in self._leaves:
                self._visit_leaf(leaf)
        return self._references

    def _visit_leaf(self, leaf: Node) -> None:
        if leaf.label == "RECIPIENT":
            if self._is_referring_mention(leaf):
                self._references[leaf] = Referent.RECIPIENT
        elif leaf.key in PRONOUN_GENDERS:
            self._references[leaf] = self._resolve_pronoun(leaf)
        elif leaf.key in ("you", "your") and Referent.RECIPIENT not in self._references.values():
            self._is_second_person = True
        elif antecedent := create_antecedent(leaf):
            self._antecedents.append(antecedent)

    def _is_referring_mention(self, leaf: Node) -> bool:
        """Return False for "she is my sister", "we named her Ana" and "love you, Ana"."""
        if leaf.find_ancestor("Owner") or leaf.find_role("Subject", "Conjunct"):
            return True
        preceding = self._leaves[max(0, leaf.start - 2) : leaf.start]
        is_after_object = bool(preceding) and preceding[-1].label == "OBJECT"
        is_after_naming = bool(list_terms(node.word for node in preceding[-1:]) & NAMING_WORDS)
        is_called_up = is_after_naming and preceding[0].label == "SUBJECT"
        is_label = is_after_object or (is_after_naming and not is_called_up)
        is_argument = leaf.find_ancestor("Object", "Receiver", "Subject", "Item") or (
            leaf.list_ancestors()[-1].end > leaf.end
        )
        return bool(is_argument) and not (is_label or leaf.find_role("Predicate", "Vocative"))

    def _resolve_pronoun(self, pronoun: Node) -> Referent:
        gender = PRONOUN_GENDERS[pronoun.key]
        if gender is not self._recipient.gender:
            return Referent.OTHER
        rival = next((other for other in self._antecedents[::-1] if other.accepts(gender)), None)
        if pronoun.label == "OBJECT" and not pronoun.key.endswith(("self", "selves")):
            return self._resolve_object(pronoun, rival)
        if rival is None:
            return Referent.RECIPIENT
        if self._is_second_person:
            return Referent.OTHER
        if pronoun.label != "SUBJECT":
            return self._resolve_possessive(pronoun, rival)
        referent = self._resolve_subject(pronoun, rival)
        if referent is not Referent.RECIPIENT:
            self._antecedents.append(replace(rival, leaf=pronoun))
        return referent

    def _resolve_object(self, pronoun: Node, rival: Antecedent | None) -> Referent:
        """An object differs from the subject of its clause, as in "he walks him"."""
        is_direct = not (pronoun.parent and pronoun.parent.parent) or (
            pronoun.parent.parent.label != "Prepositional"
        )
        if rival is None and pronoun.key != "them":
            return Referent.RECIPIENT
        is_distinct = has_recipient_subject(pronoun, self._references) and (
            is_direct or self._leaves[pronoun.start - 1].key not in ("with", "around", "behind")
        )
        return Referent.OTHER if is_distinct or self._is_second_person else Referent.RECIPIENT

    def _resolve_possessive(self, pronoun: Node, rival: Antecedent) -> Referent:
        """Resolve a possessive or reflexive pronoun by the subject of its clause."""
        subject = find_subject(pronoun)
        if not subject or find_head_noun(subject) is not rival.leaf:
            return Referent.RECIPIENT
        if pronoun.label == "OBJECT":
            return Referent.OTHER
        possessed = self._leaves[pronoun.end : pronoun.end + 2]
        if list_terms(leaf.word for leaf in possessed) & PEOPLE["body_parts"]:
            return Referent.OTHER
        is_relative_of_singer = rival.gender and subject.keys[0] in ("my", "our")
        return Referent.UNCERTAIN if is_relative_of_singer else Referent.RECIPIENT

    def _resolve_subject(self, pronoun: Node, rival: Antecedent) -> Referent:
        clause = pronoun.find_ancestor(*CLAUSE_LABELS) or pronoun
        verbs = set[str]().union(*(list_lemmas(verb.word) for verb in list_head_verbs(clause)))
        if rival.is_pet and verbs & PEOPLE["animal_verbs"]:
            return Referent.RECIPIENT if self._recipient.bond == "pet" else Referent.OTHER
        if rival.is_pet and verbs & PEOPLE["human_verbs"]:
            return Referent.RECIPIENT
        has_pronoun_object = any(
            leaf.label == "OBJECT" and leaf.key in PRONOUN_GENDERS for leaf in clause.leaves
        )
        if has_pronoun_object or not self._is_topic(rival, pronoun):
            return Referent.RECIPIENT
        return Referent.UNCERTAIN

    def _is_topic(self, rival: Antecedent, pronoun: Node) -> bool:
        """Return whether the sentence was about rival, and not the recipient, up to pronoun."""
        if rival.leaf not in self._leaves or not (rival.is_subject and rival.is_animate):
            return False
        if rival.leaf.find_ancestor("Subordinate") or pronoun.find_ancestor("Verb"):
            return False
        between = self._leaves[rival.leaf.end : pronoun.start]
        return all(self._references.get(leaf) is not Referent.RECIPIENT for leaf in between)


def has_recipient_subject(node: Node, references: References) -> bool:
    subject = find_subject(node)
    head = find_head_noun(subject) if subject else None
    return head is not None and references.get(head) is Referent.RECIPIENT
