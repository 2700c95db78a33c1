"""Detection of rows that describe a song, such as "Key: G" and "Written by Ann Lee"."""

import re

from keepsong.engine.lyrics.chords import CHORD
from keepsong.engine.lyrics.directions import has_lyric_word

NAME = r"(?-i:[A-Z])[\w.'-]*"
METADATA_PATTERNS = {
    "title": r"(?:song )?title\W{0,3}:\W*(?-i:[A-Z\d])",
    "key": rf"key: {CHORD}(?: m(?:aj|in)\w*)?(?:$|\W*[(,|])|capo(?::| \d| on \w+ fret)",
    "tuning": "standard tuning$",
    "tune": rf"(?:sung |sing )?to the tune of:? (?:[\"']|{NAME}.*[)\]]\W*$)|tune: \W?{NAME}",
    "credit": (
        r"(?:(?:written|composed|lyrics|\w+ (?:and|&) (?:music|lyrics)) by:?|by:"
        rf"|(?:words|music) by(?::|(?= {NAME} {NAME}))) "  # Unlike "Music by Moonlight".
        rf"{NAME}(?:(?:,| and| &)? {NAME})*+(?: for .*|\W*(?:\d{{4}}\W*)?)$"
    ),
    "lyrics_site": (
        r"(?:song)?writer(?:s|\(s\)):|source: (?:musixmatch|lyricfind)|submit corrections$"
    ),
    "chord_site": r".* (?-i:Chords|Tab) by (?-i:[A-Z])",
    "copyright": r"(?:.* lyrics )?©|copyright \W*\d{4}|all rights reserved\W*$",
}
METADATA_PATTERN = re.compile(rf"\W*(?:{'|'.join(METADATA_PATTERNS.values())})", re.IGNORECASE)
# These labels may also open a line of lyrics: "Style: you've got it all".
FIELD_PATTERN = re.compile(
    r"\W*(?:(?:song )?title|artist|album|genre|(?:music(?:al)? )?style|mood|tempo|bpm|tuning"
    r"|time signature|chords|strumming(?: pattern)?|difficulty)\W{0,3}:(?P<value>.*)",
    re.IGNORECASE,
)


def is_metadata(row: str) -> bool:
    if METADATA_PATTERN.match(row):
        return True
    field = FIELD_PATTERN.match(row)
    return field is not None and not has_lyric_word(field["value"])
