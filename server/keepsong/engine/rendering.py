"""Turn a score into audio files.

The voices, the tracks and the encoder share a pool of threads: the audio libraries release the
GIL, and a Celery worker's child process cannot use multiprocessing.
"""

from collections.abc import Iterator
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from dataclasses import dataclass
from enum import Flag, auto
from pathlib import Path

import soundfile
from threadpoolctl import threadpool_limits

from keepsong.engine.audio import SAMPLE_RATE, Audio, convert_db_to_gain
from keepsong.engine.backing.renderer import check_soundfont
from keepsong.engine.composition.midi import build_midi_file
from keepsong.engine.composition.model import Score
from keepsong.engine.generator import INSTRUMENTAL_FILE_NAME, SONG_FILE_NAME, ProgressCallback
from keepsong.engine.mixing.band import mix_band
from keepsong.engine.mixing.dynamic_equalizer import duck_band
from keepsong.engine.mixing.encoding import Segment, start_encoding, write_m4a
from keepsong.engine.mixing.master import master_audio
from keepsong.engine.mixing.tags import write_tags
from keepsong.engine.mixing.voices import VocalMix, add_vocal_effects, mix_voices
from keepsong.engine.timings import Timings
from keepsong.engine.vocals.renderer import load_voices, render_vocals

VOCALS_FILE_NAME = "vocals.wav"
BACKING_FILE_NAME = "backing.wav"
MIDI_FILE_NAME = "score.mid"
CLIP_SEED = 0
# A sung clip is for checking a pronunciation, so its band is quieter than a song's.
SUNG_CLIP_BAND_GAIN = convert_db_to_gain(-6)
# Each further thread would hold another whole track in memory.
THREAD_COUNT = 2
# The fraction of a song's rendering time that has passed when each step ends.
TRACKS_PROGRESS = 0.5
VOICES_PROGRESS = 0.6
MIX_PROGRESS = 0.72


class ExtraOutput(Flag):
    """Files that can accompany the song."""

    NONE = 0
    INSTRUMENTAL = auto()
    STEMS = auto()


@dataclass(frozen=True)
class ComposedSong:
    title: str
    lyrics_text: str
    score: Score
    seed: int


def prepare_audio_stages() -> None:
    """Raise MissingDependencyError naming a missing library, voice or SoundFont."""
    check_soundfont()
    load_voices()
    # The matrices are small, so further BLAS threads would only spin on another thread's core.
    threadpool_limits(1, user_api="blas")


def render_song_files(
    song: ComposedSong,
    output_directory: Path,
    extra_outputs: ExtraOutput,
    report_progress: ProgressCallback = lambda _fraction: None,
) -> Timings:
    """Write song and extra_outputs to output_directory, and return the word timings."""
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        voices_future = executor.submit(_render_voices, song.score, song.seed, executor)
        band = mix_band(
            song.score, executor, lambda fraction: report_progress(TRACKS_PROGRESS * fraction)
        )
        instrumental_future = None
        if ExtraOutput.INSTRUMENTAL in extra_outputs:
            instrumental_future = executor.submit(_encode_master, band.copy(), executor)
        voices = voices_future.result().result()
        report_progress(VOICES_PROGRESS)
        duck_band(band, voices.lead, voices.line_spans)
        if ExtraOutput.STEMS in extra_outputs:
            _write_stems(song.score, voices.lead, band, output_directory)
        band += voices.bus
        segments = _encode_master(band, executor)
        report_progress(MIX_PROGRESS)
        if instrumental_future:
            instrumental_path = output_directory / INSTRUMENTAL_FILE_NAME
            write_m4a(instrumental_future.result(), instrumental_path)
            write_tags(instrumental_path, f"{song.title} (Instrumental)", lyrics=None)
        write_m4a(segments, output_directory / SONG_FILE_NAME)
        write_tags(output_directory / SONG_FILE_NAME, song.title, song.lyrics_text)
    return voices.timings


def render_clip(score: Score, output_path: Path) -> None:
    """Write a short score, with or without vocal lines, through the same mix as a song."""
    has_vocals = any(section.lines for section in score.sections)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        voices_future = None
        if has_vocals:
            voices_future = executor.submit(_render_voices, score, CLIP_SEED, executor)
        mix = mix_band(score, executor)
        if voices_future:
            voices = voices_future.result().result()
            mix *= SUNG_CLIP_BAND_GAIN
            duck_band(mix, voices.lead, voices.line_spans)
            mix += voices.bus
        write_m4a(_encode_master(mix, executor), output_path)


def _render_voices(score: Score, seed: int, executor: Executor) -> Future[VocalMix]:
    voices = mix_voices(render_vocals(score, seed, executor), score)
    # Queued behind the remaining tracks, these effects run at the same time as the band's.
    return executor.submit(add_vocal_effects, voices, score)


def _encode_master(mix: Audio, executor: Executor) -> Iterator[Segment]:
    """Master mix in place and start its encoding."""
    master_audio(mix)
    return start_encoding(mix, executor)


def _write_stems(score: Score, lead: Audio, band: Audio, output_directory: Path) -> None:
    soundfile.write(output_directory / VOCALS_FILE_NAME, lead, SAMPLE_RATE)
    soundfile.write(output_directory / BACKING_FILE_NAME, band.T, SAMPLE_RATE)
    build_midi_file(score).save(output_directory / MIDI_FILE_NAME)
