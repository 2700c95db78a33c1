from dataclasses import replace
from unittest.mock import Mock

import numpy as np
import pytest

from benchmarks.vocal_measures import track_pitch
from benchmarks.vocal_scores import build_vocal_score
from keepsong.engine.composition.model import Voice
from keepsong.engine.errors import MissingDependencyError
from keepsong.engine.lyrics.model import Singer
from keepsong.engine.vocals import flite, renderer
from tests.engine.vocals.builders import build_line, render_lines
from tests.support.audio import measure_level_db

TEXT = "all my love"


def build_harmonized_line(*pitches, singer=Singer.MALE):
    harmonies = tuple(build_line(TEXT, (pitch,), voice=Voice.FEMALE).lead for pitch in pitches)
    return replace(build_line(TEXT), singer=singer, harmonies=harmonies)


def measure_median_pitch(samples):
    return np.median(track_pitch(samples).pitches)


def test_stems_have_the_length_of_a_score_that_ends_with_its_last_note():
    score = replace(build_vocal_score([build_harmonized_line(59)]), duration_seconds=2.2)

    stems = renderer.render_vocals(score, seed=0)

    assert stems.lead.shape == stems.partner.shape == (97_020,)
    assert stems.harmonies.shape == (97_020, 2)


def test_score_without_lines_is_silent():
    score = replace(build_vocal_score([build_line(TEXT)]), sections=())

    stems = renderer.render_vocals(score, seed=0)

    assert not stems.lead.any()
    assert stems.timings.lines == ()


def test_same_seed_gives_the_same_samples():
    line = build_line(TEXT)

    assert np.array_equal(render_lines(line, seed=7).lead, render_lines(line, seed=7).lead)


def test_another_seed_gives_another_performance():
    line = build_line(TEXT)

    assert not np.allclose(render_lines(line, seed=7).lead, render_lines(line, seed=8).lead)


def test_harmonies_leave_the_lead_stem_unchanged():
    harmonized, solo = render_lines(build_harmonized_line(59, 64)), render_lines(build_line(TEXT))

    assert np.array_equal(harmonized.lead, solo.lead)


def test_first_harmony_of_a_duet_line_is_sung_by_the_partner():
    stems = render_lines(build_harmonized_line(64, singer=Singer.BOTH))

    assert measure_median_pitch(stems.partner) == pytest.approx(64, abs=0.1)
    assert not stems.harmonies.any()


def test_duet_partner_is_as_loud_as_the_lead():
    stems = render_lines(build_harmonized_line(64, singer=Singer.BOTH))

    assert measure_level_db(stems.partner) == pytest.approx(measure_level_db(stems.lead), abs=1)


def test_two_harmonies_are_on_opposite_sides():
    left, right = render_lines(build_harmonized_line(59, 67)).harmonies.T

    b3_band_hz, g4_band_hz = (230, 265), (370, 415)
    assert measure_level_db(left, *b3_band_hz) > measure_level_db(right, *b3_band_hz) + 10
    assert measure_level_db(right, *g4_band_hz) > measure_level_db(left, *g4_band_hz) + 10


def test_single_harmony_is_a_different_take_on_each_side():
    left, right = render_lines(build_harmonized_line(59)).harmonies.T

    assert measure_level_db(left) == pytest.approx(measure_level_db(right), abs=1)
    assert np.corrcoef(left, right)[0, 1] < 0.8


def test_repeated_line_is_synthesized_once(monkeypatch):
    sing_take = Mock(wraps=renderer.sing_take)
    monkeypatch.setattr(renderer, "sing_take", sing_take)

    render_lines(build_line(TEXT), build_line(TEXT, start_seconds=4.37))

    assert sing_take.call_count == 1


def test_missing_voice_library_is_named(monkeypatch):
    monkeypatch.setattr(flite, "VOICE_LIBRARY_TEMPLATE", "libflite_absent.so.1")
    flite.load_flite_voice.cache_clear()

    with pytest.raises(MissingDependencyError, match=r"libflite1.*libflite_absent"):
        flite.load_flite_voice(flite.Speaker.AMERICAN_FEMALE)
