"""The phrase bank: original lines, each with the conditions under which it suits a song.

In a data file, a header such as "[birthday|graduation !child]" lists the conditions of the phrases
below it: each must hold, "|" separates alternatives and "!" negates a tag. A row is one phrase, and
" / " separates its lines. "(word)" is optional, "{is|was}" is the wording for a living recipient
and for a memorial, and "<name>" is a slot. A lead-in starts with its pattern, as in "trade: ".

A collection such as "people/choruses" is the file people/choruses.txt and every file in the
directory people/choruses.
"""

import itertools
import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence, Set
from dataclasses import dataclass
from functools import cache, cached_property
from operator import itemgetter
from pathlib import Path
from typing import NamedTuple

from keepsong.engine.lyrics.writing.bank.labeled_files import (
    LABELS_BY_COLLECTION,
    read_labeled_text,
)
from keepsong.engine.lyrics.writing.stories.ideas.themes import THEME_TAG_PREFIX
from keepsong.engine.lyrics.writing.word_lists import load_table

DATA_DIRECTORY = Path(__file__).parent / "data"
LINE_SEPARATOR = " / "
PATTERN_SEPARATOR = ": "
OPTIONAL_PATTERN = re.compile(r"\((.+?)\)")
TENSE_PATTERN = re.compile(r"\{(.+?)\|(.+?)\}")
SLOT_PATTERN = re.compile(r"<(\w+)>")
KIND_TAGS = frozenset({"memory", "trait", "wish", "idea", "subject", "images", "ending"})
# Tags of circumstances whose few lines must win over the many general ones.
RARE_TAGS = frozenset(
    """absent apology baby_loss bereaved caregiving distressed estranged heartbroken helped
    ill memory_loss prayer recovering setback support terminal troubled""".split()
)
RARE_TAG_WEIGHT = 4
THEME_TAG_WEIGHT = 10  # A free idea takes its purpose's lines only when its theme has run out.
EXCLUSIONS = load_table(DATA_DIRECTORY / "exclusions.toml")

Lines = tuple[str, ...]


class Condition(NamedTuple):
    """Holds if any of present_tags applies, or any of absent_tags does not."""

    present_tags: frozenset[str]
    absent_tags: frozenset[str]


@dataclass(frozen=True, eq=False)
class PhraseGroup:
    conditions: tuple[Condition, ...]
    templates: tuple[str, ...]

    def matches(self, tags: Set[str]) -> bool:
        for present_tags, absent_tags in self.conditions:
            if present_tags.isdisjoint(tags) and absent_tags <= tags:
                return False
        return True

    @cached_property
    def specificity(self) -> int:
        """How closely the conditions tie the group to some requests or stories only."""
        return sum(
            min(map(get_tag_weight, present_tags))
            for present_tags, absent_tags in self.conditions
            if not (absent_tags or present_tags <= KIND_TAGS)
        )


def get_tag_weight(tag: str) -> int:
    if tag.startswith(THEME_TAG_PREFIX):
        return THEME_TAG_WEIGHT
    return RARE_TAG_WEIGHT if tag in RARE_TAGS else 1


@cache
def parse_condition(text: str) -> Condition:
    terms = text.split("|")
    return Condition(
        frozenset(term for term in terms if not term.startswith("!")),
        frozenset(term[1:] for term in terms if term.startswith("!")),
    )


@cache
def load_groups(collection: str) -> tuple[PhraseGroup, ...]:
    paths = [*DATA_DIRECTORY.glob(f"{collection}.txt"), *DATA_DIRECTORY.glob(f"{collection}/*.txt")]
    texts = [path.read_text(encoding="utf-8") for path in sorted(paths)]
    texts.append(read_labeled_text(collection))
    return tuple(group for text in texts for group in parse_groups(text))


def parse_groups(text: str) -> Iterator[PhraseGroup]:
    _, *parts = re.split(r"^\[(.*)\]$", text, flags=re.MULTILINE)
    for header, body in zip(parts[::2], parts[1::2], strict=True):
        yield PhraseGroup(tuple(map(parse_condition, header.split())), list_rows(body))


def list_rows(body: str) -> tuple[str, ...]:
    return tuple(row for row in body.splitlines() if row and not row.startswith("#"))


@cache
def index_groups(collection: str) -> Mapping[str | None, Sequence[int]]:
    """Return the group indexes by each tag that their first condition needs, or else by None."""
    indexes = defaultdict[str | None, list[int]](list)
    for index, group in enumerate(load_groups(collection)):
        needs_tag = group.conditions and not group.conditions[0].absent_tags
        for tag in group.conditions[0].present_tags if needs_tag else [None]:
            indexes[tag].append(index)
    return dict(indexes)


def list_matching_groups(collection: str, tags: Set[str]) -> list[PhraseGroup]:
    groups, indexes_by_tag = load_groups(collection), index_groups(collection)
    indexes = {index for tag in (None, *tags) for index in indexes_by_tag.get(tag, ())}
    return [groups[index] for index in sorted(indexes) if groups[index].matches(tags)]


def list_templates(collection: str, tags: Set[str]) -> Iterator[tuple[str, int]]:
    """Yield each template of collection that suits tags, with the specificity of its group."""
    excluding_tags = EXCLUSIONS.keys() & tags
    for group in list_matching_groups(collection, tags):
        excluded = {item for tag in excluding_tags for item in list_excluded_templates(group, tag)}
        yield from ((item, group.specificity) for item in group.templates if item not in excluded)


@cache
def list_excluded_templates(group: PhraseGroup, tag: str) -> tuple[str, ...]:
    return tuple(template for template in group.templates if is_excluded(template, tag))


@cache
def is_excluded(template: str, tag: str) -> bool:
    text = split_pattern(template)[1].replace("(", "").replace(")", "")
    return re.search(EXCLUSIONS[tag], text, re.IGNORECASE) is not None


def split_pattern(template: str) -> tuple[str, str]:
    """Return the pattern of a lead-in, or else "", and the rest of template."""
    pattern, _, text = template.rpartition(PATTERN_SEPARATOR)
    return pattern, text


def apply_tense(template: str, is_past: bool) -> str:
    return TENSE_PATTERN.sub(itemgetter(2 if is_past else 1), template)


@cache
def list_wordings(template: str, is_past: bool) -> tuple[Lines, ...]:
    """Return the lines of template with and without each optional part."""
    return expand_optional_parts(apply_tense(split_pattern(template)[1], is_past))


@cache  # Most templates are the same in both tenses.
def expand_optional_parts(template: str) -> tuple[Lines, ...]:
    parts = OPTIONAL_PATTERN.split(template)
    choices = [("", part) if index % 2 else (part,) for index, part in enumerate(parts)]
    texts = (" ".join("".join(selection).split()) for selection in itertools.product(*choices))
    return tuple(tuple(text.split(LINE_SEPARATOR)) for text in texts)


def list_collections() -> list[str]:
    paths = (path.relative_to(DATA_DIRECTORY) for path in DATA_DIRECTORY.rglob("*.txt"))
    names = {"/".join(path.with_suffix("").parts[:2]) for path in paths}
    return sorted(names | LABELS_BY_COLLECTION.keys())


def list_all_templates() -> list[str]:
    groups = [group for collection in list_collections() for group in load_groups(collection)]
    return [template for group in groups for template in group.templates]


def list_all_lines() -> set[str]:
    """Return every wording of every line in the bank, with its slots unfilled."""
    return {
        line
        for template, is_past in itertools.product(list_all_templates(), (False, True))
        for lines in list_wordings(template, is_past)
        for line in lines
    }
