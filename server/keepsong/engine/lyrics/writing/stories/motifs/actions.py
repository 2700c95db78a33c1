"""Motifs that name an action, such as "the way you steal my fries" and "getting lost in Rome"."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.action_bounds import (
    is_self_contained,
    list_complete_actions,
    list_phrases_from,
)
from keepsong.engine.lyrics.writing.stories.motifs.action_openings import (
    HABIT_OPENING,
    SINGER_WORDS,
    Opening,
    write_opening,
)
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.noun_kinds import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.things import list_things
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import (
    MOTIF_NOUNS,
    MOTIF_WORDS,
    has_lemma,
)
from keepsong.engine.lyrics.writing.stories.tone.affirmation import (
    list_affirmed_leaves,
    list_asserted_terms,
)
from keepsong.engine.lyrics.writing.stories.tone.statement_tones import is_affirmative
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

MAX_SYLLABLES = 12
TARGET_SYLLABLES = 8
TRANSITIVE_LABELS = ("TRANSITIVE", "DITRANSITIVE", "TAKES_RECEIVER")
ARTICLES = frozenset({"a", "an", "some", "the"})
HARMLESS_VERB_LISTS = ("harmless_verbs", "complete_verbs")


def list_action_motifs(
    leaves: Sequence[Node], sung_words: Sequence[str], kind: StoryKind
) -> Iterator[Motif]:
    """Yield each main action of a statement that is complete within MAX_SYLLABLES."""
    for verb in list_action_verbs(leaves):
        opening = write_opening(verb, leaves, sung_words, kind)
        if opening and (motif := describe_action(opening, verb, leaves)):
            yield motif


def describe_action(opening: Opening, verb: Node, leaves: Sequence[Node]) -> Motif | None:
    if opening.kind is MotifKind.HABIT and has_sensitive_word(leaves):
        return None
    index = leaves.index(verb)
    if leaves[index - 1].key == "never" and has_lemma(verb, "never_verbs"):
        negated = opening._replace(text=opening.text.replace(verb.text, f"never {verb.text}"))
        return complete_motif(negated, leaves[index:]) if opening.kind is MotifKind.HABIT else None
    if not is_action_verb(verb, opening.kind):
        return None
    motif = complete_motif(opening, list_affirmed_leaves(leaves)[index:])
    if motif and opening.text == HABIT_OPENING + verb.text and is_present_tense(verb):
        return replace(motif, verb_phrase=motif.text.removeprefix(HABIT_OPENING))
    return motif


def is_present_tense(verb: Node) -> bool:
    return verb.form != "past" and verb.text in find_lemmas(verb.key)["VERB"]


def has_sensitive_word(leaves: Sequence[Node]) -> bool:
    """Return True for "forgets a lot" and "sleeps all day now", but not for "never forgets"."""
    return not list_asserted_terms(leaves).isdisjoint(MOTIF_WORDS["sensitive_habit_words"])


def is_action_verb(verb: Node, kind: MotifKind) -> bool:
    if has_lemma(verb, "habit_verbs"):
        return kind is MotifKind.HABIT and verb.label in TRANSITIVE_LABELS
    return not has_lemma(verb, "state_verbs")


def complete_motif(opening: Opening, leaves: Sequence[Node]) -> Motif | None:
    """Return opening with the words after its verb, which is the first of leaves."""
    is_negated_fault = "never" in opening.text.split() and is_affirmative(leaves[1:])
    texts = [
        join_words([opening.text, *(leaf.text for leaf in action[1:])])
        for action in list_complete_actions(leaves)
        if is_self_contained(action)
        and (is_negated_fault or is_suitable_action(action, opening.kind))
    ]
    counts = {text: count for text in texts if (count := count_syllables(text)) <= MAX_SYLLABLES}
    best_text = min(counts, key=lambda text: abs(counts[text] - TARGET_SYLLABLES), default="")
    return create_motif(best_text, opening.kind) if best_text else None


def list_action_verbs(leaves: Sequence[Node]) -> list[Node]:
    """Return the first segment's main verbs, looking past "used to", "would" and "remember"."""
    root = [leaves[0], *list_phrases_from(leaves[0])][-1]
    if root.label in ("Noun", "Embedded", "Subordinate"):  # As in "that time we got lost".
        is_framed = root.label != "Noun" or not {"time", "way"}.isdisjoint(root.keys[:3])
        clauses = (node for node in root.walk() if node.label == "Clause" and is_framed)
        root = next(clauses, root)
    verbs = (skip_auxiliary(verb, leaves) for verb in list_head_verbs(root) if verb in leaves)
    # The parser can take any word for a verb, such as the first of "a gentleman".
    return [
        verb for verb in verbs if verb and verb.label != "DO" and "VERB" in find_lemmas(verb.key)
    ]


def skip_auxiliary(verb: Node, leaves: Sequence[Node]) -> Node | None:
    if verb.key not in ("used", "would", "remember"):
        return verb
    return next((leaf for leaf in leaves if leaf.start > verb.start and leaf.form), None)


def is_suitable_action(action: Sequence[Node], kind: MotifKind) -> bool:
    """An action other than a harmless habit needs a listed verb or a listed noun."""
    verb, *other_leaves = action
    if not is_affirmative(other_leaves):
        return False
    if not other_leaves:
        return kind is MotifKind.HABIT
    if is_generic_action(verb, other_leaves):
        return False
    if kind is MotifKind.HABIT and is_harmless_habit(verb, other_leaves):
        return True
    is_favor = has_lemma(verb, "favor_verbs") and other_leaves[0].text in SINGER_WORDS
    return is_favor or has_lemma(verb, "activity_verbs") or any(list_things(action))


def is_generic_action(verb: Node, other_leaves: Sequence[Node]) -> bool:
    """Return True for "orders a salad" and "ate toast", which only set up or end a story."""
    words = [leaf for leaf in other_leaves if leaf.key not in ARTICLES and not leaf.key.isdigit()]
    return has_lemma(verb, "generic_verbs") and len(words) == 1


def is_harmless_habit(verb: Node, other_leaves: Sequence[Node]) -> bool:
    """A present habit answers what the singer loves, so doing something to a thing is enough."""
    if any(has_lemma(verb, name) for name in HARMLESS_VERB_LISTS):
        return True
    nouns = [leaf.key for leaf in other_leaves if leaf.label in NOUN_LABELS]
    is_suitable = bool(nouns) and list_terms(nouns).isdisjoint(MOTIF_NOUNS["unsuitable"])
    return is_suitable and verb.label in TRANSITIVE_LABELS and is_present_tense(verb)
