import html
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
    "initial_headers": "V1\n" + CLEAN_TEXT.replace("[Chorus]", "C"),
    "misspelled_headers": "Vers 1\n" + CLEAN_TEXT.replace("[Chorus]", "Chours"),
    "table_columns": "Verse 1\t" + CLEAN_TEXT.replace("[Chorus]\n", "Chorus\t"),
    "line_numbers": CLEAN_TEXT.replace("We met", "1\tWe met").replace("You said", "2\tYou said"),
    "discord": f"ann_92 — Today at 8:15 PM\n{CLEAN_TEXT} (edited)",
    "slack": f"Ann Lee  10:42 AM\n{CLEAN_TEXT}",
    "message_status": f"Today 9:41 AM\n{CLEAN_TEXT}\nRead 10:32 PM",
    "hashtags": f"{CLEAN_TEXT}\n.\n.\n#birthday #love @ann.lee",
    "poem_signature": f"{CLEAN_TEXT}\n\n— Ann Lee, 2024",
    "lyrics_heading": f"Lyrics:\n{CLEAN_TEXT}",
    "dashed_fields": f"Title - Home\nGenre - country\n\n{CLEAN_TEXT}",
    "closing_kisses": f"{CLEAN_TEXT}\nxxx",
    "word_count": f"{CLEAN_TEXT}\n\nWord count: 21",
    "chatbot_interface": f"Thought for 6 seconds\n\n{CLEAN_TEXT}\n\nChatGPT can make mistakes.",
    "chatbot_emoji": f"Sure thing! 🎉 Here's a fun one:\n\n(Verse 1)\n{CLEAN_TEXT}",
    "unquoted_tune": f"To the tune of Jolene\n\n{CLEAN_TEXT}",
    "chatbot_notes": f"{CLEAN_TEXT}\n\n---\n\n**Performance notes:**\n- Keep it gentle",
    "chatbot_subtitle": f"# Home\n\n*A folk ballad for Zoë*\n\n{CLEAN_TEXT}",
    "checklist": CLEAN_TEXT.replace("Hold", "☐ Hold"),
    "ios_chat": CLEAN_TEXT.replace("Hold", "[08/01/2027, 14:32:10] Ann: Hold"),
    "android_chat": f"1/8/27, 2:32\u202fPM - Ann Lee: {CLEAN_TEXT}",
    "mail_signature": f"{CLEAN_TEXT}\n\nSent from my iPhone",
    "lyrics_site": f"12 Contributors\nHome Lyrics\n{CLEAN_TEXT}\nYou might also like\n3Embed",
    "chatbot": f"Sure! Here's a song:\n\n{CLEAN_TEXT}\n\nLet me know if you'd like any changes!",
    "timestamps": CLEAN_TEXT.replace("Hold", "[00:12.50]Hold"),
    "numbered": CLEAN_TEXT.replace("We met", "1. We met").replace("You said", "2. You said"),
    "lettered": CLEAN_TEXT.replace("We met", "a) We met").replace("You said", "b) You said"),
    "word_bullets": CLEAN_TEXT.replace("Hold", "o\tHold").replace("You", "\uf0b7\tYou"),
    "unspaced_bullets": CLEAN_TEXT.replace("Hold", "-Hold"),
    "html_paragraphs": f"<p>{'<BR/>'.join(VERSE)}</p><p><b>Chorus</b><br>{'<br>'.join(CHORUS)}</p>",
    "html_source": '<div class="a"><!-- b -->\n' + CLEAN_TEXT.replace("\n", "<br>\n") + "</div>",
    "html_divisions": "".join(f"<div>{row or '<br>'}</div>" for row in CLEAN_TEXT.split("\n")),
    "html_entities": html.escape(CLEAN_TEXT).replace("ë", "&euml;").replace(" ", "&nbsp;"),
    "html_escaped_twice": html.escape(html.escape(CLEAN_TEXT)),
    "json_line_breaks": CLEAN_TEXT.replace("\n", "\\n"),
    "code_block": f"Copy code\n```text\n{CLEAN_TEXT}\n```",
    "markdown_escapes": CLEAN_TEXT.replace("door", "door\\").replace("[", "\\["),
    "markdown_link": CLEAN_TEXT.replace("door", "[door](https://example.com/door)"),
    "markdown_table": (
        f"| Part | Lyrics |\n|---|---|\n| Verse | {'<br>'.join(VERSE)} |\n"
        f"| Chorus | {'<br>'.join(CHORUS)} |"
    ),
    "italics": CLEAN_TEXT.replace(VERSE[0], f"*{VERSE[0]}*").replace("nearly", "_nearly_"),
    "subtitled_header": CLEAN_TEXT.replace("[Chorus]", "**Chorus: The Long Road**"),
    "styled_letters": CLEAN_TEXT.replace("Chorus", "𝐂𝐡𝐨𝐫𝐮𝐬").replace("We", "Ｗｅ"),
    "unspaced_slashes": CLEAN_TEXT.replace("door\n", "door/"),
    "bold_metadata": f"**Key:** G major\n**Mood:** Warm\n**BPM:** 92\n\n{CLEAN_TEXT}",
    "tune": f'(to the tune of "You Are My Sunshine")\n{CLEAN_TEXT}',
    "chatbot_with_rules": (
        f"Here's a song for Zoë 🎂\n\n---\n\n{CLEAN_TEXT}\n\n---\n\n"
        "If you'd like, I can:\n- Make it funnier\n- Suggest chords\n\nJust let me know!"
    ),
    "chatbot_above_a_header": f"Sure! Here's a song for you 🎵\n\n[Verse 1]\n{CLEAN_TEXT}",
    "chat_notices": CLEAN_TEXT.replace("door", "door\n[08/01/2027, 14:33:10] Ann: image omitted"),
    "telegram_chat": f"Ann Lee, [8 Jan 2027 at 14:32:10]:\n{CLEAN_TEXT}",
    "forwarded_mail": (
        "---------- Forwarded message ---------\nFrom: Ann <ann@example.com>\nTo: Ben\n\n"
        f"{CLEAN_TEXT}\n\n-- \nAnn Lee\nann@example.com"
    ),
    "mail_reply": "On Fri, Jan 8, 2027 at 2:32 PM Ann wrote:\n>>"
    + CLEAN_TEXT.replace("\n", "\n>>"),
    "mail_disclaimer": f"{CLEAN_TEXT}\n\nThis email and any attachments are confidential.",
    "chord_fingerings": f"Home Chords by Ann Lee\nG 320003\nCadd9 x32030\n\n{CLEAN_TEXT}",
    "chord_symbols": CLEAN_TEXT.replace("Hold", "(Em)  Am7*  C(add9)  D°  B♭\nHold"),
    "chordpro": CLEAN_TEXT.replace("[Chorus]", "{soc}") + "\n{end_of_chorus}",
    "lyrics_site_advert": CLEAN_TEXT.replace(
        "door", "door\nSee Ann Live\nGet tickets as low as $45"
    ),
    "lyrics_site_credits": f"{CLEAN_TEXT}\nSongwriters: Ann Lee / Ben Lee\nHome lyrics © Lee Music",
    "transcript": CLEAN_TEXT.replace("We met", "0:12\nWe met").replace("You said", "0:15 You said"),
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


