"""Conversion of one parsed story to statements."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import cycle

from keepsong.engine.lyrics.writing.parsing.segmentation import UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.prosody import MAX_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories import content
from keepsong.engine.lyrics.writing.stories.conjugation import conjugate_for_plural, shift_to_past
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.noun_frames import complete_fragment
from keepsong.engine.lyrics.writing.stories.frames.selection import choose_frame
from keepsong.engine.lyrics.writing.stories.grouping import Group, group_segments
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind, StoryWord
from keepsong.engine.lyrics.writing.stories.motifs.extraction import find_motifs
from keepsong.engine.lyrics.writing.stories.references import References, Referent
from keepsong.engine.lyrics.writing.stories.repairs import repair_segment
from keepsong.engine.lyrics.writing.stories.tones import (
    find_occasion_tones,
    find_subject_tones,
    find_tones,
)
from keepsong.engine.lyrics.writing.stories.topics import find_topics
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, FRAMES, list_terms
from keepsong.engine.lyrics.writing.stories.wording import word_group, word_noun_phrases

BACK_REFERENCES = frozenset("he she it they him them there".split())


class FramePicker:
    """Returns the wordings of each frame in a random rotation, to avoid repeats."""

    def __init__(self, stream: random.Random) -> None:
        self._rotations = {
            name: cycle(stream.sample(wordings, len(wordings))) for name, wordings in FRAMES.items()
        }

    def pick_wording(self, frame: str, fragment: str = "") -> str:
        """Return the next wording, or the shortest if the next overfills a line with fragment."""
        wording = next(self._rotations[frame])
        is_too_long = count_syllables(f"{wording} {fragment}") > MAX_LINE_SYLLABLES
        return min(FRAMES[frame], key=count_syllables) if is_too_long else wording


def build_statements(
    sentences: Sequence[Sentence],
    references: References,
    context: FrameContext,
    picker: FramePicker,
) -> Iterator[Statement]:
    sentence_groups = [list(group_segments(sentence)) for sentence in sentences]
    context = replace(context, is_whole_story=sum(map(len, sentence_groups)) == 1)
    for groups in sentence_groups:
        is_hoping = False
        for group in groups:
            context = replace(
                context,
                ends_sentence=group is groups[-1],
                follows_hope=is_hoping and "and" in group.connectors,
            )
            if words := word_safely(group, references, context, picker):
                yield describe_statement(group, words, context)
                is_hoping = "hope" in (word.text for word in words[:3])
                subject = find_personal_subject(group, words)
                context = replace(context, previous_subject=subject, starts_story=False)


def word_safely(
    group: Group, references: References, context: FrameContext, picker: FramePicker
) -> list[StoryWord]:
    """Return the rewritten group, only its nouns if a rewrite is uncertain, or nothing."""
    if is_remark_to_app(group, context.kind):
        return []
    silence_uncertain_clauses(group, references)
    uncertain_leaves = [leaf for leaf in group.leaves if is_uncertain(leaf, references)]
    if any(leaf.label != "POSSESSIVE" for leaf in uncertain_leaves):
        return word_noun_phrases(group, picker.pick_wording("association"))
    for possessive in uncertain_leaves:
        possessive.replacement = "the"
    return rewrite_group(group, context, picker)


def is_remark_to_app(group: Group, kind: StoryKind) -> bool:
    """Return True for "so many" as a memory, and for "upbeat" as the ending of a free idea."""
    content_words = {leaf.key for leaf in group.leaves} - FUNCTION_WORDS
    if kind is StoryKind.ENDING:
        return bool(content_words) and content_words <= CUES["styles"]
    return kind is StoryKind.MEMORY and group.head.label == "Noun" and not content_words


def silence_uncertain_clauses(group: Group, references: References) -> None:
    """Leave out a final subordinate clause with an uncertain pronoun."""
    for leaf in group.leaves:
        clause = (
            leaf.find_ancestor("Subordinate", "Time") if is_uncertain(leaf, references) else None
        )
        if clause and clause.start > group.head.start and clause.end == group.leaves[-1].end:
            for silent_leaf in clause.leaves:
                silent_leaf.replacement = ""


def is_uncertain(leaf: Node, references: References) -> bool:
    """Return whether leaf has an unknown referent, or is a rewritten subject without a verb."""
    is_verbless = leaf.label == UNPARSED and leaf.key in ("he", "she") and leaf.text == "you"
    return is_verbless or (bool(leaf.text) and references.get(leaf) is Referent.UNCERTAIN)


def rewrite_group(group: Group, context: FrameContext, picker: FramePicker) -> list[StoryWord]:
    frame = "none" if group.is_misparsed else group.subject or choose_frame(group.head, context)
    if group.head.label == "Verb" and frame in ("you", "we", "hoped_action"):
        conjugate_for_plural(group.head)
    if group.head.label == "Content":
        group.head.leaves[0].replacement = ""
    is_continuing = list_terms(leaf.word for leaf in group.leaves) & CUES["continuing"]
    for segment in (group.head, *group.tail):
        repair_segment(segment)
        if context.is_memorial and context.kind is not StoryKind.WISH and not is_continuing:
            shift_to_past(segment)
    complete_fragment(group.head, frame)
    return word_group(group, picker.pick_wording(frame, group.head.text))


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
        details=content.find_details(leaves),
        motifs=find_motifs(leaves, sung_words, kind),
        continues_sentence=bool(group.connectors),
        needs_previous=refers_back(group) or context.follows_hope,
    )


def refers_back(group: Group) -> bool:
    has_pronoun = any(leaf.text in BACK_REFERENCES for leaf in group.leaves)
    return has_pronoun or not {"but", "so"}.isdisjoint(group.connectors)
