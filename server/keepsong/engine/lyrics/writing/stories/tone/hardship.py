"""Detection of death, hardship and smaller troubles from words alone."""

import re
from functools import lru_cache

from keepsong.engine.lyrics.writing.stories.tone.cues import CueText, load_cues
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PERSON_NOUNS,
    STANDARD_RELATIONS,
    list_terms,
)

CACHE_SIZE = 2000
HARDSHIP_CUES = load_cues("hardships.toml")
TONE_CUES = load_cues("tone_cues.toml")
LITERAL_PERSON_WORDS = frozenset({"baby", "doctor", "ex", "nurse"})  # Patterns name these.
PERSON_WORDS = PERSON_NOUNS.union(STANDARD_RELATIONS, ("he", "she")) - LITERAL_PERSON_WORDS
PERSON_PLACEHOLDER = "PERSON"
NEGATIVE_CUES = CUES["negation"] | CUES["dislike"] | CUES["mishap"]
WORD_PATTERN = re.compile(r"\w+n't|'?[\w-]+|,")

Words = tuple[str, ...]


def split_words(text: str) -> Words:
    """Return the words, clitics and commas of text, whose spelling is already standard."""
    return tuple(WORD_PATTERN.findall(text))


@lru_cache(CACHE_SIZE)
def find_word_tones(words: Words) -> frozenset[str]:
    """Return which of "apology", "comic", "death", "hardship" and "negative" apply to words."""
    sentence = build_cue_text(words)
    kinds = find_hardship_kinds(words)
    is_apology = has_cue(words, "apology")
    has_unhappy_cue = has_cue(words, "indirect_hardship") or has_cue(words, "unhappy")
    flags = {
        "apology": is_apology,
        "comic": sentence.terms & CUES["comic"],
        "death": "death" in kinds,
        "hardship": kinds or is_apology,
        "negative": sentence.terms & NEGATIVE_CUES or has_unhappy_cue,
    }
    return frozenset(tone for tone in flags if flags[tone])


@lru_cache(CACHE_SIZE)
def find_hardship_kinds(words: Words) -> frozenset[str]:
    """Return the names of the tables of hardships.toml that match words."""
    sentence = build_cue_text(words)
    return frozenset(kind for kind, cue in HARDSHIP_CUES.items() if cue.matches(sentence))


def has_cue(words: Words, name: str) -> bool:
    """Return whether the table of tone_cues.toml called name matches words."""
    return TONE_CUES[name].matches(build_cue_text(words))


@lru_cache(CACHE_SIZE)
def build_cue_text(words: Words) -> CueText:
    """Return words without harmless phrases, such as "died laughing" and "hospice nurse"."""
    keys = TONE_CUES["harmless"].pattern.sub("_", " ".join(words).lower()).split()
    text = " ".join(PERSON_PLACEHOLDER if key in PERSON_WORDS else key for key in keys)
    return CueText(list_terms(keys), text)
