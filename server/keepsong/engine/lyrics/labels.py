"""Conversion of labels to bracketed directions, where other rows show that they are not lyrics."""

import re
from collections import ChainMap

from keepsong.engine.lyrics.directions import ANY_VOICE_LABEL, Direction, parse_direction

# "HER" on its own row, or "Both - " before lyrics.
VOICE_LABEL_PATTERN = re.compile(
    r"^(him|her|he|she|man|woman|male|female|boy|girl|both|together|all)(?: ?[-–—]?$| [-–—] )",
    re.IGNORECASE,
)
NAME = r"[A-Z]\w+(?: [12])?"
SINGER_LABEL_PATTERN = re.compile(rf"^(?P<name>{NAME})(?P<partner> (?:&|and|\+) {NAME})?:(?= |$)")
INLINE_HEADER_PATTERN = re.compile(
    r"^(verse \d|(?:pre-?)?chorus|bridge|outro) (?!(?:of|over|to|from|is|was|line)\b)"
    r"(?=[a-z][\w']* \w[\w']*,? \w)",
    re.IGNORECASE,
)
INITIAL_VOICE_PATTERN = re.compile(r"^(W|B|[MFW] ?[/&+] ?[MFW]):")
REFERENCE_PATTERN = re.compile(
    r"\W*(?:(?:same )?as (?:above|before)|same|repeat)\W*", re.IGNORECASE
)
CHORUS_HEADER_PATTERN = re.compile(r"\W*chorus\W*", re.IGNORECASE)
# Maps a confirming row to the ambiguous rows that it confirms, and those to their directions.
AMBIGUOUS_HEADERS = {
    "v1": {"c": "[Chorus]", "pc": "[Pre-Chorus]", "b": "[Bridge]"},
    "chorus": {"solo": "[Solo]", "ending": "[Outro]", "fade out": "[Fade out]"},
    "part 2": {f"part {number}": f"[Verse {number}]" for number in range(1, 10)},
}


def convert_labels(rows: list[str]) -> list[str]:
    rows = remove_chorus_references(convert_inline_headers(convert_ambiguous_headers(rows)))
    return convert_singer_names(convert_voice_labels(convert_initial_voices(rows)))


def convert_ambiguous_headers(rows: list[str]) -> list[str]:
    labels = [row.removesuffix(":").lower() for row in rows]
    headers = ChainMap(*(AMBIGUOUS_HEADERS[label] for label in AMBIGUOUS_HEADERS.keys() & labels))
    return [headers.get(label, row) for label, row in zip(labels, rows, strict=True)]


def convert_inline_headers(rows: list[str]) -> list[str]:
    """Convert "CHORUS Hold on to me", if the first verse's header also has no punctuation."""
    headers = [match[1].lower() for match in map(INLINE_HEADER_PATTERN.match, rows) if match]
    if "verse 1" not in headers:
        return rows
    return [INLINE_HEADER_PATTERN.sub(r"[\1] ", row) for row in rows]


def remove_chorus_references(rows: list[str]) -> list[str]:
    """Remove "(same as above)" if it is the only row of a chorus other than the first."""
    header_indexes = [
        index for index, row in enumerate(rows) if CHORUS_HEADER_PATTERN.fullmatch(row)
    ]
    reference_indexes = {
        index + 1
        for index in header_indexes[1:]
        if REFERENCE_PATTERN.fullmatch("".join(rows[index + 1 : index + 3]))
    }
    return [row for index, row in enumerate(rows) if index not in reference_indexes]


def convert_initial_voices(rows: list[str]) -> list[str]:
    """Convert "W:", "B:" and "M/W:", if another row starts with "M:"."""
    if not any(row.startswith("M:") for row in rows):
        return rows

    def convert_label(match: re.Match[str]) -> str:
        return "[Female]" if match[1] == "W" else "[Both]"

    return [INITIAL_VOICE_PATTERN.sub(convert_label, row) for row in rows]


def convert_voice_labels(rows: list[str]) -> list[str]:
    """Convert "HIM" to "[HIM]", if such labels name three voices, or two in capitals."""
    labels = [match[1] for match in map(VOICE_LABEL_PATTERN.match, rows) if match]
    min_singer_count = 2 if all(map(str.isupper, labels)) else 3
    if len({parse_direction(label).singer for label in labels}) < min_singer_count:
        return rows
    return [VOICE_LABEL_PATTERN.sub(r"[\1] ", row).strip() for row in rows]


def convert_singer_names(rows: list[str]) -> list[str]:
    """Convert "Ann:" and "Ben:", if "Both:" or "Ann & Ben:" shows that they are singers."""
    matches = [match for match in map(SINGER_LABEL_PATTERN.match, rows) if match]
    labels = {"both" if match["partner"] else match["name"].lower() for match in matches}
    names = {label for label in labels if parse_direction(label) == Direction()}
    if len(names) != 2 or labels.isdisjoint({"both", "together"}):
        return rows

    def convert_label(match: re.Match[str]) -> str:
        if match["name"].lower() not in names:
            return match[0]
        return "[Both]" if match["partner"] else f"[{ANY_VOICE_LABEL}]"

    return [SINGER_LABEL_PATTERN.sub(convert_label, row) for row in rows]
