import numpy as np
import pytest

from keepsong.engine.composition.model import (
    Delivery,
    Note,
    Score,
    ScoreSection,
    VocalLine,
    VocalPart,
    Voice,
)
from keepsong.engine.lyrics.model import SectionKind, Singer
from keepsong.engine.mixing.filters import equalize_audio
from keepsong.engine.mixing.loudness import measure_loudness
from keepsong.engine.mixing.voices import add_vocal_effects, mix_voices
from keepsong.engine.options import Era, Genre
from keepsong.engine.timings import Timings
from keepsong.engine.vocals.renderer import VocalStems
from tests.support.audio import (
    generate_stereo_noise,
    measure_level_db,
    measure_side_ratio_db,
    slice_seconds,
)

DURATION_SECONDS = 8
VERSE_SPAN, CHORUS_SPAN = (0.5, 3.5), (4.5, 7.5)
# Two uncorrelated signals with the spectral slope of a voice.
VOICE, OTHER_VOICE = equalize_audio(
    generate_stereo_noise(DURATION_SECONDS), ((100, -20), (300, 0), (700, 0), (10_000, -35))
)
SILENCE = np.zeros_like(VOICE)


def build_section(kind, span, intensity):
    note = Note(span[0], span[1] - span[0], pitch=60, velocity=90)
    line = VocalLine((), Singer.FEMALE, VocalPart(Voice.FEMALE, Delivery.SUNG, ((note,),)))
    return ScoreSection(kind, *span, intensity, (line,))


def mix_stems(lead=VOICE, partner=SILENCE, left_harmony=SILENCE, era=Era.SEVENTIES):
    sections = (
        build_section(SectionKind.VERSE, VERSE_SPAN, 0.3),
        build_section(SectionKind.CHORUS, CHORUS_SPAN, 0.8),
    )
    harmonies = np.stack((left_harmony, SILENCE)).T
    stems = VocalStems(lead.copy(), partner.copy(), harmonies, Timings(lines=()))
    score = Score(Genre.POP, era, 120, DURATION_SECONDS, sections, ())
    return add_vocal_effects(mix_voices(stems, score), score)


def test_the_lead_level_does_not_depend_on_the_stem_level():
    expected = measure_loudness(mix_stems().lead)

    assert measure_loudness(mix_stems(VOICE * 8).lead) == pytest.approx(expected, abs=0.1)


def test_the_lead_is_louder_in_the_chorus():
    lead = mix_stems().lead

    verse, chorus = (slice_seconds(lead, *span) for span in (VERSE_SPAN, CHORUS_SPAN))

    assert measure_loudness(chorus) - measure_loudness(verse) == pytest.approx(2.75, abs=0.2)


def test_doubles_widen_the_chorus():
    bus = mix_stems().bus

    verse, chorus = (slice_seconds(bus, *span) for span in (VERSE_SPAN, CHORUS_SPAN))

    assert measure_side_ratio_db(chorus) > measure_side_ratio_db(verse) + 3


def test_a_harmony_stays_on_its_side_below_the_lead():
    left, right = mix_stems(left_harmony=OTHER_VOICE * 5).bus

    assert 0.5 < measure_level_db(left) - measure_level_db(right) < 2


def test_a_duet_partner_is_almost_as_loud_as_the_lead():
    duet, solo = mix_stems(partner=OTHER_VOICE / 2).bus, mix_stems().bus

    assert -4.5 < measure_loudness(duet - solo) - measure_loudness(solo) < 0


def test_the_1950s_voice_has_a_slapback_echo():
    voices = mix_stems(era=Era.FIFTIES)

    lead, delayed_bus = slice_seconds(voices.lead, 1, 3), slice_seconds(voices.bus[0], 1.115, 3.115)

    assert np.corrcoef(lead, delayed_bus)[0, 1] > 0.15
