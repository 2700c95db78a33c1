import pytest

from keepsong.engine.pronunciation.hints import InvalidHintError
from keepsong.engine.pronunciation.pronouncer import pronounce_line
from keepsong.engine.request import PronunciationHint
from tests.support.text_stages import format_phones


@pytest.mark.parametrize(
    ("name", "hint", "expected"),
    [
        ("Niamh", "NEEV", "N.IY.V"),
        ("Niamh", "NEE-uv", "N.IY-ax.v"),
        ("Siobhan", "shi-VAWN", "sh.ih-V.AO.N"),
        ("Siobhan", "shiv awn", "sh.ih-V.AO.N"),
        ("Andrea", "ahn-DRAY-uh", "aa.n-D.R.EY-ax"),
        ("Mia", "my-a", "M.AY-ax"),
        ("Ciara", "Sierra", "s.iy-EH-r.ax"),
        ("Caoimhe", "kweeva", "K.W.IY-v.ax"),
        ("Nguyen", "win", "W.IH.N"),
        ("Isla", "ISS-la", "IH-s.l.ax"),
        ("Ajay", "A-J", "EY-JH.EY"),
        ("Kaycee", "KC", "K.EY-S.IY"),
        ("Jaylen", "J-len", "JH.EY-l.ax.n"),
        ("Aoife", "E-fa", "IY-f.ax"),
        ("Eilidh", "A-lee", "EY-l.iy"),
        ("Amir", "A-meer", "ax-M.IH.R"),
        ("Tadhg", "tie-g", "T.AY.G"),
        ("Angie", "an-gee", "AE.N-jh.iy"),
        ("Geeta", "gee-ta", "G.IY-t.ax"),
        ("Chloe", "klow-ee", "K.L.OW-iy"),
        ("Paola", "pow-la", "P.AW-l.ax"),
        ("Tomas", "to-MAHS", "t.ow-M.AA.S"),
        ("Oksana", "ok-SAH-na", "aa.k-S.AA-n.ax"),
        ("Andrea", "on-dray-a", "aa.n-D.R.EY-ax"),
        ("Kaye", "like the letter K", "K.EY"),
        ("Kaleigh", "same as Callie", "K.AE-l.iy"),
        ("Jesus", "hay-soos", "hh.ey-S.UW.S"),
        ("花子", "HAH-nah-koh", "HH.AA-n.aa-k.ow"),
    ],
)
def test_hint_sets_the_pronunciation(name, hint, expected):
    assert format_phones(name, {name: hint}) == expected


@pytest.mark.parametrize(
    "hint",
    [
        "tuh-MAR-uh",
        "tuh MAR uh",
        "tuhMARuh",
        "Tuh-Mar-uh",
        "tuh·már·uh",
        "ta–MAR–a",
        '"tuh-MAR-uh".',
        "(tuh-MAR-uh)",
        "sounds like tuh-MAR-uh",
        "It's pronounced tuh-MAR-uh",
        "Tamara → tuh-MAR-uh",
        "tuh-MAR-uh, not TAM-ruh",
        "tuh-MAR-uh (rhymes with tiara)",
        "tuh-MAR-uh 😊",
        "Tamara (tuh-MAR-uh)",
        "Tamara is tuh-MAR-uh",
        "we say tuh-MAR-uh",
        "its tuh-MAR-uh please",
        "not TAM-ruh, it's tuh-MAR-uh",
    ],
)
def test_hint_notations_are_equivalent(hint):
    assert format_phones("Tamara", {"Tamara": hint}) == "t.ax-M.AA-r.ax"


@pytest.mark.parametrize(
    ("hint", "expected"), [("ZAY", "Z.EY.Z"), ("ZAYK", "Z.EY.K.S"), ("ZAYSS", "Z.EY-s.ih.z")]
)
def test_hint_applies_to_the_possessive(hint, expected):
    assert format_phones("Xe’s", {"Xe": hint}) == expected


def test_hint_applies_to_a_possessive_without_an_apostrophe():
    assert format_phones("Tamaras", {"Tamara": "TAM-ruh"}) == "T.AE.M-r.ax.z"


def test_name_that_ends_in_s_keeps_its_own_hint():
    assert format_phones("Lucas", {"Luca": "LOO-kuh", "Lucas": "loo-KAH"}) == "l.uw-K.AA"


@pytest.mark.parametrize("variant", ["José", "Jose", "JOSÉ", "jose,", "Jose\u0301", "(José!)"])
def test_hint_applies_to_case_and_accent_variants(variant):
    assert format_phones(variant, {"José": "zhoo-ZEH"}) == "zh.uw-Z.EH"


def test_hinted_name_is_displayed_as_spelled():
    (word,) = pronounce_line("Niamh's", [PronunciationHint(name="Niamh", hint="NEEV")])
    assert word.text == "Niamh's"


def test_hint_is_divided_among_the_parts_of_a_name():
    hints = {"Jean-Michel": "zhahn mee SHELL"}
    assert format_phones("Michel, Jean", hints) == "m.iy-SH.EH.L ZH.AA.N"


def test_hint_for_one_part_leaves_the_other_parts():
    assert format_phones("Aunt Niamh", {"Aunt Niamh": "nee uv"}) == "AE.N.T N.IY-ax.v"


def test_hint_leaves_the_ordinary_word_with_the_same_spelling():
    assert format_phones("an egg for An", {"An": "AHN"}) == "ae.n EH.G f.ao.r AA.N"


@pytest.mark.parametrize(
    ("name", "hint", "expected"),
    [
        ("Kira", "rhymes with Myra", "K.AY-r.ax"),
        ("Tamara", "Rhymes with camera.", "T.AE.M-r.ax"),
        ("Zoe", "Zoe rhymes with Joe", "Z.OW"),
        ("Noel", "it rhymes with bell", "n.ow-EH.L"),
        ("Taron", "like Karen with a T", "T.EH-r.ax.n"),
        ("Aron", "Karen without the K", "EH-r.ax.n"),
        ("Zara", "Sarah without the h", "S.EH-r.ax"),
        ("Anthony", "the h is silent", "AE.N-t.ax-n.iy"),
        ("Gina", "with a hard G", "G.IY-n.ax"),
        ("Bernard", "stress the first syllable", "B.ER-n.aa.r.d"),
        ("Leah", "like Princess Leia", "L.EY-ax"),
    ],
)
def test_description_sets_the_pronunciation(name, hint, expected):
    assert format_phones(name, {name: hint}) == expected


def test_description_applies_to_the_part_after_a_title():
    assert format_phones("Aunt Kira", {"Aunt Kira": "rhymes with Myra"}) == "AE.N.T K.AY-r.ax"


@pytest.mark.parametrize("hint", ["", "Siobhan", "siobhan", "the usual way", "how it's spelled"])
def test_hint_without_information_keeps_the_default(hint):
    assert format_phones("Siobhan", {"Siobhan": hint}) == "sh.ih-V.AO.N"


@pytest.mark.parametrize(
    "hint",
    [
        "123",
        "???",
        "😀",
        "/niːv/",
        "ニーヴ",
        "the mh is a v",
        "like sleeve but shorter",
        "la " * 20,
    ],
)
def test_unusable_hint_is_an_error(hint):
    with pytest.raises(InvalidHintError):
        format_phones("Niamh", {"Niamh": hint})
