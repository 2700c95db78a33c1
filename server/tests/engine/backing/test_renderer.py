import numpy as np
import pytest

from keepsong.engine.audio import SAMPLE_RATE, count_frames, fold_to_mono
from keepsong.engine.backing.renderer import render_track
from keepsong.engine.composition.model import Note, TrackRole
from tests.support.audio import build_track, measure_level_db, slice_seconds

PIANO, ORGAN, FLUTE = 0, 16, 73
KICK, CLOSED_HI_HAT, OPEN_HI_HAT, CRASH = 36, 42, 46, 49


def render_notes(*notes, **fields):
    return render_track(build_track(notes, **fields), count_frames(3))


def render_drums(*notes, program=0):
    return render_notes(*notes, role=TrackRole.DRUMS, program=program)


def test_a_note_has_its_pitch():
    audio = fold_to_mono(render_notes(Note(0, 2, 69, 90), program=FLUTE))

    peak_hz = np.abs(np.fft.rfft(audio, SAMPLE_RATE))[:600].argmax()

    assert peak_hz == pytest.approx(440, abs=3)


def test_a_note_starts_within_five_milliseconds():
    audio = fold_to_mono(render_notes(Note(1.234, 0.5, 60, 90)))

    assert np.flatnonzero(audio)[0] / SAMPLE_RATE == pytest.approx(1.234, abs=0.005)


@pytest.mark.parametrize("duration_seconds", [0.2, 0.77, 1.55, 2.6])
def test_a_note_lasts_for_its_duration(duration_seconds):
    audio = fold_to_mono(render_notes(Note(0, duration_seconds, 60, 90), program=ORGAN))

    end_seconds = np.flatnonzero(audio > audio.max() / 4)[-1] / SAMPLE_RATE

    assert end_seconds == pytest.approx(duration_seconds, abs=0.04)


@pytest.mark.parametrize("program", [PIANO, ORGAN, FLUTE])
def test_a_note_ends_without_a_step(program):
    audio = np.trim_zeros(fold_to_mono(render_notes(Note(0, 0.3, 48, 90), program=program)))

    assert abs(audio[-1]) < audio.max() * 1e-4


def test_close_velocities_keep_their_level_difference():
    soft, loud = np.split(render_notes(Note(0, 1, 60, 81), Note(1.5, 1, 60, 91)), 2, axis=-1)

    assert measure_level_db(loud) - measure_level_db(soft) == pytest.approx(2.0, abs=0.1)


def test_a_note_past_the_end_is_truncated():
    audio = render_notes(Note(2.9, 5, 60, 90), Note(7, 1, 60, 90))

    assert audio.shape[-1] == count_frames(3)
    assert audio[..., -1].any()


def test_a_track_without_notes_is_silent():
    assert not render_notes().any()


def test_a_key_without_a_sample_is_silent():
    assert not render_drums(Note(0, 1, 1, 90)).any()


@pytest.mark.parametrize("pitch", [60, 64, 72, 80])
def test_a_stereo_piano_note_does_not_cancel_in_mono(pitch):
    attack = slice_seconds(render_notes(Note(0, 1, pitch, 90), program=PIANO), 0, 0.37)

    assert measure_level_db(fold_to_mono(attack)) > measure_level_db(attack) - 3.1


@pytest.mark.parametrize("kit", [0, 16, 25, 40])
def test_every_kit_has_the_same_balance(kit):
    kick_db, hi_hat_db = (
        measure_level_db(render_drums(Note(0, 0.1, pitch, 100), program=kit))
        for pitch in (KICK, CLOSED_HI_HAT)
    )

    assert hi_hat_db - kick_db == pytest.approx(-11, abs=1)


def test_a_cymbal_rings_after_its_note_ends():
    short, long = (render_drums(Note(0, seconds, CRASH, 100)) for seconds in (0.05, 2))

    assert np.array_equal(short, long)
    assert slice_seconds(short, 2, 3).any()


def test_a_closed_hi_hat_chokes_an_open_one():
    open_note, closed_note = Note(0, 0.1, OPEN_HI_HAT, 100), Note(0.25, 0.1, CLOSED_HI_HAT, 100)

    assert slice_seconds(render_drums(open_note), 1, 2).any()
    assert not slice_seconds(render_drums(open_note, closed_note), 1, 2).any()
