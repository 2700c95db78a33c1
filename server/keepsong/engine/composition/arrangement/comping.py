"""Plays chord patterns: block chords, strums and arpeggios."""

from collections.abc import Sequence
from functools import lru_cache

from keepsong.engine.composition.arrangement.part_rhythm import ChordHit
from keepsong.engine.composition.arrangement.voicing import Pitches, choose_voicing
from keepsong.engine.composition.notation import BeatNote
from keepsong.engine.composition.style.schema import Part
from keepsong.engine.composition.theory import OCTAVE, find_scale_neighbor

CHORD_SYMBOLS = frozenset("XxDdUuTtSs123456")
ACCENT_VELOCITY = 94
PLAIN_VELOCITY = 76
ON_BEAT_ARPEGGIO_VELOCITY = 86
STRUM_DELAY_SECONDS = 0.009  # Between adjacent strings.
UPSTROKE_STRING_COUNT = 3
RING_BEATS = 2


def play_chords(part: Part, hits: Sequence[ChordHit], beat_seconds: float) -> list[BeatNote]:
    notes = []
    pitches: Pitches = ()
    span = None
    for hit in hits:
        if hit.span is not span:
            span = hit.span
            pitches = choose_voicing(span.chord, part.voicing, part.center_pitch, pitches)
        if hit.symbol.isdigit():
            notes.append(_pick_note(hit, pitches, part.is_ringing))
        else:
            notes += _strike_chord(hit, pitches, STRUM_DELAY_SECONDS / beat_seconds)
    return notes


def _pick_note(hit: ChordHit, pitches: Pitches, is_ringing: bool) -> BeatNote:
    """Play the voice that hit's digit names."""
    end_beat = hit.end_beat
    if is_ringing:
        end_beat = max(end_beat, min(hit.start_beat + RING_BEATS, hit.span.end_beat))
    velocity = ON_BEAT_ARPEGGIO_VELOCITY if hit.is_on_beat else PLAIN_VELOCITY
    return BeatNote(
        hit.start_beat, end_beat, _build_arpeggio(pitches)[int(hit.symbol) - 1], velocity
    )


@lru_cache(maxsize=256)
def _build_arpeggio(pitches: Pitches) -> Pitches:
    """Continue pitches upwards for two octaves."""
    higher_pitches = {pitch + shift for pitch in pitches for shift in (OCTAVE, 2 * OCTAVE)}
    return (*pitches, *sorted(pitch for pitch in higher_pitches if pitch > pitches[-1]))


def _strike_chord(hit: ChordHit, pitches: Pitches, strum_delay_beats: float) -> list[BeatNote]:
    velocity = ACCENT_VELOCITY if hit.symbol.isupper() else PLAIN_VELOCITY
    delay_beats = strum_delay_beats if hit.symbol in "DdUu" else 0.0
    return [
        BeatNote(
            hit.start_beat + index * delay_beats,
            hit.end_beat + index * delay_beats,
            pitch,
            velocity,
        )
        for index, pitch in enumerate(_select_pitches(hit, pitches))
    ]


def _select_pitches(hit: ChordHit, pitches: Pitches) -> Pitches:
    """Return the voices that hit's symbol plays, in the order in which they sound."""
    match hit.symbol.upper():
        case "U":
            return pitches[::-1][:UPSTROKE_STRING_COUNT]
        case "T":
            return pitches[1:]
        case "S":
            return (pitches[0], find_scale_neighbor(pitches[1] + 1, 1, hit.span.chord.scale))
        case _:
            return pitches
