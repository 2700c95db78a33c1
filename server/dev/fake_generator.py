"""A song generator for tests of states and failures: real lyrics over a tone, in milliseconds."""

import subprocess
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from keepsong.engine.generator import (
    INSTRUMENTAL_FILE_NAME,
    SONG_FILE_NAME,
    ProgressCallback,
    RenderedSong,
)
from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.model import Singer
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.lyrics.stage import prepare_lyrics
from keepsong.engine.options import Era, Genre
from keepsong.engine.request import SongRequest
from keepsong.engine.timings import LineTiming, Timings, WordTiming
from keepsong.songs.models import VersionStatus

SONG_SECONDS, CLIP_SECONDS, INTRO_SECONDS = 180, 16, 4


@cache
def encode_tone(duration_seconds: int) -> bytes:
    with TemporaryDirectory() as directory:
        path = Path(directory, "tone.m4a")
        source = f"sine=frequency=220:sample_rate=8000:duration={duration_seconds}"
        options = "-aac_coder fast -b:a 8k -movflags +faststart".split()
        subprocess.run(
            ["ffmpeg", "-nostdin", "-v", "error", "-f", "lavfi", "-i", source, *options, path],
            check=True,
        )
        return path.read_bytes()


def build_even_timings(lyrics_text: str) -> Timings:
    word_seconds = (SONG_SECONDS - 2 * INTRO_SECONDS) / len(lyrics_text.split())
    position = float(INTRO_SECONDS)
    lines = []
    for section_index, section in enumerate(parse_lyrics(lyrics_text).sections):
        for line in section.lines:
            words = []
            for text in line.text.split():
                end = position + word_seconds
                words.append(WordTiming(text=text, start_sec=position, end_sec=end))
                position = end
            lines.append(
                LineTiming(
                    section=section.kind,
                    section_index=section_index,
                    voice=Singer.FEMALE,
                    text=line.text,
                    words=tuple(words),
                )
            )
    return Timings(lines=tuple(lines))


@dataclass
class FakeGenerator:
    # Called during each stage. A test blocks or raises here.
    on_stage: Callable[[VersionStatus], None] = lambda _: None

    def load_resources(self) -> None:
        encode_tone(SONG_SECONDS)

    def write_lyrics(self, request: SongRequest, seed: int) -> str:
        self.on_stage(VersionStatus.WRITING_LYRICS)
        return format_lyrics(prepare_lyrics(request, seed))

    def render_song(
        self,
        request: SongRequest,
        lyrics_text: str,
        seed: int,
        output_directory: Path,
        report_progress: ProgressCallback,
    ) -> RenderedSong:
        (output_directory / INSTRUMENTAL_FILE_NAME).write_bytes(encode_tone(SONG_SECONDS))
        report_progress(0.58)
        self.on_stage(VersionStatus.GENERATING)
        (output_directory / SONG_FILE_NAME).write_bytes(encode_tone(SONG_SECONDS))
        return RenderedSong(SONG_SECONDS, build_even_timings(lyrics_text))

    def render_name_preview(self, request: SongRequest, name: str, output_path: Path) -> None:
        output_path.write_bytes(encode_tone(CLIP_SECONDS))

    def render_beat_example(self, genre: Genre, era: Era, output_path: Path) -> None:
        output_path.write_bytes(encode_tone(CLIP_SECONDS))
