import pytest

from keepsong.engine.composition.notation import ChordChart, ChordSpan
from keepsong.engine.composition.patterns import Hit, parse_pattern, repeat_pattern
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.composition.theory import Key, Mode, parse_chord

TONIC_SPAN = ChordSpan(0, 4, parse_chord("I", Key(0, Mode.MAJOR)))
DOMINANT_SPAN = ChordSpan(4, 8, parse_chord("V", Key(0, Mode.MAJOR)))
CHART = ChordChart([TONIC_SPAN, DOMINANT_SPAN])


def test_pattern_has_hits_rests_and_sustains():
    assert parse_pattern("X--- ..x.").hits == (Hit(0, 1, "X"), Hit(1.5, 1.75, "x"))


def test_repeated_pattern_stops_at_the_end_beat():
    assert repeat_pattern("x--- ----", 4, 7) == [Hit(4, 6, "x"), Hit(6, 7, "x")]


def test_note_held_through_a_change_belongs_to_both_chords():
    assert CHART.list_spans(2, 6) == (TONIC_SPAN, DOMINANT_SPAN)


def test_anticipation_belongs_to_the_new_chord():
    assert CHART.list_spans(3.5, 6) == (DOMINANT_SPAN,)


def test_last_eighth_of_a_bar_belongs_to_that_bar():
    assert CHART.list_spans(3.5, 4) == (TONIC_SPAN,)


def test_swing_delays_only_the_off_beat():
    tempo_map = TempoMap(60, swing_ratio=2 / 3)

    assert [tempo_map.convert_beat(beat) for beat in (1, 1.5, 2)] == pytest.approx([1, 5 / 3, 2])


def test_ritardando_lengthens_later_beats():
    tempo_map = TempoMap(60, ritardando_start_beat=4)

    assert tempo_map.convert_beat(4) == 4
    assert tempo_map.convert_beat(12) - tempo_map.convert_beat(11) > 1.2
