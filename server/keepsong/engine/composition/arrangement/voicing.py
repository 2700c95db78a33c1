"""Chooses the inversion of each chord that moves least from the previous one."""

from functools import lru_cache
from itertools import pairwise
from statistics import fmean

from keepsong.engine.composition.style.schema import Voicing
from keepsong.engine.composition.theory import OCTAVE, Chord, find_pitch_from

MAX_VOICE_COUNT = 4
MIN_BASS_DISTANCE = 4  # Semitones between a rooted voicing's bass note and the voices above it.
REGISTER_COST = 0.35  # For each squared semitone between the mean pitch and the part's center.
OUTER_SEMITONE_COST = 12.0
INNER_SEMITONE_COST = 2.0

Pitches = tuple[int, ...]  # In ascending order.


@lru_cache(maxsize=4096)
def choose_voicing(chord: Chord, voicing: Voicing, center_pitch: int, previous: Pitches) -> Pitches:
    """Return chord's pitches near center_pitch. previous is empty for a part's first chord."""

    def compute_cost(pitches: Pitches) -> float:
        register_cost = REGISTER_COST * (fmean(pitches) - center_pitch) ** 2
        return register_cost + _measure_motion(previous, pitches) + _compute_cluster_cost(pitches)

    return min(_list_candidates(chord, voicing, center_pitch), key=compute_cost)


def _list_candidates(chord: Chord, voicing: Voicing, center_pitch: int) -> list[Pitches]:
    if voicing is Voicing.POWER:
        root = find_pitch_from(center_pitch - OCTAVE, chord.root)
        return [(root, find_pitch_from(root, chord.triad[2]), root + OCTAVE)]
    tones = _select_tones(chord, voicing)
    close_voicings = [
        tuple(sorted(find_pitch_from(lowest_pitch, tone) for tone in tones))
        for lowest_pitch in range(center_pitch - OCTAVE, center_pitch + OCTAVE // 2)
        if lowest_pitch % OCTAVE in tones
    ]
    if voicing is Voicing.OPEN:
        return [(pitches[-2] - OCTAVE, *pitches[:-2], pitches[-1]) for pitches in close_voicings]
    if voicing is Voicing.ROOTED:
        return [
            (find_pitch_from(pitches[0] - MIN_BASS_DISTANCE - OCTAVE + 1, chord.bass), *pitches)
            for pitches in close_voicings
        ]
    return close_voicings


def _select_tones(chord: Chord, voicing: Voicing) -> tuple[int, ...]:
    """Leave the root of an extended chord to the bass where the voicing has no room for it."""
    is_rootless = voicing is Voicing.ROOTLESS and chord.extensions
    return chord.tones[1:] if is_rootless or len(chord.tones) > MAX_VOICE_COUNT else chord.tones


def _measure_motion(previous: Pitches, pitches: Pitches) -> int:
    """Return the semitones that the voices move, counting the top voice twice."""
    if not previous:
        return 0
    motion = sum(min(abs(pitch - old_pitch) for old_pitch in previous) for pitch in pitches)
    return motion + abs(pitches[-1] - previous[-1])


def _compute_cluster_cost(pitches: Pitches) -> float:
    is_semitone = [second - first == 1 for first, second in pairwise(pitches)]
    return INNER_SEMITONE_COST * sum(is_semitone) + OUTER_SEMITONE_COST * is_semitone[-1]
