"""The engine's command line. It needs no database.

Imports and data files take a large part of a run. One process therefore writes the lyrics while
another loads the later stages, and each imports only the stages that it runs.
"""

import argparse
import json
import sys
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

from pydantic import ValidationError

from keepsong.engine.errors import MissingDependencyError, RequestRefusedError
from keepsong.engine.generator import SONG_FILE_NAME
from keepsong.engine.pronunciation.model import PronouncedSection
from keepsong.engine.request import SongRequest
from keepsong.schema import format_field_path

EXIT_SUCCESS = 0
EXIT_FAILURE = 1
EXIT_REFUSED = 2
LYRICS_FILE_NAME = "lyrics.txt"
TIMINGS_FILE_NAME = "timings.json"


def run_command_line(argv: Sequence[str]) -> int:
    """Generate the song that argv describes, and return the exit status."""
    arguments = _build_parser().parse_args(argv)
    try:
        print(_generate_files(arguments))
    except (json.JSONDecodeError, UnicodeDecodeError) as error:
        _print_error("invalid_request", "request", f"The file is not valid JSON: {error}")
        return EXIT_REFUSED
    except ValidationError as error:
        for detail in error.errors():
            field = format_field_path(detail["loc"])
            _print_error("invalid_request", field or "request", detail["msg"])
        return EXIT_REFUSED
    except RequestRefusedError as error:
        _print_error(error.code, error.field, error.message)
        return EXIT_REFUSED
    except (MissingDependencyError, OSError) as error:
        _print_error("error", str(error))
        return EXIT_FAILURE
    return EXIT_SUCCESS


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="npm run generate:song --", description="Generate a song from a request file."
    )
    parser.add_argument(
        "request_path", metavar="REQUEST.json", type=Path, help="a POST /songs body"
    )
    parser.add_argument(
        "--output-directory", metavar="DIR", type=Path, required=True, help="created if missing"
    )
    parser.add_argument(
        "--seed", metavar="N", type=int, default=0, help="selects the version (default: 0)"
    )
    parser.add_argument(
        "--stems", action="store_true", help="also write vocals.wav, backing.wav and score.mid"
    )
    parser.add_argument("--lyrics-only", action="store_true", help="write only lyrics.txt")
    return parser


def _generate_files(arguments: argparse.Namespace) -> Path:
    """Write the output files, and return the path of the main one."""
    request = SongRequest.model_validate(json.loads(arguments.request_path.read_bytes()))
    output_directory: Path = arguments.output_directory
    if arguments.lyrics_only:
        _write_lyrics_file(request, arguments.seed, output_directory)
        return output_directory / LYRICS_FILE_NAME
    _write_song_files(request, arguments.seed, output_directory, arguments.stems)
    return output_directory / SONG_FILE_NAME


def _write_lyrics_file(request: SongRequest, seed: int, output_directory: Path) -> str:
    from keepsong.engine.lyrics.formatter import format_lyrics
    from keepsong.engine.lyrics.stage import prepare_lyrics

    lyrics_text = format_lyrics(prepare_lyrics(request, seed))
    output_directory.mkdir(parents=True, exist_ok=True)
    _write_text_file(output_directory / LYRICS_FILE_NAME, lyrics_text)
    return lyrics_text


def _prepare_sung_lyrics(
    request: SongRequest, seed: int, output_directory: Path
) -> tuple[str, Sequence[PronouncedSection]]:
    """Write the lyrics file, and return its text and pronunciation."""
    from keepsong.engine.lyrics.parser import parse_lyrics
    from keepsong.engine.pronunciation.pronouncer import pronounce_lyrics

    lyrics_text = _write_lyrics_file(request, seed, output_directory)
    return lyrics_text, pronounce_lyrics(parse_lyrics(lyrics_text), request)


def _write_song_files(
    request: SongRequest, seed: int, output_directory: Path, include_stems: bool
) -> None:
    with ProcessPoolExecutor(max_workers=1) as executor:
        lyrics_future = executor.submit(_prepare_sung_lyrics, request, seed, output_directory)
        from keepsong.engine import rendering
        from keepsong.engine.composition.composer import compose_score

        rendering.prepare_audio_stages()
        lyrics_text, sections = lyrics_future.result()
        score = compose_score(sections, request, seed)
    song = rendering.ComposedSong(request.title, lyrics_text, score, seed)
    extra_outputs = rendering.ExtraOutput.STEMS if include_stems else rendering.ExtraOutput.NONE
    timings = rendering.render_song_files(song, output_directory, extra_outputs)
    _write_text_file(output_directory / TIMINGS_FILE_NAME, timings.model_dump_json(indent=2))


def _write_text_file(path: Path, text: str) -> None:
    path.write_text(text.rstrip("\n") + "\n", encoding="utf-8")


def _print_error(*parts: str) -> None:
    print(": ".join(parts), file=sys.stderr)
