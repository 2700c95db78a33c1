"""Turns written notes into played ones: dynamics, articulation and human timing."""

from collections.abc import Sequence

import numpy as np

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


class Performer:
    def __init__(self, sheet: LeadSheet, release_seconds: float, context: SongContext) -> None:
        """release_seconds is the time at which the final chord stops."""
        self._context = context
        self._final_chord_beat = sheet.final_chord_beat
        self._release_seconds = release_seconds
        mood = context.style.mood
        velocity_factors = (mood.soft_velocity_factor, mood.loud_velocity_factor)
        self._velocity_factors: list[float] = np.interp(
            _list_intensities(sheet), (0, 1), velocity_factors
        ).tolist()

    def perform_notes(
        self, notes: Sequence[BeatNote], track_name: str, role: TrackRole
    ) -> tuple[Note, ...]:
        """Return notes in order of their start. Notes of one pitch never overlap."""
        stream = self._context.create_stream("performance", track_name)
        generator = np.random.default_rng(stream.getrandbits(64))
        timing_offsets = self._draw_timing_offsets(generator)
        velocity_offsets = generator.normal(0, VELOCITY_DEVIATION, len(notes)).tolist()
        performed_notes = []
        for note, velocity_offset in zip(notes, velocity_offsets, strict=True):
            start_seconds, duration_seconds = self._time_note(note, role)
            start_seconds += timing_offsets[int(note.start_beat / SIXTEENTH)]
            velocity = self._compute_velocity(note, velocity_offset)
            performed_notes.append(
                Note(max(0.0, start_seconds), duration_seconds, note.pitch, velocity)
            )
        return _remove_unison_overlaps(performed_notes, self._release_seconds)

    def _compute_velocity(self, note: BeatNote, offset: float) -> int:
        velocity = note.velocity * self._velocity_factors[int(note.start_beat)] + offset
        return min(round(velocity), MAX_VELOCITY)

    def _draw_timing_offsets(self, generator: np.random.Generator) -> list[float]:
        """Return one offset in seconds for each sixteenth, so that a chord moves as a whole."""
        deviation = self._context.style.genre.timing_deviation_seconds
        draws = generator.standard_normal(int(len(self._velocity_factors) / SIXTEENTH))
        offsets: list[float] = (
            deviation * draws.clip(-MAX_TIMING_DEVIATIONS, MAX_TIMING_DEVIATIONS)
        ).tolist()
        return offsets

    def _time_note(self, note: BeatNote, role: TrackRole) -> tuple[float, float]:
        """Return the start and the duration of note in seconds."""
        convert_beat = self._context.tempo_map.convert_beat
        start_seconds = convert_beat(note.start_beat)
        if note.start_beat >= self._final_chord_beat and role is not TrackRole.DRUMS:
            return start_seconds, self._release_seconds - start_seconds
        is_gated = role in GATED_ROLES and round(note.beat_count, 3) <= MAX_GATED_BEATS
        gate_ratio = self._context.style.mood.gate_ratio if is_gated else LEGATO_GATE_RATIO
        return start_seconds, gate_ratio * (convert_beat(note.end_beat) - start_seconds)


def _remove_unison_overlaps(notes: Sequence[Note], release_seconds: float) -> tuple[Note, ...]:
    """Sort notes, and end each by release_seconds and by the start of the next of its pitch."""
    next_start_seconds: dict[int, float] = {}
    truncated_notes = []
    for note in sorted(notes, key=lambda note: note.start_seconds, reverse=True):
        free_seconds = next_start_seconds.get(note.pitch, release_seconds) - note.start_seconds
        if free_seconds >= MIN_NOTE_SECONDS:
            duration_seconds = min(note.duration_seconds, free_seconds)
            truncated_notes.append(
                Note(note.start_seconds, duration_seconds, note.pitch, note.velocity)
            )
            next_start_seconds[note.pitch] = note.start_seconds
    return tuple(reversed(truncated_notes))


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
