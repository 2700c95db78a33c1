"""Vectors of lemmas, computed from their contexts in a corpus and from their senses in WordNet."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence

import numpy as np
from scipy import sparse
from sklearn.feature_extraction import DictVectorizer
from sklearn.feature_extraction.text import TfidfTransformer
from sklearn.preprocessing import normalize
from sklearn.utils.extmath import randomized_svd

from keepsong.engine.safety.network import Array
from training.safety.lexicon import find_lemma
from training.safety.wordnet import WordNet

VECTOR_SIZE = 128
MAX_CONTEXT_DISTANCE = 4
CONTEXT_LEMMA_COUNT = 10_000
CONTEXT_SMOOTHING_EXPONENT = 0.75
WHITENING_EXPONENT = 0.6
MAX_RELATED_SENSE_COUNT = 3
RELATED_SENSE_WEIGHT = 0.3
DEFINITION_WEIGHT = 0.5
MIN_FEATURE_LEMMA_COUNT = 5


def list_lemmas(text: str) -> list[str]:
    return [find_lemma(word) for word in re.findall("[a-z]+", text.lower().replace("'", ""))]


def compute_context_vectors(lemmas: Sequence[str], sentences: Sequence[list[str]]) -> Array:
    """Factorize the positive pointwise mutual information of lemmas, most frequent first."""
    matrix = count_cooccurrences(lemmas, sentences)[:, :CONTEXT_LEMMA_COUNT].tocoo()
    context_weights = matrix.sum(axis=0) ** CONTEXT_SMOOTHING_EXPONENT
    expected = matrix.sum(axis=1)[matrix.row] * context_weights[matrix.col] / context_weights.sum()
    matrix.data = np.log(matrix.data / expected).clip(min=0)
    return reduce_dimensions(matrix.tocsr())


def count_cooccurrences(lemmas: Sequence[str], sentences: Sequence[list[str]]) -> sparse.csr_array:
    lemma_indexes = {lemma: index for index, lemma in enumerate(lemmas)}
    padding = [""] * MAX_CONTEXT_DISTANCE
    padded_lemmas = (lemma for sentence in sentences for lemma in sentence + padding)
    indexes = np.array([lemma_indexes.get(lemma, -1) for lemma in padded_lemmas])
    counts = sparse.csr_array((len(lemmas), len(lemmas)))
    for distance in range(1, MAX_CONTEXT_DISTANCE + 1):
        pairs = np.stack([indexes[:-distance], indexes[distance:]])
        pairs = pairs[:, pairs.min(axis=0) >= 0]
        counts += sparse.csr_array((np.full(pairs.shape[1], distance**-0.5), pairs), counts.shape)
    return counts + counts.T


def compute_sense_vectors(lemma_counts: Mapping[str, int], wordnet: WordNet) -> Array:
    """Factorize the features of each lemma's senses, with more weight on frequent lemmas."""
    features = (describe_senses(lemma, wordnet) for lemma in lemma_counts)
    matrix = DictVectorizer().fit_transform(features)
    is_shared = np.bincount(matrix.indices) >= MIN_FEATURE_LEMMA_COUNT
    row_weights = sparse.diags_array(np.log1p(list(lemma_counts.values())))
    return reduce_dimensions(row_weights @ TfidfTransformer().fit_transform(matrix[:, is_shared]))


def describe_senses(lemma: str, wordnet: WordNet) -> dict[str, float]:
    """Return the weights of the hypernyms, related senses and defining words of lemma."""
    features: defaultdict[str, float] = defaultdict(float)
    for synset_id, weight in wordnet.sense_weights.get(lemma, {}).items():
        synset = wordnet.synsets[synset_id]
        for name in wordnet.list_ancestors(synset_id):
            features[name] += weight
        for related_id in synset.related_ids[:MAX_RELATED_SENSE_COUNT]:
            for name in wordnet.list_ancestors(related_id):
                features[name] += RELATED_SENSE_WEIGHT * weight
        for name in set(list_lemmas(synset.gloss.partition('"')[0])):
            features[name] += DEFINITION_WEIGHT * weight
    return features


def reduce_dimensions(matrix: sparse.csr_array) -> Array:
    _, singular_values, components = randomized_svd(matrix, VECTOR_SIZE, n_iter=3, random_state=0)
    vectors: Array = normalize(matrix @ components.T / singular_values**WHITENING_EXPONENT)
    return vectors
