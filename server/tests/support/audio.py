"""Test signals, score builders and simple meters for the backing and mixing tests."""

import numpy as np

from keepsong.engine.audio import SAMPLE_RATE, count_frames
from keepsong.engine.composition.model import Note, Track, TrackRole


def generate_sine(frequency_hz, seconds=2.0, amplitude=0.1):
    times = np.arange(count_frames(seconds)) / SAMPLE_RATE
    return (amplitude * np.sin(2 * np.pi * frequency_hz * times)).astype(np.float32)


def generate_stereo_noise(seconds, rms=0.05):
    return np.random.default_rng(1).standard_normal((2, count_frames(seconds)), np.float32) * rms


def slice_seconds(audio, start_seconds, end_seconds):
    return audio[..., count_frames(start_seconds) : count_frames(end_seconds)]


def measure_level_db(audio, low_hz=0, high_hz=SAMPLE_RATE):
    """Return the mean power of audio between low_hz and high_hz, summed over channels."""
    frame_count = audio.shape[-1]
    frequencies = np.fft.rfftfreq(frame_count, 1 / SAMPLE_RATE)
    spectrum = np.fft.rfft(audio)[..., (frequencies >= low_hz) & (frequencies <= high_hz)]
    return float(10 * np.log10(2 * np.sum(np.abs(spectrum / frame_count) ** 2) + 1e-20))


def measure_side_ratio_db(audio):
    return measure_level_db(audio[0] - audio[1]) - measure_level_db(audio[0] + audio[1])


def build_track(notes, role=TrackRole.CHORDS, program=0, pan=0.0, gain_db=0.0):
    return Track("track", role, program, pan, tuple(notes), gain_db)


def repeat_note(pitch, note_count, velocity=90):
    """Return notes that start every half second."""
    return [Note(index * 0.5, 0.45, pitch, velocity) for index in range(note_count)]
