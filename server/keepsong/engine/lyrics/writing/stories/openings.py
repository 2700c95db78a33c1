"""The likelier reading of a story's first word, given the prompt that it answers."""

from keepsong.engine.lyrics.writing.parsing.content_word_costs import OBJECT_STARTS
from keepsong.engine.lyrics.writing.parsing.context_costs import add_costs
from keepsong.engine.lyrics.writing.parsing.tokens import STRONG_COST, Token
from keepsong.engine.lyrics.writing.stories.model import StoryKind

# The answers to these prompts rarely start with a verb in the present tense.
NOUN_FIRST_KINDS = frozenset({StoryKind.MEMORY, StoryKind.SUBJECT})


def favor_opening_noun(tokens: list[Token], kind: StoryKind) -> list[Token]:
    """Make "rides on his bike" a noun phrase as a memory, although it is a habit as a trait."""
    first, *rest = tokens
    if kind not in NOUN_FIRST_KINDS or any(token.key in OBJECT_STARTS for token in rest[:1]):
        return tokens
    return [add_costs(first, {"INTRANSITIVE.s": STRONG_COST, "VERB.s": STRONG_COST}), *rest]
