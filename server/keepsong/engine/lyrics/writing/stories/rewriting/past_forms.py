"""The past tense of one verb."""

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import VERB_PHRASE_LABELS, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node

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


def shift_verb_to_past(verb: Node) -> None:
    if verb.label != "HAVE" and verb.text != "'ve":
        verb.replacement = get_past_form(verb)
    elif verb.text in ("have", "'ve") and verb.parent:  # "You've always been": "you always were".
        verb.replacement = ""
        rest = verb.parent.children[-1]
        phrase = next((node for node in rest.walk() if node.label in VERB_PHRASE_LABELS), rest)
        for participle in list_head_verbs(phrase):
            past_form = inflect_verb(participle.key, "en", "past")
            participle.replacement = {"been": "were", "got": "had"}.get(participle.key, past_form)


def get_past_form(verb: Node) -> str:
    if verb.text == "'s":
        return "was"
    if verb.key in ("lie", "lies") and {"about", "to"} & set(verb.find_root().keys):
        return "lied"
    if verb.text in PAST_FORMS or verb.form == "past":
        return PAST_FORMS.get(verb.text, verb.text)
    return inflect_verb(verb.key, verb.form, "past")
