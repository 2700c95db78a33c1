"""Changes of the person and the tense of verbs."""

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import VERB_PHRASE_LABELS, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.repairs.conjunct_attachment import (
    list_misattached_verbs,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES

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
PERFECT_OPENINGS = frozenset(
    {"done for", "done so", "gone above", "gone from", "gone on", "gone through", "gone to"}
)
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
    for verb in (*list_head_verbs(phrase), *list_misattached_verbs(phrase)):
        if verb.key == "'s":
            verb.replacement = "'ve" if stands_for_has(verb) else "'re"
        elif verb.key in PLURAL_FORMS:
            verb.replacement = PLURAL_FORMS[verb.key]
        elif verb.form == "s":
            verb.replacement = inflect_verb(verb.key, "s", "p")


def stands_for_has(clitic: Node) -> bool:
    """Return True for "he's always said" and "he's changed", but not for "he's shattered"."""
    rest = clitic.parent.children[-1] if clitic.parent else clitic
    next_keys = [leaf.key for leaf in clitic.find_root().leaves if leaf.start >= clitic.end]
    if " ".join(next_keys[:2]) in PERFECT_OPENINGS:
        return True
    is_bare_participle = len(rest.leaves) == 1
    while inner_predicate := rest.find_child("Predicate"):
        rest = inner_predicate
    if not rest.find_child("Passive"):
        return clitic.label == "HAVE" or " ".join(rest.keys[:2]) in PERFECT_OPENINGS
    if is_bare_participle and rest.keys[0].endswith("ed"):
        return rest.keys[0] in CUES["perfect_participles"]
    return CUES["state_participles"].isdisjoint(rest.keys)


def conjugate_for_singer(clause: Node) -> None:
    """Make the verbs of a clause whose subject was "you" agree with "I"."""
    for verb in list_head_verbs(clause):
        verb.replacement = FIRST_PERSON_FORMS.get(verb.key)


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
