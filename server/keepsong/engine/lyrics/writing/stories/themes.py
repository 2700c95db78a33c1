"""What a free idea is about, such as rain or knitting. A theme selects the song's imagery."""

import re
import tomllib
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.lexicon import is_mostly_noun
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY

THEME_TAG_PREFIX = "theme_"
MAX_KEYWORD_INDEX = 9  # A later word of the subject is a detail of its story.
MAX_SETTING_WORD_COUNT = 8
MIN_DETAIL_KEYWORD_COUNT = 3
# A compound with one of these heads is still about its first word.
NEUTRAL_HEADS = frozenset(
    """addiction adventure afternoon air anthem break breeze class club day dinner eve evening fan
    game holiday lesson life lover memory morning night obsession party practice ride season
    session shop song sound time trip vacation vibe view weather week weekend""".split()
)


@dataclass(frozen=True)
class Theme:
    """One table of a file in data/themes."""

    name: str
    keywords: str  # "_" joins a word pair, and "=time" matches only the whole subject.
    purposes: str = "general"  # The purposes that it suits. "general" is any with has_scenery.
    is_setting: bool = False  # It is often only the time or the place of another subject.

    @property
    def is_special(self) -> bool:
        return self.purposes != "general"


class KeywordMatch(NamedTuple):
    theme: Theme
    keyword: str
    word_index: int

    @property
    def rank(self) -> tuple[bool, bool, int]:
        return self.theme.is_setting, "_" not in self.keyword, self.word_index


def load_themes() -> list[Theme]:
    paths = sorted((DATA_DIRECTORY / "themes").glob("*.toml"))
    files = [tomllib.loads(path.read_text(encoding="utf-8")) for path in paths]
    return [Theme(name, **fields) for tables in files for name, fields in tables.items()]


def index_themes() -> dict[str, list[Theme]]:
    themes = defaultdict(list)
    for theme in THEMES:
        for keyword in theme.keywords.split():
            themes[keyword].append(theme)
    return dict(themes)


THEMES = load_themes()
THEMES_BY_KEYWORD = index_themes()


def find_theme(subject: str, details: str, purposes: Set[str]) -> str:
    """Return the name of the theme that suits one of purposes, or "" if there is none."""
    subject_words = split_keys(subject)
    max_index = MAX_KEYWORD_INDEX if "general" in purposes else len(subject_words)
    is_short = len(subject_words) <= MAX_SETTING_WORD_COUNT
    matches = [
        match
        for match in list_matches(subject_words, purposes)
        if match.word_index <= max_index and (is_short or not match.theme.is_setting)
    ]
    heads = [match for match in matches if not is_modifier(match, subject_words)]
    # Any keyword will do among the few themes of a special purpose.
    if usable_matches := heads or [item for item in matches if item.theme.is_special]:
        return min(usable_matches, key=lambda match: match.rank).theme.name
    return find_recurring_theme([*subject_words, *split_keys(details)], purposes)


def is_modifier(match: KeywordMatch, words: Sequence[str]) -> bool:
    """Return True for the first word of "office printer", but not of "mango season"."""
    end = match.word_index + match.keyword.count("_") + 1
    next_word = words[end] if end < len(words) else ","
    is_neutral = not NEUTRAL_HEADS.isdisjoint(list_singular_forms(next_word))
    is_noun = next_word.isalpha() and next_word not in FUNCTION_WORDS and is_mostly_noun(next_word)
    return is_noun and not (is_neutral or next_word.endswith("ing") or "_" in match.keyword)


def find_keyword(text: str) -> str:
    """Return the first word of text that names a theme, or else ""."""
    return next((key for key in split_keys(text) if key in THEMES_BY_KEYWORD), "")


def find_recurring_theme(words: Sequence[str], purposes: Set[str]) -> str:
    keywords = {(match.theme.name, match.keyword): None for match in list_matches(words, purposes)}
    counts = Counter(name for name, _ in keywords).most_common(1)
    min_count = MIN_DETAIL_KEYWORD_COUNT if "general" in purposes else 2
    return next((name for name, count in counts if count >= min_count), "")


def list_matches(words: Sequence[str], purposes: Set[str]) -> Iterator[KeywordMatch]:
    for index, word in enumerate(words):
        terms = dict.fromkeys(("_".join(words[index : index + 2]), word, f"={'_'.join(words)}"))
        for keyword in (form for term in terms for form in list_singular_forms(term)):
            for theme in THEMES_BY_KEYWORD.get(keyword, ()):
                if not purposes.isdisjoint(theme.purposes.split()):
                    yield KeywordMatch(theme, keyword, index)


def list_singular_forms(term: str) -> tuple[str, ...]:
    """Return term, and what it would be without each English plural ending."""
    if term.endswith("ies"):
        return term, term[:-1], f"{term[:-3]}y"
    if term.endswith(("ches", "shes", "xes", "oes", "sses")):
        return term, term[:-1], term[:-2]
    return (term, term[:-1].rstrip("'")) if term.endswith("s") else (term,)


def split_keys(text: str) -> list[str]:
    return re.findall(r"\w+(?:['-]\w+)*|[.,](?=.)", text.lower().replace("’", "'"))
