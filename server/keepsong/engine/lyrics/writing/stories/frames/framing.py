"""The frames of a whole story, each chosen in the context of the statement before it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Sentence
from keepsong.engine.lyrics.writing.stories.conjunct_splitting import split_conjuncts
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.omissions import is_sung
from keepsong.engine.lyrics.writing.stories.frames.selection import choose_frame
from keepsong.engine.lyrics.writing.stories.grouping import Group, group_segments
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAMES, PERSONAL_SUBJECTS


@dataclass
class FramedGroup:
    group: Group
    frame: str  # A key of frames.toml.
    context: FrameContext
    shares_frame: bool = False  # It continues the previous group's list, so its frame is not sung.

    @property
    def opening_words(self) -> list[str]:
        return f"{FRAMES[self.frame][0]} {self.group.head.text}".split()[:3]


def frame_story(sentences: Sequence[Sentence], context: FrameContext) -> Iterator[FramedGroup]:
    """Yield each group of sentences that is sung, with its frame."""
    sentence_groups = [list_groups(sentence) for sentence in sentences]
    context = replace(context, is_whole_story=sum(map(len, sentence_groups)) == 1)
    for all_groups in sentence_groups:
        groups = [group for group in all_groups if is_sung(group, context)]
        has_clause = any(group.has_clause for group in groups) or is_contrast_idiom(groups)
        context = replace(
            context, follows_hope=False, follows_report=False, sentence_has_clause=has_clause
        )
        for group in groups:
            if context.starts_story:
                group.connectors = []
            item = frame_group(group, replace(context, ends_sentence=group is groups[-1]))
            yield item
            context = get_next_context(item)


def list_groups(sentence: Sentence) -> list[Group]:
    return [part for group in group_segments(sentence) for part in split_conjuncts(group)]


def is_contrast_idiom(groups: Sequence[Group]) -> bool:
    """Return True for "new city, same idiot", which is as complete as a clause."""
    return ", same " in " ".join(
        " ".join([*group.connectors, *(leaf.key for leaf in group.leaves)]) for group in groups
    )


def frame_group(group: Group, context: FrameContext) -> FramedGroup:
    context = replace(context, follows_hope=context.follows_hope and "and" in group.connectors)
    return FramedGroup(group, choose_frame(group, context), context)


def get_next_context(item: FramedGroup) -> FrameContext:
    return replace(
        item.context,
        previous_subject=find_personal_subject(item),
        previous_frame=item.frame,
        starts_story=False,
        follows_hope="hope" in item.opening_words,
        follows_report=item.context.follows_report or "to know" in item.group.head.text,
    )


def find_personal_subject(item: FramedGroup) -> str | None:
    subject = find_subject(item.group.head)
    if not subject and item.group.head.label != "Verb":
        return None
    candidates = [subject.text] if subject else item.opening_words[:2]
    return next((text.lower() for text in candidates if text in PERSONAL_SUBJECTS), None)
