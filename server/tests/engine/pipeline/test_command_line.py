import json
import subprocess
import sys
from pathlib import Path

import pytest

from keepsong.engine.cli import run_command_line

SERVER_DIRECTORY = Path(__file__).parents[3]
EXAMPLE_REQUEST = json.loads((SERVER_DIRECTORY / "examples" / "birthday.json").read_bytes())


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "build" / "song"


@pytest.fixture
def build_argv(tmp_path, output_directory):
    """Return a function that saves a request file and returns the arguments that name it."""

    def build(*options, text=None, encoding="utf-8", **fields):
        request_path = tmp_path / "request.json"
        request_path.write_text(text or json.dumps(EXAMPLE_REQUEST | fields), encoding)
        return [str(request_path), "--output-directory", str(output_directory), *options]

    return build


def test_lyrics_only_writes_only_the_lyrics(build_argv, output_directory):
    assert run_command_line(build_argv("--lyrics-only")) == 0

    assert [path.name for path in output_directory.iterdir()] == ["lyrics.txt"]
    assert (output_directory / "lyrics.txt").read_text("utf-8").startswith("[Verse 1]\n")


def test_lyrics_only_loads_no_audio_library(build_argv):
    command = [sys.executable, "-X", "importtime", "-m", "keepsong.engine"]

    import_log = subprocess.run(
        command + build_argv("--lyrics-only"), cwd=SERVER_DIRECTORY, capture_output=True, check=True
    ).stderr

    assert b"scipy" not in import_log
    assert b"pedalboard" not in import_log


def test_the_seed_selects_the_lyrics(build_argv, output_directory):
    def write_lyrics(seed):
        run_command_line(build_argv("--lyrics-only", "--seed", seed))
        return (output_directory / "lyrics.txt").read_bytes()

    assert write_lyrics("1") == write_lyrics("1") != write_lyrics("2")


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_a_request_with_a_byte_order_mark_is_accepted(build_argv, encoding):
    assert run_command_line(build_argv("--lyrics-only", encoding=encoding)) == 0


@pytest.mark.parametrize(
    ("fields", "expected_prefix"),
    [
        ({"genre": "polka"}, "invalid_request: genre: "),
        ({"recipientName": ""}, "invalid_request: recipientName: "),
        ({"lyricsMode": "own"}, "invalid_request: ownLyrics: "),
        ({"stories": ["", "a" * 501]}, "invalid_request: stories.1: "),
        ({"text": '{"title": '}, "invalid_request: request: "),
        ({"text": "[]"}, "invalid_request: request: "),
        ({"text": '{"title": "Zoë"}', "encoding": "latin-1"}, "invalid_request: request: "),
        ({"lyricsMode": "own", "ownLyrics": "We were 77 " * 270}, "lyrics_too_long: ownLyrics: "),
        (
            {"lyricsMode": "own", "ownLyrics": "ありがとう" * 12},
            "unsupported_language: ownLyrics: ",
        ),
    ],
)
def test_a_refusal_names_its_code_and_field(
    build_argv, output_directory, capsys, fields, expected_prefix
):
    assert run_command_line(build_argv(**fields)) == 2

    assert capsys.readouterr().err.startswith(expected_prefix)
    assert not output_directory.exists()


def test_a_missing_request_file_is_named(tmp_path, capsys):
    argv = [str(tmp_path / "absent.json"), "--output-directory", str(tmp_path)]

    assert run_command_line(argv) == 1

    assert "absent.json" in capsys.readouterr().err


def test_a_missing_soundfont_is_named(build_argv, tmp_path, monkeypatch, capsys):
    monkeypatch.setenv("SOUNDFONT_PATH", str(tmp_path / "absent.sf2"))

    assert run_command_line(build_argv()) == 1

    assert "absent.sf2" in capsys.readouterr().err
