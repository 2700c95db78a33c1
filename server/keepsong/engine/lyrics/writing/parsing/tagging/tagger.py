"""The probabilities of each token's part of speech, and of missing punctuation before it."""

from collections.abc import Sequence
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
from threadpoolctl import threadpool_limits

from keepsong.engine.lyrics.writing.parsing.morphology import CACHE_SIZE
from keepsong.engine.lyrics.writing.parsing.tagging.features import list_features
from keepsong.engine.lyrics.writing.parsing.tagging.labels import Boundary
from keepsong.engine.lyrics.writing.parsing.tagging.network import Array, Weights, compute_logits
from keepsong.engine.lyrics.writing.parsing.tokens import Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "tagger.npz"


class Model(NamedTuple):
    feature_indexes: dict[str, int]
    weights: Weights


class Prediction(NamedTuple):
    tags: Sequence[float]  # Indexed by Tag.
    boundaries: Sequence[float]  # Indexed by Boundary.

    @property
    def pause_probability(self) -> float:
        return 1 - self.boundaries[Boundary.NONE]


@cache
def load_tagger() -> Model:
    threadpool_limits(1, user_api="blas")  # Threads only slow down products of this size.
    with np.load(MODEL_PATH) as arrays:
        indexes = {feature: index for index, feature in enumerate(arrays["features"].tolist())}
        names = set(arrays) - {"features"}
        return Model(indexes, {name: arrays[name].astype(np.float32) for name in names})


def predict_labels(tokens: Sequence[Token]) -> list[Prediction]:
    if not tokens:
        return []
    vectors = np.stack([embed_token(token) for token in tokens])
    logits = compute_logits(load_tagger().weights, vectors, np.arange(len(tokens)))
    tags, boundaries = (apply_softmax(rows).tolist() for rows in logits)
    return list(map(Prediction, tags, boundaries))


def apply_softmax(logits: Array) -> Array:
    odds = np.exp(logits - logits.max(axis=1, keepdims=True))
    probabilities: Array = odds / odds.sum(axis=1, keepdims=True)
    return probabilities


@lru_cache(CACHE_SIZE)
def embed_token(token: Token) -> Array:
    feature_indexes, weights = load_tagger()
    indexes = [feature_indexes[name] for name in list_features(token) if name in feature_indexes]
    vector: Array = weights["vectors"][indexes].sum(axis=0)
    return vector
