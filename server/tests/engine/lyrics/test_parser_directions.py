import pytest

from keepsong.engine.lyrics.model import Singer
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.lyrics.stanzas import RepeatLimitError
from tests.support.text_stages import parse_lines, parse_sections


def parse_singers(text):
    return [line.singer for section in parse_lyrics(text).sections for line in section.lines]


@pytest.mark.parametrize(
    ("header", "kind"),
    [
        ("[Chorus]", "chorus"),
        ("(chorus)", "chorus"),
        ("CHORUS", "chorus"),
        ("**Chorus:**", "chorus"),
        ("## Final Chorus", "chorus"),
        ("--- Hook ---", "chorus"),
        ("{Refrain}", "chorus"),
        ("[Chorus: big and bright]", "chorus"),
        ("Verse 2:", "verse"),
        ("2nd verse", "verse"),
        ("V2", "verse"),
        ("VERSE 2 (Sarah sings):", "verse"),
        ("**(Bridge – slower, emotional)**", "bridge"),
        ("Pre-Chorus", "pre_chorus"),
        ("Middle 8", "bridge"),
        ("<Bridge>", "bridge"),
        ("[Intro]", "intro"),
        ("Outro:", "outro"),
    ],
)
def test_header_starts_a_section(header, kind):
    assert parse_sections(f"We met\n{header}\nHold on") == [
        ("verse", ["We met"]),
        (kind, ["Hold on"]),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Verse 1: We met.\nChorus: Hold on",
        "Verse 1 - We met.\nChorus - Hold on",
        "Verse 1. We met.\nChorus- Hold on",
        "[Verse 1: My town]\nWe met.\n[Chorus]\nHold on\n[End of chorus]",
        "[Verse] We met. [Chorus] Hold on",
        "Verse 1: We met. Chorus: Hold on",
        "[Verse]\n\nWe met.\n\n[Chorus]\n\nHold on",
    ],
)
def test_header_may_share_a_row_or_stand_apart(text):
    assert parse_sections(text) == [("verse", ["We met."]), ("chorus", ["Hold on"])]


@pytest.mark.parametrize(
    "reference",
    [
        "[Chorus]",
        "Chorus",
        "(Repeat chorus)",
        "repeat the chorus",
        "Back to chorus",
        "Same as first chorus",
        "Then the chorus again",
        "Rpt chorus one more time",
        "[Chorus]\n(same as above)",
    ],
)
def test_bare_header_repeats_the_chorus(reference):
    text = f"[Chorus]\nHold on\n\n[Verse]\nWe met\n\n{reference}\n\nWe left"
    assert parse_lines(text) == ["Hold on", "We met", "Hold on", "We left"]


def test_bare_chorus_header_skips_the_post_chorus():
    text = "[Chorus]\nHold on\n[Post-Chorus]\nLa la\n[Verse]\nWe met\n[Chorus]"
    assert parse_lines(text) == ["Hold on", "La la", "We met", "Hold on"]


def test_after_each_verse_header_inserts_the_chorus():
    text = "Chorus (sing after each verse)\nHold on\n\nWe met\n\nWe left"
    assert parse_lines(text) == ["Hold on", "We met", "Hold on", "We left", "Hold on"]


def test_solo_is_a_header_among_undelimited_headers():
    assert parse_sections("Chorus\nHold on\nSolo") == [
        ("chorus", ["Hold on"]),
        ("instrumental", []),
    ]


def test_unpunctuated_inline_headers_start_sections():
    text = "Verse 1 We met at school\nChorus Hold on to me"
    assert parse_sections(text) == [("verse", ["We met at school"]), ("chorus", ["Hold on to me"])]


def test_numbered_parts_are_verses():
    text = "Part 1\nWe met\nPart 2\nWe left"
    assert parse_sections(text) == [("verse", ["We met"]), ("verse", ["We left"])]


def test_numbered_chorus_is_repeated():
    text = "[Chorus 1]\nHold on\n[Chorus 2]\nLet go\n(repeat chorus 1)"
    assert parse_lines(text) == ["Hold on", "Let go", "Hold on"]


def test_chorus_is_repeated_inside_a_paragraph():
    text = "Chorus: Hold on. Verse 1: We met. Chorus."
    assert parse_lines(text) == ["Hold on.", "We met.", "Hold on."]


def test_numbered_verse_is_repeated():
    text = "[Verse 1]\nWe met\n[Verse 2]\nWe left\n(repeat verse 1)"
    assert parse_lines(text) == ["We met", "We left", "We met"]


def test_second_stanza_is_the_chorus_if_only_its_repeat_is_tagged():
    text = "We met\n\nHold on\n\nWe left\n\n(repeat chorus)"
    assert parse_lines(text) == ["We met", "Hold on", "We left", "Hold on"]


@pytest.mark.parametrize(
    "marker",
    ["(x2)", "x2", "[2x]", "×2", "(X 2)", "(repeat)", "(twice)", "(2 times)", "- x2", "x2."],
)
def test_repeat_after_a_line_repeats_the_line(marker):
    assert parse_lines(f"We met\nHold on {marker}") == ["We met", "Hold on", "Hold on"]


@pytest.mark.parametrize(
    "text",
    [
        "[Chorus x2]\nHold on\nTo me",
        "Chorus (x2):\nHold on\nTo me",
        "[Chorus] x2\nHold on\nTo me",
        "Chorus (repeat twice)\nHold on\nTo me",
        "Hold on\nTo me\n(x2)",
    ],
)
def test_repeat_in_a_header_or_own_row_repeats_the_section(text):
    assert parse_sections(text) == [("chorus", ["Hold on", "To me"])] * 2


