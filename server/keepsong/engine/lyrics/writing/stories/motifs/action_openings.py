"""The opening of an action's motif: "the way you steal", "the time you drove" or "getting"."""

from collections.abc import Sequence
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import JOINT_SUBJECTS
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import (
    has_lemma,
)

HABIT_OPENING = "the way you "
HABITUAL_WORDS = frozenset("always every each mornings nights whenever years".split())
SINGER_WORDS = frozenset({"me", "us", "my", "our"})


class Opening(NamedTuple):
    """A motif up to and including its verb."""

    text: str
    kind: MotifKind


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
