"""The opening of an action's motif: "the way you steal", "the time you drove" or "getting"."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import inflect_verb
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.motifs.roles import JOINT_SUBJECTS
from keepsong.engine.lyrics.writing.stories.motifs.vocabulary import MOTIF_WORDS, has_lemma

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
    if verb.form == "ing":
        return None if kind is StoryKind.TRAIT else write_scene_opening(verb, leaves)
    subject = find_sung_subject(verb, sung_words)
    if subject in JOINT_SUBJECTS:
        gerund = write_gerund(verb)
        return Opening(gerund, MotifKind.ACTIVITY) if gerund != verb.key else None
    return write_recipient_opening(verb, leaves, kind) if subject == "you" else None


def find_sung_subject(verb: Node, sung_words: Sequence[str]) -> str:
    """Return "" if verb is only part of a predicate, as in "were locked" and "color coded"."""
    previous_word = next((word for word, item in pairwise(sung_words) if item == verb.text), "")
    if previous_word not in MOTIF_WORDS["preverbal_words"] and not previous_word.endswith("ly"):
        return ""
    if subject := find_subject(verb):
        return subject.text
    return next((word for word in sung_words[:2] if word in ("you", "we")), "")


def write_scene_opening(verb: Node, leaves: Sequence[Node]) -> Opening | None:
    """Return "picking" for "picking figs", and "you oiling" for "oiling my hair"."""
    index = leaves.index(verb)
    if find_subject(verb) and leaves[index - 1].key != "remember":
        return None
    is_for_singer = any(leaf.text in ("me", "my", "us") for leaf in leaves[index + 1 : index + 2])
    needs_subject = is_for_singer and has_lemma(verb, "favor_verbs") and " " not in verb.text
    if needs_subject:
        return Opening(f"you {verb.text}", MotifKind.ACTIVITY)
    # After "I think back to", "sleeping on my keyboard" would be the singer's own act.
    has_unknown_agent = any(leaf.text == "my" for leaf in leaves[index:])
    return None if has_unknown_agent else Opening(verb.text, MotifKind.ACTIVITY)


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
