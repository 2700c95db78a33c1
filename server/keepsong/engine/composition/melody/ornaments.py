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
PASSING_NOTE_VELOCITY = 80


def add_melisma(
    melody: LineMelody, chart: ChordChart, context: SongContext, *, is_cadence: bool
) -> LineMelody:
    """Give the line's last syllable a run down a third, if it has the time and the harmony for one.

    A cadence runs down into its final note. Any other line holds its note and then falls away.
    """
    (note,) = melody[-1]
    run_beats = _choose_run_beats(context.tempo_map)
    passing_beat = note.start_beat + run_beats * (1 if is_cadence else 2)
    boundaries = (note.start_beat, passing_beat, passing_beat + run_beats, note.end_beat)
    chords = [span.chord for span in chart.list_spans(note.start_beat, note.end_beat)]
    pitches = _list_run_pitches(note.pitch, 1 if is_cadence else -1, chords[0])
    run = tuple(
        BeatNote(*beats, pitch, note.velocity)
        for beats, pitch in zip(pairwise(boundaries), pitches, strict=True)
    )
    has_time = run[-1].beat_count * context.tempo_map.beat_seconds >= MIN_LAST_RUN_NOTE_SECONDS
    is_reachable = pitches[0] <= max(notes[0].pitch for notes in melody[-2:]) + MAX_STEP
    is_stable = all(
        _is_resting_pitch(pitch, chords, context) for pitch in (pitches[0], pitches[-1])
    )
    return (*melody[:-1], run) if has_time and is_reachable and is_stable else melody


def embellish_melody(
    notes: Sequence[BeatNote], chart: ChordChart, tempo_map: TempoMap
) -> list[BeatNote]:
    """Lead from each long note into the next one by a scale run, as a soloist does."""
    run_beats = _choose_run_beats(tempo_map)
    embellished = []
    for note, next_note in pairwise(notes):
        free_beats = next_note.start_beat - note.start_beat - EIGHTH
        run = _build_approach_run(
            note, next_note, min(3, int(free_beats / EIGHTH)), run_beats, chart
        )
        end_beat = min(note.end_beat, run[0].start_beat) if run else note.end_beat
        embellished += [note._replace(end_beat=end_beat), *run]
    return [*embellished, *notes[-1:]]


def _choose_run_beats(tempo_map: TempoMap) -> float:
    is_sixteenth_clear = SIXTEENTH * tempo_map.beat_seconds >= MIN_RUN_NOTE_SECONDS
    return SIXTEENTH if is_sixteenth_clear and not tempo_map.has_triplet_feel else EIGHTH


def _list_run_pitches(pitch: int, direction: int, chord: Chord) -> list[int]:
    """Return pitch and the next two scale degrees in direction, from high to low."""
    neighbor = find_scale_neighbor(pitch, direction, chord.scale)
    return sorted(
        (pitch, neighbor, find_scale_neighbor(neighbor, direction, chord.scale)), reverse=True
    )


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
