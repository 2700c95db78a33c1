"""The decisions that hold for a whole song."""

import random
from dataclasses import dataclass

from keepsong.engine.composition.limits import VOICE_RANGES
from keepsong.engine.composition.model import Voice
from keepsong.engine.composition.style.resolver import Style
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import OCTAVE, Key
from keepsong.engine.options import Vocal
from keepsong.engine.randomness import create_random_stream

# Tunes are written in the female voice's octave.
VOICE_TRANSPOSITIONS = {Voice.FEMALE: 0, Voice.MALE: -OCTAVE}
LEAD_VOICES = {
    Vocal.FEMALE: (Voice.FEMALE,),
    Vocal.MALE: (Voice.MALE,),
    Vocal.DUET: (Voice.FEMALE, Voice.MALE),
    Vocal.INSTRUMENTAL_LIGHT: (Voice.FEMALE,),
}
# The center of each theme's register, in semitones above the lowest singable pitch.
REGISTER_OFFSETS = {Theme.VERSE: 5, Theme.PRE_CHORUS: 8, Theme.BRIDGE: 9, Theme.CHORUS: 11}
# The lowest tonic, in the same unit. A verse moves around it, and a chorus near the fifth above.
TONIC_OFFSETS = range(1, 8)
BLUES_TONIC_OFFSETS = range(4, 8)  # The blues scale has more notes below its fifth than above.
TONIC_HEADROOM = 9  # A hook needs the sixth above the tonic.


@dataclass(frozen=True)
class SongContext:
    style: Style
    key: Key
    tempo_map: TempoMap
    pitch_range: range  # What every lead voice can sing, also after the key change.
    seed: int

    def create_stream(self, *stream_key: str | int) -> random.Random:
        return create_random_stream(self.seed, "composition", self.style.genre_id, *stream_key)

    def get_center_pitch(self, theme: Theme) -> int:
        return self.pitch_range.start + REGISTER_OFFSETS[theme]


def create_context(style: Style, tempo_map: TempoMap, vocal: Vocal, seed: int) -> SongContext:
    voices = LEAD_VOICES[vocal]
    start = max(VOICE_RANGES[voice].start - VOICE_TRANSPOSITIONS[voice] for voice in voices)
    stop = min(VOICE_RANGES[voice].stop - VOICE_TRANSPOSITIONS[voice] for voice in voices)
    pitch_range = range(start, stop - style.key_change_semitones)
    options = BLUES_TONIC_OFFSETS if style.has_blues_scale else TONIC_OFFSETS
    offsets = [offset for offset in options if offset + TONIC_HEADROOM < len(pitch_range)]
    tonic_pitch = start + create_random_stream(seed, "key", style.genre_id).choice(offsets)
    key = Key(tonic_pitch % OCTAVE, style.mode)
    return SongContext(style, key, tempo_map, pitch_range, seed)
