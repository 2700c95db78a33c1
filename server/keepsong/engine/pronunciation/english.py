"""Transcription of English words and of their informal, British and derived forms."""

import re
from collections.abc import Iterable
from functools import lru_cache
from itertools import groupby, islice, product

from keepsong.engine.pronunciation.data_files import load_table
from keepsong.engine.pronunciation.dictionary import look_up_dictionary
from keepsong.engine.pronunciation.phones import append_suffix
from keepsong.engine.pronunciation.rewrite_rules import merge_double_consonants
from keepsong.engine.pronunciation.spelling import is_common_word, is_common_word_form

MAX_CANDIDATE_COUNT = 32
MIN_STEM_LENGTH = 3
MAX_STEM_LENGTH = 12
# Shorter dictionary entries are often abbreviations, or match a foreign word by chance.
MIN_UNCOMMON_STEM_LENGTH = 4
PREFIXES = {"un": "ah n", "re": "r iy", "dis": "d ih s", "mis": "m ih s", "non": "n aa n"}
SUFFIXES = "s es ed ing er est ly ness less ful ish y ie ies able ally".split()
# British spellings, elisions and common misspellings, and their equivalents in the dictionary.
SPELLING_VARIANTS = (
    (r"(?<=\w\w)our", "or"),
    (r"(?<=\w\w[iy])s(?=e[ds]?$|ing$|ation)", "z"),
    (r"(?<=[tb])re(?=s?$)", "er"),
    (r"ence(?=s?$)", "ense"),
    (r"ll(?=ed$|ing$|ers?$|ous$)", "l"),
    (r"(?<=[^aeiou])ae(?=[dm])", "e"),
    (r"(?<=\w\w)'(?=[lnr])", "e"),
    (r"ei", "ie"),
    (r"ie", "ei"),
    (r"ate(?=ly$)", "ite"),
    (r"(\w)\1([aeiou])(\w)", r"\1\2\3\3"),  # "tommorow"
)


def look_up_word(spelling: str) -> str | None:
    """Return the transcription from words.txt or else from the CMU dictionary."""
    return load_table("words.txt").get(spelling) or look_up_dictionary(spelling)


@lru_cache(maxsize=20_000)
def transcribe_english(spelling: str) -> str | None:
    """Return the transcription of a listed word or of a form of one, or else None."""
    return (
        look_up_word(spelling)
        or transcribe_dropped_g(spelling)
        or transcribe_variant(spelling)
        or transcribe_elongated(spelling)
        or transcribe_suffixed(spelling)
        or transcribe_compound(spelling)
        or transcribe_prefixed(spelling)
    )


def transcribe_dropped_g(spelling: str) -> str | None:
    if not spelling.endswith("in"):
        return None
    full_form = look_up_word(f"{spelling}g") or transcribe_suffixed(f"{spelling}g")
    return re.sub("ng$", "n", full_form) if full_form else None


def transcribe_variant(spelling: str) -> str | None:
    variants = (re.sub(pattern, letters, spelling) for pattern, letters in SPELLING_VARIANTS)
    return next(filter(None, map(look_up_word, variants)), None)


def transcribe_elongated(spelling: str) -> str | None:
    """Shorten each run of a letter to two or one: "goood" is "good", and "sooo" is "so"."""
    runs = ["".join(run) for _, run in groupby(spelling)]
    choices = [(run[:2], run[0]) if len(run) > 1 else (run,) for run in runs]
    candidates = ["".join(parts) for parts in islice(product(*choices), MAX_CANDIDATE_COUNT)]
    ranked_candidates = [
        *filter(is_common_word, candidates),
        *filter(is_common_word_form, candidates),
        # A double letter alone is weak evidence of elongation.
        *(candidates if any(len(run) > 2 for run in runs) else ()),
    ]
    return next(filter(None, map(look_up_word, ranked_candidates)), None)


def transcribe_suffixed(spelling: str) -> str | None:
    for suffix in SUFFIXES:
        stem = spelling.removesuffix(suffix)
        if stem == spelling or len(stem) < MIN_STEM_LENGTH:
            continue
        for candidate in list_stem_candidates(stem, suffix):
            if transcription := look_up_word(candidate):
                return append_suffix(transcription, suffix)
    return None


def list_stem_candidates(stem: str, suffix: str) -> list[str]:
    """Undo the spelling changes that suffix may have caused."""
    candidates = [stem, re.sub(r"(.)\1$", r"\1", stem), re.sub("i$", "y", stem)]
    if suffix[0] in "eiy":
        has_long_vowel = re.search("[^aeiou][aeiou][^aeiouwxy]$", stem)
        candidates.insert(0 if has_long_vowel else 1, f"{stem}e")
    return sorted(candidates, key=is_common_word, reverse=True)


def transcribe_prefixed(spelling: str) -> str | None:
    for prefix, phones in PREFIXES.items():
        stem = spelling.removeprefix(prefix)
        is_prefixed = stem != spelling and len(stem) >= MIN_UNCOMMON_STEM_LENGTH
        if is_prefixed and (transcription := look_up_word(stem)):
            return f"{phones} {transcription}"
    return None


def transcribe_compound(spelling: str) -> str | None:
    """Transcribe two words that are written as one, such as "bestfriend" and "windowsill"."""
    indexes = range(MIN_STEM_LENGTH, min(len(spelling) - MIN_STEM_LENGTH, MAX_STEM_LENGTH) + 1)
    splits = [(spelling[:index], spelling[index:]) for index in indexes]
    for stems in sorted(splits, key=count_common_words, reverse=True):
        first, second = map(look_up_word, stems)
        if first and second and all(map(is_plausible_stem, stems)):
            return " ".join(merge_double_consonants(f"{first} {second.replace('1', '2')}".split()))
    return None


def count_common_words(spellings: Iterable[str]) -> int:
    return sum(map(is_common_word_form, spellings))


def is_plausible_stem(spelling: str) -> bool:
    return len(spelling) >= MIN_UNCOMMON_STEM_LENGTH or is_common_word_form(spelling)
