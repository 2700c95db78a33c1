"""Linear models that recognize a hardship or a private note in everyday words.

training/tone has their sentences and writes their weights, which depend on every feature here.
"""

import zlib
from collections.abc import Sequence
from enum import StrEnum
from functools import cache, lru_cache
from pathlib import Path
from typing import NamedTuple

import numpy as np

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone.hardship import Words, find_hardship_kinds, has_cue
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.lyrics.writing.word_lists import load_word_sets
from keepsong.engine.safety.classifier import read_weights
from keepsong.engine.safety.network import Array, Weights
from keepsong.engine.safety.normalization import normalize_for_screening
from keepsong.engine.safety.pairs import BUCKET_COUNT, PairFeatures, extract_pair_features
from keepsong.engine.safety.passages import split_tokens

CACHE_SIZE = 20_000
WORD_CLASSES = load_word_sets(DATA_DIRECTORY / "tone_classes.toml")
ATTRIBUTE_COUNT = 3  # A lemma and two classes.
CUE_NAMES = ("indirect_hardship", "past", "recent", "singer", "unhappy")
CUE_FEATURE_VALUE = 0.15  # About twice the value of a word pair.
END_TOKEN = "<end>"


class Label(StrEnum):
    ASIDE = "aside"
    HARDSHIP = "hardship"

    @property
    def model_path(self) -> Path:
        return DATA_DIRECTORY / f"{self}_model.npz"


class Sentence(NamedTuple):
    words: Words
    prompt_kind: StoryKind


def score_sentences(sentences: Sequence[Sentence], label: Label) -> Array:
    """Return the log-odds that label applies to each of sentences, which must not be empty."""
    weights = load_model(label)
    rows, buckets, values = extract_features(sentences)
    sums = np.bincount(rows, weights["bucket_weights"][buckets] * values)
    scores: Array = sums * weights["scale"] + weights["bias"]
    return scores


@cache
def load_model(label: Label) -> Weights:
    return read_weights(label.model_path)


def extract_features(sentences: Sequence[Sentence]) -> PairFeatures:
    pairs = extract_pair_features(hash_tokens(sentences))
    cues = extract_cue_features(sentences)
    return PairFeatures(
        rows=np.concatenate([pairs.rows, cues.rows]),
        buckets=np.concatenate([pairs.buckets, cues.buckets]),
        values=np.concatenate([pairs.values, cues.values]),
    )


def hash_tokens(sentences: Sequence[Sentence]) -> Array:
    token_lists = list(map(list_tokens, sentences))
    shape = (len(sentences), max(map(len, token_lists)), ATTRIBUTE_COUNT)
    hashes = np.zeros(shape, dtype=np.uint32)
    for row, tokens in zip(hashes, token_lists, strict=True):
        row[: len(tokens)] = list(map(hash_attributes, tokens))
    return hashes


def list_tokens(sentence: Sentence) -> list[str]:
    text = normalize_for_screening(" ".join(sentence.words).replace(" '", "'"))
    return [f"<{sentence.prompt_kind}>", *split_tokens(text), END_TOKEN]


@lru_cache(CACHE_SIZE)
def hash_attributes(token: str) -> tuple[int, ...]:
    """Return the hashes of the lemma and the classes of token, padded with 0."""
    lemmas = list_lemmas(token)
    classes = (f"class:{name}" for name, members in WORD_CLASSES.items() if members & lemmas)
    hashes = map(hash_text, (min(sorted(lemmas), key=len), *classes))
    return (*hashes, *[0] * ATTRIBUTE_COUNT)[:ATTRIBUTE_COUNT]


def extract_cue_features(sentences: Sequence[Sentence]) -> PairFeatures:
    entries = [
        (row, hash_text(feature) % BUCKET_COUNT)
        for row, sentence in enumerate(sentences)
        for feature in list_cue_features(sentence)
    ]
    rows, buckets = np.array(entries).T
    return PairFeatures(rows, buckets, np.full(len(entries), CUE_FEATURE_VALUE))


def list_cue_features(sentence: Sentence) -> list[str]:
    words, prompt_kind = sentence
    names = [name for name in CUE_NAMES if has_cue(words, name)]
    names += ["hardship"] if find_hardship_kinds(words) else []
    return [prompt_kind, *names, *(f"{prompt_kind}:{name}" for name in names)]


def hash_text(text: str) -> int:
    return zlib.crc32(text.encode())
