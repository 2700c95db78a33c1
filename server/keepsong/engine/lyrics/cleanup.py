"""Removal of the typography, markup and metadata that pasted lyrics carry."""

import re

from keepsong.engine.lyrics.boilerplate import remove_boilerplate
from keepsong.engine.lyrics.chords import CHORD, remove_chords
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
METADATA_ROW_PATTERN = re.compile(
    r"\W*(?:(?:(?:song )?title|artist|genre|style|tempo|tuning|chords|strumming)\W{0,3}:"
    rf"|key: {CHORD}(?: m\w+)?$|capo:? \d"
    r"|(?:(?:written|lyrics|\w+ (?:and|&) (?:music|lyrics)) by:?|by:) (?-i:[A-Z])"
    r"|©|copyright \W*\d{4})",
    re.IGNORECASE,
)
MARKUP_PATTERN = re.compile(
    r"(?:https?://|www\.)\S+"
    r"|\[\d+:\d\d(?:[.:]\d+)?\]"  # The timestamps of karaoke files.
    r"|(?<![\w*])\*{2,}|\*{2,}(?![\w*])"  # Bold, but not "f**k".
    r"|^\s*(?:(?:[-–—•·◦▪●○☐☑✓*>]|#+)\s+)+"  # Bullets, quotation marks and headings.
)
NUMBERING_PATTERN = re.compile(r"^(?P<number>\d\d?|[IVX]+)(?:[.)](?: |$)|(?<=[IVX])$)")
# A slash separates lines, except inside brackets: "[Male / Female]".
LINE_SEPARATOR_PATTERN = re.compile(r" //? (?![^\[(]*[\])])|<br ?/?>")


def clean_rows(text: str) -> list[str]:
    """Return the rows of text with single spaces and plain punctuation. Blank rows are empty."""
    plain_text = remove_boilerplate(normalize_text(text).translate(PLAIN_PUNCTUATION))
    rows = [" ".join(row.split()) for row in remove_chords(plain_text.split("\n"))]
    return [
        " ".join(MARKUP_PATTERN.sub("", part).split())
        for row in remove_numbering(rows)
        if not METADATA_ROW_PATTERN.match(row)
        for part in LINE_SEPARATOR_PATTERN.split(row)
    ]


def remove_numbering(rows: list[str]) -> list[str]:
    """Remove list numbers, which count up from 1, unlike the age in "40. And still dancing"."""
    numbers = [match["number"] for match in map(NUMBERING_PATTERN.match, rows) if match]
    if numbers[:2] not in (["1", "2"], ["I", "II"]):
        return rows
    return [NUMBERING_PATTERN.sub("", row) for row in rows]
