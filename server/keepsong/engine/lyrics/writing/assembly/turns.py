"""The last chorus's turn toward the wish, which replaces the half that is not the hook."""

from collections.abc import Iterator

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
    openings = list(list_fitting(catalog.list_candidates("turns/openings"), replaced[0]))
    rhymes = catalog.list_rhymes("turns/endings", frozenset(), hook[1]) if openings else []
    endings = list(list_fitting(rhymes, replaced[1], hook[1]))
    if not endings:
        return None
    turn = picker.pick_lines(openings) + picker.pick_lines(endings)
    return hook + turn if starts_with_hook else turn + hook


def list_fitting(candidates: list[Candidate], *models: str) -> Iterator[Candidate]:
    """Yield the singable one-line candidates whose length is similar to that of each of models."""
    for candidate in candidates:
        (line,) = candidate.lines
        is_singable = MIN_LINE_SYLLABLES <= count_syllables(line) <= MAX_LINE_SYLLABLES
        if is_singable and all(have_similar_length(line, model) for model in models):
            yield candidate
