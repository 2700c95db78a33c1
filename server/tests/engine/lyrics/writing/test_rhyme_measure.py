"""How the benchmark reads rhyme pairs from a section."""

import pytest

from benchmarks.lyrics_measures import pair_lines


@pytest.mark.parametrize(
    ("endings", "expected"),
    [
        ("cat day dog way", [("day", "way")]),
        ("day way cat hat", [("day", "way"), ("cat", "hat")]),
        ("cat dog day way", [("cat", "dog"), ("day", "way")]),
        ("day cat dog way", [("day", "cat"), ("dog", "way")]),
    ],
)
def test_every_second_line_needs_a_rhyme(endings, expected):
    assert list(pair_lines(endings.split())) == expected
