"""The interface through which workers use the engine."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from keepsong.engine.options import Era, Genre
from keepsong.engine.request import SongRequest
from keepsong.engine.timings import Timings

SONG_FILE_NAME = "song.m4a"
INSTRUMENTAL_FILE_NAME = "instrumental.m4a"

# Receives the completed fraction, from 0 to 1, on the thread that called render_song.
ProgressCallback = Callable[[float], None]


@dataclass(frozen=True)
class RenderedSong:
    duration_seconds: float
    timings: Timings


class SongGenerator(Protocol):
    def load_resources(self) -> None:
        """Load dictionaries and voices before a fork. Raise MissingDependencyError on failure."""

    def write_lyrics(self, request: SongRequest, seed: int) -> str:
        """Return lines under section headers, in any lyrics mode. Raise RequestRefusedError."""

    def render_song(
        self,
        request: SongRequest,
        lyrics_text: str,
        seed: int,
        output_directory: Path,
        report_progress: ProgressCallback,
    ) -> RenderedSong:
        """Write SONG_FILE_NAME and INSTRUMENTAL_FILE_NAME to the existing output_directory."""

    def render_name_preview(self, request: SongRequest, name: str, output_path: Path) -> None:
        """Write an m4a of one line with name, in the request's voice, hints and backing."""

    def render_beat_example(self, genre: Genre, era: Era, output_path: Path) -> None:
        """Write an instrumental m4a of 15 to 20 seconds."""
