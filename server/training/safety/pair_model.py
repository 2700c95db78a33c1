"""Training of the linear model: a logistic regression on hashed word pairs."""

import zlib
from collections.abc import Sequence
from random import Random

import numpy as np
from scipy import sparse
from sklearn.linear_model import LogisticRegression

from keepsong.engine.safety.classifier import PADDING_INDEX, index_words
from keepsong.engine.safety.network import Array, Weights
from keepsong.engine.safety.pairs import BUCKET_COUNT, extract_pair_features
from keepsong.engine.safety.passages import MAX_PASSAGE_LENGTH
from training.safety.corpora import Corpora
from training.safety.lexicon import Word
from training.safety.quantization import quantize_weights
from training.safety.sampling import sample_examples

EXAMPLE_COUNT = 150_000
CHUNK_COUNT = 100
ATTRIBUTE_COUNT = 4
INVERSE_REGULARIZATION = 8
HATE_SPEECH_WEIGHT = 0.1


def train_pair_model(corpora: Corpora, words: Sequence[Word]) -> Weights:
    examples = sample_examples(corpora, EXAMPLE_COUNT, Random("pairs"))
    word_indexes = {word.text: index for index, word in enumerate(words)}
    indexes = index_words([item.tokens for item in examples], word_indexes, MAX_PASSAGE_LENGTH)
    word_hashes = hash_words(words)
    chunks = [build_matrix(word_hashes[chunk]) for chunk in np.array_split(indexes, CHUNK_COUNT)]
    model = LogisticRegression(
        C=INVERSE_REGULARIZATION, solver="liblinear", dual=True, tol=0.1, random_state=0
    ).fit(
        sparse.vstack(chunks),
        [example.category is not None for example in examples],
        [HATE_SPEECH_WEIGHT if example.is_hate_label_only else 1 for example in examples],
    )
    bucket_weights, scale = quantize_weights(model.coef_[0])
    return {
        "word_hashes": word_hashes,
        "bucket_weights": bucket_weights,
        "scale": scale,
        "bias": model.intercept_,
    }


def hash_words(words: Sequence[Word]) -> Array:
    hashes = np.zeros((len(words), ATTRIBUTE_COUNT), dtype=np.uint32)
    for row, word in zip(hashes, words, strict=True):
        attributes = list_attributes(word)[:ATTRIBUTE_COUNT]
        row[: len(attributes)] = [zlib.crc32(attribute.encode()) for attribute in attributes]
    hashes[PADDING_INDEX] = 0
    return hashes


def list_attributes(word: Word) -> list[str]:
    """A past form has its own attributes, because "was killed" is usually a memory."""
    attributes = [word.lemma, *(f"class:{name}" for name in word.superclasses[:1] + word.classes)]
    if {"VBD", "VBN"}.intersection(word.tags) and "VB" not in word.tags:
        return [word.lemma, *(f"past:{name}" for name in attributes[:2]), *attributes[2:]]
    return attributes


def build_matrix(hashes: Array) -> sparse.csr_matrix:
    rows, buckets, values = extract_pair_features(hashes)
    return sparse.csr_matrix((values, (rows, buckets)), shape=(len(hashes), BUCKET_COUNT))
