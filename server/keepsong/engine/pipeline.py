"""The song engine: every stage from a request to audio files."""

from pathlib import Path

from keepsong.engine.composition.composer import (
    compose_beat_example,
    compose_name_preview,
    compose_score,
)
from keepsong.engine.composition.model import Score
from keepsong.engine.generator import (
    ProgressCallback,
    RenderedSong,
)
from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.lyrics.stage import prepare_lyrics
from keepsong.engine.lyrics.writing.warm_up import WARM_UP_REQUEST
from keepsong.engine.lyrics.writing.writer import load_writer, write_name_line
from keepsong.engine.options import Era, Genre
from keepsong.engine.pronunciation.model import PronouncedLine
from keepsong.engine.pronunciation.pronouncer import pronounce_line, pronounce_lyrics
from keepsong.engine.rendering import (
    ComposedSong,
    ExtraOutput,
    prepare_audio_stages,
    render_clip,
    render_song_files,
)
from keepsong.engine.request import SongRequest


def compose_song(request: SongRequest, lyrics_text: str, seed: int) -> Score:
    return compose_score(pronounce_lyrics(parse_lyrics(lyrics_text), request), request, seed)


class SongEngine:
    """The implementation of SongGenerator, which documents each method."""

    def load_resources(self) -> None:
        prepare_audio_stages()
        load_writer()
        # The pronunciation and composition stages load their data on first use.
        compose_song(WARM_UP_REQUEST, self.write_lyrics(WARM_UP_REQUEST, seed=0), seed=0)

    def write_lyrics(self, request: SongRequest, seed: int) -> str:
        return format_lyrics(prepare_lyrics(request, seed))

    def render_song(
        self,
        request: SongRequest,
        lyrics_text: str,
        seed: int,
        output_directory: Path,
        report_progress: ProgressCallback,
        *,
        extra_outputs: ExtraOutput = ExtraOutput.INSTRUMENTAL,
    ) -> RenderedSong:
        score = compose_song(request, lyrics_text, seed)
        song = ComposedSong(request.title, lyrics_text, score, seed)
        timings = render_song_files(song, output_directory, extra_outputs, report_progress)
        report_progress(1.0)
        return RenderedSong(score.duration_seconds, timings)

    def render_name_preview(self, request: SongRequest, name: str, output_path: Path) -> None:
        line = write_name_line(request, name)
        words = pronounce_line(line.text, request.pronunciations, names=(name,))
        render_clip(compose_name_preview(PronouncedLine(words, line.singer), request), output_path)

    def render_beat_example(self, genre: Genre, era: Era, output_path: Path) -> None:
        render_clip(compose_beat_example(genre, era), output_path)
