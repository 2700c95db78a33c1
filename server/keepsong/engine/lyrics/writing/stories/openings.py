"""The likelier reading of a story's first word, given the prompt that it answers."""

from keepsong.engine.lyrics.writing.parsing.content_word_costs import OBJECT_STARTS
from keepsong.engine.lyrics.writing.parsing.context_costs import add_costs
from keepsong.engine.lyrics.writing.parsing.tokens import STRONG_COST, Token
from keepsong.engine.lyrics.writing.stories.model import StoryKind

# The answers to these prompts rarely start with a verb in the present tense.
NOUN_FIRST_KINDS = frozenset({StoryKind.MEMORY, StoryKind.SUBJECT})
PARTICLES = frozenset("along around away out over up".split())


def apply_opening_costs(tokens: list[Token], kind: StoryKind) -> list[Token]:
    """Make "rides on his bike" a noun phrase as a memory, and "flops over" a habit as a trait."""
    first, *rest = tokens
    next_key = rest[0].key if rest else ""
    if kind is StoryKind.TRAIT and next_key in PARTICLES:
        return [add_costs(first, {"NOUN.p": 2 * STRONG_COST}), *rest]
    if kind in NOUN_FIRST_KINDS and next_key not in OBJECT_STARTS:
        return [add_costs(first, {"INTRANSITIVE.s": STRONG_COST, "VERB.s": STRONG_COST}), *rest]
    return tokens
