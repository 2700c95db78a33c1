"""Transcription of everyday respellings, such as "shi-VAWN"."""

from collections.abc import Sequence
from functools import cache, lru_cache
from itertools import chain

import regex

from keepsong.engine.pronunciation.data_files import read_toml
from keepsong.engine.pronunciation.english import look_up_word
from keepsong.engine.pronunciation.phones import ensure_vowel
from keepsong.engine.pronunciation.rewrite_rules import (
    RewriteRules,
    apply_stress,
    find_stress,
    is_vowel,
    merge_double_consonants,
)
from keepsong.engine.pronunciation.spelling import fold_spelling, is_common_word, is_function_word

# A segment ends at a separator or a change of case: "shi-VAWN" and "shiVAWN" both have two.
SEGMENT_PATTERN = regex.compile(r"\p{Lu}{2,}|\p{Lu}?\p{Ll}+|\p{Lu}")
# One syllable in conventional respelling. The dictionary would read many of these as surnames.
REGULAR_SEGMENT_PATTERN = regex.compile(
    r"[^aeiou]*(?:[aeiou]h?|aa|ee|oo|uu|a[wy]|oy|y)(?!gh|w|y)[^aeiouy]*|[^aeiou]+(?:ye)?|ow[^aeiou]*"
)
INITIALS_PATTERN = regex.compile(".(?:-.)+|[B-DF-HJ-NP-TV-XZ]{2}(?<!NG)")  # "A-J", "KC"
LETTER_NAME_PATTERN = regex.compile("[B-HJ-NP-TV-XZ]-?")  # The "J" of "J-len".
CODA_PATTERN = regex.compile("[fghsxz]")  # The "g" of "tie-g", which is no syllable.
STRESS_ACCENT_PATTERN = regex.compile("[áíóú]|é(?!$)")
LONG_VOWELS = frozenset("aa ao aw ay ey iy ow oy uw".split())


@cache
def load_rules() -> RewriteRules:
    return RewriteRules(read_toml("respelling_rules.toml"))


def split_segments(respelling: str) -> list[str]:
    return [segment for segment in SEGMENT_PATTERN.findall(respelling) if fold_spelling(segment)]


def transcribe_respelling(segments: Sequence[str], default_transcription: str = "") -> str:
    """Return the transcription of the segments of one word.

    default_transcription supplies the stress if the segments mark none.
    """
    if INITIALS_PATTERN.fullmatch("-".join(segments)):
        return " ".join(map(transcribe_letter, "".join(segments)))
    groups = [convert_segment(f"{segment}-") for segment in segments[:-1]]
    groups.append(convert_segment(segments[-1]))
    if len(segments) > 1 and CODA_PATTERN.fullmatch(segments[-1]):
        groups[-1] = tuple(phone for phone in groups[-1] if not is_vowel(phone))
    phones = merge_double_consonants(chain.from_iterable(groups))
    segment_index = find_stressed_segment(segments)
    if segment_index is not None:
        offset = sum(map(is_vowel, chain.from_iterable(groups[:segment_index])))
        return apply_stress(phones, offset + (find_stress(groups[segment_index]) or 0))
    if len(segments) == 1 and (dictionary_stress := find_stress(phones)) is not None:
        return apply_stress(phones, dictionary_stress)
    return apply_stress(phones, infer_stress(phones, default_transcription))


def transcribe_letter(letter: str) -> str:
    return str(look_up_word(f"{fold_spelling(letter)[0]}."))


@lru_cache(maxsize=4096)
def convert_segment(segment: str) -> tuple[str, ...]:
    """Return phones with at least one vowel. segment ends with "-" unless it ends the word."""
    if LETTER_NAME_PATTERN.fullmatch(segment):
        return tuple(transcribe_letter(segment).split())
    spelling = fold_spelling(segment)
    transcription = look_up_word(spelling) if segment.isascii() and is_word(spelling) else None
    if transcription:
        phones = transcription.split()
    else:
        phones = load_rules().convert_letters(regex.sub("é$", "ay", segment.lower()))
    return tuple(phones if any(map(is_vowel, phones)) else ensure_vowel(" ".join(phones)).split())


def is_word(spelling: str) -> bool:
    """Return whether a segment reads as an English word ("knee", "me") and not by the rules."""
    if is_function_word(spelling):
        return spelling.endswith(("e", "u", "r"))  # Unlike those of "RY-an" and "to-MAHS".
    if REGULAR_SEGMENT_PATTERN.fullmatch(spelling):
        return is_common_word(spelling) and not spelling.endswith(("a", "h")) and spelling != "ok"
    return True


def find_stressed_segment(segments: Sequence[str]) -> int | None:
    """Return the index of the segment that capitals or an acute accent single out."""
    for marks in (
        [segment.isupper() and len(segment) > 1 for segment in segments],
        [STRESS_ACCENT_PATTERN.search(segment) is not None for segment in segments],
        # Phone keyboards capitalize the first letter, so it marks no stress.
        [index > 0 and segment[0].isupper() for index, segment in enumerate(segments)],
    ):
        if any(marks) and len(segments) > 1 and not "".join(segments).isupper():
            return marks.index(True)
    return None


def infer_stress(phones: Sequence[str], default_transcription: str) -> int:
    """Return the default's stressed syllable if it fits phones, or else a long one."""
    vowels = [phone.rstrip("12") for phone in phones if is_vowel(phone)]
    default_vowels = list(filter(is_vowel, default_transcription.split()))
    default_index = find_stress(default_vowels) or 0
    has_default_length = len(default_vowels) == len(vowels)
    if has_default_length and vowels[default_index][:2] == default_vowels[default_index][:2]:
        return default_index
    if vowels[-1] in LONG_VOWELS and not is_vowel(phones[-1]):  # "hay-soos"
        return len(vowels) - 1
    # "on-dray-a", but not the "see" of "a-lee-see-a".
    if len(vowels) > 2 and vowels[-2] in {*LONG_VOWELS, "eh"} and not has_final_hiatus(phones):
        return len(vowels) - 2
    if has_default_length and vowels[default_index] != "ah/ax":
        return default_index
    long_indexes = [index for index, vowel in enumerate(vowels) if vowel in LONG_VOWELS]
    full_indexes = [index for index, vowel in enumerate(vowels) if vowel != "ax"]
    return (long_indexes or full_indexes or [0])[0]


def has_final_hiatus(phones: Sequence[str]) -> bool:
    """Return whether "iy" directly precedes the last vowel."""
    last_index = max(index for index, phone in enumerate(phones) if is_vowel(phone))
    return phones[last_index - 1].startswith("iy")
