import pytest

from keepsong.engine.composition.rhythm.prosody import analyze_prosody
from keepsong.engine.pronunciation.model import PronouncedLine
from keepsong.engine.pronunciation.pronouncer import pronounce_line


@pytest.mark.parametrize(
    ("name", "expected_index"),
    [("Tom", 0), ("Sarah", 0), ("Isabella", 2), ("Abigail", 0), ("Uncle Ray", 2), ("Mary-Kate", 2)],
)
def test_name_has_one_main_stress(name, expected_index):
    syllables = analyze_prosody(PronouncedLine(pronounce_line(name, names=(name,))))

    indexes = [index for index, syllable in enumerate(syllables) if syllable.is_main_name_stress]

    assert indexes == [expected_index]
