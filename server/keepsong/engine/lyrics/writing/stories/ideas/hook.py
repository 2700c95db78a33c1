"""The words of a free idea that its chorus repeats."""

import re
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence
from keepsong.engine.lyrics.writing.prosody import MAX_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.analysis import parse_story
from keepsong.engine.lyrics.writing.stories.articles import insert_article
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.frames.determiners import INDEFINITE_FRAMES
from keepsong.engine.lyrics.writing.stories.frames.idea_frames import choose_title_frame
from keepsong.engine.lyrics.writing.stories.ideas.answers import IdeaAnswers, read_answers
from keepsong.engine.lyrics.writing.stories.ideas.directions import STYLE
from keepsong.engine.lyrics.writing.stories.ideas.hook_prefixes import list_prefixes
from keepsong.engine.lyrics.writing.stories.ideas.patterns import find_proper_name
from keepsong.engine.lyrics.writing.stories.ideas.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.ideas.statements import is_compound_noun
from keepsong.engine.lyrics.writing.stories.ideas.themes import find_keyword
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs.insertions import repair_segment
from keepsong.engine.lyrics.writing.stories.request_patterns import COMMAND, SONG
from keepsong.engine.request import SongRequest

MIN_SUBJECT_SHARE = 0.4
NAMED_SONG_PATTERN = re.compile(rf"(?i)((?:(?!(?:an?|{STYLE}|{COMMAND}) )[\w']+ ){{3}}){SONG}\W*")


class Hook(NamedTuple):
    text: str
    is_noun: bool  # It can be the object of any verb or preposition.
    is_gerund: bool = False


class HookSource(NamedTuple):
    text: str
    kind: StoryKind
    min_share: float = 0  # The hook keeps at least this share of the first sentence's syllables.


DEFAULT_HOOK = Hook("right here and right now", is_noun=False)


def find_hook(request: SongRequest, purpose: Purpose) -> Hook:
    """Return the longest complete opening of the idea that fits a line."""
    answers = read_answers(request)
    if purpose.name == "business" and (name := find_proper_name(answers.typed_subject)):
        return Hook(name, is_noun=True)
    hooks = (
        hook
        for source in list_sources(answers, request.title)
        for sentence in parse_story(source.text, source.kind)[:1]
        if (hook := read_hook(sentence, purpose, source.min_share))
    )
    return next(hooks, DEFAULT_HOOK)


def list_sources(answers: IdeaAnswers, title: str) -> list[HookSource]:
    """Return the sources in order of preference. A whole ending precedes a short prefix."""
    subject = answers.typed_subject
    # "A Halloween song" is only a request, and has no subject but its modifiers.
    modifiers = "" if answers.subject else find_modifiers(subject) or find_keyword(subject)
    return [
        HookSource(modifiers or subject, StoryKind.SUBJECT, MIN_SUBJECT_SHARE),
        HookSource(answers.ending, StoryKind.ENDING, min_share=1),
        HookSource(subject, StoryKind.SUBJECT),
        HookSource(answers.ending, StoryKind.ENDING),
        HookSource(find_keyword(subject), StoryKind.SUBJECT),
        HookSource(answers.images, StoryKind.IMAGES),
        HookSource(title, StoryKind.SUBJECT),
    ]


def find_modifiers(subject: str) -> str:
    """Return "Johnson family reunion" for "Johnson family reunion anthem", or else ""."""
    match = NAMED_SONG_PATTERN.fullmatch(subject)
    return match[1] if match else ""


def read_hook(sentence: Sentence, purpose: Purpose, min_share: float) -> Hook | None:
    for segment in sentence:
        repair_segment(segment)
    phrase = sentence[0]
    frame = choose_title_frame(phrase, purpose)
    if phrase.label in NOUN_LABELS and frame != "none":
        insert_article(phrase, is_indefinite=frame in INDEFINITE_FRAMES)
    whole_text, *prefixes = list_prefixes(sentence)
    min_count = max(min_share * count_syllables(whole_text), 1)
    openings = [
        text
        for text in (whole_text, *prefixes)
        if min_count <= count_syllables(text) <= MAX_LINE_SYLLABLES
    ]
    return describe_hook(max(openings, key=len), phrase) if openings else None


def describe_hook(text: str, phrase: Node) -> Hook:
    """text has the form of its opening phrase, unless it runs on beyond that phrase."""
    label = phrase.label if len(text) <= len(phrase.text) else ""
    if label == "Gerund":
        return Hook(text, is_noun=" " not in text, is_gerund=True)
    is_subject = any(node.label == "Noun" and node.text == text for node in phrase.walk())
    return Hook(text, label in NOUN_LABELS or is_subject or is_compound_noun(text))
