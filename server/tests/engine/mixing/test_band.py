from concurrent.futures import ThreadPoolExecutor
from itertools import product

import pytest

from keepsong.engine.audio import count_frames
from keepsong.engine.composition.model import Note, Score, ScoreSection, TrackRole
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.mixing.band import mix_band
from keepsong.engine.mixing.channel import render_channel
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.production import load_production
from keepsong.engine.mixing.tone import OCTAVE_CENTRES_HZ
from keepsong.engine.options import Era, Genre
from tests.support.audio import (
    build_track,
    measure_level_db,
    measure_side_ratio_db,
    repeat_note,
    slice_seconds,
)

ORGAN, FINGER_BASS = 16, 33
KICK, SNARE, HI_HAT = 36, 38, 42
SECTION_SECONDS = 4
LEFT_ORGAN = build_track(repeat_note(60, 16), program=ORGAN, pan=-0.4)
BEAT = build_track(repeat_note(KICK, 8) + repeat_note(HI_HAT, 8), TrackRole.DRUMS)


def mix_track(track, era, intensities=(1.0,)):
    """Return the band of a score with one track, and one section for each intensity."""
    sections = tuple(
        ScoreSection(
            SectionKind.VERSE, index * SECTION_SECONDS, (index + 1) * SECTION_SECONDS, intensity, ()
        )
        for index, intensity in enumerate(intensities)
    )
    score = Score(Genre.POP, era, 120, sections[-1].end_seconds, sections, (track,))
    with ThreadPoolExecutor(1) as executor:
        return mix_band(score, executor)


def measure_left_bias_db(era):
    left, right = mix_track(LEFT_ORGAN, era)
    return measure_level_db(left) - measure_level_db(right)


def test_every_tone_curve_has_ascending_frequencies():
    for genre, era, role in product(Genre, Era, TrackRole):
        for curve in load_production(genre, era).get_tone_curves(role):
            assert list(curve) == sorted(curve)


def test_every_octave_limit_names_an_octave_centre():
    for strip in load_production(Genre.POP, Era.MODERN).strips.values():
        assert set(strip.octave_limits) <= set(OCTAVE_CENTRES_HZ)


@pytest.mark.parametrize(("program", "velocity"), [(0, 40), (4, 120), (29, 90), (48, 60)])
def test_any_instrument_reaches_its_role_level_plus_its_gain(program, velocity):
    production = load_production(Genre.POP, Era.MODERN)
    track = build_track(repeat_note(60, 8, velocity), program=program, gain_db=-3)

    audio = render_channel(track, count_frames(10), production)

    expected = production.get_target_lufs(TrackRole.CHORDS) - 3
    assert measure_loudness(audio) == pytest.approx(expected, abs=0.2)


def test_a_saturated_bass_has_no_dc_offset():
    track = build_track(repeat_note(40, 8), TrackRole.BASS, program=FINGER_BASS)

    audio = render_channel(track, count_frames(5), load_production(Genre.POP, Era.MODERN))

    assert abs(audio.mean()) < audio.std() * 0.002


def test_loudness_follows_section_intensity():
    band = mix_track(LEFT_ORGAN, Era.NINETIES, intensities=(0.3, 0.8))

    soft, loud = (measure_loudness(slice_seconds(band, start, start + 3.5)) for start in (0, 4))

    assert loud - soft == pytest.approx(4, abs=0.3)


def test_a_sustained_last_chord_dies_away():
    band = mix_track(build_track([Note(0, 3.5, 60, 90)], program=ORGAN), Era.SEVENTIES)

    start_db, end_db = (
        measure_level_db(slice_seconds(band, start, start + 0.4)) for start in (0, 3)
    )

    assert end_db < start_db - 15


def test_the_1950s_are_almost_mono():
    assert measure_side_ratio_db(mix_track(LEFT_ORGAN, Era.FIFTIES)) < -18


def test_the_1960s_pan_wider_than_the_1970s():
    assert measure_left_bias_db(Era.SIXTIES) > measure_left_bias_db(Era.SEVENTIES) + 2


def test_the_1980s_have_a_longer_reverb_tail_than_the_1970s():
    track = build_track(repeat_note(60, 4), program=ORGAN)

    wet_db, dry_db = (
        measure_level_db(slice_seconds(mix_track(track, era), 2.5, 3))
        for era in (Era.EIGHTIES, Era.SEVENTIES)
    )

    assert wet_db > dry_db + 15


def test_the_1980s_snare_sustains_and_is_then_cut_off():
    band = mix_track(build_track(repeat_note(SNARE, 1), TrackRole.DRUMS), Era.EIGHTIES)

    early_db, sustained_db, closed_db = (
        measure_level_db(slice_seconds(band, start, start + 0.06)) for start in (0.1, 0.16, 0.36)
    )

    assert sustained_db > early_db - 4
    assert closed_db < sustained_db - 12


@pytest.mark.parametrize("band_hz", [(30, 50), (10_000, 16_000)])
def test_the_modern_era_extends_further_than_the_1950s(band_hz):
    modern_db, fifties_db = (
        measure_level_db(mix_track(BEAT, era), *band_hz) for era in (Era.MODERN, Era.FIFTIES)
    )

    assert modern_db > fifties_db + 6
