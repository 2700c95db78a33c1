"""The shift to the past tense of what a memorial says about its recipient."""

import re

from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    find_main_clause,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.rewriting.past_forms import shift_verb_to_past
from keepsong.engine.lyrics.writing.stories.vocabulary import is_role_noun

EVERYONE = frozenset({"everybody", "everyone", "people"})
REPUTATION_PATTERN = re.compile(r"\b(adores?|likes|loves?|knows?) you\b")
SPEECH_VERBS = frozenset({"said", "say", "says", "tell", "tells", "told"})


def shift_to_past(segment: Node, is_description: bool) -> None:
    """Put what segment says about the recipient in the past tense, with its dependent clauses.

    If is_description, segment says what the recipient was: "someone who never gives up".
    """
    lacks_subject = segment.symbol in ("Verb.s", "Verb.past")
    if lacks_subject:
        for verb in list_head_verbs(segment):
            shift_verb_to_past(verb)
    shift_clauses_to_past(segment, is_in_past=lacks_subject or is_description)


def shift_clauses_to_past(node: Node, is_in_past: bool) -> None:
    if is_direct_speech(node):
        return
    if node.label == "GapClause" and node.keys == ["i", "know"] and is_ranked(node):
        node.leaves[-1].replacement = "ever knew"
    is_clause = node.label in CLAUSE_LABELS and not node.find_child("Clause")
    if is_clause:
        is_dependent = is_in_past and not states_singer_present(node)
        is_in_past = is_dependent or is_about_recipient(node)
    elif main_clause := find_main_clause(node):  # "When it rains, you sing"
        is_in_past = is_in_past or is_about_recipient(main_clause)
    if is_in_past and (is_clause or node.label == "Relative"):
        for verb in list_head_verbs(node):
            shift_verb_to_past(verb)
    for child in node.children:
        shift_clauses_to_past(child, is_in_past)


def is_direct_speech(node: Node) -> bool:
    """Return True for the ends of "said you can do it" and "said don't you dare"."""
    follows_speech_verb = node.parent is not None and node.parent.keys[0] in SPEECH_VERBS
    return follows_speech_verb and node.keys[0] in ("don't", "you")


def states_singer_present(clause: Node) -> bool:
    """Return True in "the reason I bake", but not in "when I call" or "knows what I need"."""
    governor = clause.find_ancestor("Verb")
    is_known = governor is not None and governor.keys[0] in ("know", "knows")
    adverbial = clause.find_ancestor("Subordinate")
    is_simultaneous = adverbial is not None and adverbial.keys[0] not in ("where", "whereas")
    return clause.keys[0] == "i" and not (is_known or is_simultaneous)


def is_ranked(clause: Node) -> bool:
    """Return whether clause modifies a superlative, as in "the funniest person I know"."""
    noun = clause.find_ancestor("Noun", "Undetermined") or clause
    return any(key.endswith("est") or key in ("most", "worst") for key in noun.keys)


def is_about_recipient(clause: Node) -> bool:
    """Return True for "your kitchen smells" and "everyone loves you", but not "your sons"."""
    subject = clause.find_child("Subject")
    if subject and subject.text in EVERYONE:
        return REPUTATION_PATTERN.search(clause.text) is not None and "will" not in clause.keys
    if subject is None or subject.leaves[0].text not in ("you", "your"):
        return False
    return not any(is_role_noun(leaf.text) for leaf in subject.leaves)
