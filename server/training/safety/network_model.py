"""Training of one recurrent network, with dropout and adversarial noise on its word vectors."""

from collections.abc import Sequence
from itertools import islice
from typing import NamedTuple

import jax
import numpy as np
import optax

from keepsong.engine.safety.network import Array, Weights, compute_category_logits, encode_passages
from keepsong.engine.safety.policy import Category
from training.safety.batches import BATCH_SIZE, Batch, generate_batches, index_attributes
from training.safety.corpora import Corpora
from training.safety.lexicon import Word
from training.safety.quantization import quantize_weights

VECTOR_SIZE = 32
STATE_SIZE = 48
HIDDEN_SIZE = 64
STEP_COUNT = 6500
PERTURBATION_NORM = 0.3
VECTOR_DROPOUT_RATE = 0.12
ENCODING_DROPOUT_RATE = 0.2
OPTIMIZER = optax.chain(
    optax.clip_by_global_norm(1),
    optax.adamw(optax.warmup_cosine_decay_schedule(0, 1e-2, 50, STEP_COUNT), weight_decay=0.08),
)


class DropoutMasks(NamedTuple):
    vectors: Array
    encodings: Array


def train_network(corpora: Corpora, words: Sequence[Word], seed: int) -> Weights:
    generator = np.random.default_rng(seed)
    word_attributes = index_attributes(words)
    weights = initialize_weights(word_attributes.max() + 1, generator)
    state = OPTIMIZER.init(weights)
    compiled_update = jax.jit(update_weights)
    for batch in islice(generate_batches(corpora, words, seed), STEP_COUNT):
        masks = DropoutMasks(
            vectors=draw_dropout_mask(VECTOR_SIZE, VECTOR_DROPOUT_RATE, generator),
            encodings=draw_dropout_mask(2 * STATE_SIZE, ENCODING_DROPOUT_RATE, generator),
        )
        weights, state = compiled_update(weights, state, batch, masks)
    layers = {name: np.asarray(value) for name, value in weights.items()}
    vectors, scale = quantize_weights(sum_vectors(layers.pop("attributes"), word_attributes))
    return {**layers, "word_vectors": vectors, "scale": scale}


def initialize_weights(attribute_count: int, generator: np.random.Generator) -> Weights:
    def draw_matrix(input_size: int, output_size: int) -> Array:
        return generator.normal(scale=input_size**-0.5, size=(input_size, output_size))

    weights = {
        "attributes": generator.normal(scale=0.05, size=(attribute_count, VECTOR_SIZE)),
        "hidden": draw_matrix(2 * STATE_SIZE, HIDDEN_SIZE),
        "hidden_bias": np.zeros(HIDDEN_SIZE),
        "output": draw_matrix(HIDDEN_SIZE, len(Category)),
        "output_bias": np.full(len(Category), -2.0),
    }
    for direction in ("forward", "backward"):
        weights[f"{direction}_input"] = draw_matrix(VECTOR_SIZE, 3 * STATE_SIZE)
        weights[f"{direction}_state"] = draw_matrix(STATE_SIZE, 3 * STATE_SIZE)
        weights[f"{direction}_bias"] = np.zeros(3 * STATE_SIZE)
    return weights


def draw_dropout_mask(size: int, rate: float, generator: np.random.Generator) -> Array:
    return (generator.random((BATCH_SIZE, size)) >= rate) / (1 - rate)


def update_weights(
    weights: Weights, state: optax.OptState, batch: Batch, masks: DropoutMasks
) -> tuple[Weights, optax.OptState]:
    """Take one step on batch, with its vectors moved in the direction that raises the loss."""
    origin = jax.numpy.zeros((*batch.attributes.shape[:2], VECTOR_SIZE))
    direction = jax.grad(compute_loss, argnums=1)(weights, origin, batch, masks)
    norms = (direction**2).sum(axis=(0, 2), keepdims=True) ** 0.5
    perturbation = PERTURBATION_NORM * direction / (norms + 1e-12)
    gradients = jax.grad(compute_loss)(weights, perturbation, batch, masks)
    updates, state = OPTIMIZER.update(gradients, state, weights)
    return optax.apply_updates(weights, updates), state


def compute_loss(weights: Weights, perturbation: Array, batch: Batch, masks: DropoutMasks) -> Array:
    vectors = sum_vectors(weights["attributes"], batch.attributes) * masks.vectors + perturbation
    encodings = encode_passages(weights, vectors, batch.mask, jax.lax.scan)
    logits = compute_category_logits(weights, encodings * masks.encodings)
    losses = optax.sigmoid_binary_cross_entropy(logits, batch.labels)
    loss: Array = (losses * batch.label_weights).sum() / BATCH_SIZE
    return loss


def sum_vectors(attribute_vectors: Array, attributes: Array) -> Array:
    vectors: Array = (attribute_vectors[attributes] * (attributes > 0)[..., None]).sum(axis=-2)
    return vectors
