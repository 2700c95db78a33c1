import pytest

from keepsong.engine.pronunciation.name_detection import find_names
from keepsong.engine.request import MAX_HINT_COUNT
from tests.support.text_stages import build_request, format_phones


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("José", "hh.ow-Z.EY"),
        ("Zoë", "Z.OW-iy"),
        ("O'Brien", "ow-B.R.AY-ih.n"),
        ("Mary-Kate", "M.EH-r.iy K.EY.T"),
        ("Priya", "P.R.IY-y.ax"),
        ("Nguyễn", "N.W.IH.N"),
        ("Niamh's", "N.IY.V.Z"),
        ("SAOIRSE", "S.IH.R-sh.ax"),
        ("Jesús", "hh.ey-S.UW.S"),
        ("Jesus", "JH.IY-z.ax.s"),
        ("AJ", "EY JH.EY"),
        ("T.J.'s", "T.IY JH.EY.Z"),
        ("Siobhans", "sh.ih-V.AO.N.Z"),
    ],
)
def test_listed_name_needs_no_hint(name, expected):
    assert format_phones(name, names=[name]) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Xiaoming", "sh.aw-M.IH.NG"),
        ("Hyemin", "HH.Y.EH-m.ih.n"),
        ("Haruki", "hh.aa-R.UW-k.iy"),
        ("Mahesh", "m.ax-HH.EH.SH"),
        ("Waleed", "w.aa-L.IY.D"),
        ("Ndidi", "ax.n-D.IY-d.iy"),
        ("Czesia", "CH.EH-sh.ax"),
        ("Dušan", "D.UW-sh.aa.n"),
        ("Caoimhín", "K.IY-v.iy.n"),
        ("Toñito", "t.ow.n-Y.IY-t.ow"),
        ("Kayode", "k.aa-Y.OW-d.ey"),
        ("Tanuj", "T.AH-n.uw.jh"),
        ("Harvinder", "hh.aa.r-V.IH.N-d.er"),
        ("Farshad", "f.aa.r-SH.AA.D"),
        ("Lashonda", "l.ax-SH.AA.N-d.ax"),
        ("Keshawn", "k.ax-SH.AO.N"),
        ("Amabilia", "aa-m.aa-B.IY-l.iy-ax"),
        ("Shazza", "SH.AE-z.ax"),
        ("Aubrielle", "ow-b.r.iy-EH.L"),
        ("Nikos", "N.IY-k.ow.s"),
        ("Inaya", "iy-N.AY-ax"),
        ("Maddi", "M.AE-d.iy"),
        ("Kaiden", "K.EY-d.ax.n"),
        ("Finleigh", "F.IH.N-l.iy"),
    ],
)
def test_unlisted_name_follows_the_rules_of_its_language(name, expected):
    assert format_phones(name, names=[name]) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("美玲", "m.ey-L.IH.NG"),
        ("민준", "M.IH.N-jh.uw.n"),
        ("はるき", "hh.aa-R.UW-k.iy"),
        ("Наташа", "n.aa-T.AA-sh.ax"),
        ("Ελένη", "eh-L.EH-n.iy"),
        ("سارة", "S.AA-r.ax"),
        ("תמר", "T.AA-m.aa.r"),
        ("कमल", "K.AH-m.ax.l"),
    ],
)
def test_name_in_another_script_is_transliterated(name, expected):
    assert format_phones(name, names=[name]) == expected


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("She walks Rex's puppy in Galway every Sunday. Baking is her thing.", ("Rex", "Galway")),
        ("Aoife and Dr. Okonkwo met Mary-Kate", ("Aoife", "Okonkwo", "Mary-Kate")),
        ("me and niamh love 美玲", ("niamh", "美玲")),
        ("SHE ADORES CINNAMON AND TADHG", ("TADHG",)),
        ("We love SIOBHÁN and her BBQ", ()),
        ("She passed her GCSEs", ()),
    ],
)
def test_names_are_found_in_stories_after_the_recipient(story, expected):
    assert find_names(build_request(stories=[story])) == ("Siobhan", *expected)


def test_only_sung_text_is_searched_for_names():
    request = build_request(
        stories=["We met Aoife"],
        own_lyrics="[Verse 1: Eoin]\nWe danced with Niamh until the morning came",
    )
    assert find_names(request) == ("Siobhan", "Niamh")


def test_names_are_limited_to_the_number_of_hints():
    story = "with Ann, Bob, Cal, Dan, Eve, Fay, Gus, Hal, Ian, Jo, Kim and Lou"
    assert len(find_names(build_request(stories=[story]))) == MAX_HINT_COUNT


def test_unknown_name_loses_no_syllable():
    assert format_phones("Chelsie") == "CH.EH.L-s.iy"


def test_unknown_name_loses_no_consonant():
    assert format_phones("Finbarr") == "F.IH.N-b.ae.r"


@pytest.mark.parametrize(
    ("variant", "name"), [("Alyson", "Alison"), ("Emerie", "Emery"), ("Elowyn", "Elowen")]
)
def test_modern_spelling_sounds_like_the_known_name(variant, name):
    assert format_phones(variant, names=[variant]) == format_phones(name, names=[name])


def test_name_that_is_also_a_word_has_its_own_reading():
    assert format_phones("Gill", names=["Gill"]) == "JH.IH.L"


def test_word_that_is_also_a_name_keeps_its_reading():
    assert format_phones("gill", names=["Ann"]) == "G.IH.L"
