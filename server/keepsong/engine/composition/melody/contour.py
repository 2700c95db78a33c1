"""Turns a contour into target pitches, with its accented points on a line's stresses."""

import random
from bisect import bisect_right
from collections.abc import Sequence

import numpy as np

from keepsong.engine.composition.style.schema import Contour, MelodyScale
from keepsong.engine.composition.theory import OCTAVE, Key, Mode, transpose_pitch_classes

MAJOR_PENTATONIC = (0, 2, 4, 7, 9)
MINOR_PENTATONIC = (0, 3, 5, 7, 10)

Scale = tuple[int, ...]  # Pitch classes in ascending order.


def list_contour_scales(key: Key, melody_scale: MelodyScale) -> list[Scale]:
    """Return the scales along which a genre's contours move."""
    is_minor = key.mode is Mode.MINOR or melody_scale is MelodyScale.BLUES
    pentatonic = transpose_pitch_classes(
        MINOR_PENTATONIC if is_minor else MAJOR_PENTATONIC, key.tonic
    )
    scales = {
        MelodyScale.DIATONIC: [key.scale],
        MelodyScale.PENTATONIC: [key.scale, pentatonic],
        MelodyScale.BLUES: [pentatonic],
    }
    return [tuple(sorted(scale)) for scale in scales[melody_scale]]


def move_along_scale(pitch: int, step_count: int, scale: Scale) -> int:
    """Return the pitch step_count degrees of scale from the degree at or below pitch."""
    octave, pitch_class = divmod(pitch, OCTAVE)
    octave_shift, degree_index = divmod(
        bisect_right(scale, pitch_class) - 1 + step_count, len(scale)
    )
    return (octave + octave_shift) * OCTAVE + scale[degree_index]


def stretch_contour(contour: Contour, stresses: Sequence[bool], stream: random.Random) -> Contour:
    """Return one point of contour for each syllable. Its odd indexes are the accented points."""
    last_syllable, last_point = len(stresses) - 1, len(contour) - 1
    stress_indexes = [index for index, is_stressed in enumerate(stresses[:-2]) if is_stressed]
    accented, unaccented = list(range(1, last_point, 2)), list(range(2, last_point, 2))
    stream.shuffle(accented)
    stream.shuffle(unaccented)
    points = sorted((accented + unaccented)[: len(stress_indexes)])
    anchors = {0: 0} | dict(zip(stress_indexes, points, strict=False)) | {last_syllable: last_point}
    positions = np.interp(range(len(stresses)), list(anchors), list(anchors.values()))
    return tuple(contour[round(position)] for position in positions.tolist())
