"""Changes of person and tense in a clause."""

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import (
    CLAUSE_LABELS,
    VERB_PHRASE_LABELS,
    find_main_clause,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.conjunct_attachment import list_misattached_verbs
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    is_role_noun,
)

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
SPEECH_VERBS = frozenset({"said", "say", "says", "tell", "tells", "told"})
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


def shift_to_past(segment: Node) -> None:
    """Put what segment says about the recipient in the past tense, with its dependent clauses."""
    lacks_subject = segment.symbol in ("Verb.s", "Verb.past")
    for verb in list_head_verbs(segment) if lacks_subject else ():
        shift_verb_to_past(verb)
    shift_clauses_to_past(segment, is_in_past=lacks_subject)


def shift_clauses_to_past(node: Node, is_in_past: bool) -> None:
    is_reported_speech = (
        node.parent and node.parent.keys[0] in SPEECH_VERBS and node.keys[0] == "you"
    )
    if is_reported_speech:
        return
    if node.label == "GapClause" and node.keys == ["i", "know"] and is_ranked(node):
        node.leaves[-1].replacement = "ever knew"
    is_clause = node.label in CLAUSE_LABELS and not node.find_child("Clause")
    if is_clause:
        is_dependent = is_in_past and (node.find_ancestor("Subordinate") or node.keys[0] != "i")
        is_in_past = bool(is_dependent) or is_about_recipient(node)
    elif main_clause := find_main_clause(node):  # "When it rains, you sing"
        is_in_past = is_in_past or is_about_recipient(main_clause)
    if is_in_past and (is_clause or node.label == "Relative"):
        for verb in list_head_verbs(node):
            shift_verb_to_past(verb)
    for child in node.children:
        shift_clauses_to_past(child, is_in_past)


def is_ranked(clause: Node) -> bool:
    """Return whether clause modifies a superlative, as in "the funniest person I know"."""
    noun = clause.find_ancestor("Noun", "Undetermined") or clause
    return any(key.endswith("est") or key in ("most", "worst") for key in noun.keys)


def is_about_recipient(clause: Node) -> bool:
    """Return True for the subjects "you" and "your kitchen", but not for "your sons"."""
    subject = clause.find_child("Subject")
    if subject is None or subject.leaves[0].text not in ("you", "your"):
        return False
    return not any(is_role_noun(leaf.text) for leaf in subject.leaves)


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
