import pytest

from keepsong.engine.composition.theory import Key, Mode, parse_chord

C_MAJOR = Key(0, Mode.MAJOR)


@pytest.mark.parametrize(
    ("symbol", "expected_tones"),
    [
        ("I", (0, 4, 7)),
        ("vi", (9, 0, 4)),
        ("bVII", (10, 2, 5)),
        ("V7", (7, 11, 2, 5)),
        ("IVmaj7", (5, 9, 0, 4)),
        ("V9sus", (7, 0, 2, 5, 9)),
        ("ii7b5", (2, 5, 8, 0)),
        ("#ivdim7", (6, 9, 0, 3)),
    ],
)
def test_symbol_gives_chord_tones(symbol, expected_tones):
    assert parse_chord(symbol, C_MAJOR).tones == expected_tones


def test_slash_names_the_bass_degree():
    assert parse_chord("V/7", C_MAJOR).bass == 11


def test_secondary_dominant_raises_a_scale_degree():
    assert parse_chord("III7", C_MAJOR).scale == {0, 2, 4, 5, 8, 9, 11}


def test_borrowed_chord_lowers_a_scale_degree():
    assert parse_chord("iv", C_MAJOR).scale == {0, 2, 4, 5, 7, 8, 11}


def test_transposed_chord_equals_the_chord_of_the_new_key():
    assert parse_chord("ii7", C_MAJOR).transpose(2) == parse_chord("ii7", Key(2, Mode.MAJOR))


def test_unknown_suffix_is_an_error():
    with pytest.raises(ValueError, match="Vaug"):
        parse_chord("Vaug", C_MAJOR)
