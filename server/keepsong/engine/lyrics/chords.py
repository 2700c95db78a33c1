"""Removal of the chords and tablature of a chord sheet."""

import re

from keepsong.engine.pronunciation.spelling import is_common_word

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
# "B E A" may be spelled letters. Wide gaps or longer chord symbols rule that out.
CHORD_EVIDENCE_PATTERN = re.compile(r"\S\s{2,}\S|\S\S\s+\S|\S\s+\S\S")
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
    """Return whether a row can only be chords, unlike "Em Em Em", "D  A  D" and "A  B  C"."""
    symbols = match["chords"].lower().split()
    if match["label"] or "|" in match["chords"]:
        return True
    spelling = "".join(symbols)
    if len(set(symbols)) == 1 or is_common_word(spelling) or "abcdefg".startswith(spelling):
        return False
    return CHORD_EVIDENCE_PATTERN.search(match["chords"]) is not None


def remove_inline_chords(rows: list[str]) -> list[str]:
    """Remove chords such as "[Am]". With no other chord, "[F]" is the female voice."""
    text = "\n".join(rows)
    if re.search(rf"(?<!\ba )(?<!\ban )\[(?!F\]){CHORD}\]", text):  # "an [A]" is a grade.
        return [re.sub(rf"\[{CHORD}\]", "", row) for row in rows]
    # A letter in parentheses may be an echo, unless it is attached to the next word.
    if re.search(rf"\((?!F\)){CHORD}\)\w", text):
        return [re.sub(rf"\({CHORD}\)", "", row) for row in rows]
    return rows
