"""What a statement is about: its kind and its details."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES
from keepsong.engine.options import Occasion

MODALS = frozenset("can can't cannot will won't 'll would 'd could must should".split())


def classify_statement(phrase: Node, prompt_kind: StoryKind, occasion: Occasion) -> StoryKind:
    """Return the kind of phrase by its tense, since people answer prompts loosely."""
    is_finite = phrase.label in ("Clause", "Verb")
    verbs = list_head_verbs(phrase) if is_finite else []
    if prompt_kind not in (StoryKind.MEMORY, StoryKind.TRAIT) or not verbs:
        return prompt_kind
    if verbs[0].key in ("hope", "wish"):
        return StoryKind.WISH
    # What a person was like, and what a graduate achieved, are told in the past tense.
    has_past_traits = occasion in (Occasion.MEMORIAL, Occasion.GRADUATION)
    if has_past_traits or verbs[0].key in MODALS or "remember" in phrase.keys:
        return prompt_kind
    is_beginning = prompt_kind is StoryKind.MEMORY and occasion is Occasion.ANNIVERSARY
    if verbs[0].form == "past" or (is_beginning and "still" not in phrase.keys):
        return StoryKind.MEMORY
    # "I still think about it" belongs to the memory that it follows.
    return prompt_kind if phrase.keys[0] == "i" else StoryKind.TRAIT


def find_details(leaves: Sequence[Node]) -> frozenset[str]:
    return frozenset(
        leaf.key
        for leaf in leaves
        if leaf.label != "RECIPIENT"
        and (leaf.key not in FUNCTION_WORDS or leaf.label == "NUMBER")
        and not list_lemmas(leaf.key) & CUES["vague"]
    )
