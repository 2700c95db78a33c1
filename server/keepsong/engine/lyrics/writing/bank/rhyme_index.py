"""Look-up of phrases by the rhyme of their last line."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence, Set
from functools import cache
from itertools import product
from typing import NamedTuple

from keepsong.engine.lyrics.writing.bank.phrases import (
    EXCLUSIONS,
    PhraseGroup,
    apply_tense,
    is_excluded,
    list_collections,
    load_groups,
)
from keepsong.engine.lyrics.writing.prosody import (
    LineEnding,
    RhymeClass,
    RhymeQuality,
    compare_endings,
    find_line_ending,
)

REDUCED_VOWELS = frozenset({"ah", "ax", "er", "ih"})


class IndexEntry(NamedTuple):
    template: str
    group: PhraseGroup
    ending: LineEnding


@cache
def index_by_rhyme(collection: str, is_past: bool) -> Mapping[RhymeClass, Sequence[IndexEntry]]:
    index = defaultdict(list)
    for group in load_groups(collection):
        for template in group.templates:
            ending = find_line_ending(apply_tense(template, is_past))
            index[ending.rhyme_class].append(IndexEntry(template, group, ending))
    return dict(index)


def build_rhyme_indexes() -> None:
    for collection, is_past in product(list_collections(), (False, True)):
        if collection.startswith(("answers/", "endings/", "gentle/")):
            index_by_rhyme(collection, is_past)


def list_rhyming_templates(
    collection: str, tags: Set[str], line: str, is_past: bool
) -> Iterator[tuple[str, int, RhymeQuality]]:
    """Yield each template that suits tags and rhymes with line, its specificity and its quality."""
    line_ending = find_line_ending(line)
    excluding_tags = EXCLUSIONS.keys() & tags
    entries = index_by_rhyme(collection, is_past).get(line_ending.rhyme_class, ())
    for template, group, ending in entries:
        if not (is_audible_rhyme(line_ending, ending) and group.matches(tags)):
            continue
        quality = compare_endings(line_ending, ending)
        if quality and not any(is_excluded(template, tag) for tag in excluding_tags):
            yield template, group.specificity, quality


def is_audible_rhyme(line_ending: LineEnding, ending: LineEnding) -> bool:
    """Return True for "window" and "go", and False for "Wellington" and "fun"."""
    has_full_vowel = line_ending.vowel not in REDUCED_VOWELS
    return line_ending.is_stressed or (has_full_vowel and ending.is_stressed)
