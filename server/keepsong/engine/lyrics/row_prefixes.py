"""Removal of prefixes that are recognized by their recurrence: numbers, times and singers."""

import re

from keepsong.engine.lyrics.directions import ANY_VOICE_LABEL, is_direction

NUMBERING_PATTERN = re.compile(r"^\(?(?P<number>\d\d?|[IVX]+|[a-z])(?:[.)](?: |$)|(?<=[IVX])$)")
TIMESTAMP_PATTERN = re.compile(r"^\(?(?P<minutes>\d\d?):\d\d\)?(?: [-–] | |$)")
SINGER_PATTERN = re.compile(r"^(?P<name>[A-Z]\w+):(?= |$)")


def remove_row_prefixes(rows: list[str]) -> list[str]:
    return replace_singer_names(remove_timestamps(remove_numbering(rows)))


def remove_numbering(rows: list[str]) -> list[str]:
    """Remove list numbers, which count up from 1, unlike the age in "40. And still dancing"."""
    numbers = [match["number"] for match in map(NUMBERING_PATTERN.match, rows) if match]
    if numbers[:2] not in (["1", "2"], ["I", "II"], ["a", "b"]):
        return rows

    def remove_list_number(match: re.Match[str]) -> str:
        number = match["number"]
        if numbers[0] == "1":
            return "" if number.isdigit() and int(number) <= len(numbers) else match[0]
        return match[0] if number.isdigit() else ""

    return [NUMBERING_PATTERN.sub(remove_list_number, row) for row in rows]


def remove_timestamps(rows: list[str]) -> list[str]:
    """Remove the times of a transcript, which start in minute 0, unlike times of day."""
    minutes = [int(match["minutes"]) for match in map(TIMESTAMP_PATTERN.match, rows) if match]
    if minutes[:2] != [0, 0]:
        return rows
    return [TIMESTAMP_PATTERN.sub("", row) for row in rows if not TIMESTAMP_PATTERN.fullmatch(row)]


def replace_singer_names(rows: list[str]) -> list[str]:
    """Replace "Ann:" and "Ben:" by a voice direction, if "Both:" shows that they are singers."""
    labels = {match["name"].lower() for match in map(SINGER_PATTERN.match, rows) if match}
    names = {label for label in labels if not is_direction(label)}
    if len(names) != 2 or labels.isdisjoint({"both", "together"}):
        return rows

    def replace_label(match: re.Match[str]) -> str:
        return f"[{ANY_VOICE_LABEL}]" if match["name"].lower() in names else match[0]

    return [SINGER_PATTERN.sub(replace_label, row) for row in rows]
