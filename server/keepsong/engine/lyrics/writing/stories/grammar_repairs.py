"""Repairs of the verb forms, plurals and articles that learners and hasty typists get wrong."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import (
    inflect_verb,
    is_plain_noun,
    list_lemmas,
    list_plurals,
)
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.prosody import starts_with_vowel
from keepsong.engine.lyrics.writing.stories.conjugation import (
    conjugate_for_plural,
    shift_verb_to_past,
)

NONSTANDARD_PAST_FORMS = {"seen": "saw", "begun": "began", "sung": "sang", "swum": "swam"}
PAST_OPENER_PATTERN = re.compile(
    r"last \w+|yesterday|.+ ago|when (?:i|we|s?he) (?:was|were)(?: \w+){1,2}"
)
SINGULAR_PRONOUNS = frozenset({"he", "it", "she"})
INDEFINITE_PRONOUNS = frozenset({"everybody", "everyone", "nobody"})
# These are no commands ("everybody sing"), and can be present after a past time ("I remember").
STATIVE_VERBS = frozenset("believe guess hope know like love miss remember think want wish".split())
IRREGULAR_PRESENT_FORMS = {"don't": "doesn't", "have": "has", "do": "does"}
DEFINITE_MODIFIERS = frozenset("best first last only same whole worst wrong".split())
LOCATING_PREPOSITIONS = frozenset("across at behind in into near on onto through under".split())
# The object of one of these verbs is usually new to the listener, so it takes "a".
INTRODUCING_VERBS = frozenset(
    """adopt be become bring build buy drive find get give have make need read ride send sing tell
    want wear write""".split()
)


def repair_grammar(node: Node) -> None:
    match node.label:
        case "Clause":
            repair_verb_form(node)
            repair_tense(node)
        case "Verb":
            repair_auxiliary_complement(node)
        case "Object":
            repair_object(node)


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
    """Turn "didn't went" into "didn't go", and "she was study" into "she was studying"."""
    auxiliary, verb = phrase.leaves[0], phrase.children[-1].leaves[0]
    if auxiliary.label == "DID" and verb.form == "past":
        verb.replacement = inflect_verb(verb.key, "past", "p")
    subject = phrase.parent.find_child("Subject") if phrase.parent else None
    is_personal = subject is not None and subject.text in ("I", "you", "we", "he", "she", "they")
    is_action = verb.key in CONTENT_WORDS["mostly_verbs"] - CONTENT_WORDS["clause_verbs"]
    if auxiliary.label == "BE" and phrase.find_child("Bare") and is_personal and is_action:
        verb.replacement = inflect_verb(verb.key, "p", "ing")


def repair_object(phrase: Node) -> None:
    """Turn "for two hour" into "for two hours", and "has bad day" into "has a bad day"."""
    head = find_head_noun(phrase)
    if head is None or head.key not in CONTENT_WORDS["determined_nouns"] or head.replacement:
        return
    *modifiers, _ = phrase.leaves[: head.end - phrase.start]
    if may_stay_bare(head):
        return
    if is_plural_quantity(modifiers):
        head.replacement = list_plurals(head.key)[0]
    elif article := choose_article(phrase, modifiers):
        phrase.leaves[0].replacement = f"{article} {phrase.leaves[0].text}"


def may_stay_bare(noun: Node) -> bool:
    """Return True for "table 9", "boy or girl", "teacher of the year" and a misparsed compound."""
    next_keys = [leaf.key for leaf in noun.find_root().leaves if leaf.start >= noun.end]
    is_award = next_keys[:2] == ["of", "the"] and not CONTENT_WORDS["time_nouns"].isdisjoint(
        next_keys[2:3]
    )
    return is_award or any(
        key == "or" or key.isdigit() or is_plain_noun(key) for key in next_keys[:1]
    )


def is_plural_quantity(modifiers: list[Node]) -> bool:
    return [leaf.key for leaf in modifiers] in (["two"], ["three"], ["four"], ["five"], ["many"])


def choose_article(phrase: Node, modifiers: list[Node]) -> str | None:
    """Return the article of an object that lacks one, if its governing word shows which."""
    governing_phrase = phrase.find_ancestor("Verb", "Prepositional", "Partitive", "Gap", "Adjunct")
    if not (governing_phrase and {leaf.label for leaf in modifiers} <= {"ADJECTIVE", "DEGREE"}):
        return None
    governor = governing_phrase.leaves[0]
    if f"{governor.key} {phrase.keys[0]}" in CONTENT_WORDS["bare_idioms"]:
        return None
    if modifiers and modifiers[0].key in DEFINITE_MODIFIERS:
        return "the"
    if governor.key in LOCATING_PREPOSITIONS and not modifiers:
        return "the"
    is_introduced = governor.label == "BE" or list_lemmas(governor.key) & INTRODUCING_VERBS
    if is_introduced or governor.key in LOCATING_PREPOSITIONS | {"like", "with"}:
        return "an" if starts_with_vowel(phrase.keys[0]) else "a"
    return None
