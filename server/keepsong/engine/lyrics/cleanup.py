"""Conversion of pasted text to rows that hold only lyrics and directions."""

import re
import unicodedata

from keepsong.engine.lyrics.acrostics import normalize_acrostics
from keepsong.engine.lyrics.boilerplate import remove_boilerplate
from keepsong.engine.lyrics.chords import remove_chords
from keepsong.engine.lyrics.labels import convert_labels
from keepsong.engine.lyrics.markup import convert_html, remove_block_markup, remove_row_markup
from keepsong.engine.lyrics.metadata import remove_metadata
from keepsong.engine.lyrics.row_prefixes import remove_row_prefixes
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
# Ligatures, full-width letters, and the mathematical letters that imitate fonts on social media.
STYLED_LETTERS_PATTERN = re.compile("[\ufb00-\ufb06\uff10-\uff5a\U0001d400-\U0001d7ff]+")
# A Markdown heading or bold row whose subtitle is in title case: "**Verse 2: The College Years**".
SUBTITLED_HEADER_PATTERN = re.compile(
    r"^(?:#+ |\*\*)+((?i:verse \w+|chorus|bridge|intro|outro)(?::| [-–—])"
    r"(?: (?:\W?[A-Z\d][^\s*]*|a|and|in|of|the|to|&))+)(?:\*\*)?$"
)
# A slash or bar separates lines, except inside brackets: "[Male / Female]".
LINE_SEPARATOR_PATTERN = re.compile(
    r"(?: (?://?|\|) |(?<=[a-z]{3})/ ?(?=[A-Z][^\s/]* [^\s/]+ ))(?![^\[(]*[\])])"
)


def clean_rows(text: str) -> list[str]:
    """Return the rows of text with single spaces and plain punctuation. Blank rows are empty."""
    rows = [SUBTITLED_HEADER_PATTERN.sub(r"[\1]", row) for row in extract_content_rows(text)]
    parts = [part for row in rows for part in LINE_SEPARATOR_PATTERN.split(row)]
    return convert_labels(remove_row_prefixes([remove_row_markup(part) for part in parts]))


def extract_content_rows(text: str) -> list[str]:
    """Return the rows that are not boilerplate, chords or metadata, with their row markup."""
    text = remove_block_markup(normalize_text(convert_html(normalize_text(text))))
    text = remove_boilerplate(normalize_typography(text))
    rows = remove_chords(normalize_acrostics(text.split("\n")))
    return remove_metadata([" ".join(row.split()) for row in rows])


def normalize_typography(text: str) -> str:
    text = STYLED_LETTERS_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return "\n".join(row.rstrip() for row in text.translate(PLAIN_PUNCTUATION).split("\n"))
