"""The network's training input. A word's vector is the sum of the vectors of its attributes."""

from collections.abc import Iterator, Sequence
from random import Random
from typing import NamedTuple

import numpy as np

from keepsong.engine.safety.classifier import PADDING_INDEX, index_words
from keepsong.engine.safety.network import Array
from keepsong.engine.safety.policy import Category
from training.safety.corpora import Corpora, Example
from training.safety.lexicon import Word
from training.safety.sampling import sample_examples

BATCH_SIZE = 112
SORTED_BATCH_COUNT = 8  # Examples are grouped by length within this many batches, to save padding.
PADDED_LENGTHS = (10, 15, 22, 32)  # JAX compiles the network once for each.
ATTRIBUTE_COUNT = 7
IDENTITY_ATTRIBUTE_COUNT = 2  # The spelling and the lemma.
MIN_SPELLING_COUNT = 3


class Batch(NamedTuple):
    attributes: Array  # Indexes with the axes (token, passage, attribute), 0 for no attribute.
    mask: Array
    labels: Array
    label_weights: Array


def index_attributes(words: Sequence[Word]) -> Array:
    """Return a row of attribute indexes for each word."""
    indexes = {"": 0}
    trained_lemmas = {word.lemma for word in words if word.count}
    table = np.zeros((len(words), ATTRIBUTE_COUNT), dtype=np.int32)
    for row, word in zip(table, words, strict=True):
        names = [
            f"spelling:{word.text}" if word.count >= MIN_SPELLING_COUNT else "",
            f"lemma:{word.lemma}" if word.lemma in trained_lemmas else "",
            f"tags:{word.tags}",
            *word.superclasses,
            *word.classes,
            *word.clusters,
        ][:ATTRIBUTE_COUNT]
        row[: len(names)] = [indexes.setdefault(name, len(indexes)) for name in names]
    return table


def generate_batches(corpora: Corpora, words: Sequence[Word], seed: int) -> Iterator[Batch]:
    generator = np.random.default_rng(seed)
    word_indexes = {word.text: index for index, word in enumerate(words)}
    word_attributes = index_attributes(words)
    dropout_rates = np.array([get_dropout_rate(word) for word in words])
    for examples in group_examples(corpora, Random(seed)):
        length = next(item for item in PADDED_LENGTHS if item >= len(examples[-1].tokens))
        indexes = index_words([example.tokens for example in examples], word_indexes, length).T
        attributes = word_attributes[indexes]
        is_dropped = generator.random(indexes.shape) < dropout_rates[indexes]
        attributes[is_dropped, :IDENTITY_ATTRIBUTE_COUNT] = 0
        yield Batch(
            attributes=attributes,
            mask=indexes[..., None] != PADDING_INDEX,
            labels=np.array([[item.category is name for name in Category] for item in examples]),
            label_weights=np.array([list_label_weights(example) for example in examples]),
        )


def group_examples(corpora: Corpora, random: Random) -> Iterator[list[Example]]:
    """Yield endless batches, each sorted by length."""
    while True:
        examples = sample_examples(corpora, BATCH_SIZE * SORTED_BATCH_COUNT, random)
        examples.sort(key=lambda example: len(example.tokens))
        for start in random.sample(range(0, len(examples), BATCH_SIZE), SORTED_BATCH_COUNT):
            yield examples[start : start + BATCH_SIZE]


def get_dropout_rate(word: Word) -> float:
    """Hide the identity of rare and classified words often, so that the classes are learned."""
    return (0.35 if word.classes and word.count < 300 else 0.08) + 2 / (2 + word.count)


def list_label_weights(example: Example) -> list[float]:
    """Weight the other categories of an abusive text lightly, since it can violate several."""
    if example.is_hate_label_only:
        return [0.5 if category is Category.HATE else 0.0 for category in Category]
    return [1.0 if example.category in (category, None) else 0.2 for category in Category]
