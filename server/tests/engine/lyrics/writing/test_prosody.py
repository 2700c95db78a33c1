import pytest

from keepsong.engine.lyrics.writing.prosody import RhymeQuality, count_syllables, rate_rhyme


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("toast", "most", RhymeQuality.PERFECT),
        ("7", "heaven", RhymeQuality.PERFECT),
        ("melody", "me", RhymeQuality.PERFECT),
        ("lake", "late", RhymeQuality.NEAR),
        ("dinner", "river", RhymeQuality.NEAR),
        ("lake", "lane", RhymeQuality.NONE),
        ("kitchen", "sun", RhymeQuality.NONE),
        ("day", "days", RhymeQuality.NONE),
    ],
)
def test_rhyme_is_rated_by_sound(first, second, expected):
    assert rate_rhyme(first, second) is expected


def test_numerals_count_as_they_are_sung():
    assert count_syllables("born in 1987") == 8
