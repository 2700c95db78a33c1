"""Plays bass patterns, whose symbols name degrees of the current chord."""

import random
from collections.abc import Sequence
from itertools import groupby

from keepsong.engine.composition.arrangement.part_rhythm import ChordHit
from keepsong.engine.composition.arrangement.sung_pitches import SungPitches
from keepsong.engine.composition.arrangement.walking_bass import choose_walking_pitches
from keepsong.engine.composition.limits import MIN_BASS_PITCH
from keepsong.engine.composition.melody.pitch_costs import MAX_STEP
from keepsong.engine.composition.notation import BeatNote, ChordChart
from keepsong.engine.composition.theory import OCTAVE, Chord, find_pitch_from, find_scale_neighbor

BASS_SYMBOLS = frozenset("135678vaw")
APPROACH_SYMBOL = "a"
WALKING_SYMBOL = "w"
ON_BEAT_VELOCITY = 98
OFF_BEAT_VELOCITY = 86
MAJOR_SIXTH = 9
MINOR_SEVENTH = 10


def play_bass(
    hits: Sequence[ChordHit],
    center_pitch: int,
    chart: ChordChart,
    sung_pitches: SungPitches,
    stream: random.Random,
) -> list[BeatNote]:
    pitches: list[int] = []
    for is_walking, run in groupby(hits, key=lambda hit: hit.symbol == WALKING_SYMBOL):
        if is_walking:
            pitches += choose_walking_pitches(list(run), center_pitch, sung_pitches, stream)
        else:
            pitches += _choose_pattern_pitches(
                list(run), center_pitch - OCTAVE // 2, chart, sung_pitches
            )
    return [
        BeatNote(
            hit.start_beat,
            hit.end_beat,
            pitch,
            ON_BEAT_VELOCITY if hit.is_on_beat else OFF_BEAT_VELOCITY,
        )
        for hit, pitch in zip(hits, pitches, strict=True)
    ]


def _choose_pattern_pitches(
    hits: Sequence[ChordHit], lowest_root: int, chart: ChordChart, sung_pitches: SungPitches
) -> list[int]:
    """A chord's bass note replaces its first hit, and any held hit that clashes with a voice."""
    pitches: list[int] = []
    previous_bass = None
    for hit in hits:
        chord = hit.span.chord
        bass_pitch = find_pitch_from(lowest_root, chord.bass)
        if hit.symbol == APPROACH_SYMBOL:
            next_pitch = find_pitch_from(lowest_root, chart.get_chord(hit.span.end_beat).bass)
            pitch = _find_approach_pitch(bass_pitch, next_pitch, chord)
        else:
            pitch = _find_degree_pitch(hit.symbol, bass_pitch, chord)
        is_held = hit.end_beat - hit.start_beat >= 1
        is_clashing = is_held and sung_pitches.has_clash(pitch, hit.start_beat)
        pitches.append(bass_pitch if is_clashing or chord.bass != previous_bass else pitch)
        previous_bass = chord.bass
    return pitches


def _find_degree_pitch(symbol: str, bass_pitch: int, chord: Chord) -> int:
    root, third, fifth = chord.triad
    sixth, seventh = (root + MAJOR_SIXTH) % OCTAVE, (root + MINOR_SEVENTH) % OCTAVE
    # Under an inverted chord, the root replaces the fifth as the alternate note.
    alternate = fifth if chord.bass == root else root
    if symbol == "8":
        return bass_pitch + OCTAVE
    if symbol == "v":
        return find_pitch_from(max(MIN_BASS_PITCH, bass_pitch - OCTAVE), alternate)
    pitch_classes = {
        "1": chord.bass,
        "3": third,
        "5": alternate,
        "6": sixth if sixth in chord.scale else seventh,
        "7": seventh if seventh in chord.scale else sixth,
    }
    return find_pitch_from(bass_pitch, pitch_classes[symbol])


def _find_approach_pitch(bass_pitch: int, next_pitch: int, chord: Chord) -> int:
    """Return the scale step before next_pitch, or the fifth below if the bass does not move."""
    if next_pitch == bass_pitch:
        return _find_degree_pitch("v", bass_pitch, chord)
    if abs(next_pitch - bass_pitch) <= MAX_STEP:
        return bass_pitch
    return find_scale_neighbor(next_pitch, -1 if next_pitch > bass_pitch else 1, chord.scale)
