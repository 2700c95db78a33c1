"""Regular expressions over the raw text of a free idea."""

import re
from collections.abc import Sequence
from functools import cache, lru_cache

from keepsong.engine.lyrics.writing.stories.hardship import (
    find_hardship_kinds,
    find_word_tones,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, PEOPLE, SYNONYMS, list_terms

CACHE_SIZE = 1024  # More than the matches of one request, whose purpose is looked up twice.
GRAVE_KINDS = frozenset({"baby_loss", "death", "estranged", "terminal"})
FAMILY_BONDS = ("grandparent", "parent", "child", "sibling", "relative")
NOUN_CLASSES = {
    "partner": PEOPLE["bond_partner"] - {"love"},  # As in "my love of cheese".
    "relative": frozenset[str]().union(*(PEOPLE[f"bond_{bond}"] for bond in FAMILY_BONDS)),
    "pet": PEOPLE["pet"],
}

DISLIKE_PATTERN = r"hat(e|es|ing)|can'?t stand|(sick|tired) of|fed up|dread\w*|don'?t like|sucks?"
FICTION_PATTERN = r"(^|about )an? (\w+ ){1,3}(who|that|named|called)"
JOKE_PATTERN = (
    r"(funny|silly) (song|one)|(it|something) (funny|silly)|roast(ing)? (him|her)|^i hate \w+ing"
)
CAPITALIZED_WORD = r"[A-Z][a-zà-ÿ][\w'’]*"
PROPER_NAME_PATTERN = re.compile(
    rf"(?<= )(?<!\bin )(?<!\bon )(?:the )?{CAPITALIZED_WORD}"
    rf"(?: (?:& |and |by )?{CAPITALIZED_WORD}){{1,3}}"
)


def find_proper_name(subject: str) -> str:
    """Return the name of a team or a business, such as "Doyle and Daughters", or else ""."""
    match = PROPER_NAME_PATTERN.search(subject)
    return match[0].replace("&", "and") if match else ""


def find_cues(stories: Sequence[str]) -> frozenset[str]:
    """Return the tones of any of stories, and the other cues of purposes.toml that apply."""
    word_lists = [split_words(text.replace("’", "'")) for text in stories]
    subject_terms = list_terms(word for words in word_lists[:1] for word in words)
    subject_kinds = find_hardship_kinds(word_lists[0]) if word_lists else frozenset()
    flags = {
        "estranged": "estranged" in subject_kinds and "death" not in subject_kinds,
        "illness": "ill" in subject_kinds,
        "grave": subject_kinds & GRAVE_KINDS,
        "dislike": has_match(DISLIKE_PATTERN, "".join(stories[:1])),
        "fiction": has_match(FICTION_PATTERN, "".join(stories[:1])),
        "joke": has_match(JOKE_PATTERN, "\n".join(stories)),
        "sadness": subject_terms & CUES["sadness"],
    }
    # An apology counts as a hardship, but "sorry, oven" rules out no purpose.
    tone_sets = (tones for tones in map(find_word_tones, word_lists) if "apology" not in tones)
    return frozenset(filter(flags.get, flags)).union(*tone_sets)


@lru_cache(CACHE_SIZE)
def has_match(pattern: str, text: str) -> bool:
    """Return whether pattern matches whole words of text. An empty pattern matches nothing."""
    return bool(pattern and compile_pattern(pattern).search(text.replace("’", "'")))


@cache
def compile_pattern(pattern: str) -> re.Pattern[str]:
    expression = pattern.replace("\n", "")
    for name, nouns in NOUN_CLASSES.items():
        words = nouns.union(*(SYNONYMS.get(noun, ()) for noun in nouns))
        expression = expression.replace(f"<{name}>", f"(?:{'|'.join(sorted(words))})")
    return re.compile(rf"\b(?:{expression})\b", re.IGNORECASE | re.MULTILINE)
