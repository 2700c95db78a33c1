"""Lyrics that resemble boilerplate, metadata, chords or directions are sung."""

import pytest

from keepsong.engine.lyrics.formatter import format_lyrics
from keepsong.engine.lyrics.parser import parse_lyrics
from tests.support.text_stages import parse_lines

VERSE = ["We met beside the door", "You said hello to me"]
AMBIGUOUS_LINES = [
    # Chatbots
    "Here's a song for you",
    "Sure, here's my heart",
    "Sure, here's a song for you",
    "Let me know if you still love me",
    "Let me know if the weather changes",
    "Let me know if you want another verse.",
    "Would you like another version of me",
    # Messages and sites
    "Sent from above",
    "Sent from my heart to yours",
    "Sent from my iPhone at three a.m.",
    "From: the day we met",
    "On Sunday at 9:30 you wrote:",
    "12-25 7:00 - Christmas: you came",
    "This email says it's confidential",
    "You might also like",
    "Page 1 of 100",
    "Today at 9:41 you came",
    "#blessed",
    # Metadata
    "by Lake Louise",
    "Written by Fate",
    "Written by God above",
    "WRITTEN BY THE STARS ABOVE",
    "Music by Moonlight",
    "Wine And Music By The Sea",
    "Style: you've got it all",
    "Mood: happy as can be",
    "Capo 2 and a worn out string",
    "Three Chords by Candlelight",
    "Songwriters: they never got you right",
    # Chords
    "D A D",
    "Em Em Em",
    "You got an [A] in love",
    # Markup and prefixes
    "It's me&not you, I <3 R&B",
    "Awww...you're so sweet",
    "# 1 Dad",
    "7:15 and the kettle's on",
    # Directions
    "Ch ch ch changes",
    "Girl: you are my world",
    "*Everyone* loves you",
    "(Together again)",
    "You make me *laugh*",
    "My heart won't (break)",
    "You're my song (on repeat)",
    "(Never spoken)",
    "Repeat and repeat",
    "Love you x100",
    "Eat - sleep - repeat",
    "Wife: the best word I know",
    "Verse 1 was all about you",
    "Bridge of sighs and summer skies",
    "Together",
    "All together now",
    "You drove a BMW X5",
]


@pytest.mark.parametrize("line", AMBIGUOUS_LINES)
def test_ambiguous_line_is_sung_at_any_position(line):
    lines = [line, VERSE[0], line, VERSE[1], line]
    assert parse_lines("\n".join(lines)) == lines


@pytest.mark.parametrize("line", AMBIGUOUS_LINES)
def test_ambiguous_line_is_sung_after_formatting(line):
    lyrics = parse_lyrics("\n".join([line, *VERSE, line, "", *VERSE, line]))
    assert parse_lyrics(format_lyrics(lyrics)) == lyrics


@pytest.mark.parametrize(
    "stanza",
    [
        ["Sure, here's a song for you"],
        ["Here's to the song we danced to:"],
        ["Do you want to make it more than friends?"],
        ["Let me know when your eyes adjust."],
        ["# 1 Dad"],
        ["We were married", "by Lake Louise"],
        ["From: the day we met", "To: the end of time", "Subject: you and me"],
    ],
)
def test_ambiguous_first_or_last_stanza_is_sung(stanza):
    text = "\n".join([*stanza, "", *VERSE, "", *stanza])
    assert parse_lines(text) == stanza + VERSE + stanza


def test_ambiguous_metadata_under_a_header_is_sung():
    lines = ["Title: World's Best Dad", "Written by Fate"]
    assert parse_lines(f"[Intro]\n{lines[0]}\n\n[Outro]\n{lines[1]}") == lines


def test_section_that_consists_of_ambiguous_metadata_is_sung():
    lines = ["Title: World's Best Dad", "Style: socks and sandals"]
    assert parse_lines("\n".join([*VERSE, "[Outro]", *lines])) == VERSE + lines


@pytest.mark.parametrize("row", ["Written by Mum", "Mood: Warm", "All rights reserved"])
def test_ambiguous_metadata_apart_from_the_lyrics_is_not_sung(row):
    assert parse_lines("\n".join([row, "", *VERSE, "", row])) == VERSE


@pytest.mark.parametrize("letters", ["D A D", "A B C"])
def test_widely_spaced_letters_are_not_chords(letters):
    assert parse_lines(letters.replace(" ", "   ")) == [letters]


@pytest.mark.parametrize("text", ["(M)agical\n(A)mazing", "[M]agical\n[A]mazing"])
def test_acrostic_keeps_its_enclosed_initials(text):
    assert parse_lines(text) == ["Magical", "Amazing"]


def test_acrostic_label_is_not_a_voice():
    assert parse_lines("M: is for music\nU: is for us") == ["M - is for music", "U - is for us"]


def test_age_after_a_numbered_list_is_sung():
    assert parse_lines("1. We met\n2. We left\n40. Still dancing")[-1] == "40. Still dancing"


@pytest.mark.parametrize(
    "rows", [["Home", "", *VERSE, "", "Home"], ["Home", "", VERSE[0], "", VERSE[1]]]
)
def test_title_is_sung_if_other_lone_lines_resemble_it(rows):
    assert parse_lyrics("\n".join(rows), "Home").sections[0].lines[0].text == "Home"
