"""The score of the evidence for a hardship that a request does not name."""

from collections.abc import Sequence

import numpy as np

from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone.hardship import has_cue
from keepsong.engine.lyrics.writing.stories.tone.passages import Passage
from keepsong.engine.lyrics.writing.stories.tone.sentence_classifier import (
    Label,
    Sentence,
    score_sentences,
)
from keepsong.engine.options import Mood, Occasion, Tempo
from keepsong.engine.request import SongRequest

# Each weight is in log-odds.
ASIDE_WEIGHT = 3.0
CUE_WEIGHTS = {"indirect_hardship": 1.0, "unhappy": 0.4}
MOOD_WEIGHTS = {Mood.BITTERSWEET: 1.7, Mood.JOYFUL: -0.35, Mood.PLAYFUL: -0.7}
PARTING_WEIGHT = 0.7
TEMPO_WEIGHTS = {Tempo.SLOW: 0.2, Tempo.FAST: -0.2}
POOLING_TEMPERATURE = 2


def score_hardship(passages: Sequence[Passage], request: SongRequest) -> float:
    return (
        score_wording(passages)
        + any(passage.is_serious_aside for passage in passages) * ASIDE_WEIGHT
        + sum(CUE_WEIGHTS[name] for name in CUE_WEIGHTS if has_present_cue(passages, name))
        + score_style(request)
    )


def score_style(request: SongRequest) -> float:
    """A parting makes a graduation bittersweet, but other occasions need a sadder reason."""
    is_parting = request.mood is Mood.BITTERSWEET and request.occasion is Occasion.GRADUATION
    mood_score = PARTING_WEIGHT if is_parting else MOOD_WEIGHTS.get(request.mood, 0)
    return mood_score + TEMPO_WEIGHTS.get(request.tempo, 0)


def score_wording(passages: Sequence[Passage]) -> float:
    """Return a value between the mean and the maximum of the sentence scores.

    The maximum alone would flag long cheerful stories, where one sentence scores high by chance.
    """
    if not passages:
        return -np.inf
    sentences = [Sentence(passage.words, passage.prompt_kind) for passage in passages]
    scores = score_sentences(sentences, Label.HARDSHIP)
    return float(POOLING_TEMPERATURE * np.log(np.exp(scores / POOLING_TEMPERATURE).mean()))


def has_present_cue(passages: Sequence[Passage], name: str) -> bool:
    present_passages = (item for item in passages if item.prompt_kind is not StoryKind.MEMORY)
    return any(has_cue(passage.words, name) for passage in present_passages)
