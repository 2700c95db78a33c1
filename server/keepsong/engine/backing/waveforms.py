"""Synthesis and calibration of single notes."""

import math

import numpy as np

from keepsong.engine.audio import Audio, convert_db_to_gain, count_frames, is_silent
from keepsong.engine.backing.articulations import Articulation
from keepsong.engine.backing.synthesizer import Synthesizer

MAX_RELEASE_SECONDS = 4.0
RELEASE_CHUNK_FRAME_COUNT = 4096
# A waveform ends when it has decayed this far below its peak.
DECAY_FLOOR_GAIN = convert_db_to_gain(-54)
END_FADE_FRAME_COUNT = count_frames(0.01)
REFERENCE_VELOCITY = 100
REFERENCE_FRAME_COUNT = 16_384
REFERENCE_RMS = 0.05
MONO_CORRELATION = 0.99


def synthesize_note(synthesizer: Synthesizer, articulation: Articulation) -> Audio:
    """Return one note from its attack to the end of its decay."""
    synthesizer.start_note(articulation.pitch, articulation.velocity)
    chunks = [synthesizer.render_frames(count_frames(articulation.hold_seconds))]
    synthesizer.release_note(articulation.pitch)
    floor = chunks[0].max() * DECAY_FLOOR_GAIN
    for _ in range(count_frames(MAX_RELEASE_SECONDS) // RELEASE_CHUNK_FRAME_COUNT):
        chunks.append(synthesizer.render_frames(RELEASE_CHUNK_FRAME_COUNT))
        if chunks[-1].max() <= floor:
            break
    synthesizer.stop_all_sound()
    waveform = np.concatenate(chunks, axis=1)
    is_audible = (waveform > floor).any(axis=0)
    waveform = waveform[:, : len(is_audible) - is_audible[::-1].argmax()]
    # A step, even from the level of the floor, is a click above a dark instrument's spectrum.
    ending = waveform[:, -END_FADE_FRAME_COUNT:]
    ending *= np.linspace(1, 0, ending.shape[1], dtype=np.float32)
    return waveform


def synthesize_reference(synthesizer: Synthesizer, pitch: int) -> Audio:
    """Return the attack of pitch at a fixed velocity, for calibration."""
    synthesizer.start_note(pitch, REFERENCE_VELOCITY)
    reference = synthesizer.render_frames(REFERENCE_FRAME_COUNT)
    synthesizer.stop_all_sound()
    return reference


def compute_calibration_gains(reference: Audio) -> Audio:
    """Return channel gains, of shape (2, 1), that bring reference to REFERENCE_RMS and in phase.

    A SoundFont's neighbouring samples differ by up to 6 dB, and its drum kits by more. Some
    stereo samples have channels of opposite phase, which cancel on a phone's single speaker.
    """
    if is_silent(reference):
        return np.zeros((2, 1), np.float32)
    polarity = math.copysign(1, np.sum(reference[0] * reference[1]))
    return np.array([[1], [polarity]], np.float32) * (REFERENCE_RMS / float(reference.std()))


def is_mono_sample(reference: Audio) -> bool:
    left, right = reference
    return bool(np.mean(left * right) >= MONO_CORRELATION * left.std() * right.std())
