"""Regular expressions over the raw text of a free idea."""

import re
from functools import cache, lru_cache

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import LazyPattern
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, SYNONYMS

CACHE_SIZE = 1024  # More than the matches of one request, whose purpose is looked up twice.
FAMILY_BONDS = ("grandparent", "parent", "child", "sibling", "relative")
NOUN_CLASSES = {
    "partner": PEOPLE["bond_partner"] - {"love"},  # As in "my love of cheese".
    "relative": frozenset[str]().union(*(PEOPLE[f"bond_{bond}"] for bond in FAMILY_BONDS)),
    "pet": PEOPLE["pet"],
}

FIRST_PERSON_PATTERN = "i|im|ive|me|my|our|us|we"
CAPITALIZED_WORD = r"[A-Z][a-zà-ÿ][\w'’]*"
PROPER_NAME_PATTERN = re.compile(
    rf"(?<= )(?<!\bin )(?<!\bon )(?:the )?{CAPITALIZED_WORD}"
    rf"(?: (?:& |and |by )?{CAPITALIZED_WORD}){{1,3}}"
)


def find_proper_name(subject: str) -> str:
    """Return the name of a team or a business, such as "Doyle and Daughters", or else ""."""
    match = PROPER_NAME_PATTERN.search(subject)
    return match[0].replace("&", "and") if match else ""


@lru_cache(CACHE_SIZE)
def has_match(pattern: str, text: str) -> bool:
    """Return whether pattern matches whole words of text. An empty pattern matches nothing."""
    return find_match(pattern, text) is not None


def find_match(pattern: str, text: str) -> re.Match[str] | None:
    key = text.lower().replace("’", "'")  # re.IGNORECASE would slow down compilation.
    return compile_pattern(pattern).search(key) if pattern and text else None


@cache
def compile_pattern(pattern: str) -> LazyPattern:
    expression = pattern.replace("\n", "")
    for name in NOUN_CLASSES:
        expression = expression.replace(f"<{name}>", expand_noun_class(name))
    return LazyPattern(rf"\b(?:{expression})\b", re.MULTILINE)


@cache
def expand_noun_class(name: str) -> str:
    """Return an expression that matches any noun of NOUN_CLASSES[name], or a synonym of one."""
    nouns = NOUN_CLASSES[name]
    words = nouns.union(*(SYNONYMS.get(noun, ()) for noun in nouns))
    return f"(?:{'|'.join(sorted(words))})"
