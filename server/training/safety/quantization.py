"""Reduction of trained weights to 8 bits, which keeps the model's files small."""

import numpy as np

from keepsong.engine.safety.network import Array


def quantize_weights(weights: Array) -> tuple[Array, Array]:
    """Return 8-bit integers and a scale whose product approximates weights."""
    scale = np.asarray(np.abs(weights).max() / 127, dtype=np.float32)
    return np.round(weights / scale).astype(np.int8), scale
