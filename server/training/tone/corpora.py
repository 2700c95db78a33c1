"""The training sentences of the tone models."""

import re
from collections.abc import Iterator
from pathlib import Path

from benchmarks.lyrics_requests import load_cases
from keepsong.engine.lyrics.writing.bank.phrases import parse_groups
from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.stories.model import PERSONAL_KINDS, StoryKind
from keepsong.engine.lyrics.writing.stories.tone.hardship import find_hardship_kinds, has_cue
from keepsong.engine.lyrics.writing.stories.tone.sentence_classifier import Sentence
from keepsong.engine.options import Occasion
from training.tagger.stories import STORIES_PATH

DATA_DIRECTORY = Path(__file__).parent / "data"
WISH_PATTERN = re.compile(r"(?i)(i )?(hope|wish|want)|(that|to|may|more) ")
TRAIT_PATTERN = re.compile(r"(?i)s?he('s| \w+s\b| never)|(his|her) ")


def read_sentences(name: str) -> list[Sentence]:
    """Return the sentences of the data file called name, whose headers are prompt kinds."""
    text = (DATA_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8")
    return [
        Sentence(tuple(word for words in split_sentences(row) for word in words), kind)
        for group in parse_groups(text)
        for kind in PERSONAL_KINDS
        if group.matches({kind})
        for row in group.templates
    ]


def list_ordinary_sentences() -> list[Sentence]:
    unlabelled = (
        Sentence(tuple(words), kind)
        for story, kind in list_unlabelled_stories()
        for words in split_sentences(story)
    )
    return [*read_sentences("ordinary"), *filter(has_no_hardship_cue, unlabelled)]


def list_unlabelled_stories() -> Iterator[tuple[str, StoryKind]]:
    for case in load_cases("tuning"):
        if case.request.occasion not in (Occasion.FREE_IDEA, Occasion.MEMORIAL):
            yield from zip(case.request.stories, PERSONAL_KINDS, strict=False)
    for story in STORIES_PATH.read_text(encoding="utf-8").splitlines():
        yield story, guess_prompt_kind(story)


def guess_prompt_kind(story: str) -> StoryKind:
    if WISH_PATTERN.match(story):
        return StoryKind.WISH
    return StoryKind.TRAIT if TRAIT_PATTERN.match(story) else StoryKind.MEMORY


def has_no_hardship_cue(sentence: Sentence) -> bool:
    return not (find_hardship_kinds(sentence.words) or has_cue(sentence.words, "indirect_hardship"))
