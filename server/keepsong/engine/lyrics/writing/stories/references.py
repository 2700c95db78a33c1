"""Resolution of third-person pronouns: the recipient, or someone else in the story."""

import re
from collections.abc import Sequence
from dataclasses import replace
from enum import Enum, auto

from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    find_head_noun,
    find_subject,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.stories.antecedents import (
    INDEFINITE_PRONOUNS,
    PRONOUN_GENDERS,
    Antecedent,
    create_antecedent,
)
from keepsong.engine.lyrics.writing.stories.mentions import is_literal_mention
from keepsong.engine.lyrics.writing.stories.recipient import Gender, Recipient, find_gender
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, list_terms

RESEMBLANCE_PATTERN = re.compile(
    r"\b(has|got) (his|her) (eyes|smile|laugh|nose|chin|dimples|curls|temper|name)$"
    r"|\b((just|looks?|much|exactly) like|(takes|named) after|looks up to) (him|her)\b"
)
# Prepositions whose object can be the subject, as in "she takes it with her".
REFLEXIVE_PREPOSITIONS = frozenset({"with", "around", "behind"})


class Referent(Enum):
    RECIPIENT = auto()
    OTHER = auto()
    BOTH = auto()  # The recipient and a third party: "he met my dad and they went fishing".
    UNCERTAIN = auto()


References = dict[Node, Referent]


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
            is_given_name = leaf.label == "NAME" and leaf.find_ancestor("Reduced")
            if not is_given_name:  # "A rabbit called Bun" introduces one third party, not two.
                self._antecedents.append(antecedent)

    def _is_referring_mention(self, mention: Node) -> bool:
        """Return False for "she is my sister", "we named her Ana" and "love you, Ana"."""
        if mention.find_ancestor("Owner") or mention.find_role("Subject", "Conjunct"):
            return True
        if mention.find_role("Predicate", "Vocative") or is_literal_mention(mention, self._leaves):
            return False
        is_alone = len(mention.list_ancestors()[-1].leaves) == 1 if mention.parent else True
        return not (is_alone or has_recipient_subject(mention, self._references))

    def _resolve_pronoun(self, pronoun: Node) -> Referent:
        gender = PRONOUN_GENDERS[pronoun.key]
        if gender is not self._recipient.gender:
            return Referent.BOTH if self._is_joint_reference(pronoun) else Referent.OTHER
        rival = next((other for other in self._antecedents[::-1] if other.accepts(gender)), None)
        if rival is None and pronoun.key != "them":
            return Referent.RECIPIENT
        if self._is_second_person or (rival and self._is_group_reference(rival)):
            return Referent.OTHER
        if rival is None or (pronoun.label == "OBJECT" and not is_reflexive(pronoun)):
            return self._resolve_object(pronoun, rival)
        if pronoun.label != "SUBJECT":
            return self._resolve_possessive(pronoun, rival)
        referent = self._resolve_subject(pronoun, rival)
        if referent is not Referent.RECIPIENT:
            self._antecedents.append(replace(rival, leaf=pronoun))
        return referent

    def _is_group_reference(self, rival: Antecedent) -> bool:
        """Return True for "they" after "my parents", unless it already stood for the recipient."""
        is_established = any(
            leaf.key in PRONOUN_GENDERS and referent is Referent.RECIPIENT
            for leaf, referent in self._references.items()
        )
        is_group = rival.gender is Gender.NEUTRAL and rival.is_animate
        return is_group and not (is_established or self._recipient.is_plural)

    def _is_joint_reference(self, pronoun: Node) -> bool:
        others = [other.leaf for other in self._antecedents if other.is_animate]
        has_one_companion = [leaf.symbol for leaf in others] in (["NOUN.s"], ["MASS"], ["NAME"])
        has_plural = any(other.gender is Gender.NEUTRAL for other in self._antecedents)
        if pronoun.key not in ("they", "their") or has_plural or not has_one_companion:
            return False
        return self._mentions_recipient(self._leaves[: pronoun.start])

    def _resolve_object(self, pronoun: Node, rival: Antecedent | None) -> Referent:
        """An object differs from the subject of its clause, as in "he walks him"."""
        has_object = any(verb.label == "TRANSITIVE" for verb in list_enclosing_verbs(pronoun))
        can_be_subject = (
            has_object and self._leaves[pronoun.start - 1].key in REFLEXIVE_PREPOSITIONS
        )
        is_distinct = has_recipient_subject(pronoun, self._references) and not can_be_subject
        is_rivals = is_distinct or (rival and self._is_sole_candidate(rival, pronoun))
        return Referent.OTHER if is_rivals else Referent.RECIPIENT

    def _resolve_possessive(self, pronoun: Node, rival: Antecedent) -> Referent:
        """Resolve a possessive or reflexive pronoun by its clause's subject and what it owns."""
        subject = find_subject(pronoun)
        possessed = list_terms(leaf.word for leaf in self._leaves[pronoun.end : pronoun.end + 2])
        if rival.is_pet and possessed & PEOPLE["pet_possessions"]:
            return Referent.OTHER
        if not subject or find_head_noun(subject) is not rival.leaf:
            is_cared_for = "hand" in possessed or (
                rival.is_child and possessed & PEOPLE["care_objects"]
            )
            is_rivals = is_cared_for and find_gender(rival.leaf.word) and rival.leaf in self._leaves
            return Referent.OTHER if is_rivals else Referent.RECIPIENT
        if subject.parent and resembles_recipient(subject.parent, rival):
            return Referent.RECIPIENT
        if is_reflexive(pronoun) or "own" in possessed or rival.leaf.label == "SUBJECT":
            return Referent.OTHER
        verbs = list_verb_terms(pronoun)
        if not rival.gender or verbs & PEOPLE["admirer_verbs"]:
            return Referent.RECIPIENT
        is_rivals = verbs & PEOPLE["owner_verbs"] or rival.leaf.key in INDEFINITE_PRONOUNS
        return Referent.OTHER if is_rivals else Referent.UNCERTAIN

    def _resolve_subject(self, pronoun: Node, rival: Antecedent) -> Referent:
        clause = pronoun.find_ancestor(*CLAUSE_LABELS) or pronoun
        verbs = list_verb_terms(pronoun)
        if (rival.is_pet or not rival.is_animate) and verbs & PEOPLE["animal_verbs"]:
            return Referent.RECIPIENT if self._recipient.bond == "pet" else Referent.OTHER
        if self._excludes_recipient(clause, rival, pronoun):
            return Referent.OTHER
        has_pronoun_object = any(
            leaf.label == "OBJECT" and leaf.key in PRONOUN_GENDERS for leaf in clause.leaves
        )
        if has_pronoun_object or (rival.is_pet and verbs & PEOPLE["human_verbs"]):
            return Referent.RECIPIENT
        if self._follows_object(rival, pronoun):
            is_cared_for = list_verb_terms(rival.leaf) & PEOPLE["care_verbs"]
            is_occasion = self._leaves[pronoun.start - 1].key in ("when", "whenever", "until")
            return Referent.OTHER if is_cared_for and is_occasion else Referent.UNCERTAIN
        return Referent.UNCERTAIN if self._is_topic(rival, pronoun) else Referent.RECIPIENT

    def _follows_object(self, rival: Antecedent, pronoun: Node) -> bool:
        """Return True for the second "he" of "he rang Uncle Pete because he was lonely"."""
        if rival.is_subject or rival.leaf not in self._leaves or rival.leaf.find_ancestor("Owner"):
            return False
        between = self._leaves[rival.leaf.end : pronoun.start]
        # After "and" or "but", the subject usually stays the same.
        is_parallel = any(leaf.key in ("and", "but", "then") for leaf in between[-1:])
        is_next_subject = not any(leaf.key == pronoun.key for leaf in between)
        return rival.gender is not None and is_next_subject and not is_parallel

    def _excludes_recipient(self, clause: Node, rival: Antecedent, pronoun: Node) -> bool:
        """Return True for "until he met Tom" and "he held my son the day he was born"."""
        has_named_recipient = any(
            leaf.label == "RECIPIENT" and not leaf.find_role("Predicate") for leaf in clause.leaves
        )
        is_birth = "born" in clause.keys and rival.leaf in self._leaves and not rival.is_subject
        is_thing = not rival.is_animate and self._is_sole_candidate(rival, pronoun)
        is_other = has_named_recipient or is_birth or is_thing
        return is_other or resembles_recipient(clause, rival) or continues_action(clause, rival)

    def _is_sole_candidate(self, rival: Antecedent, pronoun: Node) -> bool:
        """Return whether the sentence has named only rival, as in "we got a dog and named him"."""
        is_likely = rival.is_pet or not rival.is_animate
        if not is_likely or rival.leaf not in self._leaves or rival.is_subject:
            return False
        is_recipients_kind = rival.is_pet and self._recipient.bond == "pet"
        return not (is_recipients_kind or self._mentions_recipient(self._leaves[: pronoun.start]))

    def _is_topic(self, rival: Antecedent, pronoun: Node) -> bool:
        """Return whether the sentence was about rival, and not the recipient, up to pronoun."""
        if rival.leaf not in self._leaves or not (rival.is_subject and rival.is_animate):
            return False
        if rival.leaf.find_ancestor("Subordinate") or pronoun.find_ancestor("Verb"):
            return False
        between = self._leaves[rival.leaf.end : pronoun.start]
        is_contrast = bool(between) and between[-1].key in ("but", "so") and not rival.is_pet
        return not (is_contrast or self._mentions_recipient(between))

    def _mentions_recipient(self, leaves: Sequence[Node]) -> bool:
        return Referent.RECIPIENT in map(self._references.get, leaves)


