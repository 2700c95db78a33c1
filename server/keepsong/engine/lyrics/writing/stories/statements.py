"""Conversion of one parsed story to statements."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.tree import Sentence
from keepsong.engine.lyrics.writing.stories.back_references import link_to_antecedents, refers_back
from keepsong.engine.lyrics.writing.stories.content import classify_statement, find_details
from keepsong.engine.lyrics.writing.stories.frames.completion import complete_group
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.fragment_lists import collect_lists
from keepsong.engine.lyrics.writing.stories.frames.framing import frame_story
from keepsong.engine.lyrics.writing.stories.frames.list_conjunctions import insert_final_conjunction
from keepsong.engine.lyrics.writing.stories.frames.picker import FramePicker
from keepsong.engine.lyrics.writing.stories.frames.selection import is_formula
from keepsong.engine.lyrics.writing.stories.grouping import Group
from keepsong.engine.lyrics.writing.stories.ideas.statements import arrange_idea_statements
from keepsong.engine.lyrics.writing.stories.lengths import lengthen_statements
from keepsong.engine.lyrics.writing.stories.model import Statement, Story, StoryKind, StoryWord
from keepsong.engine.lyrics.writing.stories.motifs.extraction import find_motifs
from keepsong.engine.lyrics.writing.stories.tone.statement_tones import (
    find_occasion_tones,
    find_subject_tones,
    find_tones,
)
from keepsong.engine.lyrics.writing.stories.topics.detection import find_side_topics, find_topics
from keepsong.engine.lyrics.writing.stories.wording import list_group_words

HARDSHIP = frozenset({"hardship"})


def build_story(sentences: Sequence[Sentence], context: FrameContext, picker: FramePicker) -> Story:
    statements = link_to_antecedents(build_statements(sentences, context, picker))
    if context.purpose:
        return propagate_hardship(arrange_idea_statements(statements, context.purpose))
    return propagate_hardship(lengthen_statements(statements, context, picker))


def build_statements(
    sentences: Sequence[Sentence], context: FrameContext, picker: FramePicker
) -> Iterator[Statement]:
    for items in collect_lists(frame_story(sentences, context)):
        for item in items:
            complete_group(item.group, item.frame, item.context)
        insert_final_conjunction(items)
        fragment = " ".join(
            segment.text for item in items for segment in (item.group.head, *item.group.tail)
        )
        frame_text = picker.pick_wording(items[0].frame, fragment)
        for item in items:
            yield build_statement(item.group, "" if item.shares_frame else frame_text, item.context)


def build_statement(group: Group, frame_text: str, context: FrameContext) -> Statement:
    statement = describe_statement(group, list_group_words(group, frame_text), context)
    is_complete = frame_text or group.has_clause or is_formula(group.head)
    introduces_rest = group.head.start == 0 and not context.ends_sentence
    return replace(statement, is_fragment=not (is_complete or introduces_rest))


def describe_statement(group: Group, words: list[StoryWord], context: FrameContext) -> Statement:
    leaves = group.leaves
    tones = find_tones(leaves) | find_subject_tones(group.head)
    kind = classify_statement(group.head, context.kind, context.occasion)
    sung_words = [word.text for word in words]
    return Statement(
        words=tuple(words),
        kind=kind,
        tones=tones | find_occasion_tones(sung_words, context),
        topics=find_topics(leaves, kind, context.is_memorial),
        side_topics=find_side_topics(leaves),
        details=find_details(leaves),
        motifs=find_motifs(leaves, sung_words, kind),
        continues_sentence=bool(group.connectors),
        needs_previous=refers_back(group) or context.follows_hope,
    )


def propagate_hardship(story: Story) -> Story:
    """Mark every event of a story that tells of hardship, so that none gets a cheerful answer."""
    if not any("hardship" in statement.tones for statement in story):
        return story
    return tuple(
        replace(statement, tones=statement.tones | HARDSHIP, topics=HARDSHIP, motifs=())
        if statement.kind is StoryKind.MEMORY
        else statement
        for statement in story
    )
