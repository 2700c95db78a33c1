"""Motifs that name an action, such as "the way you steal my fries" and "getting lost in Rome"."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas, inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.prosody import count_syllables
from keepsong.engine.lyrics.writing.stories.affirmation import (
    list_affirmed_leaves,
    list_asserted_terms,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.action_bounds import (
    MAX_SYLLABLES,
    is_self_contained,
    list_complete_actions,
    list_phrases_from,
)
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif, MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.noun_kinds import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.motifs.roles import JOINT_SUBJECTS
from keepsong.engine.lyrics.writing.stories.motifs.salience import create_motif
from keepsong.engine.lyrics.writing.stories.motifs.things import list_things
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import (
    MOTIF_NOUNS,
    MOTIF_WORDS,
    has_lemma,
)
from keepsong.engine.lyrics.writing.stories.tones import is_affirmative
from keepsong.engine.lyrics.writing.stories.vocabulary import list_terms

HABIT_OPENING = "the way you "
BEST_SYLLABLES = 8
HABITUAL_WORDS = frozenset("always every each mornings nights whenever years".split())
TRANSITIVE_LABELS = ("TRANSITIVE", "DITRANSITIVE", "TAKES_RECEIVER")
SINGER_WORDS = frozenset({"me", "us", "my", "our"})
HARMLESS_VERB_LISTS = ("harmless_verbs", "complete_verbs")


class Opening(NamedTuple):
    """A motif up to and including its verb."""

    text: str
    kind: MotifKind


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
        virtue = opening._replace(text=opening.text.replace(verb.text, f"never {verb.text}"))
        return complete_motif(virtue, leaves[index:]) if opening.kind is MotifKind.HABIT else None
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
    is_virtue = "never" in opening.text.split() and is_affirmative(leaves[1:])
    texts = [
        join_words([opening.text, *(leaf.text for leaf in action[1:])])
        for action in list_complete_actions(leaves)
        if is_self_contained(action) and (is_virtue or is_welcome(action, opening.kind))
    ]
    counts = {text: count for text in texts if (count := count_syllables(text)) <= MAX_SYLLABLES}
    best_text = min(counts, key=lambda text: abs(counts[text] - BEST_SYLLABLES), default="")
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


def write_opening(
    verb: Node, leaves: Sequence[Node], sung_words: Sequence[str], kind: StoryKind
) -> Opening | None:
    """Return None if no form suits the subject and tense of verb."""
    subject_phrase = find_subject(verb)
    supplied_subjects = (word for word in sung_words[:2] if word in ("you", "we"))
    subject = subject_phrase.text if subject_phrase else next(supplied_subjects, "")
    if verb.form == "ing":
        is_recalled = leaves[leaves.index(verb) - 1].key == "remember"
        is_scene = (is_recalled or not subject_phrase) and kind is not StoryKind.TRAIT
        return Opening(verb.text, MotifKind.ACTIVITY) if is_scene else None
    if subject in JOINT_SUBJECTS:
        gerund = write_gerund(verb)
        return Opening(gerund, MotifKind.ACTIVITY) if gerund != verb.key else None
    return write_recipient_opening(verb, leaves, kind) if subject == "you" else None


def write_recipient_opening(verb: Node, leaves: Sequence[Node], kind: StoryKind) -> Opening | None:
    """Return "the time you" for a single event, and "the way you" for what may have recurred."""
    if any(leaf.key in ("used", "would") for leaf in leaves[: leaves.index(verb)]):
        return Opening(f"the way you'd {verb.text}", MotifKind.HABIT)
    habit = Opening(HABIT_OPENING + verb.text, MotifKind.HABIT)
    if kind is not StoryKind.MEMORY and not (kind.is_idea and verb.form == "past"):
        return habit
    if not HABITUAL_WORDS.isdisjoint(leaf.key for leaf in leaves):
        return habit if any(leaf.text in SINGER_WORDS for leaf in leaves) else None
    if verb.form != "past":
        return None
    moment = Opening(f"the time you {verb.text}", MotifKind.MOMENT)
    return moment._replace(text=habit.text) if has_lemma(verb, "recurring_verbs") else moment


def write_gerund(verb: Node) -> str:
    """Prefer the past reading of verb: "we found" is of "find", and not of "found"."""
    gerund = inflect_verb(verb.key, "past", "ing")
    return gerund if gerund != verb.key else inflect_verb(verb.key, verb.form, "ing")


def is_welcome(action: Sequence[Node], kind: MotifKind) -> bool:
    """An action other than a harmless habit is welcome only with a listed verb or a thing."""
    verb, *other_leaves = action
    if not is_affirmative(other_leaves):
        return False
    if not other_leaves:
        return kind is not MotifKind.MOMENT
    if kind is MotifKind.HABIT and is_harmless_habit(verb, other_leaves):
        return True
    is_favor = has_lemma(verb, "favor_verbs") and other_leaves[0].text in SINGER_WORDS
    return is_favor or has_lemma(verb, "activity_verbs") or any(list_things(action))


def is_harmless_habit(verb: Node, other_leaves: Sequence[Node]) -> bool:
    """A present habit answers what the singer loves, so doing something to a thing is enough."""
    if any(has_lemma(verb, name) for name in HARMLESS_VERB_LISTS):
        return True
    nouns = [leaf.key for leaf in other_leaves if leaf.label in NOUN_LABELS]
    is_suitable = bool(nouns) and list_terms(nouns).isdisjoint(MOTIF_NOUNS["unsuitable"])
    return is_suitable and verb.label in TRANSITIVE_LABELS and is_present_tense(verb)
