"""Lists whose items were typed as separate fragments, as in "Health. Wealth. Wine."."""

from collections.abc import Iterable

from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.frames.context import DESCRIPTION_FRAMES, NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.frames.detached_frames import choose_portrait_frame
from keepsong.engine.lyrics.writing.stories.frames.framing import FramedGroup
from keepsong.engine.lyrics.writing.stories.frames.noun_phrases import (
    is_description,
    is_plain_phrase,
)
from keepsong.engine.lyrics.writing.stories.frames.selection import is_formula
from keepsong.engine.lyrics.writing.stories.model import StoryKind

MAX_ITEM_LENGTH = 5
PORTRAIT_FRAMES = frozenset({"graduate_portrait", "past_portrait", "portrait"})
# Frames that suit any noun phrase, and so replace the frames of later items.
OPEN_FRAMES = PORTRAIT_FRAMES | {"shared_wish", "toast", "wished_toast"}
LIST_LABELS = (*NOUN_LABELS, "Adjective", "Gerund", "Predicate")

FragmentList = list[FramedGroup]


def collect_lists(items: Iterable[FramedGroup]) -> list[FragmentList]:
    """Return items in runs that share one frame. Most runs have one item."""
    lists: list[FragmentList] = []
    for item in items:
        if lists and adds_noun_to_description(lists[-1][0], item):
            for description in lists[-1]:
                description.frame = choose_portrait_frame(description.context)
        if lists and continues_list(lists[-1][-1], item):
            item.frame, item.shares_frame = lists[-1][-1].frame, True
            lists[-1].append(item)
        else:
            lists.append([item])
    return lists


def adds_noun_to_description(first: FramedGroup, item: FramedGroup) -> bool:
    """Return True for "loud, gold shoes, rum cake", which cannot all follow "you were"."""
    is_opening = first.context.starts_story and first.frame in DESCRIPTION_FRAMES
    head = item.group.head
    is_noun = head.label in NOUN_LABELS and item.frame == "none" and is_list_item(item)
    is_bare = head.keys[0] not in FUNCTION_WORDS and not is_description(head)
    return is_opening and is_noun and is_bare


def continues_list(previous: FramedGroup, item: FramedGroup) -> bool:
    if item.context.purpose:
        return item.frame == previous.frame == "imagery"
    if item.group.head.keys[:2] == ["many", "more"] and is_formula(previous.group.head):
        return True  # "Happy 80th! Many more"
    if previous.frame == "none" or not (is_list_item(previous) and is_list_item(item)):
        return False
    is_short = len(item.group.leaves) <= MAX_ITEM_LENGTH
    is_linked = is_short or item.group.connectors[-1:] in (["and"], [","])
    return is_linked and (item.frame == previous.frame or can_adopt_frame(item, previous.frame))


def is_list_item(item: FramedGroup) -> bool:
    return item.group.head.label in LIST_LABELS and not item.group.has_clause


def can_adopt_frame(item: FramedGroup, frame: str) -> bool:
    head = item.group.head
    if frame in PORTRAIT_FRAMES and item.frame in DESCRIPTION_FRAMES and head.start:
        return True
    if head.label not in NOUN_LABELS or is_formula(head) or not is_plain_phrase(head):
        return False
    if item.context.kind is StoryKind.MEMORY:
        return frame in ("recollection", "beginning") and not item.group.is_misparsed
    if frame == "admired_feature":  # "Spare key, spare eggs"
        return item.frame == "toast" and head.keys[0] not in FUNCTION_WORDS
    is_open = frame in OPEN_FRAMES and not (frame == "toast" and is_description(head))
    return is_open and (item.frame != "none" or item.context.is_memorial)
