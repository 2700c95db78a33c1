import pytest

from keepsong.engine.lyrics.writing.prosody import RhymeQuality, count_syllables, rate_rhyme


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("toast", "most", RhymeQuality.PERFECT),
        ("7", "heaven", RhymeQuality.PERFECT),
        ("melody", "me", RhymeQuality.PERFECT),
        ("lake", "late", RhymeQuality.NEAR),
        ("take a bow", "now", RhymeQuality.PERFECT),
        ("summer", "runner", RhymeQuality.NEAR),
        ("friend", "again", RhymeQuality.NEAR),
        ("hungry", "lucky", RhymeQuality.NONE),
        ("tacos", "most", RhymeQuality.NONE),
        ("back", "bad", RhymeQuality.NONE),
        ("you", "food", RhymeQuality.NONE),
        ("lake", "lane", RhymeQuality.NONE),
        ("kitchen", "sun", RhymeQuality.NONE),
        ("day", "days", RhymeQuality.NONE),
    ],
)
def test_rhyme_is_rated_by_sound(first, second, expected):
    assert rate_rhyme(first, second) is expected


def test_numerals_count_as_they_are_sung():
    assert count_syllables("born in 1987") == 8
