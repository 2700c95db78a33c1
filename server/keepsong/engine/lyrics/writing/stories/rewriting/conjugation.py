"""Agreement of verbs with a rewritten subject."""

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.repairs.conjunct_attachment import (
    list_misattached_verbs,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import (
    find_innermost_predicate,
    list_following_leaves,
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
    next_keys = [leaf.key for leaf in list_following_leaves(clitic)]
    if " ".join(next_keys[:2]) in PERFECT_OPENINGS:
        return True
    is_bare_participle = len(rest.leaves) == 1
    rest = find_innermost_predicate(rest)
    if not rest.find_child("Passive"):
        return clitic.label == "HAVE" or " ".join(rest.keys[:2]) in PERFECT_OPENINGS
    if is_bare_participle and rest.keys[0].endswith("ed"):
        return rest.keys[0] in CUES["perfect_participles"]
    return CUES["state_participles"].isdisjoint(rest.keys)


def conjugate_for_singer(clause: Node) -> None:
    """Make the verbs of a clause whose subject was "you" agree with "I"."""
    for verb in list_head_verbs(clause):
        verb.replacement = FIRST_PERSON_FORMS.get(verb.key)
