import unicodedata

import pytest

from keepsong.engine.lyrics.line_breaking import MAX_LINE_SYLLABLE_COUNT
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.pronunciation.pronouncer import count_syllables
from tests.support.text_stages import parse_lines, parse_sections

VERSE = ["We met at Zoë's door", 'You said "hello" to me']
CHORUS = ["Hold on, we're nearly home", "Hold on a little more"]
CLEAN_TEXT = "\n".join([*VERSE, "", "[Chorus]", *CHORUS])
PASTED_TEXTS = {
    "crlf": CLEAN_TEXT.replace("\n", "\r\n"),
    "line_separator": CLEAN_TEXT.replace("\n", "\u2028"),
    "curly_quotes": CLEAN_TEXT.replace("'", "’").replace('"hello"', "“hello”"),
    "non_breaking_spaces": CLEAN_TEXT.replace(" ", "\u00a0"),
    "outer_blank_lines": f"\n\n{CLEAN_TEXT}\n \n\n",
    "byte_order_mark": f"\ufeff{CLEAN_TEXT}",
    "decomposed_accents": unicodedata.normalize("NFD", CLEAN_TEXT),
    "indented": CLEAN_TEXT.replace("\n", "  \n\t"),
    "double_spaced": CLEAN_TEXT.replace("\n", "\n\n"),
    "quoted_email": "> " + CLEAN_TEXT.replace("\n", "\n> "),
    "slashes": CLEAN_TEXT.replace("door\n", "door / "),
    "bold": CLEAN_TEXT.replace("nearly home", "**nearly home**"),
    "credits": f"Title: Home\nWritten by Ann Lee\n{CLEAN_TEXT}\nhttps://example.com/home",
    "chord_rows": CLEAN_TEXT.replace("Hold", "G   D/F#  Em7\nHold"),
    "inline_chords": CLEAN_TEXT.replace("nearly", "[Am]near[F]ly"),
    "chord_sheet_metadata": f"Key: G\nCapo 2\nTuning: standard\nG   Em\n{CLEAN_TEXT}",
    "bar_lines": CLEAN_TEXT.replace("Hold", "| G . . . | C / / / | x2\nHold"),
    "tablature": f"e|---0---2h3---|\nB|---1---3-----|\n{CLEAN_TEXT}",
    "extended_chords": CLEAN_TEXT.replace("Hold", "Cadd9 F#m7b5 A7sus4\nHold"),
    "chords_in_parentheses": CLEAN_TEXT.replace("nearly", "(Am)near(F)ly"),
    "page_number": CLEAN_TEXT.replace("door\n", "door\nPage 1 of 2\n"),
    "mail_header": f"From: ann@example.com\nSubject: song\n\n{CLEAN_TEXT}",
    "edited_message": f"{CLEAN_TEXT} <This message was edited>",
    "abbreviated_headers": "Vs 1\n" + CLEAN_TEXT.replace("[Chorus]", "CH"),
    "checklist": CLEAN_TEXT.replace("Hold", "☐ Hold"),
    "ios_chat": CLEAN_TEXT.replace("Hold", "[08/01/2027, 14:32:10] Ann: Hold"),
    "android_chat": f"1/8/27, 2:32\u202fPM - Ann Lee: {CLEAN_TEXT}",
    "mail_signature": f"{CLEAN_TEXT}\n\nSent from my iPhone",
    "lyrics_site": f"12 Contributors\nHome Lyrics\n{CLEAN_TEXT}\nYou might also like\n3Embed",
    "chatbot": f"Sure! Here's a song:\n\n{CLEAN_TEXT}\n\nLet me know if you'd like any changes!",
    "timestamps": CLEAN_TEXT.replace("Hold", "[00:12.50]Hold"),
    "numbered": CLEAN_TEXT.replace("We met", "1. We met").replace("You said", "2. You said"),
}


@pytest.mark.parametrize("variant", PASTED_TEXTS)
def test_pasted_text_gives_the_same_lyrics_as_clean_text(variant):
    assert parse_sections(PASTED_TEXTS[variant]) == [("verse", VERSE), ("chorus", CHORUS)]


def test_subtitle_cues_are_not_sung():
    cue = "00:00:01,000 --> 00:00:04,000"
    text = f"1\n{cue}\n{VERSE[0]}\n\n2\n{cue}\n{VERSE[1]}"
    assert parse_sections(text) == [("verse", VERSE)]


def test_roman_stanza_numbers_are_not_sung():
    assert parse_lines("\n".join(["I.", *VERSE, "", "II.", *CHORUS])) == VERSE + CHORUS


def test_byline_is_not_sung():
    assert parse_lines("\n".join(["Home", "by Ann Lee", "", *VERSE])) == ["Home", *VERSE]


def test_labelled_chord_row_is_an_instrumental_section():
    sections = parse_sections("\n".join(["Intro: G C D x2", *VERSE]))
    assert sections == [("intro", []), ("verse", VERSE)]


@pytest.mark.parametrize(
    "line",
    [
        "Sent from my heart to yours",
        "Here's a song for you",
        "Let me know if you need me",
        "You might also like the rain",
        "Ch ch ch changes",
        "D A D",
        "by Lake Louise",
    ],
)
def test_lyric_that_resembles_boilerplate_is_sung(line):
    lines = [line, *VERSE, line]
    assert parse_lines("\n".join(lines)) == lines


def test_forty_distinct_lines_are_kept_in_order():
    lines = [f"We walked mile {number} together" for number in range(40)]
    assert parse_lines("\n".join(lines)) == lines


def test_long_stanza_is_divided_into_verses():
    lyrics = parse_lyrics("\n".join(f"Mile {number}" for number in range(14)))
    assert [len(section.lines) for section in lyrics.sections] == [4, 4, 6]


def test_recurring_stanza_is_a_chorus_despite_small_changes():
    stanzas = [
        VERSE,
        CHORUS,
        ["The years went by"],
        [CHORUS[0].upper(), "Hold on a little longer!"],
    ]
    sections = parse_sections("\n\n".join(map("\n".join, stanzas)))
    assert [kind for kind, _ in sections] == ["verse", "chorus", "verse", "chorus"]


def test_chorus_is_found_without_blank_lines():
    second_verse = ["The years went by", "The children grew", "The garden too"]
    assert parse_sections("\n".join(VERSE + CHORUS + second_verse + CHORUS)) == [
        ("verse", VERSE),
        ("chorus", CHORUS),
        ("verse", second_verse),
        ("chorus", CHORUS),
    ]


def test_paragraph_is_broken_between_sentences():
    lines = [
        "You taught me how to ride a bike.",
        "We rode to Dr. Miller's farm,",
        "and laughed until the sun went down.",
    ]
    assert parse_lines(" ".join(lines)) == lines


def test_unpunctuated_paragraph_is_broken_between_clauses():
    lines = [
        "i remember the summer day",
        "that we met down by the river",
        "when the sun was going down",
        "oh my darling hold me tight",
    ]
    assert parse_lines(" ".join(lines)) == lines


def test_capitals_restore_lost_line_breaks():
    lines = ["Morning light on the window", "Coffee warm in your hand", "The radio plays our song"]
    assert parse_lines(" ".join(lines)) == lines


@pytest.mark.parametrize(
    "text", ["la-" * 60, "love,joy,hope," * 20, "1987 " * 20, "everybody " * 30]
)
def test_every_line_fits_one_breath(text):
    assert max(map(count_syllables, parse_lines(text))) <= MAX_LINE_SYLLABLE_COUNT
