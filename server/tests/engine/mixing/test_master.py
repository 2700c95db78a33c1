import io
from pathlib import Path

import numpy as np
import pytest
from mutagen.mp4 import MP4

from benchmarks.meters import decode_m4a
from keepsong.engine.audio import convert_db_to_gain
from keepsong.engine.mixing.encoding import encode_m4a
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.master import CEILING_DB, master_audio
from keepsong.engine.mixing.tags import write_tags
from tests.support.audio import generate_sine, measure_level_db

CHORD = np.stack([generate_sine(220, 6), generate_sine(331, 6)])


def build_mix_with_transients():
    mix = CHORD.copy()
    mix[:, 10_000::40_000] = 0.6
    return mix


@pytest.fixture
def m4a_path(tmp_path):
    encode_m4a(CHORD, tmp_path / "chord.m4a")
    return tmp_path / "chord.m4a"


@pytest.mark.parametrize("gain", [0.05, 20])
def test_the_master_reaches_its_loudness_from_any_level(gain):
    master = master_audio(build_mix_with_transients() * gain)

    assert measure_loudness(master) == pytest.approx(-14, abs=0.3)


def test_the_master_limits_peaks():
    master = master_audio(build_mix_with_transients())

    assert np.abs(master).max() == pytest.approx(convert_db_to_gain(CEILING_DB), abs=0.001)


def test_the_limiter_adds_no_delay():
    master = master_audio(build_mix_with_transients())

    assert master[0, :20_000].argmax() == 10_000


def test_the_master_ends_in_silence():
    assert np.abs(master_audio(CHORD)[:, -100:]).max() < 1e-4


def test_encoding_keeps_channels_and_timing(m4a_path):
    decoded = decode_m4a(m4a_path)[:, : CHORD.shape[1]]

    assert measure_level_db(decoded - CHORD) < measure_level_db(CHORD) - 30


def test_an_output_path_is_not_read_as_an_option_or_protocol(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    encode_m4a(CHORD, Path("-take:1.m4a"))

    assert MP4(tmp_path / "-take:1.m4a").info.length == pytest.approx(6, abs=0.05)


def test_tags_keep_text_as_typed(m4a_path):
    title, lyrics = '-y "Zoë’s" $HOME; 美玲 🎂', "[Verse 1]\nA = B \\ C"

    write_tags(m4a_path, title, lyrics)

    tags = MP4(m4a_path)
    assert (tags["©nam"], tags["©lyr"]) == ([title], [lyrics])


def test_retagging_in_memory_replaces_the_tags(m4a_path):
    write_tags(m4a_path, "Old title", "Old lyrics")
    m4a_file = io.BytesIO(m4a_path.read_bytes())

    write_tags(m4a_file, "New title", lyrics=None, cover_jpeg=b"cover")

    tags = dict(MP4(io.BytesIO(m4a_file.getvalue())))
    assert tags == {"©nam": ["New title"], "©ART": ["Keepsong"], "covr": [b"cover"]}


def test_a_large_cover_keeps_the_audio_and_the_faststart_layout(m4a_path):
    expected = decode_m4a(m4a_path)

    write_tags(m4a_path, "Title", "Lyrics", cover_jpeg=bytes(300_000))

    content = m4a_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
    assert np.array_equal(decode_m4a(m4a_path), expected)
