"""Division of a group at its coordinated verbs, so that each part can have a subject."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_main_clause,
    find_subject,
    list_conjuncts,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import MIN_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.vocabulary import PERSONAL_SUBJECTS

MIN_CONJUNCT_SYLLABLES = MIN_LINE_SYLLABLES - 2  # "And you" makes it a line.


def split_conjuncts(group: Group) -> list[Group]:
    """Split "you laugh at my jokes and burn the toast" before "and"."""
    if group.head.label == "Verb":
        return split_contrast(group)
    clause = find_main_clause(group.head) if group.head.label == "Clause" else None
    subject = find_subject(clause) if clause else None
    predicate = clause.find_child("Verb") if clause else None
    if not (clause and subject and predicate and subject.text in PERSONAL_SUBJECTS):
        return [group]
    first, *others = list_conjuncts(predicate)
    joints, conjuncts = others[::2], others[1::2]
    # In "you sold it so I could go and told me", the last verb belongs to an earlier subject.
    is_misattached = subject.text != "you" and any("me" in item.keys for item in conjuncts)
    if not conjuncts or is_misattached or not can_split_conjuncts([first, *conjuncts], joints):
        return [group]
    clause.replace_last_child(first)
    groups = [Group(group.head, group.connectors)]
    for joint, conjunct in zip(joints, conjuncts, strict=True):
        groups.append(Group(conjunct, joint.keys, subject=subject.text.lower()))
    groups[-1].tail = group.tail
    return groups


def split_contrast(group: Group) -> list[Group]:
    """Split "can't cook but brings me coffee", where "but bring" would fall under "can't"."""
    match list_conjuncts(group.head):
        case [Node(form="past") as first, joint, Node(form="s") as last] if "but" in joint.keys:
            return [
                Group(first, group.connectors, subject="you"),
                Group(last, joint.keys, group.tail, subject="you"),
            ]
    return [group]


def can_split_conjuncts(conjuncts: Sequence[Node], joints: Sequence[Node]) -> bool:
    # A negation can extend over "or", as in "you never shout or slam the door".
    is_alternative = any({"or", "nor"} & set(joint.keys) for joint in joints)
    is_wish = conjuncts[0].find_root().keys[0] in ("may", "hopefully")
    lengths = [count_syllables(conjunct.text) for conjunct in conjuncts]
    is_long = sum(lengths) >= 2 * MIN_LINE_SYLLABLES and lengths[0] >= MIN_LINE_SYLLABLES - 1
    return is_long and min(lengths) >= MIN_CONJUNCT_SYLLABLES and not (is_alternative or is_wish)
