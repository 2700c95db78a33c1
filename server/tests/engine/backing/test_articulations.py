import pytest

from keepsong.engine.backing.articulations import Articulation, group_articulations
from keepsong.engine.composition.model import Note
from tests.support.audio import build_track

NOTE = Note(start_seconds=0, duration_seconds=0.5, pitch=60, velocity=80)


def test_humanized_repeats_share_their_mean_articulation():
    notes = [NOTE, Note(1, 0.52, 60, 90)]

    articulations = list(group_articulations(build_track(notes)))

    assert articulations == [Articulation(60, 85, pytest.approx(0.51), notes)]


@pytest.mark.parametrize(
    "other_note", [Note(1, 0.5, 61, 80), Note(1, 0.6, 60, 80), Note(1, 0.5, 60, 110)]
)
def test_another_pitch_duration_or_velocity_has_its_own_articulation(other_note):
    articulations = group_articulations(build_track([NOTE, other_note]))

    assert [articulation.notes for articulation in articulations] == [[NOTE], [other_note]]
