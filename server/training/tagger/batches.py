"""Passages as arrays of feature indexes and labels."""

import random
from collections import Counter
from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

import numpy as np

from keepsong.engine.lyrics.writing.parsing.lexicon import create_token
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.tagging.features import list_features
from keepsong.engine.lyrics.writing.parsing.tagging.network import Array
from training.tagger.corpora import Corpora
from training.tagger.passages import draw_passage
from training.tagger.treebank import Word

BATCH_SIZE = 1024  # In tokens.
MAX_FEATURE_COUNT = 20
MIN_FEATURE_FREQUENCY = 4
WORD_DROPOUT_RATE = 0.12
PADDING_FEATURE = "padding"
NO_LABEL = -1


class Batch(NamedTuple):
    features: Array  # Indexed by token and feature. 0 is padding.
    positions: Array
    tags: Array
    boundaries: Array


def list_frequent_features(corpora: Corpora) -> list[str]:
    """Return the features that get a vector. A name is known only by its suffixes and readings."""
    counts = Counter[str]()
    sentences = corpora.sentences + corpora.comments + corpora.stories
    texts = Counter(word.text for words in sentences for word in words)
    for text, count in texts.items():
        word_feature, *other_features = list_features(create_token(text))
        counts.update(dict.fromkeys(other_features, count))
        if is_common_word(text.lower()):
            counts[word_feature] += count
    frequent = [feature for feature, count in counts.items() if count >= MIN_FEATURE_FREQUENCY]
    return [PADDING_FEATURE, *sorted(frequent)]


def generate_batches(corpora: Corpora, features: Sequence[str], seed: int) -> Iterator[Batch]:
    feature_indexes = {feature: index for index, feature in enumerate(features)}

    @cache
    def encode_word(text: str) -> Array:
        indexes = [feature_indexes.get(name, 0) for name in list_features(create_token(text))]
        return np.array([*indexes, *[0] * MAX_FEATURE_COUNT][:MAX_FEATURE_COUNT])

    stream, generator = random.Random(seed), np.random.default_rng(seed)
    while True:
        positions, words = zip(*draw_words(corpora, stream), strict=True)
        indexes = np.array([encode_word(word.text) for word in words])
        indexes[:, 0] *= generator.random(BATCH_SIZE) >= WORD_DROPOUT_RATE
        tags = np.array([NO_LABEL if word.tag is None else word.tag for word in words])
        yield Batch(indexes, np.array(positions), tags, np.array([word.boundary for word in words]))


def draw_words(corpora: Corpora, stream: random.Random) -> list[tuple[int, Word]]:
    """Return BATCH_SIZE words, each after its index in its passage."""
    words: list[tuple[int, Word]] = []
    while len(words) < BATCH_SIZE:
        words.extend(enumerate(draw_passage(corpora, stream)))
    return words[:BATCH_SIZE]
