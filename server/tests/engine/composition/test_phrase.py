from keepsong.engine.composition.melody.phrase import Phrase
from keepsong.engine.composition.rhythm.model import LineRhythm

STRONG_ENDING = LineRhythm(onset_beats=(0, 2, 4), stress_beats=(0, 2, 4), slot_beats=8)
WEAK_ENDING = LineRhythm(onset_beats=(0, 2, 4, 5), stress_beats=(0, 2, 4), slot_beats=8)


def test_strong_ending_takes_the_stressed_pitch_of_a_weak_ending():
    assert Phrase(WEAK_ENDING, (60, 64, 67, 60)).map_pitches(STRONG_ENDING) == [60, 64, 67]


def test_weak_ending_holds_the_last_pitch_of_a_strong_ending():
    assert Phrase(STRONG_ENDING, (60, 64, 62)).map_pitches(WEAK_ENDING) == [60, 64, 62, 62]


def test_extra_syllable_after_a_leap_does_not_return_to_the_pickup():
    phrase = Phrase(LineRhythm((-0.5, 0, 4), stress_beats=(0, 4), slot_beats=8), (60, 69, 67))
    rhythm = LineRhythm((-0.5, 0, 0.5, 4), stress_beats=(0, 4), slot_beats=8)

    assert phrase.map_pitches(rhythm) == [60, 69, 69, 67]
