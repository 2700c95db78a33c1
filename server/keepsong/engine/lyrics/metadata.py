"""Removal of rows that describe a song, such as "Key: G" and "Written by Ann Lee"."""

import re
from collections.abc import Sequence
from itertools import takewhile

from keepsong.engine.lyrics.chords import CHORD
from keepsong.engine.lyrics.directions import has_lyric_word, is_bare_header, normalize_words
from keepsong.engine.lyrics.markup import remove_row_markup

NAME = r"(?!(?:the|an?|my|your|our)\b)(?-i:[A-Z])[\w.'-]*"
CREDIT = r"(?:written|composed|lyrics|(?:words|music|lyrics) (?:and|&) (?:music|lyrics)) by"
AUTHORS = rf"{NAME}(?:(?:,| and| &| /)? {NAME})*+(?: for (?!you|me|us).*|\W*(?:\d{{4}}\W*)?)$"
TUNE = r"(?:sung |sing )?to the tune of:? "
FIELD_SEPARATOR = r"(?:\W{0,3}:| [-–—] )"
TITLE = rf"(?:song )?title{FIELD_SEPARATOR}\W*(?-i:[A-Z\d])"

# Rows that are metadata at any position.
UNAMBIGUOUS_PATTERNS = {
    "key": rf"key: {CHORD}(?: m(?:aj|in)\w*)?(?:$|\W*[(,|])",
    "capo": r"capo(?::|(?: \d\w*(?: fret)?| on \w+ fret)(?:\W*$|\s*[(,|]))",
    "tuning": r"standard tuning$|tuning: (?:standard|drop|(?-i:[A-G] ?[A-G]))",
    "rhythm": r"(?:tempo|bpm|time signature): \W?\d|strumming(?: pattern)?: (?-i:[DU][DU -])",
    "tune": rf"{TUNE}(?:[\"'].*[\"']|{NAME}.*[)\]])\W*$",
    "credit": rf"(?:(?:{CREDIT}|(?:words |music )?by):|{CREDIT}(?= {NAME} {NAME})) {AUTHORS}",
    "lyrics_site": (
        rf"(?:song)?writer(?:s|\(s\)): {NAME} {NAME}|source: (?:musixmatch|lyricfind)"
        "|submit corrections$|thanks to .* for (?:adding|correcting) these lyrics"
    ),
    "statistics": r"(?:word|character) count: [\d,]+$",
    "copyright": r"(?:.* lyrics |copyright )?©",
}
# Rows that may also be lyrics: "Written by Fate", "Three Chords by Candlelight".
AMBIGUOUS_PATTERNS = {
    "title": TITLE,
    "tune": rf"{TUNE}[\"'].*[\"'] by |{TUNE}{NAME}|tune(?::| [-–—]) \W?(?-i:[A-Z])",
    "credit": rf"(?:{CREDIT}|(?:words|music) by(?= {NAME} {NAME})) {AUTHORS}",
    "chord_site": r".* (?-i:Chords|Tab) by (?-i:[A-Z])",
    "copyright": r"copyright \W*\d{4}|all rights reserved\W*$",
}
UNAMBIGUOUS_PATTERN = re.compile(rf"(?i)\W*(?:{'|'.join(UNAMBIGUOUS_PATTERNS.values())})")
AMBIGUOUS_PATTERN = re.compile(rf"(?i)\W*(?:{'|'.join(AMBIGUOUS_PATTERNS.values())})")
TITLE_PATTERN = re.compile(rf"(?i)\W*{TITLE}")
# Also ambiguous, and a lyric if the value has a lyric word: "Style: you've got it all".
FIELD_PATTERN = re.compile(
    r"(?i)\W*(?:(?:song )?title|artist|album|genre|(?:music(?:al)? )?style|mood|tempo|tuning"
    rf"|chords|strumming(?: pattern)?|difficulty){FIELD_SEPARATOR}(?P<value>.*)"
)


def remove_metadata(rows: list[str]) -> list[str]:
    """Remove unambiguous metadata, and ambiguous metadata above or below the lyrics."""
    plain_rows = [remove_row_markup(row) for row in rows]
    lyrics_indexes = range(find_lyrics_start(plain_rows), find_lyrics_end(plain_rows))
    return [
        rows[index]
        for index, row in enumerate(plain_rows)
        if not (UNAMBIGUOUS_PATTERN.match(row) if index in lyrics_indexes else may_be_metadata(row))
    ]


def find_lyrics_start(rows: Sequence[str]) -> int:
    """Return the index that follows the leading metadata, above which may be one title row."""
    title_index = next((index for index, row in enumerate(rows) if normalize_words(row)), 0)
    if not rows or is_bare_header(rows[title_index]):
        return 0
    start_index = title_index if may_be_metadata(rows[title_index]) else title_index + 1
    end_index = start_index + len(take_metadata_block(rows[start_index:]))
    is_above_header = end_index < len(rows) and is_bare_header(rows[end_index])
    if is_above_header or TITLE_PATTERN.match(rows[title_index]):
        return end_index
    return start_index + count_detached_rows(rows[start_index:])


def find_lyrics_end(rows: Sequence[str]) -> int:
    """Return the index of the trailing metadata, which excludes a section's only lines."""
    end_index = len(rows) - count_detached_rows(rows[::-1])
    if end_index and is_bare_header(rows[end_index - 1]):
        return end_index + len(list(takewhile(normalize_words, rows[end_index:])))
    return end_index


def count_detached_rows(rows: Sequence[str]) -> int:
    """Return the length of the leading metadata block, or 0 if it is one row of a stanza."""
    block = take_metadata_block(rows)
    is_in_stanza = sum(map(may_be_metadata, block)) == 1 and may_be_metadata(block[-1])
    return 0 if is_in_stanza else len(block)


def take_metadata_block(rows: Sequence[str]) -> list[str]:
    return list(takewhile(lambda row: may_be_metadata(row) or not normalize_words(row), rows))


def may_be_metadata(row: str) -> bool:
    if UNAMBIGUOUS_PATTERN.match(row) or AMBIGUOUS_PATTERN.match(row):
        return True
    field = FIELD_PATTERN.match(row)
    return field is not None and not has_lyric_word(field["value"])
