"""Conversion of one parsed story to statements."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from keepsong.engine.lyrics.writing.parsing.segmentation import UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories import content
from keepsong.engine.lyrics.writing.stories.conjugation import conjugate_for_plural, shift_to_past
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS, FrameContext
from keepsong.engine.lyrics.writing.stories.frames.noun_frames import complete_fragment
from keepsong.engine.lyrics.writing.stories.frames.picker import FramePicker
from keepsong.engine.lyrics.writing.stories.frames.selection import choose_frame, is_formula
from keepsong.engine.lyrics.writing.stories.grouping import Group, group_segments
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind, StoryWord
from keepsong.engine.lyrics.writing.stories.motifs.extraction import find_motifs
from keepsong.engine.lyrics.writing.stories.repairs import repair_segment
from keepsong.engine.lyrics.writing.stories.tones import (
    find_occasion_tones,
    find_subject_tones,
    find_tones,
)
from keepsong.engine.lyrics.writing.stories.topics import find_side_topics, find_topics
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, list_terms
from keepsong.engine.lyrics.writing.stories.wording import word_group

BACK_REFERENCES = frozenset("he she it they him them there".split())


def build_statements(
    sentences: Sequence[Sentence], context: FrameContext, picker: FramePicker
) -> Iterator[Statement]:
    sentence_groups = [list(group_segments(sentence)) for sentence in sentences]
    context = replace(context, is_whole_story=sum(map(len, sentence_groups)) == 1)
    for groups in sentence_groups:
        is_hoping = False
        for group in groups:
            if is_unsingable(group, context) or is_remark_to_app(group, context.kind):
                continue
            if context.starts_story:
                group.connectors = []
            context = replace(
                context,
                ends_sentence=group is groups[-1],
                follows_hope=is_hoping and "and" in group.connectors,
            )
            frame = choose_frame(group, context)
            statement = build_statement(group, frame, context, picker)
            yield statement
            is_hoping = "hope" in (word.text for word in statement.words[:3])
            subject = find_personal_subject(group, statement.words)
            context = replace(
                context, previous_subject=subject, previous_frame=frame, starts_story=False
            )


def build_statement(
    group: Group, frame: str, context: FrameContext, picker: FramePicker
) -> Statement:
    complete_group(group, frame, context)
    is_listed = group.connectors[-1:] in (["and"], [","])
    is_list_item = frame == "imagery" or (is_listed and group.head.label in NOUN_LABELS)
    is_implied = is_list_item and frame == context.previous_frame
    frame_text = "" if is_implied else picker.pick_wording(frame, group.head.text)
    statement = describe_statement(group, word_group(group, frame_text), context)
    is_complete = frame_text or group.has_clause or is_formula(group.head)
    introduces_rest = group.head.start == 0 and not context.ends_sentence
    return replace(statement, is_fragment=not (is_complete or introduces_rest))


def is_remark_to_app(group: Group, kind: StoryKind) -> bool:
    """Return True for "so many" as a memory, and for "upbeat" as the ending of a free idea."""
    content_words = {leaf.key for leaf in group.leaves} - FUNCTION_WORDS
    if kind is StoryKind.ENDING:
        return bool(content_words) and content_words <= CUES["styles"]
    return kind is StoryKind.MEMORY and group.head.label == "Noun" and not content_words


def is_unsingable(group: Group, context: FrameContext) -> bool:
    """Return whether group is omitted, or has a rewritten subject whose verb is unknown."""
    has_unparsed_subject = any(map(is_unparsed_subject, group.leaves))
    return not group.head.text or (has_unparsed_subject and not context.is_whole_story)


def is_unparsed_subject(leaf: Node) -> bool:
    return leaf.label == UNPARSED and leaf.key in ("he", "she") and leaf.text == "you"


def complete_group(group: Group, frame: str, context: FrameContext) -> None:
    """Set the verb forms and the small words that group needs after frame."""
    if group.head.label == "Verb" and frame in ("you", "we", "hoped_action"):
        conjugate_for_plural(group.head)
    if frame == "warning":
        group.head.leaves[0].replacement = "not to"
    if group.head.label == "Content":
        group.head.leaves[0].replacement = ""
    if frame != "none" and group.leaves[-1].key == "please" and context.kind is StoryKind.WISH:
        group.leaves[-1].is_omitted = group.leaves[-1].label in ("ADVERB", UNPARSED)
    is_continuing = list_terms(leaf.word for leaf in group.leaves) & CUES["continuing"]
    is_in_past = context.is_memorial and context.kind is not StoryKind.WISH and not is_continuing
    for segment in (group.head, *group.tail):
        repair_segment(segment)
        may_be_noun = segment.symbol == "Verb.s" and segment is group.head and frame == "none"
        if is_in_past and not may_be_noun:
            shift_to_past(segment)
    complete_fragment(group.head, frame)


def find_personal_subject(group: Group, words: Sequence[StoryWord]) -> str | None:
    subject = find_subject(group.head)
    candidates = [subject.text] if subject else [word.text for word in words[:2]]
    if not subject and group.head.label != "Verb":
        return None
    return next((text.lower() for text in candidates if text in ("I", "we", "you")), None)


def describe_statement(group: Group, words: list[StoryWord], context: FrameContext) -> Statement:
    leaves = group.leaves
    tones = find_tones(leaves) | find_subject_tones(group.head)
    kind = content.classify_statement(group.head, context.kind, context.occasion)
    sung_words = [word.text for word in words]
    return Statement(
        words=tuple(words),
        kind=kind,
        tones=tones | find_occasion_tones(sung_words, context),
        topics=find_topics(leaves),
        side_topics=find_side_topics(leaves),
        details=content.find_details(leaves),
        motifs=find_motifs(leaves, sung_words, kind),
        continues_sentence=bool(group.connectors),
        needs_previous=refers_back(group) or context.follows_hope,
    )


def refers_back(group: Group) -> bool:
    has_pronoun = any(leaf.text in BACK_REFERENCES for leaf in group.leaves)
    return has_pronoun or not {"but", "so"}.isdisjoint(group.connectors)
