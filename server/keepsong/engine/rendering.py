"""Turn a score into audio files."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import soundfile

from keepsong.engine.audio import (
    SAMPLE_RATE,
    Audio,
    convert_db_to_gain,
    count_frames,
    create_stereo_silence,
)
from keepsong.engine.backing.renderer import render_track
from keepsong.engine.composition.midi import build_midi_file
from keepsong.engine.composition.model import Score
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME, ProgressCallback
from keepsong.engine.mixing.encoding import encode_m4a
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.master import master_audio
from keepsong.engine.timings import Timings
from keepsong.engine.vocals.renderer import render_vocals


def render_song_files(
    score: Score,
    seed: int,
    output_directory: Path,
    report_progress: ProgressCallback,
    include_stems: bool,
) -> Timings:
    with ThreadPoolExecutor() as executor:
        stems = executor.submit(render_vocals, score, seed)
        band = _mix_band(score)
        report_progress(0.4)
        encode_m4a(master_audio(band), output_directory / INSTRUMENTAL_FILE_NAME)
    report_progress(0.8)
    lead = stems.result().lead
    encode_m4a(master_audio(band + _set_loudness(lead, -23)), output_directory / SONG_FILE_NAME)
    if include_stems:
        soundfile.write(output_directory / "vocals.wav", lead, SAMPLE_RATE)
        soundfile.write(output_directory / "backing.wav", band.T, SAMPLE_RATE)
        build_midi_file(score).save(output_directory / "score.mid")
    return stems.result().timings


def render_clip(score: Score, output_path: Path) -> None:
    mix = _mix_band(score) + _set_loudness(render_vocals(score, 0).lead, -23)
    encode_m4a(master_audio(mix), output_path)


def _mix_band(score: Score) -> Audio:
    band = create_stereo_silence(count_frames(score.duration_seconds))
    for track in score.tracks:
        band += _set_loudness(render_track(track, band.shape[1]), -28 + track.gain_db)
    return band


def _set_loudness(audio: Audio, target_lufs: float) -> Audio:
    return audio * convert_db_to_gain(target_lufs - measure_loudness(audio))
