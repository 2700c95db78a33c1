"""Turns written notes into played ones: dynamics, articulation and human timing."""

from collections.abc import Iterable, Sequence

import numpy as np
from numpy.typing import NDArray

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.lead_sheet import LeadSheet
from keepsong.engine.composition.model import Note, TrackRole
from keepsong.engine.composition.notation import BEATS_PER_BAR, SIXTEENTH, BeatNote

CRESCENDO_BEATS = 2 * BEATS_PER_BAR
CRESCENDO_SHARE = 0.7  # How much of the step up to a chorus the crescendo covers.
VELOCITY_DEVIATION = 3.5
MAX_VELOCITY = 127
MAX_TIMING_DEVIATIONS = 2
MAX_GATED_BEATS = 1.0
LEGATO_GATE_RATIO = 0.97
MIN_NOTE_SECONDS = 0.03
GATED_ROLES = (TrackRole.BASS, TrackRole.CHORDS)

Values = NDArray[np.float64]  # One entry for each note of a track.


class Performer:
    def __init__(self, sheet: LeadSheet, release_seconds: float, context: SongContext) -> None:
        """release_seconds is the time at which the final chord stops."""
        self._context = context
        self._final_chord_beat = sheet.final_chord_beat
        self._release_seconds = release_seconds
        mood = context.style.mood
        velocity_factors = (mood.soft_velocity_factor, mood.loud_velocity_factor)
        self._velocity_factors = np.interp(_list_intensities(sheet), (0, 1), velocity_factors)

    def perform_notes(
        self, notes: Sequence[BeatNote], track_name: str, role: TrackRole
    ) -> tuple[Note, ...]:
        """Return notes in order of their start. Notes of one pitch never overlap."""
        if not notes:
            return ()
        stream = self._context.create_stream("performance", track_name)
        generator = np.random.default_rng(stream.getrandbits(64))
        start_beats, end_beats, pitches, velocities = map(np.array, zip(*notes, strict=True))
        start_seconds, durations = self._time_notes(start_beats, end_beats, role)
        start_seconds = (start_seconds + self._draw_timing_offsets(start_beats, generator)).clip(
            min=0
        )
        velocities = velocities * self._velocity_factors[start_beats.astype(int)]
        velocities += generator.normal(0, VELOCITY_DEVIATION, len(notes))
        velocities = velocities.round().clip(max=MAX_VELOCITY).astype(int)
        columns = (start_seconds, durations, pitches, velocities)
        rows = zip(*(column.tolist() for column in columns), strict=True)
        return _build_notes(rows, self._release_seconds)

    def _draw_timing_offsets(self, start_beats: Values, generator: np.random.Generator) -> Values:
        """Draw one offset in seconds for each sixteenth, so that a chord moves as a whole."""
        steps = (start_beats / SIXTEENTH).astype(int)
        draws = generator.standard_normal(steps.max() + 1).clip(
            -MAX_TIMING_DEVIATIONS, MAX_TIMING_DEVIATIONS
        )
        offsets: Values = self._context.style.genre.timing_deviation_seconds * draws[steps]
        return offsets

    def _time_notes(
        self, start_beats: Values, end_beats: Values, role: TrackRole
    ) -> tuple[Values, Values]:
        """Return the starts and the durations in seconds."""
        convert_beat = self._context.tempo_map.convert_beat
        start_seconds = convert_beat(start_beats)
        is_gated = (role in GATED_ROLES) & ((end_beats - start_beats).round(3) <= MAX_GATED_BEATS)
        gate_ratios = np.where(is_gated, self._context.style.mood.gate_ratio, LEGATO_GATE_RATIO)
        durations = gate_ratios * (convert_beat(end_beats) - start_seconds)
        is_final = (role is not TrackRole.DRUMS) & (start_beats >= self._final_chord_beat)
        return start_seconds, np.where(is_final, self._release_seconds - start_seconds, durations)


def _build_notes(
    rows: Iterable[tuple[float, float, int, int]], release_seconds: float
) -> tuple[Note, ...]:
    """Sort rows of Note's fields, and end each by release_seconds and by the next of its pitch."""
    next_start_seconds: dict[int, float] = {}
    notes = []
    for start_seconds, duration_seconds, pitch, velocity in sorted(rows, reverse=True):
        free_seconds = next_start_seconds.get(pitch, release_seconds) - start_seconds
        if free_seconds >= MIN_NOTE_SECONDS:
            notes.append(Note(start_seconds, min(duration_seconds, free_seconds), pitch, velocity))
            next_start_seconds[pitch] = start_seconds
    return tuple(reversed(notes))


def _list_intensities(sheet: LeadSheet) -> list[float]:
    """Return the intensity of each beat up to the final chord, rising into every chorus."""
    intensities: list[float] = []
    for index, section in enumerate(sheet.sections):
        level = peak = section.plan.intensity
        if sheet.is_before_chorus(index):
            peak += CRESCENDO_SHARE * (sheet.sections[index + 1].plan.intensity - level)
        beats_before_end = range(-section.plan.beat_count, 0)
        intensities += np.interp(beats_before_end, (-CRESCENDO_BEATS, 0), (level, peak)).tolist()
    return [*intensities, intensities[-1]]
