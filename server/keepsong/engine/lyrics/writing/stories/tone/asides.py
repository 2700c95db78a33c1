"""Private notes to the app, such as "don't mention his ex", which the recipient must not hear."""

import re
from collections.abc import Sequence
from functools import lru_cache
from itertools import chain, pairwise
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone import aside_patterns as patterns
from keepsong.engine.lyrics.writing.stories.tone.prognosis import remove_prognosis
from keepsong.engine.lyrics.writing.stories.tone.sentence_classifier import (
    Label,
    Sentence,
    score_sentences,
)

CACHE_SIZE = 100
# The log-odds that the classifier must give a clause, by the pattern that found the clause.
MIN_ASIDE_SCORES = {patterns.LIKELY_DIRECTIVE_PATTERN: 0.0, patterns.CANDIDATE_PATTERN: 1.5}
PLAIN_QUOTES = str.maketrans("’“”", '\'""')
# A bracketed note, or a sentence. A quotation and an abbreviation do not end a sentence.
SENTENCE_PATTERN = re.compile(
    r'(?i)\([^()]*\)[.!? ]*|(?:"[^"\n]*"|\b(?:mrs?|ms|dr|st)\.|\.(?=\d)|[^.!?;\n(])+[.!?;\n ]*|.',
    re.DOTALL,
)
CONSEQUENCE_PATTERN = re.compile(r"(?i)\W*so\b")
CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?i),? (?:(?:and|but) )?(?=(?:s?he|they|we|i)(?:'?s)?\b)")
REPORTED_SPEECH_PATTERN = re.compile(
    r'(?i)^[^"]*"[^"]*$|\b(?:says?|said|saying|motto|rule|advice|t(?:old|ells?|aught) (?:me|us))'
    r"(?: is| was)?\W*$"
)
MAX_REASON_WORD_COUNT = 18  # A longer text before an aside is a run-on story, not only its reason.
MAX_OPENING_WORD_COUNT = 4  # As in "but please do not". More words can hold the antecedent.


class SplitStory(NamedTuple):
    public_text: str
    private_text: str


def remove_asides(story: str, kind: StoryKind = StoryKind.SUBJECT) -> str:
    text, private_text = split_asides(story, kind)
    return remove_prognosis(patterns.SUBSTITUTE_PATTERN.sub("", text) if private_text else text)


@lru_cache(CACHE_SIZE)
def split_asides(story: str, kind: StoryKind) -> SplitStory:
    """Return the part of story that can be sung, and the part that is only for the app."""
    sentences = SENTENCE_PATTERN.findall(story.translate(PLAIN_QUOTES))
    parts = [
        SplitStory(sentence[:start], sentence[start:])
        for sentence, start in zip(sentences, list_aside_starts(sentences, kind), strict=True)
    ]
    if kind is StoryKind.WISH and any(is_serious(part.private_text) for part in parts):
        parts = list(map(withhold_background, parts))
    public_texts = (f"{public}. " if public and private else public for public, private in parts)
    private_texts = (private for _, private in parts if private)
    return SplitStory("".join(public_texts).strip(), "\n".join(private_texts))


def is_serious(aside: str) -> bool:
    return bool(aside) and not patterns.MINOR_ASIDE_PATTERN.search(aside)


def withhold_background(part: SplitStory) -> SplitStory:
    is_short = len(part.public_text.split()) <= MAX_REASON_WORD_COUNT
    is_background = is_short and patterns.BACKGROUND_PATTERN.match(part.public_text)
    return SplitStory("", "".join(part)) if is_background else part


def list_aside_starts(sentences: Sequence[str], kind: StoryKind) -> list[int]:
    """Return the index from which each sentence is private, given the sentences around it."""
    starts = [find_aside_start(sentence, kind) for sentence in sentences]
    for index, (previous, sentence) in enumerate(pairwise(sentences)):
        if starts[index] < len(previous) and patterns.EXPLANATION_PATTERN.match(sentence):
            starts[index + 1] = 0
        elif starts[index + 1] == 0 and refers_to_previous_sentence(sentence):
            starts[index] = find_reason_start(previous[: starts[index]])
    return starts


def find_aside_start(sentence: str, kind: StoryKind) -> int:
    """Return the index of a directive or of the reason for it, or else the length of sentence."""
    if marker := patterns.PRIVACY_MARKER_PATTERN.search(sentence):
        return find_reason_start(sentence[: marker.end()])
    directive = find_directive(sentence, kind)
    if not directive or is_reported_speech(sentence, directive):
        return len(sentence)
    aside = sentence[directive.start() :]
    has_reason = CONSEQUENCE_PATTERN.match(aside) or patterns.BACK_REFERENCE_PATTERN.search(aside)
    return find_reason_start(sentence[: directive.start()]) if has_reason else directive.start()


def find_directive(sentence: str, kind: StoryKind) -> re.Match[str] | None:
    directive = patterns.DIRECTIVE_PATTERN.search(sentence)
    if directive or kind.is_idea:  # The classifier is not trained on free ideas.
        return directive
    for pattern, min_score in MIN_ASIDE_SCORES.items():
        for match in pattern.list_matches(sentence):
            if score_aside(sentence[match.start() :], kind) >= min_score:
                return match
    return None


def score_aside(clause: str, kind: StoryKind) -> float:
    words = tuple(chain.from_iterable(split_sentences(clause)))
    return float(score_sentences([Sentence(words, kind)], Label.ASIDE)[0])


def is_reported_speech(sentence: str, directive: re.Match[str]) -> bool:
    """Return True for "she always says, keep it simple"."""
    opening = sentence[: directive.start()]
    return '"' in directive[0] or bool(REPORTED_SPEECH_PATTERN.search(opening))


def find_reason_start(text: str) -> int:
    """Return the index of the last clauses of text that are within MAX_REASON_WORD_COUNT."""
    starts = [0, *(match.start() for match in CLAUSE_BOUNDARY_PATTERN.finditer(text))]
    fitting = (start for start in starts if len(text[start:].split()) <= MAX_REASON_WORD_COUNT)
    return next(fitting, starts[-1])


def refers_to_previous_sentence(aside: str) -> bool:
    match = patterns.BACK_REFERENCE_PATTERN.search(aside)
    return match is not None and len(aside[: match.start()].split()) <= MAX_OPENING_WORD_COUNT
