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
MAX_SETTING_WORD_COUNT = 8
# These do not change what a subject is about: "mango season", "my first day as a nurse".
NEUTRAL_WORDS = frozenset(
    """addiction adventure afternoon air anthem big break breeze candle class club day dinner
    eve evening fan favorite favourite feeling first game holiday last lesson life little
    love lover memory morning new night obsession old party practice ride season session
    smell song sound starter syndrome team time trip vacation vibe view weather week
    weekend field""".split()
)


@dataclass(frozen=True)
class Theme:
    """One table of a file in data/themes."""

    name: str
    keywords: str  # "_" joins a word pair, and "=time" matches only the whole subject.
    purposes: str = "general"  # The purposes that it suits. "general" is any with has_scenery.
    is_setting: bool = False  # It is often only the time or the place of another subject.
    is_scenic: bool = False  # Its images can be the background of another subject.


class KeywordMatch(NamedTuple):
    theme: Theme
    keyword: str
    word_index: int


class ThemeChoice(NamedTuple):
    name: str = ""
    is_background: bool = False  # The idea mentions the theme, but is about something else.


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


def find_theme(subject: str, details: str, purposes: Set[str]) -> ThemeChoice:
    """Return the theme that suits one of purposes. Its name is empty if there is none."""
    words = split_keys(subject)
    confirmed = list_confirmed_themes([*words, ".", *split_keys(details)], purposes)
    matches = list_matches(words, purposes)
    best = min(matches, key=lambda match: rank_match(match, words, purposes), default=None)
    theme = best.theme if best else next(iter(confirmed), None)
    if theme is None:
        return ThemeChoice()
    if is_special(theme, purposes) or (best and (theme in confirmed or is_main_topic(best, words))):
        return ThemeChoice(theme.name)
    return ThemeChoice(theme.name if theme.is_scenic else "", is_background=True)


def list_confirmed_themes(words: Sequence[str], purposes: Set[str]) -> list[Theme]:
    """Return the themes that have at least two different keywords among words."""
    keywords = dict.fromkeys((item.theme, item.keyword) for item in list_matches(words, purposes))
    keyword_counts = Counter(theme for theme, _ in keywords)
    return [theme for theme, count in keyword_counts.items() if count > 1]


def rank_match(match: KeywordMatch, words: Sequence[str], purposes: Set[str]) -> tuple[int, ...]:
    is_only_general = not is_special(match.theme, purposes)
    weaknesses = (is_only_general, match.theme.is_setting, is_modifier(match, words))
    return *weaknesses, match.word_index, "_" not in match.keyword


def is_special(theme: Theme, purposes: Set[str]) -> bool:
    """Return whether theme lists the idea's purpose by name."""
    return not (purposes - {"general"}).isdisjoint(theme.purposes.split())


def is_main_topic(match: KeywordMatch, words: Sequence[str]) -> bool:
    """Return True for "fishing alone at dawn", but not for "a cowboy allergic to horses"."""
    earlier_words = [word for word in words[: match.word_index] if is_significant(word)]
    is_only_setting = match.theme.is_setting and len(words) > MAX_SETTING_WORD_COUNT
    return len(earlier_words) <= 1 and not (is_only_setting or is_modifier(match, words))


def is_significant(word: str) -> bool:
    is_neutral = word in FUNCTION_WORDS or not NEUTRAL_WORDS.isdisjoint(list_singular_forms(word))
    return word.isalpha() and not is_neutral


def is_modifier(match: KeywordMatch, words: Sequence[str]) -> bool:
    """Return True for the first word of "office printer", but not of "mango season"."""
    keyword = re.sub("^(my|our|the)_", "", match.keyword)  # "Our family bakery"
    word, next_word, *_ = (*words[match.word_index + (keyword != match.keyword) :], ".")
    if word != keyword or word.endswith("ing"):
        return False
    return is_significant(next_word) and not next_word.endswith("ing") and is_mostly_noun(next_word)


def find_keyword(text: str) -> str:
    """Return the first word of text that names a theme, or else ""."""
    return next((key for key in split_keys(text) if key in THEMES_BY_KEYWORD), "")


def list_matches(words: Sequence[str], purposes: Set[str]) -> Iterator[KeywordMatch]:
    whole_text = f"={'_'.join(words)}"
    for index, word in enumerate(words):
        terms = dict.fromkeys(("_".join(words[index : index + 2]), word, whole_text))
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
