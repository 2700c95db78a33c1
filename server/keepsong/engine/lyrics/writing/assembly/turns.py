"""The last chorus's turn toward the wish, which replaces the half that is not the hook."""

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.bank.phrases import LINE_SEPARATOR, Lines
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MIN_LINE_SYLLABLES,
    count_syllables,
    have_similar_length,
)


def write_turned_chorus(
    chorus: Candidate, catalog: PhraseCatalog, picker: PhrasePicker
) -> Lines | None:
    """Return the hook of chorus with a turn, or None if no turn fits its tune and its rhyme."""
    starts_with_hook = "<name>" in "".join(chorus.template.split(LINE_SEPARATOR)[:2])
    halves = (chorus.lines[:2], chorus.lines[2:])
    hook, replaced = halves if starts_with_hook else halves[::-1]
    openings = filter_by_length(catalog.list_candidates("turns/openings"), replaced[0])
    rhymes = catalog.list_rhymes("turns/endings", frozenset(), hook[1]) if openings else []
    endings = filter_by_length(rhymes, replaced[1], hook[1])
    if not endings:
        return None
    turn = picker.pick_lines(openings) + picker.pick_lines(endings)
    return hook + turn if starts_with_hook else turn + hook


def filter_by_length(candidates: list[Candidate], *reference_lines: str) -> list[Candidate]:
    """Return the singable one-line candidates that are about as long as all reference_lines."""
    return [
        candidate
        for candidate in candidates
        if MIN_LINE_SYLLABLES <= count_syllables(candidate.lines[0]) <= MAX_LINE_SYLLABLES
        and all(have_similar_length(candidate.lines[0], line) for line in reference_lines)
    ]
