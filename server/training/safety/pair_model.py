"""Training of the linear model: a logistic regression on hashed word pairs for each category."""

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
from keepsong.engine.safety.policy import Category
from training.safety.corpora import Corpora, Example
from training.safety.evidence import mark_evidence
from training.safety.lexicon import Word
from training.safety.quantization import quantize_weights
from training.safety.sampling import sample_examples

EXAMPLE_COUNT = 220_000
CHUNK_COUNT = 100
ATTRIBUTE_COUNT = 5
ATTRIBUTE_DROPOUT_RATE = 0.25
INVERSE_REGULARIZATION = 50
FREQUENCY_SMOOTHING = 2e-4
MIN_FEATURE_SCALE = 0.1
HATE_SPEECH_WEIGHT = 0.1


def train_pair_model(corpora: Corpora, words: Sequence[Word]) -> Weights:
    examples = sample_examples(corpora, EXAMPLE_COUNT, Random("pairs"))
    examples += [*corpora.abusive, *corpora.innocent, *corpora.lyric_lines]
    word_indexes = {word.text: index for index, word in enumerate(words)}
    indexes = index_words([item.tokens for item in examples], word_indexes, MAX_PASSAGE_LENGTH)
    word_hashes = hash_words(words)
    matrix = build_matrix(word_hashes[indexes])
    models = [fit_category(matrix, examples, category) for category in Category]
    bucket_weights, scale = quantize_weights(np.stack([weights for weights, _ in models], axis=1))
    return {
        "word_hashes": word_hashes,
        "word_evidence": mark_evidence(words),
        "bucket_weights": bucket_weights,
        "scale": scale,
        "bias": np.array([bias for _, bias in models]),
    }


def fit_category(
    matrix: sparse.csr_matrix, examples: Sequence[Example], category: Category
) -> tuple[Array, float]:
    """Return the weights and bias that separate category from the innocent examples."""
    rows = [row for row, example in enumerate(examples) if example.category in (category, None)]
    labels = np.array([examples[row].category is category for row in rows])
    weights = np.where([examples[row].is_hate_label_only for row in rows], HATE_SPEECH_WEIGHT, 1)
    features = matrix[rows]
    feature_scales = compute_feature_scales(features, labels, weights)
    features.data *= feature_scales[features.indices]
    model = LogisticRegression(
        C=INVERSE_REGULARIZATION, solver="liblinear", dual=True, tol=0.3, random_state=0
    ).fit(features, labels, weights)
    return model.coef_[0] * feature_scales, model.intercept_[0]


def compute_feature_scales(features: sparse.csr_matrix, labels: Array, weights: Array) -> Array:
    """Regularize a feature less, the more its frequency differs between the labels."""
    occurrences = features.sign().T
    abusive, innocent = (
        occurrences @ label_weights / label_weights.sum() + FREQUENCY_SMOOTHING
        for label_weights in (weights * labels, weights * ~labels)
    )
    scales: Array = np.abs(np.log(abusive / innocent)) ** 0.5 + MIN_FEATURE_SCALE
    return scales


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
    attributes += word.clusters
    if {"VBD", "VBN"}.intersection(word.tags) and "VB" not in word.tags:
        return [word.lemma, *(f"past:{name}" for name in attributes[:2]), *attributes[2:]]
    return attributes


def build_matrix(hashes: Array) -> sparse.csr_matrix:
    """Return a row of features per passage, with random attributes left out."""
    is_kept = np.random.default_rng(0).random(hashes.shape) >= ATTRIBUTE_DROPOUT_RATE
    chunks = []
    for chunk in np.array_split(hashes * is_kept, CHUNK_COUNT):
        rows, buckets, values = extract_pair_features(chunk)
        chunks.append(sparse.csr_matrix((values, (rows, buckets)), (len(chunk), BUCKET_COUNT)))
    return sparse.vstack(chunks)
