import ctypes.util
import threading

import pytest

from keepsong.engine.backing.synthesizer import load_fluidsynth
from keepsong.engine.errors import MissingDependencyError
from keepsong.engine.pipeline import SongEngine


def test_loading_resources_leaves_no_thread_to_fork():
    expected = threading.enumerate()

    SongEngine().load_resources()

    assert set(threading.enumerate()) <= set(expected)


def test_a_missing_fluidsynth_is_named(monkeypatch):
    load_fluidsynth.cache_clear()
    monkeypatch.setattr(ctypes.util, "find_library", lambda _name: None)

    with pytest.raises(MissingDependencyError, match="libfluidsynth"):
        SongEngine().load_resources()


def test_a_missing_soundfont_is_named(tmp_path, monkeypatch):
    monkeypatch.setenv("SOUNDFONT_PATH", str(tmp_path / "absent.sf2"))

    with pytest.raises(MissingDependencyError, match=r"absent\.sf2 \(SOUNDFONT_PATH\) does not"):
        SongEngine().load_resources()


def test_a_file_that_is_not_a_soundfont_is_named(tmp_path, monkeypatch):
    (tmp_path / "notes.txt").write_text("Not a SoundFont")
    monkeypatch.setenv("SOUNDFONT_PATH", str(tmp_path / "notes.txt"))

    with pytest.raises(MissingDependencyError, match=r"notes\.txt .* is not a SoundFont"):
        SongEngine().load_resources()
