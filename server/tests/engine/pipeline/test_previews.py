import io

import pytest
from mutagen.mp4 import MP4

from benchmarks.meters import measure_file_loudness
from keepsong.engine.options import Era, Genre
from keepsong.engine.pipeline import SongEngine
from tests.support.text_stages import build_request


@pytest.fixture
def render_name_preview(tmp_path):
    def render(name="Siobhan", **fields):
        path = tmp_path / "name.m4a"
        SongEngine().render_name_preview(build_request(recipient_name=name, **fields), name, path)
        return path.read_bytes()

    return render


@pytest.mark.parametrize(
    ("name", "vocal"),
    [("José", "male"), ("Nguyễn", "female"), ("美玲", "duet"), ("Mary-Kate", "instrumental_light")],
)
def test_a_name_preview_is_a_short_clip(render_name_preview, name, vocal):
    content = render_name_preview(name, vocal=vocal)

    assert 3 <= MP4(io.BytesIO(content)).info.length <= 9


def test_the_same_request_gives_the_same_bytes(render_name_preview):
    assert render_name_preview() == render_name_preview()


def test_a_hint_changes_the_name_preview(render_name_preview):
    hints = [{"name": "Siobhan", "hint": "see-OH-ban"}]

    assert render_name_preview(pronunciations=hints) != render_name_preview()


@pytest.mark.parametrize(
    ("genre", "era"), [(Genre.HIP_HOP, Era.NINETIES), (Genre.ORCHESTRAL, Era.FIFTIES)]
)
def test_a_beat_example_is_a_mastered_clip(tmp_path, genre, era):
    path = tmp_path / "beat.m4a"

    SongEngine().render_beat_example(genre, era, path)

    report = measure_file_loudness(path)
    assert 15 <= MP4(path).info.length <= 20.05
    assert report.integrated_lufs == pytest.approx(-14, abs=1)
    assert report.true_peak_db <= -1
