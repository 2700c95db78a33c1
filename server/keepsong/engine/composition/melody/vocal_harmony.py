"""Writes a harmony part in the rhythm of the lead."""

from collections.abc import Sequence
from functools import lru_cache
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.composition.limits import MIN_HELD_NOTE_SECONDS
from keepsong.engine.composition.melody.pitch_costs import (
    SEMITONE_DISSONANCE,
    compute_dissonances,
    compute_interval_costs,
    compute_intervals,
)
from keepsong.engine.composition.notation import BeatNote, ChordChart, LineMelody, flatten_melodies
from keepsong.engine.composition.search import FORBIDDEN_COST, Costs, find_cheapest_path
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import OCTAVE, Chord, is_semitone_apart

# By the interval between two voices in semitones, modulo the octave. Thirds and sixths are best.
CONSONANCE_COSTS = np.array((3.0, 40.0, 9.0, 0.0, 0.0, 0.9, 5.0, 1.0, 0.1, 0.1, 9.0, 40.0))
UNISON_COST = 3.0
SPACING_COST_PER_SEMITONE = 0.06
CROSSING_COST = 6.0
HELD_DISSONANCE_COST = 12.0
STRONG_BEAT_DISSONANCE_COST = 1.5
PASSING_DISSONANCE_COST = 0.3
INDEPENDENT_MOTION_COST_PER_SEMITONE = 0.2


def harmonize_line(
    parts: Sequence[LineMelody],
    pitch_range: range,
    chart: ChordChart,
    tempo_map: TempoMap,
    *,
    is_above_lead: bool,
) -> LineMelody:
    """Return a part within pitch_range that is consonant with chart and with all of parts.

    parts[0] is the lead.
    """
    lead_notes = flatten_melodies(parts[:1])
    part_pitches = np.array([[note.pitch for note in flatten_melodies([part])] for part in parts])
    note_costs = _compute_blend_costs(part_pitches, pitch_range, is_above_lead)
    note_costs += [_compute_chord_costs(note, pitch_range, chart, tempo_map) for note in lead_notes]
    intervals = compute_intervals(pitch_range)
    motion_costs = [
        compute_interval_costs(pitch_range)
        + INDEPENDENT_MOTION_COST_PER_SEMITONE * np.abs(intervals - (second.pitch - first.pitch))
        for first, second in pairwise(lead_notes)
    ]
    states = iter(find_cheapest_path(list(note_costs), motion_costs).states)
    return tuple(
        tuple(note._replace(pitch=pitch_range[next(states)]) for note in syllable_notes)
        for syllable_notes in parts[0]
    )


def _compute_blend_costs(
    part_pitches: NDArray[np.integer], pitch_range: range, is_above_lead: bool
) -> Costs:
    """Return the cost of each pitch at each note, against part_pitches[part, note]."""
    distances = np.array(pitch_range) - part_pitches[:, :, None]
    interval_costs = CONSONANCE_COSTS[np.abs(distances) % OCTAVE] + UNISON_COST * (distances == 0)
    costs: Costs = interval_costs.sum(axis=0) + SPACING_COST_PER_SEMITONE * np.abs(distances[0])
    costs += CROSSING_COST * (distances[0] < 0 if is_above_lead else distances[0] > 0)
    return costs


def _compute_chord_costs(
    note: BeatNote, pitch_range: range, chart: ChordChart, tempo_map: TempoMap
) -> Costs:
    weight = STRONG_BEAT_DISSONANCE_COST if note.start_beat % 1 == 0 else PASSING_DISSONANCE_COST
    if tempo_map.convert_note(note).duration_seconds >= MIN_HELD_NOTE_SECONDS:
        weight = HELD_DISSONANCE_COST
    spans = chart.list_spans(note.start_beat, note.end_beat)
    dissonances: Costs = np.maximum.reduce(
        [_compute_harmony_dissonances(pitch_range, span.chord) for span in spans]
    )
    return weight * dissonances


@lru_cache(maxsize=1024)
def _compute_harmony_dissonances(pitch_range: range, chord: Chord) -> Costs:
    """Chord extensions give way to the lead, but a harmony part has to avoid them."""
    is_clashing = [
        any(is_semitone_apart(pitch, tone) for tone in chord.extensions) for pitch in pitch_range
    ]
    is_chromatic = [pitch % OCTAVE not in chord.scale for pitch in pitch_range]
    dissonances = np.where(
        is_clashing, SEMITONE_DISSONANCE, compute_dissonances(pitch_range, chord)
    )
    return np.where(is_chromatic, FORBIDDEN_COST, dissonances)
