"""Conversion of one parsed story to statements."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import cycle

from keepsong.engine.lyrics.writing.parsing.segmentation import UNPARSED
from keepsong.engine.lyrics.writing.parsing.syntax import find_subject
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.prosody import MAX_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories import content
from keepsong.engine.lyrics.writing.stories.conjugation import conjugate_for_plural, shift_to_past
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.frames.noun_frames import complete_fragment
from keepsong.engine.lyrics.writing.stories.frames.selection import choose_frame
from keepsong.engine.lyrics.writing.stories.grouping import Group, group_segments
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind, StoryWord
from keepsong.engine.lyrics.writing.stories.references import References, Referent
from keepsong.engine.lyrics.writing.stories.repairs import repair_segment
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
    for sentence in sentences:
        is_hoping = False
        for group in group_segments(sentence):
            context = replace(context, follows_hope=is_hoping and "and" in group.connectors)
            if any(is_uncertain(leaf, references) for leaf in group.leaves):
                words = word_noun_phrases(group, picker.pick_wording("association"))
            else:
                words = rewrite_group(group, context, picker)
            if words:
                yield describe_statement(group, words, context)
                is_hoping = "hope" in (word.text for word in words[:3])
                context = replace(context, previous_subject=find_personal_subject(group, words))


def is_uncertain(leaf: Node, references: References) -> bool:
    """Return whether leaf has an unknown referent, or is a rewritten subject without a verb."""
    is_verbless = leaf.label == UNPARSED and leaf.key in ("he", "she") and leaf.text == "you"
    return is_verbless or references.get(leaf) is Referent.UNCERTAIN


def rewrite_group(group: Group, context: FrameContext, picker: FramePicker) -> list[StoryWord]:
    frame = group.subject or choose_frame(group.head, context)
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
    return Statement(
        words=tuple(words),
        kind=content.classify_statement(group.head, context.kind, context.is_memorial),
        tones=content.find_tones(leaves) | content.find_subject_tones(group.head),
        topics=content.find_topics(leaves, context.kind),
        details=content.find_details(leaves),
        motifs=content.find_motifs(leaves),
        continues_sentence=bool(group.connectors),
        needs_previous=refers_back(group) or context.follows_hope,
    )


def refers_back(group: Group) -> bool:
    has_pronoun = any(leaf.text in BACK_REFERENCES for leaf in group.leaves)
    return has_pronoun or not {"but", "so"}.isdisjoint(group.connectors)
