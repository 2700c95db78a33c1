"""What a free idea is about, such as rain or knitting.

A wrong theme invents a story, so an idea gets none unless the evidence agrees.
"""

import math
import tomllib
from collections import defaultdict
from collections.abc import Sequence, Set
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.stories.ideas.patterns import find_match
from keepsong.engine.lyrics.writing.stories.ideas.words import (
    is_content_word,
    is_significant,
    list_singular_forms,
    split_keys,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY

THEME_TAG_PREFIX = "theme_"
GENERAL_PURPOSE = "general"  # Stands for any purpose that allows general themes.
OTHER_WORDS_PER_KEYWORD = 5  # Other words give the subject an angle of its own.
MIN_KEYWORD_COUNT_WITHOUT_HEAD = 3
DETERMINERS = frozenset("a an her his my our the their".split())
# With one of these, a subject may be the opposite of its keyword: "since I left the church".
REVERSING_WORDS = frozenset(
    """afraid allergic awful bad broke broken can't cant didn't didnt disaster don't dont failed
    fear gave giving instead leaving left losing lost never no not quit quitting ruined scared sold
    stolen stopped terrible terrified versus vs without won't wont worst""".split()
)


@dataclass(frozen=True)
class Theme:
    """One table of a file in data/themes."""

    name: str
    keywords: str = ""  # "_" joins a word pair, and "=time" matches only the whole subject.
    subject_pattern: str = ""  # Describes a situation. A match needs no keyword to confirm it.
    purposes: str = GENERAL_PURPOSE  # The purposes that it suits.
    is_setting: bool = False  # It is often only the time or the place of another subject.

    def suits_any(self, purposes: Set[str]) -> bool:
        return not purposes.isdisjoint(self.purposes.split())


class KeywordMatch(NamedTuple):
    theme: Theme
    keyword: str
    span: range  # The indexes of its words.


@cache
def load_themes() -> list[Theme]:
    paths = sorted((DATA_DIRECTORY / "themes").glob("*.toml"))
    files = [tomllib.loads(path.read_text(encoding="utf-8")) for path in paths]
    return [Theme(name, **fields) for tables in files for name, fields in tables.items()]


@cache
def index_themes() -> dict[str, list[Theme]]:
    themes_by_keyword = defaultdict(list)
    for theme in load_themes():
        for keyword in theme.keywords.split():
            themes_by_keyword[keyword].append(theme)
    return dict(themes_by_keyword)


def find_keyword(text: str) -> str:
    """Return the first word of text that names a theme, or else ""."""
    return next((key for key in split_keys(text) if key in index_themes()), "")


def find_first_theme(text: str, purpose: str) -> str:
    """Return the first theme of purpose that text mentions, or else ""."""
    matches = list_matches(split_keys(text), {purpose})
    return matches[0].theme.name if matches else ""


def find_situation_theme(subject: str, purposes: Set[str]) -> str:
    """Return the theme of purposes whose subject_pattern matches first and longest, or else ""."""
    matches = [
        (match.start(), -match.end(), theme.name)
        for theme in load_themes()
        if theme.suits_any(purposes)
        if (match := find_match(theme.subject_pattern, subject))
    ]
    return min(matches)[-1] if matches else ""


def find_subject_theme(subject: str, details: str, purposes: Set[str]) -> str:
    """Return the theme that subject is about and that suits one of purposes, or else ""."""
    words = split_keys(subject)
    subject_matches = list_matches(words, purposes)
    matches = [item for item in subject_matches if not is_dependent(item, words)]
    if not matches:
        return ""
    best = min(matches, key=lambda match: match.theme.is_setting)
    evidence = [*subject_matches, *list_matches(split_keys(details), purposes)]
    keyword_count = len({item.keyword for item in evidence if item.theme is best.theme})
    # Without details, a song with no theme would say little, so one keyword fewer is enough.
    required_count = count_required_keywords(best, matches, words) - (not details.strip())
    return best.theme.name if keyword_count >= required_count else ""


def count_required_keywords(
    match: KeywordMatch, matches: Sequence[KeywordMatch], words: Sequence[str]
) -> float:
    """Return how many keywords of match's theme would outweigh the rest of the subject."""
    compatible_matches = [item for item in matches if is_compatible(item, match)]
    explained_indexes = {index for item in compatible_matches for index in item.span}
    other_words = [word for index, word in enumerate(words) if index not in explained_indexes]
    if GENERAL_PURPOSE in match.theme.purposes and not REVERSING_WORDS.isdisjoint(other_words):
        return math.inf
    if not is_head(match, explained_indexes, words):
        return MIN_KEYWORD_COUNT_WITHOUT_HEAD
    other_count = sum(map(is_significant, other_words))
    is_contested = match.theme.is_setting or len(compatible_matches) < len(matches)
    return 1 + (other_count if is_contested else other_count // OTHER_WORDS_PER_KEYWORD)


def is_compatible(other: KeywordMatch, match: KeywordMatch) -> bool:
    return other.theme is match.theme or other.theme.is_setting or other.span.start in match.span


def is_head(match: KeywordMatch, explained_indexes: Set[int], words: Sequence[str]) -> bool:
    """Return True for "rain" in "the sound of heavy rain", but not in "a wedding in the rain"."""
    boundaries = [index for index in range(match.span.stop) if not is_content_word(words[index])]
    earlier_indexes = set(range(max(boundaries, default=0))) - explained_indexes
    return not any(is_significant(words[index]) for index in earlier_indexes)


def is_dependent(match: KeywordMatch, words: Sequence[str]) -> bool:
    """Return True for the first word of "office printer" or of "running a food bank"."""
    last_word, next_word, *_ = (*words[match.span.stop - 1 :], ".")
    if last_word.endswith("ing") and next_word in DETERMINERS:
        return not is_mostly_noun(last_word) or match.span.start == 0
    # "Snow melting" is about snow, but "3am feeding" is not about the night.
    is_noun = match.theme.is_setting if next_word.endswith("ing") else is_mostly_noun(next_word)
    return is_noun and is_significant(next_word) and is_content_word(last_word)


def list_matches(words: Sequence[str], purposes: Set[str]) -> list[KeywordMatch]:
    """Return the matches in the order of words, with a word pair before its first word."""
    spans = [range(start, start + size) for start in range(len(words)) for size in (2, 1)]
    terms = [("_".join(words[span.start : span.stop]), span) for span in spans]
    return [
        KeywordMatch(theme, keyword, span)
        for term, span in [(f"={'_'.join(words)}", range(len(words))), *terms]
        for keyword in list_singular_forms(term)
        for theme in index_themes().get(keyword, ())
        if span.stop <= len(words) and theme.suits_any(purposes)
    ]