def resembles_recipient(clause: Node, rival: Antecedent) -> bool:
    """Return True for "she has her eyes" after a child, who is then the subject."""
    return rival.is_child and RESEMBLANCE_PATTERN.search(" ".join(clause.keys)) is not None


def continues_action(clause: Node, rival: Antecedent) -> bool:
    """Return True for the second clause of "her mum caught us and she made us weed"."""
    rival_clause = rival.leaf.find_ancestor(*CLAUSE_LABELS)
    return bool(
        rival.is_subject and rival_clause and "us" in set(clause.keys) & set(rival_clause.keys)
    )


def list_enclosing_verbs(leaf: Node) -> list[Node]:
    """Return the head verbs of the innermost clause or fragment that contains leaf."""
    return list_head_verbs(leaf.find_ancestor(*CLAUSE_LABELS) or [leaf, *leaf.list_ancestors()][-1])


def list_verb_terms(leaf: Node) -> set[str]:
    return list_terms(verb.word for verb in list_enclosing_verbs(leaf))


def is_reflexive(pronoun: Node) -> bool:
    return pronoun.key.endswith(("self", "selves"))


def has_recipient_subject(node: Node, references: References) -> bool:
    subject = find_subject(node)
    head = find_head_noun(subject) if subject else None
    return head is not None and references.get(head) is Referent.RECIPIENT
