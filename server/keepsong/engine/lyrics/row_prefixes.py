"""Removal of prefixes that are recognized by their recurrence: list numbers and timestamps."""

import re

NUMBERING_PATTERN = re.compile(r"^\(?(?P<number>\d\d?|[IVX]+|[a-z])(?:[.)](?: |$)|(?<=[IVX])$)")
TIMESTAMP_PATTERN = re.compile(r"^\(?(?P<minutes>\d\d?):\d\d\)?(?: [-–] | |$)")


def remove_row_prefixes(rows: list[str]) -> list[str]:
    return remove_timestamps(remove_numbering(rows))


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
