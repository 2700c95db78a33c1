"""Vocal runs, which decorate the end of a line and keep the tune's structural notes."""

from collections.abc import Sequence
from itertools import pairwise

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.melody.pitch_costs import (
    MAX_STEP,
    PREFERRED_INTERVALS,
    TENDENCY_INTERVALS,
)
from keepsong.engine.composition.notation import EIGHTH, SIXTEENTH, BeatNote, ChordChart, LineMelody
from keepsong.engine.composition.style.schema import MelodyScale
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import (
    OCTAVE,
    Chord,
    find_scale_neighbor,
    transpose_pitch_classes,
)

MIN_RUN_NOTE_SECONDS = 0.14
MIN_LAST_RUN_NOTE_SECONDS = 0.4


def add_melisma(
    melody: LineMelody, chart: ChordChart, context: SongContext, *, is_cadence: bool
) -> LineMelody:
    """Give the line's last syllable three notes, if it has the time and the harmony for them."""
    (note,) = melody[-1]
    chords = [span.chord for span in chart.list_spans(note.start_beat, note.end_beat)]
    pitches = _find_run_pitches(melody, chords, context, is_cadence=is_cadence)
    if not pitches and context.style.genre.has_vocal_turns:
        pitches = _find_turn_pitches(note.pitch, chords[0], context.pitch_range)
    beat_ranges = _divide_note(note, context.tempo_map, is_cadence=is_cadence)
    if not pitches or not beat_ranges:
        return melody
    melisma = tuple(
        BeatNote(start_beat, end_beat, pitch, note.velocity)
        for (start_beat, end_beat), pitch in zip(beat_ranges, pitches, strict=True)
    )
    return (*melody[:-1], melisma)


def _choose_run_beats(tempo_map: TempoMap) -> float:
    is_sixteenth_clear = SIXTEENTH * tempo_map.beat_seconds >= MIN_RUN_NOTE_SECONDS
    return SIXTEENTH if is_sixteenth_clear and not tempo_map.has_triplet_feel else EIGHTH


def _divide_note(
    note: BeatNote, tempo_map: TempoMap, *, is_cadence: bool
) -> list[tuple[float, float]]:
    """Return the start and end beats of a melisma's notes, or [] if note is too short.

    Outside a cadence, the first note is twice as long as the second where there is time.
    """
    run_beats = _choose_run_beats(tempo_map)
    first_note_lengths = (run_beats,) if is_cadence else (2 * run_beats, run_beats)
    for first_note_beats in first_note_lengths:
        second_beat = note.start_beat + first_note_beats
        last_beat = second_beat + run_beats
        if (note.end_beat - last_beat) * tempo_map.beat_seconds >= MIN_LAST_RUN_NOTE_SECONDS:
            return list(pairwise((note.start_beat, second_beat, last_beat, note.end_beat)))
    return []


def _find_run_pitches(
    melody: LineMelody, chords: Sequence[Chord], context: SongContext, *, is_cadence: bool
) -> list[int]:
    """Return a run of two steps down, or [] if it starts too high or its ends are unstable.

    A cadence runs down into the last note of melody, and any other line runs down from it.
    """
    last_pitch = melody[-1][0].pitch
    direction = 1 if is_cadence else -1
    highest_pitch = max(notes[0].pitch for notes in melody[-2:]) + MAX_STEP
    for scale in _list_run_scales(chords[0], context):
        neighbor = find_scale_neighbor(last_pitch, direction, scale)
        far_pitch = find_scale_neighbor(neighbor, direction, scale)
        is_stable = all(
            _is_resting_pitch(pitch, chords, context) for pitch in (last_pitch, far_pitch)
        )
        if is_stable and far_pitch <= highest_pitch:
            return sorted((last_pitch, neighbor, far_pitch), reverse=True)
    return []


def _list_run_scales(chord: Chord, context: SongContext) -> list[frozenset[int]]:
    """Return the scales that a run can follow, with the genre's own first."""
    key, melody_scale = context.key, context.style.genre.melody_scale
    if melody_scale is MelodyScale.DIATONIC:
        return [chord.scale]
    preferred = frozenset(
        transpose_pitch_classes(PREFERRED_INTERVALS[melody_scale, key.mode], key.tonic)
    )
    return (
        [preferred] if melody_scale is MelodyScale.BLUES else [preferred & chord.scale, chord.scale]
    )


def _find_turn_pitches(pitch: int, chord: Chord, pitch_range: range) -> list[int]:
    """Return pitch around its upper neighbor, or its lower one at the top of pitch_range."""
    neighbor = find_scale_neighbor(pitch, 1, chord.scale)
    if neighbor not in pitch_range:
        neighbor = find_scale_neighbor(pitch, -1, chord.scale)
    return [pitch, neighbor, pitch]


def _is_resting_pitch(pitch: int, chords: Sequence[Chord], context: SongContext) -> bool:
    is_tendency_tone = (pitch - context.key.tonic) % OCTAVE in TENDENCY_INTERVALS[context.key.mode]
    is_consonant = all(pitch % OCTAVE in chord.triad for chord in chords)
    return is_consonant and not is_tendency_tone and pitch in context.pitch_range