@pytest.mark.parametrize("text", ["Hold on (x999999999)", "[Chorus x150]\nHold on (x150)"])
def test_excessive_repeat_is_an_error(text):
    with pytest.raises(RepeatLimitError):
        parse_lyrics(text)


@pytest.mark.parametrize(
    "direction",
    [
        "(guitar solo)",
        "[Instrumental]",
        "*epic sax solo*",
        "Piano solo",
        "[Break]",
        "Guitar solo here",
        "Instrumental - 8 bars",
    ],
)
def test_instrumental_direction_adds_a_passage(direction):
    assert parse_sections(f"We met\n{direction}\nHold on") == [
        ("verse", ["We met"]),
        ("instrumental", []),
        ("verse", ["Hold on"]),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "(softly) Hold on",
        "Hold (whispered) on",
        "Hold on\n(fade out)",
        "[dreamy synth pads]\nHold on",
        "Hold on *laughs*",
        "(music builds)\nHold on\n(hold the last note)",
        "Hold on\n[End]",
    ],
)
def test_delivery_direction_is_not_sung(text):
    assert parse_sections(text) == [("verse", ["Hold on"])]


@pytest.mark.parametrize(
    "line",
    [
        "Hold on (oh yeah)",
        "(oh yeah)",
        "(one more time)",
        "We'll make it (together)",
        "Flying solo (solo)",
        "(across the bridge)",
        "The bridge",
        "Repeat",
        "Sing the chorus with me",
        "Dear Mum: thank you",
        "Key: to my heart",
        "Happy birthday [Sarah]",
        "[Oh, I love you]",
        "(She's the chorus of the dawn)",
        "I *really* do",
        "1, 2, 3, 4",
        "Driving your 4 x 4",
        "Man - what a ride",
        "It's f**king great",
    ],
)
def test_lyric_that_resembles_a_direction_is_sung(line):
    assert parse_sections(line) == [("verse", [line])]


@pytest.mark.parametrize(
    "text",
    [
        "[Male]\nWe met\n[Female]\nWe left\n[Both]\nHold on",
        "Him: We met\nHer: We left\nTogether: Hold on",
        "(M) We met\n(F) We left\n(M & F) Hold on",
        "We met (male)\nWe left (female)\nHold on (both)",
        "[Verse 1: Male]\nWe met\nVerse 2 (Female)\nWe left\n[Chorus - Male / Female]\nHold on",
        "(Male: We met)\n[Female: We left]\n(Both) Hold on",
        "HIM\nWe met\nHER\nWe left\nBOTH\nHold on",
        "Man - We met\nWoman - We left\nBoth - Hold on",
        "M: We met\nW: We left\nM/W: Hold on",
        "Groom: We met\nBride: We left\nBoth: Hold on",
        "Verse 1 - Dad sings\nWe met\nVerse 2 - Mum sings\nWe left\nChorus - all\nHold on",
        "[Male] We met [Female] We left [Duet] Hold on",
    ],
)
def test_voice_directions_assign_singers(text):
    assert parse_singers(text) == [Singer.MALE, Singer.FEMALE, Singer.BOTH]


def test_voice_lasts_until_the_next_header():
    text = "[Male]\n[Verse]\nWe met\nWe left\n[Chorus]\nHold on"
    assert parse_singers(text) == [Singer.MALE, Singer.MALE, None]


def test_repeated_chorus_takes_the_voice_of_its_header():
    assert parse_singers("[Chorus: Male]\nHold on\n[Chorus: Both]") == [Singer.MALE, Singer.BOTH]


@pytest.mark.parametrize("row", ["(Spoken: Happy birthday)", "[Backing vocals: Happy birthday]"])
def test_lyrics_inside_a_direction_are_sung(row):
    assert parse_lines(row) == ["Happy birthday"]


def test_description_inside_a_direction_is_not_sung():
    assert parse_lines("[Vocals: warm, breathy]\nHold on") == ["Hold on"]


@pytest.mark.parametrize("label", ["Both", "Ann & Ben"])
def test_names_of_two_singers_are_not_sung(label):
    text = f"Ann: We met\nBen: We left\n{label}: Hold on"
    assert parse_lines(text) == ["We met", "We left", "Hold on"]


def test_names_that_may_be_addressed_are_sung():
    lines = ["Mum: you held me", "Dad: you taught me"]
    assert parse_lines("\n".join(lines)) == lines


@pytest.mark.parametrize("direction", ["(repeat last line)", "Last line x2"])
def test_last_line_is_repeated(direction):
    assert parse_lines(f"We met\nHold on\n{direction}") == ["We met", "Hold on", "Hold on"]


def test_last_two_lines_are_repeated():
    text = "We met\nHold on\nTo me\n(repeat last two lines)"
    assert parse_lines(text) == ["We met", "Hold on", "To me", "Hold on", "To me"]


def test_lone_line_above_the_first_verse_is_sung_as_an_intro():
    assert parse_sections("Our Song\n\nVerse 1\nWe met") == [
        ("intro", ["Our Song"]),
        ("verse", ["We met"]),
    ]


@pytest.mark.parametrize("tag", ["[Intro]", "Male:"])
def test_direction_words_after_a_tag_are_sung(tag):
    assert parse_lines(f"{tag} One two three four") == ["One two three four"]
