"""Detection of death, hardship and smaller troubles from words alone."""

import re
from functools import lru_cache

from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    DATA_DIRECTORY,
    PERSON_NOUNS,
    STANDARD_RELATIONS,
    list_terms,
)
from keepsong.engine.lyrics.writing.word_lists import load_table

CACHE_SIZE = 2000
PERSON_WORDS = PERSON_NOUNS.union(STANDARD_RELATIONS, ("he", "she"))
PERSON_PLACEHOLDER = "PERSON"
TONE_PATTERNS = {
    tone: re.compile(r"\b(?:{})\b".format(pattern.replace("\n", "")))
    for tone, pattern in load_table(DATA_DIRECTORY / "hardship_patterns.toml").items()
}
NEGATIVE_CUES = CUES["negation"] | CUES["dislike"] | CUES["mishap"]


@lru_cache(CACHE_SIZE)
def find_word_tones(words: tuple[str, ...]) -> frozenset[str]:
    """Return which of "apology", "comic", "death", "hardship" and "negative" apply to words."""
    terms = list_literal_terms(words)
    keys = (word.lower() for word in words)
    text = " ".join(PERSON_PLACEHOLDER if key in PERSON_WORDS else key for key in keys)
    tones = {tone for tone in ("death", "hardship", "comic") if terms & CUES[tone]}
    tones |= {tone for tone, pattern in TONE_PATTERNS.items() if pattern.search(text)}
    if "death" in tones:
        tones.add("hardship")
    if terms & NEGATIVE_CUES:
        tones.add("negative")
    return frozenset(tones)


def list_literal_terms(words: tuple[str, ...]) -> set[str]:
    """Return the terms of words without those of harmless idioms, such as "died laughing"."""
    terms = list_terms(words)
    return terms - list_terms(" ".join(terms & CUES["harmless_idioms"]).split())
