"""Changes of person and tense in a clause."""

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import CLAUSE_LABELS, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node

PLURAL_FORMS = {
    "is": "are",
    "isn't": "aren't",
    "was": "were",
    "wasn't": "weren't",
    "has": "have",
    "hasn't": "haven't",
    "does": "do",
    "doesn't": "don't",
}
FIRST_PERSON_FORMS = {"are": "am", "'re": "'m", "aren't": "am not", "were": "was"}
PAST_FORMS = {
    "is": "was",
    "am": "was",
    "'m": "was",
    "isn't": "wasn't",
    "are": "were",
    "'re": "were",
    "aren't": "weren't",
    "doesn't": "didn't",
    "don't": "didn't",
    "can": "could",
    "can't": "couldn't",
    "cannot": "couldn't",
    "will": "would",
    "'ll": "'d",
    "won't": "wouldn't",
}


def conjugate_for_plural(phrase: Node) -> None:
    """Make the verbs of a clause or verb phrase agree with "you", "we" or "they"."""
    for verb in list_head_verbs(phrase):
        if verb.key == "'s":
            verb.replacement = "'ve" if verb.label == "HAVE" else "'re"
        elif verb.key in PLURAL_FORMS:
            verb.replacement = PLURAL_FORMS[verb.key]
        elif verb.form == "s":
            verb.replacement = inflect_verb(verb.key, "s", "p")


def conjugate_for_singer(clause: Node) -> None:
    """Make the verbs of a clause whose subject was "you" agree with "I"."""
    for verb in list_head_verbs(clause):
        verb.replacement = FIRST_PERSON_FORMS.get(verb.key)


def shift_to_past(segment: Node) -> None:
    """Put segment in the past tense, except for a main clause about the singer."""
    for node in segment.walk():
        is_finite = node.label in (*CLAUSE_LABELS, "Relative") or (
            node is segment and node.symbol in ("Verb.s", "Verb.past")
        )
        if is_finite and not node.find_child("Clause") and not is_about_singer(node):
            for verb in list_head_verbs(node):
                shift_verb_to_past(verb)


def is_about_singer(clause: Node) -> bool:
    subject = clause.find_child("Subject")
    has_singer_subject = subject is not None and subject.keys[0] in ("i", "we")
    return has_singer_subject and not clause.find_ancestor("Subordinate")


def shift_verb_to_past(verb: Node) -> None:
    if verb.label != "HAVE":
        verb.replacement = get_past_form(verb)
    elif verb.text in ("have", "'ve") and verb.parent:  # "You've always been": "you always were".
        verb.replacement = ""
        for participle in list_head_verbs(verb.parent.children[-1]):
            past_form = inflect_verb(participle.key, "en", "past")
            participle.replacement = {"been": "were", "got": "had"}.get(participle.key, past_form)


def get_past_form(verb: Node) -> str:
    if verb.text == "'s":
        return "was"
    if verb.text in PAST_FORMS or verb.form == "past":
        return PAST_FORMS.get(verb.text, verb.text)
    return inflect_verb(verb.key, verb.form, "past")
