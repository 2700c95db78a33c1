"""The phrase bank: original lines, each with the conditions under which it suits a song.

In a data file, a header such as "[birthday|graduation !child]" lists the conditions of the phrases
below it: each must hold, "|" separates alternatives and "!" negates a tag. A row is one phrase, and
" / " separates its lines. "(word)" is optional, "{is|was}" is the wording for a living recipient
and for a memorial, and "<name>" is a slot.
"""

import itertools
import re
from collections.abc import Iterator, Mapping, Set
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from keepsong.engine.lyrics.writing.word_lists import load_table

DATA_DIRECTORY = Path(__file__).parent / "data"
LINE_SEPARATOR = " / "
OPTIONAL_PATTERN = re.compile(r"\((.+?)\)")
TENSE_PATTERN = re.compile(r"\{(.+?)\|(.+?)\}")
SLOT_PATTERN = re.compile(r"<(\w+)>")
KIND_TAGS = frozenset({"memory", "trait", "memory|trait", "wish", "idea", "ending"})

Lines = tuple[str, ...]


@dataclass(frozen=True)
class PhraseGroup:
    conditions: tuple[str, ...]
    templates: tuple[str, ...]

    def matches(self, tags: Set[str]) -> bool:
        return all(
            any(
                term[1:] not in tags if term.startswith("!") else term in tags
                for term in condition.split("|")
            )
            for condition in self.conditions
        )

    @property
    def specificity(self) -> int:
        """The count of the conditions that tie the group to some requests or stories only."""
        return sum("!" not in item and item not in KIND_TAGS for item in self.conditions)


@cache
def load_groups(collection: str) -> tuple[PhraseGroup, ...]:
    text = (DATA_DIRECTORY / f"{collection}.txt").read_text(encoding="utf-8")
    _, *parts = re.split(r"^\[(.*)\]$", text, flags=re.MULTILINE)
    return tuple(
        PhraseGroup(tuple(header.split()), tuple(filter(None, body.splitlines())))
        for header, body in zip(parts[::2], parts[1::2], strict=True)
    )


def list_templates(collection: str, tags: Set[str]) -> Iterator[tuple[str, int]]:
    """Yield each template of collection that suits tags, with the specificity of its group."""
    for group in load_groups(collection):
        for template in group.templates if group.matches(tags) else ():
            if find_excluding_tags(template).isdisjoint(tags):
                yield template, group.specificity


@cache
def find_excluding_tags(template: str) -> frozenset[str]:
    patterns = load_table(DATA_DIRECTORY / "exclusions.toml")
    texts = {template, OPTIONAL_PATTERN.sub(r"\1", template)}  # As in "(little) things".
    return frozenset(
        tag for tag in patterns for text in texts if re.search(patterns[tag], text, re.IGNORECASE)
    )


@cache
def list_wordings(template: str, is_past: bool) -> tuple[Lines, ...]:
    """Return the lines of template with and without each optional part."""
    parts = OPTIONAL_PATTERN.split(TENSE_PATTERN.sub(r"\2" if is_past else r"\1", template))
    choices = [("", part) if index % 2 else (part,) for index, part in enumerate(parts)]
    texts = (" ".join("".join(selection).split()) for selection in itertools.product(*choices))
    return tuple(tuple(text.split(LINE_SEPARATOR)) for text in texts)


def list_all_templates() -> list[str]:
    groups = [group for path in DATA_DIRECTORY.glob("*.txt") for group in load_groups(path.stem)]
    return [template for group in groups for template in group.templates]


def list_all_lines() -> set[str]:
    """Return every wording of every line in the bank, with its slots unfilled."""
    return {
        line
        for template, is_past in itertools.product(list_all_templates(), (False, True))
        for lines in list_wordings(template, is_past)
        for line in lines
    }


def fill_slots(lines: Lines, slots: Mapping[str, str]) -> Lines | None:
    """Return lines with their slots filled, or None if slots lacks a value."""
    if not all(slots.get(name) for line in lines for name in SLOT_PATTERN.findall(line)):
        return None
    return tuple(SLOT_PATTERN.sub(lambda match: slots[match[1]], line) for line in lines)
