"""The sung words of a phrase, each with the cost of a line break before it."""

from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.junctions import (
    COHESION_COST,
    INSIDE_PHRASE_COST,
    find_junction,
    get_junction_cost,
)
from keepsong.engine.lyrics.writing.stories.model import StoryWord

AFTER_COMMA_COST = 0.3
INSIDE_QUOTATION_COST = 6.0


def list_story_words(phrase: Node) -> list[StoryWord]:
    """Return the sung words of phrase. The first has no break cost."""
    words: list[StoryWord] = []
    previous_leaf = None
    for leaf in phrase.leaves:
        if words and is_attached(leaf.text):
            words[-1] = StoryWord(words[-1].text + leaf.text, words[-1].break_cost)
        elif leaf.text:
            cost = get_break_cost(previous_leaf, leaf) if words and previous_leaf else 0.0
            words.extend(split_words(leaf.text + leaf.suffix, cost))
        previous_leaf = leaf
    return words


def split_words(text: str, first_break_cost: float) -> list[StoryWord]:
    """Return the words of text that has no parse tree, such as a frame or a quotation."""
    words: list[StoryWord] = []
    for word in text.split():
        if not words:
            cost = first_break_cost
        elif words[-1].text.endswith(","):
            cost = AFTER_COMMA_COST
        else:
            is_cut_off = words[-1].text.lower().strip('"') in FUNCTION_WORDS
            is_quoted = text.startswith('"')
            cost = INSIDE_QUOTATION_COST if is_quoted and not is_cut_off else INSIDE_PHRASE_COST
        words.append(StoryWord(word, cost))
    return words


def get_break_cost(previous_leaf: Node, leaf: Node) -> float:
    if "," not in (previous_leaf.text, previous_leaf.suffix, leaf.word):
        return get_junction_cost(previous_leaf, leaf)
    is_before_noun = find_junction(leaf).parent.label == "Attribute"  # "A long, quiet walk"
    return COHESION_COST if is_before_noun else AFTER_COMMA_COST
