"""The input of the linear model: hashed pairs of the lemmas and classes of nearby words."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

BUCKET_BIT_COUNT = 19
BUCKET_COUNT = 1 << BUCKET_BIT_COUNT
# The token distances of each kind of pair: a word with itself, adjacent words and nearby words.
PAIR_DISTANCES = ((0,), (1,), (1, 2, 3, 4, 5))
HASH_MULTIPLIERS = (2654435761, 2246822519)
LENGTH_SMOOTHING = 30  # In pairs. Keeps the values of a very short passage small.


class PairFeatures(NamedTuple):
    """The entries of a sparse matrix with a row per passage and a column per hash bucket."""

    rows: NDArray[np.int64]
    buckets: NDArray[np.int64]
    values: NDArray[np.floating]


def extract_pair_features(hashes: NDArray[np.uint32]) -> PairFeatures:
    """hashes has the axes (passage, token, attribute), and is 0 where there is no attribute."""
    keys = []
    for kind, distances in enumerate(PAIR_DISTANCES):
        for distance in distances:
            second = hashes[:, distance:, None, :]
            first = hashes[:, : second.shape[1], :, None]
            is_pair = (first > 0) & (second > 0)
            pair_hashes = (first * HASH_MULTIPLIERS[0] + kind + second)[is_pair]
            buckets = pair_hashes * HASH_MULTIPLIERS[1] >> (32 - BUCKET_BIT_COUNT)
            rows = np.arange(len(hashes)).repeat(is_pair.sum(axis=(1, 2, 3)))
            keys.append(rows * BUCKET_COUNT + buckets)
    sorted_keys = np.sort(np.concatenate(keys))
    rows, buckets = np.divmod(sorted_keys[np.diff(sorted_keys, prepend=-1) > 0], BUCKET_COUNT)
    row_values = (np.bincount(rows) + LENGTH_SMOOTHING) ** -0.5
    return PairFeatures(rows, buckets, row_values[rows])
