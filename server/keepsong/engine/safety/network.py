"""A bidirectional gated recurrent network. It runs on NumPy arrays, and on JAX's in training."""

from collections.abc import Callable, Mapping
from typing import Any

import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]
Weights = Mapping[str, Array]
Step = Callable[[Array, tuple[Array, Array]], tuple[Array, Array]]
Scan = Callable[[Step, Array, tuple[Array, Array]], tuple[Array, Array]]


def scan_steps(step: Step, state: Array, inputs: tuple[Array, Array]) -> tuple[Array, Array]:
    """The NumPy equivalent of jax.lax.scan."""
    outputs = []
    for step_inputs in zip(*inputs, strict=True):
        state, output = step(state, step_inputs)
        outputs.append(output)
    return state, np.stack(outputs)


def encode_passages(
    weights: Weights, vectors: Array, mask: Array, scan: Scan = scan_steps
) -> Array:
    """Reduce vectors (token, passage, dimension) to a row per passage. mask is 0 for padding."""
    xp = vectors.__array_namespace__()
    forward = run_recurrence(weights, "forward", vectors, mask, scan)
    backward = run_recurrence(weights, "backward", vectors[::-1], mask[::-1], scan)
    encodings: Array = xp.concat([forward, backward], axis=1)
    return encodings


def run_recurrence(
    weights: Weights, direction: str, vectors: Array, mask: Array, scan: Scan
) -> Array:
    """Return the maximum of each state unit over the tokens of each passage."""
    xp = vectors.__array_namespace__()
    state_weights = weights[f"{direction}_state"]
    state_size = len(state_weights)

    def update_state(state: Array, step_inputs: tuple[Array, Array]) -> tuple[Array, Array]:
        token_terms, token_mask = step_inputs
        state_terms = state @ state_weights
        gate_terms = token_terms[:, state_size:] + state_terms[:, state_size:]
        gates = 0.5 + 0.5 * xp.tanh(0.5 * gate_terms)  # The logistic function.
        reset_gate, update_gate = gates[:, :state_size], gates[:, state_size:]
        candidate = xp.tanh(token_terms[:, :state_size] + reset_gate * state_terms[:, :state_size])
        state = state + token_mask * update_gate * (candidate - state)
        return state, state

    input_terms = vectors @ weights[f"{direction}_input"] + weights[f"{direction}_bias"]
    initial_state = xp.zeros((vectors.shape[1], state_size), dtype=vectors.dtype)
    _, states = scan(update_state, initial_state, (input_terms, mask))
    maxima: Array = xp.where(mask, states, -1).max(axis=0)
    return maxima


def compute_category_logits(weights: Weights, encodings: Array) -> Array:
    hidden = (encodings @ weights["hidden"] + weights["hidden_bias"]).clip(min=0)
    logits: Array = hidden @ weights["output"] + weights["output_bias"]
    return logits
