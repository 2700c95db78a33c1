"""Decorations that keep a tune's structural notes: vocal runs and instrumental embellishment."""

from collections.abc import Sequence
from itertools import pairwise

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.melody.pitch_costs import MAX_STEP, TENDENCY_INTERVALS
from keepsong.engine.composition.notation import EIGHTH, SIXTEENTH, BeatNote, ChordChart, LineMelody
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import OCTAVE, Chord, find_scale_neighbor

MIN_RUN_NOTE_SECONDS = 0.14
MIN_LAST_RUN_NOTE_SECONDS = 0.4
MAX_APPROACH_NOTE_COUNT = 3
PASSING_NOTE_VELOCITY = 80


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


def embellish_melody(
    notes: Sequence[BeatNote], chart: ChordChart, tempo_map: TempoMap
) -> list[BeatNote]:
    """Lead from each long note into the next one by a scale run, as a soloist does."""
    run_beats = _choose_run_beats(tempo_map)
    embellished = []
    for note, next_note in pairwise(notes):
        free_beats = next_note.start_beat - note.start_beat - EIGHTH
        note_count = min(MAX_APPROACH_NOTE_COUNT, int(free_beats / EIGHTH))
        run = _build_approach_run(note, next_note, note_count, run_beats, chart)
        end_beat = min(note.end_beat, run[0].start_beat) if run else note.end_beat
        embellished += [note._replace(end_beat=end_beat), *run]
    return [*embellished, *notes[-1:]]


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
    """Return a run down a third, or [] if its ends are unstable or it starts too high.

    A cadence runs down into the last note of melody, and any other line runs down from it.
    """
    last_pitch = melody[-1][0].pitch
    direction = 1 if is_cadence else -1
    neighbor = find_scale_neighbor(last_pitch, direction, chords[0].scale)
    third = find_scale_neighbor(neighbor, direction, chords[0].scale)
    pitches = sorted((last_pitch, neighbor, third), reverse=True)
    is_reachable = pitches[0] <= max(notes[0].pitch for notes in melody[-2:]) + MAX_STEP
    is_stable = all(_is_resting_pitch(pitch, chords, context) for pitch in (last_pitch, third))
    return pitches if is_reachable and is_stable else []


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


def _build_approach_run(
    note: BeatNote, next_note: BeatNote, note_count: int, run_beats: float, chart: ChordChart
) -> list[BeatNote]:
    """Return note_count scale steps that arrive at next_note from the side of note."""
    direction = -1 if note.pitch < next_note.pitch else 1
    run = [next_note]
    for _ in range(note_count):
        start_beat = run[0].start_beat - run_beats
        pitch = find_scale_neighbor(run[0].pitch, direction, chart.get_chord(start_beat).scale)
        run.insert(0, BeatNote(start_beat, run[0].start_beat, pitch, PASSING_NOTE_VELOCITY))
    return run[:-1]
