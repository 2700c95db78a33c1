"""A gated convolutional network. It runs on NumPy arrays, and on JAX's in training."""

from collections.abc import Mapping, Sequence
from typing import Any

from numpy.typing import NDArray

Array = NDArray[Any]
Weights = Mapping[str, Array]

DILATIONS = (1, 1, 2, 3, 1)  # The distance at which each layer reads a token's two neighbors.
NO_DROPOUT = (1.0,) * len(DILATIONS)


def compute_logits(
    weights: Weights,
    vectors: Array,
    positions: Array,
    dropout_masks: Sequence[Array | float] = NO_DROPOUT,
) -> tuple[Array, Array]:
    """Return the tag and boundary logits of each row of vectors.

    positions holds each token's index in its passage, so that one call can take many passages.
    """
    xp = vectors.__array_namespace__()
    states = vectors @ weights["input"]
    for index, (dilation, mask) in enumerate(zip(DILATIONS, dropout_masks, strict=True)):
        inputs = normalize_rows(states) * mask
        left, right = (shift_rows(inputs, positions, offset) for offset in (-dilation, dilation))
        window = xp.concat([left, inputs, right], axis=1)
        terms = window @ weights[f"layer_{index}"] + weights[f"bias_{index}"]
        values, gate_terms = terms[:, : states.shape[1]], terms[:, states.shape[1] :]
        states = states + values * (0.5 + 0.5 * xp.tanh(gate_terms))
    states = normalize_rows(states)
    return states @ weights["tags"], states @ weights["boundaries"]


def normalize_rows(rows: Array) -> Array:
    mean_squares = (rows * rows).sum(axis=1, keepdims=True) / rows.shape[1]
    normalized: Array = rows / (mean_squares + 1e-5) ** 0.5
    return normalized


def shift_rows(rows: Array, positions: Array, offset: int) -> Array:
    """Return the row at offset from each row, or zeros where that is outside its passage."""
    xp = rows.__array_namespace__()
    is_in_passage = xp.concat([positions[offset:], positions[:offset]]) == positions + offset
    shifted: Array = xp.concat([rows[offset:], rows[:offset]]) * is_in_passage[:, None]
    return shifted
