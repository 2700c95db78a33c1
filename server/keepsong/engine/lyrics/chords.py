"""Removal of the chords and tablature of a chord sheet."""

import re

NOTE = "[A-G][#b♯♭]?"
EXTENSION = r"(?:sus|add|maj|[#b♯♭])\d\d?"
CHORD = (
    rf"{NOTE}(?:maj|min|dim|aug|sus|[m°+]|M(?=7))?\d{{0,2}}"
    rf"(?:{EXTENSION}|\({EXTENSION}\))?(?:/{NOTE})?"
)
# Chords with bar lines, beat marks and a repeat count, perhaps after a label such as "Intro:".
CHORD_ROW_PATTERN = re.compile(
    r"(?P<label>\[?(?i:intro|outro|solo|interlude|instrumental)[\]:])?[\s|]*+"
    rf"(?P<chords>(?>(?:\(?{CHORD}[)*]?|N\.C\.)(?:[\s|]++(?:[-./%][\s|]*+)*+|$))+)"
    r"(?:\(?(?:x\d|\dx)\)?\s*)?"
)
# "D A D" may be spelled letters, and "Am" a word. Wide gaps, bars or chord symbols rule that out.
CHORD_EVIDENCE_PATTERN = re.compile(r"\S\s{2,}\S|\S\S\s+\S|\S\s+\S\S|\|")
TABLATURE_ROW_PATTERN = re.compile(r"\s*[A-Ga-g]?[#b]?\s?[|:](?=.*--)[-\d|hpbrx/\\~()\s]+")
FINGERING_ROW_PATTERN = re.compile(rf"\s*(?:{CHORD}[\s:=-]+[xX\d](?:-?[xX\d]){{5}}\s*)+")


def remove_chords(rows: list[str]) -> list[str]:
    rows = [row for row in rows if not TABLATURE_ROW_PATTERN.fullmatch(row)]
    rows = [row for row in rows if not FINGERING_ROW_PATTERN.fullmatch(row)]
    return remove_inline_chords(remove_chord_rows(rows))


def remove_chord_rows(rows: list[str]) -> list[str]:
    """Remove each row of chords. A label remains, as a header that has no lines."""
    matches = [CHORD_ROW_PATTERN.fullmatch(row) for row in rows]
    if not any(match and has_chord_evidence(match) for match in matches):
        return rows
    remaining_rows = []
    for row, match in zip(rows, matches, strict=True):
        if not match:
            remaining_rows.append(row)
        elif match["label"]:
            remaining_rows += [match["label"], ""]
    return remaining_rows


def has_chord_evidence(match: re.Match[str]) -> bool:
    return bool(match["label"] or CHORD_EVIDENCE_PATTERN.search(match["chords"]))


def remove_inline_chords(rows: list[str]) -> list[str]:
    """Remove chords such as "[Am]". With no other chord, "[F]" is the female voice."""
    text = "\n".join(rows)
    if re.search(rf"\[(?!F\]){CHORD}\]", text):
        return [re.sub(rf"\[{CHORD}\]", "", row) for row in rows]
    # A letter in parentheses may be an echo, unless it is attached to the next word.
    if re.search(rf"\((?!F\)){CHORD}\)\w", text):
        return [re.sub(rf"\({CHORD}\)", "", row) for row in rows]
    return rows
