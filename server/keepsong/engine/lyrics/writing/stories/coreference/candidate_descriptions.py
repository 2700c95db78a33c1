"""Clauses whose words can only be about a third party."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import list_enclosing_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.recipients.recipient import Recipient
from keepsong.engine.lyrics.writing.stories.recipients.relationships import find_bond

RESEMBLANCE_PATTERN = re.compile(
    r"\b(has|got) (his|her) (eyes|ears|hair|smile|laugh|nose|chin|dimples|curls|temper|name)$"
    r"|\b(\w+ like|(takes|named) after|looks up to|worships|idoli[sz]es) (him|her)\b"
    r"|\bcalls (him|her) (aunt\w*|uncle|gran\w*|nan\w*|pop\w*)\b"
)
AGE_START = r"^\w+ ('s|is|turns|turned) (only |just |now |nearly |almost )?"
YOUNG_AGE_PATTERN = re.compile(
    rf"{AGE_START}(1?\d|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)\b"
    r"|\b(born|tiny|premature|teething)\b"
)
OLD_AGE_PATTERN = re.compile(rf"{AGE_START}([7-9]|10)\d\b")
DEATH_PATTERN = re.compile(r"\w+ (died(?! laughing)|passed away|passed$)")
# Clauses about a third party's opinion: "and she was wrong", "the kindest boy he has taught".
OPINION_PATTERN = re.compile(
    r"^\w+ (was (so )?(right|wrong|furious|livid|fuming)|('s|has|had|'d) (ever )?(met|seen|taught)"
    r"|still (doesn't know|has no idea)|never (found out|knew|noticed))$"
)


def describes_candidate(clause: Node, candidate: Antecedent, recipient: Recipient) -> bool:
    text = " ".join(clause.keys)
    is_death = DEATH_PATTERN.match(text) and not recipient.has_died
    is_adoptive = candidate.is_listed_in("bond_parent") and text.endswith(
        ("him son", "her daughter")
    )
    if is_death or is_adoptive or OPINION_PATTERN.search(text):
        return True
    return (
        states_candidate_age(text, candidate, recipient)
        or states_other_bond(clause, recipient)
        or resembles_recipient(clause, candidate)
    )


def states_candidate_age(text: str, candidate: Antecedent, recipient: Recipient) -> bool:
    if candidate.is_child or candidate.is_pet:
        return recipient.bond != "child" and YOUNG_AGE_PATTERN.search(text) is not None
    is_elder = candidate.is_listed_in("bond_grandparent") or candidate.is_listed_in("bond_parent")
    return is_elder and recipient.bond != "grandparent" and OLD_AGE_PATTERN.search(text) is not None


def states_other_bond(clause: Node, recipient: Recipient) -> bool:
    """Return True for "she is my niece" in a song for a sister."""
    stated_bond = find_bond(tuple(clause.keys[-1:])) if clause.keys[-2:-1] == ["my"] else None
    is_other = recipient.bond is not None and stated_bond not in (None, "friend", recipient.bond)
    return is_other and is_copular(clause)


def is_copular(clause: Node) -> bool:
    return any(verb.label == "BE" for verb in list_enclosing_verbs(clause.leaves[0]))


def resembles_recipient(clause: Node, candidate: Antecedent) -> bool:
    """Return True for "she has her eyes" after a child, who is then the subject."""
    return candidate.is_child and RESEMBLANCE_PATTERN.search(" ".join(clause.keys)) is not None
