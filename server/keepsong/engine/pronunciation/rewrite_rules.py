"""Ordered rules that rewrite letters as phones.

A rule maps a regular expression to phones. At each position the first matching rule applies. The
phone "aa/ax" stands for "aa" in the stressed syllable and "ax" in any other.
"""

import re
from collections.abc import Iterable, Mapping, Sequence
from itertools import pairwise

from anyascii import anyascii

from keepsong.engine.pronunciation.model import VOWELS


class RewriteRules:
    def __init__(self, rules: Mapping[str, str]) -> None:
        self._phones = {f"rule{index}": phones for index, phones in enumerate(rules.values())}
        groups = (f"(?P<rule{index}>{pattern})" for index, pattern in enumerate(rules))
        self._pattern = re.compile("|".join(groups))

    def convert_letters(self, letters: str) -> list[str]:
        """Return the phones of lowercase letters. Accents that no rule mentions are removed."""
        known_letters = "".join(
            letter if letter in self._pattern.pattern else anyascii(letter).lower()
            for letter in letters
        )
        return merge_double_consonants(
            phone
            for match in self._pattern.finditer(known_letters)
            for phone in self._phones[str(match.lastgroup)].split()
        )


def merge_double_consonants(phones: Iterable[str]) -> list[str]:
    return [
        phone
        for previous_phone, phone in pairwise(["", *phones])
        if phone != previous_phone or is_vowel(phone)
    ]


def is_vowel(phone: str) -> bool:
    return phone[:2] in VOWELS


def apply_stress(phones: Sequence[str], syllable_index: int) -> str:
    """Return the transcription of phones with its only stress on syllable_index."""
    nuclei = [index for index, phone in enumerate(phones) if is_vowel(phone)]
    resolved_phones = [phone.split("/")[-1].rstrip("12") for phone in phones]
    stressed_vowel = phones[nuclei[syllable_index]][:2]
    resolved_phones[nuclei[syllable_index]] = f"{stressed_vowel.replace('ax', 'ah')}1"
    return " ".join(resolved_phones)


def find_stress(phones: Sequence[str]) -> int | None:
    """Return the index of the first syllable that is marked with primary stress, if any."""
    vowels = filter(is_vowel, phones)
    return next((index for index, vowel in enumerate(vowels) if vowel.endswith("1")), None)
