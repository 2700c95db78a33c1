"""Protection of an acrostic's initials, which resemble chords and voice directions."""

import re

from keepsong.engine.pronunciation.english import look_up_word

ENCLOSED_INITIAL_PATTERN = re.compile(r"^[\[(]([A-Z])[\])]([a-z]+)")  # "(A)mazing"
LABEL_PATTERN = re.compile(r"^([A-Z]):(?= )")  # "M: is for the memories"
VOICE_INITIALS = frozenset("MFWB")


def normalize_acrostics(rows: list[str]) -> list[str]:
    return replace_label_colons(unwrap_initials(rows))


def unwrap_initials(rows: list[str]) -> list[str]:
    """Remove the delimiters of initials, if there are several and each one completes a word."""
    words = [match[1] + match[2] for match in map(ENCLOSED_INITIAL_PATTERN.match, rows) if match]
    if len(words) < 2 or not all(look_up_word(word.lower()) for word in words):
        return rows
    return [ENCLOSED_INITIAL_PATTERN.sub(r"\1\2", row) for row in rows]


def replace_label_colons(rows: list[str]) -> list[str]:
    """Replace "M:" by "M -", if another row's letter shows that the letters are not voices."""
    if {match[1] for match in map(LABEL_PATTERN.match, rows) if match} <= VOICE_INITIALS:
        return rows
    return [LABEL_PATTERN.sub(r"\1 -", row) for row in rows]
