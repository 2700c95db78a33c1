"""Turn a score into audio files.

The voices and the band render on two threads, and so do the song's and the instrumental's masters.
The audio libraries release the GIL, and a Celery worker's child cannot use multiprocessing.
"""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import soundfile

from keepsong.engine.audio import SAMPLE_RATE, Audio
from keepsong.engine.composition.midi import build_midi_file
from keepsong.engine.composition.model import Score
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME, ProgressCallback
from keepsong.engine.mixing.band import mix_band
from keepsong.engine.mixing.dynamics import duck_band
from keepsong.engine.mixing.encoding import encode_m4a
from keepsong.engine.mixing.master import master_audio
from keepsong.engine.mixing.production import load_production
from keepsong.engine.mixing.voices import VocalMix, mix_voices
from keepsong.engine.timings import Timings
from keepsong.engine.vocals.renderer import render_vocals

VOCALS_FILE_NAME = "vocals.wav"
BACKING_FILE_NAME = "backing.wav"
MIDI_FILE_NAME = "score.mid"
CLIP_SEED = 0
# The fraction of a song's rendering time that has passed when each step ends.
TRACKS_PROGRESS = 0.45
VOICES_PROGRESS = 0.65
MIX_PROGRESS = 0.75


def render_song_files(
    score: Score,
    seed: int,
    output_directory: Path,
    report_progress: ProgressCallback,
    include_stems: bool = False,
) -> Timings:
    """Write the song and its instrumental to output_directory, and return the word timings."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        voices_future = executor.submit(_render_voices, score, seed)
        band = mix_band(score, lambda fraction: report_progress(TRACKS_PROGRESS * fraction))
        voices, timings = voices_future.result()
        report_progress(VOICES_PROGRESS)
        instrumental_future = executor.submit(
            _write_master, band.copy(), score, output_directory / INSTRUMENTAL_FILE_NAME
        )
        duck_band(band, voices.lead)
        if include_stems:
            _write_stems(score, voices.lead, band, output_directory)
        band += voices.bus
        report_progress(MIX_PROGRESS)
        _write_master(band, score, output_directory / SONG_FILE_NAME)
        instrumental_future.result()
    return timings


def render_clip(score: Score, output_path: Path) -> None:
    """Write a short score, with or without vocal lines, through the same mix as a song."""
    mix = mix_band(score)
    if any(section.lines for section in score.sections):
        voices, _ = _render_voices(score, CLIP_SEED)
        duck_band(mix, voices.lead)
        mix += voices.bus
    _write_master(mix, score, output_path)


def _render_voices(score: Score, seed: int) -> tuple[VocalMix, Timings]:
    stems = render_vocals(score, seed)
    return mix_voices(stems, score), stems.timings


def _write_master(mix: Audio, score: Score, output_path: Path) -> None:
    stereo_width = load_production(score.genre, score.era).era.stereo_width
    encode_m4a(master_audio(mix, stereo_width), output_path)


def _write_stems(score: Score, lead: Audio, band: Audio, output_directory: Path) -> None:
    soundfile.write(output_directory / VOCALS_FILE_NAME, lead, SAMPLE_RATE)
    soundfile.write(output_directory / BACKING_FILE_NAME, band.T, SAMPLE_RATE)
    build_midi_file(score).save(output_directory / MIDI_FILE_NAME)
