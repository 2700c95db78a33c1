from statistics import fmean

import pytest

from benchmarks.composition_metrics import list_held_clashes
from keepsong.engine.composition.limits import VOICE_RANGES
from keepsong.engine.options import Mood
from tests.engine.composition.builders import (
    CHORUS,
    SECOND_VERSE,
    create_score,
    list_lines,
    list_pitches,
    list_sections,
)

TAGGED_VERSE = """[Verse]
[Male]
I saw you standing in the rain
I knew I'd never be the same
[Female]
You offered me your only coat
I kept the letter that you wrote
"""
TAGGED_LYRICS = "\n".join((TAGGED_VERSE, CHORUS, SECOND_VERSE, CHORUS))


def list_singers(score, kind):
    return [{line.singer for line in section.lines} for section in list_sections(score, kind)]


@pytest.mark.parametrize("seed", range(10))
def test_male_lead_stays_in_the_male_range(seed):
    leads = [line.lead for line in list_lines(create_score(seed, vocal="male"))]

    assert {lead.voice for lead in leads} == {"male"}
    assert {note.pitch for lead in leads for note in lead.notes} <= set(VOICE_RANGES["male"])


def test_untagged_duet_alternates_verses():
    assert list_singers(create_score(vocal="duet"), "verse") == [{"female"}, {"male"}]


def test_duet_sings_the_chorus_in_harmony():
    for chorus in list_sections(create_score(vocal="duet"), "chorus"):
        for line in chorus.lines:
            assert (line.singer, line.lead.voice, line.harmonies[0].voice) == (
                "both",
                "female",
                "male",
            )


def test_tagged_duet_follows_the_tags():
    lines = list_lines(create_score(own_lyrics=TAGGED_LYRICS, vocal="duet"))

    assert [line.lead.voice for line in lines[:4]] == ["male", "male", "female", "female"]


def test_solo_voice_ignores_duet_tags():
    lines = list_lines(create_score(own_lyrics=TAGGED_LYRICS, vocal="female"))

    assert {line.lead.voice for line in lines} == {"female"}


def test_every_chorus_gains_a_harmony_on_its_hook():
    choruses = list_sections(create_score(), "chorus")

    assert [len(chorus.lines[0].harmonies) for chorus in choruses] == [0, 1, 2]


def test_harmony_joins_on_the_third_line_of_the_first_chorus():
    lines = list_sections(create_score(), "chorus")[0].lines

    assert [len(line.harmonies) for line in lines] == [0, 0, 1, 1]


def test_harmony_moves_mostly_in_thirds_and_sixths():
    intervals = [
        (lead_pitch - harmony_pitch) % 12
        for line in list_sections(create_score(), "chorus")[1].lines
        for lead_pitch, harmony_pitch in zip(
            list_pitches(line.lead.notes), list_pitches(line.harmonies[0].notes), strict=True
        )
    ]

    assert fmean(interval in (3, 4, 8, 9) for interval in intervals) > 0.7


@pytest.mark.parametrize("mood", Mood)
def test_no_voice_holds_a_semitone_against_another_part(mood):
    assert list_held_clashes(create_score(mood=mood)) == []


def test_hip_hop_raps_the_verses_and_sings_the_rest():
    sections = create_score(genre="hip_hop").sections

    deliveries = {
        (section.kind, line.lead.delivery) for section in sections for line in section.lines
    }

    assert deliveries == {("verse", "rapped"), ("chorus", "sung"), ("bridge", "sung")}


def test_instrumental_light_sings_every_line_softly():
    lines = list_lines(create_score(genre="hip_hop", vocal="instrumental_light"))

    assert [line.lead.delivery for line in lines] == ["soft"] * 28
