"""The sung words of a group of segments."""

from dataclasses import replace
from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.segmentation import CONNECTOR, UNPARSED
from keepsong.engine.lyrics.writing.parsing.tagging.boundary_costs import can_take_comma
from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.break_costs import (
    AFTER_COMMA_COST,
    list_story_words,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.coreference.literal_mentions import is_ordinary_word
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.junctions import INSIDE_PHRASE_COST
from keepsong.engine.lyrics.writing.stories.model import StoryWord
from keepsong.engine.lyrics.writing.stories.repairs.relative_clauses import may_be_relative

SUNG_CONNECTORS = ("and", "but", "so", "or", "then")
AFTER_FRAME_COST = 4.0
AFTER_OPEN_FRAME_COST = 12.0  # After a frame that ends like "I think about".
BETWEEN_SEGMENTS_COST = 1.0
# Added where the tagger expects no pause before a function word, or before a content word.
PHRASE_DOUBT_COST = 2.0
WORD_DOUBT_COST = 7.0
AFTERTHOUGHT_STARTS = frozenset({"even", "let's", "no"})
MIN_COMMA_PROBABILITY = 0.88
MIN_LIST_COMMA_PROBABILITY = 0.3  # Between two segments of one kind.


def list_group_words(group: Group, frame_text: str) -> list[StoryWord]:
    """Return the connectors, frame_text and the segments of group."""
    connectors = [connector for connector in group.connectors if connector in SUNG_CONNECTORS]
    words = split_words(" ".join([*connectors[-2:], frame_text]), 0.0)
    append_words(words, list_story_words(group.head), get_frame_break_cost(words))
    for previous_segment, segment in pairwise([group.head, *group.tail]):
        append_segment(words, previous_segment, segment)
    return words


def append_segment(words: list[StoryWord], previous_segment: Node, segment: Node) -> None:
    if segment.word == ",":
        append_comma(words)
    elif words and is_attached(segment.word):
        words[-1] = replace(words[-1], text=words[-1].text + segment.text)
    elif previous_segment.word == "," or needs_comma(previous_segment, segment):
        append_comma(words)
        append_words(words, list_story_words(segment), AFTER_COMMA_COST)
    else:
        append_words(words, list_story_words(segment), get_run_on_cost(previous_segment, segment))


def needs_comma(previous_segment: Node, segment: Node) -> bool:
    """Return whether a comma is surely missing. A doubtful boundary may be a parse error."""
    if {previous_segment.label, segment.label} & {CONNECTOR, UNPARSED}:
        return False
    if is_parenthetical(segment):
        return True
    if may_continue(previous_segment, segment):
        return False
    pause_probability = segment.leaves[0].pause_probability
    if previous_segment.label == segment.label:
        return pause_probability >= MIN_LIST_COMMA_PROBABILITY
    can_stand_alone = segment.label == "Clause" or segment.keys[0] in AFTERTHOUGHT_STARTS
    return can_stand_alone and pause_probability >= MIN_COMMA_PROBABILITY


def is_parenthetical(segment: Node) -> bool:
    """Return True for a term of address, and for the end of "everyone, even the cat"."""
    match segment.leaves:
        case [Node(label="RECIPIENT", replacement=None) as mention]:
            return not is_ordinary_word(mention)
        case [Node(key="even"), *_]:
            return segment.label == "Noun"
    return segment.label == "Vocative"


def may_continue(previous_segment: Node, segment: Node) -> bool:
    """Return True for "a project | I've been working on" and "there's a place | that's yours"."""
    previous_leaf = previous_segment.leaves[-1]
    is_new_noun = previous_leaf.label == "NOUN" and {"a", "an"} & set(previous_segment.keys[-3:])
    return (
        bool(is_new_noun and segment.leaves[0].label == "SUBJECT")
        or previous_segment.keys[0] == "there"
        or previous_leaf.symbol == "INTRANSITIVE.past"
        or may_be_relative(segment, previous_leaf)
        or not can_take_comma(previous_leaf.key, segment.keys[0])
    )


def get_run_on_cost(previous_segment: Node, segment: Node) -> float:
    """Return the cost of a line break between two segments that no comma separates."""
    if previous_segment.label in (CONNECTOR, UNPARSED) and previous_segment.key in FUNCTION_WORDS:
        return INSIDE_PHRASE_COST
    if segment.label == CONNECTOR:
        return AFTER_COMMA_COST
    if segment.label in ("Subordinate", "Prepositional", "Content"):
        return BETWEEN_SEGMENTS_COST
    doubt = 1 - segment.leaves[0].pause_probability
    is_phrase_start = segment.leaves[0].key in FUNCTION_WORDS
    return BETWEEN_SEGMENTS_COST + doubt * (
        PHRASE_DOUBT_COST if is_phrase_start else WORD_DOUBT_COST
    )


def get_frame_break_cost(frame_words: list[StoryWord]) -> float:
    if not frame_words or frame_words[-1].text.endswith(","):
        return 0.0
    is_open = frame_words[-1].text.lower() in FUNCTION_WORDS
    return AFTER_OPEN_FRAME_COST if is_open else AFTER_FRAME_COST


def append_words(words: list[StoryWord], new_words: list[StoryWord], break_cost: float) -> None:
    if new_words:
        words.extend([replace(new_words[0], break_cost=break_cost), *new_words[1:]])


def append_comma(words: list[StoryWord]) -> None:
    if words and not words[-1].text.endswith(","):
        words[-1] = replace(words[-1], text=f"{words[-1].text},")
