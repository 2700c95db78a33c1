"""The words of a free idea that its chorus repeats."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.morphology import find_lemmas
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node, Sentence, list_leaves
from keepsong.engine.lyrics.writing.prosody import MAX_LINE_SYLLABLES, count_syllables
from keepsong.engine.lyrics.writing.stories.analysis import parse_story
from keepsong.engine.lyrics.writing.stories.articles import insert_article
from keepsong.engine.lyrics.writing.stories.asides import remove_asides
from keepsong.engine.lyrics.writing.stories.directions import STYLE
from keepsong.engine.lyrics.writing.stories.frames.context import NOUN_LABELS
from keepsong.engine.lyrics.writing.stories.frames.determiners import INDEFINITE_FRAMES
from keepsong.engine.lyrics.writing.stories.frames.idea_frames import choose_title_frame
from keepsong.engine.lyrics.writing.stories.idea_patterns import find_proper_name
from keepsong.engine.lyrics.writing.stories.idea_statements import is_compound_noun
from keepsong.engine.lyrics.writing.stories.idea_words import is_content_word
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.purposes import Purpose, read_answers
from keepsong.engine.lyrics.writing.stories.repairs import repair_segment
from keepsong.engine.lyrics.writing.stories.request_patterns import COMMAND, SONG
from keepsong.engine.lyrics.writing.stories.themes import find_keyword
from keepsong.engine.request import SongRequest

MIN_SUBJECT_SHARE = 0.35
# A phrase is still complete when it is cut before one of these.
OPTIONAL_LABELS = frozenset({"Adjunct", "Relative", "Reduced", "Joint", "COMMA"})
GENERIC_NOUNS = frozenset(
    """anyone boy day everyone girl guy man moment nobody one people person someone things time way
    woman""".split()
)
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
    subject = remove_asides("".join(request.stories[:1]))
    if purpose.name == "business" and (name := find_proper_name(subject)):
        return Hook(name, is_noun=True)
    hooks = (
        hook
        for source in list_sources(subject, request)
        for sentence in parse_story(source.text, source.kind)[:1]
        if (hook := read_hook(sentence, purpose, source.min_share))
    )
    return next(hooks, DEFAULT_HOOK)


def list_sources(subject: str, request: SongRequest) -> list[HookSource]:
    """Return the sources in order of preference. A closing message beats a scrap of subject."""
    answers = read_answers(request)
    # "A Halloween song" is only a request, and has no subject but its modifiers.
    modifiers = "" if answers.subject else find_modifiers(subject) or find_keyword(subject)
    return [
        HookSource(modifiers or subject, StoryKind.SUBJECT, MIN_SUBJECT_SHARE),
        HookSource(answers.ending, StoryKind.ENDING, min_share=1),
        HookSource(subject, StoryKind.SUBJECT),
        HookSource(answers.ending, StoryKind.ENDING),
        HookSource(find_keyword(subject), StoryKind.SUBJECT),
        HookSource(answers.images, StoryKind.IMAGES),
        HookSource(request.title, StoryKind.SUBJECT),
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
    whole_text, *prefixes = list_openings(sentence)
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


def list_openings(sentence: Sentence) -> Iterator[str]:
    """Yield sentence, and each prefix of it that is a complete phrase."""
    leaves = list_leaves(sentence)
    ends = [len(leaves), *(list_phrase_ends(sentence[0]) if sentence[0].children else ())]
    for end in ends:
        # "A robot who falls" is not the point of "a robot who falls in love".
        last_leaf = leaves[end - 1]
        is_incomplete = (
            last_leaf.label in ("INTRANSITIVE", "OBJECT") or last_leaf.key in GENERIC_NOUNS
        )
        if end == len(leaves) or not (is_incomplete or splits_compound(last_leaf, leaves[end])):
            text = join_words(leaf.text for leaf in leaves[:end]).replace("how much I ", "I ")
            yield text.removeprefix("me ") if sentence[0].label == "Scene" else text


def splits_compound(last_leaf: Node, next_leaf: Node) -> bool:
    """Return True between the words of "bus stop", or before the end of "church's"."""
    is_noun = is_content_word(next_leaf.key) and "NOUN" in find_lemmas(next_leaf.key)
    return next_leaf.key == "'s" or (is_noun and last_leaf.label in ("NOUN", "MASS"))


def list_phrase_ends(phrase: Node) -> Iterator[int]:
    yield phrase.end
    for node in phrase.walk():
        subject = node.find_ancestor("Subject")
        if node.label == "GapClause" and node.parent and node.parent.label == "Noun":
            yield node.start
        if node.find_ancestor("Opener", "Modifier", "GapClause") or (subject and subject.start):
            continue
        modifies_noun = node.parent is not None and node.parent.label in ("Noun", "Undetermined")
        if node.label in OPTIONAL_LABELS or (node.label == "Prepositional" and modifies_noun):
            yield node.start
        elif node.label == "Noun" and not node.start:
            yield node.end
