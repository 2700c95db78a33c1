"""Repairs of the verb forms that learners and hasty typists get wrong."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.repairs.wish_repairs import repair_wish
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_plural
from keepsong.engine.lyrics.writing.stories.rewriting.past_forms import shift_verb_to_past

NONSTANDARD_PAST_FORMS = {"seen": "saw", "begun": "began", "sung": "sang", "swum": "swam"}
PAST_OPENER_PATTERN = re.compile(
    r"last \w+|yesterday|.+ ago|when (?:i|we|s?he) (?:was|were)(?: \w+){1,2}"
)
SINGULAR_PRONOUNS = frozenset({"he", "it", "she"})
INDEFINITE_PRONOUNS = frozenset({"everybody", "everyone", "nobody"})
# These are no commands ("everybody sing"), and can be present after a past time ("I remember").
STATIVE_VERBS = frozenset("believe guess hope know like love miss remember think want wish".split())
ACTION_VERBS = CONTENT_WORDS["mostly_verbs"] - CONTENT_WORDS["clause_verbs"]
IRREGULAR_PRESENT_FORMS = {"don't": "doesn't", "have": "has", "do": "does"}


def repair_verbs(node: Node) -> None:
    match node.label:
        case "Clause":
            repair_verb_form(node)
            repair_tense(node)
        case "Verb":
            repair_auxiliary_complement(node)
            repair_wish(node)


def repair_verb_form(clause: Node) -> None:
    """Turn "I seen her" into "I saw her", and "everybody love her" into "everybody loves her"."""
    subject = clause.find_child("Subject")
    if subject is None or subject.start:  # Inside a sentence, a parse error is likelier.
        return
    for verb in list_head_verbs(clause)[:1]:
        if verb.form == "en" and verb.key in NONSTANDARD_PAST_FORMS:
            verb.replacement = NONSTANDARD_PAST_FORMS[verb.key]
        elif verb.form == "p" and verb.label != "BE" and needs_singular_verb(subject, verb):
            irregular_form = IRREGULAR_PRESENT_FORMS.get(verb.key)
            verb.replacement = irregular_form or inflect_verb(verb.key, "p", "s")
        elif verb.form == "s" and subject.keys in (["people"], ["all", "people"]):
            conjugate_for_plural(clause)


def needs_singular_verb(subject: Node, verb: Node) -> bool:
    is_statement = subject.text in INDEFINITE_PRONOUNS and verb.key in STATIVE_VERBS
    return is_statement or subject.text in SINGULAR_PRONOUNS


def repair_tense(clause: Node) -> None:
    """Turn "last year we go to Paris" into "last year we went to Paris"."""
    opener = clause.find_child("Opener")
    if opener and not opener.start and PAST_OPENER_PATTERN.fullmatch(" ".join(opener.keys)):
        for verb in list_head_verbs(clause):
            if verb.label not in ("BE", "HAVE", "DO") and verb.key not in STATIVE_VERBS:
                shift_verb_to_past(verb)


def repair_auxiliary_complement(phrase: Node) -> None:
    """Turn "didn't went" into "didn't go", and "she was sit" into "she was sitting"."""
    auxiliary, verb = phrase.leaves[0], phrase.children[-1].leaves[0]
    if auxiliary.label == "DID" and verb.form == "past":
        verb.replacement = inflect_verb(verb.key, "past", "p")
    subject = phrase.parent.find_child("Subject") if phrase.parent else None
    is_personal = subject is not None and subject.text in ("I", "you", "we", "he", "she", "they")
    is_action = verb.key in ACTION_VERBS
    if auxiliary.label == "BE" and phrase.find_child("Bare") and is_personal and is_action:
        verb.replacement = inflect_verb(verb.key, "p", "ing")
