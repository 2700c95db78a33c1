import pytest

from keepsong.engine.lyrics.model import Line, Lyrics, Section, SectionKind, Singer
from keepsong.engine.pronunciation.pronouncer import pronounce_line, pronounce_lyrics
from tests.support.text_stages import build_request, format_phones


def test_words_are_displayed_as_typed():
    text = "Born 1987, a '90s kid, her 21st, Dr. Lee, 5 & 6"
    assert [word.text for word in pronounce_line(text)] == text.split()


def test_silent_tokens_are_displayed_with_a_neighbour():
    assert [word.text for word in pronounce_line("🎉 hello - you 🎂")] == ["🎉 hello -", "you 🎂"]


def test_line_without_words_is_empty():
    assert pronounce_line("🎉 ...") == ()


def test_function_words_are_unstressed():
    assert format_phones("the light of my life") == "dh.ax L.AY.T ah.v m.ay L.AY.F"


def test_secondary_stress_counts_only_away_from_the_primary():
    assert format_phones("birthday celebrate") == "B.ER.TH-d.ey S.EH-l.ax-B.R.EY.T"


def test_spelled_letter_a_has_its_name():
    assert format_phones("D-A-D") == "D.IY EY D.IY"


@pytest.mark.parametrize(
    ("typed", "standard"),
    [
        ("goood", "good"),
        ("looooove", "love"),
        ("nooo", "no"),
        ("yesss", "yes"),
        ("heyy", "hey"),
        ("oooooh", "ooh"),
        ("dont", "don't"),
        ("you’re", "you're"),
        ("HAPPY", "happy"),
        ("𝐥𝐨𝐯𝐞", "love"),
        ("flavourful", "flavorful"),
        ("memorised", "memorized"),
        ("café", "cafe"),
        ("paediatric", "pediatric"),
        ("heav'n", "heaven"),
        ("freind", "friend"),
        ("wierd", "weird"),
        ("definately", "definitely"),
        ("tommorow", "tomorrow"),
    ],
)
def test_variant_spelling_sounds_like_the_standard_one(typed, standard):
    assert format_phones(typed) == format_phones(standard)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("lovin'", "L.AH-v.ih.n"),
        ("makin", "M.EY-k.ih.n"),
        ("vibin", "V.AY-b.ih.n"),
        ("bestfriend", "B.EH.S.T-f.r.eh.n.d"),
        ("tapeworm", "T.EY.P-w.er.m"),
        ("unfreeze", "ah.n-F.R.IY.Z"),
        ("besties", "B.EH-s.t.iy.z"),
        ("hmmmm", "HH.AH.M"),
        ("zorblat", "Z.AO.R-b.l.ae.t"),
    ],
)
def test_words_outside_the_dictionary_are_derived(text, expected):
    assert format_phones(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("close your eyes", "K.L.OW.Z"),
        ("so close your sleepy eyes", "K.L.OW.Z"),
        ("hold me close", "K.L.OW.S"),
        ("we live here", "L.IH.V"),
        ("live music", "L.AY.V"),
        ("all our lives", "L.AY.V.Z"),
        ("love lives on", "L.IH.V.Z"),
        ("a single tear", "T.IH.R"),
        ("tear us apart", "T.EH.R"),
        ("you've read it", "R.EH.D"),
        ("love to read", "R.IY.D"),
        ("the wind", "W.IH.N.D"),
        ("wind me up", "W.AY.N.D"),
        ("the end", "dh.iy"),
        ("Mum read us stories", "R.EH.D"),
        ("did she read it", "R.IY.D"),
        ("we were close that year", "K.L.OW.S"),
        ("it all lives on", "L.IH.V.Z"),
        ("I tear up", "T.IH.R"),
        ("heavy as lead", "L.EH.D"),
        ("today you graduate", "G.R.AE-jh.uw-EY.T"),
        ("never desert you", "d.ih-Z.ER.T"),
        ("putting on a show", "P.UH-t.ih.ng"),
        ("a glass of rosé", "r.ow-Z.EY"),
        ("and ill call you", "ay.l"),
        ("you fell ill in May", "IH.L"),
        ("you were so ill last spring", "IH.L"),
        ("you did so well never doubt it", "W.EH.L"),
        ("were all those years a dream", "w.er"),
        ("the good lives on in you", "L.IH.V.Z"),
        ("wherever she lives you go", "L.IH.V.Z"),
        ("our lives on the road", "L.AY.V.Z"),
        ("I saw you live a good life", "L.IH.V"),
        ("come close my darling", "K.L.OW.S"),
        ("wipe the tear off your face", "T.IH.R"),
        ("a bow to keep", "B.OW"),
        ("the warm wind back in my hair", "W.IH.N.D"),
        ("an old wound through my heart", "W.UW.N.D"),
        ("the judge read it out", "R.EH.D"),
        ("let the baby read", "R.IY.D"),
        ("now I'm tearing up", "T.IH-r.ih.ng"),
        ("your Polish dumplings", "P.OW-l.ih.sh"),
        ("eyes that invite me", "ih.n-V.AY.T"),
    ],
)
def test_homograph_follows_its_context(text, expected):
    assert expected in format_phones(text).split()


def test_lyrics_keep_their_sections_and_singers():
    lyrics = Lyrics(
        (
            Section(SectionKind.INTRO, ()),
            Section(SectionKind.VERSE, (Line("Hello there", Singer.MALE),)),
        )
    )
    intro, verse = pronounce_lyrics(lyrics, build_request())
    assert (intro.kind, intro.lines) == (SectionKind.INTRO, ())
    assert [(line.text, line.singer) for line in verse.lines] == [("Hello there", Singer.MALE)]


@pytest.mark.parametrize(
    ("recipient_name", "text", "expected"),
    [
        ("Siobhan", "Oh siobhan, you walk Rex's trail", ["siobhan,", "Rex's"]),
        ("Will", "Oh Will, you will shine", ["Will,"]),
        ("Mum and Dad", "And here's to Mum and Dad", ["Mum", "Dad"]),
    ],
)
def test_names_are_marked(recipient_name, text, expected):
    lyrics = Lyrics((Section(SectionKind.VERSE, (Line(text),)),))
    (section,) = pronounce_lyrics(lyrics, build_request(recipient_name=recipient_name))
    assert [word.text for word in section.lines[0].words if word.is_name] == expected
