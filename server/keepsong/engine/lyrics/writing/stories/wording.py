"""The sung words of a group of segments."""

from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.segmentation import CONNECTOR, UNPARSED
from keepsong.engine.lyrics.writing.parsing.tokens import is_attached
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.break_costs import (
    INSIDE_PHRASE_COST,
    list_story_words,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.model import StoryWord

SUNG_CONNECTORS = ("and", "but", "so", "or", "then")
AFTER_FRAME_COST = 4.0
AFTER_OPEN_FRAME_COST = 12.0  # After a frame that ends like "I think about".
BETWEEN_SEGMENTS_COST = 1.0


def word_group(group: Group, frame_text: str) -> list[StoryWord]:
    """Return the connectors, frame_text and the segments of group."""
    connectors = [connector for connector in group.connectors if connector in SUNG_CONNECTORS]
    words = split_words(" ".join([*connectors[-2:], frame_text]), 0.0)
    append_words(words, list_story_words(group.head), get_frame_break_cost(words))
    previous_segment = group.head
    for segment in group.tail:
        if segment.word == ",":
            append_comma(words)
        elif words and is_attached(segment.word):
            words[-1] = replace(words[-1], text=words[-1].text + segment.text)
        else:
            if needs_comma(previous_segment, segment):
                append_comma(words)
            is_cut_off = previous_segment.label in (CONNECTOR, UNPARSED)
            cost = INSIDE_PHRASE_COST if is_cut_off else BETWEEN_SEGMENTS_COST
            append_words(words, list_story_words(segment), cost)
            previous_segment = segment
    return words


def needs_comma(previous_segment: Node, segment: Node) -> bool:
    may_be_time = segment.keys[0] in ("every", "that")
    is_noun_list = previous_segment.label == segment.label == "Noun" and not may_be_time
    is_command_list = previous_segment.symbol == segment.symbol == "Verb.p"
    return is_noun_list or is_command_list or segment.label == "Vocative"


def get_frame_break_cost(frame_words: list[StoryWord]) -> float:
    if not frame_words:
        return 0.0
    is_open = frame_words[-1].text.lower() in FUNCTION_WORDS
    return AFTER_OPEN_FRAME_COST if is_open else AFTER_FRAME_COST


def append_words(words: list[StoryWord], new_words: list[StoryWord], break_cost: float) -> None:
    if new_words:
        words.extend([replace(new_words[0], break_cost=break_cost), *new_words[1:]])


def append_comma(words: list[StoryWord]) -> None:
    if words and not words[-1].text.endswith(","):
        words[-1] = replace(words[-1], text=f"{words[-1].text},")
