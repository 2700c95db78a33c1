"""Removal of the typography, markup and metadata that pasted lyrics carry."""

import re

from keepsong.text import normalize_text

PLAIN_PUNCTUATION = str.maketrans(
    {
        **dict.fromkeys("‘’‚‛ʼ`´", "'"),
        **dict.fromkeys("“”„«»", '"'),
        **dict.fromkeys("‐‑", "-"),
        **dict(zip("（）［］【】：", "()[][]:", strict=True)),
        **dict.fromkeys("\u200e\u200f\u202a\u202b\u202c\u2066\u2067\u2068\u2069\ufffc", ""),
        "…": "...",
    }
)
CHORD = r"[A-G][#b]?(?:m|maj|min|dim|aug|sus|add)?\d{0,2}(?:sus\d)?(?:/[A-G][#b]?)?"
CHORD_ROW_PATTERN = re.compile(rf"[\s|]*(?:{CHORD}(?:[\s|]+|$))+")
# "D A D" may be spelled letters, and "Am" a word. Wide gaps or chord symbols rule that out.
CHORD_EVIDENCE_PATTERN = re.compile(r"\S\s{2,}\S|\S\S\s+\S|\S\s+\S\S")
METADATA_ROW_PATTERN = re.compile(
    r"\W*(?:(?:(?:song )?title|artist|genre|style|tempo)\W{0,3}:"
    rf"|key: {CHORD}(?: m\w+)?$|capo:? \d"
    r"|(?:(?:written|lyrics|\w+ (?:and|&) (?:music|lyrics)) by:?|by:) (?-i:[A-Z])"
    r"|©|copyright \W*\d{4})",
    re.IGNORECASE,
)
MARKUP_PATTERN = re.compile(
    r"(?:https?://|www\.)\S+"
    r"|\[\d+:\d\d(?:[.:]\d+)?\]"  # The time stamps of karaoke files.
    r"|(?<![\w*])\*{2,}|\*{2,}(?![\w*])"  # Bold, but not "f**k".
    r"|^\s*(?:(?:[-–—•·*>]|#+)\s+)+"  # Bullets, quotation marks and headings.
)
# A slash separates lines, except inside brackets: "[Male / Female]".
LINE_SEPARATOR_PATTERN = re.compile(r" //? (?![^\[(]*[\])])|<br ?/?>")


def clean_rows(text: str) -> list[str]:
    """Return the rows of text with single spaces and plain punctuation. Blank rows are empty."""
    plain_text = normalize_text(text).translate(PLAIN_PUNCTUATION)
    rows = [" ".join(row.split()) for row in remove_chords(plain_text.split("\n"))]
    return [
        " ".join(MARKUP_PATTERN.sub("", part).split())
        for row in remove_numbering(rows)
        if not METADATA_ROW_PATTERN.match(row)
        for part in LINE_SEPARATOR_PATTERN.split(row)
    ]


def remove_chords(rows: list[str]) -> list[str]:
    """Remove the chord rows and inline chords, such as "[Am]", of a chord sheet."""
    chord_rows = set(filter(CHORD_ROW_PATTERN.fullmatch, rows))
    if any(map(CHORD_EVIDENCE_PATTERN.search, chord_rows)):
        rows = [row for row in rows if row not in chord_rows]
    # With no other chord, "[F]" is the female voice.
    if any(re.search(rf"\[(?!F\]){CHORD}\]", row) for row in rows):
        rows = [re.sub(rf"\[{CHORD}\]", "", row) for row in rows]
    return rows


def remove_numbering(rows: list[str]) -> list[str]:
    """Remove list numbers, which count up from 1, unlike the age in "40. And still dancing"."""
    pattern = re.compile(r"^(\d\d?)[.)](?: |$)")
    numbers = [match[1] for match in map(pattern.match, rows) if match]
    return [pattern.sub("", row) for row in rows] if numbers[:2] == ["1", "2"] else rows
