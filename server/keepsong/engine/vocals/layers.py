"""Assign the parts of a phrase to stems and stereo positions."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from itertools import cycle

from keepsong.engine.composition.model import VocalPart
from keepsong.engine.lyrics.model import Singer

PARTNER_DELAY_SECONDS = 0.006
# Pan, from -1 (left) to 1 (right), and delay in seconds of successive harmony voices.
HARMONY_POSITIONS = ((-0.7, 0.011), (0.7, 0.019), (-0.25, 0.024), (0.25, 0.015))
DOUBLED_GAIN = math.sqrt(0.5)  # Two takes have the power of one.


class Stem(Enum):
    LEAD = auto()
    PARTNER = auto()
    HARMONIES = auto()


@dataclass(frozen=True)
class Layer:
    part: VocalPart
    stem: Stem
    delay_seconds: float = 0.0
    channel_gains: tuple[float, ...] = (1.0,)


def assign_layers(parts: Sequence[VocalPart], singer: Singer) -> list[Layer]:
    """Return the layers of parts, with the lead first. A single harmony is sung on both sides."""
    lead, *harmonies = parts
    layers = [Layer(lead, Stem.LEAD)]
    if singer is Singer.BOTH and harmonies:
        layers.append(Layer(harmonies.pop(0), Stem.PARTNER, PARTNER_DELAY_SECONDS))
    harmonies, gain = (2 * harmonies, DOUBLED_GAIN) if len(harmonies) == 1 else (harmonies, 1.0)
    for part, (pan, delay_seconds) in zip(harmonies, cycle(HARMONY_POSITIONS)):
        angle = (pan + 1) * math.pi / 4
        channel_gains = (gain * math.cos(angle), gain * math.sin(angle))
        layers.append(Layer(part, Stem.HARMONIES, delay_seconds, channel_gains))
    return layers
