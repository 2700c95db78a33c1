"""Training of the tagger's network."""

from collections.abc import Iterator
from itertools import islice

import jax
import numpy as np
import optax

from keepsong.engine.lyrics.writing.parsing.tagging.labels import Boundary, Tag
from keepsong.engine.lyrics.writing.parsing.tagging.network import (
    DILATIONS,
    Array,
    Weights,
    compute_logits,
)
from training.tagger.batches import BATCH_SIZE, NO_LABEL, Batch

VECTOR_SIZE = 48
STATE_SIZE = 96
STEP_COUNT = 8000
BOUNDARY_LOSS_WEIGHT = 2
DROPOUT_RATE = 0.18
REPORT_INTERVAL = 500
OPTIMIZER = optax.chain(
    optax.clip_by_global_norm(1),
    optax.adamw(optax.warmup_cosine_decay_schedule(0, 4e-3, 100, STEP_COUNT), weight_decay=0.08),
)


def train_network(batches: Iterator[Batch], feature_count: int, seed: int) -> Weights:
    generator = np.random.default_rng(seed)
    weights = initialize_weights(feature_count, generator)
    state = OPTIMIZER.init(weights)
    compiled_update = jax.jit(update_weights)
    for step, batch in enumerate(islice(batches, STEP_COUNT)):
        noise = generator.random((len(DILATIONS) + 1, BATCH_SIZE, STATE_SIZE), dtype=np.float32)
        weights, state, loss = compiled_update(weights, state, batch, noise)
        if step % REPORT_INTERVAL == 0:
            print(f"Step {step} of {STEP_COUNT}: loss {loss:.3f}", flush=True)
    return {name: np.asarray(value) for name, value in weights.items()}


def initialize_weights(feature_count: int, generator: np.random.Generator) -> Weights:
    shapes = {
        "input": (VECTOR_SIZE, STATE_SIZE),
        "tags": (STATE_SIZE, len(Tag)),
        "boundaries": (STATE_SIZE, len(Boundary)),
        **{f"layer_{index}": (3 * STATE_SIZE, 2 * STATE_SIZE) for index in range(len(DILATIONS))},
    }
    return {
        "vectors": generator.normal(scale=0.1, size=(feature_count, VECTOR_SIZE)),
        **{name: generator.normal(0, 0.5 / size[0] ** 0.5, size) for name, size in shapes.items()},
        **{f"bias_{index}": np.zeros(2 * STATE_SIZE) for index in range(len(DILATIONS))},
    }


def update_weights(
    weights: Weights, state: optax.OptState, batch: Batch, noise: Array
) -> tuple[Weights, optax.OptState, Array]:
    loss, gradients = jax.value_and_grad(compute_loss)(weights, batch, noise)
    updates, state = OPTIMIZER.update(gradients, state, weights)
    return optax.apply_updates(weights, updates), state, loss


def compute_loss(weights: Weights, batch: Batch, noise: Array) -> Array:
    """Return the loss on batch. noise holds the uniform values that decide the dropout."""
    vector_mask, *layer_masks = (noise >= DROPOUT_RATE) / (1 - DROPOUT_RATE)
    vectors = (weights["vectors"][batch.features] * (batch.features > 0)[..., None]).sum(axis=1)
    vectors *= vector_mask[:, :VECTOR_SIZE]
    tag_logits, boundary_logits = compute_logits(weights, vectors, batch.positions, layer_masks)
    tag_loss = compute_cross_entropy(tag_logits, batch.tags)
    boundary_loss = compute_cross_entropy(boundary_logits, batch.boundaries)
    loss: Array = tag_loss + BOUNDARY_LOSS_WEIGHT * boundary_loss
    return loss


def compute_cross_entropy(logits: Array, labels: Array) -> Array:
    losses = optax.softmax_cross_entropy_with_integer_labels(logits, labels.clip(min=0))
    loss: Array = (losses * (labels != NO_LABEL)).mean()
    return loss
