"""Turn a score into audio files.

The voices, the tracks and the masters share a pool of threads: the audio libraries release the
GIL, and a Celery worker's child process cannot use multiprocessing.
"""

from concurrent.futures import ThreadPoolExecutor
from enum import Flag, auto
from pathlib import Path

import soundfile

from keepsong.engine.audio import SAMPLE_RATE, Audio, convert_db_to_gain
from keepsong.engine.composition.midi import build_midi_file
from keepsong.engine.composition.model import Score
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME, ProgressCallback
from keepsong.engine.mixing.band import mix_band
from keepsong.engine.mixing.dynamics import duck_band
from keepsong.engine.mixing.encoding import encode_m4a
from keepsong.engine.mixing.master import master_audio
from keepsong.engine.mixing.voices import VocalMix, mix_voices
from keepsong.engine.timings import Timings
from keepsong.engine.vocals.renderer import render_vocals

VOCALS_FILE_NAME = "vocals.wav"
BACKING_FILE_NAME = "backing.wav"
MIDI_FILE_NAME = "score.mid"
CLIP_SEED = 0
# A sung clip is for checking a pronunciation, so its band is quieter than a song's.
SUNG_CLIP_BAND_GAIN = convert_db_to_gain(-6)
# Each further thread would hold another whole track in memory.
THREAD_COUNT = 2
# The fraction of a song's rendering time that has passed when each step ends.
TRACKS_PROGRESS = 0.45
VOICES_PROGRESS = 0.6
MIX_PROGRESS = 0.68


class ExtraOutput(Flag):
    """Files that can accompany the song."""

    NONE = 0
    INSTRUMENTAL = auto()
    STEMS = auto()


def render_song_files(
    score: Score,
    seed: int,
    output_directory: Path,
    report_progress: ProgressCallback,
    extra_outputs: ExtraOutput,
) -> Timings:
    """Write the song and extra_outputs to output_directory, and return the word timings."""
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        voices_future = executor.submit(_render_voices, score, seed)
        band = mix_band(
            score, executor, lambda fraction: report_progress(TRACKS_PROGRESS * fraction)
        )
        instrumental_future = None
        if ExtraOutput.INSTRUMENTAL in extra_outputs:
            instrumental_path = output_directory / INSTRUMENTAL_FILE_NAME
            instrumental_future = executor.submit(_write_master, band, instrumental_path)
        voices, timings = voices_future.result()
        report_progress(VOICES_PROGRESS)
        mix = duck_band(band, voices.lead, voices.singing)
        if ExtraOutput.STEMS in extra_outputs:
            _write_stems(score, voices.lead, mix, output_directory)
        mix += voices.bus
        report_progress(MIX_PROGRESS)
        _write_master(mix, output_directory / SONG_FILE_NAME)
    if instrumental_future:
        instrumental_future.result()
    return timings


def render_clip(score: Score, output_path: Path) -> None:
    """Write a short score, with or without vocal lines, through the same mix as a song."""
    has_vocals = any(section.lines for section in score.sections)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        voices_future = executor.submit(_render_voices, score, CLIP_SEED) if has_vocals else None
        mix = mix_band(score, executor)
    if voices_future:
        voices, _ = voices_future.result()
        mix = duck_band(mix * SUNG_CLIP_BAND_GAIN, voices.lead, voices.singing)
        mix += voices.bus
    _write_master(mix, output_path)


def _render_voices(score: Score, seed: int) -> tuple[VocalMix, Timings]:
    stems = render_vocals(score, seed)
    return mix_voices(stems, score), stems.timings


def _write_master(mix: Audio, output_path: Path) -> None:
    encode_m4a(master_audio(mix), output_path)


def _write_stems(score: Score, lead: Audio, band: Audio, output_directory: Path) -> None:
    soundfile.write(output_directory / VOCALS_FILE_NAME, lead, SAMPLE_RATE)
    soundfile.write(output_directory / BACKING_FILE_NAME, band.T, SAMPLE_RATE)
    build_midi_file(score).save(output_directory / MIDI_FILE_NAME)