@pytest.mark.parametrize(
    "title_row",
    ["Home Again", "HOME AGAIN!", "🎵 “Home Again” 🎵", "Home Again Lyrics", "title: our home"],
)
def test_lone_title_is_not_sung(title_row):
    assert parse_lyrics(f"{title_row}\n\n{CLEAN_TEXT}", "Home Again") == parse_lyrics(CLEAN_TEXT)


@pytest.mark.parametrize("title_row", ["# Our Door", "🎵 **Our Door**", "<h1>Our Door</h1>"])
def test_heading_is_not_sung_whatever_the_title(title_row):
    assert parse_lines(f"{title_row}\nVerse 1\n{CLEAN_TEXT}") == VERSE + CHORUS


@pytest.mark.parametrize(
    "text",
    [
        f"Home again\n{CLEAN_TEXT}",
        f"[Intro]\nHome again\n\n{CLEAN_TEXT}",
        f"(spoken) Home again\n\n{CLEAN_TEXT}",
        "\n\n".join(["Home again", *VERSE, *CHORUS]),
        "Home again",
    ],
)
def test_first_line_that_is_also_the_title_is_sung(text):
    assert parse_lyrics(text, "Home Again").sections[0].lines[0].text == "Home again"


def test_byline_is_not_sung():
    assert parse_lines("\n".join(["Home", "by Ann Lee", "", *VERSE])) == ["Home", *VERSE]


def test_labelled_chord_row_is_an_instrumental_section():
    sections = parse_sections("\n".join(["Intro: G C D x2", *VERSE]))
    assert sections == [("intro", []), ("verse", VERSE)]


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
