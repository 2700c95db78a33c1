"""Regular expressions over the raw text of a free idea."""

import re
from collections.abc import Iterator
from functools import cache, lru_cache

from keepsong.engine.lyrics.writing.parsing.vocabulary import GIVEN_NAMES
from keepsong.engine.lyrics.writing.stories.hardship import (
    find_hardship_kinds,
    find_word_tones,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    SYNONYMS,
    list_terms,
)
from keepsong.engine.options import Mood
from keepsong.engine.request import SongRequest

CACHE_SIZE = 1024  # More than the matches of one request, whose purpose is looked up twice.
MAX_OCCASION_WORD_COUNT = 4  # As in "first day of school".
GRAVE_KINDS = frozenset({"baby_loss", "death", "estranged", "terminal"})
FAMILY_BONDS = ("grandparent", "parent", "child", "sibling", "relative")
NOUN_CLASSES = {
    "partner": PEOPLE["bond_partner"] - {"love"},  # As in "my love of cheese".
    "relative": frozenset[str]().union(*(PEOPLE[f"bond_{bond}"] for bond in FAMILY_BONDS)),
    "pet": PEOPLE["pet"],
}

DISLIKE_PATTERN = r"hat(e|es|ing)|can'?t stand|(sick|tired) of|fed up|dread\w*|don'?t like|sucks?"
FICTION_PATTERN = (
    r"(^|about )(an?|two) (?!(\w+ ){0,2}(song|lullaby|friend|colleague|coworker|<relative>)\b)"
    r"(\w+ ){1,3}(who|that|named|called)"
)
JOKE_PATTERN = (
    r"(funny|silly) (song|one)|(it|something) (funny|silly)|roast(ing)? (him|her)|^i hate \w+ing"
)
FIRST_PERSON_PATTERN = "i|im|ive|me|my|our|us|we"
SECOND_PERSON_PATTERN = "you|youre?|u"
ADDRESSED_SUBJECT_PATTERN = r"""song(?! about)|^(for|to|welcom\w+|congrat\w+|happy|s?he|s?hes
|they|<relative>)|(^|about |for |to |\w+ing )(my|our) (\w+ ){0,3}(<relative>|<partner>
|<pet>|baby|boss|colleague|coworker|friend|mate|neighbou?r|old|teacher)s?"""
SUBJECT_CUE_PATTERNS = {
    "dislike": DISLIKE_PATTERN,
    "fiction": FICTION_PATTERN,
    "first_person": FIRST_PERSON_PATTERN,
    "own_news": r"^(i|we) (?!want|need|love|would)\w+",
}
CAPITALIZED_WORD = r"[A-Z][a-zà-ÿ][\w'’]*"
PROPER_NAME_PATTERN = re.compile(
    rf"(?<= )(?<!\bin )(?<!\bon )(?:the )?{CAPITALIZED_WORD}"
    rf"(?: (?:& |and |by )?{CAPITALIZED_WORD}){{1,3}}"
)


def find_proper_name(subject: str) -> str:
    """Return the name of a team or a business, such as "Doyle and Daughters", or else ""."""
    match = PROPER_NAME_PATTERN.search(subject)
    return match[0].replace("&", "and") if match else ""


def find_cues(request: SongRequest) -> frozenset[str]:
    """Return the tones of any story of request, and the other cues of purposes.toml that apply."""
    subject = "".join(request.stories[:1])
    flags = {
        **{cue: has_match(pattern, subject) for cue, pattern in SUBJECT_CUE_PATTERNS.items()},
        "addressee": has_addressee(request),
        "joke": has_match(JOKE_PATTERN, "\n".join(request.stories)),
    }
    cues = frozenset(filter(flags.get, flags))
    if "fiction" in cues and request.mood is Mood.PLAYFUL:  # "A sock who lost his partner"
        return cues
    return cues.union(find_hardship_cues(subject), *map(find_tones, request.stories))


def find_hardship_cues(subject: str) -> Iterator[str]:
    words = split_words(subject.replace("’", "'"))
    kinds = find_hardship_kinds(words)
    flags = {
        "estranged": "estranged" in kinds and "death" not in kinds,
        "grave": kinds & GRAVE_KINDS and not has_match(FICTION_PATTERN, subject),
        "hard_subject": "hardship" in find_tones(subject),
        "illness": "ill" in kinds,
        "sadness": list_terms(words) & CUES["sadness"],
    }
    return filter(flags.get, flags)


def find_tones(story: str) -> frozenset[str]:
    """An apology counts as a hardship, but "sorry, oven" rules out no purpose."""
    tones = frozenset(find_word_tones(split_words(story.replace("’", "'"))))
    return frozenset() if "apology" in tones else tones


def has_addressee(request: SongRequest) -> bool:
    """Return True for "my sister's wedding", but not for "selling my wedding dress"."""
    subject, text = "".join(request.stories[:1]), "\n".join(request.stories)
    is_only_occasion = len(subject.split()) <= MAX_OCCASION_WORD_COUNT
    return bool(
        request.recipient_name
        or request.relationship
        or has_match(ADDRESSED_SUBJECT_PATTERN, subject)
        or has_match(SECOND_PERSON_PATTERN, text)
        or not GIVEN_NAMES.isdisjoint(
            word.lower() for word in split_words(subject) if word.istitle()
        )
        or (is_only_occasion and not has_match("i|im|me|my", text))
    )


@lru_cache(CACHE_SIZE)
def has_match(pattern: str, text: str) -> bool:
    """Return whether pattern matches whole words of text. An empty pattern matches nothing."""
    key = text.lower().replace("’", "'")  # re.IGNORECASE would slow down compilation.
    return bool(pattern and text and compile_pattern(pattern).search(key))


@cache
def compile_pattern(pattern: str) -> re.Pattern[str]:
    expression = pattern.replace("\n", "")
    for name, nouns in NOUN_CLASSES.items():
        words = nouns.union(*(SYNONYMS.get(noun, ()) for noun in nouns))
        expression = expression.replace(f"<{name}>", f"(?:{'|'.join(sorted(words))})")
    return re.compile(rf"\b(?:{expression})\b", re.MULTILINE)
