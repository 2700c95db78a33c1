"""Turns the figures of data/figures.toml into candidate pitches for a phrase."""

import random
from collections.abc import Callable, Sequence
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.search import Costs
from keepsong.engine.composition.theory import MAJOR_SCALE, OCTAVE, Mode

MAJOR_PENTATONIC = (0, 2, 4, 7, 9)
RELATIVE_MAJOR_INTERVAL = 3
SEQUENCE_STEP_COUNTS = (-2, -1, 1, 2)
# Each pair of a curvature and a rounding offset is one way to spread a figure over a phrase.
STRETCH_EXPONENTS = (0.75, 1.0, 1.3)
STRETCH_OFFSETS = (0.15, 0.5, 0.85)
MAX_VARIETY_COST = 5.0  # The upper bound of a random cost for each figure.

PitchRows = NDArray[np.int64]  # One row for each candidate and one column for each note.


class Candidates(NamedTuple):
    pitches: PitchRows
    costs: Costs


def stretch_figures(
    figures: Sequence[str],
    note_count: int,
    center_pitch: int,
    stream: random.Random,
    context: SongContext,
) -> Candidates:
    """Repeat or drop notes of each figure to reach note_count, in the octave of center_pitch."""
    return _build_candidates(figures, _stretch_figure, note_count, center_pitch, stream, context)


def slice_figures(
    figures: Sequence[str],
    note_count: int,
    center_pitch: int,
    stream: random.Random,
    context: SongContext,
) -> Candidates:
    """Take every note_count consecutive notes of each figure, in the octave of center_pitch."""
    return _build_candidates(figures, _slice_figure, note_count, center_pitch, stream, context)


def list_sequences(pitches: Sequence[int], context: SongContext) -> PitchRows:
    """Return pitches moved up and down the diatonic and the pentatonic scale."""
    tonic = _find_figure_tonic(context)
    octaves, intervals = np.divmod(np.subtract(pitches, tonic), OCTAVE)
    sequences = []
    for scale in (MAJOR_SCALE, MAJOR_PENTATONIC):
        degrees = np.searchsorted(scale, intervals, side="right") - 1
        shifts, new_degrees = np.divmod(np.add.outer(SEQUENCE_STEP_COUNTS, degrees), len(scale))
        sequences.append(tonic + OCTAVE * (octaves + shifts) + np.take(scale, new_degrees))
    return np.vstack(sequences)


@cache
def parse_figure(figure: str) -> tuple[int, ...]:
    """Return each note's semitones above the major tonic."""
    return tuple(
        MAJOR_SCALE[int(degree[0]) - 1] + OCTAVE * (degree.count("'") - degree.count(","))
        for degree in figure.split()
    )


def _build_candidates(
    figures: Sequence[str],
    list_variants: Callable[[str, int], PitchRows],
    note_count: int,
    center_pitch: int,
    stream: random.Random,
    context: SongContext,
) -> Candidates:
    variants = [list_variants(figure, note_count) for figure in figures]
    pitches = np.vstack(variants) + _find_figure_tonic(context)
    octave_counts = np.rint((center_pitch - pitches.mean(axis=1, keepdims=True)) / OCTAVE)
    costs = [stream.uniform(0, MAX_VARIETY_COST) for _ in figures]
    return Candidates(
        pitches + OCTAVE * octave_counts.astype(np.int64),
        np.repeat(costs, list(map(len, variants))),
    )


@lru_cache(maxsize=4096)
def _stretch_figure(figure: str, note_count: int) -> PitchRows:
    intervals = parse_figure(figure)
    return np.take(intervals, _list_stretches(len(intervals), note_count))


@lru_cache(maxsize=256)
def _list_stretches(figure_length: int, note_count: int) -> PitchRows:
    """Return rows of note_count ascending indexes, which end on the figure's last note."""
    positions = np.linspace(1, 0, note_count)[::-1]
    indexes = [
        (figure_length - 1) * positions**exponent + offset
        for exponent in STRETCH_EXPONENTS
        for offset in STRETCH_OFFSETS
    ]
    return np.unique(np.array(indexes, dtype=np.int64), axis=0)


@lru_cache(maxsize=1024)
def _slice_figure(figure: str, note_count: int) -> PitchRows:
    return sliding_window_view(np.array(parse_figure(figure)), note_count)


def _find_figure_tonic(context: SongContext) -> int:
    """Return the pitch class of a figure's degree 1."""
    key = context.key
    is_minor = key.mode is Mode.MINOR or context.style.has_blues_scale
    return (key.tonic + RELATIVE_MAJOR_INTERVAL * is_minor) % OCTAVE
