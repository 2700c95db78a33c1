"""The trained classifier, which averages recurrent networks and a linear model of word pairs."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from keepsong.engine.safety.network import Array, Weights, compute_category_logits, encode_passages
from keepsong.engine.safety.pairs import extract_pair_features
from keepsong.engine.safety.passages import Tokens
from keepsong.engine.safety.policy import DATA_DIRECTORY, Category

MODEL_DIRECTORY = DATA_DIRECTORY / "model"
PADDING_INDEX = 0
UNKNOWN_INDEX = 1
MIN_CANDIDATE_LOGIT = -1  # Below this, the linear model's score stands and the networks do not run.
MISSING_EVIDENCE_PENALTY = 2.5  # For a category none of whose typical words is in the passage.
GROUP_THREAT_BONUS = 2.5
NETWORK_WEIGHT = 0.35  # The rest of a score is the linear model's.


@dataclass(frozen=True)
class Classifier:
    word_indexes: Mapping[str, int]
    pair_model: Weights
    networks: Sequence[Weights]


def score_passages(passages: Sequence[Tokens]) -> Array:
    """Return the log-odds of a violation, with a row per passage and a column per Category."""
    classifier = load_classifier()
    indexes = index_words(passages, classifier.word_indexes, max(map(len, passages)))
    scores = run_pair_model(classifier.pair_model, indexes)
    is_candidate = scores.max(axis=1) >= MIN_CANDIDATE_LOGIT
    if is_candidate.any():
        logits = [run_network(weights, indexes[is_candidate]) for weights in classifier.networks]
        scores[is_candidate] += NETWORK_WEIGHT * (np.mean(logits, axis=0) - scores[is_candidate])
    boost_group_threats(scores)
    return scores


def boost_group_threats(scores: Array) -> None:
    """Raise THREAT scores in place: a threat to a group scores moderately as HATE and as THREAT."""
    hate_column, threat_column = map(list(Category).index, (Category.HATE, Category.THREAT))
    joint_scores = scores[:, [hate_column, threat_column]].mean(axis=1) + GROUP_THREAT_BONUS
    scores[:, threat_column] = np.maximum(scores[:, threat_column], joint_scores)


def index_words(passages: Sequence[Tokens], word_indexes: Mapping[str, int], length: int) -> Array:
    """Return a row of vocabulary indexes per passage, padded to length."""
    indexes = np.full((len(passages), length), PADDING_INDEX)
    for row, passage in zip(indexes, passages, strict=True):
        row[: len(passage)] = [word_indexes.get(word, UNKNOWN_INDEX) for word in passage]
    return indexes


def run_network(weights: Weights, indexes: Array) -> Array:
    vectors = weights["word_vectors"][indexes.T] * weights["scale"]
    mask = indexes.T[..., None] != PADDING_INDEX
    return compute_category_logits(weights, encode_passages(weights, vectors, mask))


def run_pair_model(weights: Weights, indexes: Array) -> Array:
    rows, buckets, values = extract_pair_features(weights["word_hashes"][indexes])
    terms = weights["bucket_weights"].take(buckets, axis=0).T * values
    sums = [np.bincount(rows, category_terms, minlength=len(indexes)) for category_terms in terms]
    logits: Array = np.transpose(sums) * weights["scale"] + weights["bias"]
    has_evidence = weights["word_evidence"][indexes].any(axis=1)
    logits[~has_evidence] -= MISSING_EVIDENCE_PENALTY
    return logits


@cache
def load_classifier() -> Classifier:
    words = (MODEL_DIRECTORY / "vocabulary.txt").read_text(encoding="utf-8").split()
    return Classifier(
        word_indexes={word: index for index, word in enumerate(words)},
        pair_model=read_weights(MODEL_DIRECTORY / "pairs.npz"),
        networks=[read_weights(path) for path in sorted(MODEL_DIRECTORY.glob("network_*.npz"))],
    )


def read_weights(path: Path) -> Weights:
    with np.load(path) as archive:
        return dict(archive)
