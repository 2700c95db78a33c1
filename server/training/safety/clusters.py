"""Clusters of lemmas with similar meanings, through which a rare word shares trained weights."""

from collections import Counter
from collections.abc import Iterable

import numpy as np
from sklearn.cluster import KMeans

from training.safety.word_vectors import compute_context_vectors, compute_sense_vectors, list_lemmas
from training.safety.wordnet import WordNet

CLUSTER_COUNTS = (300, 120, 700)
FITTED_LEMMA_COUNT = 12_000  # Rarer lemmas have noisy vectors, and only join the nearest cluster.
MIN_LEMMA_COUNT = 3


def cluster_lemmas(texts: Iterable[str], wordnet: WordNet) -> dict[str, tuple[str, ...]]:
    """Return each lemma's cluster in a clustering for each of CLUSTER_COUNTS."""
    glosses = [synset.gloss for synset in wordnet.synsets.values()]
    sentences = [list_lemmas(text) for text in [*texts, *glosses]]
    all_counts = Counter(lemma for sentence in sentences for lemma in sentence)
    counts = {lemma: count for lemma, count in all_counts.most_common() if count >= MIN_LEMMA_COUNT}
    vectors = np.hstack(
        [compute_context_vectors(list(counts), sentences), compute_sense_vectors(counts, wordnet)],
        dtype=np.float32,
    )
    clusterings = []
    for cluster_count in CLUSTER_COUNTS:
        model = KMeans(cluster_count, max_iter=30, random_state=0).fit(vectors[:FITTED_LEMMA_COUNT])
        clusterings.append([f"{label}/{cluster_count}" for label in model.predict(vectors)])
    return dict(zip(counts, zip(*clusterings, strict=True), strict=True))
